import { randomUUID } from 'node:crypto';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { at } from './seeding';
import { codeOf, teamShop } from './team-world';
import { refusal, startWorld } from './world';

const world = await startWorld();

async function visit(
  shop: { shopId: string; serviceId: string },
  time = '10:00',
  more = {},
) {
  const { shopId, serviceId } = shop;
  const booked = await world.nobody.bookAsVisitor({
    shopId,
    serviceId,
    startAt: at(12, time),
    fullName: 'Val Visitor',
    phone: '07700 900123',
    ...more,
  });
  return {
    ...booked,
    api: world.as(booked.token),
    link: { shopId, customerId: booked.appointment.customerId },
  };
}

test('a visitor is only requested until a barber has confirmed them once', async () => {
  const shop = await teamShop(world, [], { autoConfirm: true });
  const { api, appointment, url, token } = await visit(shop);
  const move = async (time: string) =>
    (
      await api.moveAppointment({
        appointmentId: appointment.id,
        startAt: at(12, time),
      })
    ).status;
  expect([appointment.status, await move('11:00'), url]).toEqual([
    'requested',
    'requested',
    `https://barbershop.example/g#${token}`,
  ]);
  await shop.api.setAppointmentStatus({
    appointmentId: appointment.id,
    status: 'confirmed',
  });
  expect(await move('12:00')).toBe('confirmed');
});

test("a visitor who types a regular's details sees nothing of theirs, before or after a merge", async () => {
  const shop = await teamShop(world, [], { country: 'GB' });
  const { shopId } = shop;
  const regular = await shop.api.addGuest({
    shopId,
    fullName: 'Val Visitor',
    phone: '+44 7700 900123',
  });
  const link = { shopId, customerId: regular.id };
  await shop.complete(await shop.book(at(8, '10:00'), link));
  const own = await shop.api.makePrivateLink(link);
  const retry = { id: randomUUID(), email: 'stranger@example.org' };
  const visitor = await visit(shop, '10:00', retry);
  expect((await visit(shop, '10:00', retry)).link).toEqual(visitor.link);
  expect((await visitor.api.listAppointments({})).items).toMatchObject([
    { balance: 0 },
  ]);
  expect((await shop.api.readCustomer(visitor.link)).samePhone).toMatchObject([
    { id: regular.id },
  ]);

  expect(
    await shop.api.mergeGuest({ ...link, guestId: visitor.link.customerId }),
  ).toMatchObject({ email: null, balance: 10 });
  for (const { token } of [own, visitor])
    expect(await codeOf(world.as(token).listAppointments({}))).toBe(
      'unauthenticated',
    );
  expect(await codeOf(visit(shop, '10:00', retry))).toBe('not_found');
  expect(
    (await shop.api.listCustomers({ shopId, q: '\u202d07700 900123\u202c' }))
      .items,
  ).toHaveLength(1);
});

test('an account takes over a link, and the shop keeps the phone and finds the page', async () => {
  const shop = await teamShop(world);
  const { token, link } = await visit(shop);
  const { api, id } = await world.customer();
  await api.adoptGuest({ token });
  expect((await api.listAppointments({})).items).toHaveLength(1);
  expect(await shop.api.readCustomer(link)).toMatchObject({
    id,
    phone: '07700900123',
    guest: false,
  });
  expect(await codeOf((await world.customer()).api.adoptGuest({ token }))).toBe(
    'link_expired',
  );
});

test('a guest can erase themselves', async () => {
  const shop = await teamShop(world);
  await (await visit(shop)).api.deleteAccount({});
  expect((await shop.api.listAppointments({})).items).toMatchObject([
    {
      status: 'cancelled',
      customerName: 'Deleted customer',
      customerPhone: null,
    },
  ]);
});

test('a second personal code ends the first', async () => {
  const { api, shopId } = await teamShop(world);
  const { id: guestId } = await api.addGuest({ shopId, fullName: 'Gus' });
  const first = await api.issueInvite({ shopId, guestId });
  await api.issueInvite({ shopId, guestId });
  expect(
    (await refusal((await world.customer()).api.redeemInvite(first))).status,
  ).toBe(410);
});

test('one network makes 10 bookings a day at a shop, and refused ones do not count', async () => {
  const shop = await teamShop(world);
  for (const hour of [10, 11, 12, 13, 14]) {
    await visit(shop, `${hour}:00`);
    expect(await codeOf(visit(shop, `${hour}:00`))).toBe('slot_taken');
    await visit(shop, `${hour}:30`);
  }
  expect(await codeOf(visit(shop, '16:00'))).toBe('rate_limited');
  expect((await shop.api.listCustomers(shop)).items).toHaveLength(10);
});

test('a public address comes from any script, survives a rename, and goes when the shop is hidden', async () => {
  const shop = await teamShop(world, [], { name: 'Цирюльня Олега' });
  const { slug } = await shop.api.editShop({
    shopId: shop.shopId,
    name: 'Other',
  });
  expect([slug, (await world.nobody.readPublicShop({ slug })).name]).toEqual([
    'tsiryulnya-olega',
    'Other',
  ]);
  await shop.api.editShop({ shopId: shop.shopId, discoverable: false });
  expect([
    await codeOf(world.nobody.readPublicShop({ slug })),
    await codeOf(visit(shop)),
  ]).toEqual(['not_found', 'not_found']);
});

test('a feed gives instants to an independent parser, keeps yesterday, holds no note or phone, and can be ended', async () => {
  world.setClock('2027-07-12T10:00:00Z');
  const shop = await teamShop(world, [], { timeZone: 'Europe/Madrid' });
  const { id } = await shop.book('2027-07-13T16:00:00+02:00', {
    note: 'Secret',
    guest: { fullName: 'Gus; Jr, \\n', phone: '612345678' },
  });
  const url = (await shop.api.startCalendarFeed({})).url.replace(
    'https://barbershop.example',
    world.origin,
  );
  world.setClock('2027-07-14T10:00:00Z');
  const text = await (await fetch(url)).text();
  const event = new ICAL.Event(
    new ICAL.Component(ICAL.parse(text)).getFirstSubcomponent('vevent')!,
  );
  expect([event.uid, event.startDate.toICALString(), event.summary]).toEqual([
    id,
    '20270713T140000Z',
    'Cut, Gus; Jr, \\n',
  ]);
  expect(text).not.toMatch(/Secret|612345678/);
  await shop.api.endCalendarFeed({});
  expect((await fetch(url)).status).toBe(404);
});

test('a public address opens with a full stop after it', async () => {
  const { shopId } = await world.shop({ name: 'Full Stop' });
  expect((await world.nobody.readPublicShop({ slug: 'full-stop.' })).id).toBe(
    shopId,
  );
});
