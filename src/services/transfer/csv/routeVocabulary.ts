import { weakMapMemoize } from 'reselect';
import type { Route } from '../../route';
import { listMountainNames } from '../../search';
import { spellingKey, wordsOf } from '../../spelling';

const JAPANESE_SUFFIX_PATTERN = /(?<=..)(gatake|が?岳|[山嶺])$/;
const OPTIONAL_ROMAJI_SUFFIX = '(?: ?(?:[sz]an|yama|[dt]ake)\\b)?';

export const tokenizeName = (name: string) => wordsOf(name).map(spellingKey);

/** Matches every name of the mountain: "Mt. Chausu (Nasu)" as Chausu-dake or Nasu, 雲取山 as 雲取. */
function buildMountainPattern(route: Route): RegExp {
  const names = listMountainNames(route)
    .flatMap((name) => name.replace('Mt. ', '').split(/[(（]/))
    .flatMap((name) => [spellingKey(name), tokenizeName(name).join('')])
    .flatMap((name) => [name, name.replace(JAPANESE_SUFFIX_PATTERN, '')]);

  // Longest first, because a regular expression takes the first alternative that matches.
  const alternatives = [...new Set(names)]
    .sort((a, b) => b.length - a.length)
    .map((name) => [...name].join(' ?'));
  return new RegExp(`(?:${alternatives.join('|')})${OPTIONAL_ROMAJI_SUFFIX}`);
}

/** Returns the names of `route`, normalised by `spellingKey`. */
export const getRouteVocabulary = weakMapMemoize((route: Route) => ({
  mountainPattern: buildMountainPattern(route),
  courseNames: [route.course.en, route.course.ja].map(spellingKey),
  keyPointNames: route.keyPoints.flatMap(({ en, ja }) => [en, ja].map(spellingKey)),
}));
