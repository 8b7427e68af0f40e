import * as Location from 'expo-location';
import { location } from '../../device/phone/location.ts';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const BERLIN = { lat: 52.52, lng: 13.405 };
const POTSDAM = { lat: 52.39, lng: 13.065 };
const fixAt = ({ lat, lng }) => ({ coords: { latitude: lat, longitude: lng } });

function lastSeenInPotsdam(minutesAgo) {
  Location.getLastKnownPositionAsync.mockImplementation(async ({ maxAge }) =>
    minutesAgo * 60_000 <= maxAge ? fixAt(POTSDAM) : null,
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(fixAt(BERLIN));
});

test('checking the permission shows no prompt', async () => {
  expect(await location.hasPermission()).toBe(false);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a user who allowed an approximate location is not asked again', async () => {
  const approximate = { granted: true, android: { accuracy: 'coarse' } };
  Location.getForegroundPermissionsAsync.mockResolvedValue(approximate);

  await location.findPosition();

  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a fix says how far off it may be', async () => {
  const { coords } = fixAt(BERLIN);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { ...coords, accuracy: 2000 } });

  expect(await location.findPosition()).toMatchObject({ accuracyMetres: 2000 });
});

test('a fix from a minute ago is used as it is', async () => {
  lastSeenInPotsdam(1);

  expect(await location.findPosition()).toEqual({ status: 'found', position: POTSDAM });
});

test('a fix from an hour ago gives way to a new one', async () => {
  lastSeenInPotsdam(60);

  expect(await location.findPosition()).toEqual({ status: 'found', position: BERLIN });
});

test('a refused permission is reported as denied', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.findPosition()).toEqual({ status: 'denied' });
});

test('location that is switched off is not mistaken for a refusal', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.findPosition()).toEqual({ status: 'switched_off' });
});

test('a provider that fails gives no fix', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('No Play services'));

  expect(await location.findPosition()).toEqual({ status: 'no_fix' });
});

test('a provider that never answers is given up after 10 seconds', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const finding = location.findPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await finding).toEqual({ status: 'no_fix' });
});
