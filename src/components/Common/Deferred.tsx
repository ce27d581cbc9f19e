import { useDeferredValue, type ReactNode } from 'react';

/** Draws its children just after the rest of the screen, so that they don't delay a tap's answer. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(children, null);
}
