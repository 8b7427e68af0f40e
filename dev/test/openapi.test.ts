import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { createApp } from '../../server/app.ts';
import { openBundledDatabase } from '../../server/database/open.ts';
import { readSettings } from '../../server/settings.ts';
import { describeApi, OPENAPI_FILE } from '../openapi/document.ts';
import { OPERATIONS } from '../openapi/operations.ts';

test('docs/openapi.yaml is what the contracts generate', () => {
  expect(readFileSync(OPENAPI_FILE, 'utf8')).toBe(describeApi());
});

test('the served routes are the documented ones', () => {
  const app = createApp({ database: openBundledDatabase(), settings: readSettings({}) });

  const served = app.router.stack
    .flatMap((layer) => layer.handle.stack ?? [layer])
    .filter(({ route }) => route)
    .map(({ route }) => `${Object.keys(route.methods)} ${route.path.replace(/:(\w+)/, '{$1}')}`);

  expect(new Set(served)).toEqual(
    new Set(OPERATIONS.map(({ method, path }) => `${method} ${path}`)),
  );
});
