import path from 'node:path';
import {
  OpenAPIRegistry,
  OpenApiGeneratorV31,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { ERROR_STATUS, errorReplySchema, type ErrorCode } from '@binocle/common';
import yaml from 'js-yaml';
import { version } from '../../package.json';
import { ROOT_DIR } from '../support/paths.ts';
import { json, OPERATIONS } from './operations.ts';

export const OPENAPI_FILE = path.join(ROOT_DIR, 'docs', 'openapi.yaml');

export function describeApi(): string {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'deviceId', {
    type: 'apiKey',
    in: 'header',
    name: 'X-Device-Id',
    description: 'A random UUID that the caller makes up and keeps',
  });
  for (const { errors, responses, ...operation } of OPERATIONS) {
    registry.registerPath({ ...operation, responses: { ...responses, ...describeErrors(errors) } });
  }

  const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Binocle',
      version,
      description: 'Generated from the contracts by `npm run build:openapi`.',
    },
    security: [{ deviceId: [] }],
  });
  return yaml.dump(document, { noRefs: true, lineWidth: 100 });
}

function describeErrors(codes: ErrorCode[]): RouteConfig['responses'] {
  return Object.fromEntries(
    codes.map((code) => {
      const status = ERROR_STATUS[code];
      const description = codes.filter((other) => ERROR_STATUS[other] === status).join(', ');
      return [status, { description, content: json(errorReplySchema) }];
    }),
  );
}
