import * as fc from 'fast-check';
import { ROUTES } from '../../../src/services/catalogue';
import { anyRoute } from '../../support/arbitraries';
import { parseDetails, previewImport } from '../../support/importing';
import {
  appendReturn,
  getFullPath,
  getPath,
  getSummit,
  offsetPosition,
  reversePath,
  serializeGpx,
  simulateTrack,
} from '../../support/tracks';

const previewPoints = (...segments) => previewImport([serializeGpx(...segments)])[0];
const previewPath = (path) => previewPoints(simulateTrack(path));

function expectSelected(hike, routeId) {
  expect(hike).toMatchObject({ isSelected: true, details: { routeId, outcome: 'summit' } });
}

describe('a track that covers a whole route is selected', () => {
  test.each(ROUTES)('$id', ({ id }) => {
    expectSelected(previewPath(getFullPath(id)), id);
  });

  test.each(ROUTES.filter((route) => route.shape !== 'outAndBack'))('$id in reverse', ({ id }) => {
    expectSelected(previewPath(reversePath(getFullPath(id))), id);
  });

  test('at any noise level and sampling rate', () => {
    const anyLoggerOptions = fc.record({
      pointCount: fc.integer({ min: 58, max: 1500 }),
      noiseM: fc.nat(25),
      seed: fc.nat(),
    });
    fc.assert(
      fc.property(anyRoute, anyLoggerOptions, ({ id }, options) => {
        const points = simulateTrack(getFullPath(id), options);
        // A hiker rests on the summit, so even a sparse log has a point there.
        const [lat, lon] = getSummit(id);
        const distances = points.map((point) => Math.hypot(point.lat - lat, point.lon - lon));
        Object.assign(points[distances.indexOf(Math.min(...distances))], { lat, lon });

        expectSelected(previewPoints(points), id);
      }),
      { numRuns: 60 },
    );
  });

  test('across a signal dropout of 700 m', () => {
    const points = simulateTrack(getFullPath('kumotori'));
    points.splice(50, 19);
    expectSelected(previewPoints(points), 'kumotori');
  });

  test.each([
    [
      'continuing beyond the summit',
      [...getPath('kumotori'), offsetPosition(getSummit('kumotori'), -500, 7000)],
      'kumotori',
    ],
    [
      'ascending Nishiguro and descending Tenjin',
      [...getPath('tanigawa-nishiguro'), ...reversePath(getPath('tanigawa-tenjin'))],
      'tanigawa-nishiguro',
    ],
    [
      'ascending Tenjin and descending Nishiguro',
      [...getPath('tanigawa-tenjin'), ...reversePath(getPath('tanigawa-nishiguro'))],
      'tanigawa-tenjin',
    ],
    [
      'passing Tonodake without reaching Hirugatake',
      appendReturn(getPath('hirugatake', 0, 33)),
      'tonodake-okura',
    ],
    [
      'passing Kitadake and returning from Ainodake',
      appendReturn(getPath('shirane-sanzan', 0, 27)),
      'kitadake',
    ],
    [
      'climbing both ends of Daikiretto without crossing it',
      [
        ...appendReturn(getPath('daikiretto', 0, 47)),
        ...appendReturn(reversePath(getPath('daikiretto', 57))),
      ],
      'yari',
    ],
    [
      'starting a loop at another point',
      [...getPath('daibosatsu', 20), ...getPath('daibosatsu', 0, 20)],
      'daibosatsu',
    ],
    [
      'making a detour',
      appendReturn([
        ...getPath('buko', 0, 20),
        offsetPosition(getPath('buko')[20], 900, 0),
        ...getPath('buko', 20),
      ]),
      'buko',
    ],
  ])('%s', (_, path, expectedRouteId) => {
    expectSelected(previewPath(path), expectedRouteId);
  });
});

describe('a partial match needs a choice', () => {
  const kitazawaPass = offsetPosition(getSummit('kaikoma-kuroto'), -2000, -1800);

  test.each([
    [
      'another trail to the summit',
      appendReturn([kitazawaPass, getSummit('kaikoma-kuroto')]),
      'otherTrail',
      ['kaikoma-kuroto'],
    ],
    [
      'a descent of the route',
      [kitazawaPass, ...reversePath(getPath('kaikoma-kuroto'))],
      'otherTrail',
      ['kaikoma-kuroto'],
    ],
    ['the upper half only', appendReturn(getPath('kumotori', 29)), 'otherTrail', ['kumotori']],
    [
      'Sukai without Rokurinpan Pass',
      appendReturn(getPath('sukai', 0, 4)),
      'otherTrail',
      ['sukai'],
    ],
    ['the lower half only', appendReturn(getPath('kumotori', 0, 32)), 'turnedBack', ['kumotori']],
    ['Sukai as far as Mt. Koshin', appendReturn(getPath('sukai', 0, 2)), 'turnedBack', ['sukai']],
    [
      'Yari as far as the summit hut',
      appendReturn(getPath('yari', 0, 47)),
      'turnedBack',
      ['yari', 'daikiretto', 'okuhotaka'],
    ],
  ])('%s', (_, path, cause, candidateRouteIds) => {
    expect(previewPath(path)).toMatchObject({
      status: 'needsChoice',
      isSelected: false,
      ambiguities: [{ cause }],
      candidateRouteIds,
    });
  });
});

test.each([
  [
    'leaves the route for another mountain',
    [...getPath('kumotori', 0, 12), offsetPosition(getPath('kumotori')[12], 6000, 3000)],
  ],
  [
    'is in another region',
    [
      [34.1, 135.9],
      [34.15, 135.95],
    ],
  ],
])('a track that %s has no match', (_, path) => {
  expect(previewPath(path)).toMatchObject({ status: 'noMatch', candidateRouteIds: [] });
});

test('a track that misses the summit is offered as a retreat', () => {
  const gpx = serializeGpx(simulateTrack(appendReturn(getPath('kumotori', 0, 32))));
  expect(parseDetails(gpx)).toMatchObject([{ routeId: 'kumotori', outcome: 'retreat' }]);
});

test('no route is selected for a track that turns back 300 m before its summit', () => {
  const wronglySelected = ROUTES.filter(({ id, alongKm, summitIndex }) => {
    const lastIndex = alongKm.findLastIndex((km) => km <= alongKm[summitIndex] - 0.3);
    const hike = previewPath(appendReturn(getPath(id, 0, lastIndex)));
    return hike.isSelected && hike.details.routeId === id;
  });
  expect(wronglySelected).toEqual([]);
});

test('an untimed plan beside a recording does not count as walked', () => {
  const plan = simulateTrack(getFullPath('kumotori'), { startTime: null });
  const recording = simulateTrack(appendReturn(getPath('kumotori', 0, 29)));
  expect(previewPoints(plan, recording).ambiguities).toEqual([{ cause: 'turnedBack' }]);
});
