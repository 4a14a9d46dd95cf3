import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { tooBusy } from '@barbershop/core/refusal';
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

/** About five seconds of work for each thread. */
const MOST_WAITING = 50 * workers.maxThreads;

async function run<Result>(name: string, task: unknown): Promise<Result> {
  if (workers.queueSize >= MOST_WAITING) throw tooBusy();
  return workers.run(task, { name });
}

export function hashPassword(password: string): Promise<string> {
  return run('hash', password);
}

export function passwordMatches(
  password: string,
  hash: string | null,
): Promise<boolean> {
  return run('matches', { password, hash });
}
