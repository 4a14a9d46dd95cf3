import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { InputOf } from '@barbershop/core/contract';
import { Refusal } from '@barbershop/core/refusal';
import type { Role } from '@barbershop/core/status';
import { afterAll, beforeEach } from 'vitest';
import type { BackendSettings } from '../backend';
import { httpApp } from '../http/app';
import { insertProfile } from '../models/profiles';
import { startSession } from '../models/sessions';
import { httpClient } from './http-client';
import { startMemoryBackend } from './memory-backend';
import { testDatabase } from './test-database';

/** Every test starts on this Monday, at 08:00 in the default shop's zone, which is UTC. */
export const START = '2027-01-11T08:00:00.000Z';

/** An instant in January 2027: `at(12, '09:00')` is Tuesday morning. */
export function at(day: number, time: string) {
  return new Date(
    `2027-01-${String(day).padStart(2, '0')}T${time}Z`,
  ).toISOString();
}

export function everyDay(startTime: string, endTime: string) {
  return [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
    weekday,
    startTime,
    endTime,
  }));
}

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
  const server = httpApp(backend).listen(0, '127.0.0.1');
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

  /** A barber whose shop opens 09:00 to 17:00 daily, with one 30-minute service. */
  async function shop(
    options: Partial<InputOf<'openShop'>> & {
      barberName?: string;
      service?: Partial<InputOf<'offerService'>>;
      blocks?: InputOf<'setHours'>['blocks'];
    } = {},
  ) {
    const barber = await account('barber', options.barberName ?? 'Bo Barber');
    const { api } = barber;
    const { id: shopId } = await api.openShop({
      name: 'Corner Cuts',
      address: '1 High Street',
      lat: 38.9,
      lng: -77.03,
      timeZone: 'UTC',
      currency: 'USD',
      ...options,
    });
    const terms = {
      name: 'Haircut',
      durationMin: 30,
      priceCents: 2000,
      points: 10,
      ...options.service,
    };
    const { id: serviceId } = await api.offerService({ ...terms, shopId });
    await api.setHours({
      shopId,
      blocks: options.blocks ?? everyDay('09:00', '17:00'),
    });
    return { ...barber, shopId, serviceId };
  }

  return {
    backend,
    origin,
    setClock,
    account,
    shop,
    nobody: httpClient(origin),
    as: (token: string) => httpClient(origin, token),
    customer: (fullName = 'Cam Customer') => account('customer', fullName),
    sql: async (text: string, values?: unknown[]) =>
      (await pool.query(text, values)).rows,
  };
}

export type World = Awaited<ReturnType<typeof startWorld>>;
