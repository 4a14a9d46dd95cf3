import { describe, expect, test } from 'vitest';
import { at, refusal, startWorld } from './world';

const world = await startWorld();

describe('the customer list', () => {
  test('keeps two guests with the same name and phone apart', async () => {
    const { api, shopId } = await world.shop();
    const guest = { shopId, fullName: 'Lee', phone: '202 555 0100' };
    await api.addGuest(guest);
    await api.addGuest(guest);
    expect((await api.listCustomers({ shopId })).items).toMatchObject(
      Array(2).fill({ guest: true, source: 'walkin', phone: '2025550100' }),
    );
  });

  test('is searched by name or phone, and paged in name order', async () => {
    const { api, shopId } = await world.shop();
    const people = {
      'Łukasz Żak': '+48 601 000 111',
      "Émile O'Neil": '(202) 555-0123',
      王小明: null,
      'ann 100%': null,
    };
    for (const [fullName, phone] of Object.entries(people))
      await api.addGuest({ shopId, fullName, phone });
    const names = async (query: object) =>
      (await api.listCustomers({ shopId, ...query })).items.map(
        ({ fullName }) => fullName,
      );
    expect(await names({ q: 'ZAK lukasz' })).toEqual(['Łukasz Żak']);
    expect(await names({ q: 'o’neil' })).toEqual(["Émile O'Neil"]);
    expect(await names({ q: '555.01' })).toEqual(["Émile O'Neil"]);
    expect(await names({ q: '0601 000' })).toEqual(['Łukasz Żak']);
    expect(await names({ q: '小明' })).toEqual(['王小明']);
    expect(await names({ q: '%' })).toEqual([]);

    const first = await api.listCustomers({ shopId, limit: 2 });
    expect(first.items.map(({ fullName }) => fullName)).toEqual([
      'ann 100%',
      "Émile O'Neil",
    ]);
    expect(await names({ cursor: first.next })).toEqual([
      'Łukasz Żak',
      '王小明',
    ]);
  });

  test('counts only completed appointments as the last visit', async () => {
    const { api, shopId, serviceId } = await world.shop();
    const { id: customerId } = await api.addGuest({ shopId, fullName: 'Lee' });
    for (const [time, status] of [
      ['06:00', 'completed'],
      ['07:00', 'no_show'],
    ] as const) {
      const { id } = await api.requestAppointment({
        serviceId,
        customerId,
        startAt: at(11, time),
      });
      await api.setAppointmentStatus({ appointmentId: id, status });
    }
    expect(await api.readCustomer({ shopId, customerId })).toMatchObject({
      lastVisitAt: at(11, '06:00'),
      visits: 1,
      noShows: 1,
      balance: 10,
    });
  });

  test("keeps notes from the customer, and an account's name from the barber's edits", async () => {
    const { api, shopId, serviceId } = await world.shop();
    const customer = await world.customer();
    await customer.api.requestAppointment({
      serviceId,
      startAt: at(12, '09:00'),
    });
    const link = { shopId, customerId: customer.id };
    expect(
      (await api.editCustomer({ ...link, notes: 'Always late' })).notes,
    ).toBe('Always late');
    const seen = [
      await customer.api.listAppointments({}),
      await customer.api.listMyShops({}),
      await customer.api.readInbox({}),
    ];
    expect(JSON.stringify(seen)).not.toContain('Always late');
    expect(
      (await refusal(api.editCustomer({ ...link, fullName: 'Other' }))).code,
    ).toBe('not_a_guest');
    expect((await refusal(api.eraseGuest(link))).code).toBe('not_a_guest');
  });

  test('loses a customer only once nothing is booked, and keeps their history', async () => {
    const { api, shopId, serviceId } = await world.shop();
    const customer = await world.customer();
    await customer.api.requestAppointment({
      serviceId,
      startAt: at(12, '09:00'),
    });
    const link = { shopId, customerId: customer.id };
    expect((await refusal(api.removeCustomer(link))).code).toBe(
      'has_future_appointments',
    );
    world.setClock(at(13, '08:00'));
    await api.removeCustomer(link);
    expect((await api.listCustomers({ shopId })).items).toEqual([]);
    expect((await api.listAppointments({})).items).toMatchObject([
      { customerName: 'Cam Customer' },
    ]);
    await customer.api.requestAppointment({
      serviceId,
      startAt: at(14, '09:00'),
    });
    expect((await api.listCustomers({ shopId })).items).toHaveLength(1);
  });

  test('keeps nothing personal of an erased guest', async () => {
    const { api, shopId, serviceId } = await world.shop();
    const guest = { fullName: 'Zebulon', phone: '2025550177' };
    const { customerId } = await api.requestAppointment({
      serviceId,
      guest,
      startAt: at(12, '09:00'),
      note: 'Zebulon likes tea',
    });
    await api.editCustomer({
      shopId,
      customerId,
      notes: 'Zebulon is allergic',
    });
    await api.eraseGuest({ shopId, customerId });
    expect((await api.listAppointments({})).items).toMatchObject([
      { customerName: 'Deleted customer', status: 'cancelled' },
    ]);
    for (const table of [
      'profiles',
      'shop_customers',
      'appointments',
      'notices',
    ]) {
      expect(
        JSON.stringify(await world.sql(`select * from ${table}`)),
      ).not.toMatch(/zebulon|2025550177/i);
    }
  });
});

describe('an invite', () => {
  test('links any number of customers, once each, to a hidden shop too', async () => {
    const { api, shopId } = await world.shop({ discoverable: false });
    const { code, url, expiresAt } = await api.issueInvite({ shopId });
    expect(code).toMatch(/^[A-HJ-NP-Z2-9]{8}$/);
    expect([url, expiresAt]).toEqual([
      `https://barbershop.example/invite/${code}`,
      at(25, '08:00'),
    ]);

    for (const customer of [await world.customer(), await world.customer()]) {
      expect((await refusal(customer.api.readShop({ shopId }))).status).toBe(
        404,
      );
      await customer.api.redeemInvite({
        code: `${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase(),
      });
      await customer.api.redeemInvite({ code });
      expect((await customer.api.listMyShops({})).items).toMatchObject([
        { id: shopId },
      ]);
    }
    expect((await api.listCustomers({ shopId })).items).toMatchObject([
      { source: 'invite' },
      { source: 'invite' },
    ]);
    expect(
      await world.sql('select uses from invites where code = $1', [code]),
    ).toEqual([{ uses: 2 }]);
  });

  test('shows its shop without linking, until it expires, and a wrong code counts as a guess', async () => {
    const { api, shopId } = await world.shop({ discoverable: false });
    const { code } = await api.issueInvite({ shopId });
    const customer = await world.customer();
    expect((await customer.api.previewInvite({ code })).id).toBe(shopId);
    expect((await api.listCustomers({ shopId })).items).toEqual([]);

    world.setClock(at(25, '08:00'));
    expect((await refusal(customer.api.previewInvite({ code }))).status).toBe(
      410,
    );
    for (let guess = 0; guess < 10; guess++)
      await refusal(customer.api.previewInvite({ code: 'AAAAAAAA' }));
    expect((await refusal(customer.api.redeemInvite({ code }))).status).toBe(
      429,
    );
  });

  test('says whether it is expired or unknown, and allows few guesses', async () => {
    const { api, shopId } = await world.shop();
    const { code } = await api.issueInvite({ shopId });
    const customer = await world.customer();
    world.setClock(at(25, '08:00'));
    expect(await refusal(customer.api.redeemInvite({ code }))).toMatchObject({
      status: 410,
      message: 'Invite expired, ask your barber for a new one',
    });
    const statuses = [];
    for (let guess = 0; guess < 11; guess++)
      statuses.push(
        (await refusal(customer.api.redeemInvite({ code: 'AAAAAAAA' }))).status,
      );
    expect(statuses).toEqual([...Array(10).fill(404), 429]);
  });

  test("that is personal hands over the guest's history, once", async () => {
    const { api, shopId, serviceId } = await world.shop();
    const [customer, latecomer] = [
      await world.customer(),
      await world.customer(),
    ];
    const visit = await api.requestAppointment({
      serviceId,
      guest: { fullName: 'Cam' },
      startAt: at(11, '07:00'),
    });
    const guestId = visit.customerId;
    await api.setAppointmentStatus({
      appointmentId: visit.id,
      status: 'completed',
    });
    await api.requestAppointment({
      serviceId,
      customerId: guestId,
      startAt: at(20, '09:00'),
    });
    await api.editCustomer({
      shopId,
      customerId: guestId,
      notes: 'Number two',
    });
    const { code } = await api.issueInvite({ shopId, guestId });

    const joined = await Promise.all([
      customer.api.redeemInvite({ code }),
      customer.api.redeemInvite({ code }),
    ]);
    expect(joined).toMatchObject([{ balance: 10 }, { balance: 10 }]);
    expect(await customer.api.countAppointments({})).toEqual({
      upcoming: 1,
      past: 1,
    });
    expect((await api.listCustomers({ shopId })).items).toMatchObject([
      { id: customer.id, guest: false, visits: 1, notes: 'Number two' },
    ]);
    expect(await refusal(latecomer.api.redeemInvite({ code }))).toMatchObject({
      status: 410,
      code: 'invite_used',
    });
  });
});
