import { phrase } from '@barbershop/core/language/phrase';
import { notFound, Refusal } from '@barbershop/core/refusal';
import type { NextFunction, Request, Response } from 'express';
import { isOutage } from '../models/database-errors';
import { logFailure } from '../services/log';
import { RateRefusal } from '../services/rate-limits';
import { inLanguage } from '../services/speakers';
import { answerJson } from './answer';
import { languageOf } from './language';

const OUTAGE_RETRY_SECONDS = 5;

function refusalFor(error: unknown, request: Request): Refusal {
  if (error instanceof Refusal) return error;
  // Express and its file server mark the faults of a request with a status.
  const { status = 500 } = Object(error) as { status?: number };
  if (status === 403 || status === 404) return notFound('File');
  if (status < 500)
    return new Refusal(
      400,
      'unreadable',
      phrase('This request cannot be read'),
    );

  // The route's pattern and not the URL, which can hold a search or a position.
  logFailure(`${request.method} ${request.route?.path ?? 'of a file'}`, error);
  return isOutage(error)
    ? new Refusal(
        503,
        'unavailable',
        phrase('The server is not available right now'),
      )
    : new Refusal(
        500,
        'internal',
        phrase('Something went wrong on the server'),
      );
}

export function answerError(
  error: unknown,
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) return next(error);
  const { status, code, message, fields } = inLanguage(
    languageOf(request),
    () => refusalFor(error, request).reword(),
  );
  if (error instanceof RateRefusal)
    response.setHeader('Retry-After', error.retryAfterSeconds);
  if (status === 503) response.setHeader('Retry-After', OUTAGE_RETRY_SECONDS);
  // The file server may have chosen a compressed file before it failed.
  response.removeHeader('Content-Encoding');
  answerJson(response, status, { error: { code, message, fields } });
}
