import type { IsoDate } from './dates';

export const OUTCOMES = ['summit', 'retreat'] as const;
export const TRIP_TYPES = ['day', 'overnight'] as const;
export const FEELINGS = ['easy', 'moderate', 'hard'] as const;
export const NOTE_LIMIT = 500;

/** The part of a hike that changes its score. */
export interface Conditions {
  outcome: (typeof OUTCOMES)[number];
  tripType: (typeof TRIP_TYPES)[number];
  snow: boolean;
}

/** What the hiker tells about a hike. */
export interface HikeDetails extends Conditions {
  routeId: string;
  date: IsoDate;
  feeling: (typeof FEELINGS)[number];
  note: string;
}

export interface Hike extends HikeDetails {
  id: string;
  createdAt: string;
  updatedAt: string;
  /** The row or track that it was imported from, so that it is known again after an edit. */
  importKey?: string;
}

export const USUAL_HIKE: Omit<HikeDetails, 'routeId' | 'date'> = {
  outcome: 'summit',
  tripType: 'day',
  snow: false,
  feeling: 'moderate',
  note: '',
};

/** In code points, so that an emoji or a rare kanji counts once. */
export const noteLength = (note: string) => Array.from(note).length;

export function oldestFirst(a: Hike, b: Hike): number {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? -1 : 1;
  return a.id < b.id ? -1 : Number(a.id > b.id);
}

export function detailsOf({ routeId, date, outcome, tripType, snow, feeling, note }: HikeDetails) {
  return { routeId, date, outcome, tripType, snow, feeling, note };
}
