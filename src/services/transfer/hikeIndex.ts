import type { Hike, HikeDetails } from '../hike';
import { addToGroup } from '../lists';
import { extractTimeRange } from './importKey';
import type { ParsedHike } from './parseResult';

/** A stored hike, or a parsed hike that the current import will add. */
export type IndexedHike = HikeDetails & Partial<Hike>;

const createDayKey = (date: string, routeId: string) => `${date} ${routeId}`;

/** Looks up the hikes that a parsed hike may duplicate, in constant time. */
export class HikeIndex {
  private readonly byIdentifier = new Map<string | undefined, IndexedHike>();
  private readonly byDayKey = new Map<string, IndexedHike[]>();

  constructor(hikes: readonly Hike[]) {
    for (const hike of hikes) this.addHike(hike);
  }

  addHike(hike: IndexedHike): void {
    if (hike.id) this.byIdentifier.set(hike.id, hike);
    if (hike.importKey) this.byIdentifier.set(hike.importKey, hike);
    addToGroup(this.byDayKey, createDayKey(hike.date, hike.routeId), hike);
  }

  /** Finds the hike with the same id, source row or recording time. */
  findExactMatch(parsed: ParsedHike): IndexedHike | undefined {
    const { id, importKey } = parsed.metadata;
    if (id) return this.byIdentifier.get(id);
    return this.byIdentifier.get(importKey) ?? this.findOverlappingTrack(parsed);
  }

  /** Finds hikes with the same date and route. Tracks recorded at different times are excluded. */
  findSameDayMatches(parsed: ParsedHike): IndexedHike[] {
    const matches = this.findByDayKey(parsed);
    if (!extractTimeRange(parsed.metadata.importKey)) return matches;
    return matches.filter((hike) => !extractTimeRange(hike.importKey));
  }

  private findByDayKey({ details, candidateRouteIds }: ParsedHike): IndexedHike[] {
    return candidateRouteIds.flatMap(
      (routeId) => this.byDayKey.get(createDayKey(details.date, routeId)) ?? [],
    );
  }

  /** Two devices can record one hike, with different points but overlapping time ranges. */
  private findOverlappingTrack(parsed: ParsedHike): IndexedHike | undefined {
    const range = extractTimeRange(parsed.metadata.importKey);
    if (!range) return undefined;
    return this.findByDayKey(parsed).find((hike) => {
      const otherRange = extractTimeRange(hike.importKey);
      return otherRange && otherRange.start < range.end && range.start < otherRange.end;
    });
  }
}
