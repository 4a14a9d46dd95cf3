import { describe, expect, test } from 'vitest';
import { samplePhoto } from './full-book';
import { codeOf, teamShop } from './team-world';
import { at, refusal, startWorld } from './world';

const world = await startWorld();

describe('a shop', () => {
  test('takes its zone and currency from its pin, once', async () => {
    const { api } = await world.account('barber');
    const details = {
      name: '床屋',
      address: 'Shibuya',
      lat: 35.66,
      lng: 139.7,
      approximate: true,
    };
    const shop = await api.openShop(details);
    expect(shop).toMatchObject({
      timeZone: 'Asia/Tokyo',
      currency: 'JPY',
      discoverable: true,
      autoConfirm: false,
      setUp: false,
    });
    expect(
      await api.editShop({ shopId: shop.id, lat: 48.85, lng: 2.35 }),
    ).toMatchObject({
      timeZone: 'Asia/Tokyo',
      currency: 'JPY',
      approximate: false,
    });
    expect((await refusal(api.openShop(details))).code).toBe('shop_exists');
  });

  test('refuses an unknown zone or currency, and a new currency after its first appointment', async () => {
    const { api, shopId, serviceId } = await world.shop();
    expect(
      (await refusal(api.editShop({ shopId, timeZone: 'Mars/Olympus' })))
        .fields,
    ).toHaveProperty('timeZone');
    expect(
      (await refusal(api.editShop({ shopId, currency: 'ZZZ' }))).fields,
    ).toHaveProperty('currency');
    expect(
      await api.editShop({
        shopId,
        currency: 'eur',
        timeZone: 'america/new york',
      }),
    ).toMatchObject({
      currency: 'EUR',
      timeZone: 'America/New_York',
    });
    await api.requestAppointment({
      serviceId,
      startAt: at(12, '15:00'),
      guest: { fullName: 'Lee' },
    });
    expect(
      (await refusal(api.editShop({ shopId, currency: 'USD' }))).code,
    ).toBe('currency_locked');
    expect(
      (await api.editShop({ shopId, currency: 'EUR', name: 'Renamed' })).name,
    ).toBe('Renamed');
  });

  test('is found by shop or barber name, whatever the case and accents', async () => {
    const { api, shopId } = await world.shop({
      name: "João's Salão",
      barberName: 'Łukasz Quill',
    });
    const customer = await world.customer();
    const found = async (q: string) =>
      (await customer.api.searchShops({ q })).items.map(({ id }) => id);
    for (const q of ['JOAOS', 'salao joão', 'lukasz'])
      expect(await found(q)).toEqual([shopId]);
    await api.editProfile({ fullName: 'Xavier Quill' });
    expect([await found('lukasz'), await found('xavier')]).toEqual([
      [],
      [shopId],
    ]);
  });

  test('that is hidden is open only to its linked customers', async () => {
    const { api, shopId, serviceId } = await world.shop({ name: 'Speakeasy' });
    const [regular, stranger] = [
      await world.customer(),
      await world.customer(),
    ];
    await regular.api.followShop({ shopId });
    await api.editShop({ shopId, discoverable: false });
    expect(
      (await regular.api.searchShops({ q: 'speakeasy' })).items,
    ).toHaveLength(1);
    expect((await stranger.api.searchShops({ q: 'speakeasy' })).items).toEqual(
      [],
    );
    expect(
      (
        await regular.api.requestAppointment({
          serviceId,
          startAt: at(12, '09:00'),
        })
      ).shopId,
    ).toBe(shopId);
  });

  test('leaves My barbers when unfollowed, and the history stays', async () => {
    const { shopId, serviceId } = await world.shop();
    const { api } = await world.customer();
    await api.requestAppointment({ serviceId, startAt: at(12, '09:00') });
    await api.unfollowShop({ shopId });
    expect((await api.listMyShops({})).items).toEqual([]);
    expect((await api.listAppointments({})).items).toHaveLength(1);
  });
});

describe('a service', () => {
  test('is deleted if unused, and otherwise hidden from customers', async () => {
    const { api, shopId, serviceId } = await world.shop();
    const customer = await world.customer();
    const unused = await api.offerService({
      shopId,
      name: 'Shave',
      durationMin: 20,
      priceCents: 0,
      points: 0,
    });
    await customer.api.requestAppointment({
      serviceId,
      startAt: at(12, '09:00'),
    });
    expect(await api.withdrawService({ serviceId: unused.id })).toMatchObject({
      deleted: true,
    });
    expect(await api.withdrawService({ serviceId })).toMatchObject({
      deleted: false,
      active: false,
    });
    expect((await api.listServices({ shopId })).items).toMatchObject([
      { id: serviceId, active: false },
    ]);
    expect((await customer.api.listServices({ shopId })).items).toEqual([]);
  });

  test('is refused with a message for each bad field', async () => {
    const { api, shopId } = await world.shop();
    expect(
      (
        await refusal(
          api.offerService({
            shopId,
            name: ' ',
            durationMin: 4,
            priceCents: 1.5,
            points: -1,
          }),
        )
      ).fields,
    ).toEqual({
      name: 'Name is required',
      durationMin: 'Duration must be between 5 and 480',
      priceCents: 'Price must be a whole number',
      points: 'Points must be between 0 and 100,000',
    });
  });
});

test('prices keep their figure in a new currency', async () => {
  const { api, shopId } = await world.shop({
    service: { priceCents: 400_000 },
  });
  expect((await api.editShop({ shopId, currency: 'JPY' })).fromPriceCents).toBe(
    4000,
  );
});

test('a new address with the old pin is approximate, and booked customers are told', async () => {
  const { api, shopId, client, book } = await teamShop(world);
  const cam = await client();
  await book(at(12, '10:00'), cam.link);
  expect(
    (await api.editShop({ shopId, address: '2 Low Road, Leeds' })).approximate,
  ).toBe(true);
  expect((await cam.news()).at(-1)).toMatchObject({
    kind: 'shop_moved',
    body: '2 Low Road, Leeds',
  });
});

test('a gallery holds 12 photos, which go with the shop', async () => {
  const { api, shopId } = await world.shop();
  const upload = { shopId, base64: await samplePhoto() };
  for (let count = 0; count < 12; count++) await api.addGalleryPhoto(upload);
  expect(await codeOf(api.addGalleryPhoto(upload))).toBe('too_many_photos');
  const [{ id }] = (await api.readShop({ shopId })).gallery;
  await api.deleteAccount({});
  expect(await codeOf(world.nobody.readPhoto({ photoId: id }))).toBe(
    'not_found',
  );
});
