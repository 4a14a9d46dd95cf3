import sharp from 'sharp';
import { expect, test } from 'vitest';
import { purgeDeletedAccounts } from '../jobs/purge';
import { linkMailedTo, outbox } from './outbox';
import { PASSWORD, seeding } from './seeding';
import { at, refusal, startWorld } from './world';

const world = await startWorld();
const { nobody, backend } = world;
const seed = seeding((token) => (token ? world.as(token) : nobody));

async function everythingStored() {
  const tables = await world.sql(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const texts = outbox(backend.settings.dataDir);
  for (const { tablename } of tables) {
    const rows = await world.sql(
      `select row::text as text from "${tablename}" row`,
    );
    texts.push(...rows.map(({ text }) => text));
  }
  return texts.join('\n').toLowerCase();
}

test('a deleted customer is signed out, locked out and anonymous at once', async () => {
  const barber = await seed.shop();
  const { email, api } = await seed.customer();
  // Inside the cutoff, where the customer could not cancel.
  const { id } = await api.requestAppointment({
    serviceId: barber.serviceId,
    startAt: at(11, '09:00'),
  });
  await nobody.sendSignInLink({ email });
  const { code } = linkMailedTo(backend.settings.dataDir, email, '/link');
  await api.deleteAccount({});

  expect((await refusal(api.readProfile({}))).status).toBe(401);
  expect(
    (await refusal(nobody.signIn({ email, password: PASSWORD }))).status,
  ).toBe(401);
  expect((await refusal(nobody.redeemSignInLink({ code }))).status).toBe(410);

  expect(await barber.api.readAppointment({ appointmentId: id })).toMatchObject(
    {
      status: 'cancelled',
      customerName: 'Deleted customer',
      customerPhone: null,
    },
  );
  expect((await barber.api.readInbox({})).items[0].title).toBe(
    'Deleted customer cancelled an appointment',
  );
});

test("a deleted barber's shop disappears, and customers keep their history", async () => {
  const { api, shopId, serviceId } = await seed.shop({
    name: 'Vanishing Cuts',
  });
  const customer = await seed.customer();
  const { code } = await api.issueInvite({ shopId });
  await api.addGuest({ shopId, fullName: 'Gwendolyn Guest' });
  await customer.api.requestAppointment({
    serviceId,
    startAt: at(12, '09:00'),
  });
  await api.deleteAccount({});

  expect((await customer.api.listAppointments({})).items).toMatchObject([
    { status: 'cancelled', shopName: 'Closed shop' },
  ]);
  expect((await customer.api.readInbox({})).items[0].kind).toBe('cancelled');
  expect((await customer.api.listMyShops({})).items).toEqual([]);
  expect((await customer.api.searchShops({ q: 'Vanishing' })).items).toEqual(
    [],
  );
  expect((await refusal(customer.api.redeemInvite({ code }))).status).toBe(404);
  expect(
    (
      await refusal(
        customer.api.requestAppointment({
          serviceId,
          startAt: at(12, '10:00'),
        }),
      )
    ).status,
  ).toBe(404);
  expect(await everythingStored()).not.toContain('gwendolyn');
});

test('the purge leaves no name, email, phone or photo in any table or in the outbox', async () => {
  const picture = sharp({
    create: { width: 64, height: 64, channels: 3, background: 'teal' },
  });
  const base64 = (await picture.png().toBuffer()).toString('base64');
  const barber = await seed.shop({
    barberName: 'Bartholomew Zyxenbrook',
    name: 'Zyxenbrook and Sons',
    phone: '+12025550111',
  });
  const customer = await seed.customer('Quillon Wrenfield');
  const otherBarber = await seed.shop();
  const otherCustomer = await seed.customer();
  await barber.api.editProfile({
    phone: '+12025550122',
    pushToken: 'token-of-zyxenbrook',
  });
  await customer.api.editProfile({
    phone: '+12025550133',
    pushToken: 'token-of-quillon',
  });
  await barber.api.setShopPhoto({ shopId: barber.shopId, base64 });
  for (const { api, email } of [barber, customer]) {
    await api.setProfilePhoto({ base64 });
    await nobody.sendSignInLink({ email });
  }

  const visits = [
    { shop: otherBarber, who: customer, note: 'Call Quillon first' },
    { shop: barber, who: otherCustomer, note: 'Only with Bartholomew' },
  ];
  for (const { shop, who, note } of visits) {
    world.setClock(at(11, '08:00'));
    const { shopId, serviceId } = shop;
    const { id } = await who.api.requestAppointment({
      serviceId,
      startAt: at(11, '09:00'),
      note,
    });
    world.setClock(at(11, '09:30'));
    await shop.api.setAppointmentStatus({
      appointmentId: id,
      status: 'completed',
    });
    await shop.api.editCustomer({ shopId, customerId: who.id, notes: note });
    await shop.api.adjustPoints({ shopId, customerId: who.id, delta: 5, note });
  }

  const traces = [
    'bartholomew',
    'zyxenbrook',
    'quillon',
    'wrenfield',
    '202555011',
    '202555012',
    '202555013',
    barber.email,
    customer.email,
  ];
  const tracesLeft = async () => {
    const stored = await everythingStored();
    return traces.filter((trace) => stored.includes(trace));
  };
  expect(await tracesLeft()).toEqual(traces);

  await customer.api.deleteAccount({});
  await barber.api.deleteAccount({});
  await Promise.all([
    purgeDeletedAccounts(backend),
    purgeDeletedAccounts(backend),
  ]);

  expect(await tracesLeft()).toEqual([]);
  expect(await world.sql('select id from photos')).toEqual([]);
  expect(await everythingStored()).toContain(otherCustomer.email);
  expect((await otherBarber.api.listAppointments({})).items).toMatchObject([
    { customerName: 'Deleted customer', status: 'completed' },
  ]);
  expect((await otherCustomer.api.listAppointments({})).items).toMatchObject([
    { shopName: 'Closed shop', serviceName: 'Haircut', balance: 15 },
  ]);
  const again = await nobody.signUp({
    email: customer.email,
    password: PASSWORD,
    fullName: 'Someone New',
  });
  expect(again.profile.id).not.toBe(customer.id);
});
