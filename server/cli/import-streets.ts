import type { Database } from '../models/database';
import { OperatorError } from '../operator-error';
import { importStreets } from '../services/street-import';
import { UnusableExtract } from '../services/street-import/extract';
import { progressLines } from './command';

export async function importStreetsFrom(
  file: string,
  database: Database,
): Promise<void> {
  const totals = await importStreets(database, file, progressLines()).catch(
    (error: unknown) => {
      if (!(error instanceof UnusableExtract)) throw error;
      throw new OperatorError(
        `Cannot import ${file}. ${error.message}. The streets already imported are unchanged.`,
      );
    },
  );
  const [roads, houses, streets] = [
    totals.roads,
    totals.houses,
    totals.streets,
  ].map((count) => count.toLocaleString('en-US'));
  console.log(
    `Imported ${roads} stretches of road and ${houses} house numbers. Address search now knows ${streets} imported streets.`,
  );
}
