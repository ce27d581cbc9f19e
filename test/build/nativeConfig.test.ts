import { runExpo } from '../support/expoCli';

function introspectConfig(androidKey, iosKey) {
  const environment = { GOOGLE_MAPS_ANDROID_KEY: androidKey, GOOGLE_MAPS_IOS_KEY: iosKey };
  const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], environment));
  const { android, ios } = config._internal.modResults;
  return { extra: config.extra, manifest: android.manifest.manifest, infoPlist: ios.infoPlist };
}

const { extra, manifest, infoPlist } = introspectConfig('android-key', 'ios-key');
const [application] = manifest.application;

const listPermissions = (isRemoved) =>
  manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isRemoved)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();

test('Android requests only network permissions', () => {
  expect(listPermissions(false)).toEqual(['ACCESS_NETWORK_STATE', 'INTERNET']);
});

test('Android blocks the permissions that libraries add', () => {
  expect(listPermissions(true)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_WIFI_STATE',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS declares only the two required usage descriptions', () => {
  const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(keys.sort()).toEqual([
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ]);
});

test('cloud backups are disabled on both platforms', () => {
  expect(application.$['android:allowBackup']).toBe('false');
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('each platform receives its Maps key from the environment', () => {
  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
  });
  expect(infoPlist.GMSApiKey).toBe('ios-key');
});

test('hasMapsKey reports which keys are set', () => {
  expect(extra.hasMapsKey).toEqual({ android: true, ios: true });
  expect(introspectConfig('', 'ios-key').extra.hasMapsKey).toEqual({ android: false, ios: true });
});
