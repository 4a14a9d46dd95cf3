// A team's month has thousands of spans, which the database gives three times as fast in binary as in JSON.
import type { Span } from '@barbershop/core/spans';
import { type SQL, sql } from 'drizzle-orm';

/** In base64, by chair. */
export type PackedSpans = Record<string, string> | null;

/** PostgreSQL sends an instant as microseconds since then. */
const POSTGRES_EPOCH = Date.UTC(2000, 0, 1);
const INSTANT_BYTES = 8;

/** `rows` is a table with `staff_id`, `start_at` and `end_at`, and its condition. */
export function packedSpans(rows: SQL): SQL<PackedSpans> {
  return sql`(select json_object_agg(staff_id, encode(spans, 'base64')) from (
    select staff_id, string_agg(timestamptz_send(start_at) || timestamptz_send(end_at), '') as spans
    from ${rows} group by staff_id) packed)`;
}

/** In order of start. */
export function spansOfChair(packed: PackedSpans, staffId: string): Span[] {
  const bytes = Buffer.from(packed?.[staffId] ?? '', 'base64');
  const instantAt = (offset: number): number =>
    POSTGRES_EPOCH +
    Math.round(
      (bytes.readInt32BE(offset) * 2 ** 32 + bytes.readUInt32BE(offset + 4)) /
        1000,
    );
  const spans: Span[] = [];
  for (let offset = 0; offset < bytes.length; offset += 2 * INSTANT_BYTES)
    spans.push({
      start: instantAt(offset),
      end: instantAt(offset + INSTANT_BYTES),
    });
  return spans.sort((a, b) => a.start - b.start);
}
