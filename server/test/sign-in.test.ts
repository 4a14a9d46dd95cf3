import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { refusal, startWorld } from './world';

const world = await startWorld();
const { nobody } = world;
const password = 'correct horse';

async function signedUp(chosen = password) {
  const email = `${randomUUID()}@example.com`;
  const { token, profile } = await nobody.signUp({
    email,
    password: chosen,
    fullName: 'Ada',
  });
  return { email, token, profile, api: world.as(token) };
}

test('an email is matched whatever its case and spaces', async () => {
  const { email, profile } = await signedUp();
  const typed = ` ${email.toUpperCase()} `;
  expect((await nobody.signIn({ email: typed, password })).profile).toEqual(
    profile,
  );
  expect(
    await refusal(nobody.signUp({ email: typed, password, fullName: 'Eve' })),
  ).toMatchObject({ status: 409, code: 'email_taken' });
});

test('a wrong password and an unknown address get the same answer', async () => {
  const { email } = await signedUp();
  const wrong = await refusal(
    nobody.signIn({ email, password: 'not the password' }),
  );
  expect(wrong.status).toBe(401);
  expect(
    await refusal(nobody.signIn({ email: 'unknown@example.com', password })),
  ).toEqual(wrong);
});

test('a password is 8 characters to 72 bytes, all of which count', async () => {
  expect((await refusal(signedUp('1234567'))).fields).toHaveProperty(
    'password',
  );
  expect((await refusal(signedUp('é'.repeat(37)))).fields).toHaveProperty(
    'password',
  );
  const { email } = await signedUp('a'.repeat(72));
  expect(
    (await refusal(nobody.signIn({ email, password: 'a'.repeat(73) }))).status,
  ).toBe(401);
});

test('ten wrong passwords lock out even the right one', async () => {
  const { email } = await signedUp();
  await Promise.all(
    Array.from({ length: 10 }, () =>
      refusal(nobody.signIn({ email, password: 'a guess' })),
    ),
  );
  expect(await refusal(nobody.signIn({ email, password }))).toMatchObject({
    status: 429,
    message: expect.stringMatching(/wrong passwords/),
  });
});

test('neither token nor password is stored', async () => {
  const { token } = await signedUp();
  const stored = JSON.stringify([
    await world.sql('select * from sessions'),
    await world.sql('select * from profiles'),
  ]);
  expect(stored).not.toContain(token);
  expect(stored).not.toContain(password);
});

test('signing out ends that sign-in only', async () => {
  const { email, api } = await signedUp();
  const other = world.as((await nobody.signIn({ email, password })).token);
  await api.signOut({});
  expect((await refusal(api.readProfile({}))).status).toBe(401);
  expect((await other.readProfile({})).email).toBe(email);
});

test('a token lasts until it has been idle for 30 days', async () => {
  const { api, id } = await world.customer();
  for (const day of ['2027-02-09', '2027-03-10']) {
    world.setClock(day);
    expect((await api.readProfile({})).id).toBe(id);
  }
  world.setClock('2027-04-10');
  expect((await refusal(api.readProfile({}))).status).toBe(401);
});

test('the role is chosen once', async () => {
  const { api, profile } = await signedUp();
  expect(profile.role).toBeNull();
  await api.chooseRole({ role: 'customer' });
  expect((await api.chooseRole({ role: 'customer' })).role).toBe('customer');
  expect((await refusal(api.chooseRole({ role: 'barber' }))).status).toBe(409);
  expect(
    (await api.editProfile({ role: 'barber', phone: '202.555.0100' } as object))
      .role,
  ).toBe('customer');
});
