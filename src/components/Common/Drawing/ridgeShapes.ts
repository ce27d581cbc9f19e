import { weakMapMemoize } from '@reduxjs/toolkit';
import { heightProfileOf } from '../../../services/heightProfile';
import type { Route } from '../../../services/route';
import { areaPath, scaleOf } from './geometry';

export const PICTURE_HEIGHT = 100;

const FOOT_Y = 88;
const FUJI_M = 3776;

/** The outlines of a route's picture. A higher mountain stands taller in it. */
export const ridgeShapes = weakMapMemoize((route: Route, width: number) => {
  const { points, lowestM, highestM } = heightProfileOf(route);
  const topY = scaleOf([0, FUJI_M], [50, 18])(highestM);

  function outline(fromShare: number, toShare: number, peakY: number) {
    const x = scaleOf([0, route.distanceKm], [width * fromShare, width * toShare]);
    const y = scaleOf([lowestM, highestM], [FOOT_Y, peakY]);
    return areaPath(
      points.map(({ km, heightM }) => ({ x: x(km), y: y(heightM) })),
      PICTURE_HEIGHT,
    );
  }

  return {
    farRidge: outline(-0.4, 0.55, topY / 2 + 34) + outline(0.5, 1.35, topY / 2 + 40),
    ridge: outline(-0.02, 1.02, topY),
    ground: `M0 88Q${width * 0.2} 80 ${width * 0.5} 90T${width} 86V${PICTURE_HEIGHT}H0Z`,
  };
});
