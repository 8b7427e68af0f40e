import * as Location from 'expo-location';
import type { Locator } from '../types.ts';

const FIX_TIMEOUT_MS = 10_000;

/** An older or rougher position could lie in the neighbouring region. */
const RECENT_FIX = { maxAge: 2 * 60_000, requiredAccuracy: 200 };

export const location: Locator = {
  hasPermission,

  async findPosition() {
    // Checked first, because iOS reports location that is switched off as denied.
    if (!(await Location.hasServicesEnabledAsync())) return { status: 'switched_off' };

    if (!(await obtainPermission())) return { status: 'denied' };

    // A phone without Google Play services fails here, which to the user is one more lack of a fix.
    const fix = await findFix().catch(() => null);
    if (!fix) return { status: 'no_fix' };
    const { latitude: lat, longitude: lng, accuracy } = fix.coords;
    return { status: 'found', position: { lat, lng }, accuracyMetres: accuracy ?? undefined };
  },
};

async function hasPermission(): Promise<boolean> {
  return (await Location.getForegroundPermissionsAsync()).granted;
}

/** Asked again, Android prompts a user who chose an approximate location for the precise one. */
async function obtainPermission(): Promise<boolean> {
  return (await hasPermission()) || (await Location.requestForegroundPermissionsAsync()).granted;
}

async function findFix(): Promise<Location.LocationObject | null> {
  return (await Location.getLastKnownPositionAsync(RECENT_FIX)) ?? waitForNewFix();
}

/** The library has no timeout, and indoors it may never answer. */
function waitForNewFix(): Promise<Location.LocationObject | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
