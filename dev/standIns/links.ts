import type { Links } from '../../client/device/types.ts';
import { showSystemSheet } from './systemSheet.ts';

export const links: Links = {
  async openWebsite(url) {
    window.open(url, '_blank', 'noopener');
  },
  openDirections: ({ lat, lng }) =>
    showSystemSheet('A phone opens its maps app with directions to:', `${lat}, ${lng}`),
  openSystemSettings: () =>
    showSystemSheet(
      'A phone opens its settings for Binocle.',
      'In a browser, permissions are behind the icon beside the address.',
    ),
};
