import * as fc from 'fast-check';
import { parse } from 'papaparse';
import { serializeCsv } from '../../../src/services/transfer/csv/serializeCsv';
import { anyLog } from '../../support/arbitraries';
import { hikeOf } from '../../support/hikes';
import { applyImport, createBackup } from '../../support/importing';

describe.each([
  ['a backup', (log) => createBackup(log)],
  ['an English CSV', (log) => serializeCsv(log, 'en')],
  ['a Japanese CSV', (log) => serializeCsv(log, 'ja')],
])('%s', (_, serializeLog) => {
  test('imports without loss', () => {
    fc.assert(
      fc.property(anyLog, (log) => {
        expect(applyImport([serializeLog(log)])).toEqual(log);
      }),
    );
  });

  test('adds nothing to the log that it was exported from', () => {
    fc.assert(
      fc.property(anyLog, (log) => {
        expect(applyImport([serializeLog(log)], log)).toEqual(log);
      }),
    );
  });

  test.each([
    ['unknown fields', { weather: { sky: '=fog' } }],
    ['an import key', { importKey: 'csv:1' }],
    ['a future date', { date: '2030-01-01' }],
    ['control characters', { note: '山\u0001\u000b\u001b\u007f\0' }],
    ['text that looks like an escape', { note: '_x0041_ _x0041\u0001' }],
  ])('preserves %s', (_, fields) => {
    const log = [hikeOf('kobo', '2025-04-06', fields)];
    expect(applyImport([serializeLog(log)])).toEqual(log);
  });

  test('restores one of two hikes with the same route and date', () => {
    const [first, second] = [hikeOf('kobo'), hikeOf('kobo')];
    expect(applyImport([serializeLog([first, second])], [second])).toEqual([second, first]);
  });

  test('does not overwrite a hike that was edited after the export', () => {
    const hike = hikeOf('kobo');
    const editedLog = [{ ...hike, date: '2024-01-01', routeId: 'hodo' }];
    expect(applyImport([serializeLog([hike])], editedLog)).toEqual(editedLog);
  });
});

test('no exported CSV cell starts like a formula', () => {
  fc.assert(
    fc.property(anyLog, (log) => {
      const cells = parse(serializeCsv(log, 'en'), { delimiter: ',' }).data.flat();
      expect(cells.filter((cell) => /^(\s*[=+\-@＝]|[\t\r])/.test(cell))).toEqual([]);
    }),
  );
});

test('an exported CSV starts with the byte order mark that Excel needs', () => {
  expect(serializeCsv([], 'ja')).toMatch(/^\ufeff日付,ルート,/);
});
