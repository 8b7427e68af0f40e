import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { requireFreePorts } from '../launcher/ports.ts';

test('a taken port is named, with the setting that moves it', async () => {
  const occupant = createServer().listen(0);
  onTestFinished(() => occupant.close());
  await once(occupant, 'listening');
  const { port } = occupant.address();

  await expect(requireFreePorts({ PORT: String(port) })).rejects.toThrow(
    `Port ${port} is taken. Stop what uses it, or set PORT to another.`,
  );
});

test.each(['eighty', '0', '65536'])('%s is refused as a port', async (value) => {
  await expect(requireFreePorts({ PORT: value })).rejects.toThrow(
    'PORT must be a number from 1 to 65535.',
  );
});
