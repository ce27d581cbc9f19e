import type { Favorite } from '../favorites';
import type { Hike, HikeDetails } from '../hike';
import type { HikeDateFault } from '../hikeCheck';
import type { Settings } from '../settings';
import type { RouteAmbiguity } from './routeMatch';

/** The fields of a hike whose CSV cells hold one of a fixed set of values. */
export type EnumField = 'outcome' | 'tripType' | 'snow' | 'feeling';

type CrossCheckAmbiguity = 'retreatMentioned' | 'outcomeUnmarked' | 'otherHeight';

/** A reason why the user must confirm a hike before it is imported. */
export interface Ambiguity {
  cause: RouteAmbiguity | EnumField | CrossCheckAmbiguity | 'noTimes' | 'sameDay';
  cellText?: string;
}

export interface ParsedHike {
  format: 'backup' | 'csv' | 'gpx';
  /** The 1-based CSV row or backup record. */
  rowNumber?: number;
  /** `routeId` and `date` are empty strings where the file does not determine them. */
  details: HikeDetails;
  /** The subset of `details` that the file did not provide. */
  defaults: Partial<HikeDetails>;
  candidateRouteIds: string[];
  /** The route name as the file spells it. */
  routeText?: string;
  ambiguities: Ambiguity[];
  /** The id, timestamps and unknown fields of an exported hike; otherwise only `importKey`. */
  metadata: Partial<Hike>;
}

type FileErrorCause = 'tooLarge' | 'readFailed' | 'empty' | 'notText' | 'tooManyRows';
type BackupErrorCause = 'backupDamaged' | 'notABackup' | 'backupTooNew' | 'badRecord';
type CsvErrorCause = 'noHeader' | 'strayQuote' | 'strayQuotes' | 'extraCells' | 'nameMissing';
export type GpxErrorCause = 'gpxDamaged' | 'notGpx' | 'noTrack';
type FieldErrorCause = HikeDateFault | 'noteTooLong';

export interface ParseError {
  cause: FileErrorCause | BackupErrorCause | CsvErrorCause | GpxErrorCause | FieldErrorCause;
  /** Undefined if the error concerns the whole file. */
  rowNumber?: number;
  /** The invalid CSV cell, or the name of the invalid backup field. */
  cellText?: string;
}

export interface ParseResult {
  hikes: ParsedHike[];
  errors: ParseError[];
  favorites?: readonly Favorite[];
  settings?: Settings;
}

export interface ParsedFile extends ParseResult {
  fileName: string;
}

export const rejectFile = (cause: ParseError['cause']): ParseResult => ({
  hikes: [],
  errors: [{ cause }],
});
