import { promisify } from 'node:util';
import type { Call } from '@barbershop/core/contract/call';
import { LIMITS, PHOTO_TOO_LARGE } from '@barbershop/core/limits';
import { Refusal } from '@barbershop/core/refusal';
import express, { type Request, type Response } from 'express';

const BODY_BYTES = 512 * 1024;
/** Base64 adds a third. */
const PHOTO_BODY_BYTES = LIMITS.photoBytes * 1.5;
const NESTING = 16;

function unreadable(message: string): Refusal {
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
      : [BODY_BYTES, `The body can be at most ${BODY_BYTES / 1024} KB`];
  const parse = promisify(express.json({ limit, type: () => true }));
  return async (request, response) => {
    try {
      await parse(request, response);
    } catch (error) {
      throw (error as { status?: number }).status === 413
        ? new Refusal(413, 'too_large', tooLarge)
        : unreadable('The body must be a JSON object in UTF-8');
    }
    const body: object = request.body ?? {};
    if (Array.isArray(body)) throw unreadable('The body must be a JSON object');
    if (!nestsWithin(body, NESTING))
      throw unreadable(`The body can be nested at most ${NESTING} levels deep`);
    return body;
  };
}
