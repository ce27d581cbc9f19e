import * as fc from 'fast-check';
import { AXES } from '../../src/services/axes';
import { explainAxis, findRaisingRoutes } from '../../src/services/explanation';
import { fitOf } from '../../src/services/fit';
import { computeGrowth } from '../../src/services/growth';
import { POINT } from '../../src/services/points';
import { factorOf } from '../../src/services/score';
import { predictStanding } from '../../src/services/whatIf';
import { anyLog, anyRoute } from '../support/arbitraries';
import { hikeOf, logOf } from '../support/hikes';

const anyAxis = fc.constantFrom(...AXES);

describe('explainAxis', () => {
  test('the mean and the bonus add up to the axis value', () => {
    fc.assert(
      fc.property(anyLog, anyAxis, (log, axis) => {
        const growth = computeGrowth(log);
        const { mean, bonus } = explainAxis(growth, axis);
        expect(mean + bonus).toBe(growth.current[axis]);
      }),
    );
  });

  test('the mean is that of the listed scores', () => {
    fc.assert(
      fc.property(anyLog, anyAxis, (log, axis) => {
        const { mean, topHikes } = explainAxis(computeGrowth(log), axis);
        expect(mean * topHikes.length).toBe(topHikes.reduce((sum, { score }) => sum + score, 0));
      }),
    );
  });

  test('each score is its requirement times its multipliers, capped at 100', () => {
    fc.assert(
      fc.property(anyLog, anyAxis, (log, axis) => {
        for (const { score, requirement, multipliers } of explainAxis(computeGrowth(log), axis)
          .topHikes) {
          const product = multipliers.reduce((value, name) => value * factorOf(name), requirement);
          expect(score).toBeCloseTo(Math.min(product, 100 * POINT));
        }
      }),
    );
  });

  test('the bonus is one point per further hike, up to 10', () => {
    fc.assert(
      fc.property(anyLog, (log) => {
        const { bonus, furtherHikeCount } = explainAxis(computeGrowth(log), 'stamina');
        expect(bonus).toBe(Math.min(furtherHikeCount, 10) * POINT);
      }),
    );
  });
});

describe('findRaisingRoutes', () => {
  test('logging a listed route raises the value by its gain', () => {
    fc.assert(
      fc.property(anyLog, anyAxis, (log, axis) => {
        const growth = computeGrowth(log);
        for (const { route, gain } of findRaisingRoutes(growth, axis)) {
          expect(gain).toBeGreaterThan(0);
          expect(computeGrowth([...log, hikeOf(route.id)]).current[axis]).toBe(
            growth.current[axis] + gain,
          );
        }
      }),
    );
  });

  test('no listed route is challenging', () => {
    fc.assert(
      fc.property(anyLog, anyAxis, (log, axis) => {
        const growth = computeGrowth(log);
        const fits = findRaisingRoutes(growth, axis).map(({ route }) =>
          fitOf(growth.current, route),
        );
        expect(fits).not.toContain('challenging');
      }),
    );
  });

  test('the largest gain comes first', () => {
    const [first] = findRaisingRoutes(computeGrowth(logOf('kumotori')), 'altitude');
    expect(first).toMatchObject({ route: { id: 'shibutsu' }, gain: 2.5 * POINT });
  });
});

test('predictStanding equals the result of logging the hike', () => {
  fc.assert(
    fc.property(anyLog, anyRoute, (log, route) => {
      expect(predictStanding(computeGrowth(log), route)).toEqual(
        computeGrowth([...log, hikeOf(route.id)]).current,
      );
    }),
  );
});
