import { once } from 'node:events';
import { statSync } from 'node:fs';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { inDatabase } from '../full-book';
import { barbershop, morningIn, scratchPath, startServer } from '../program';
import { PASSWORD } from '../seeding';

const settings = { DATA_DIR: scratchPath('deep/data') };

test('--help names every command', async () => {
  const { status, output } = await barbershop(['--help'], {});
  expect(status).toBe(0);
  for (const command of [
    'serve',
    'backup',
    'restore',
    'import-streets',
    'set-role',
  ]) {
    expect(output).toMatch(new RegExp(`^  ${command} `, 'm'));
  }
});

test('a bad setting stops the start in one line', async () => {
  expect(await barbershop(['serve'], { ...settings, PORT: 'eighty' })).toEqual({
    status: 1,
    output: 'PORT must be a whole number from 0 to 65535.\n',
  });
});

test('it serves on loopback from a private directory that no second process may open', async () => {
  const server = await startServer(settings);
  expect(new URL(server.origin).hostname).toBe('127.0.0.1');
  expect(statSync(settings.DATA_DIR).mode & 0o777).toBe(0o700);
  const { email, token } = await server.customer();
  const setRole = ['set-role', email, 'barber'];
  for (const args of [
    ['serve'],
    ['backup', scratchPath('book.backup')],
    setRole,
  ]) {
    expect(await barbershop(args, settings)).toEqual({
      status: 1,
      output: expect.stringContaining('in use by another barbershop process'),
    });
  }
  expect(
    await barbershop(['serve'], {
      DATA_DIR: scratchPath('data'),
      PORT: new URL(server.origin).port,
    }),
  ).toEqual({
    status: 1,
    output: expect.stringMatching(/^Port \d+ is in use/),
  });
  await server.stop('SIGINT');

  expect(await barbershop(setRole, settings)).toMatchObject({ status: 0 });
  const again = await startServer(settings);
  expect(await again.as(token).readProfile({})).toMatchObject({
    role: 'barber',
  });
  await again.stop();
});

test('SIGTERM lets a running call finish, answers long polls and exits', async () => {
  const server = await startServer(settings);
  const { token } = await server.customer();
  // The server's 100 Continue shows that it has begun the call.
  async function begin(method: string, path: string) {
    const call = request(`${server.origin}/api/v1${path}`, {
      method,
      headers: { authorization: `Bearer ${token}`, expect: '100-continue' },
    });
    const answer = once(call, 'response').then(async ([response]) =>
      JSON.parse(await text(response)),
    );
    await once(call, 'continue');
    return { call, answer };
  }
  const poll = await begin('GET', '/me/notices?wait=60');
  poll.call.end();
  const edit = await begin('PATCH', '/me');

  const ended = server.stop();
  expect(await poll.answer).toMatchObject({ items: [] });
  edit.call.end(JSON.stringify({ fullName: 'Just In Time' }));
  expect(await edit.answer).toMatchObject({ fullName: 'Just In Time' });
  expect(await ended).toMatchObject({ status: 0 });
});

test('links start with PUBLIC_URL, whatever host the caller names', async () => {
  const server = await startServer({
    ...settings,
    PUBLIC_URL: 'https://book.example/',
    TRUST_PROXY: '1',
  });
  const { shopId, token } = await server.shop();
  const call = request(`${server.origin}/api/v1/shops/${shopId}/invites`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      host: 'other.example',
      'x-forwarded-host': 'other.example',
    },
  });
  const [response] = await once(call.end(), 'response');
  expect(JSON.parse(await text(response)).url).toMatch(
    /^https:\/\/book\.example\/\w/,
  );
  await server.stop();
});

test('the log names a failure, and nothing of the people involved', async () => {
  const broken = { DATA_DIR: scratchPath('data') };
  await inDatabase(broken, ({ pool }) =>
    pool.query(`
      create function fail() returns trigger language plpgsql as $$ begin raise 'Failing row: %', new; end $$;
      create trigger fail before insert on appointments for each row execute function fail()`),
  );
  const server = await startServer(broken);
  const { serviceId } = await server.shop();
  const { api, email, token } = await server.customer('Private Person');
  await api.discoverShops({ lat: 38.91234, lng: -77.04321 });
  await expect(
    server.as().signIn({ email, password: 'wrong secret' }),
  ).rejects.toMatchObject({ status: 401 });
  await expect(
    api.requestAppointment({
      serviceId,
      startAt: morningIn(2),
      note: 'Private note',
    }),
  ).rejects.toMatchObject({
    status: 500,
    message: 'Something went wrong on the server',
  });

  const { output } = await server.stop();
  const [, ...lines] = output.trim().split('\n');
  expect(lines.map((line) => JSON.parse(line))).toMatchObject([
    { msg: 'POST /api/v1/appointments failed', error: { code: 'P0001' } },
  ]);
  for (const secret of [
    email,
    token,
    PASSWORD,
    'wrong secret',
    'Private',
    '38.91',
    '77.04',
  ]) {
    expect(output).not.toContain(secret);
  }
});
