import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { scratchPath } from '../program';

export async function query(url: string, text: string, values?: unknown[]) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Settings for a new database whose owner is no superuser, as on a managed PostgreSQL. */
export async function postgresInstall(
  serverUrl = process.env.TEST_POSTGRES_URL,
) {
  if (!serverUrl)
    throw new Error('Run these tests with `npm run test:postgres`');
  const name = `owner_${randomUUID().replaceAll('-', '')}`;
  await query(serverUrl, `create role ${name} login password '${name}'`);
  await query(serverUrl, `create database ${name} owner ${name}`);
  const url = Object.assign(new URL(name, serverUrl), {
    username: name,
    password: name,
  });
  return { DATABASE_URL: url.href, DATA_DIR: scratchPath('data') };
}
