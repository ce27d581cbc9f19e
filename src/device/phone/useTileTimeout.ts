import { useCallback, useEffect, useRef } from 'react';

export const TILE_TIMEOUT_MS = 10_000;

/**
 * Google's map has no event for tiles that fail, so waiting too long stands for one. Android also
 * holds back `onMapLoaded` while the map moves, so each movement starts the wait again.
 */
export function useTileTimeout(onTilesFailed: () => void) {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const hasLoaded = useRef(false);

  const restart = useCallback(() => {
    clearTimeout(timer.current);
    if (!hasLoaded.current) timer.current = setTimeout(onTilesFailed, TILE_TIMEOUT_MS);
  }, [onTilesFailed]);

  useEffect(() => {
    restart();
    return () => clearTimeout(timer.current);
  }, [restart]);

  function onLoaded() {
    hasLoaded.current = true;
    clearTimeout(timer.current);
  }

  return { restart, onLoaded };
}
