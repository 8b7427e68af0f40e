import { siglipModel } from './identification/photo/model.ts';
import { superviseModel } from './identification/photo/supervisor.ts';
import { serve } from './serve.ts';
import { readSettings } from './settings.ts';

const clock = (): Date => new Date();
const log = (line: string): void => console.log(`${clock().toISOString()} ${line}`);

async function runUntilToldToStop(): Promise<void> {
  const toldToStop = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  const settings = readSettings(process.env);
  const identifier = superviseModel(siglipModel(settings), log);
  try {
    const server = await serve({ settings, identifier, clock, log });
    log(`Binocle is listening on port ${server.port}.`);
    await server.warmUp();
    await toldToStop;
    await server.stop();
  } finally {
    await identifier.stop();
  }
}

try {
  await runUntilToldToStop();
  process.exit(0);
} catch (error) {
  console.error(`Binocle cannot start. ${error}`);
  process.exit(1);
}
