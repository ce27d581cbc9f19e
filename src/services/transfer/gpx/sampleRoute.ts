import { weakMapMemoize } from 'reselect';
import { computeExtent, type Offset } from '../../extent';
import { pointAt, type Route } from '../../route';
import { computeDistanceM, interpolateOffset } from './geometry';

export const SAMPLE_SPACING_M = 50;

export interface RouteSample extends Offset {
  /** True in the top quarter of the route's elevation range, where the difficult terrain is. */
  isUpperSection: boolean;
}

export const getRouteExtent = weakMapMemoize((route: Route) => computeExtent(route.path));

function resampleEvenly(vertices: RouteSample[]): RouteSample[] {
  const samples: RouteSample[] = [];
  let nextSampleM = 0;
  vertices.forEach((from, index) => {
    const to = vertices[index + 1] ?? from;
    const lengthM = computeDistanceM(from, to);
    const isUpperSection = from.isUpperSection && to.isUpperSection;
    while (nextSampleM < lengthM) {
      samples.push({ ...interpolateOffset(from, to, nextSampleM / lengthM), isUpperSection });
      nextSampleM += SAMPLE_SPACING_M;
    }
    nextSampleM -= lengthM;
  });
  return samples;
}

/**
 * Returns the points that a track must pass to cover `route`: the full line of a loop or traverse,
 * the ascent of an out-and-back, or only the key points if `route.approximateLine` is set.
 */
export const sampleRoute = weakMapMemoize((route: Route) => {
  const { projectPosition } = getRouteExtent(route);
  const elevationRangeM = route.maxAltitudeM - Math.min(...route.heightsM);
  const upperSectionStartM = route.maxAltitudeM - elevationRangeM / 4;

  function createSample(index: number): RouteSample {
    const { position, heightM } = pointAt(route, index);
    return { ...projectPosition(position), isUpperSection: heightM >= upperSectionStartM };
  }

  const vertexCount = route.shape === 'outAndBack' ? route.summitIndex + 1 : route.path.length;
  const vertices = Array.from({ length: vertexCount }, (_, index) => createSample(index));
  return {
    summit: createSample(route.summitIndex),
    samples: route.approximateLine ? vertices : resampleEvenly(vertices),
  };
});
