import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { Piscina } from 'piscina';
import { packageRoot } from '../paths';

/** Hashing runs off the event loop, and leaves half the cores to everything else. */
const workers = new Piscina({
  filename: join(packageRoot, 'server/services/password-worker.js'),
  minThreads: 0,
  maxThreads: Math.min(4, Math.ceil(availableParallelism() / 2)),
  idleTimeout: 10_000,
  resourceLimits: { maxYoungGenerationSizeMb: 2 },
  execArgv: [],
});

export function hashPassword(password: string): Promise<string> {
  return workers.run(password, { name: 'hash' });
}

export function passwordMatches(
  password: string,
  hash: string | null,
): Promise<boolean> {
  return workers.run({ password, hash }, { name: 'matches' });
}
