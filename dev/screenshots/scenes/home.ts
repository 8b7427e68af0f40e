import type { Scene } from '../scene.ts';

export const scenes: Scene[] = [
  { name: 'home-empty', regionId: 'LT-13', play: ({ waitFor }) => waitFor('home.noAnswers') },
  { name: 'home-filled', play: ({ fillHistory }) => fillHistory() },
  {
    name: 'home-suggestions',
    async play({ fill, find }) {
      await fill('describe.label', 'batt');
      await find(/^Batter/).waitFor();
    },
  },
  {
    name: 'home-offline-and-invalid',
    async play({ goOffline, describe, waitFor }) {
      await goOffline();
      await describe('aaaa');
      await waitFor('describe.fault.repetitive');
    },
  },
];
