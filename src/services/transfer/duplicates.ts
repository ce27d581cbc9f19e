import type { Hike } from '../hike';
import { HikeIndex, type IndexedHike } from './hikeIndex';
import type { ParsedHike } from './parseResult';

/**
 * - `exact`: the same id, source row or recording.
 * - `equal`: the same date, route and every detail that the file provides.
 * - `conflicting`: the same date and route with different details.
 */
export type DuplicateKind = 'exact' | 'equal' | 'conflicting';

/** Hikes that do not duplicate each other by date and route: one backup, one CSV, or all tracks. */
interface Source {
  hikes: ParsedHike[];
  /** An indexed hike matches at most one hike of a source, so two hikes on one day stay two. */
  matchedHikes: Set<IndexedHike>;
}

const COMPARED_FIELDS = ['outcome', 'tripType', 'snow', 'feeling', 'note'] as const;

const hasEqualDetails = ({ details, defaults }: ParsedHike, other: IndexedHike) =>
  COMPARED_FIELDS.every((field) => field in defaults || details[field] === other[field]);

export const isUnambiguous = (hike: ParsedHike) =>
  hike.candidateRouteIds.length > 0 && hike.ambiguities.length === 0;

/** Orders sources from most to least detailed, because the first copy of a hike is the one kept. */
function groupBySource(files: readonly ParsedHike[][]): Source[] {
  const filterFiles = (format: ParsedHike['format']) =>
    files.filter((hikes) => hikes[0]?.format === format);

  return [...filterFiles('backup'), ...filterFiles('csv'), filterFiles('gpx').flat()].map(
    (hikes) => ({ hikes, matchedHikes: new Set() }),
  );
}

/** Finds the hikes in `files` that duplicate one of `storedHikes` or a hike in another file. */
export function findDuplicates(files: readonly ParsedHike[][], storedHikes: readonly Hike[]) {
  const index = new HikeIndex(storedHikes);
  const duplicates = new Map<ParsedHike, DuplicateKind>();
  const parsedByIndexed = new Map<IndexedHike, ParsedHike>();

  /** A default outcome must not override an outcome that another file states. */
  function recordConflict(hike: ParsedHike, other: IndexedHike) {
    duplicates.set(hike, 'conflicting');
    const otherParsed = parsedByIndexed.get(other);
    if (otherParsed?.defaults.outcome && hike.details.outcome !== other.outcome) {
      duplicates.set(otherParsed, 'conflicting');
    }
  }

  function checkHikes(hikes: ParsedHike[], matchedHikes: Source['matchedHikes']) {
    const listUnresolved = () => hikes.filter((hike) => !duplicates.has(hike));
    const listCandidates = (hike: ParsedHike) =>
      index.findSameDayMatches(hike).filter((other) => !matchedHikes.has(other));

    function recordMatch(hike: ParsedHike, kind: DuplicateKind, match: IndexedHike | undefined) {
      if (!match) return;
      duplicates.set(hike, kind);
      matchedHikes.add(match);
    }

    // Stronger matches run first, so that a weaker match cannot consume their indexed hike.
    for (const hike of hikes) recordMatch(hike, 'exact', index.findExactMatch(hike));
    for (const hike of listUnresolved()) {
      recordMatch(
        hike,
        'equal',
        listCandidates(hike).find((other) => hasEqualDetails(hike, other)),
      );
    }
    for (const hike of listUnresolved()) {
      // A hike with its own id is a separate record, not a corrected copy.
      if (hike.metadata.id) continue;
      for (const other of listCandidates(hike)) recordConflict(hike, other);
    }

    for (const hike of listUnresolved().filter(isUnambiguous)) {
      recordMatch(hike, 'exact', index.findExactMatch(hike));
      if (duplicates.has(hike)) continue;
      const newHike = { ...hike.metadata, ...hike.details };
      index.addHike(newHike);
      parsedByIndexed.set(newHike, hike);
      matchedHikes.add(newHike);
    }
  }

  // Unambiguous hikes are indexed first, so that a track can match a row that names only a mountain.
  const sources = groupBySource(files);
  for (const { hikes, matchedHikes } of sources) {
    checkHikes(hikes.filter(isUnambiguous), matchedHikes);
  }
  for (const { hikes, matchedHikes } of sources) {
    checkHikes(
      hikes.filter((hike) => !isUnambiguous(hike)),
      matchedHikes,
    );
  }
  return duplicates;
}
