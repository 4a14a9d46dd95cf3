import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { CallName } from '@barbershop/core/contract';
import type { Language } from '@barbershop/core/language/languages';
import { assembleBackend, type BackendSettings } from '../backend';
import type { Database } from '../models/database';
import { dispatch } from '../routes/dispatch';
import { memoryDatabase } from './memory-database';

/** The real routes with no network and a settable clock, in memory unless given a database. */
export async function startMemoryBackend(
  options: { database?: Database; settings?: Partial<BackendSettings> } = {},
) {
  const database = options.database ?? (await memoryDatabase());
  const dataDir = mkdtempSync(join(tmpdir(), 'barbershop-test-'));
  let frozenAt: Date | null = null;
  const settings = {
    publicUrl: 'https://barbershop.example',
    dataDir,
    ...options.settings,
  };
  const backend = assembleBackend(
    database,
    settings,
    () => frozenAt ?? new Date(),
  );
  return {
    backend,
    /** Stops the clock at an instant; null lets it run again. */
    setClock(instant: string | number | Date | null) {
      frozenAt = instant === null ? null : new Date(instant);
    },
    /** Rejects with a `Refusal`, as the HTTP client does. */
    call(
      name: CallName,
      input: unknown,
      token?: string,
      language: Language = 'en',
    ) {
      return dispatch(backend, name, {
        token,
        address: 'memory',
        language,
        readInput: () => JSON.parse(JSON.stringify(input)),
      });
    },
    async close() {
      backend.noticeWatch.stop();
      await database.close();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
