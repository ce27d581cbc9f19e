import Constants, { ExecutionEnvironment } from 'expo-constants';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { createAsyncStorageRepository } from '../../storage/asyncStorageRepository';
import type { Device } from '../device';
import { GoogleMap } from './GoogleMap';
import { files } from './files';
import { network } from './network';
import { createSharing } from './sharing';

export function createPhone(): Device {
  // With no key the map crashes Android, and Expo Go doesn't carry this app's key.
  const canShowMap =
    Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] === true &&
    Constants.executionEnvironment !== ExecutionEnvironment.StoreClient;

  return {
    appVersion: Constants.expoConfig?.version ?? '',
    repository: createAsyncStorageRepository(),
    TileMap: canShowMap ? GoogleMap : null,
    network,
    sharing: createSharing(),
    files,
    openLink: openURL,
  };
}
