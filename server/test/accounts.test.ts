import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { linkMailedTo, outbox } from './outbox';
import { at, PASSWORD } from './seeding';
import { codeOf, teamShop } from './team-world';
import { refusal, startWorld } from './world';

const world = await startWorld();
const { dataDir } = world.backend.settings;
const password = PASSWORD;

async function signUp() {
  const details = {
    email: `${randomUUID()}@example.com`,
    password,
    fullName: 'Sam',
    id: randomUUID(),
  };
  const { token, profile } = await world.nobody.signUp(details);
  return { details, token, ...profile, api: world.as(token) };
}
const confirm = (email: string) =>
  world.nobody.confirmEmail(linkMailedTo(dataDir, email, '/confirm-email'));

test('a sign-up, a change of password and a deletion can each be sent again', async () => {
  const { api, id, details } = await signUp();
  expect((await world.nobody.signUp(details)).profile.id).toBe(id);
  expect(
    await codeOf(
      world.nobody.signUp({ ...details, password: 'another guess' }),
    ),
  ).toBe('email_taken');
  const change = {
    id: randomUUID(),
    password: 'a new password',
    currentPassword: password,
  };
  expect(await api.setPassword(change)).toEqual(await api.setPassword(change));
  await api.deleteAccount({});
  expect(await codeOf(api.deleteAccount({}))).toBe('account_deleted');
  expect(
    (await world.nobody.signUp({ ...details, id: undefined })).profile.id,
  ).not.toBe(id);
});

test('an unconfirmed address changes at once, and ends its links', async () => {
  const { api, email } = await signUp();
  expect(
    await codeOf(api.changeEmail({ email: `new.${email}`, password: 'wrong' })),
  ).toBe('invalid');
  expect(
    (await api.changeEmail({ email: `new.${email}`, password })).email,
  ).toBe(`new.${email}`);
  expect(await codeOf(confirm(`To: ${email}`))).toBe('link_expired');
});

test('a confirmed address changes when the new one is confirmed, and the old one is told', async () => {
  const { api, email } = await signUp();
  const next = `${randomUUID()}@example.org`;
  await confirm(email);
  await confirm(email);
  expect(await api.changeEmail({ email: next, password })).toMatchObject({
    email,
    pendingEmail: next,
  });
  await confirm(next);
  expect(await api.readProfile({})).toMatchObject({
    email: next,
    pendingEmail: null,
    emailConfirmed: true,
  });
  expect(outbox(dataDir).findLast((mail) => mail.includes(email))).toContain(
    'Your email address was changed',
  );
});

test('a new password ends a pending change and the feed', async () => {
  const { api, email } = await signUp();
  await api.chooseRole({ role: 'customer' });
  await confirm(email);
  await api.startCalendarFeed({});
  await api.changeEmail({ email: 'thief@example.org', password });
  expect(
    await api.setPassword({
      password: 'a new password',
      currentPassword: password,
    }),
  ).toMatchObject({ pendingEmail: null, hasCalendarFeed: false });
  expect(await codeOf(confirm('thief@example.org'))).toBe('link_expired');
});

test('a sign-in link names its account, and says when it made one', async () => {
  await world.nobody.sendSignInLink({ email: 'fresh@example.org' });
  const link = {
    ...linkMailedTo(dataDir, 'fresh@example.org', '/link'),
    id: randomUUID(),
  };
  expect(await world.nobody.previewSignInLink(link)).toEqual({
    email: 'fresh@example.org',
    isNew: true,
  });
  await world.nobody.redeemSignInLink(link);
  expect((await world.nobody.redeemSignInLink(link)).created).toBe(true);
  expect(await codeOf(world.nobody.redeemSignInLink({ code: link.code }))).toBe(
    'link_expired',
  );
});

test("confirmations count toward a network's mail limit", async () => {
  const address = '203.0.113.7';
  const { signUp } = world.as(undefined, { 'x-forwarded-for': address });
  for (let sent = 1; sent < 200; sent++)
    await world.backend.limits.linksByAddress.spend(address);
  for (const name of ['stranger1', 'stranger2'])
    await signUp({ email: `${name}@example.org`, password, fullName: name });
  expect(
    outbox(dataDir).filter((mail) => mail.includes('stranger')),
  ).toHaveLength(1);
});

test("one's own data leaves out the barber's private notes", async () => {
  const shop = await teamShop(world);
  const cam = await shop.client();
  await shop.complete(await shop.book(at(8, '10:00'), cam.link));
  await shop.api.editCustomer({ ...cam.link, notes: 'Talks a lot' });
  const data = await cam.api.exportOwnData({});
  expect(data).toMatchObject({
    appointments: [{ status: 'completed' }],
    points: [{ balance: 10, history: [{ delta: 10 }] }],
  });
  expect(JSON.stringify(data)).not.toContain('Talks');
});

test('two callers at once each get their own language, and a notice follows its reader', async () => {
  const shop = await teamShop(world);
  const cam = await shop.client();
  await shop.book(at(12, '15:00'), cam.link);
  const refusals = await Promise.all(
    ['pt-BR', 'en', 'pt'].map((tag) =>
      refusal(
        world.as(cam.token, { 'accept-language': tag }).requestAppointment({
          serviceId: shop.serviceId,
          startAt: at(12, '15:00'),
        }),
      ),
    ),
  );
  expect(refusals.map(({ message }) => /horário/.test(message))).toEqual([
    true,
    false,
    true,
  ]);
  await cam.api.editProfile({ language: 'pt-BR' });
  expect(await cam.news()).toMatchObject([
    {
      title: expect.stringContaining('agendou'),
      body: expect.stringContaining('15:00'),
    },
  ]);
});

test('a call that was given up on cannot arrive late', async () => {
  const { book } = await teamShop(world);
  const [made, lost] = [randomUUID(), randomUUID()];
  await book(at(12, '10:00'), { id: made });
  expect([
    await world.nobody.settleCall({ callId: made }),
    await world.nobody.settleCall({ callId: lost }),
  ]).toEqual([{ wentThrough: true }, { wentThrough: false }]);
  expect(await codeOf(book(at(12, '11:00'), { id: lost }))).toBe('id_reused');
});
