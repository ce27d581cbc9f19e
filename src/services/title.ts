import { highestAxis, type Axis } from './axes';
import type { Standing } from './growth';

/** The first level of each band above Novice. */
const BAND_FROM = { hiker: 4, veteran: 7 };

type Title = 'beginner' | `${'novice' | 'hiker' | 'veteran'}.${Axis}`;

/** Takes a snapshot. There is none until a hike counts, and until then the hiker is a Beginner. */
export function titleOf(standing: Standing | undefined): Title {
  if (!standing) return 'beginner';
  const axis = highestAxis(standing);
  if (standing.level >= BAND_FROM.veteran) return `veteran.${axis}`;
  return standing.level >= BAND_FROM.hiker ? `hiker.${axis}` : `novice.${axis}`;
}
