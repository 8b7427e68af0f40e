import { createJpeg } from '../../../server/test/support/photos.ts';
import { startTestServer } from '../../../server/test/support/testServer.ts';

// The server is ES modules, which Jest cannot load, so it runs here and takes orders over IPC.

const server = await startTestServer({ TRUST_PROXY: '1' });

const commands = {
  sees: server.identifier.sees,
  becomesUnavailable: server.identifier.becomesUnavailable,
  edit: (sql) => void server.maintainer.exec(sql),
  select: (sql) => server.maintainer.prepare(sql).all(),
  get: async (route) => (await server.get(route)).body,
};

process.on('message', async ({ command, argument }) => {
  process.send({ result: await commands[command](argument) });
});
process.on('disconnect', server.stop);
process.send({ url: server.url, jpegBase64: (await createJpeg()).toString('base64') });
