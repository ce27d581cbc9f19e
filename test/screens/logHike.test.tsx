import { screen } from '@testing-library/react-native';
import { hikeOf } from '../support/hikes';
import { enterText, pressLabel, pressTestId, pressText, renderApp } from '../support/renderApp';
import { storedIn } from '../support/store';

describe('a new hike', () => {
  let repository;

  beforeEach(async () => {
    ({ repository } = await renderApp());
    await pressTestId('suggestion-kobo');
    await pressTestId('log-this-route');
  });

  test('is stored with every field of the form', async () => {
    await enterText('hike-date', '令和7年4月6日');
    await enterText('hike-note', 'Fog');
    for (const option of ['Turned back', 'Overnight', 'Snow on the trail', 'Hard'])
      await pressText(option);
    await pressTestId('hike-save');

    expect(await storedIn(repository, 'hikes')).toMatchObject([
      {
        routeId: 'kobo',
        date: '2025-04-06',
        outcome: 'retreat',
        tripType: 'overnight',
        snow: true,
        feeling: 'hard',
        note: 'Fog',
      },
    ]);
  });

  test('is stored with the day that was pressed in the calendar', async () => {
    await pressTestId('hike-calendar');
    for (const text of ['2018', 'May', '10']) await pressText(text);
    await pressTestId('hike-save');
    expect(await storedIn(repository, 'hikes')).toMatchObject([{ date: '2018-05-10' }]);
  });

  test('announces the cards that it earned', async () => {
    await pressTestId('hike-save');
    expect(screen.getByTestId('what-changed')).toHaveTextContent(/First summit of Mt. Kobo/);
  });

  test.each([
    ['hike-date', '2031-01-01', 'The date can’t be later than today.'],
    ['hike-note', '山'.repeat(501), 'A note can be at most 500 characters.'],
  ])('is not stored with an invalid %s', async (testId, text, expectedMessage) => {
    await enterText(testId, text);
    await pressTestId('hike-save');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await repository.read('hikes')).toBeNull();
  });

  test('can be saved again after a failed write', async () => {
    jest.spyOn(repository, 'write').mockRejectedValueOnce(new Error('Write failed.'));
    await enterText('hike-note', 'Fog');
    await pressTestId('hike-save');
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();

    await pressTestId('hike-save');
    expect(await storedIn(repository, 'hikes')).toMatchObject([{ note: 'Fog' }]);
  });

  test('asks before unsaved changes are discarded', async () => {
    await enterText('hike-note', 'Fog');
    await pressLabel('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('is followed by a second one with "Save and add another"', async () => {
    await pressTestId('hike-save-another');
    await pressTestId('hike-route');
    await pressTestId('pick-takao-cable-car');
    await pressTestId('hike-save');
    expect(await storedIn(repository, 'hikes')).toMatchObject([
      { routeId: 'kobo' },
      { routeId: 'takao-cable-car' },
    ]);
  });
});

test('a route is required', async () => {
  await renderApp();
  await pressText('Log Hike');
  await pressTestId('hike-save');
  expect(screen.getByText('Choose the route that you hiked.')).toBeOnTheScreen();
});

test('a hike on an unknown route can be edited', async () => {
  const { repository } = await renderApp({ hikes: [hikeOf('retired-route')] });
  await pressTestId('tab-history');
  await pressText('Unknown route');
  await enterText('hike-note', 'Fog');
  await pressTestId('hike-save');
  expect(await storedIn(repository, 'hikes')).toMatchObject([
    { routeId: 'retired-route', note: 'Fog' },
  ]);
});
