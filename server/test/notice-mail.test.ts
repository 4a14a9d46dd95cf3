import { afterAll, expect, test } from 'vitest';
import { mailUncollectedNotices } from '../jobs/notice-mail';
import { startMailbox } from './mailbox';
import { at, startWorld } from './world';

const mailbox = await startMailbox();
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
    mailUncollectedNotices(world.backend),
    mailUncollectedNotices(world.backend),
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
  expect(unwrapped).toContain('Subject: Cam Customer requested an appointment');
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

test('a mail that the server puts off is sent on a later run', async () => {
  const barber = await barberWithNotice();
  mailbox.state.refusing = true;
  await runAt('08:05');
  mailbox.state.refusing = false;
  expect(barber.mail()).toEqual([]);
  await runAt('08:06');
  expect(barber.mail()).toHaveLength(1);
});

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
