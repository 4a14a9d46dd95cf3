import { notFound } from '@barbershop/core/refusal';
import express, { type Express } from 'express';
import type { Backend } from '../backend';
import { bindContract } from './api';
import { answerError } from './errors';
import { webApp } from './web';

export function httpApp(backend: Backend): Express {
  const app = express().disable('x-powered-by');
  // Calls come first, so that they pass through no middleware.
  bindContract(app, backend);
  return app
    .use('/api', (_request, _response, next) => next(notFound('Call')))
    .use(webApp(backend))
    .use((_request, _response, next) => next(notFound('File')))
    .use(answerError);
}
