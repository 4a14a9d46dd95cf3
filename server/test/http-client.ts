import {
  CALL_NAMES,
  contract,
  type ApiClient,
} from '@barbershop/core/contract';
import { API_ROOT } from '@barbershop/core/contract/call';
import { Refusal } from '@barbershop/core/refusal';

/** The contract's calls over real HTTP. */
export function httpClient(origin: string, token?: string): ApiClient {
  const calls = CALL_NAMES.map((name) => [
    name,
    async (input: Record<string, unknown>) => {
      const { method, path } = contract[name];
      const rest = Object.fromEntries(
        Object.entries(input).filter(
          ([key, value]) => value !== undefined && !path.includes(`:${key}`),
        ),
      );
      const filled = path.replace(/:(\w+)/g, (_, key) =>
        encodeURIComponent(String(input[key])),
      );
      const query =
        method === 'GET'
          ? `?${new URLSearchParams(rest as Record<string, string>)}`
          : '';
      const response = await fetch(origin + API_ROOT + filled + query, {
        method,
        headers: {
          'content-type': 'application/json',
          ...(token && { authorization: `Bearer ${token}` }),
        },
        body: method === 'GET' ? undefined : JSON.stringify(rest),
      });
      if (response.status === 204) return undefined;
      const contentType = response.headers.get('content-type')!;
      if (!contentType.includes('json'))
        return {
          contentType,
          bytes: Buffer.from(await response.arrayBuffer()),
        };
      const body: any = await response.json();
      if (!response.ok)
        throw new Refusal(
          response.status as 400,
          body.error.code,
          body.error.message,
          body.error.fields,
        );
      // Every answer in every test is held to the shape that the contract promises.
      contract[name].output.parse(body);
      return body;
    },
  ]);
  return Object.fromEntries(calls);
}
