import { join } from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { restore } from '../models/backup/restore';
import released from './released/format-1.json';
import { PASSWORD } from './seeding';
import { at, refusal, startWorld } from './world';

// The backup has a row in every table. It and the answers were saved by version 0.1.0.
const world = await startWorld();
await restore(
  world.backend.database,
  join(import.meta.dirname, 'released/format-1.backup'),
  false,
);
beforeEach(() => world.setClock(released.clock));

const as = (caller: string): any => world.as((released.tokens as any)[caller]);
const booking = released.retries.requestAppointment;
const { shopId } = released.retries.adjustPoints;

test.each(released.answers)(
  '$name gives the $caller the same answer',
  async ({ caller, name, input, answer }) => {
    expect(await as(caller)[name](input)).toMatchObject(answer);
  },
);

test('a retry that spans the upgrade does nothing twice', async () => {
  expect((await as('barber').requestAppointment(booking)).id).toBe(booking.id);
  expect(
    await as('barber').adjustPoints(released.retries.adjustPoints),
  ).toMatchObject({ balance: 40 });
});

test('a shop is one chair, whose old bookings hold their time', async () => {
  const { serviceId, startAt } = booking;
  const { requestAppointment } = as('customer');
  expect(
    await refusal(requestAppointment({ serviceId, startAt })),
  ).toMatchObject({ code: 'slot_taken' });
  expect(
    await requestAppointment({ serviceId, startAt: at(12, '12:00') }),
  ).toMatchObject({ staffId: shopId, staffName: 'Bo Barber' });
});

test('an abbreviation becomes the zone that it was acting as', async () => {
  const { items } = await as('summerTime').listMyShops({});
  expect(items).toMatchObject([{ timeZone: 'Asia/Dhaka', shopOffsetMin: 360 }]);
});

test('codes that were given out still work', async () => {
  const { invite, personal, confirmation } = released.codes;
  const { api } = await world.customer();
  expect((await api.redeemInvite({ code: invite })).id).toBe(shopId);
  expect((await api.redeemInvite({ code: personal })).balance).toBe(40);
  await world.nobody.confirmEmail({ code: confirmation });
  expect((await as('customer').readProfile({})).emailConfirmed).toBe(true);
});

test('an address with no dot signs in, and a deleted one is free', async () => {
  const { signIn, signUp } = world.nobody;
  const old = await signIn({ email: 'sam@example', password: PASSWORD });
  expect(old.profile.fullName).toBe('Sam Sample');
  const again = await signUp({
    email: released.deletedEmail,
    password: PASSWORD,
    fullName: 'New',
  });
  expect(again.profile.role).toBeNull();
});
