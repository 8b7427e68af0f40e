import { once } from 'node:events';
import { createServer } from 'node:net';

export type Ports = { server: number; metro: number; preview: number };

export async function requireFreePorts(environment: NodeJS.ProcessEnv): Promise<Ports> {
  const ports = {
    server: await requireFreePort('PORT', environment.PORT || '3001'),
    metro: await requireFreePort('METRO_PORT', environment.METRO_PORT || '8081'),
    preview: await requireFreePort('PREVIEW_PORT', environment.PREVIEW_PORT || '3000'),
  };
  const numbers = Object.values(ports);
  if (new Set(numbers).size < numbers.length) {
    throw new Error(
      `PORT, METRO_PORT and PREVIEW_PORT must differ, but are ${numbers.join(', ')}.`,
    );
  }
  return ports;
}

async function requireFreePort(setting: string, value: string): Promise<number> {
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`${setting} must be a number from 1 to 65535.`);
  }

  const trial = createServer();
  try {
    await once(trial.listen(port), 'listening');
  } catch (cause) {
    throw new Error(`Port ${port} is taken. Stop what uses it, or set ${setting} to another.`, {
      cause,
    });
  }
  await once(trial.close(), 'close');
  return port;
}
