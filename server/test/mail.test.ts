import { simpleParser } from 'mailparser';
import { createTransport } from 'nodemailer';
import { afterAll, expect, test, vi } from 'vitest';
import { sendDueReminders } from '../jobs/reminders';
import { sendQueuedMail } from '../services/mail/queue';
import { smtpOptionsOf } from '../services/mail/transport';
import { startMailbox } from './mailbox';
import { codeOf, teamShop } from './team-world';
import { at, startWorld } from './world';

const mailbox = await startMailbox({ secure: true });
const world = await startWorld({ smtpUrl: mailbox.smtpUrl });
afterAll(mailbox.close);

/** A barber with one notice, made at 08:00. */
async function barberWithNotice({
  confirmed = true,
  customerName = 'Cam Customer',
} = {}) {
  const barber = await world.shop();
  await world.sql('update profiles set email_confirmed = $1 where id = $2', [
    confirmed,
    barber.id,
  ]);
  const { api } = await world.customer(customerName);
  const { id } = await api.requestAppointment({
    serviceId: barber.serviceId,
    startAt: at(12, '09:00'),
  });
  return {
    ...barber,
    appointmentId: id,
    mail: () => mailbox.mailTo(barber.email),
  };
}

async function runAt(time: string) {
  world.setClock(at(11, time));
  await Promise.all([
    sendQueuedMail(world.backend),
    sendQueuedMail(world.backend),
  ]);
}

test('a notice that is not collected within 2 minutes is mailed once', async () => {
  const [barber, other] = [await barberWithNotice(), await barberWithNotice()];
  await runAt('08:01:59');
  expect(barber.mail()).toEqual([]);
  await runAt('08:02');
  await runAt('08:03');
  expect([barber.mail().length, other.mail().length]).toEqual([1, 1]);
  const unwrapped = barber.mail()[0].replaceAll('=\r\n', '');
  expect(unwrapped).toContain(
    'Subject: Update: Cam Customer requested an appointment',
  );
  expect(unwrapped).toContain(
    `https://barbershop.example/appointments/${barber.appointmentId}`,
  );
});

test('nothing is mailed once collected, to an unconfirmed address, or with mail turned off', async () => {
  const collected = await barberWithNotice();
  await collected.api.collectNotices({});
  const unconfirmed = await barberWithNotice({ confirmed: false });
  const optedOut = await barberWithNotice();
  await optedOut.api.editProfile({ notifyByEmail: false });
  const waiting = await barberWithNotice();
  await runAt('08:05');
  expect(
    [collected, unconfirmed, optedOut, waiting].map(
      ({ mail }) => mail().length,
    ),
  ).toEqual([0, 0, 0, 1]);
});

test.each(['refusing', 'hangingUp'] as const)(
  'a mail that meets a server %s is sent on a later run',
  async (mood) => {
    const barber = await barberWithNotice();
    mailbox.state[mood] = true;
    await runAt('08:05');
    mailbox.state[mood] = false;
    expect(barber.mail()).toEqual([]);
    await runAt('08:06');
    expect(barber.mail()).toHaveLength(1);
  },
);

test('a name stays text in a mail', async () => {
  const barber = await barberWithNotice({
    customerName: '<b>Eve</b>\r\nBcc: eve@example.com',
  });
  await runAt('08:05');
  const [headers] = barber.mail()[0].split('\r\n\r\n');
  expect(headers).toContain('Content-Type: text/plain');
  expect(headers).not.toMatch(/^Bcc:/m);
  expect(mailbox.mailTo('eve@example.com')).toEqual([]);
});

test('a slow server gets each mail once', async () => {
  const barber = await barberWithNotice();
  let release = () => {};
  mailbox.state.stall = new Promise<void>((resolve) => (release = resolve));
  world.setClock(at(11, '08:05'));
  const slow = sendQueuedMail(world.backend);
  await vi.waitFor(() => expect(mailbox.state.stalled).toBe(1), 30_000);
  await runAt('08:05:20');
  mailbox.state.stall = null;
  release();
  await slow;
  await runAt('08:10');
  expect(barber.mail()).toHaveLength(1);
});

test('a poll that reports what it shows leaves the rest to be mailed', async () => {
  const [hidden, visible] = [
    await barberWithNotice(),
    await barberWithNotice(),
  ];
  await hidden.api.collectNotices({ reportsShown: 'true' });
  const [{ id }] = (await visible.api.collectNotices({ reportsShown: 'true' }))
    .items;
  await visible.api.markNoticesShown({ upTo: id });
  await runAt('08:05');
  expect([hidden.mail().length, visible.mail().length]).toEqual([1, 0]);
});

test('many moves are one mail, and an address gets at most 12 in an hour', async () => {
  const shop = await teamShop(world);
  const email = 'moved@example.org';
  const { id } = await shop.book(at(20, '09:00'), {
    guest: { fullName: 'Gus', email },
  });
  for (let minute = 10; minute < 40; minute++) {
    await shop.api.moveAppointment({
      appointmentId: id,
      startAt: at(20, `10:${minute}`),
    });
    if (minute >= 25) await runAt(`08:${minute}`);
  }
  expect(mailbox.mailTo(email)).toHaveLength(12);
  await runAt('09:26');
  expect((await simpleParser(mailbox.mailTo(email)[12])).text).toMatch(
    /to Wed, Jan 20, 10:39/,
  );
});

test('a reminder that waits in the queue is left out once the visit is cancelled', async () => {
  const shop = await teamShop(world);
  const email = 'reminded@example.org';
  const { id } = await shop.book(at(12, '09:00'), {
    guest: { fullName: 'Gus', email },
  });
  await runAt('09:00');
  await sendDueReminders(world.backend);
  mailbox.state.refusing = true;
  await runAt('09:05');
  mailbox.state.refusing = false;
  await shop.api.setAppointmentStatus({
    appointmentId: id,
    status: 'cancelled',
  });
  await runAt('09:10');
  const mails = await Promise.all(
    mailbox.mailTo(email).map((raw) => simpleParser(raw)),
  );
  expect(mails.map(({ subject }) => subject)).toEqual([
    'Update: Corner Cuts booked you in',
    'Update: Corner Cuts cancelled your appointment',
  ]);
});

test('a visitor is mailed once confirmed, with a link, a calendar file and a one-click way to stop', async () => {
  const { api, shopId, serviceId } = await teamShop(world);
  const email = 'visitor@example.org';
  const { appointment } = await world.nobody.bookAsVisitor({
    shopId,
    serviceId,
    startAt: at(14, '10:00'),
    fullName: 'Val',
    phone: '2025550100',
    email,
  });
  await runAt('08:05');
  expect(mailbox.mailTo(email)).toEqual([]);
  await api.setAppointmentStatus({
    appointmentId: appointment.id,
    status: 'confirmed',
  });
  await runAt('08:06');
  const mail = await simpleParser(mailbox.mailTo(email)[0]);
  expect(String(mail.attachments[0].content)).toContain(
    `UID:${appointment.id}`,
  );
  expect(
    (await world.as(/\/g#(\S+)/.exec(mail.text)![1]).listAppointments({}))
      .items,
  ).toHaveLength(1);

  const url = mail.headers
    .get('list')
    .unsubscribe.url.replace('https://barbershop.example', world.origin);
  expect(
    (
      await fetch(url, {
        method: 'POST',
        body: new URLSearchParams({ 'List-Unsubscribe': 'One-Click' }),
      })
    ).status,
  ).toBe(204);
  await api.setAppointmentStatus({
    appointmentId: appointment.id,
    status: 'cancelled',
  });
  await runAt('08:10');
  expect(mailbox.mailTo(email)).toHaveLength(1);
});

test('links that could not be sent do not count', async () => {
  const email = 'unlucky@example.org';
  mailbox.state.hangingUp = true;
  for (let tries = 0; tries < 6; tries++)
    expect(await codeOf(world.nobody.sendSignInLink({ email }))).toBe(
      'mail_failed',
    );
  mailbox.state.hangingUp = false;
  await world.nobody.sendSignInLink({ email });
  await runAt('08:10');
  expect(mailbox.mailTo(email)).toHaveLength(1);
});

test('a login meant for another host is not sent to a server that offers no STARTTLS', async () => {
  const plain = await startMailbox();
  const { requireTLS } = smtpOptionsOf('smtp://shop:secret@mail.example.com');
  await expect(
    createTransport({ url: plain.smtpUrl, requireTLS }).verify(),
  ).rejects.toMatchObject({ code: 'ETLS' });
  await plain.close();
});
