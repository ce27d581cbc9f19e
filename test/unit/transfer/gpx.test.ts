import {
  listErrorCauses,
  parseContent,
  parseDetails,
  previewImport,
} from '../../support/importing';
import { createRouteGpx, getFullPath, serializeGpx, simulateTrack } from '../../support/tracks';

describe('dates', () => {
  test.each([
    ['2025-04-05T15:00:00Z', 12, 'day'],
    ['2025-04-05T21:30:00Z', 17, 'day'],
    ['2025-04-06T01:00:00Z', 22, 'overnight'],
  ])(
    'a track from %s for %i hours is a %s trip on 6 April in Japan',
    (startTime, durationHours, tripType) => {
      const gpx = createRouteGpx('kumotori', { startTime, durationHours });
      expect(parseDetails(gpx)).toMatchObject([{ date: '2025-04-06', tripType }]);
    },
  );

  test.each([0, 300])('an outlier timestamp on point %i is ignored', (index) => {
    const points = simulateTrack(getFullPath('kumotori'));
    points[index].time = '2025-03-01T00:00:00Z';
    expect(parseDetails(serializeGpx(points))).toMatchObject([
      { routeId: 'kumotori', date: '2025-04-06', outcome: 'summit', tripType: 'day' },
    ]);
  });

  test('segments weeks apart are separate hikes', () => {
    const gpx = serializeGpx(
      simulateTrack(getFullPath('oyama'), { startTime: '2025-06-01T00:00:00Z' }),
      simulateTrack(getFullPath('kobo')),
    );
    expect(parseDetails(gpx)).toMatchObject([
      { routeId: 'kobo', date: '2025-04-06' },
      { routeId: 'oyama', date: '2025-06-01' },
    ]);
  });

  test.each([
    ['no timestamps', createRouteGpx('kobo', { startTime: null })],
    ['future timestamps', createRouteGpx('kobo', { startTime: '2030-01-01T00:00:00Z' })],
    ['one constant timestamp', createRouteGpx('kobo', { durationHours: 0 })],
    [
      '<rtept> elements',
      createRouteGpx('kobo')
        .replace(/<\/?trkseg>/g, '')
        .replaceAll('trk', 'rte'),
    ],
  ])('a file with %s needs a choice and a date', (_, gpx) => {
    expect(previewImport([gpx])).toMatchObject([
      {
        status: 'needsChoice',
        ambiguities: [{ cause: 'noTimes' }],
        details: { routeId: 'kobo', date: '' },
      },
    ]);
  });
});

describe('syntax', () => {
  const points = simulateTrack(getFullPath('odake'));
  const referenceGpx = serializeGpx(points);
  const firstPart = points.slice(0, 200);
  const secondPart = points.slice(200);

  test.each([
    ['GPX 1.0', referenceGpx.replace('"1.1"', '"1.0"').replace('GPX/1/1', 'GPX/1/0')],
    ['unordered segments', serializeGpx(secondPart, [], firstPart)],
    [
      'several tracks',
      serializeGpx(firstPart, secondPart).replace(
        '</trkseg><trkseg>',
        '</trkseg></trk><trk><trkseg>',
      ),
    ],
    [
      'namespace prefixes',
      referenceGpx.replace(/<(\/?)(?=\w)/g, '<$1g:').replace('xmlns=', 'xmlns:g='),
    ],
    [
      'extensions',
      referenceGpx.replaceAll(
        '<ele>',
        '<extensions><x:time>2001-01-01T00:00:00Z</x:time></extensions><ele>',
      ),
    ],
    ['no elevations', referenceGpx.replaceAll('<ele>1000.0</ele>', '')],
    ['a byte order mark', `\ufeff${referenceGpx}`],
    ['indentation and CRLF', `\r\n${referenceGpx.replaceAll('><', '>\r\n  <')}`],
    ['no XML declaration', referenceGpx.replace(/<\?.*?>/, '')],
    ['timestamps without a zone', referenceGpx.replaceAll('.000Z', '')],
    ['an HTML entity in the name', referenceGpx.replace('山行', 'a&nbsp;b')],
  ])('a file with %s gives the same hike', (_, gpx) => {
    expect(parseContent(gpx)).toEqual(parseContent(referenceGpx));
  });

  test('custom entities are not expanded', () => {
    const gpx = referenceGpx
      .replace('<gpx', '<!DOCTYPE gpx [<!ENTITY year "2025">]><gpx')
      .replaceAll('<time>2025', '<time>&year;');
    expect(parseDetails(gpx)).toMatchObject([{ routeId: 'odake', date: '' }]);
  });

  test.each([
    ['gpxDamaged', referenceGpx.slice(0, referenceGpx.length / 2)],
    ['noTrack', serializeGpx()],
    ['notGpx', '<?xml version="1.0"?><kml></kml>'],
  ])('an invalid file is rejected as %s', (expectedCause, gpx) => {
    expect(listErrorCauses(gpx)).toEqual([expectedCause]);
  });
});
