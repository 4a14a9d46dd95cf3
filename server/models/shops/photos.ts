import { API_ROOT } from '@barbershop/core/contract/call';
import { phrase } from '@barbershop/core/language/phrase';
import { LIMITS } from '@barbershop/core/limits';
import { conflict } from '@barbershop/core/refusal';
import { and, eq, inArray } from 'drizzle-orm';
import { type Db, onlyRow } from '../database';
import {
  gallery,
  photos,
  type profiles,
  type shops,
  type staff,
} from '../schema';

export interface PhotoSizes {
  full: Buffer;
  thumbnail: Buffer;
}

export function photoUrlOf<None extends null = never>(
  photoId: string | None,
): string | None {
  return photoId && `${API_ROOT}/photos/${photoId}`;
}

export type PhotoHolder = typeof profiles | typeof shops | typeof staff;

async function insertPhoto(tx: Db, photo: PhotoSizes): Promise<string> {
  return onlyRow(
    await tx.insert(photos).values(photo).returning({ id: photos.id }),
  ).id;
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

/** Gives a profile, shop or barber a new photo, or none, and deletes the one it had. */
export async function replacePhoto(
  tx: Db,
  table: PhotoHolder,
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
  await tx
    .update(table)
    .set({ photoId: await insertPhoto(tx, photo) })
    .where(eq(table.id, id));
}

export async function addToGallery(
  tx: Db,
  shopId: string,
  photo: PhotoSizes,
): Promise<void> {
  if (
    (await tx.$count(gallery, eq(gallery.shopId, shopId))) >=
    LIMITS.galleryPhotos
  )
    throw conflict(
      'too_many_photos',
      phrase('A gallery can have at most {most} photos', {
        most: LIMITS.galleryPhotos,
      }),
    );
  await tx
    .insert(gallery)
    .values({ shopId, photoId: await insertPhoto(tx, photo) });
}

/** One photo, or all of the shop's. */
export async function dropFromGallery(
  tx: Db,
  shopId: string,
  photoId?: string,
): Promise<void> {
  const shown = tx
    .select({ id: gallery.photoId })
    .from(gallery)
    .where(eq(gallery.shopId, shopId));
  await tx
    .delete(photos)
    .where(
      and(
        inArray(photos.id, shown),
        photoId ? eq(photos.id, photoId) : undefined,
      ),
    );
}
