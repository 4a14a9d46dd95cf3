import type { TimeOff } from '@barbershop/core/contract/slots';
import { notFound } from '@barbershop/core/refusal';
import type { Span } from '@barbershop/core/spans';
import { offsetAt } from '@barbershop/core/zone';
import { and, eq, gt, lt } from 'drizzle-orm';
import { type Db, onlyRow } from '../database';
import { shops, timeOff } from '../schema';

export async function listTimeOff(
  db: Db,
  shopId: string,
  from: Date,
  to?: Date,
): Promise<TimeOff[]> {
  const rows = await db
    .select({ away: timeOff, timeZone: shops.timeZone })
    .from(timeOff)
    .innerJoin(shops, eq(shops.id, timeOff.shopId))
    .where(
      and(
        eq(timeOff.shopId, shopId),
        gt(timeOff.endAt, from),
        to && lt(timeOff.startAt, to),
      ),
    )
    .orderBy(timeOff.startAt, timeOff.id);
  return rows.map(({ away, timeZone }) => ({
    id: away.id,
    staffId: away.staffId,
    startAt: away.startAt.toISOString(),
    endAt: away.endAt.toISOString(),
    startOffsetMin: offsetAt(timeZone, away.startAt.getTime()),
    endOffsetMin: offsetAt(timeZone, away.endAt.getTime()),
    note: away.note,
  }));
}

export async function insertTimeOff(
  tx: Db,
  away: { shopId: string; staffId: string; note?: string | null | undefined },
  { start, end }: Span,
): Promise<{ id: string }> {
  const { shopId, staffId, note } = away;
  return onlyRow(
    await tx
      .insert(timeOff)
      .values({
        shopId,
        staffId,
        note,
        startAt: new Date(start),
        endAt: new Date(end),
      })
      .returning({ id: timeOff.id }),
  );
}

/** Gives the barber whose it was. */
export async function deleteTimeOff(
  tx: Db,
  shopId: string,
  id: string,
): Promise<string> {
  const [row] = await tx
    .delete(timeOff)
    .where(and(eq(timeOff.id, id), eq(timeOff.shopId, shopId)))
    .returning();
  if (!row) throw notFound('Item');
  return row.staffId;
}
