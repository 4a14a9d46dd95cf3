import { phrase } from './language/phrase';

/** Every size limit, for the forms, the server and the docs. */
export const LIMITS = {
  nameChars: 80,
  addressChars: 200,
  noteChars: 500,
  privateNotesChars: 2000,
  reasonChars: 200,
  searchChars: 200,
  linkChars: 2000,
  passwordMinChars: 8,
  passwordMaxBytes: 72,
  priceCents: 1_000_000_000,
  points: 100_000,
  balance: 1_000_000_000,
  durationMin: { min: 5, max: 480 },
  slotStepMin: { min: 5, max: 240 },
  cutoffHours: 720,
  servicesPerShop: 100,
  rangesPerDay: 12,
  rangeDays: 400,
  barberWindowDays: 366,
  pageSize: 500,
  ownBookingsPerShop: 5,
  changesPerDay: 30,
  waitsPerShop: 5,
  barbersPerShop: 30,
  galleryPhotos: 12,
  importBytes: 10 * 1024 * 1024,
  importRows: 20_000,
  importColumns: 200,
  workbookBytes: 50 * 1024 * 1024,
  photoBytes: 5 * 1024 * 1024,
  photoEdgePx: 1024,
  photoInputPixels: 50_000_000,
  radiusKm: 50,
  waitSeconds: 60,
} as const;

const PHOTO_LIMIT = `${LIMITS.photoBytes / 2 ** 20} MB`;
export const PHOTO_TOO_LARGE = phrase('A photo can be at most {size}', {
  size: PHOTO_LIMIT,
});
export const FILE_TOO_LARGE = phrase('A file can be at most {size} MB', {
  size: LIMITS.importBytes / 2 ** 20,
});
