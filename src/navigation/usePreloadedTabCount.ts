import { startTransition, useEffect, useState } from 'react';

const PRELOAD_INTERVAL_MS = 150;

/**
 * Counts from 1 to `tabCount` after launch, in interruptible transitions. Mounting the tabs in the
 * background keeps their first render out of both start-up and the first tap on them.
 */
export function usePreloadedTabCount(tabCount: number): number {
  const [preloadedCount, setPreloadedCount] = useState(1);

  useEffect(() => {
    if (preloadedCount === tabCount) return;
    const timeoutId = setTimeout(
      () => startTransition(() => setPreloadedCount(preloadedCount + 1)),
      PRELOAD_INTERVAL_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [preloadedCount, tabCount]);

  return preloadedCount;
}
