/** In this order, which also settles every tie between axes. */
export const AXES = ['stamina', 'technique', 'altitude'] as const;

export type Axis = (typeof AXES)[number];
export type ByAxis<T> = Record<Axis, T>;

export function byAxis<T>(valueOf: (axis: Axis) => T): ByAxis<T> {
  return {
    stamina: valueOf('stamina'),
    technique: valueOf('technique'),
    altitude: valueOf('altitude'),
  };
}

export const totalOf = (values: ByAxis<number>) =>
  values.stamina + values.technique + values.altitude;

export const lowestAxis = (values: ByAxis<number>) =>
  AXES.reduce((lowest, axis) => (values[axis] < values[lowest] ? axis : lowest));

export const highestAxis = (values: ByAxis<number>) =>
  AXES.reduce((highest, axis) => (values[axis] > values[highest] ? axis : highest));
