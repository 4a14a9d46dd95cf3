import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { startMailbox } from './mailbox';
import { linkIn } from './outbox';
import { PASSWORD } from './seeding';
import { at, refusal, startWorld } from './world';

const mailbox = await startMailbox();
const world = await startWorld({ smtpUrl: mailbox.smtpUrl });
const { nobody } = world;
afterAll(mailbox.close);

const newEmail = () => `${randomUUID()}@example.com`;

async function askForCode(email: string) {
  await nobody.sendSignInLink({ email });
  return linkIn(mailbox.mailTo(email), '/link').code;
}

async function signUp({ confirmed }: { confirmed: boolean }) {
  const email = newEmail();
  const { token } = await nobody.signUp({
    email,
    password: PASSWORD,
    fullName: 'Ana',
  });
  const { code } = await vi.waitFor(
    () => linkIn(mailbox.mailTo(email), '/confirm-email'),
    20_000,
  );
  if (confirmed) await nobody.confirmEmail({ code });
  return { email, code, api: world.as(token) };
}

describe('a sign-in link', () => {
  test('creates an account for a new address, and works once', async () => {
    const email = newEmail();
    const code = await askForCode(email);
    expect(mailbox.mailTo(email)[0]).toContain(
      `\r\nhttps://barbershop.example/link?code=${code}\r\n`,
    );
    expect(await nobody.redeemSignInLink({ code })).toMatchObject({
      passwordCleared: false,
      profile: {
        email,
        role: null,
        fullName: '',
        emailConfirmed: true,
        hasPassword: false,
      },
    });
    expect(await refusal(nobody.redeemSignInLink({ code }))).toMatchObject({
      status: 410,
    });
  });

  test('lets in one of several who use it together', async () => {
    const code = await askForCode(newEmail());
    const tries = await Promise.allSettled(
      [1, 2, 3].map(() => nobody.redeemSignInLink({ code })),
    );
    expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(
      1,
    );
  });

  test('lasts 15 minutes', async () => {
    const [early, late] = [
      await askForCode(newEmail()),
      await askForCode(newEmail()),
    ];
    world.setClock(at(11, '08:14:59'));
    await nobody.redeemSignInLink({ code: early });
    world.setClock(at(11, '08:15'));
    expect(
      await refusal(nobody.redeemSignInLink({ code: late })),
    ).toMatchObject({ code: 'link_expired' });
  });

  test('is stored hashed, and is not used up by fetching its page', async () => {
    const code = await askForCode(newEmail());
    expect(
      JSON.stringify(await world.sql('select * from mailed_codes')),
    ).not.toContain(code);
    await fetch(`${world.origin}/link?code=${code}`);
    expect((await nobody.redeemSignInLink({ code })).token).toBeTruthy();
  });

  test('takes an unconfirmed address back from whoever registered it', async () => {
    const squatter = await signUp({ confirmed: false });
    const { email } = squatter;
    const owner = await nobody.redeemSignInLink({
      code: await askForCode(email),
    });
    expect(owner).toMatchObject({
      passwordCleared: true,
      profile: { hasPassword: false, emailConfirmed: true },
    });
    expect((await refusal(squatter.api.readProfile({}))).status).toBe(401);
    expect(
      (await refusal(nobody.signIn({ email, password: PASSWORD }))).status,
    ).toBe(401);
  });

  test('replaces a forgotten password, for an hour', async () => {
    const { email, api } = await signUp({ confirmed: true });
    const { token, passwordCleared } = await nobody.redeemSignInLink({
      code: await askForCode(email),
    });
    expect(passwordCleared).toBe(false);
    await api.readProfile({});
    await world.as(token).setPassword({ password: 'a new password' });
    await nobody.signIn({ email, password: 'a new password' });

    world.setClock(at(11, '09:00'));
    const { fields } = await refusal(
      world.as(token).setPassword({ password: 'yet another' }),
    );
    expect(fields).toEqual({ currentPassword: 'Enter your current password' });
  });

  test('cannot be used to flood an address', async () => {
    const email = newEmail();
    for (let sent = 0; sent < 5; sent++) await nobody.sendSignInLink({ email });
    expect((await refusal(nobody.sendSignInLink({ email }))).status).toBe(429);
    expect(mailbox.mailTo(email)).toHaveLength(5);
  });

  test('says so when the mail server turns it down', async () => {
    mailbox.state.refusing = true;
    const refused = await refusal(nobody.sendSignInLink({ email: newEmail() }));
    mailbox.state.refusing = false;
    expect(refused).toMatchObject({ status: 503, code: 'mail_failed' });
  });
});

describe('the mail sent at sign-up', () => {
  test('confirms the address, leaves the password alone and signs nobody in', async () => {
    const { email, code, api } = await signUp({ confirmed: false });
    expect((await refusal(nobody.redeemSignInLink({ code }))).status).toBe(410);
    await nobody.confirmEmail({ code });
    expect((await api.readProfile({})).emailConfirmed).toBe(true);
    await nobody.signIn({ email, password: PASSWORD });
  });

  test('can be asked for again', async () => {
    const { email, api } = await signUp({ confirmed: false });
    await api.resendConfirmation({});
    expect(mailbox.mailTo(email)).toHaveLength(2);
  });
});

test('changing a password needs the current one, and ends other sign-ins', async () => {
  const { email, api } = await signUp({ confirmed: false });
  const elsewhere = world.as(
    (await nobody.signIn({ email, password: PASSWORD })).token,
  );
  const password = 'a new password';
  const { fields } = await refusal(
    api.setPassword({ password, currentPassword: 'a guess' }),
  );
  expect(fields).toEqual({
    currentPassword: 'This is not your current password',
  });

  await api.setPassword({ password, currentPassword: PASSWORD });
  await api.readProfile({});
  expect((await refusal(elsewhere.readProfile({}))).status).toBe(401);
  await nobody.signIn({ email, password });
});
