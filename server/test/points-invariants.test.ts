import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { pointsShop } from './points-world';
import { startWorld } from './world';

const world = await startWorld();

const step = fc.record({
  kind: fc.constantFrom(
    'complete',
    'complete',
    'adjust',
    'adjust',
    'redeem',
    'redeem',
    'undo',
    'undo',
    'join',
    'raise',
  ),
  pick: fc.nat(59),
  delta: fc.integer({ min: -30, max: 45 }),
  copies: fc.integer({ min: 1, max: 3 }),
});
const rounds = fc.array(fc.array(step, { minLength: 2, maxLength: 6 }), {
  minLength: 6,
  maxLength: 9,
});

test('random simultaneous and repeated operations keep every balance the sum of its ledger, and never negative', async () => {
  const seen = new Set<string>();
  await fc.assert(
    fc.asyncProperty(rounds, async (script) => {
      const shop = await pointsShop(world, { pointsRewardThreshold: 20 });
      const { api, shopId } = shop;
      const members = [shop.cam, await shop.member('Ana', 25)];
      const guests = [await shop.guest('Gus', 40), await shop.guest('Gia')];
      const cards = [...members, ...guests];
      const visits: string[] = [];
      for (const card of [...cards, ...cards])
        visits.push((await card.book()).id);
      const codes = await Promise.all(
        guests.map(({ id }) => api.issueInvite({ shopId, guestId: id })),
      );
      const redemptions: { card: (typeof cards)[0]; transactionId: string }[] =
        [];
      const completed = new Set<string>();
      const posted = new Set<string>();

      async function take(
        { kind, pick, delta }: (typeof script)[0][0],
        id: string,
        round: number,
      ) {
        const card = cards[pick % cards.length]!;
        if (kind === 'complete') {
          completed.add(
            (await card.complete(visits[pick % visits.length]!)).id,
          );
        } else if (kind === 'adjust') {
          await api.adjustPoints({ ...card.link, id, delta, note: 'Random' });
          posted.add(id);
        } else if (kind === 'redeem') {
          redemptions.push({ card, ...(await card.redeem(id)) });
          posted.add(id);
        } else if (kind === 'undo') {
          const target = undoable[pick % undoable.length];
          if (!target) return;
          await target.card.undo(target.transactionId, id);
          posted.add(id);
        } else if (kind === 'join') {
          await members[pick % 2]!.api.redeemInvite(codes[(pick >> 1) % 2]!);
        } else {
          await api.editShop({
            shopId,
            pointsRewardThreshold: 21 + round,
            keepProgress: true,
          });
        }
        seen.add(kind);
      }

      let undoable = [...redemptions];
      for (const [round, steps] of script.entries()) {
        undoable = [...redemptions];
        const tries = steps.flatMap((each) => {
          const id = randomUUID();
          return Array.from({ length: each.copies }, () =>
            take(each, id, round),
          );
        });
        for (const outcome of await Promise.allSettled(tries)) {
          if (outcome.status === 'fulfilled') continue;
          expect([404, 409, 410, 422]).toContain(outcome.reason.status);
          seen.add(outcome.reason.code);
        }
      }

      const entries = [];
      for (const customer of (await api.listCustomers({ shopId })).items) {
        const { items } = await api.readLedger({
          shopId,
          customerId: customer.id,
          limit: 500,
        });
        let sum = 0;
        for (const { delta, balanceAfter } of [...items].reverse()) {
          expect(balanceAfter).toBe((sum += delta));
          expect(sum).toBeGreaterThanOrEqual(0);
        }
        expect(customer.balance).toBe(sum);
        entries.push(...items);
      }
      const earning = entries.filter(({ reason }) => reason === 'visit');
      const redeeming = entries.filter(({ reason }) => reason === 'redeem');
      const undos = entries.filter(({ undoesId }) => undoesId);
      const adjusting = entries.filter(({ note }) => note === 'Random');
      expect(earning.map(({ appointmentId }) => appointmentId).sort()).toEqual(
        [...completed].sort(),
      );
      expect(adjusting.length + redeeming.length + undos.length).toBe(
        posted.size,
      );
      expect(redeeming.filter(({ undone }) => undone)).toHaveLength(
        undos.length,
      );
      expect(
        (await api.readPointsOverview({ shopId })).months.at(-1),
      ).toMatchObject({
        earned: 10 * completed.size,
        redeemed: [...redeeming, ...undos].reduce(
          (sum, { delta }) => sum - delta,
          0,
        ),
      });
    }),
    { seed: 4, numRuns: 12, endOnFailure: true },
  );
  expect([...seen]).toEqual(
    expect.arrayContaining([
      ...['complete', 'adjust', 'redeem', 'undo', 'join', 'raise'],
      ...[
        'not_enough_points',
        'balance_below_zero',
        'already_undone',
        'invite_used',
      ],
    ]),
  );
});

describe('direct SQL', async () => {
  const { shopId, cam, guest } = await pointsShop(world);
  const other = await guest();
  const visit = await cam.visit();
  await cam.adjust(200);
  const undone = await cam.redeem();
  await cam.undo(undone.transactionId);
  const standing = await cam.redeem();
  const before = await cam.ledger();

  const theirs = `where customer_id = '${cam.id}'`;
  const entry = (
    reason: string,
    delta: number,
    column = 'note',
    value = '',
    customerId = cam.id,
  ) =>
    `insert into points_transactions (shop_id, customer_id, created_at, reason, delta, ${column})
    values ('${shopId}', '${customerId}', now(), '${reason}', ${delta}, '${value}')`;
  const undo = (delta: number, id: string, customerId?: string) =>
    entry('adjust', delta, 'undoes_id', id, customerId);
  const ONLY_BY_LEDGER = /changes only through a points transaction/;

  test.each([
    ['overdraw', entry('adjust', -111), /shop_customers_balance/],
    [
      'pay a visit twice',
      entry('visit', 10, 'appointment_id', visit.id),
      /one_visit/,
    ],
    ['add points by redeeming', entry('redeem', 100), /_sign/],
    ['undo twice', undo(100, undone.transactionId), /one_undo/],
    ['undo more than was taken', undo(101, standing.transactionId), /exactly/],
    [
      "undo into someone else's ledger",
      undo(100, standing.transactionId, other.id),
      /exactly/,
    ],
    [
      'forget an undo',
      `update points_transactions set undoes_id = null ${theirs}`,
      /may change/,
    ],
    [
      'change an amount',
      `update points_transactions set delta = 1 ${theirs}`,
      /may change/,
    ],
    [
      'remove a row',
      `delete from points_transactions ${theirs}`,
      /never removed/,
    ],
    ['empty the ledger', 'truncate points_transactions', /never removed/],
    [
      'set a balance',
      `update shop_customers set balance = 999 ${theirs}`,
      ONLY_BY_LEDGER,
    ],
    ['drop a balance', `delete from shop_customers ${theirs}`, ONLY_BY_LEDGER],
    [
      'hand over a balance',
      `update shop_customers set customer_id = gen_random_uuid() ${theirs}`,
      ONLY_BY_LEDGER,
    ],
    [
      'move a debt to someone who cannot cover it',
      `update points_transactions set customer_id = '${other.id}' where id = '${standing.transactionId}'`,
      /shop_customers_balance/,
    ],
  ])('cannot %s', async (_, statement, reason) => {
    await expect(world.sql(statement)).rejects.toThrow(reason);
    expect(await cam.ledger()).toEqual(before);
  });
});
