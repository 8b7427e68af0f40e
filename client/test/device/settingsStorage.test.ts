import { openSettingsStorage } from '../../device/phone/settingsStorage.ts';
import { readAllFiles } from './mocks/sqlite.ts';

jest.mock('expo-sqlite', () => require('./mocks/sqlite.ts'));

const SETTINGS = '{"deviceId":"planted-word","region":"Šiaulių miesto savivaldybė"}';

test('a key that was never set is null', () => {
  expect(openSettingsStorage().getItem('settings')).toBeNull();
});

test('the last saved value is there at the next launch', () => {
  const storage = openSettingsStorage();
  storage.setItem('settings', '{}');
  storage.setItem('settings', SETTINGS);

  expect(openSettingsStorage().getItem('settings')).toBe(SETTINGS);
});

test('no file holds a removed value', () => {
  const storage = openSettingsStorage();
  storage.setItem('settings', SETTINGS);

  storage.removeItem('settings');

  expect(readAllFiles()).not.toContain('planted-word');
});

test('no file holds a replaced value', () => {
  const storage = openSettingsStorage();
  storage.setItem('settings', SETTINGS);

  storage.setItem('settings', '{}');

  expect(readAllFiles()).not.toContain('planted-word');
});
