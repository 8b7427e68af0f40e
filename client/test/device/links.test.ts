import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { links } from '../../device/phone/links.ts';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));

const LEEDS = { lat: 53.8, lng: -1.549 };

test.each([
  ['ios', 'https://maps.apple.com/?daddr=53.800000,-1.549000'],
  ['android', 'geo:53.800000,-1.549000?q=53.800000,-1.549000'],
])("directions on %s open the system's maps app", async (system, url) => {
  jest.replaceProperty(Platform, 'OS', system);

  await links.openDirections(LEEDS);

  expect(openURL).toHaveBeenLastCalledWith(url);
});

test('the caller learns that the phone has no maps app', async () => {
  openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(links.openDirections(LEEDS)).rejects.toThrow('No Activity found');
});
