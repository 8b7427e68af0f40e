// Lets this file import other TypeScript files.
import 'tsx/cjs';
import { LANGUAGES } from '@binocle/common';
import type { ExpoConfig } from 'expo/config';
import englishPermissions from './locales/en/permissions.json';
import { version } from './package.json';
import { readBuildSettings } from './plugins/buildSettings.ts';
import { privacyManifest } from './plugins/privacyManifest.ts';

const APP_ID = 'app.binocle';
/** Both stores want a higher number with each upload. */
const BUILD_NUMBER = 1;

const config: ExpoConfig = {
  name: 'Binocle',
  slug: 'binocle',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: '#15803D',
  extra: readBuildSettings(process.env),
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./locales/${language}/permissions.json`]),
  ),

  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    privacyManifests: privacyManifest,
    infoPlist: {
      ...englishPermissions.ios,
      // Local networking is how a debug build reaches Metro.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },

  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#22C55E',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },

  plugins: [
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    // The motion text stays: the library links that API, and Apple rejects a build without it.
    [
      'expo-location',
      { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#F8FAFC',
        dark: { image: './assets/splash.png', backgroundColor: '#0F172A' },
      },
    ],
    '@rnmapbox/maps',
    './plugins/withoutAndroidBackups.ts',
    './plugins/withoutIosBackups.ts',
  ],
};

export default config;
