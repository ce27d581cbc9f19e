import { HOUR_MS } from '../../dates';
import type { LatLng } from '../../route';
import type { TimeRange } from '../importKey';
import type { Segment } from './parseSegments';

// Allows a full rest day in a hut with the logger switched off.
const MAX_PAUSE_MS = 48 * HOUR_MS;

export interface Trip {
  positions: LatLng[];
  timeRange?: TimeRange;
}

/** Returns 0 if `segment` has no timestamps. */
const getStartTime = (segment: Segment) => segment.find((point) => point.time)?.time ?? 0;

function isNearInTime({ timeRange }: Trip, time: number): boolean {
  return (
    !timeRange || (time >= timeRange.start - MAX_PAUSE_MS && time <= timeRange.end + MAX_PAUSE_MS)
  );
}

/** Groups the points of `segments` into trips. A bulk export can hold a whole season. */
export function splitTrips(segments: Segment[]): Trip[] {
  // An untimed segment beside a timed one is a planned route, and must not count as walked.
  const timedSegments = segments
    .filter(getStartTime)
    .sort((a, b) => getStartTime(a) - getStartTime(b));
  const points = (timedSegments.length > 0 ? timedSegments : segments).flat();

  let trip: Trip = { positions: [] };
  const trips = [trip];
  for (const { position, time } of points) {
    if (time && !isNearInTime(trip, time)) {
      // After an outlier timestamp, the points continue the trip that it interrupted.
      const previousTrip = trips.at(-2);
      const isResumed = previousTrip !== undefined && isNearInTime(previousTrip, time);
      if (isResumed) trips.splice(-2, 1);
      trip = isResumed ? previousTrip : { positions: [] };
      trips.push(trip);
    }
    trip.positions.push(position);
    if (time) {
      trip.timeRange = {
        start: Math.min(trip.timeRange?.start ?? time, time),
        end: Math.max(trip.timeRange?.end ?? time, time),
      };
    }
  }

  // A single point is a cached fix from the logger's previous use.
  return trips.filter(({ positions }) => positions.length > 1);
}
