import { phrase } from '@barbershop/core/language/phrase';
import { LIMITS, PHOTO_TOO_LARGE } from '@barbershop/core/limits';
import { invalid, Refusal, tooBusy } from '@barbershop/core/refusal';
import PQueue from 'p-queue';
import type { PhotoSizes } from '../models/shops/photos';

/** The largest photo takes some 300 MB to decode. */
const decoder = new PQueue({ concurrency: 1 });

const MOST_WAITING = 12;
const THUMBNAIL_EDGE_PX = 240;
const SIGNATURES = [
  Buffer.from('ffd8ff', 'hex'),
  Buffer.from('89504e470d0a1a0a', 'hex'),
];

function unreadable(): Refusal {
  return invalid({
    base64: phrase('This photo is damaged and cannot be read'),
  });
}

/** Re-encodes an upload upright and small. No metadata survives, so neither does a GPS position. */
export async function preparePhoto(base64: string): Promise<PhotoSizes> {
  const upload = Buffer.from(
    base64.replace(/^data:[^,]{0,100},/, ''),
    'base64',
  );
  if (upload.length > LIMITS.photoBytes) {
    throw new Refusal(413, 'too_large', PHOTO_TOO_LARGE);
  }
  // Checked first, so that no other format's decoder ever sees an upload.
  if (
    !SIGNATURES.some((signature) =>
      signature.equals(upload.subarray(0, signature.length)),
    )
  ) {
    throw invalid({ base64: phrase('A photo must be a JPEG or a PNG') });
  }

  // Those who hang up leave their photos in the queue.
  if (decoder.size >= MOST_WAITING) throw tooBusy();
  const { default: sharp } = await import('sharp');
  // No upload comes twice, so a cache would only hold memory.
  sharp.cache(false);
  const image = sharp(upload, {
    limitInputPixels: false,
    autoOrient: true,
    failOn: 'error',
  });
  const { width, height } = await image
    .metadata()
    .catch(() => Promise.reject(unreadable()));
  if (width * height > LIMITS.photoInputPixels) {
    throw invalid({
      base64: phrase('A photo can have at most {most} megapixels', {
        most: LIMITS.photoInputPixels / 1e6,
      }),
    });
  }
  const full = await decoder
    .add(() =>
      image
        .resize(LIMITS.photoEdgePx, LIMITS.photoEdgePx, {
          fit: 'inside',
          withoutEnlargement: true,
        })
        .flatten({ background: 'white' })
        .jpeg({ quality: 82 })
        .toBuffer(),
    )
    .catch(() => Promise.reject(unreadable()));
  const thumbnail = await sharp(full)
    .resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX)
    .jpeg()
    .toBuffer();
  return { full, thumbnail };
}
