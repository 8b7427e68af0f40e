import {
  countryCodeSchema,
  languageSchema,
  regionSchema,
  type Language,
  type Region,
} from '@binocle/common';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Device, SettingsStorage } from '../device/types.ts';

export const SETTINGS_KEY = 'settings';
export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

// The region's fields are null until onboarding ends.
const settingsSchema = z.object({
  countryCode: countryCodeSchema.nullable(),
  regionId: z.string().nullable(),
  regionSource: z.enum(['gps', 'ip', 'postcode', 'manual']).nullable(),
  region: regionSchema.nullable(),
  /** Latest first, and kept whole so that going back to one needs no connection. */
  earlierRegions: z.array(regionSchema),
  /** Whether Home has yet to show how this region differs from the last. */
  offersDifferences: z.boolean(),
  language: languageSchema,
  theme: z.enum(THEME_CHOICES),
  deviceId: z.guid(),
  rulesVersion: z.int(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type RegionSource = NonNullable<Settings['regionSource']>;
export type SettingsStore = StoreApi<Settings>;

export function createSettingsStore(device: Device): SettingsStore {
  const store = createStore<Settings>()(
    persist(() => firstSettings(device), {
      name: SETTINGS_KEY,
      storage: createJSONStorage(() => outlastingFullDisk(device.settingsStorage)),
      merge: (saved, first) =>
        settingsSchema.catch(first).parse({ ...first, ...(saved as object) }),
    }),
  );
  // The store saves only on a change, and a new device ID must outlast this launch.
  store.setState({});
  return store;
}

export function firstSettings(device: Device): Settings {
  return {
    countryCode: null,
    regionId: null,
    regionSource: null,
    region: null,
    earlierRegions: [],
    offersDifferences: false,
    language: device.preferredLanguages.find(isLanguage) ?? 'en',
    theme: 'system',
    deviceId: device.newUuid(),
    rulesVersion: 0,
  };
}

export function withRegion(settings: Settings, region: Region, source: RegionSource): Settings {
  const used = settings.region ? [settings.region, ...settings.earlierRegions] : [];
  const hasMoved = settings.region !== null && settings.region.id !== region.id;
  return {
    ...settings,
    countryCode: region.countryCode,
    regionId: region.id,
    regionSource: source,
    region,
    earlierRegions: used.filter(({ id }) => id !== region.id),
    offersDifferences: hasMoved || settings.offersDifferences,
  };
}

function outlastingFullDisk(storage: SettingsStorage): SettingsStorage {
  return {
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    setItem(key, value) {
      try {
        storage.setItem(key, value);
      } catch {
        // A full phone must still open the app. The next change saves all the settings again.
      }
    },
  };
}

function isLanguage(code: string): code is Language {
  return languageSchema.safeParse(code).success;
}
