import { join } from 'node:path';
import { notFound, Refusal } from '@barbershop/core/refusal';
import express, { type ErrorRequestHandler, type Express } from 'express';
import type { Backend } from '../backend';
import { unwrapped } from '../models/database-errors';
import { packageRoot } from '../paths';
import { bindContract } from './api';

const answerError: ErrorRequestHandler = (error, _request, response, next) => {
  if (response.headersSent) return next(error);
  if (!(error instanceof Refusal)) console.error(unwrapped(error));
  const { status, code, message, fields } =
    error instanceof Refusal
      ? error
      : new Refusal(500, 'internal', 'Something went wrong on the server');
  response.status(status).json({ error: { code, message, fields } });
};

export function httpApp(backend: Backend): Express {
  const app = express().set('etag', false);
  const web = join(packageRoot, 'dist/web');
  bindContract(app, backend);
  app.use('/api', () => Promise.reject(notFound('Call')));
  app.use(express.static(web));
  app.get('/{*screen}', (_request, response) =>
    response.sendFile('index.html', { root: web }),
  );
  return app.use(answerError);
}
