// Runs the server's tests on a real PostgreSQL that lasts only as long as they do.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres } from './postgres-server';

const postgres = await startPostgres({ fsync: 'off', max_connections: '300' });
const vitest = spawn(
  process.execPath,
  [
    'node_modules/vitest/vitest.mjs',
    'run',
    '--project=server',
    '--project=postgres',
    ...process.argv.slice(2),
  ],
  {
    stdio: 'inherit',
    env: { ...process.env, TEST_POSTGRES_URL: postgres.url },
  },
);
for (const signal of ['SIGINT', 'SIGTERM'] as const)
  process.on(signal, () => vitest.kill(signal));
const [status] = (await once(vitest, 'exit')) as [number | null];
await postgres.remove();
process.exitCode = status ?? 1;
