import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { clientOver } from '@barbershop/core/contract/client';
import { Refusal } from '@barbershop/core/refusal';

// Started on import, so that the database opens while Jest is still reading the app.
const worker = new Worker(join(__dirname, 'backend-worker.mjs'));
const waiting = new Map<number, { resolve: Function; reject: Function }>();
let lastId = 0;

worker.on('message', ({ id, json, error }) => {
  const { resolve, reject } = waiting.get(id)!;
  waiting.delete(id);
  if (error)
    reject(
      new Refusal(
        error.status,
        error.code,
        error.message,
        error.fields && { ...error.fields },
      ),
    );
  else
    resolve(
      json &&
        JSON.parse(json, (_, value) =>
          value?.type === 'Buffer' ? Uint8Array.from(value.data) : value,
        ),
    );
});

export function ask(command: string, ...args: unknown[]): Promise<any> {
  return new Promise((resolve, reject) => {
    waiting.set(++lastId, { resolve, reject });
    worker.postMessage({ id: lastId, command, args });
  });
}

/** Another device's client, which this one's network troubles do not touch. */
export function clientFor(token?: string) {
  return clientOver((name, input) => ask('call', name, input, token));
}

export async function stopBackend() {
  await ask('close');
  await worker.terminate();
}
