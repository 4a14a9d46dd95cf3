import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { at } from './seeding';
import { codeOf, outcomesOf, teamShop } from './team-world';
import { startWorld } from './world';

const world = await startWorld();

describe('several services', () => {
  test('take one stretch, and add up', async () => {
    const shop = await teamShop(world);
    const cam = await shop.client();
    const serviceIds = [shop.serviceId, shop.beardId];
    for (const time of ['09:30', '10:30']) await shop.book(at(11, time));
    const { items } = await cam.api.listSlots({
      shopId: shop.shopId,
      serviceIds,
      date: '2027-01-11',
    });
    expect(items[0].startAt).toBe(at(11, '11:00'));
    const visit = await cam.api.requestAppointment({
      serviceIds,
      startAt: at(11, '11:00'),
    });
    expect(visit).toMatchObject({
      endAt: at(11, '11:45'),
      priceCents: 2800,
      points: 15,
      serviceName: 'Cut + Beard',
    });
    world.setClock(at(11, '12:00'));
    await shop.complete(visit);
    expect((await shop.complete(visit)).balance).toBe(15);
    expect((await shop.takings()).services).toEqual([
      { name: 'Cut', takenCents: 2000, visits: 1 },
      { name: 'Beard', takenCents: 800, visits: 1 },
    ]);
    expect(
      (await shop.api.withdrawService({ serviceId: shop.beardId })).deleted,
    ).toBe(false);
  });

  test('can be put in order', async () => {
    const { api, shopId, serviceId, beardId } = await teamShop(world);
    await api.placeService({ serviceId: beardId, beforeServiceId: serviceId });
    expect(
      (await api.listServices({ shopId })).items.map(({ name }) => name),
    ).toEqual(['Beard', 'Cut']);
  });
});

describe('an edit', () => {
  test('keeps the snapshot of a service that stays, and pushes the next visit only when asked', async () => {
    const { api, serviceId, beardId, book, client, starts } =
      await teamShop(world);
    const cam = await client();
    const { id: appointmentId } = await book(at(11, '10:00'), cam.link);
    await book(at(11, '10:30'));
    await api.editService({ serviceId, priceCents: 2500 });
    await cam.news();
    const edit = { appointmentId, serviceIds: [serviceId, beardId] };
    expect(await codeOf(api.editAppointment(edit))).toBe('slot_taken');
    expect((await api.readAppointment({ appointmentId })).serviceName).toBe(
      'Cut',
    );
    expect(
      (await api.editAppointment({ ...edit, push: true })).priceCents,
    ).toBe(2800);
    expect(await starts()).toEqual([at(11, '10:00'), at(11, '10:45')]);
    expect(await cam.news()).toMatchObject([
      {
        kind: 'changed',
        body: expect.stringContaining('Cut + Beard, 45 min, $28.00'),
      },
    ]);
  });

  test('that replaces the customer tells them, drops their note, and hides it from their retry', async () => {
    const { api, serviceId, client } = await teamShop(world);
    const [cam, dee] = [await client(), await client('Dee')];
    const booking = {
      id: randomUUID(),
      serviceId,
      startAt: at(12, '10:00'),
      note: 'Private',
    };
    await cam.api.requestAppointment(booking);
    expect(
      await api.editAppointment({
        appointmentId: booking.id,
        customerId: dee.id,
      }),
    ).toMatchObject({ customerName: 'Dee', note: null });
    expect(await cam.news()).toMatchObject([
      { kind: 'cancelled', appointmentId: null },
    ]);
    expect(await codeOf(cam.api.requestAppointment(booking))).toBe('not_found');
  });

  test('of a walk-in that does not fit is offered the length that does', async () => {
    const { api, shopId, serviceId, book } = await teamShop(world);
    await book(at(11, '10:20'));
    expect(
      (
        await api.listBookingWarnings({
          shopId,
          serviceId,
          startAt: at(11, '10:00'),
        })
      ).fitsMin,
    ).toBe(20);
    expect(await book(at(11, '10:00'), { durationMin: 20 })).toMatchObject({
      durationMin: 20,
      services: [{ durationMin: 30 }],
    });
  });
});

describe('a correction', () => {
  async function closedAs(status: 'completed' | 'no_show' | 'cancelled') {
    const shop = await teamShop(world);
    const cam = await shop.client();
    const { id } = await shop.book(at(4, '10:00'), cam.link);
    expect(await cam.news()).toEqual([]);
    await shop.api.setAppointmentStatus({ appointmentId: id, status });
    return { ...shop, cam, appointmentId: id };
  }

  test('replaces a no-show, whose row stays as it was', async () => {
    const { api, appointmentId, takings } = await closedAs('no_show');
    const right = await api.correctAppointment({
      appointmentId,
      status: 'completed',
    });
    expect(right).toMatchObject({
      correctsId: appointmentId,
      customerVisits: 1,
      customerNoShows: 0,
      balance: 10,
    });
    expect(await api.readAppointment({ appointmentId })).toMatchObject({
      status: 'no_show',
      correctedById: right.id,
    });
    expect((await api.listAppointments({})).items).toHaveLength(1);
    await api.editAppointment({ appointmentId: right.id, paidCents: 1500 });
    expect(await takings()).toMatchObject({
      takenCents: 1500,
      visits: 1,
      noShows: 0,
    });
  });

  test('takes points back as far as the balance goes, and never earns twice', async () => {
    const { api, cam, appointmentId, takings } = await closedAs('completed');
    await api.adjustPoints({ ...cam.link, delta: -6, note: 'Spent' });
    const missed = await api.correctAppointment({
      appointmentId,
      status: 'no_show',
    });
    expect((await api.readLedger(cam.link)).items[0]).toMatchObject({
      delta: -4,
      reason: 'adjust',
      note: 'Visit corrected',
    });
    expect((await takings()).takenCents).toBe(0);
    expect(
      (
        await api.correctAppointment({
          appointmentId: missed.id,
          status: 'completed',
        })
      ).balance,
    ).toBe(4);
  });

  test('happens once when two are sent together', async () => {
    const { api, appointmentId } = await closedAs('completed');
    expect(
      await outcomesOf(
        [1, 2].map(() =>
          api.correctAppointment({ appointmentId, status: 'no_show' }),
        ),
      ),
    ).toEqual(['already_corrected', 'done']);
  });

  test('that is live needs its time', async () => {
    const { api, appointmentId, book } = await closedAs('cancelled');
    await book(at(4, '10:15'));
    expect(
      await codeOf(
        api.correctAppointment({ appointmentId, status: 'confirmed' }),
      ),
    ).toBe('slot_taken');
  });
});

describe('repeats', () => {
  test('keep the wall clock across its change', async () => {
    const { api, book } = await teamShop(world, [], {
      timeZone: 'America/New_York',
    });
    const { id } = await book('2027-03-06T15:00:00Z');
    const { booked } = await api.repeatAppointment({
      appointmentId: id,
      everyWeeks: 1,
      count: 2,
    });
    expect(booked.map(({ startAt }) => startAt)).toEqual([
      '2027-03-13T15:00:00.000Z',
      '2027-03-20T14:00:00.000Z',
    ]);
  });

  test('name and skip the dates that clash, with one notice', async () => {
    const { api, shopId, book, client, starts } = await teamShop(world);
    const cam = await client();
    const { id: appointmentId } = await book(at(12, '10:00'), cam.link);
    await book(at(26, '10:15'));
    await api.setException({ shopId, date: '2027-02-02', closed: true });
    await cam.news();
    const repeat = { appointmentId, everyWeeks: 1, count: 4, id: randomUUID() };
    expect(
      (await api.repeatAppointment({ ...repeat, dryRun: true })).skipped,
    ).toMatchObject([
      { startAt: at(26, '10:00'), code: 'slot_taken' },
      { code: 'slot_unavailable' },
    ]);
    expect(await starts()).toHaveLength(2);
    expect(await api.repeatAppointment(repeat)).toEqual(
      await api.repeatAppointment(repeat),
    );
    expect(await starts()).toEqual([
      at(12, '10:00'),
      at(19, '10:00'),
      at(26, '10:15'),
      '2027-02-09T10:00:00.000Z',
    ]);
    expect(await cam.news()).toMatchObject([{ kind: 'repeated' }]);
  });

  test('move and cancel from one visit on', async () => {
    const { api, book, starts } = await teamShop(world);
    const { id } = await book(at(12, '10:00'));
    const { booked } = await api.repeatAppointment({
      appointmentId: id,
      everyWeeks: 1,
      count: 4,
    });
    const fourth = { appointmentId: booked[2].id!, following: true };
    await api.moveAppointment({ ...fourth, startAt: '2027-02-02T11:00:00Z' });
    expect((await starts()).map((start) => start.slice(11, 13))).toEqual([
      '10',
      '10',
      '10',
      '11',
      '11',
    ]);
    await api.moveAppointment({ ...fourth, startAt: '2027-02-09T11:00:00Z' });
    expect((await starts()).at(-1)).toBe('2027-02-16T11:00:00.000Z');
    await api.setAppointmentStatus({ ...fourth, status: 'cancelled' });
    expect(await starts()).toHaveLength(3);
  });
});

test('running late pushes only as far as it must, once', async () => {
  const { api, book, client, starts } = await teamShop(world);
  const cam = await client();
  const { id: appointmentId } = await book(at(11, '10:00'));
  for (const time of ['10:30', '11:10', '12:00'])
    await book(at(11, time), cam.link);
  await cam.news();
  const late = { appointmentId, minutes: 15, id: randomUUID() };
  for (const dryRun of [true, undefined, undefined])
    expect(
      (await api.overrunAppointment({ ...late, dryRun })).items,
    ).toHaveLength(2);
  expect(await starts()).toEqual(
    ['10:00', '10:45', '11:15', '12:00'].map((time) => at(11, time)),
  );
  expect(await cam.news()).toMatchObject([
    { body: expect.stringMatching(/10:30.*10:45/) },
    { kind: 'moved' },
  ]);
});

test('closing the day is all or nothing', async () => {
  const { api, shopId, book, takings } = await teamShop(world);
  const [done, missed, later] = [
    await book(at(11, '06:00')),
    await book(at(11, '07:00')),
    await book(at(11, '12:00')),
  ];
  const visits = [
    { appointmentId: done.id, status: 'completed', paidCents: 2500 },
    { appointmentId: missed.id, status: 'no_show' },
  ] as const;
  expect(
    await codeOf(
      api.closeDay({
        shopId,
        visits: [...visits, { appointmentId: later.id, status: 'completed' }],
      }),
    ),
  ).toBe('not_started');
  expect((await takings()).visits).toBe(0);
  await api.closeDay({ shopId, visits: [...visits] });
  expect(
    await api.readTakings({ shopId, from: '2027-01-11', to: '2027-01-11' }),
  ).toMatchObject({
    takenCents: 2500,
    noShows: 1,
    bookedMin: 30,
    workingMin: 480,
  });
});

test('a calendar file keeps its UID and raises its SEQUENCE', async () => {
  const { serviceId, client } = await teamShop(world);
  const { api } = await client();
  const { id: appointmentId } = await api.requestAppointment({
    serviceId,
    startAt: at(12, '10:00'),
  });
  const files = [(await api.exportAppointment({ appointmentId })).ics];
  for (const time of ['11:00', '12:00', '']) {
    await (time
      ? api.moveAppointment({ appointmentId, startAt: at(12, time) })
      : api.setAppointmentStatus({ appointmentId, status: 'cancelled' }));
    files.push((await api.exportAppointment({ appointmentId })).ics);
  }
  expect(files[0]).toContain('BEGIN:VALARM');
  files.forEach((ics, index) =>
    expect(ics).toMatch(
      new RegExp(`UID:${appointmentId}\r\nSEQUENCE:${index}\r\n.*\r\n$`, 's'),
    ),
  );
});

test('repeats keep a length that the barber set, but not the minutes that it ran late', async () => {
  const { api, book } = await teamShop(world);
  const { id: appointmentId } = await book(at(12, '10:00'), {
    durationMin: 40,
  });
  for (const minutes of [10, 5])
    await api.overrunAppointment({ appointmentId, minutes });
  await api.repeatAppointment({ appointmentId, everyWeeks: 1, count: 1 });
  expect((await api.listAppointments({})).items).toMatchObject([
    { durationMin: 55 },
    { durationMin: 40 },
  ]);
});

test('nor do they inherit those minutes after a correction, or once a service is added', async () => {
  const { api, book, serviceId } = await teamShop(world);
  const { id: appointmentId } = await book(at(10, '10:00'));
  await api.overrunAppointment({ appointmentId, minutes: 10 });
  await api.editAppointment({
    appointmentId,
    serviceIds: [serviceId, serviceId],
  });
  await api.setAppointmentStatus({ appointmentId, status: 'no_show' });
  const { id } = await api.correctAppointment({
    appointmentId,
    status: 'completed',
  });
  await api.repeatAppointment({ appointmentId: id, everyWeeks: 1, count: 1 });
  expect((await api.listAppointments({})).items).toMatchObject([
    { durationMin: 70 },
    { durationMin: 60 },
  ]);
});

test('a correction that stays completed keeps the amount that was taken', async () => {
  const { api, book, complete, takings } = await teamShop(world);
  const { id } = await complete(await book(at(10, '10:00')), {
    paidCents: 1500,
  });
  await api.correctAppointment({ appointmentId: id, status: 'completed' });
  expect((await takings()).takenCents).toBe(1500);
});
