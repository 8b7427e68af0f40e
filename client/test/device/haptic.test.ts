import * as Haptics from 'expo-haptics';
import { haptic } from '../../device/phone/haptic.ts';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

test.each([
  ['shutter', 'impactAsync', ['light']],
  ['success', 'notificationAsync', ['success']],
  ['warning', 'notificationAsync', ['warning']],
  ['choice', 'selectionAsync', []],
])('the %s haptic plays through %s', (kind, effect, args) => {
  haptic(kind);

  expect(Haptics[effect]).toHaveBeenLastCalledWith(...args);
});
