import { dateInJapan } from '../../dates';
import { USUAL_HIKE } from '../../hike';
import type { Task } from '../../timeSlicing';
import { createTrackKey } from '../importKey';
import { rejectFile, type Ambiguity, type ParsedHike, type ParseResult } from '../parseResult';
import { getUniqueRouteId, type RouteMatch } from '../routeMatch';
import { matchTrack } from './matchTrack';
import { parseSegments } from './parseSegments';
import { splitTrips, type Trip } from './splitTrips';

function createParsedHike(
  { positions, timeRange }: Trip,
  match: RouteMatch,
  now: Date,
): ParsedHike {
  // Route planners write no timestamps, one constant timestamp, or timestamps in the future.
  const isRecorded =
    timeRange !== undefined && timeRange.start < timeRange.end && timeRange.start <= now.getTime();
  // All routes are in Japan, so dates use Japan time regardless of the device's time zone.
  const startDate = isRecorded ? dateInJapan(timeRange.start) : '';
  const endDate = isRecorded ? dateInJapan(timeRange.end) : '';

  const ambiguities: Ambiguity[] = [];
  if (match.ambiguity) ambiguities.push({ cause: match.ambiguity });
  if (!isRecorded) ambiguities.push({ cause: 'noTimes' });

  const defaults = { snow: USUAL_HIKE.snow, feeling: USUAL_HIKE.feeling, note: USUAL_HIKE.note };
  const trackSummary = JSON.stringify([positions[0], positions.at(-1), positions.length]);
  return {
    format: 'gpx',
    details: {
      routeId: getUniqueRouteId(match.routeIds),
      date: startDate,
      outcome: match.ambiguity === 'turnedBack' ? 'retreat' : 'summit',
      tripType: startDate === endDate ? 'day' : 'overnight',
      ...defaults,
    },
    defaults,
    candidateRouteIds: match.routeIds,
    ambiguities,
    metadata: { importKey: createTrackKey(trackSummary, timeRange) },
  };
}

export function* parseGpx(bytes: Uint8Array, now: Date): Task<ParseResult> {
  const { segments, errorCause } = yield* parseSegments(bytes);
  if (errorCause) return rejectFile(errorCause);

  const hikes: ParsedHike[] = [];
  for (const trip of splitTrips(segments)) {
    yield;
    const match = yield* matchTrack(trip.positions);
    hikes.push(createParsedHike(trip, match, now));
  }
  return hikes.length > 0 ? { hikes, errors: [] } : rejectFile('noTrack');
}
