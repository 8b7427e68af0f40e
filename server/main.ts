import { serve } from './serve.ts';
import { readSettings } from './settings.ts';

const clock = (): Date => new Date();
const log = (line: string): void => console.log(`${clock().toISOString()} ${line}`);

try {
  const settings = readSettings(process.env);
  const identifier = {
    unavailableReason: (): string => 'No photo model is loaded.',
    identify: (): Promise<never> => Promise.reject(new Error('No photo model is loaded.')),
  };
  const server = await serve({ settings, identifier, clock, log });
  log(`Binocle is listening on port ${server.port}.`);

  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await server.stop();
  process.exit(0);
} catch (error) {
  console.error(`Binocle cannot start. ${error}`);
  process.exit(1);
}
