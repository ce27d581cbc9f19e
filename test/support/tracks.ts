import CheapRuler from 'cheap-ruler';
import { getRoute } from '../../src/services/catalogue';
import { createRandom } from './random';

const ruler = new CheapRuler(36, 'meters');

export const offsetPosition = ([lat, lng], eastM, northM) =>
  ruler.offset([lng, lat], eastM, northM).reverse();

const measureDistanceM = (from, to) => ruler.distance([from[1], from[0]], [to[1], to[0]]);

/** `lastIndex` is inclusive. */
export const getPath = (routeId, firstIndex = 0, lastIndex = Infinity) =>
  getRoute(routeId).path.slice(firstIndex, lastIndex + 1);

export const getSummit = (routeId) => getRoute(routeId).path[getRoute(routeId).summitIndex];

export const reversePath = (path) => [...path].reverse();

export const appendReturn = (path) => [...path, ...reversePath(path)];

export const getFullPath = (routeId) =>
  getRoute(routeId).shape === 'outAndBack' ? appendReturn(getPath(routeId)) : getPath(routeId);

/** Simulates a logger on `path`, with GPS noise and bends. `startTime: null` omits timestamps. */
export function simulateTrack(path, options = {}) {
  const {
    pointCount = 635,
    noiseM = 15,
    bendM = 40,
    startTime = '2025-04-05T21:30:00Z',
    durationHours = 8,
    seed = 1,
  } = options;
  const random = createRandom(seed);
  const generateNoiseM = () => (random() + random() - 1) * 2 * noiseM;

  const cumulativeM = [0];
  for (let index = 1; index < path.length; index++) {
    cumulativeM.push(cumulativeM[index - 1] + measureDistanceM(path[index - 1], path[index]));
  }

  return Array.from({ length: pointCount }, (_, index) => {
    const progress = index / (pointCount - 1);
    const distanceM = cumulativeM.at(-1) * progress;
    const legIndex = Math.max(
      1,
      cumulativeM.findIndex((endM) => endM >= distanceM),
    );
    const legLengthM = cumulativeM[legIndex] - cumulativeM[legIndex - 1];
    const legFraction = (distanceM - cumulativeM[legIndex - 1]) / (legLengthM || 1);
    const position = path[legIndex - 1].map(
      (start, axis) => start + (path[legIndex][axis] - start) * legFraction,
    );

    const deviationM = Math.sin(legFraction * 2 * Math.PI) * bendM;
    const [lat, lon] = offsetPosition(
      position,
      deviationM * Math.cos(legIndex) + generateNoiseM(),
      deviationM * Math.sin(legIndex) + generateNoiseM(),
    );
    const elapsedMs = Math.round(durationHours * 3600 * progress) * 1000;
    const time = startTime && new Date(Date.parse(startTime) + elapsedMs).toISOString();
    return { lat: lat.toFixed(7), lon: lon.toFixed(7), time };
  });
}

const serializePoint = ({ lat, lon, time }) =>
  `<trkpt lat="${lat}" lon="${lon}"><ele>1000.0</ele>${time ? `<time>${time}</time>` : ''}</trkpt>`;

export const serializeGpx = (...segments) =>
  '<?xml version="1.0" encoding="UTF-8"?>' +
  '<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1">' +
  '<metadata><time>2020-01-01T00:00:00Z</time></metadata><trk><name>山行</name>' +
  segments.map((points) => `<trkseg>${points.map(serializePoint).join('')}</trkseg>`).join('') +
  '</trk></gpx>';

export const createRouteGpx = (routeId, options) =>
  serializeGpx(simulateTrack(getFullPath(routeId), options));
