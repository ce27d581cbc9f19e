import { weakMapMemoize } from 'reselect';
import { toHiragana, toRomaji } from 'wanakana';
import type { Route } from './route';
import { spellingKey, wordsOf } from './spelling';

export const listMountainNames = ({ mountain, aliases }: Route) =>
  [mountain.en, mountain.ja, mountain.kana, ...aliases].flatMap((name) =>
    /^[ぁ-ゖ]+$/.test(name) ? [name, toRomaji(name)] : name,
  );

// Computed on the first search instead of at module load, to keep start-up fast.
const getSearchText = weakMapMemoize((route: Route) =>
  [...listMountainNames(route), route.course.en, route.mountain.ja + route.course.ja]
    .map(spellingKey)
    .join(' '),
);

/** Routes whose names hold every word of the query, in kanji, kana or romaji. */
export function searchRoutes(routes: readonly Route[], query: string): readonly Route[] {
  if (!query.trim()) return routes;
  const words = wordsOf(query.replace(/^\s*(mt|mount)[.\s]+(?=\w)/i, '')).map((word) =>
    [word, toHiragana(word)].map(spellingKey),
  );
  if (!words.length) return [];
  return routes.filter((route) =>
    words.every((spellings) => spellings.some((word) => getSearchText(route).includes(word))),
  );
}
