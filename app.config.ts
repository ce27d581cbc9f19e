import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const IDENTIFIER = 'app.mitsumine.record';
const DEEP_TEAL = '#264653';

const mapsKey = {
  android: process.env.GOOGLE_MAPS_ANDROID_KEY || undefined,
  ios: process.env.GOOGLE_MAPS_IOS_KEY || undefined,
};

// The app asks for neither. The App Store demands the first of any app with Google's map, and the
// share sheet's own "Save Image" needs the second.
const purposes = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Mitsumine never asks for your location. Its map library requires this notice.',
    NSPhotoLibraryAddUsageDescription: 'Saves your card to Photos when you choose Save Image.',
  },
  ja: {
    NSLocationWhenInUseUsageDescription:
      'ミツミネが位置情報を求めることはありません。地図ライブラリの要件による表示です。',
    NSPhotoLibraryAddUsageDescription: '「画像を保存」を選んだときに、カードを写真に保存します。',
  },
};

const locale = (name: string, language: keyof typeof purposes) => ({
  ios: { CFBundleDisplayName: name, ...purposes[language] },
  android: { app_name: name },
});

const config: ExpoConfig = {
  name: 'Mitsumine',
  slug: 'mitsumine',
  description: 'Mountain Climbing Record',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: locale('Mitsumine', 'en'), ja: locale('ミツミネ', 'ja') },
  ios: {
    bundleIdentifier: IDENTIFIER,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...purposes.en,
      CFBundleAllowMixedLocalizations: true,
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: DEEP_TEAL,
    },
    permissions: ['android.permission.INTERNET', 'android.permission.ACCESS_NETWORK_STATE'],
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'ACCESS_WIFI_STATE',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: mapsKey.android, iosGoogleMapsApiKey: mapsKey.ios },
    ],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 280, backgroundColor: DEEP_TEAL },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
  ],
  extra: { hasMapsKey: { android: !!mapsKey.android, ios: !!mapsKey.ios } },
};

export default config;
