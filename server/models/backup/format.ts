import { sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Db } from '../database';

export const FORMAT = 'barbershop-backup-1';

/**
 * A backup is gzipped JSON lines: this header, then batches of rows, then the end mark.
 * It holds no SQL. The schema comes from the migrations, so either database can read it.
 */
export const header = z.object({
  format: z.literal(FORMAT),
  createdAt: z.string(),
  schemaVersion: z.number(),
  sequences: z.array(z.object({ name: z.string(), value: z.string() })),
});
export type Header = z.infer<typeof header>;

/** Each row is in PostgreSQL's own text form, which keeps every type exactly. */
const batch = z.object({ table: z.string(), rows: z.array(z.string()) });
export const entry = z.union([batch, z.object({ end: z.literal(true) })]);
export type Entry = z.infer<typeof entry>;

export type Table = {
  /** Quoted for SQL, like the columns. */
  name: string;
  columns: string;
};

export async function listTables(db: Db): Promise<Table[]> {
  const { rows } = await db.execute<Table>(sql`
    select format('public."%s"', relname) as name,
      string_agg(quote_ident(attname), ', ' order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = to_regnamespace('public') and relkind = 'r'
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`);
  return rows;
}
