import { type ApiClient, contract } from '@barbershop/core/contract';
import { API_ROOT, file } from '@barbershop/core/contract/call';
import {
  clientOver,
  type ErrorBody,
  refusalIn,
  requestFor,
} from '@barbershop/core/contract/client';
import { Refusal } from '@barbershop/core/refusal';
import { t } from '@lingui/core/macro';
import { AxiosError, create } from 'axios';
import { language } from '@/services/device/language';
import { timedOut, unreachable } from './failures';
import { SERVER_ADDRESS } from './server-address';

const TIME_OUT_MS = 15_000;

type Failure = AxiosError<Partial<ErrorBody> | null>;

const http = create({
  baseURL: SERVER_ADDRESS + API_ROOT,
  transitional: { clarifyTimeoutError: true },
});

function refusalOf({ code, response }: Failure): Refusal {
  if (!response)
    return code === AxiosError.ETIMEDOUT ? timedOut() : unreachable();
  const error = response.data?.error;
  // Without our error body, the answer came from a proxy in front of the server.
  if (!error?.code) {
    return response.status === 413
      ? new Refusal(413, 'too_large', t`This is too large for the server`)
      : new Refusal(
          503,
          'unavailable',
          t`The server is not available right now`,
        );
  }
  return refusalIn(response.status, { error });
}

/** The contract's calls over HTTP, as the holder of `token`. */
export function apiClient(
  token: string | null,
  signal?: AbortSignal,
): ApiClient {
  return clientOver(async (name, input) => {
    const { method, path, query, body } = requestFor(name, input);
    const isFile = contract[name].output === file;
    const response = await http
      .request({
        method,
        url: path,
        params: query,
        data: body,
        headers: {
          'Accept-Language': language.get(),
          ...(token && { Authorization: `Bearer ${token}` }),
        },
        // A long poll is silent for its `wait` by design.
        timeout: TIME_OUT_MS + Number(input.wait ?? 0) * 1000,
        signal,
        responseType: isFile ? 'arraybuffer' : undefined,
      })
      .catch((error: Failure) => {
        throw refusalOf(error);
      });
    if (isFile)
      return {
        contentType: response.headers['content-type'],
        bytes: new Uint8Array(response.data),
      };
    return response.data === '' ? undefined : response.data;
  });
}
