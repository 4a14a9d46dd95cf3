import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { ApiClient } from '@barbershop/core/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inDatabase } from '../full-book';
import {
  eventually,
  launch,
  morningIn,
  scratchPath,
  startServer,
} from '../program';

const KILLS = 20;
const WRITERS = 4;
const settings = { DATA_DIR: scratchPath('data') };

test('a kill during the first start leaves a directory that starts', async () => {
  const first = launch(['serve'], settings);
  while (!existsSync(join(settings.DATA_DIR, 'database.draft/base'))) {
    expect(first.isRunning(), first.output()).toBe(true);
    await setTimeout(1);
  }
  await first.stop('SIGKILL');
  expect(readdirSync(settings.DATA_DIR)).not.toContain('database');

  const second = await startServer(settings);
  expect(await second.as().checkHealth({})).toMatchObject({ status: 'ok' });
  expect(await second.stop()).toMatchObject({ status: 0 });
});

test(
  `every acknowledged write outlives ${KILLS} kills`,
  { timeout: 900_000 },
  async () => {
    let server = await startServer(settings);
    const writers = [];
    for (let count = 0; count < WRITERS; count++) {
      const barber = await server.shop({ service: { durationMin: 5 } });
      const { id: customerId } = await barber.api.addGuest({
        shopId: barber.shopId,
        fullName: 'Gil Guest',
      });
      writers.push({ ...barber, customerId, next: Date.parse(morningIn(1)) });
    }
    const booked: string[] = [];
    const completed: string[] = [];

    /** A booking ahead, then a visit from this morning, which frees its time by being completed. */
    async function write(
      api: ApiClient,
      writer: (typeof writers)[number],
      unfinished: string,
    ) {
      const { serviceId, customerId } = writer;
      const book = async (id: string, startAt: string) => {
        await api.requestAppointment({ id, serviceId, customerId, startAt });
        booked.push(id);
      };
      await book(
        randomUUID(),
        new Date((writer.next += 300_000)).toISOString(),
      );
      await book(
        unfinished,
        `${new Date().toISOString().slice(0, 10)}T00:00:00Z`,
      );
      await api.setAppointmentStatus({
        appointmentId: unfinished,
        status: 'completed',
      });
      completed.push(unfinished);
    }

    // Kept across kills, so that a visit whose answer was lost is sent again with its id.
    const visits = writers.map(() => randomUUID());
    for (const delay of fc.sample(fc.noBias(fc.nat(150)), {
      seed: 7,
      numRuns: KILLS,
    })) {
      const goal = completed.length + WRITERS;
      const { as } = server;
      const writing = writers.map(async (writer, index) => {
        for (; ; visits[index] = randomUUID())
          await write(as(writer.token), writer, visits[index]!);
      });
      const ends = Promise.allSettled(writing);
      await eventually(() =>
        expect(completed.length).toBeGreaterThanOrEqual(goal),
      );
      await setTimeout(delay);
      await server.stop('SIGKILL');
      // Only a lost connection, and no refusal, may have ended a writer.
      expect(await ends).toEqual(
        writers.map(() => ({
          status: 'rejected',
          reason: expect.any(TypeError),
        })),
      );
      server = await startServer(settings);
    }
    await server.stop();

    await inDatabase(settings, async ({ pool }) => {
      const { rows } = await pool.query(`
      select a.id, status, (select count(*)::int from points_transactions where appointment_id = a.id) as awards
      from appointments a`);
      const stored = new Map(rows.map((row) => [row.id, row]));
      expect(booked.filter((id) => !stored.has(id))).toEqual([]);
      expect(
        completed.filter((id) => stored.get(id).status !== 'completed'),
      ).toEqual([]);
      expect(
        rows.filter(
          ({ status, awards }) => awards !== Number(status === 'completed'),
        ),
      ).toEqual([]);

      const links = await pool.query(`
      select balance, sum(delta)::int as ledger from shop_customers
      left join points_transactions using (shop_id, customer_id) group by shop_id, customer_id`);
      expect(links.rows).toHaveLength(WRITERS);
      expect(
        links.rows.filter(({ balance, ledger }) => balance !== ledger),
      ).toEqual([]);
    });
  },
);
