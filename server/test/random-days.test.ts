import { randomUUID } from 'node:crypto';
import { overlaps, spanOf } from '@barbershop/core/spans';
import { isLive } from '@barbershop/core/status';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at } from './seeding';
import { teamShop } from './team-world';
import { startWorld } from './world';

const world = await startWorld();

const KINDS = [
  'book',
  'book',
  'book',
  'request',
  'move',
  'edit',
  'overrun',
  'repeat',
  'close',
  'close',
  'close',
  'correct',
  'correct',
  'amount',
  'adjust',
  'redeem',
  'threshold',
  'undo',
  'merge',
  'timeOff',
] as const;
const step = fc.record({
  kind: fc.constantFrom(...KINDS),
  a: fc.nat(999),
  b: fc.nat(999),
});

test('random days leave no overlap, balances that equal their ledgers, and takings that equal the standing visits', async () => {
  const succeeded = new Set<string>();
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.array(step, { minLength: 60, maxLength: 60 })),
      async (steps) => {
        world.setClock(at(11, '13:00'));
        const shop = await teamShop(world, ['Ben', 'Cy'], {
          referralPoints: 7,
          pointsRewardThreshold: 20,
        });
        const { api, shopId, serviceId, beardId } = shop;
        const clients = [await shop.client(), await shop.client()];
        await clients[1].api.redeemInvite(
          await clients[0].api.issueReferral({ shopId }),
        );
        const guest = await api.addGuest({ shopId, fullName: 'Gus' });
        const all = async () =>
          (await api.listAppointments({ limit: 500 })).items;
        const snapshot = async () =>
          JSON.stringify([await all(), await api.listCustomers({ shopId })]);

        for (const { kind, a, b } of steps) {
          const pick = <Item>(items: readonly Item[], by = a) =>
            items[by % items.length];
          const appointmentId = pick(await all())?.id ?? randomUUID();
          const link = { shopId, customerId: pick([...clients, guest], b).id };
          const startAt = new Date(
            Date.parse(at(11, '09:00')) + (b % 24) * 15 * 60_000,
          ).toISOString();
          const staffId = pick([
            undefined,
            shopId,
            ...shop.team.map((each) => each.staffId),
          ]);
          const serviceIds = pick(
            [[serviceId], [beardId], [serviceId, beardId], [beardId, beardId]],
            a + b,
          );
          const status = pick(
            [
              'completed',
              'completed',
              'no_show',
              'cancelled',
              'confirmed',
            ] as const,
            b,
          );
          const useReward = status === 'completed' && a % 2 === 0;
          const calls = {
            book: () =>
              api.requestAppointment({
                customerId: link.customerId,
                serviceIds,
                staffId,
                startAt,
              }),
            request: () =>
              pick(clients).api.requestAppointment({
                serviceIds,
                staffId,
                startAt,
              }),
            move: () =>
              api.moveAppointment({
                appointmentId,
                startAt,
                staffId,
                following: b % 2 === 0,
              }),
            edit: () =>
              api.editAppointment({
                appointmentId,
                serviceIds,
                customerId: link.customerId,
                push: b % 2 === 0,
              }),
            overrun: () =>
              api.overrunAppointment({ appointmentId, minutes: 5 + (b % 60) }),
            repeat: () =>
              api.repeatAppointment({
                appointmentId,
                everyWeeks: 1,
                count: 1 + (b % 2),
              }),
            close: () =>
              api.setAppointmentStatus({ appointmentId, status, useReward }),
            correct: () =>
              api.correctAppointment({ appointmentId, status, useReward }),
            amount: () => api.editAppointment({ appointmentId, paidCents: b }),
            adjust: () =>
              api.adjustPoints({
                ...link,
                delta: (a % 60) - 20,
                note: 'Why not',
              }),
            redeem: () => api.redeemReward(link),
            threshold: () =>
              api.editShop({
                shopId,
                pointsRewardThreshold: 10 + (a % 30),
                keepProgress: b % 2 === 0,
                undoLast: b % 3 === 0,
              }),
            undo: () => api.undoThreshold({ shopId }),
            merge: () => api.mergeGuest({ ...link, guestId: guest.id }),
            timeOff: () =>
              api.takeTimeOff({
                staffId: staffId ?? shopId,
                startAt,
                endAt: at(11, '15:00'),
              }),
          };
          const before = await snapshot();
          await calls[kind]().then(
            () => succeeded.add(kind),
            async (error) => {
              expect(error.status, error.message).toBeLessThan(500);
              expect(await snapshot()).toBe(before);
            },
          );
        }

        const visits = await all();
        const live = visits.filter(({ status }) => isLive(status));
        expect(
          live.filter((one) =>
            live.some(
              (other) =>
                other !== one &&
                other.staffId === one.staffId &&
                overlaps(spanOf(one), spanOf(other)),
            ),
          ),
        ).toEqual([]);
        const completed = visits.filter(({ status }) => status === 'completed');
        const sum = (figures: number[]) =>
          figures.reduce((total, each) => total + each, 0);
        const takings = await shop.takings();
        expect(takings).toMatchObject({
          visits: completed.length,
          takenCents: sum(completed.map(({ paidCents }) => paidCents!)),
        });
        for (const parts of [takings.days, takings.barbers, takings.services])
          expect(sum(parts.map(({ takenCents }) => takenCents))).toBe(
            takings.takenCents,
          );
        for (const customer of (await api.listCustomers({ shopId })).items) {
          const { items } = await api.readLedger({
            shopId,
            customerId: customer.id,
            limit: 500,
          });
          expect(customer).toMatchObject({
            balance: sum(items.map(({ delta }) => delta)),
            visits: completed.filter(
              ({ customerId }) => customerId === customer.id,
            ).length,
          });
          expect(
            sum(
              items
                .filter(({ note }) => note?.includes('friend'))
                .map(({ delta }) => delta),
            ),
          ).toBeLessThanOrEqual(7);
          expect(
            items.filter(
              (entry) =>
                entry.reason === 'redeem' &&
                entry.appointmentId &&
                !entry.undone,
            ),
          ).toHaveLength(
            completed.filter(
              (visit) =>
                visit.customerId === customer.id && visit.rewardCents !== null,
            ).length,
          );
        }
      },
    ),
    { seed: 16, numRuns: 12, endOnFailure: true },
  );
  expect(succeeded).toEqual(new Set(KINDS));
});
