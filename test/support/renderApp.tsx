import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { App } from '../../App';
import { getRoute } from '../../src/services/catalogue';
import { createMapStandIn } from '../standIns/MapStandIn';
import { createMemoryRepository } from '../standIns/memoryRepository';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-10-11T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

/** Runs pending promises, and the timers due within `durationMs`. */
export const advanceTime = (durationMs = 100) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

export const pressTestId = (testId) => pressElement(screen.getByTestId(testId));

export const pressText = (text) => pressElement(screen.getByText(text));

export const pressLabel = (label) => pressElement(screen.getByLabelText(label));

export async function enterText(testId, text) {
  fireEvent.changeText(screen.getByTestId(testId), text);
  await advanceTime();
}

/** Opens a route from the Routes tab through the screen reader's activate action. */
export async function openRoute(routeId) {
  await pressTestId('tab-routes');
  await enterText('route-search', getRoute(routeId).mountain.ja);
  const [rowButton] = within(screen.getByTestId(`route-row-${routeId}`)).getAllByRole('button');
  fireEvent(rowButton, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  await advanceTime();
}

/** Renders the app on `storedValues` with onboarding completed, and returns its fake device. */
export async function renderApp(storedValues = {}, deviceOverrides = {}) {
  const device = {
    appVersion: '1.2.3',
    repository: createMemoryRepository({ settings: { onboardingDone: true }, ...storedValues }),
    TileMap: createMapStandIn({ tilesFail: true }),
    network: { isOffline: async () => false, watch: () => () => {} },
    sharing: { shareImage: jest.fn(async () => {}), shareText: jest.fn(async () => {}) },
    files: { pick: jest.fn(async () => []), read: jest.fn() },
    openLink: jest.fn(async () => {}),
    ...deviceOverrides,
  };
  render(<App device={device} />);
  await advanceTime();
  return device;
}
