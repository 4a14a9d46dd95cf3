import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { appendFile, chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export interface PostgresServer {
  /** Of the superuser and the `postgres` database. */
  url: string;
  /** Stops the server and keeps its data. */
  stop(): Promise<void>;
  start(): Promise<void>;
  /** Stops the server and deletes its data. */
  remove(): Promise<void>;
}

function programFolder(): string {
  const debian = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS).map((version) =>
        join(DEBIAN_VERSIONS, version, 'bin'),
      )
    : [];
  const folder = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...debian.reverse(),
  ].find((each) => existsSync(join(each, 'initdb')));
  if (!folder)
    throw new Error('Install PostgreSQL 15 or later, with its initdb on PATH');
  return folder;
}

/** PostgreSQL refuses to run as root, so root runs it as nobody. */
async function unprivileged(): Promise<{ uid: number; gid: number } | null> {
  if (process.getuid?.() !== 0) return null;
  const id = async (flag: string): Promise<number> =>
    Number((await run('id', [flag, 'nobody'])).stdout);
  return { uid: await id('-u'), gid: await id('-g') };
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A throwaway PostgreSQL on loopback. It is durable unless `settings` turn that off. */
export async function startPostgres(
  settings: Record<string, string> = {},
): Promise<PostgresServer> {
  const programs = programFolder();
  const user = await unprivileged();
  const cwd = await mkdtemp(join(tmpdir(), 'barbershop-postgres-'));
  if (user) await chown(cwd, user.uid, user.gid);
  const program = async (name: string, args: string): Promise<void> => {
    await run(join(programs, name), ['-D', 'data', ...args.split(' ')], {
      cwd,
      ...user,
    });
  };

  const password = randomUUID();
  const port = await freePort();
  await writeFile(join(cwd, 'password'), password);
  if (user) await chown(join(cwd, 'password'), user.uid, user.gid);
  await program(
    'initdb',
    '-U postgres -A scram-sha-256 --pwfile=password -E UTF8 --locale=C --no-sync',
  );
  await appendFile(
    join(cwd, 'data/postgresql.conf'),
    Object.entries({
      listen_addresses: '127.0.0.1',
      port,
      unix_socket_directories: '',
      ...settings,
    })
      .map(([name, value]) => `${name} = '${value}'\n`)
      .join(''),
  );

  const start = (): Promise<void> => program('pg_ctl', 'start -l log');
  const stop = (): Promise<void> => program('pg_ctl', 'stop -m fast');
  await start();
  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      if (existsSync(join(cwd, 'data/postmaster.pid')))
        await program('pg_ctl', 'stop -m immediate');
      await rm(cwd, { recursive: true, force: true });
    },
  };
}
