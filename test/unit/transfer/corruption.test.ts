import * as fc from 'fast-check';
import { serializeCsv } from '../../../src/services/transfer/csv/serializeCsv';
import { isHike } from '../../../src/storage/schemas';
import { logOf } from '../../support/hikes';
import { applyImport, createBackup, parseContent } from '../../support/importing';
import { createRouteGpx } from '../../support/tracks';

const exportedLog = logOf('hodo', 'yari', 'retired-route');

const anyCorruptFile = fc
  .record({
    content: fc.constantFrom(
      createBackup(exportedLog),
      serializeCsv(exportedLog, 'ja'),
      createRouteGpx('iyogatake', { pointCount: 30 }),
    ),
    truncatedLength: fc.option(fc.nat(3000), { freq: 2, nil: undefined }),
    byteEdits: fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 5 }),
  })
  .map(({ content, truncatedLength, byteEdits }) => {
    const bytes = Buffer.from(content).subarray(0, truncatedLength);
    for (const [offset, value] of byteEdits) bytes[offset % bytes.length] = value;
    return bytes;
  });

const checkCorruptFiles = (assertion) =>
  fc.assert(fc.property(anyCorruptFile, assertion), { numRuns: 300 });

test('a corrupt file always yields a hike or an error', () => {
  checkCorruptFiles((bytes) => {
    const { hikes, errors } = parseContent(bytes);
    expect(hikes.length + errors.length).toBeGreaterThan(0);
  });
});

test('a corrupt file never yields an invalid record', () => {
  checkCorruptFiles((bytes) => {
    expect(applyImport([bytes]).filter((hike) => !isHike(hike))).toEqual([]);
  });
});

test('a corrupt file never modifies a stored hike', () => {
  checkCorruptFiles((bytes) => {
    const log = exportedLog.map((hike) => ({ ...hike }));
    expect(applyImport([bytes], log).slice(0, log.length)).toEqual(exportedLog);
  });
});
