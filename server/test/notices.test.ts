import { describe, expect, test, vi } from 'vitest';
import { purgeDeletedAccounts } from '../jobs/purge';
import { sendDueReminders } from '../jobs/reminders';
import { at, startWorld } from './world';

const world = await startWorld();

async function booked(startAt: string) {
  const barber = await world.shop();
  const customer = await world.customer();
  const { id } = await customer.api.requestAppointment({
    serviceId: barber.serviceId,
    startAt,
  });
  return { barber, customer, appointmentId: id };
}

/** Runs the job twice at once, as two servers would. */
async function noticesAt(
  instant: string,
  { api }: Awaited<ReturnType<typeof world.customer>>,
  kind: string,
) {
  world.setClock(instant);
  await Promise.all([
    sendDueReminders(world.backend),
    sendDueReminders(world.backend),
  ]);
  return (await api.collectNotices({})).items.filter(
    (notice) => notice.kind === kind,
  );
}

describe('a long poll', () => {
  test('is answered by the next notice', async () => {
    const { barber, customer, appointmentId } = await booked(at(15, '10:00'));
    const [seen] = (await barber.api.collectNotices({})).items;
    const waiting = barber.api.collectNotices({ after: seen!.id, wait: 60 });
    await vi.waitFor(
      () => expect(world.backend.noticeWatch.waiting).toBe(1),
      30_000,
    );
    await customer.api.setAppointmentStatus({
      appointmentId,
      status: 'cancelled',
    });
    expect((await waiting).items).toMatchObject([
      { kind: 'cancelled', appointmentId },
    ]);
  });

  test('ends empty when nothing happens', async () => {
    const { api } = await world.customer();
    expect(await api.collectNotices({ wait: 0.5 })).toEqual({
      items: [],
      next: null,
    });
  });
});

describe('the inbox', () => {
  test('is newest first, and counts what is unread', async () => {
    const { barber, customer, appointmentId } = await booked(at(15, '10:00'));
    await customer.api.moveAppointment({
      appointmentId,
      startAt: at(15, '11:00'),
    });
    const inbox = await barber.api.readInbox({ limit: 1 });
    expect(inbox).toMatchObject({
      items: [{ kind: 'moved', id: inbox.latestId }],
      unread: 2,
    });
    await barber.api.markInboxRead({ upTo: inbox.latestId });
    expect(await barber.api.readInbox({ cursor: inbox.next! })).toMatchObject({
      items: [{ kind: 'requested', read: true }],
      unread: 0,
    });
  });

  test('leaves out what is toggled off, which still refreshes an open app', async () => {
    const { barber, customer, appointmentId } = await booked(at(15, '10:00'));
    await customer.api.editProfile({ notifyBookings: false });
    await barber.api.setAppointmentStatus({
      appointmentId,
      status: 'confirmed',
    });
    expect(await customer.api.readInbox({})).toMatchObject({
      items: [],
      unread: 0,
    });
    expect((await customer.api.collectNotices({})).items).toMatchObject([
      { kind: 'confirmed', silent: true },
    ]);
  });

  test('always holds a cancellation, with its service and time even once the shop has gone', async () => {
    const { barber, customer } = await booked(at(15, '10:00'));
    await customer.api.editProfile({ notifyBookings: false });
    await barber.api.deleteAccount({});
    await purgeDeletedAccounts(world.backend);
    expect((await customer.api.readInbox({})).items).toMatchObject([
      {
        title: 'Closed shop cancelled your appointment',
        body: expect.stringMatching(/^Haircut, Fri, Jan 15/),
      },
    ]);
  });

  test('shows a name as typed, braces and all', async () => {
    const { barber, customer } = await booked(at(15, '10:00'));
    await customer.api.editProfile({ fullName: '{shop} $& <b>' });
    expect((await barber.api.readInbox({})).items[0]!.title).toBe(
      '{shop} $& <b> requested an appointment',
    );
  });
});

describe('the reminder', () => {
  test('goes out once, 24 hours ahead, and again after a move', async () => {
    const { barber, customer, appointmentId } = await booked(at(15, '10:00'));
    expect(await noticesAt(at(14, '09:59'), customer, 'reminder')).toEqual([]);
    expect(
      await noticesAt(at(14, '10:00'), customer, 'reminder'),
    ).toMatchObject([{ appointmentId }]);
    await barber.api.moveAppointment({
      appointmentId,
      startAt: at(17, '10:00'),
    });
    expect(await noticesAt(at(16, '09:59'), customer, 'reminder')).toHaveLength(
      1,
    );
    expect(await noticesAt(at(16, '10:00'), customer, 'reminder')).toHaveLength(
      2,
    );
  });

  test('does not say that an unanswered request is coming up', async () => {
    const { customer } = await booked(at(15, '10:00'));
    expect(
      await noticesAt(at(14, '10:00'), customer, 'reminder'),
    ).toMatchObject([
      { title: 'Corner Cuts has not confirmed your request yet' },
    ]);
  });

  test('is not sent for a cancelled appointment', async () => {
    const { barber, customer, appointmentId } = await booked(at(15, '10:00'));
    await barber.api.setAppointmentStatus({
      appointmentId,
      status: 'confirmed',
    });
    world.setClock(at(13, '10:00'));
    await customer.api.setAppointmentStatus({
      appointmentId,
      status: 'cancelled',
    });
    expect(await noticesAt(at(14, '10:00'), customer, 'reminder')).toEqual([]);
  });

  test('is not sent for a booking made within 24 hours, nor after the start', async () => {
    const [soon, missed] = [
      await booked(at(11, '15:00')),
      await booked(at(13, '10:00')),
    ];
    expect(await noticesAt(at(11, '09:00'), soon.customer, 'reminder')).toEqual(
      [],
    );
    expect(
      await noticesAt(at(13, '10:00'), missed.customer, 'reminder'),
    ).toEqual([]);
  });

  test('is, for the barber, one summary of tomorrow', async () => {
    const { barber, customer } = await booked(at(12, '10:00'));
    await customer.api.requestAppointment({
      serviceId: barber.serviceId,
      startAt: at(12, '09:00'),
    });
    expect(await noticesAt(at(11, '17:59'), barber, 'summary')).toEqual([]);
    expect(await noticesAt(at(11, '18:00'), barber, 'summary')).toMatchObject([
      {
        title: '2 appointments tomorrow',
        body: expect.stringMatching(/Jan 12, 9:00/),
      },
    ]);
    expect(await noticesAt(at(12, '18:00'), barber, 'summary')).toHaveLength(1);
  });
});

test.each([
  ['US', /Tue, Jan 12, 3:00.PM UTC/],
  ['GB', /Tue,? 12 Jan, 15:00 UTC/],
])('a notice writes its time as shops in %s do', async (country, time) => {
  const { api, serviceId } = await world.shop({ country });
  const customer = await world.customer();
  await customer.api.requestAppointment({
    serviceId,
    startAt: at(12, '15:00'),
  });
  expect((await api.collectNotices({})).items).toMatchObject([
    { body: expect.stringMatching(time) },
  ]);
});
