import { inArray, sql } from 'drizzle-orm';
import type { Postcode } from '../../services/gazetteer/postcodes';
import { type Db, insertRows } from '../database';
import { postcodes } from '../schema';

export async function findPostcodes(
  db: Db,
  keys: string[],
): Promise<Postcode[]> {
  return keys.length === 0
    ? []
    : db.select().from(postcodes).where(inArray(postcodes.code, keys));
}

const ROWS_PER_INSERT = 5000;

/** Gathers sightings of postcodes, and saves each at the middle of its own. */
export class PostcodeTally {
  private readonly seen = new Map<string, Postcode & { count: number }>();

  get size(): number {
    return this.seen.size;
  }

  add(sighting: Postcode): void {
    const key = `${sighting.country} ${sighting.code}`;
    const known = this.seen.get(key) ?? { ...sighting, count: 0 };
    known.count += 1;
    known.lat += (sighting.lat - known.lat) / known.count;
    known.lng += (sighting.lng - known.lng) / known.count;
    // One that spans several places is named by the nearest town.
    if (known.town !== sighting.town) known.town = '';
    this.seen.set(key, known);
  }

  async save(tx: Db, progress?: (share: number) => void): Promise<void> {
    const rows = [...this.seen.values()];
    for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
      await tx.execute(sql`${insertRows(postcodes, ['code', 'country', 'town', 'lat', 'lng'], rows.slice(from, from + ROWS_PER_INSERT))}
        on conflict (code, country) do update set (town, lat, lng) = (excluded.town, excluded.lat, excluded.lng)`);
      progress?.(Math.min(1, (from + ROWS_PER_INSERT) / rows.length));
    }
  }
}
