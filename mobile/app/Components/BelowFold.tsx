import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children`, which start outside the viewport, after the screen's first paint. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
