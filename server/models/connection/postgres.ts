import { Socket } from 'node:net';
import pg from 'pg';
import { databaseOver, type Database } from '../database';

export const APPLICATION_NAME = 'barbershop';

/** The query that meets a lost connection reports it, and the pool makes a new one. */
function outlive(): void {}

/** Statements that are sent at once leave in one system call, which is most of their cost. */
class BatchingSocket extends Socket {
  override uncork(): void {
    process.nextTick(() => super.uncork());
  }
}

export function postgresDatabase(connectionString: string): Database {
  const pool = new pg.Pool({
    connectionString,
    application_name: APPLICATION_NAME,
    pipeline: true,
    // Compiling a query takes longer than any of ours takes to run.
    onConnect: (client) => client.query('set jit = off'),
    stream: () => new BatchingSocket(),
    connectionTimeoutMillis: 10_000,
    // A connection holds its prepared statements, so it is worth keeping.
    idleTimeoutMillis: 0,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  pool
    .on('error', outlive)
    .on('connect', (client) => client.on('error', outlive));
  return databaseOver(pool);
}
