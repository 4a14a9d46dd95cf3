import { setMaxListeners } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { Backend } from '../backend';
import { assertRoom } from '../models/database-errors';
import { logFailure } from '../services/log';
import type { Job } from './index';

const FIRST_RUN_MS = 2000;
const RETRY_MS = 60_000;

/** Runs each job soon and then regularly. The result stops them, and waits for those under way. */
export function scheduleJobs(
  backend: Backend,
  jobs: Record<string, Job>,
  firstRunMs = FIRST_RUN_MS,
): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  setMaxListeners(0, signal);
  const rested = (ms: number): Promise<boolean> =>
    setTimeout(ms, true, { signal }).catch(() => false);

  async function repeat(name: string, job: Job): Promise<void> {
    for (let pause = firstRunMs; await rested(pause);) {
      try {
        assertRoom(backend.database);
        await job.run(backend, signal);
        pause = job.everyMs;
      } catch (error) {
        if (!signal.aborted) logFailure(`The ${name} job`, error);
        pause = Math.min(job.everyMs, RETRY_MS);
      }
    }
  }

  const loops = Object.entries(jobs).map(([name, job]) => repeat(name, job));
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
