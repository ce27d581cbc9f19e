import { totalOf } from './axes';
import { levelOf } from './level';
import { clamp } from './numbers';
import { POINT, type Values } from './points';
import { GRADES, type Requirements, type RouteFacts } from './route';

/** Masayoshi Yamamoto's route constant, which Japan's grading tables use for stamina. */
export const ROUTE_CONSTANT = { perHour: 1.8, perKm: 0.3, perAscentKm: 10, perDescentKm: 0.6 };
export const TECHNIQUE_RULE = { perGrade: 20, steepMetresPerPoint: 25, mostForSteepness: 20 };
/** Fuji stands 580 m above the rest. At 100, no route of its grade would bring it within reach. */
export const ALTITUDE_RULE = { baseM: 250, metresPerPoint: 35, most: 90 };
/** The figures are no finer than this. */
export const REQUIREMENT_STEP = 5;

export function routeConstantOf(route: RouteFacts): number {
  const constant =
    (ROUTE_CONSTANT.perHour * route.estTimeMin) / 60 +
    ROUTE_CONSTANT.perKm * route.distanceKm +
    (ROUTE_CONSTANT.perAscentKm * route.ascentM) / 1000 +
    (ROUTE_CONSTANT.perDescentKm * route.descentM) / 1000;
  // The true value has four decimals; the rest is float error, which could tip a rounding.
  return Math.round(constant * 1e4) / 1e4;
}

const toStep = (points: number) =>
  clamp(Math.round(points / REQUIREMENT_STEP) * REQUIREMENT_STEP, 0, 100);

export function requirementsOf(route: RouteFacts): Requirements {
  const { perGrade, steepMetresPerPoint, mostForSteepness } = TECHNIQUE_RULE;
  const { baseM, metresPerPoint, most } = ALTITUDE_RULE;
  const steepness = Math.min(route.steepestKmM / steepMetresPerPoint, mostForSteepness);
  const required = {
    reqStamina: toStep(routeConstantOf(route)),
    reqTechnique: toStep(GRADES.indexOf(route.grade) * perGrade + steepness),
    reqAltitude: toStep(Math.min((route.maxAltitudeM - baseM) / metresPerPoint, most)),
  };
  return { routeLv: levelOf(needsOf(required)), ...required };
}

export function needsOf(route: Omit<Requirements, 'routeLv'>): Values {
  return {
    stamina: route.reqStamina * POINT,
    technique: route.reqTechnique * POINT,
    altitude: route.reqAltitude * POINT,
  };
}

/** The gentler of two routes is the one that asks for less in all. */
export const demandOf = (route: Requirements) => totalOf(needsOf(route));
