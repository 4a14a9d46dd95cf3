import { API_ROOT } from '@barbershop/core/contract/call';
import { eq } from 'drizzle-orm';
import { onlyRow, type Db } from './database';
import { photos, type profiles, type shops } from './schema';

export interface PhotoSizes {
  full: Buffer;
  thumbnail: Buffer;
}

export function photoUrlOf(photoId: string | null): string | null {
  return photoId && `${API_ROOT}/photos/${photoId}`;
}

export async function findPhoto(
  db: Db,
  id: string,
  size: keyof PhotoSizes,
): Promise<Buffer | undefined> {
  const [row] = await db
    .select({ bytes: photos[size] })
    .from(photos)
    .where(eq(photos.id, id));
  return row?.bytes;
}

/** Gives a profile or shop a new photo, or none, and deletes the one it had. */
export async function replacePhoto(
  tx: Db,
  table: typeof profiles | typeof shops,
  id: string,
  photo: PhotoSizes | null,
): Promise<void> {
  const old = onlyRow(
    await tx
      .select({ photoId: table.photoId })
      .from(table)
      .where(eq(table.id, id))
      .for('no key update'),
  );
  if (old.photoId) await tx.delete(photos).where(eq(photos.id, old.photoId));
  if (!photo) return;
  const added = onlyRow(
    await tx.insert(photos).values(photo).returning({ id: photos.id }),
  );
  await tx.update(table).set({ photoId: added.id }).where(eq(table.id, id));
}
