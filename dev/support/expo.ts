import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** No account, version check, telemetry, network advert or download of the desktop debugger. */
export const EXPO_SETTINGS = { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs an Expo command to its end. A failure carries what the command printed. */
export async function runExpo(
  projectDir: string,
  args: string[],
  settings: Record<string, string> = {},
): Promise<void> {
  await promisify(execFile)(process.execPath, [EXPO_CLI, ...args], {
    cwd: projectDir,
    // Under a test runner NODE_ENV is "test", which would change how Babel compiles the app.
    env: { ...EXPO_SETTINGS, ...process.env, NODE_ENV: 'production', ...settings },
  });
}
