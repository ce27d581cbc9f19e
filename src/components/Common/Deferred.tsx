import { useDeferredValue, type ReactNode } from 'react';

/**
 * Mounts `children` after the first paint, so that they do not delay a screen transition.
 * Later updates are immediate, so a control never acts on stale props.
 */
export function Deferred({ children }: { children: ReactNode }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
