import type { Appointment } from '@barbershop/core/contract/appointments';
import { clockTimeAt } from '@barbershop/core/clock-time';
import { isLive } from '@barbershop/core/status';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, everyDay, startWorld } from './world';

const world = await startWorld();

const step = fc.record({
  kind: fc.constantFrom(
    'book',
    'book',
    'book',
    'walk-in',
    'move',
    'barber-move',
    'cancel',
    'hours',
    'strand',
    'service',
  ),
  pick: fc.nat(99),
  startAt: fc
    .tuple(fc.constantFrom(12, 13), fc.nat(16))
    .map(([day, quarter]) => at(day, clockTimeAt(540 + quarter * 15))),
});

const termsOf = ({
  serviceName,
  durationMin,
  priceCents,
  points,
  cancelCutoffHours,
}: Appointment) => ({
  serviceName,
  durationMin,
  priceCents,
  points,
  cancelCutoffHours,
});

test('random simultaneous bookings, moves, cancellations and edits leave no overlap and no changed terms', async () => {
  let moves = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(step, { minLength: 1, maxLength: 5 }), {
        minLength: 6,
        maxLength: 10,
      }),
      async (rounds) => {
        const { api, shopId, serviceId } = await world.shop();
        const customers = await Promise.all(
          [1, 2, 3].map(() => world.customer()),
        );
        const made: Appointment[] = [];

        async function take({ kind, pick, startAt }: (typeof rounds)[0][0]) {
          const target = made[pick % made.length];
          const holder =
            customers.find(({ id }) => id === target?.customerId)?.api ?? api;
          const blocks = everyDay(
            clockTimeAt(540 + (pick % 4) * 30),
            clockTimeAt(720 + (pick % 5) * 30),
          );
          if (kind === 'book')
            made.push(
              await customers[pick % 3]!.api.requestAppointment({
                serviceId,
                startAt,
              }),
            );
          if (kind === 'walk-in')
            made.push(
              await api.requestAppointment({
                serviceId,
                startAt,
                guest: { fullName: 'Guest' },
              }),
            );
          if (kind === 'hours') await api.setHours({ shopId, blocks });
          if (kind === 'service') {
            await api.editService({
              serviceId,
              name: `Cut ${pick}`,
              durationMin: 5 + pick,
              priceCents: pick,
              points: pick,
            });
            await api.editShop({ shopId, cancelCutoffHours: pick % 10 });
          }
          if (kind === 'strand') {
            const { items } = await api.previewHoursChange({ shopId, blocks });
            const decisions = items.map(({ appointment, proposed }) => ({
              appointmentId: appointment.id,
              action: 'move' as const,
              startAt: proposed!.startAt,
            }));
            await api.applyHoursChange({ shopId, blocks, decisions });
          }
          if (!target) return;
          if (kind === 'cancel')
            await holder.setAppointmentStatus({
              appointmentId: target.id,
              status: 'cancelled',
            });
          if (kind.endsWith('move')) {
            await (kind === 'move' ? holder : api).moveAppointment({
              appointmentId: target.id,
              startAt,
            });
            moves++;
          }
        }

        for (const round of rounds) {
          await Promise.all(
            round.map((each) =>
              take(each).catch((error) =>
                expect([409, 422]).toContain(error.status),
              ),
            ),
          );
          const { items } = await api.listAppointments({});
          const live = items.filter(({ status }) => isLive(status));
          expect(
            live.filter(
              (each, index) =>
                index > 0 && each.startAt < live[index - 1]!.endAt,
            ),
          ).toEqual([]);
          expect(
            new Map(items.map((each) => [each.id, termsOf(each)])),
          ).toEqual(new Map(made.map((each) => [each.id, termsOf(each)])));
        }
      },
    ),
    { seed: 2027, numRuns: 20 },
  );
  expect(moves).toBeGreaterThan(10);
});
