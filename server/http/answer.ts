import type { OutgoingHttpHeaders, ServerResponse } from 'node:http';
import compression from 'compression';
import type { Response } from 'express';

/** Written out and not left to helmet, which would set a dozen headers on every call. */
const API_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'none'; frame-ancestors 'none'",
  'X-Content-Type-Options': 'nosniff',
};

export const FOR_GOOD = 'max-age=31536000, immutable';

export function answerNothing(response: ServerResponse): void {
  response.writeHead(204, API_HEADERS).end();
}

export function answerBytes(
  response: ServerResponse,
  status: number,
  body: string | Uint8Array,
  headers: OutgoingHttpHeaders,
): void {
  response
    .writeHead(status, {
      ...API_HEADERS,
      'Content-Length': Buffer.byteLength(body),
      ...headers,
    })
    .end(body);
}

const JSON_TYPE = { 'Content-Type': 'application/json; charset=utf-8' };

/** A large team's week is a megabyte, which its phones fetch after every change. */
const WORTH_COMPRESSING_CHARS = 16_000;
const compress = compression();

/** A buffer is JSON already. */
export function answerJson(
  response: Response,
  status: number,
  body: unknown,
): void {
  const json = Buffer.isBuffer(body) ? body : JSON.stringify(body);
  const send = (): void => answerBytes(response, status, json, JSON_TYPE);
  if (json.length < WORTH_COMPRESSING_CHARS) send();
  else void compress(response.req, response, send);
}
