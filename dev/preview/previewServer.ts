import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import express, { type RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { CLIENT_DIR } from '../support/paths.ts';

const SQL_JS_DIR = path.dirname(createRequire(import.meta.url).resolve('sql.js'));

/** The app's code and assets, from Metro or from a finished build. */
export type AppSource = { bundleUrl: string; serve: RequestHandler };

export type Preview = { url: string; stop: () => void };

type Options = { port: number; serverUrl: string; appSource: AppSource };

/** Serves the page, the app and the API from one origin, so that the server needs no CORS. */
export async function startPreview({ port, serverUrl, appSource }: Options): Promise<Preview> {
  const template = readFileSync(path.join(import.meta.dirname, 'page.html'), 'utf8');
  const page = template.replace('{{bundleUrl}}', appSource.bundleUrl);

  const app = express();
  app.get('/', (_request, response) => response.send(page));
  app.get('/page.css', sendFile(import.meta.dirname, 'page.css'));
  app.get('/logo.png', sendFile(CLIENT_DIR, 'assets/splash.png'));
  app.use('/sql.js', express.static(SQL_JS_DIR));
  app.use('/api', createProxyMiddleware({ target: serverUrl }));
  app.use(appSource.serve);

  const server = createServer(app);
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}

function sendFile(root: string, file: string): RequestHandler {
  return (_request, response) => response.sendFile(file, { root });
}
