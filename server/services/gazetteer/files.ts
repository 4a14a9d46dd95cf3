import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { packageRoot } from '../../paths';

/** Written by `npm run build:gazetteer`: one file per column of numbers or text. */
export const GAZETTEER_DIR = join(packageRoot, 'dist', 'gazetteer');

/** Coordinates are stored as whole hundred-thousandths of a degree, about a metre. */
export const UNITS_PER_DEGREE = 100_000;

async function readBytes(name: string): Promise<Buffer> {
  try {
    return await readFile(join(GAZETTEER_DIR, name));
  } catch (cause) {
    throw new Error(
      'The gazetteer cannot be read. Run "npm run build:gazetteer".',
      { cause },
    );
  }
}

export async function readNumbers(name: string): Promise<Int32Array> {
  const { buffer, byteOffset, length } = await readBytes(`${name}.i32`);
  return new Int32Array(buffer, byteOffset, length / 4);
}

export async function readJson<Value>(name: string): Promise<Value> {
  return JSON.parse((await readBytes(`${name}.json`)).toString()) as Value;
}

/** For rows that are known to exist. */
export function cell(column: Int32Array, row: number): number {
  return column[row] as number;
}

/** Strings kept as one run of bytes, outside the garbage collector's sight. */
export class TextColumn {
  private constructor(
    private readonly bytes: Buffer,
    private readonly starts: Int32Array,
  ) {}

  static async read(name: string): Promise<TextColumn> {
    return new TextColumn(
      await readBytes(`${name}.utf8`),
      await readNumbers(`${name}-starts`),
    );
  }

  get length(): number {
    return this.starts.length - 1;
  }

  at(row: number): string {
    return this.bytes.toString('utf8', this.starts[row], this.starts[row + 1]);
  }

  /** Zero past the end of the row. */
  byteAt(row: number, position: number): number {
    const offset = cell(this.starts, row) + position;
    return offset < cell(this.starts, row + 1) ? (this.bytes[offset] ?? 0) : 0;
  }
}

/** Reads on first use and keeps the result. A failure is not kept. */
export function onFirstUse<Value>(
  read: () => Promise<Value>,
): () => Promise<Value> {
  let reading: Promise<Value> | undefined;
  return () =>
    (reading ??= read().catch((error: unknown) => {
      reading = undefined;
      throw error;
    }));
}
