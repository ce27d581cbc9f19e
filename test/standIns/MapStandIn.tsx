import { useEffect } from 'react';
import { Sketch } from '../../src/components/Map/Sketch';
import type { TileMapProps } from '../../src/device/device';

/** Stands in for Google's map: it draws the grid, and can be made to fail. */
export const createMapStandIn = ({ tilesFail }: { tilesFail: boolean }) =>
  function MapStandIn({ onTilesFailed, ...line }: TileMapProps) {
    useEffect(() => {
      if (tilesFail) onTilesFailed();
    }, [onTilesFailed]);

    return <Sketch {...line} />;
  };
