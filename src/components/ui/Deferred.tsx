import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Mounts `children` after the screen's first frame, in a render that yields to input. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
