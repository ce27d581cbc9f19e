import * as fc from 'fast-check';
import { achievementsOf } from '../../src/services/achievements';
import { ROUTES } from '../../src/services/catalogue';
import { fitOf, smallestGap } from '../../src/services/fit';
import { computeGrowth } from '../../src/services/growth';
import { axesThatFeltHard, growthHintOf } from '../../src/services/hints';
import { logbookOf } from '../../src/services/logbook';
import { POINT } from '../../src/services/points';
import { recentRoutesOf } from '../../src/services/recentRoutes';
import { suggestionsOf } from '../../src/services/suggestions';
import { titleOf } from '../../src/services/title';
import { anyLog } from '../support/arbitraries';
import { hikeOf, logOf } from '../support/hikes';

const everyRoute = logOf(...ROUTES.map(({ id }) => id));
const suggested = (log) => suggestionsOf(computeGrowth(log)).map(({ id }) => id);

describe('hints', () => {
  test('name the lowest axis and the points that it lacks', () => {
    expect(growthHintOf(computeGrowth(logOf('kumotori')).current)).toEqual({
      axis: 'technique',
      points: 20,
      nextLevel: 6,
      average: 40 * POINT,
      target: 50 * POINT,
      progress: 0,
    });
  });

  test('round the points up, and give a tie to the earlier axis', () => {
    expect(growthHintOf(computeGrowth(logOf('kumotori', 'takao-omotesando')).current).points).toBe(
      13,
    );
    expect(growthHintOf(computeGrowth(logOf('kitayoko')).current).axis).toBe('stamina');
  });

  test('end at the top level', () =>
    expect(growthHintOf(computeGrowth(everyRoute).current)).toBeNull());

  test('a hard top hike is a hint until the route is repeated and feels easier', () => {
    const log = [hikeOf('kumotori'), hikeOf('iyogatake', '2025-05-01', { feeling: 'hard' })];
    expect(axesThatFeltHard(computeGrowth(log))).toEqual(['technique']);
    expect(axesThatFeltHard(computeGrowth([hikeOf('iyogatake', '2025-06-01'), ...log]))).toEqual(
      [],
    );
  });
});

test.each([
  [[], 'beginner'],
  [['retired-route'], 'beginner'],
  [['nokogiri'], 'novice.stamina'],
  [['odake'], 'novice.technique'],
  [['akagi'], 'hiker.altitude'],
  [['kitadake'], 'hiker.altitude'],
  [['sukai'], 'veteran.technique'],
])('the title after %j is %s', (routeIds, title) => {
  expect(titleOf(computeGrowth(logOf(...routeIds)).snapshots.at(-1))).toBe(title);
});

describe('suggestions', () => {
  test('start gently', () => expect(suggested([])).toEqual(['kobo', 'ogusu', 'takao-cable-car']));

  test('are never emptied by a single hike', () => {
    for (const { id } of ROUTES) expect(suggested(logOf(id))).not.toEqual([]);
  });

  test('fall back to the highest suitable routes', () => {
    expect(suggested(everyRoute)).toEqual(['kaikoma-kuroto', 'shirane-sanzan', 'okuhotaka']);
  });

  test('lead from Lv 1 to Lv 9 with no challenging step', () => {
    const climbed = [];
    for (
      let next = 'kobo';
      next;
      next = suggested(logOf(...climbed)).find((id) => !climbed.includes(id))
    ) {
      const route = ROUTES.find(({ id }) => id === next);
      expect(fitOf(computeGrowth(logOf(...climbed)).current, route)).not.toBe('challenging');
      climbed.push(next);
    }
    expect(computeGrowth(logOf(...climbed)).current.level).toBe(9);
  });

  test('are the smallest new stretches, whenever there is one', () => {
    fc.assert(
      fc.property(anyLog, (log) => {
        const growth = computeGrowth(log);
        const gapOf = (route) => smallestGap(growth.current, route);
        const stretches = ROUTES.filter(
          (route) =>
            fitOf(growth.current, route) === 'stretch' && !growth.firstSummits.has(route.id),
        );
        fc.pre(stretches.length > 0);
        expect(stretches).toEqual(expect.arrayContaining(suggestionsOf(growth)));
        expect(suggestionsOf(growth).map(gapOf)).toEqual(
          stretches
            .map(gapOf)
            .sort((a, b) => b - a)
            .slice(0, 3),
        );
      }),
    );
  });
});

describe('cards', () => {
  const earned = (log) =>
    Object.fromEntries(
      achievementsOf(computeGrowth(log)).flatMap(({ id, achievedOn }) =>
        achievedOn ? [[id, achievedOn]] : [],
      ),
    );

  test('there are 59, and all can be earned', () => {
    expect(achievementsOf(computeGrowth([]))).toHaveLength(59);
    expect(Object.keys(earned(everyRoute))).toHaveLength(59);
  });

  test('a level stays earned when the level falls', () => {
    expect(
      earned([hikeOf('takao-omotesando', '2025-02-01'), hikeOf('kumotori', '2025-01-01')]),
    ).toEqual({
      'firstSummit-kumotori': '2025-01-01',
      'firstSummit-takao-omotesando': '2025-02-01',
      'summitCount-1': '2025-01-01',
      'levelMilestone-3': '2025-01-01',
      'levelMilestone-5': '2025-01-01',
    });
  });

  test('a retreat earns no summit, and a repeat counts once', () => {
    expect(earned([hikeOf('kobo', undefined, { outcome: 'retreat' })])).toEqual({});
    expect(earned(logOf('kobo', 'kobo', 'kobo', 'kobo', 'kobo'))).toEqual({
      'firstSummit-kobo': '2025-01-05',
      'summitCount-1': '2025-01-05',
    });
  });
});

test('the logbook totals each year’s summits, and lists unknown routes too', () => {
  const log = [
    hikeOf('kobo', '2024-12-31'),
    hikeOf('kumotori', '2025-01-01'),
    hikeOf('akadake', '2025-02-01', { outcome: 'retreat' }),
    hikeOf('kobo', '2025-03-01'),
    hikeOf('retired-route', '2025-03-01'),
  ];
  const logbook = logbookOf(computeGrowth(log));
  expect(logbook.map((line) => line.year ?? line.hike.routeId)).toEqual([
    ...[2025, 'retired-route', 'kobo', 'akadake', 'kumotori'],
    ...[2024, 'kobo'],
  ]);
  expect(logbook[0]).toEqual({ year: 2025, hikes: 4, summits: 2, distanceKm: 30.8, ascentM: 1950 });
  expect(logbook[1].snapshot).toBeUndefined();
});

test('recent routes follow when a hike was entered', () => {
  const log = [hikeOf('kobo', '2025-01-01'), hikeOf('yari', '2019-01-01'), hikeOf('retired-route')];
  expect(recentRoutesOf(log).map(({ id }) => id)).toEqual(['yari', 'kobo']);
});
