import { SaxesParser } from 'saxes';
import type { LatLng } from '../../route';
import type { Task } from '../../timeSlicing';
import type { GpxErrorCause } from '../parseResult';

const CHUNK_BYTE_COUNT = 8192;
// A receiver without a fix writes the start of its epoch: 1970, 1980 or 1989.
const MIN_VALID_TIME = Date.UTC(1995, 0);
// These errors do not affect coordinates or times. Saxes never expands a custom entity.
const RECOVERABLE_ERROR = /undefined entity|XML declaration|disallowed character\.$/;
const DATE_LENGTH = 'YYYY-MM-DD'.length;
const TIME_ZONE_SUFFIX = /(z|[+-]\d\d:?\d\d)$/i;

export interface TrackPoint {
  position: LatLng;
  /** Epoch milliseconds. */
  time: number | undefined;
}

export type Segment = TrackPoint[];

const stripNamespace = (tagName: string) => tagName.slice(tagName.indexOf(':') + 1);

const hasPoints = (segment: Segment) => segment.length > 0;

/** GPX times without an offset are UTC. */
function normalizeTime(text: string): string {
  const isoText = text.trim().replace(' ', 'T');
  return TIME_ZONE_SUFFIX.test(isoText) ? isoText : `${isoText}Z`;
}

function parseTime(text: string): number | undefined {
  const isCanonical = text[DATE_LENGTH] === 'T' && text.endsWith('Z');
  const time = Date.parse(isCanonical ? text : normalizeTime(text));
  return time >= MIN_VALID_TIME ? time : undefined;
}

function parsePoint(attributes: Record<string, string>): TrackPoint | undefined {
  const latitude = Number(attributes.lat);
  const longitude = Number(attributes.lon);
  const isValid = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
  return isValid ? { position: [latitude, longitude], time: undefined } : undefined;
}

/** Returns the `<trkseg>` segments of a GPX file, or its `<rte>` elements if it has no track. */
export function* parseSegments(
  bytes: Uint8Array,
): Task<{ segments: Segment[]; errorCause?: GpxErrorCause }> {
  const trackSegments: Segment[] = [];
  const routeSegments: Segment[] = [];
  const tagStack: string[] = [];
  let currentPoint: TrackPoint | undefined;
  let errorCause: GpxErrorCause | undefined;

  function handleText(text: string) {
    if (currentPoint && tagStack.at(-1) === 'time' && tagStack.at(-2) === 'trkpt') {
      currentPoint.time ??= parseTime(text);
    }
  }

  const parser = new SaxesParser({ position: false, xmlns: false });
  parser.on('opentag', ({ name, attributes }) => {
    const tag = stripNamespace(name);
    if (tagStack.length === 0 && tag !== 'gpx') errorCause ??= 'notGpx';
    tagStack.push(tag);

    if (tag === 'trk' || tag === 'trkseg') trackSegments.push([]);
    if (tag === 'rte') routeSegments.push([]);
    if (tag === 'trkpt' || tag === 'rtept') {
      const segments = tag === 'trkpt' ? trackSegments : routeSegments;
      currentPoint = parsePoint(attributes);
      if (currentPoint) segments.at(-1)?.push(currentPoint);
    }
  });
  parser.on('closetag', () => tagStack.pop());
  parser.on('text', handleText);
  parser.on('cdata', handleText);
  parser.on('error', ({ message }) => {
    if (!RECOVERABLE_ERROR.test(message)) errorCause ??= 'gpxDamaged';
  });

  const decoder = new TextDecoder();
  for (let offset = 0; offset < bytes.length && !errorCause; offset += CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
    parser.write(decoder.decode(chunk, { stream: true }));
    yield;
  }
  parser.close();

  const segments = trackSegments.some(hasPoints) ? trackSegments : routeSegments;
  return { segments: segments.filter(hasPoints), errorCause };
}
