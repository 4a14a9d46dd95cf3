import { open } from 'node:fs/promises';
import type { Database } from '../models/database';
import { PostcodeTally } from '../models/discovery/postcodes';
import { OperatorError } from '../operator-error';
import { postcodeKey } from '../services/gazetteer/postcodes';
import type { Progress } from '../services/street-import';
import { progressLines } from './command';

const FIELDS = 12;

async function tallyOf(
  file: string,
  progress: Progress,
): Promise<PostcodeTally> {
  const handle = await open(file);
  const { size } = await handle.stat();
  const tally = new PostcodeTally();
  let [lines, bytes] = [0, 0];
  for await (const line of handle.readLines()) {
    lines += 1;
    bytes += Buffer.byteLength(line) + 1;
    if (!line.trim()) continue;
    const fields = line.split('\t').map((field) => field.trim());
    const [country = '', code = '', town = ''] = fields;
    const [lat, lng] = [Number(fields[9]), Number(fields[10])];
    if (
      fields.length !== FIELDS ||
      !/^[A-Z]{2}$/.test(country) ||
      !(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)
    )
      throw new OperatorError(
        `Cannot import ${file}. Line ${lines} is not a GeoNames postal code: ${FIELDS} fields with tabs between, the country first. Unpack a .zip first. Nothing was changed.`,
      );
    if (fields[9] && fields[10])
      tally.add({ country, code: postcodeKey(code), town, lat, lng });
    progress('Reading', Math.min(1, bytes / size));
  }
  if (tally.size === 0)
    throw new OperatorError(`Cannot import ${file}. It holds no postcodes.`);
  return tally;
}

export async function importPostcodesFrom(
  file: string,
  { transaction }: Database,
): Promise<void> {
  const progress = progressLines();
  const tally = await tallyOf(file, progress);
  await transaction((tx) =>
    tally.save(tx, (share) => progress('Saving', share)),
  );
  console.log(`Imported ${tally.size.toLocaleString('en-US')} postcodes.`);
}
