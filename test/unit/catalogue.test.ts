import { completeRoute } from '../../scripts/catalogue/complete';
import { getRoute, ROUTES, ROUTES_BY_ID } from '../../src/services/catalogue';
import { heightProfileOf } from '../../src/services/heightProfile';
import { GRADES, REGIONS } from '../../src/services/route';
import { searchRoutes } from '../../src/services/search';

const idsOf = (routes) => routes.map(({ id }) => id);

test('there are 50 routes, each with its own id and name', () => {
  expect([ROUTES.length, ROUTES_BY_ID.size, new Set(ROUTES.map(({ name }) => name)).size]).toEqual([
    50, 50, 50,
  ]);
});

test.each(ROUTES)('$id is whole, and follows from its figures', (route) => {
  expect(route).toEqual(completeRoute(route));
  expect(REGIONS).toContain(route.region);
  expect(GRADES).toContain(route.grade);
  expect(['outAndBack', 'loop', 'traverse']).toContain(route.shape);
  expect([route.heightsM.length, route.alongKm.length]).toEqual([
    route.path.length,
    route.path.length,
  ]);
  expect(route.path.every(([lat, lng]) => lat > 34 && lat < 38 && lng > 137 && lng < 141)).toBe(
    true,
  );
  expect(route.heightsM[route.summitIndex]).toBe(route.maxAltitudeM);
  expect(route.keyPoints.map(({ index }) => index)).toEqual(
    expect.arrayContaining([0, route.summitIndex]),
  );
  expect(heightProfileOf(route).points.at(-1).km).toBeCloseTo(route.distanceKm);
});

test('one line is approximate, and one route links to a trip report', () => {
  expect(idsOf(ROUTES.filter((route) => route.approximateLine))).toEqual(['sukai']);
  expect(idsOf(ROUTES.filter((route) => route.reportUrl))).toEqual(['ryokami']);
});

test('a data note tells published figures from measured and estimated ones', () => {
  expect(getRoute('kumotori').dataNote).toMatch(
    /published in Yamanashi.*grade is published by Yamanashi/,
  );
  expect(getRoute('nikko-shirane').dataNote).toMatch(/measured on map data.*published by Gunma/);
  expect(getRoute('kobo').dataNote).toContain('estimated, not official');
  expect(getRoute('fuji-fujinomiya').dataNote).toContain('crater rim');
});

describe('search', () => {
  const found = (query) => idsOf(searchRoutes(ROUTES, query));

  test.each([
    '雲取',
    'くもとり',
    'クモトリ',
    'ｸﾓﾄﾘ',
    ' KUMOTORI ',
    'ｋｕｍｏｔ',
    'kumotoriyama',
    'Mt. Kumotori',
    '鴨沢',
  ])('"%s" finds Kumotori', (query) => expect(found(query)).toEqual(['kumotori']));

  test.each([
    ['蛭ヶ岳', ['hirugatake']],
    ['蛭ケ岳', ['hirugatake']],
    ['蛭が岳', ['hirugatake']],
    ['棒ノ折山', ['bonomine']],
    ['Ōgusu', ['ogusu']],
    ['jimba', ['jinba-takao']],
    ['tukuba', ['tsukuba']],
    ['fuji yoshida', ['fuji-yoshida']],
    ['富士山　吉田', ['fuji-yoshida']],
    ['everest', []],
    ['(*', []],
  ])('"%s" finds %j', (query, ids) => expect(found(query)).toEqual(ids));

  test('every route is found by each of its names', () => {
    for (const route of ROUTES) {
      for (const name of [...Object.values(route.mountain), ...route.aliases, route.name]) {
        expect(found(name)).toContain(route.id);
      }
    }
  });
});

test('search ignores a leading "Mt." or "Mount"', () => {
  expect(idsOf(searchRoutes(ROUTES, 'Mount Hiru'))).toEqual(['hirugatake']);
});
