import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import {
  CALL_NAMES,
  type ApiClient,
  type CallName,
} from '@barbershop/core/contract';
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
  else resolve(json && JSON.parse(json));
});

export function ask(command: string, ...args: unknown[]): Promise<any> {
  return new Promise((resolve, reject) => {
    waiting.set(++lastId, { resolve, reject });
    worker.postMessage({ id: lastId, command, args });
  });
}

export function clientOver(
  send: (name: CallName, input: unknown) => Promise<unknown>,
) {
  return Object.fromEntries(
    CALL_NAMES.map((name) => [name, (input: unknown) => send(name, input)]),
  ) as unknown as ApiClient;
}

/** Another device's client, which this one's network troubles do not touch. */
export function clientFor(token?: string) {
  return clientOver((name, input) => ask('call', name, input, token));
}

export async function stopBackend() {
  await ask('close');
  await worker.terminate();
}
