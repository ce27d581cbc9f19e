import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createPhone } from '../../../src/device/phone/phone';
import { TILE_TIMEOUT_MS } from '../../../src/device/phone/useTileTimeout';
import {
  advanceTime,
  pressLabel,
  pressTestId,
  pressText,
  renderApp,
} from '../../support/renderApp';
import { emitNetworkState, renderPhone } from '../../support/renderPhone';

async function openRouteDetail(options) {
  await renderPhone(options);
  await pressTestId('suggestion-kobo');
}

function expectOfflineSketch() {
  expect(screen.queryByTestId('google-map')).toBeNull();
  expect(screen.getByText('Map unavailable offline')).toBeOnTheScreen();
}

test('the map uses the Google provider and a complete initial camera', async () => {
  await openRouteDetail();
  expect(screen.getByTestId('google-map').props).toMatchObject({
    provider: 'google',
    toolbarEnabled: false,
    initialCamera: {
      center: { latitude: expect.closeTo(35.38, 1) },
      zoom: expect.closeTo(14, -0.5),
      pitch: 0,
      heading: 0,
    },
  });
});

test.each([
  [
    'without a key for this platform',
    'expoConfig',
    { extra: { hasMapsKey: { ios: true, android: true, [Platform.OS]: false } } },
  ],
  ['in Expo Go', 'executionEnvironment', 'storeClient'],
])('%s, the sketch replaces the map', async (_, property, value) => {
  const replacedProperty = jest.replaceProperty(Constants, property, value);
  const { TileMap } = createPhone();
  replacedProperty.restore();

  await renderApp({}, { TileMap });
  await pressTestId('suggestion-kobo');
  expectOfflineSketch();
});

test('offline, the sketch replaces the map', async () => {
  await openRouteDetail({ networkState: { isConnected: false } });
  expectOfflineSketch();
});

test('an unknown network state is not treated as offline', async () => {
  await openRouteDetail({ networkState: {} });
  expect(screen.getByTestId('google-map')).toBeOnTheScreen();
});

test('the map returns when the phone is back online', async () => {
  await openRouteDetail({ networkState: { isConnected: false } });
  emitNetworkState({ isConnected: true });
  expect(screen.getByTestId('google-map')).toBeOnTheScreen();
});

test('after the tile timeout, the sketch replaces the map', async () => {
  await openRouteDetail();
  await advanceTime(TILE_TIMEOUT_MS);
  expectOfflineSketch();
});

test('a repeated online event does not undo the tile timeout', async () => {
  await openRouteDetail();
  emitNetworkState({ isConnected: true });
  await advanceTime(TILE_TIMEOUT_MS);
  emitNetworkState({ isConnected: true });
  expectOfflineSketch();
});

test('a pan gesture restarts the tile timeout', async () => {
  await openRouteDetail();
  await advanceTime(TILE_TIMEOUT_MS * 0.75);
  fireEvent(screen.getByTestId('google-map'), 'panDrag');
  await advanceTime(TILE_TIMEOUT_MS * 0.75);
  expect(screen.getByTestId('google-map')).toBeOnTheScreen();
});

test('a loaded map does not time out', async () => {
  await openRouteDetail();
  fireEvent(screen.getByTestId('google-map'), 'mapLoaded');
  await advanceTime(TILE_TIMEOUT_MS * 2);
  expect(screen.getByTestId('google-map')).toBeOnTheScreen();
});

test('the map unmounts while another screen covers it', async () => {
  await openRouteDetail();
  await pressTestId('log-this-route');
  expect(screen.queryByTestId('google-map', { includeHiddenElements: true })).toBeNull();
});

test('the Sketch choice applies to the next route too', async () => {
  await openRouteDetail();
  await pressText('Sketch');
  await pressLabel('Back');
  await pressTestId('suggestion-ogusu');
  expect(screen.getByRole('radio', { name: 'Sketch' })).toBeChecked();
  expect(screen.queryByTestId('google-map')).toBeNull();
});
