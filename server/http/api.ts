import { promisify } from 'node:util';
import { CALL_NAMES, contract, type CallName } from '@barbershop/core/contract';
import { API_ROOT, file, type Call } from '@barbershop/core/contract/call';
import { LIMITS } from '@barbershop/core/limits';
import { Refusal } from '@barbershop/core/refusal';
import express, { type Express, type RequestHandler } from 'express';
import type * as z from 'zod';
import type { Backend } from '../backend';
import { dispatch } from '../routes/dispatch';

const readJson = promisify(express.json({ limit: '512kb' }));
const readPhotoJson = promisify(
  express.json({ limit: LIMITS.photoBytes * 1.5 }),
);

function answering(backend: Backend, name: CallName): RequestHandler {
  const call: Call = contract[name];
  const readBody = 'base64' in call.input.shape ? readPhotoJson : readJson;
  return async (request, response) => {
    const result = await dispatch(backend, name, {
      token: /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1],
      address: request.ip ?? '',
      async readInput() {
        if (call.method === 'GET')
          return { ...request.query, ...request.params };
        await readBody(request, response);
        if (Array.isArray(request.body))
          throw new Refusal(
            400,
            'unreadable',
            'The body must be a JSON object',
          );
        return { ...request.body, ...request.params };
      },
      hangUp() {
        const left = new AbortController();
        response.once('close', () => left.abort());
        return left.signal;
      },
    });
    if (result === undefined) {
      response.status(204).end();
    } else if (call.output === file) {
      const { contentType, bytes } = result as z.infer<typeof file>;
      response
        .type(contentType)
        .set('Cache-Control', 'private, max-age=31536000, immutable')
        .end(bytes);
    } else {
      response.json(result);
    }
  };
}

export function bindContract(app: Express, backend: Backend): void {
  for (const name of CALL_NAMES) {
    const { method, path } = contract[name];
    app[method.toLowerCase() as Lowercase<typeof method>](
      API_ROOT + path,
      answering(backend, name),
    );
  }
}
