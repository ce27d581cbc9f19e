import { ROUTES } from '../../../src/services/catalogue';
import { fullName } from '../../../src/services/route';
import { matchRouteName } from '../../../src/services/transfer/csv/matchRouteName';

test.each(ROUTES)('$id matches its mountain and course in both languages', (route) => {
  const names = [fullName(route, 'en'), fullName(route, 'ja'), route.mountain.ja + route.course.ja];
  for (const name of names) expect(matchRouteName(name)).toEqual({ routeIds: [route.id] });
});

test.each(ROUTES)(
  '$id matches a bare name unambiguously only if unique and grade A or B',
  (route) => {
    const routeCount = ROUTES.filter(({ mountain }) => mountain.ja === route.mountain.ja).length;
    const isExpectedUnambiguous = routeCount === 1 && route.grade <= 'B';

    for (const name of [...Object.values(route.mountain), ...route.aliases]) {
      const { routeIds, ambiguity } = matchRouteName(name);
      expect(routeIds).toContain(route.id);
      expect(ambiguity === undefined).toBe(isExpectedUnambiguous);
    }
  },
);

test.each([
  ['Mount Kumotori', 'kumotori'],
  ['kumotori-yama', 'kumotori'],
  ['雲取山（鴨沢ルート）', 'kumotori'],
  ['丹沢 蛭ケ岳', 'hirugatake'],
  ['Ōyama', 'oyama'],
  ['Mt. Kita', 'kitadake'],
  ['Mt. Tono Okura', 'tonodake-okura'],
  ['鋸山（房総）', 'nokogiri'],
  ['富士山 吉田口', 'fuji-yoshida'],
  ['Fuji-san via Fujinomiya', 'fuji-fujinomiya'],
  ['高尾山1号路', 'takao-omotesando'],
  ['陣馬山〜高尾山', 'jinba-takao'],
  ['黒戸尾根から甲斐駒', 'kaikoma-kuroto'],
])('"%s" matches %s', (name, expectedRouteId) => {
  expect(matchRouteName(name)).toEqual({ routeIds: [expectedRouteId] });
});

test.each([
  ['富士山', 'severalRoutes', ['fuji-yoshida', 'fuji-fujinomiya']],
  ['鋸山（奥多摩）', 'otherCourse', ['nokogiri']],
  ['甲斐駒ヶ岳', 'hardRoute', ['kaikoma-kuroto']],
  ['甲斐駒ヶ岳 北沢峠から', 'otherCourse', ['kaikoma-kuroto']],
  ['雲取山三峯ルート', 'otherCourse', ['kumotori']],
  ['Mt. Takao Trail 6', 'otherCourse', ['takao-cable-car', 'takao-omotesando']],
  ['大倉尾根', 'otherCourse', ['tonodake-okura']],
])('"%s" is ambiguous as %s', (name, ambiguity, routeIds) => {
  expect(matchRouteName(name)).toEqual({ routeIds, ambiguity });
});

test.each([
  '南高尾山',
  '伯耆大山',
  '伯耆 大山',
  '讃岐富士',
  '富士見山',
  '小雲取山',
  '大山寺',
  '木曽駒ヶ岳',
  '鹿島槍ヶ岳',
  '天狗山',
  'Sanuki Fuji',
  'Fujimidai',
  'Kita-Hotakadake',
  'Hotaka',
  'Mitake',
  'Mt.',
])('"%s" matches no route', (name) => {
  expect(matchRouteName(name)).toEqual({ routeIds: [] });
});
