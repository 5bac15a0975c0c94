import type { ReactElement } from 'react';
import { Stack } from '../Stack';

export const libraryRoutes: ReactElement = <Stack.Group>{null}</Stack.Group>;
