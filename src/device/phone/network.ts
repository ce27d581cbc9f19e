import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Network } from '../device';

// Either field is undefined while the phone doesn't know yet.
const saysOffline = ({ isConnected, isInternetReachable }: NetworkState) =>
  isConnected === false || isInternetReachable === false;

export const network: Network = {
  isOffline: () => getNetworkStateAsync().then(saysOffline, () => false),
  watch(onChange) {
    const subscription = addNetworkStateListener((state) => onChange(saysOffline(state)));
    return () => subscription.remove();
  },
};
