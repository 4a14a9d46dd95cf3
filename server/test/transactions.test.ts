import { setTimeout } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { type Db, together } from '../models/database';
import { testDatabase } from './test-database';

const database = await testDatabase();
const { pool, transaction } = database;
afterAll(() => database.close());
beforeEach(() => pool.query('delete from rate_limits'));

const put = async (tx: Db, key: string) =>
  void (await tx.execute(sql`insert into rate_limits (key) values (${key})`));
const keys = async () =>
  (await pool.query('select key from rate_limits order by 1')).rows.map(
    ({ key }) => key,
  );

test('transactions and reads that follow close on one another keep apart', async () => {
  const outcomes = await Promise.allSettled(
    [0, 1, 2, 3, 4, 5].flatMap((nth) => [
      transaction(async (tx) => {
        await put(tx, `key ${nth}`);
        if (nth % 2) throw new Error('refused');
      }),
      pool.query('select 1 / 0'),
      keys().then((seen) => expect(seen.join()).not.toMatch(/[135]/)),
    ]),
  );
  expect(outcomes.map(({ status }) => status[0]).join('')).toBe(
    'frfrrf'.repeat(3),
  );
  expect(await keys()).toEqual(['key 0', 'key 2', 'key 4']);
});

test('of statements sent together, the first failure is thrown and none is kept', async () => {
  const twice = transaction((tx) =>
    together([put(tx, 'a'), put(tx, 'a'), put(tx, 'b')]),
  );
  await expect(twice).rejects.toMatchObject({ cause: { code: '23505' } });
  expect(await keys()).toEqual([]);
});

test('work that is slower than a refusal beside it stays inside the transaction', async () => {
  let slow: Promise<void> | undefined;
  const refused = transaction((tx) => {
    slow = setTimeout(20).then(() => put(tx, 'late'));
    return together([Promise.reject(new Error('refused')), slow]);
  });
  await expect(refused).rejects.toThrow('refused');
  await slow;
  expect(await keys()).toEqual([]);
});
