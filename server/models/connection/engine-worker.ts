// The far end of `startEngineThread`.
import { parentPort, workerData } from 'node:worker_threads';
import { startDurable } from './durable-fs';
import { engineOver } from './engine';

const engine = engineOver(await startDurable(workerData));

parentPort?.on('message', async (request: Uint8Array | 'close') =>
  parentPort?.postMessage(
    await (request === 'close' ? engine.close() : engine.exchange(request)),
  ),
);
parentPort?.postMessage('ready');
