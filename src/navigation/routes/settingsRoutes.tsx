import type { ReactElement } from 'react';
import { Stack } from '../Stack';

export const settingsRoutes: ReactElement = <Stack.Group>{null}</Stack.Group>;
