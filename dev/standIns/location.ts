import type { Locator } from '../../client/device/types.ts';

export const location: Locator = {
  hasPermission: async () =>
    (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted',
  findPosition: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ status: 'found', position: { lat: coords.latitude, lng: coords.longitude } }),
        (error) =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'no_fix' }),
        { timeout: 10_000 },
      );
    }),
};
