import { useCallback, useEffect, useState } from 'react';
import { useDevice } from '../../providers/device';

/** Whether map tiles can be had. Unknown until the phone has said if it is online. */
export function useTiles() {
  const { TileMap, network } = useDevice();
  const [tiles, setTiles] = useState<'unknown' | 'available' | 'unavailable'>('unknown');

  const follow = useCallback(
    (isOffline: boolean) => setTiles(isOffline ? 'unavailable' : 'available'),
    [],
  );
  const onTilesFailed = useCallback(() => setTiles('unavailable'), []);
  const tryAgain = useCallback(
    () => void network.isOffline().then(follow, onTilesFailed),
    [network, follow, onTilesFailed],
  );

  useEffect(() => {
    tryAgain();
    return network.watch(follow);
  }, [network, follow, tryAgain]);

  return {
    TileMap: tiles === 'available' ? TileMap : null,
    isUnavailable: !TileMap || tiles === 'unavailable',
    onTilesFailed,
    tryAgain,
  };
}
