export const REGIONS = [
  'takao-okutama',
  'tanzawa-hakone',
  'okumusashi-chichibu',
  'boso-miura',
  'tsukuba',
  'nikko-nasu',
  'joshu-oze',
  'okuchichibu',
  'fuji-izu',
  'yatsugatake',
  'south-alps',
  'north-alps',
] as const;

/** From easiest to hardest, so grades compare as letters. */
export const GRADES = ['A', 'B', 'C', 'D', 'E'] as const;

export type Region = (typeof REGIONS)[number];
export type Grade = (typeof GRADES)[number];
export type GradingPrefecture = 'Nagano' | 'Yamanashi' | 'Gunma' | 'Tochigi' | 'Shizuoka';
export type LatLng = readonly [lat: number, lng: number];

export interface Named {
  en: string;
  ja: string;
}

/** What is known of a route. docs/routes.md gives the source of each field. */
export interface RouteFacts {
  id: string;
  region: Region;
  mountain: Named & { kana: string };
  course: Named;
  aliases: string[];
  shape: 'outAndBack' | 'loop' | 'traverse';
  distanceKm: number;
  ascentM: number;
  descentM: number;
  estTimeMin: number;
  figuresFrom: GradingPrefecture | 'measured';
  maxAltitudeM: number;
  steepestKmM: number;
  grade: Grade;
  gradeFrom: GradingPrefecture | 'estimated';
  approximateLine: boolean;
  reportUrl: string | null;
  /** True where the highest point is a neighbouring top, not the mountain that names the route. */
  topIsNeighbour: boolean;
  /** A further line for the data note. */
  remark: Named | null;
  /** An out-and-back route holds the way out only. */
  path: LatLng[];
  heightsM: number[];
  alongKm: number[];
  summitIndex: number;
  keyPoints: (Named & { index: number })[];
}

export interface Requirements {
  routeLv: number;
  reqStamina: number;
  reqTechnique: number;
  reqAltitude: number;
}

export interface Route extends RouteFacts, Requirements {
  name: string;
  dataNote: string;
  dataNoteJa: string;
}

export const fullName = ({ mountain, course }: RouteFacts, language: keyof Named) =>
  `${mountain[language]} – ${course[language]}`;

export function pointAt(route: RouteFacts, index: number) {
  const position = route.path[index];
  const heightM = route.heightsM[index];
  const km = route.alongKm[index];
  if (!position || heightM === undefined || km === undefined) {
    throw new RangeError(`Route ${route.id} has no point ${index}`);
  }
  return { position, heightM, km };
}
