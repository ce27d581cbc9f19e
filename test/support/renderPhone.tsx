import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import '../../index';
import { advanceTime } from './renderApp';

const [[RootComponent]] = registerRootComponent.mock.calls;

/** Renders the component that `index.ts` registers. */
export async function renderPhone({ hikes = [], networkState = { isConnected: true } } = {}) {
  jest.clearAllMocks();
  getNetworkStateAsync.mockResolvedValue(networkState);
  await AsyncStorage.setItem('hikes', JSON.stringify(hikes));
  await AsyncStorage.setItem('settings', JSON.stringify({ onboardingDone: true }));
  render(<RootComponent />);
  await advanceTime();
}

export function emitNetworkState(networkState) {
  const [listener] = addNetworkStateListener.mock.lastCall;
  act(() => listener(networkState));
}
