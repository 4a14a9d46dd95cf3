import { promisify } from 'node:util';
import { type Call, pathParameters } from '@barbershop/core/contract/call';
import { type Phrase, phrase } from '@barbershop/core/language/phrase';
import {
  FILE_TOO_LARGE,
  LIMITS,
  PHOTO_TOO_LARGE,
} from '@barbershop/core/limits';
import { Refusal, tooBusy } from '@barbershop/core/refusal';
import express, { type Request, type Response } from 'express';

const BODY_BYTES = 512 * 1024;
/** Base64 adds a third. */
const PHOTO_BODY_BYTES = LIMITS.photoBytes * 1.5;
const FILE_BODY_BYTES = LIMITS.importBytes * 1.5;
const NESTING = 16;
/** Uploads are held in memory until they are answered. */
const MOST_UPLOADS = { inAll: 12, perCaller: 4 };
const uploaders: (string | undefined)[] = [];

function admitUpload(request: Request, response: Response): void {
  const caller = request.headers.authorization;
  if (
    uploaders.length >= MOST_UPLOADS.inAll ||
    uploaders.filter((each) => each === caller).length >= MOST_UPLOADS.perCaller
  )
    throw tooBusy();
  if (response.closed) return;
  uploaders.push(caller);
  response.once('close', () => uploaders.splice(uploaders.indexOf(caller), 1));
}

function unreadable(message: Phrase): Refusal {
  return new Refusal(400, 'unreadable', message);
}

function nestsWithin(value: unknown, levels: number): boolean {
  if (typeof value !== 'object' || value === null) return true;
  return (
    levels > 0 &&
    Object.values(value).every((each) => nestsWithin(each, levels - 1))
  );
}

/** Reads a call's body as a JSON object, whatever type it claims to be. */
export function bodyReader(
  call: Call,
): (request: Request, response: Response) => Promise<object> {
  const [limit, tooLarge] =
    'base64' in call.input.shape
      ? [PHOTO_BODY_BYTES, PHOTO_TOO_LARGE]
      : 'data' in call.input.shape
        ? [FILE_BODY_BYTES, FILE_TOO_LARGE]
        : [
            BODY_BYTES,
            phrase('The body can be at most {size} KB', {
              size: BODY_BYTES / 1024,
            }),
          ];
  // A mail program posts a form to unsubscribe, and the address says all that is needed.
  const isAllInPath =
    call.access === 'public' &&
    Object.keys(call.input.shape).length === pathParameters(call).length;
  const parse = promisify(express.json({ limit, type: () => true }));
  return async (request, response) => {
    if (isAllInPath) return {};
    if (limit > BODY_BYTES) admitUpload(request, response);
    try {
      await parse(request, response);
    } catch (error) {
      throw (error as { status?: number }).status === 413
        ? new Refusal(413, 'too_large', tooLarge)
        : unreadable(phrase('The body must be a JSON object in UTF-8'));
    }
    const body: object = request.body ?? {};
    if (Array.isArray(body))
      throw unreadable(phrase('The body must be a JSON object'));
    if (!nestsWithin(body, NESTING))
      throw unreadable(
        phrase('The body can be nested at most {levels} levels deep', {
          levels: NESTING,
        }),
      );
    return body;
  };
}
