import { Socket } from 'node:net';
import pg from 'pg';
import { databaseOver, type Database, type Patience } from '../database';

export const APPLICATION_NAME = 'barbershop';

/** The query that meets a lost connection reports it, and the pool makes a new one. */
function outlive(): void {}

/** Statements that are sent at once leave in one system call, which is most of their cost. */
class BatchingSocket extends Socket {
  override uncork(): void {
    process.nextTick(() => super.uncork());
  }
}

/** Without `patience` it waits for good, as an operator's long command must. */
export function postgresDatabase(
  connectionString: string,
  patience?: Patience,
): Database {
  const pool = new pg.Pool({
    connectionString,
    application_name: APPLICATION_NAME,
    pipeline: true,
    // Compiling a query takes longer than any of ours takes to run.
    onConnect: (client) =>
      client.query(`set jit = off;
        set lock_timeout = ${patience?.lock ?? 0};
        set statement_timeout = ${patience?.statement ?? 0};
        set idle_in_transaction_session_timeout = ${patience?.idleTransaction ?? 0}`),
    stream: () => new BatchingSocket(),
    connectionTimeoutMillis: patience?.connection ?? 10_000,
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
