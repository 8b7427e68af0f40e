import { cleanup, configure, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App.tsx';
import { createSettingsStore, withRegion } from '../../storage/settingsStore.ts';
import { createFakePhone } from './fakePhone.ts';
import { server } from './server.ts';
import { startWire } from './wire.ts';

export const VILNIUS = 'LT-13';
export const BERLIN = 'DE-11000';

/** Each test gets a new phone and a new network. */
export let phone;
export let wire;

configure({ asyncUtilTimeout: 30_000 });

beforeEach(async () => {
  // Replies come from a real server whenever they are ready, so they cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  wire = await startWire(server.url, () => phone.hasSignal());
  phone = createFakePhone({ serverUrl: wire.url, jpeg: server.jpeg });
});

afterEach(() => {
  cleanup();
  jest.useRealTimers();
  wire.stop();
  phone.dispose();
});

export async function launch() {
  render(<App device={phone.device} />);
  await screen.findAllByRole('button');
}

export async function restart() {
  screen.unmount();
  await launch();
}

/** Saves the settings that onboarding would. */
export async function settleIn(regionId) {
  const settings = createSettingsStore(phone.device);
  settings.setState(withRegion(settings.getState(), await server.getRegion(regionId), 'manual'));
}

/** Opens Home, and waits until the region's rules are cached. */
export async function launchIn(regionId) {
  await settleIn(regionId);
  await launch();
  await waitFor(() => expect(phone.settings().rulesVersion).toBeGreaterThan(0));
}
