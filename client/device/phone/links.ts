import type { Position } from '@binocle/common';
import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';
import type { Links } from '../types.ts';

export const links: Links = {
  async openWebsite(url) {
    await openURL(url);
  },
  async openDirections(destination) {
    await openURL(mapsAppUrl(destination));
  },
  openSystemSettings: openSettings,
};

function mapsAppUrl({ lat, lng }: Position): string {
  // Without fixed decimals, a longitude next to Greenwich would be written as 5e-7.
  const place = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${place}`
    : `geo:${place}?q=${place}`;
}
