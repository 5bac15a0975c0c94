import type { ReactElement } from 'react';
import { Stack } from '../Stack';

export const qiblaRoutes: ReactElement = <Stack.Group>{null}</Stack.Group>;
