import { hikeOf } from '../../support/hikes';
import { applyImport, previewImport } from '../../support/importing';
import {
  appendReturn,
  createRouteGpx,
  getPath,
  serializeGpx,
  simulateTrack,
} from '../../support/tracks';

const KOBO_ROW = '2025/4/6,弘法山';
const MORNING_GPX = createRouteGpx('kobo', { startTime: '2025-04-05T21:30:00Z', durationHours: 3 });
const AFTERNOON_GPX = createRouteGpx('kobo', {
  startTime: '2025-04-06T04:00:00Z',
  durationHours: 3,
});

const createCsv = (...rows) => ['date,route,note', ...rows].join('\n');
const listStatuses = (contents, log) => previewImport(contents, log).map((hike) => hike.status);

test('two identical rows are two hikes', () => {
  expect(listStatuses([createCsv(KOBO_ROW, KOBO_ROW)])).toEqual(['toAdd', 'toAdd']);
});

test('a second import adds only the rows that are new', () => {
  const log = applyImport([createCsv(KOBO_ROW, KOBO_ROW)]);
  expect(listStatuses([createCsv(KOBO_ROW, KOBO_ROW, KOBO_ROW)], log)).toEqual([
    'alreadyLogged',
    'alreadyLogged',
    'toAdd',
  ]);
});

test('a manually entered hike matches only one row', () => {
  expect(listStatuses([createCsv(`${KOBO_ROW},again`, KOBO_ROW)], [hikeOf('kobo')])).toEqual([
    'toAdd',
    'alreadyLogged',
  ]);
});

test('a manually entered hike matches only one track', () => {
  expect(listStatuses([MORNING_GPX, AFTERNOON_GPX], [hikeOf('kobo')])).toEqual([
    'alreadyLogged',
    'toAdd',
  ]);
});

test('tracks with overlapping time ranges are one hike', () => {
  const watchGpx = createRouteGpx('kobo', {
    startTime: '2025-04-05T21:35:00Z',
    durationHours: 3,
    seed: 7,
  });
  expect(listStatuses([MORNING_GPX, watchGpx])).toEqual(['toAdd', 'alreadyLogged']);
});

test('tracks with separate time ranges on one day are two hikes', () => {
  expect(listStatuses([AFTERNOON_GPX], applyImport([MORNING_GPX]))).toEqual(['toAdd']);
});

test('a hike in both a CSV and a track is added once, from the CSV', () => {
  expect(applyImport([MORNING_GPX, createCsv(`${KOBO_ROW},sunny`)])).toMatchObject([
    { note: 'sunny' },
  ]);
});

test('a file selected twice in one import is added once', () => {
  expect(listStatuses([createCsv(KOBO_ROW), createCsv(KOBO_ROW)])).toEqual([
    'toAdd',
    'alreadyLogged',
  ]);
});

test('a track resolves a row that names only the mountain', () => {
  expect(listStatuses([createCsv('2025/4/6,富士山'), createRouteGpx('fuji-yoshida')])).toEqual([
    'alreadyLogged',
    'toAdd',
  ]);
});

test('a file is recognised after its hikes were edited', () => {
  const contents = [createCsv('2025/5/5,雲取山'), MORNING_GPX];
  const editedLog = applyImport(contents).map((hike) => ({
    ...hike,
    routeId: 'hodo',
    date: '2020-01-01',
  }));
  expect(listStatuses(contents, editedLog)).toEqual(['alreadyLogged', 'alreadyLogged']);
});

test('a row that conflicts with a hike of the same route and date needs a choice', () => {
  const log = [hikeOf('kobo', '2025-04-06', { note: 'morning' })];
  expect(previewImport([createCsv(`${KOBO_ROW},evening`)], log)).toMatchObject([
    { status: 'needsChoice', ambiguities: [{ cause: 'sameDay' }] },
  ]);
});

test('a default summit needs a choice if a track of that day shows a retreat', () => {
  const retreatGpx = serializeGpx(simulateTrack(appendReturn(getPath('kumotori', 0, 32))));
  expect(listStatuses([createCsv('2025/4/6,雲取山'), retreatGpx])).toEqual([
    'needsChoice',
    'needsChoice',
  ]);
});
