import { CALL_NAMES, contract, type CallName } from '@barbershop/core/contract';
import { API_ROOT, file, type Call } from '@barbershop/core/contract/call';
import type { Express, RequestHandler } from 'express';
import type * as z from 'zod';
import type { Backend } from '../backend';
import { dispatch, type Envelope } from '../routes/dispatch';
import { answerBytes, answerJson, answerNothing, FOR_GOOD } from './answer';
import { bodyReader } from './body';
import { languageOf } from './language';
import { recentAnswers } from './recent-answers';

function answering(
  backend: Backend,
  name: CallName,
  reuse: Envelope['reuse'],
): RequestHandler {
  const call: Call = contract[name];
  const readBody = bodyReader(call);
  return async (request, response) => {
    const result = await dispatch(backend, name, {
      token: /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1],
      address: request.ip ?? '',
      language: languageOf(request),
      readInput: () =>
        call.method === 'GET'
          ? { ...request.query, ...request.params }
          : readBody(request, response).then((body) => ({
              ...body,
              ...request.params,
            })),
      reuse,
      hangUp() {
        if (response.closed) return AbortSignal.abort();
        const left = new AbortController();
        response.once('close', () => left.abort());
        return left.signal;
      },
    });
    if (result === undefined) {
      answerNothing(response);
    } else if (call.output === file) {
      const { contentType, bytes, fileName, immutable } = result as z.infer<
        typeof file
      >;
      if (fileName) response.attachment(fileName);
      answerBytes(response, 200, bytes, {
        'Content-Type': contentType,
        ...(immutable && { 'Cache-Control': `private, ${FOR_GOOD}` }),
      });
    } else {
      answerJson(response, 200, result);
    }
  };
}

export function bindContract(app: Express, backend: Backend): void {
  const reuse = recentAnswers();
  for (const name of CALL_NAMES) {
    const { method, path } = contract[name];
    app[method.toLowerCase() as Lowercase<typeof method>](
      API_ROOT + path,
      answering(backend, name, reuse),
    );
  }
}
