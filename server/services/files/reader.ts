import { join } from 'node:path';
import { refusalIn } from '@barbershop/core/contract/client';
import { phrase } from '@barbershop/core/language/phrase';
import { FILE_TOO_LARGE, LIMITS } from '@barbershop/core/limits';
import { Refusal, tooBusy } from '@barbershop/core/refusal';
import PQueue from 'p-queue';
import { Piscina } from 'piscina';
import { packageRoot } from '../../paths';
import type { Contents, Reading, Task } from './worker';

const MOST_WAITING = 8;
const TIME_LIMIT_MS = 10_000;

const thread = new Piscina({
  filename: join(packageRoot, 'dist/file-worker.js'),
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 30_000,
  resourceLimits: { maxOldGenerationSizeMb: 400 },
  execArgv: [],
});
const turns = new PQueue({ concurrency: 1 });

export async function readUpload(task: Task): Promise<Contents> {
  if (Buffer.byteLength(task.upload.data, 'base64') > LIMITS.importBytes)
    throw new Refusal(413, 'too_large', FILE_TOO_LARGE);
  if (turns.size >= MOST_WAITING) throw tooBusy();
  const reading: Reading = await turns
    .add(() => thread.run(task, { signal: AbortSignal.timeout(TIME_LIMIT_MS) }))
    .catch((error: NodeJS.ErrnoException) => {
      if (
        error.name !== 'AbortError' &&
        error.code !== 'ERR_WORKER_OUT_OF_MEMORY'
      )
        throw error;
      throw new Refusal(
        413,
        'too_large',
        phrase('This file takes too long to read. Split it into several'),
      );
    });
  if ('error' in reading) throw refusalIn(reading.status, reading);
  return reading;
}
