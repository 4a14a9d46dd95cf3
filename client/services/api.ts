import {
  CALL_NAMES,
  contract,
  type ApiClient,
  type CallName,
} from '@barbershop/core/contract';
import {
  API_ROOT,
  pathParameters,
  type Call,
} from '@barbershop/core/contract/call';
import {
  Refusal,
  type FieldMessages,
  type RefusalStatus,
} from '@barbershop/core/refusal';
import { AxiosError, create } from 'axios';
import { timedOut, unreachable } from './failures';
import { SERVER_ADDRESS } from './server-address';

const TIME_OUT_MS = 15_000;

type Input = Record<string, unknown>;
interface ErrorBody {
  error?: { code: string; message: string; fields?: FieldMessages };
}

const http = create({
  baseURL: SERVER_ADDRESS + API_ROOT,
  transitional: { clarifyTimeoutError: true },
});

function refusalOf({ code, response }: AxiosError<ErrorBody | null>): Refusal {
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
  return new Refusal(
    response.status as RefusalStatus,
    error.code,
    error.message,
    error.fields,
  );
}

/** The contract's calls over HTTP, as the holder of `token`. */
export function apiClient(
  token: string | null,
  signal?: AbortSignal,
): ApiClient {
  async function send(call: Call, input: Input): Promise<unknown> {
    const inPath = pathParameters(call);
    const rest = Object.fromEntries(
      Object.entries(input).filter(([key]) => !inPath.includes(key)),
    );
    const response = await http
      .request({
        method: call.method,
        url: call.path.replace(/:(\w+)/g, (_, key: string) =>
          encodeURIComponent(String(input[key])),
        ),
        [call.method === 'GET' ? 'params' : 'data']: rest,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        // A long poll is silent for its `wait` by design.
        timeout: TIME_OUT_MS + Number(input.wait ?? 0) * 1000,
        signal,
      })
      .catch((error: AxiosError<ErrorBody | null>) => {
        throw refusalOf(error);
      });
    return response.data === '' ? undefined : response.data;
  }

  return Object.fromEntries(
    CALL_NAMES.map((name) => [
      name,
      (input: Input) => send(contract[name], input),
    ]),
  ) as Record<CallName, unknown> as ApiClient;
}
