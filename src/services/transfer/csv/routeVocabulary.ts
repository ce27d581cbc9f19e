import { weakMapMemoize } from 'reselect';
import type { Region, Route } from '../../route';
import { listMountainNames } from '../../search';
import { spellingKey, wordsOf } from '../../spelling';

const JAPANESE_SUFFIX_PATTERN = /(?<=..)(gatake|が?岳|[山嶺])$/;
const OPTIONAL_ROMAJI_SUFFIX = '(?: ?(?:[sz]an|yama|[dt]ake)\\b)?';

const REGION_NAMES: Record<Region, string> = {
  'takao-okutama': 'okutama 奥多摩 奥高尾',
  'tanzawa-hakone': 'tanzawa hakone 丹沢 箱根',
  'okumusashi-chichibu': 'okumusashi chichibu 奥武蔵 秩父',
  'boso-miura': 'boso miura 房総 三浦',
  tsukuba: '',
  'nikko-nasu': 'nikko nasu 日光 那須',
  'joshu-oze': 'joshu oze 上州 尾瀬',
  okuchichibu: 'okuchichibu 奥秩父',
  'fuji-izu': 'izu 伊豆',
  yatsugatake: 'yatsugatake 八ヶ岳',
  'south-alps': 'south alps 南アルプス',
  'north-alps': 'north alps 北アルプス',
};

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

  // "Mt. Kita" is Kitadake, but a bare "kita" starts many other names.
  const stem = /^(\w+)dake$/.exec(route.mountain.en)?.[1];
  if (stem) alternatives.push(`(?:${tokenizeName('mt mount').join('|')}) ${spellingKey(stem)}`);

  return new RegExp(`(?:${alternatives.join('|')})${OPTIONAL_ROMAJI_SUFFIX}`);
}

/** Returns the names of `route`, normalised by `spellingKey`. */
export const getRouteVocabulary = weakMapMemoize((route: Route) => ({
  mountainPattern: buildMountainPattern(route),
  regionNames: tokenizeName(REGION_NAMES[route.region]),
  courseNames: [route.course.en, route.course.ja].map(spellingKey),
  keyPointNames: route.keyPoints.flatMap(({ en, ja }) => [en, ja].map(spellingKey)),
}));
