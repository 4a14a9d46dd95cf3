import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { LIMITS } from '@barbershop/core/limits';
import { expect, onTestFinished, test, vi } from 'vitest';
import { httpApp } from '../http/app';
import { startWorld } from './world';

const world = await startWorld();
const { token } = await world.customer();

async function send(method: string, path: string, body?: string, headers = {}) {
  const response = await fetch(world.origin + path, {
    method,
    body,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      ...headers,
    },
  });
  const answer: any = await response.json();
  return {
    status: response.status,
    headers: response.headers,
    ...answer,
    ...answer.error,
  };
}

test.each([
  ['cut short', '{"fullName":', {}],
  ['an array', '[]', {}],
  ['null', 'null', {}],
  ['nested deeply', `{"a":${'['.repeat(100_000)}${']'.repeat(100_000)}}`, {}],
  [
    'in another charset',
    '{}',
    { 'content-type': 'application/json; charset=latin1' },
  ],
  ['not the gzip that it claims', '{}', { 'content-encoding': 'gzip' }],
])('a body that is %s is a 400', async (_, body, headers) => {
  expect(await send('PATCH', '/api/v1/me', body, headers)).toMatchObject({
    status: 400,
    code: 'unreadable',
  });
});

test('JSON is read even when it is labelled as a form, as curl does', async () => {
  const form = { 'content-type': 'application/x-www-form-urlencoded' };
  expect(
    await send('PATCH', '/api/v1/me', '{"fullName":"Curl"}', form),
  ).toMatchObject({ fullName: 'Curl' });
});

test('a body past its limit is a 413 that names the limit', async () => {
  expect(
    await send(
      'PATCH',
      '/api/v1/me',
      JSON.stringify({ fullName: 'x'.repeat(600_000) }),
    ),
  ).toMatchObject({
    status: 413,
    message: 'The body can be at most 512 KB',
  });
  const base64 = 'A'.repeat(LIMITS.photoBytes * 2);
  expect(
    await send('PUT', '/api/v1/me/photo', JSON.stringify({ base64 })),
  ).toMatchObject({
    status: 413,
    message: 'A photo can be at most 5 MB',
  });
});

test.each([
  ['GET', '/api/v1/chairs', 404],
  ['GET', '/api/v2/me', 404],
  ['PUT', '/api/v1/health', 404],
  ['POST', '/sign-in', 404],
  ['GET', '/assets/gone.js', 404],
  ['GET', '/package.json', 404],
  ['GET', '/api/v1/shops/%E0%A4%A', 400],
])(
  '%s %s is a %i in the shape of every error',
  async (method, path, status) => {
    expect(await send(method, path)).toMatchObject({
      status,
      error: { code: expect.any(String), message: expect.any(String) },
    });
  },
);

test('answers are not cached, sniffed, framed or shared with other sites', async () => {
  for (const path of ['/api/v1/me', '/api/v1/chairs']) {
    const headers = Object.fromEntries((await send('GET', path)).headers);
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    });
    for (const name of ['etag', 'x-powered-by', 'access-control-allow-origin'])
      expect(headers).not.toHaveProperty(name);
  }
});

test('a 429 says when to come back', async () => {
  const ask = () =>
    send('POST', '/api/v1/auth/links', '{"email":"keen@example.com"}');
  for (let count = 0; count < 5; count++)
    await world.backend.limits.linksByEmail.spend('keen@example.com');
  const { status, headers } = await ask();
  expect(status).toBe(429);
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(60);
});

test.each([
  [0, '127.0.0.1'],
  [1, '192.0.2.2'],
  [['loopback', '192.0.2.2'], '192.0.2.1'],
])(
  'trusting proxies %j, calls are counted against %s',
  async (trusted, address) => {
    const server = httpApp(world.backend)
      .set('trust proxy', trusted)
      .listen(0, '127.0.0.1');
    onTestFinished(() => void server.close());
    await once(server, 'listening');
    const spend = vi.spyOn(world.backend.limits.callsByAddress, 'spend');
    await fetch(
      `http://127.0.0.1:${(server.address() as AddressInfo).port}/api/v1/health`,
      {
        headers: { 'x-forwarded-for': '192.0.2.1, 192.0.2.2' },
      },
    );
    expect(spend).toHaveBeenLastCalledWith(address);
  },
);

test.each([
  ['/api/v1/openapi.json', 'gzip', 'gzip', 'paths'],
  ['/api/v1/openapi.json', 'identity', null, 'paths'],
  ['/api/v1/me', 'gzip', null, 'fullName'],
])(
  'only a long answer is compressed: %s, accepting %s',
  async (path, accepted, encoding, field) => {
    const answer = await send('GET', path, undefined, {
      'accept-encoding': accepted,
    });
    expect(answer.headers.get('content-encoding')).toBe(encoding);
    expect(answer.headers.get('cache-control')).toBe('no-store');
    expect(answer).toHaveProperty(field);
  },
);
