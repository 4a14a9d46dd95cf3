import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { Refusal } from '@barbershop/core/refusal';
import type { Role } from '@barbershop/core/status';
import { afterAll, beforeEach } from 'vitest';
import type { BackendSettings } from '../backend';
import { httpApp } from '../http/app';
import { insertProfile } from '../models/accounts/profiles';
import { startSession } from '../models/accounts/sessions';
import { httpClient } from './http-client';
import { startMemoryBackend } from './memory-backend';
import { seedingWith, START } from './seeding';
import { testDatabase } from './test-database';

export { at, everyDay, START } from './seeding';

/** What a call was refused with. Fails if it was not refused. */
export async function refusal(call: Promise<unknown>) {
  const outcome = await call.then(
    (result) => new Error(`Expected a refusal, got ${JSON.stringify(result)}`),
    (error) => error,
  );
  if (!(outcome instanceof Refusal)) throw outcome;
  return {
    status: outcome.status,
    code: outcome.code,
    message: outcome.message,
    fields: outcome.fields,
  };
}

/** A server on loopback for one test file: `const world = await startWorld()` at the top. */
export async function startWorld(settings?: Partial<BackendSettings>) {
  const { backend, setClock, close } = await startMemoryBackend({
    database: await testDatabase(),
    settings,
  });
  const server = httpApp(backend).set('trust proxy', 1).listen(0, '127.0.0.1');
  // A test that keeps the thread busy would otherwise have its idle connection closed under it.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const { db, pool } = backend.database;
  setClock(START);
  beforeEach(() => setClock(START));
  afterAll(async () => {
    server.closeAllConnections();
    server.close();
    await close();
  });

  /** Written straight to the database, which spares each test a password hash. */
  async function account(role: Role | null, fullName = 'Sam Sample') {
    const email = `${randomUUID()}@example.com`;
    const id = (await insertProfile(db, {
      email,
      fullName,
      role,
      createdAt: backend.clock(),
    }))!;
    const token = await startSession(db, id, backend.clock());
    return { id, email, token, api: httpClient(origin, token) };
  }

  return {
    backend,
    origin,
    setClock,
    ...seedingWith(account),
    nobody: httpClient(origin),
    /** `x-forwarded-for` gives it another network address. */
    as: (token?: string, headers?: Record<string, string>) =>
      httpClient(origin, token, headers),
    sql: async (text: string, values?: unknown[]) =>
      (await pool.query(text, values)).rows,
  };
}

export type World = Awaited<ReturnType<typeof startWorld>>;
