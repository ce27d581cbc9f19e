import * as fc from 'fast-check';
import { AXES } from '../../src/services/axes';
import { getRoute, ROUTES, ROUTES_BY_ID } from '../../src/services/catalogue';
import { fitOf, gapsOf } from '../../src/services/fit';
import { computeGrowth } from '../../src/services/growth';
import { formatGap, formatPoints, POINT } from '../../src/services/points';
import { anyLog, anyRoute } from '../support/arbitraries';
import { hikeOf, logOf } from '../support/hikes';
import { specFit, specSnapshots, specStanding } from '../support/plainSpec';

function shown(log, routes) {
  const { current } = computeGrowth(log, routes);
  return `${AXES.map((axis) => formatPoints(current[axis])).join('/')} Lv ${current.level}`;
}

const madeUp = (reqStamina, reqTechnique, reqAltitude) =>
  new Map([['x', { id: 'x', reqStamina, reqTechnique, reqAltitude }]]);

describe('values', () => {
  test.each([
    ['no hikes', [], '0/0/0 Lv 1'],
    ['a summit', logOf('kumotori'), '40/30/50 Lv 5'],
    ['a retreat', [hikeOf('kumotori', undefined, { outcome: 'retreat' })], '20/15/25 Lv 3'],
    ['snow', [hikeOf('akadake', undefined, { snow: true })], '30/69/75 Lv 6'],
    ['a night out', [hikeOf('kumotori', undefined, { tripType: 'overnight' })], '44/30/50 Lv 5'],
    ['an easier second hike', logOf('kumotori', 'takao-omotesando'), '27.5/17.5/30 Lv 3'],
    ['a fourth hike', logOf('kumotori', 'kumotori', 'kumotori', 'kobo'), '41/31/51 Lv 5'],
    ['an unknown route', logOf('kumotori', 'retired-route'), '40/30/50 Lv 5'],
    ['all 50 routes', logOf(...ROUTES.map(({ id }) => id)), '85/93.3/98.3 Lv 10'],
  ])('after %s', (_, log, expected) => expect(shown(log)).toBe(expected));

  test('a level is not lost to float error', () => {
    const hike = hikeOf('x', undefined, { snow: true, tripType: 'overnight' });
    expect(shown([hike], madeUp(1, 66, 13))).toBe('1.1/75.9/13 Lv 4');
  });

  test('a score stops at 100, and the bonus takes an axis to 110', () => {
    const log = Array.from({ length: 20 }, () => hikeOf('x', undefined, { snow: true }));
    expect(shown(log, madeUp(100, 100, 100))).toBe('110/110/110 Lv 10');
  });

  test('display rounds down, so a shortfall never shows as zero', () => {
    const values = { stamina: 20 * POINT, technique: (92 / 3) * POINT, altitude: 50 * POINT - 1 };
    const gaps = gapsOf(values, getRoute('tanigawa-tenjin'));
    expect(formatPoints(values.technique)).toBe('30.6');
    expect(AXES.map((axis) => formatGap(gaps[axis]))).toEqual(['+0', '−4.4', '−0.1']);
  });

  test.each([
    [0, 'suitable'],
    [-1, 'stretch'],
    [-10 * POINT, 'stretch'],
    [-10 * POINT - 1, 'challenging'],
  ])('a gap of %i/1200 is %s', (gap, fit) => {
    const values = { stamina: 99 * POINT, technique: 30 * POINT + gap, altitude: 99 * POINT };
    expect(fitOf(values, getRoute('kumotori'))).toBe(fit);
  });
});

describe('against a plain transcription of the formulas', () => {
  const requirement = fc.nat(100);
  const anyCatalogue = fc.oneof(
    fc.constant(ROUTES_BY_ID),
    fc
      .array(
        fc.record({ reqStamina: requirement, reqTechnique: requirement, reqAltitude: requirement }),
        {
          minLength: 50,
          maxLength: 50,
        },
      )
      .map((all) => new Map(ROUTES.map(({ id }, index) => [id, { id, ...all[index] }]))),
  );

  test('the current values and every snapshot agree', () => {
    fc.assert(
      fc.property(anyLog, anyCatalogue, (log, routes) => {
        const growth = computeGrowth(log, routes);
        expect(growth.current).toEqual(specStanding(log, routes));
        expect(growth.snapshots).toEqual(specSnapshots(log, routes));
        expect(Object.values(growth.current).every(Number.isInteger)).toBe(true);
      }),
    );
  });

  test('fit agrees', () => {
    fc.assert(
      fc.property(anyLog, anyRoute, (log, route) => {
        expect(fitOf(computeGrowth(log).current, route)).toBe(specFit(log, ROUTES_BY_ID, route));
      }),
    );
  });

  test('the order of storage makes no difference', () => {
    fc.assert(
      fc.property(
        anyLog,
        (log) => void expect(computeGrowth([...log].reverse())).toEqual(computeGrowth(log)),
      ),
    );
  });
});
