import type { Axis } from '../../../services/axes';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Box = Point & Size;

const tenth = (value: number) => Math.round(value * 10) / 10;

export const linePath = (points: readonly Point[]) =>
  points.map(({ x, y }, index) => `${index ? 'L' : 'M'}${tenth(x)} ${tenth(y)}`).join('');

/** The shape between a line and the level `floor`. */
export const areaPath = (points: readonly Point[], floor: number) =>
  points[0] ? `${linePath(points)}V${floor}H${tenth(points[0].x)}Z` : '';

/** A zero span maps to the middle: a NaN in a path crashes Android. */
export const scaleOf =
  ([from, to]: [number, number], [start, end]: [number, number]) =>
  (value: number) =>
    start + (end - start) * (from === to ? 0.5 : (value - from) / (to - from));

/** Each axis has a shape as well as a colour. */
export const AXIS_MARK = { stamina: '●', technique: '■', altitude: '▲' };

export function markPath(axis: Axis, { x, y }: Point, r: number): string {
  if (axis === 'stamina') return dotPath({ x, y }, r);
  if (axis === 'altitude') return trianglePath({ x, y }, r);
  return `M${tenth(x - r)} ${tenth(y - r)}h${2 * r}v${2 * r}h${-2 * r}Z`;
}

export const dotPath = ({ x, y }: Point, r: number) =>
  `M${tenth(x - r)} ${tenth(y)}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;

export const trianglePath = ({ x, y }: Point, r: number) =>
  `${linePath([
    { x, y: y - 1.3 * r },
    { x: x + 1.25 * r, y: y + 0.9 * r },
    { x: x - 1.25 * r, y: y + 0.9 * r },
  ])}Z`;
