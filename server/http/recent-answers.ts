import { LRUCache } from 'lru-cache';

type Answer = () => Promise<unknown>;

/** Keeps answers as the JSON that is sent. Calls that arrive together share one read. */
export function recentAnswers(): (
  key: string,
  answer: Answer,
) => Promise<Buffer> {
  const kept = new LRUCache<string, Buffer, Answer>({
    max: 1000,
    maxSize: 16 * 2 ** 20,
    sizeCalculation: ({ length }) => length,
    // One that is pushed out while it is being read must still reach its callers.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context: answer }) =>
      Buffer.from(JSON.stringify(await answer())),
  });
  return (key, answer) => kept.forceFetch(key, { context: answer });
}
