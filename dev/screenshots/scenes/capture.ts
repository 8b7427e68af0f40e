import type { Scene } from '../scene.ts';

export const scenes: Scene[] = [
  {
    name: 'capture-ready',
    async play({ tap, waitFor }) {
      await tap('common.takePhoto');
      await waitFor('capture.hint');
    },
  },
  {
    name: 'capture-denied',
    cameraDenied: true,
    async play({ tap, waitFor }) {
      await tap('common.takePhoto');
      await waitFor('capture.denied.title');
    },
  },
];
