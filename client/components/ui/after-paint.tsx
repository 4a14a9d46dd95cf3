import { useDeferredValue, type ReactNode } from 'react';

/** Lets the tap that brings it be answered first, and draws its children right after. */
export function AfterPaint({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
