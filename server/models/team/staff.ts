import type { StaffMember } from '@barbershop/core/contract/team';
import { notFound } from '@barbershop/core/refusal';
import { and, eq, sql } from 'drizzle-orm';
import { onlyRow, prepared, type Db } from '../database';
import { staff } from '../schema';
import { searchKey } from '../search-text';
import { photoUrlOf } from '../shops/photos';

export type StaffRow = typeof staff.$inferSelect;
type StaffValues = Omit<typeof staff.$inferInsert, 'searchName'>;

/** A chair's name is blanked when its barber deletes their account. */
export const FORMER_BARBER = 'Former barber';

/** What anyone may know of a barber. */
export function publicMemberOf(row: StaffRow): StaffMember {
  return {
    id: row.id,
    name: row.name || FORMER_BARBER,
    gone: !row.name,
    photoUrl: photoUrlOf(row.photoId),
    serviceIds: row.serviceIds,
    active: row.active,
    isOwner: row.id === row.shopId,
  };
}

export function memberOf(row: StaffRow): StaffMember {
  return {
    ...publicMemberOf(row),
    hasAccount: row.profileId !== null,
    blocks: row.blocks,
  };
}

const staffOfShop = prepared('staff_of_shop', (db) =>
  db
    .select()
    .from(staff)
    .where(eq(staff.shopId, sql.placeholder('shopId')))
    .orderBy(staff.position),
);

/** Everyone who is or was on the team. The owner's chair is the oldest, so it comes first. */
export function listStaff(db: Db, shopId: string): Promise<StaffRow[]> {
  return staffOfShop(db).execute({ shopId });
}

export async function readStaff(
  db: Db,
  shopId: string,
  staffId: string,
): Promise<StaffRow> {
  const [row] = await db
    .select()
    .from(staff)
    .where(and(eq(staff.id, staffId), eq(staff.shopId, shopId)));
  if (!row) throw notFound('Barber');
  return row;
}

export async function insertStaff(
  tx: Db,
  values: StaffValues,
): Promise<{ id: string }> {
  return onlyRow(
    await tx
      .insert(staff)
      .values({ ...values, searchName: searchKey(values.name) })
      .returning({ id: staff.id }),
  );
}

export async function changeStaff(
  tx: Db,
  id: string,
  changes: Partial<StaffValues>,
): Promise<StaffRow> {
  return onlyRow(
    await tx
      .update(staff)
      .set({
        id,
        ...changes,
        searchName: changes.name && searchKey(changes.name),
      })
      .where(eq(staff.id, id))
      .returning(),
  );
}
