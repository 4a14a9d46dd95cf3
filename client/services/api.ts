import type { ApiClient } from '@barbershop/core/contract';
import { API_ROOT } from '@barbershop/core/contract/call';
import {
  clientOver,
  refusalIn,
  requestFor,
  type ErrorBody,
} from '@barbershop/core/contract/client';
import { Refusal } from '@barbershop/core/refusal';
import { AxiosError, create } from 'axios';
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
      ? new Refusal(413, 'too_large', 'This is too large for the server')
      : new Refusal(
          503,
          'unavailable',
          'The server is not available right now',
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
    const response = await http
      .request({
        method,
        url: path,
        params: query,
        data: body,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        // A long poll is silent for its `wait` by design.
        timeout: TIME_OUT_MS + Number(input.wait ?? 0) * 1000,
        signal,
      })
      .catch((error: Failure) => {
        throw refusalOf(error);
      });
    return response.data === '' ? undefined : response.data;
  });
}
