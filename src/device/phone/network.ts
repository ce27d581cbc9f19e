import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Network } from '../device';

// Either field is undefined while the phone doesn't know yet.
const isOfflineState = ({ isConnected, isInternetReachable }: NetworkState) =>
  isConnected === false || isInternetReachable === false;

export const network: Network = {
  isOffline: () => getNetworkStateAsync().then(isOfflineState, () => false),
  watch(onChange) {
    let wasOffline: boolean | undefined;
    const subscription = addNetworkStateListener((state) => {
      // Android also emits an event when only the signal strength changes.
      const isOffline = isOfflineState(state);
      if (isOffline !== wasOffline) onChange(isOffline);
      wasOffline = isOffline;
    });
    return () => subscription.remove();
  },
};
