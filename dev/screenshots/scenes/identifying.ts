import type { Scene } from '../scene.ts';

export const scenes: Scene[] = [
  {
    name: 'identifying-waiting',
    async play({ serverHangs, takePhoto, waitFor }) {
      await serverHangs('/identify');
      await takePhoto();
      await waitFor('identifying.title');
    },
  },
  {
    name: 'identifying-offline',
    async play({ goOffline, describe, waitFor }) {
      await goOffline();
      await describe('pizza box');
      await waitFor('identifying.offline.title');
    },
  },
  {
    name: 'identifying-timeout',
    async play({ describeUntilTimeout, waitFor }) {
      await describeUntilTimeout('pizza box');
      await waitFor('failure.timeout.title');
    },
  },
  {
    name: 'identifying-rate-limited',
    async play({ serverFails, describe, waitFor }) {
      await serverFails('/identify', 'rate_limited');
      await describe('pizza box');
      await waitFor('failure.rate_limited.title');
    },
  },
  {
    name: 'identifying-no-item',
    async play({ modelSees, takePhoto, waitFor }) {
      await modelSees({});
      await takePhoto();
      await waitFor('identifying.noItemInPhoto.title');
    },
  },
  {
    name: 'identifying-no-model',
    async play({ takePhoto, waitFor }) {
      await takePhoto();
      await waitFor('identifying.photosUnavailable.title');
    },
  },
];
