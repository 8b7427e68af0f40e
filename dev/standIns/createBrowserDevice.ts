import type { Device } from '../../client/device/types.ts';
import { version } from '../../client/package.json';
import { chooseCamera } from './camera.ts';
import { openDatabase } from './database.ts';
import { links } from './links.ts';
import { location } from './location.ts';
import { chooseMap } from './map/chooseMap.ts';
import { network } from './network.ts';
import { photos } from './photos.ts';
import { showSystemSheet } from './systemSheet.ts';
import { openThumbnails } from './thumbnails.ts';

export async function createBrowserDevice(): Promise<Device> {
  const [camera, database, thumbnails] = await Promise.all([
    chooseCamera(),
    openDatabase(),
    openThumbnails(),
  ]);

  return {
    serverUrl: `${window.location.origin}/api`,
    appVersion: version,
    preferredLanguages: navigator.languages.map((tag) => new Intl.Locale(tag).language),
    now: () => new Date(),
    newUuid: () => crypto.randomUUID(),
    camera,
    photos,
    thumbnails,
    location,
    database,
    settingsStorage: localStorage,
    network,
    links,
    share: (text) => showSystemSheet('A phone opens its share sheet with:', text),
    haptic: () => {},
    MapView: chooseMap(),
  };
}
