import type { Axis } from './axes';
import type { Conditions } from './hike';
import { POINT, type Values } from './points';
import type { Requirements } from './route';

export const SCORE_CAP = 100;

/** Turning back still teaches half; snow asks more of technique, and a night's gear of stamina. */
const MULTIPLIER_PERCENT = { retreat: 50, snow: 115, overnight: 110 } as const;

type Multiplier = keyof typeof MULTIPLIER_PERCENT;

export const factorOf = (multiplier: Multiplier) => MULTIPLIER_PERCENT[multiplier] / 100;

export function multipliersOf(hike: Conditions, axis: Axis): Multiplier[] {
  const multipliers: Multiplier[] = [];
  if (hike.outcome === 'retreat') multipliers.push('retreat');
  if (axis === 'technique' && hike.snow) multipliers.push('snow');
  if (axis === 'stamina' && hike.tripType === 'overnight') multipliers.push('overnight');
  return multipliers;
}

const applyMultiplier = (score: number, multiplier: Multiplier) =>
  (score * MULTIPLIER_PERCENT[multiplier]) / 100;

function computeScore(requirement: number, hike: Conditions, axis: Axis): number {
  const score = multipliersOf(hike, axis).reduce(applyMultiplier, requirement * POINT);
  return Math.min(score, SCORE_CAP * POINT);
}

export const computeScores = (route: Requirements, hike: Conditions): Values => ({
  stamina: computeScore(route.reqStamina, hike, 'stamina'),
  technique: computeScore(route.reqTechnique, hike, 'technique'),
  altitude: computeScore(route.reqAltitude, hike, 'altitude'),
});
