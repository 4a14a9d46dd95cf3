import { contract, type ApiClient } from '@barbershop/core/contract';
import { API_ROOT } from '@barbershop/core/contract/call';
import {
  clientOver,
  refusalIn,
  requestFor,
  type ErrorBody,
} from '@barbershop/core/contract/client';

/** The contract's calls over real HTTP. */
export function httpClient(
  origin: string,
  token?: string,
  headers: Record<string, string> = {},
): ApiClient {
  return clientOver(async (name, input) => {
    const { method, path, query, body } = requestFor(name, input);
    const response = await fetch(
      `${origin}${API_ROOT}${path}?${new URLSearchParams(query)}`,
      {
        method,
        headers: {
          'content-type': 'application/json',
          ...headers,
          ...(token && { authorization: `Bearer ${token}` }),
        },
        body: body && JSON.stringify(body),
      },
    );
    if (response.status === 204) return undefined;
    const contentType = response.headers.get('content-type')!;
    if (!contentType.includes('json'))
      return { contentType, bytes: Buffer.from(await response.arrayBuffer()) };
    const answer = await response.json();
    if (!response.ok) throw refusalIn(response.status, answer as ErrorBody);
    // Every answer in every test is held to the shape that the contract promises.
    contract[name].output.parse(answer);
    return answer;
  });
}
