import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import type { Backend } from '../backend';
import { scheduleJobs } from '../jobs/schedule';
import { logFailure } from '../services/log';

vi.mock('../services/log');
const backend = { database: { hasRoom: () => true } } as Backend;

test('a slow job never overlaps itself, and a failed one is logged and run again', async () => {
  const events: string[] = [];
  const failure = new Error('Once');
  async function run() {
    events.push('start');
    for (let turn = 0; turn < 1000; turn++) await setImmediate();
    if (events.push('end') === 2) throw failure;
  }
  const stop = scheduleJobs(backend, { slow: { everyMs: 1, run } }, 0);
  await vi.waitFor(() => expect(events.length).toBeGreaterThan(5), 60_000);
  await stop();
  expect(events.join()).toMatch(/^(start,end,)+start,end$/);
  expect(logFailure).toHaveBeenCalledExactlyOnceWith('The slow job', failure);
});

test('a daily job runs soon after the start, and stopping waits for it', async () => {
  const run = vi.fn((_: Backend, stopping: AbortSignal) =>
    once(stopping, 'abort').then(() => setImmediate()),
  );
  const stop = scheduleJobs(
    backend,
    { daily: { everyMs: 86_400_000, run } },
    0,
  );
  await vi.waitFor(() => expect(run).toHaveBeenCalled(), 60_000);
  await stop();
  expect(run).toHaveResolvedTimes(1);
});
