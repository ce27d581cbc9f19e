import computeHash from '@emotion/hash';
import type { IsoDate } from '../dates';

// An import key identifies the source row or track of a hike, also after the hike is edited.
// Keys are persisted in `Hike.importKey`, so their format must stay stable.

/** Epoch milliseconds. */
export interface TimeRange {
  start: number;
  end: number;
}

/** `occurrence` distinguishes identical rows of one file, which are separate hikes. */
export const createRowKey = (date: IsoDate, content: string, occurrence: number) =>
  `csv:${date}:${computeHash(content)}:${occurrence}`;

export function createTrackKey(content: string, timeRange?: TimeRange): string {
  const times = timeRange ? `${timeRange.start}-${timeRange.end}` : 'untimed';
  return `gpx:${times}:${computeHash(content)}`;
}

export function extractTimeRange(importKey = ''): TimeRange | undefined {
  const match = /^gpx:(\d+)-(\d+)/.exec(importKey);
  return match ? { start: Number(match[1]), end: Number(match[2]) } : undefined;
}
