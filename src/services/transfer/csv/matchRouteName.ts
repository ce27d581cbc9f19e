import { ROUTES } from '../../catalogue';
import { groupBy } from '../../lists';
import type { Route } from '../../route';
import { spellingKey } from '../../spelling';
import type { RouteMatch } from '../routeMatch';
import { getRouteVocabulary, tokenizeName } from './routeVocabulary';

/** Above this grade, a mountain often has a much easier trail than the catalogue's route. */
const MAX_ASSUMED_GRADE = 'B';

const ENGLISH_STOP_WORDS = new Set(
  tokenizeName(
    'mt mount from to via by over through and the no trail route course ridge loop traverse hike',
  ),
);
// These patterns apply to text normalised by `spellingKey`, which converts katakana to hiragana.
const JAPANESE_STOP_WORDS =
  /るーと|こーす|ぴすとん|登山[道口]?|縦走|周回|往復|経由|から|より|[口へ]$/g;
const COURSE_SUFFIX = /(るーと|こーす|尾根|縦走|号路)$/;
// Shorter tokens are substrings of too many unrelated names.
const DISTINCTIVE_TOKEN = /\d|[a-z]{3}|[^a-z]{2}/;

type MatchKind = 'sameCourse' | 'mountainOnly' | 'otherCourse' | 'none';

const containsToken = (names: string[], token: string) =>
  DISTINCTIVE_TOKEN.test(token) && names.some((name) => name.includes(token));

/** Returns the tokens of `text` other than stop words and the mountain and region names of `route`. */
function extractQualifiers(text: string, route: Route): string[] {
  const { mountainPattern, regionNames } = getRouteVocabulary(route);
  return text
    .split(' ')
    .flatMap((token) => token.split(JAPANESE_STOP_WORDS))
    .filter((token) => token.replace(mountainPattern, '') !== '')
    .filter((token) => !ENGLISH_STOP_WORDS.has(token) && !regionNames.includes(token));
}

function classifyMatch(text: string, route: Route): MatchKind {
  const { mountainPattern, courseNames, keyPointNames } = getRouteVocabulary(route);
  const match = mountainPattern.exec(text);
  if (!match) return courseNames.includes(spellingKey(text)) ? 'otherCourse' : 'none';

  const suffix = text.slice(match.index + match[0].length);
  const prefixTokens = extractQualifiers(text.slice(0, match.index), route);
  const suffixTokens = extractQualifiers(suffix, route);
  const isCourseToken = (token: string) => containsToken(courseNames, token);
  const isUnknownToken = (token: string) =>
    !isCourseToken(token) && !containsToken(keyPointNames, token);

  // An unknown prefix (南高尾山) or an attached unknown suffix (富士見山) names another mountain.
  if (prefixTokens.some(isUnknownToken)) return 'none';
  if (suffixTokens.some(isUnknownToken)) {
    return suffix.startsWith(' ') || COURSE_SUFFIX.test(suffix) ? 'otherCourse' : 'none';
  }
  return [...prefixTokens, ...suffixTokens].some(isCourseToken) ? 'sameCourse' : 'mountainOnly';
}

const listIds = (routes: Route[]) => routes.map((route) => route.id);

/** Matches a user-written `name` against the catalogue. */
export function matchRouteName(name: string): RouteMatch {
  const text = tokenizeName(name).join(' ');
  const routesByKind = groupBy(ROUTES, (route) => classifyMatch(text, route));

  const routes = routesByKind.get('sameCourse') ?? routesByKind.get('mountainOnly');
  if (!routes) {
    const otherCourseRoutes = routesByKind.get('otherCourse');
    return otherCourseRoutes
      ? { routeIds: listIds(otherCourseRoutes), ambiguity: 'otherCourse' }
      : { routeIds: [] };
  }

  const routeIds = listIds(routes);
  if (routes.length > 1) return { routeIds, ambiguity: 'severalRoutes' };
  if (!routesByKind.has('sameCourse') && routes.some((route) => route.grade > MAX_ASSUMED_GRADE)) {
    return { routeIds, ambiguity: 'hardRoute' };
  }
  return { routeIds };
}
