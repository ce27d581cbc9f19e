import { AXES, byAxis } from '../../services/axes';
import { dateInJapan, HOUR_MS, type IsoDate } from '../../services/dates';
import { HIGHEST_VALUE } from '../../services/experience';
import type { Snapshot } from '../../services/growth';
import { POINTS_PER_LEVEL } from '../../services/level';
import { POINT } from '../../services/points';
import { areaPath, linePath, markPath, scaleOf, type Size } from '../Common/Drawing/geometry';

const INSET = 8;
const TOPS = [20, 50, 80].map((points) => points * POINT);
const MOST_DOTTED_DATES = 40;

export type Snapshots = readonly [Snapshot, ...Snapshot[]];

export const hasSnapshots = (snapshots: readonly Snapshot[]): snapshots is Snapshots =>
  snapshots.length > 0;

export const latestOf = (snapshots: Snapshots) => snapshots.at(-1) ?? snapshots[0];

const levelHeight = ({ level }: Snapshot) => level * POINTS_PER_LEVEL * POINT;

/** The chart's shapes. Time runs in proportion, and the level is a staircase behind the lines. */
export function chartLayout(snapshots: Snapshots, { width, height }: Size) {
  const from = Date.parse(snapshots[0].date);
  const to = Date.parse(latestOf(snapshots).date);
  const timeToX = scaleOf([from, to], [INSET, width - INSET]);
  const xOf = (date: IsoDate) => timeToX(Date.parse(date));

  // A long log is mostly flat. Only the dates on either side of a change shape the lines.
  const differ = (a: Snapshot, b?: Snapshot) =>
    !b || a.stamina !== b.stamina || a.technique !== b.technique || a.altitude !== b.altitude;
  const corners = snapshots
    .filter((day, index) => differ(day, snapshots[index - 1]) || differ(day, snapshots[index + 1]))
    .map((day) => ({ day, x: xOf(day.date) }));

  const highest = Math.max(
    ...corners.map(({ day }) => Math.max(levelHeight(day), ...AXES.map((axis) => day[axis]))),
  );
  const top = TOPS.find((value) => value >= highest) ?? HIGHEST_VALUE;
  const yOf = scaleOf([0, top], [height - INSET, INSET]);
  const ticks = [top, top / 2, 0];

  const stairs = corners.flatMap(({ day, x }, index) => {
    const y = yOf(levelHeight(day));
    return [
      { x: index ? x : 0, y },
      { x: corners[index + 1]?.x ?? width, y },
    ];
  });
  const dotted = snapshots.length <= MOST_DOTTED_DATES ? snapshots : [];

  return {
    xOf,
    yOf,
    ticks,
    dateTicks: [...new Set([from, (from + to) / 2, to].map(dateInJapan))],
    spansMonths: to - from > 120 * 24 * HOUR_MS,
    grid: ticks.map((value) => `M0 ${yOf(value)}H${width}`).join(''),
    levelLine: linePath(stairs),
    levelArea: areaPath(stairs, yOf(0)),
    lines: byAxis((axis) => linePath(corners.map(({ day, x }) => ({ x, y: yOf(day[axis]) })))),
    dots: byAxis((axis) =>
      dotted.map((day) => markPath(axis, { x: xOf(day.date), y: yOf(day[axis]) }, 3)).join(''),
    ),
    nearestTo: (x: number) =>
      snapshots
        .map(({ date }) => ({ date, distance: Math.abs(xOf(date) - x) }))
        .reduce((nearest, other) => (other.distance < nearest.distance ? other : nearest)).date,
  };
}
