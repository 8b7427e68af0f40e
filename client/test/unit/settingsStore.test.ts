import { createSettingsStore, SETTINGS_KEY, withRegion } from '../../storage/settingsStore.ts';
import { createFakePhone } from '../support/fakePhone.ts';

let phone;

beforeEach(() => {
  phone = createFakePhone();
});
afterEach(() => phone.dispose());

const settingsAtLaunch = () => createSettingsStore(phone.device).getState();

test('the device ID of the first launch is kept', () => {
  const { deviceId } = settingsAtLaunch();

  expect(settingsAtLaunch().deviceId).toBe(deviceId);
});

test.each([
  ['cut off', '{"state":{"the'],
  ['of the wrong shape', '{"state":{"theme":"sepia"},"version":0}'],
])('saved settings that are %s give way to the first ones', (_fault, saved) => {
  phone.device.settingsStorage.setItem(SETTINGS_KEY, saved);

  expect(settingsAtLaunch()).toMatchObject({ theme: 'system', region: null });
});

test('a phone too full to save still loads its settings', () => {
  createSettingsStore(phone.device).setState({ theme: 'dark' });
  phone.device.settingsStorage.setItem = () => {
    throw new Error('database or disk is full');
  };

  expect(settingsAtLaunch().theme).toBe('dark');
});

test('earlier regions are listed once, latest first, without the current one', () => {
  const moves = ['A', 'B', 'A', 'C', 'B'].map((id) => ({ id }));
  const { earlierRegions } = moves.reduce(
    (settings, region) => withRegion(settings, region, 'manual'),
    settingsAtLaunch(),
  );

  expect(earlierRegions).toEqual([{ id: 'C' }, { id: 'A' }]);
});
