import type { Scene } from '../scene.ts';

const BATTERY_IN_ANY_LANGUAGE = /^(Batt?er|Paristo|Patarei)/;

export const scenes: Scene[] = [
  { name: 'home-empty', regionId: 'LT-13', play: ({ waitFor }) => waitFor('home.noAnswers') },
  { name: 'home-filled', play: ({ fillHistory }) => fillHistory() },
  {
    name: 'home-suggestions',
    async play({ fill, find }) {
      await fill('describe.label', 'batt');
      await find(BATTERY_IN_ANY_LANGUAGE).waitFor();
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
