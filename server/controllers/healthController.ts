import type { RequestHandler } from 'express';
import type { Context } from '../context.ts';
import { requireModel } from './guards.ts';

export function getHealth({ identifier }: Context): RequestHandler {
  return (_request, response) => {
    requireModel(identifier);
    response.json({ status: 'ok' });
  };
}
