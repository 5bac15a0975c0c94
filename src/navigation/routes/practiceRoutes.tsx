import type { ReactElement } from 'react';
import { Stack } from '../Stack';

export const practiceRoutes: ReactElement = <Stack.Group>{null}</Stack.Group>;
