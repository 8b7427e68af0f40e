import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { openDatabaseSync } from 'expo-sqlite';
import { version } from '../../package.json';
import type { Device } from '../types.ts';
import { camera } from './camera.tsx';
import { haptic } from './haptic.ts';
import { links } from './links.ts';
import { location } from './location.ts';
import { watchNetwork } from './network.ts';
import { photos } from './photos.ts';
import { findServerUrl } from './serverUrl.ts';
import { openSettingsStorage } from './settingsStorage.ts';
import { share } from './share.ts';
import { thumbnails } from './thumbnails.ts';

/** The entry point hands in the map, because Expo Go cannot even import Mapbox. */
export function createPhoneDevice({ MapView }: Pick<Device, 'MapView'>): Device {
  return {
    serverUrl: findServerUrl(),
    appVersion: version,
    privacyPolicyUrl: Constants.expoConfig?.extra?.privacyPolicyUrl,
    preferredLanguages: getLocales().flatMap((locale) => locale.languageCode ?? []),
    now: () => new Date(),
    newUuid: randomUUID,
    camera,
    photos,
    thumbnails,
    location,
    database: openDatabaseSync('binocle.db'),
    settingsStorage: openSettingsStorage(),
    network: watchNetwork(),
    links,
    share,
    haptic,
    MapView,
  };
}
