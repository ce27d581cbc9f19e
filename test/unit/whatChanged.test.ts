import * as fc from 'fast-check';
import { AXES } from '../../src/services/axes';
import { computeGrowth } from '../../src/services/growth';
import { whatChanged } from '../../src/services/whatChanged';
import { anyHike, anyLog } from '../support/arbitraries';
import { hikeOf, logOf } from '../support/hikes';

const compareLogs = (before, after) => whatChanged(computeGrowth(before), computeGrowth(after));
const listCauses = (before, after) => compareLogs(before, after).falls.map(({ cause }) => cause);

describe('the cause of a decrease', () => {
  const log = logOf('kumotori', 'akadake', 'yari', 'kobo');

  test('is the average, when an easier second hike is added', () => {
    expect(listCauses([log[0]], [log[0], hikeOf('takao-omotesando')])).toEqual(['joinedAverage']);
  });

  test('is a top hike, when one is edited', () => {
    expect(listCauses(log, log.with(2, { ...log[2], outcome: 'retreat' }))).toEqual([
      'topHikeChanged',
    ]);
  });

  test('is the bonus, when a hike outside the top three is deleted', () => {
    expect(listCauses(log, log.slice(0, 3))).toEqual(['bonusShrank']);
  });

  test('is reported for exactly the axes that decreased', () => {
    fc.assert(
      fc.property(
        anyLog,
        fc.nat(1),
        fc.array(anyHike, { maxLength: 1 }),
        (before, removedCount, addedHikes) => {
          const change = compareLogs(before, [...before.slice(removedCount), ...addedHikes]);
          const decreasedAxes = AXES.filter((axis) => change.after[axis] < change.before[axis]);
          expect(new Set(change.falls.flatMap(({ axes }) => axes))).toEqual(new Set(decreasedAxes));
        },
      ),
    );
  });
});

test('newly earned cards are listed', () => {
  const { newCards } = compareLogs([], logOf('kumotori'));
  expect(newCards.map((card) => card.id)).toEqual([
    'firstSummit-kumotori',
    'summitCount-1',
    'levelMilestone-3',
    'levelMilestone-5',
  ]);
});

test('only routes that were challenging before are listed as newly within reach', () => {
  const routeIds = compareLogs([], logOf('takao-cable-car')).nowInReach.map((route) => route.id);
  expect(routeIds).toEqual(['takao-omotesando', 'hiwada', 'tsukuba']);
});
