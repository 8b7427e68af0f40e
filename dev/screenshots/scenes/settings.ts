import type { ParseKeys } from 'i18next';
import type { Scene } from '../scene.ts';

function behindRow(name: string, row: ParseKeys): Scene {
  return {
    name,
    async play({ tap }) {
      await tap('settings.title');
      await tap(row);
    },
  };
}

export const scenes: Scene[] = [
  { name: 'settings', play: ({ tap }) => tap('settings.title') },
  behindRow('settings-region', 'settings.region'),
  behindRow('settings-language', 'settings.language'),
  behindRow('settings-privacy', 'privacy.title'),
  behindRow('settings-credits', 'credits.title'),
  behindRow('settings-delete-all', 'settings.deleteAll.label'),
];
