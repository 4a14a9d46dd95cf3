import { Refusal, type FieldMessages, type RefusalStatus } from '../refusal';
import { pathParameters, type Call } from './call';
import { CALL_NAMES, contract, type ApiClient, type CallName } from './index';

export interface CallRequest {
  method: Call['method'];
  /** Below `API_ROOT`. */
  path: string;
  query?: Record<string, string>;
  body?: Record<string, unknown>;
}

/** Spreads a call's input over its path, and its query or body. */
export function requestFor(name: CallName, input: object): CallRequest {
  const call: Call = contract[name];
  const values = new Map(
    Object.entries(input).filter(([, value]) => value !== undefined),
  );
  const path = call.path.replace(/:(\w+)/g, (_, key: string) =>
    encodeURIComponent(String(values.get(key))),
  );
  const rest = [...values].filter(
    ([key]) => !pathParameters(call).includes(key),
  );
  return call.method === 'GET'
    ? {
        method: call.method,
        path,
        query: Object.fromEntries(
          rest.map(([key, value]) => [key, String(value)]),
        ),
      }
    : { method: call.method, path, body: Object.fromEntries(rest) };
}

export interface ErrorBody {
  error: { code: string; message: string; fields?: FieldMessages };
}

export function refusalIn(status: number, { error }: ErrorBody): Refusal {
  return new Refusal(
    status as RefusalStatus,
    error.code,
    error.message,
    error.fields,
  );
}

/** The contract's typed calls, over any way of sending one. */
export function clientOver(
  send: (name: CallName, input: Record<string, unknown>) => Promise<unknown>,
): ApiClient {
  const calls = CALL_NAMES.map((name) => [
    name,
    (input: Record<string, unknown>) => send(name, input),
  ]);
  return Object.fromEntries(calls);
}
