import { toHiragana, toRomaji } from 'wanakana';
import type { Route } from './route';
import { spellingKey, wordsOf } from './spelling';

// Filled at the first search, to keep it out of start-up.
const searchTexts = new Map<Route, string>();

export const mountainNamesOf = ({ mountain, aliases }: Route) =>
  [mountain.en, mountain.ja, mountain.kana, ...aliases].flatMap((name) =>
    /^[ぁ-ゖ]+$/.test(name) ? [name, toRomaji(name)] : name,
  );

function searchTextOf(route: Route): string {
  const text =
    searchTexts.get(route) ??
    [...mountainNamesOf(route), route.course.en, route.mountain.ja + route.course.ja]
      .map(spellingKey)
      .join(' ');
  searchTexts.set(route, text);
  return text;
}

/** Routes whose names hold every word of the query, in kanji, kana or romaji. */
export function searchRoutes(routes: readonly Route[], query: string): readonly Route[] {
  if (!query.trim()) return routes;
  const words = wordsOf(query).map((word) => [word, toHiragana(word)].map(spellingKey));
  if (!words.length) return [];
  return routes.filter((route) =>
    words.every((spellings) => spellings.some((word) => searchTextOf(route).includes(word))),
  );
}
