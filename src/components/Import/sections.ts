import type { ParsedFile, ParseError } from '../../services/transfer/parseResult';
import type { PreviewHike, PreviewStatus } from '../../services/transfer/preview';

export interface FileError extends ParseError {
  key: string;
  fileName: string;
}

export interface Section {
  key: PreviewStatus | 'unreadable';
  rows: readonly (PreviewHike | FileError)[];
}

// Sections that need attention come first, so that hundreds of valid rows cannot hide them.
const SECTION_ORDER: Section['key'][] = [
  'needsChoice',
  'unreadable',
  'toAdd',
  'alreadyLogged',
  'noMatch',
];

function listErrors(files: readonly ParsedFile[]): FileError[] {
  return files.flatMap(({ fileName, errors }, fileIndex) =>
    errors.map((error, errorIndex) => ({ ...error, fileName, key: `${fileIndex}-${errorIndex}` })),
  );
}

/** Returns the non-empty sections of the import preview. */
export function buildSections(
  hikes: readonly PreviewHike[],
  files: readonly ParsedFile[],
): Section[] {
  return SECTION_ORDER.map((key) => ({
    key,
    rows: key === 'unreadable' ? listErrors(files) : hikes.filter((hike) => hike.status === key),
  })).filter((section) => section.rows.length > 0);
}
