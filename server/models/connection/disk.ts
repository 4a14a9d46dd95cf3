import fs from 'node:fs';
import { dirname, join } from 'node:path';

export function embeddedFolderIn(dataDir: string): string {
  return join(dataDir, 'database');
}

/** Room for the write-ahead log to grow by a few of its 16 MB files. */
const RESERVE_BYTES = 64 * 2 ** 20;

export function hasRoomIn(folder: string): boolean {
  const { bavail, bsize } = fs.statfsSync(folder);
  return bavail * bsize >= RESERVE_BYTES;
}

/** Returns once the file or folder is on the disk itself. */
export function flushDescriptor(descriptor: number): void {
  // Windows cannot flush a folder, and journals its entries anyway.
  if (process.platform === 'win32' && fs.fstatSync(descriptor).isDirectory())
    return;
  fs.fsyncSync(descriptor);
}

function flush(path: string): void {
  const isFolder = fs.statSync(path).isDirectory();
  const descriptor = fs.openSync(path, isFolder ? 'r' : 'r+');
  try {
    flushDescriptor(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

/** Gives a finished file or folder its name, so that no crash leaves half of one there. */
export function publish(draft: string, path: string): void {
  const contents = fs.statSync(draft).isDirectory()
    ? fs.readdirSync(draft, { recursive: true, encoding: 'utf8' })
    : [];
  for (const name of [...contents, '.']) flush(join(draft, name));
  fs.renameSync(draft, path);
  flush(dirname(path));
}

/** A folder that already holds other things keeps its permissions. */
export function makePrivateFolder(path: string): void {
  fs.mkdirSync(path, { recursive: true, mode: 0o700 });
  const isOurs = fs.statSync(path).uid === process.getuid?.();
  if (isOurs && fs.readdirSync(path).length === 0) fs.chmodSync(path, 0o700);
}
