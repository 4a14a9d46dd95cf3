import { once } from 'node:events';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { packageRoot } from '../../paths';
import type { Engine } from './engine';

/** What the database held in memory is gone with its thread, so only a new start recovers. */
function exitOnPanic(): never {
  console.error(
    'The database cannot write to DATA_DIR. Check that its disk is not full, then start again. Nothing that was saved is lost.',
  );
  process.exit(1);
}

/** Runs the database in `folder` on a core of its own, so that calls are read and answered while it works. */
export async function startEngineThread(folder: string): Promise<Engine> {
  const thread = new Worker(join(packageRoot, 'dist/engine-worker.js'), {
    workerData: folder,
    resourceLimits: { maxYoungGenerationSizeMb: 4 },
    execArgv: [],
  }).on('exit', exitOnPanic);
  await once(thread, 'message').catch((error: unknown) => {
    thread.off('exit', exitOnPanic);
    throw error;
  });

  const waiting: ((answer: Uint8Array) => void)[] = [];
  thread.on('message', (answer: Uint8Array) => waiting.shift()?.(answer));
  const ask = (request: Uint8Array | 'close'): Promise<Uint8Array> =>
    new Promise((resolve) => {
      waiting.push(resolve);
      thread.postMessage(request);
    });
  return {
    exchange: ask,
    async close() {
      await ask('close');
      await thread.off('exit', exitOnPanic).terminate();
    },
  };
}
