import { convert } from 'encoding-japanese';
import type { Task } from '../timeSlicing';
import { parseBackup } from './backup';
import { parseCsv } from './csv/parseCsv';
import { parseGpx } from './gpx/parseGpx';
import type { ParseResult } from './parseResult';

const SIGNATURE_BYTE_COUNT = 512;
const XML_SIGNATURE = /^<([?!]|(\w+:)?gpx)/i;
const JSON_SIGNATURE = /^\[?\{"/;

const decodeText = (bytes: Uint8Array) => convert(bytes, { to: 'UNICODE', type: 'string' });

/** Returns the printable ASCII characters at the start of `bytes`. */
const readSignature = (bytes: Uint8Array) =>
  new TextDecoder().decode(bytes.subarray(0, SIGNATURE_BYTE_COUNT)).replace(/[^!-~]/g, '');

/** Selects the parser by content, because cloud drives and chat apps change file extensions. */
export function* parseFile(bytes: Uint8Array, now: Date): Task<ParseResult> {
  const signature = readSignature(bytes);
  if (XML_SIGNATURE.test(signature)) return yield* parseGpx(bytes, now);

  const text = decodeText(bytes);
  yield;
  return JSON_SIGNATURE.test(signature) ? yield* parseBackup(text) : yield* parseCsv(text, now);
}
