import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import {
  GAZETTEER_DIR,
  UNITS_PER_DEGREE,
} from '../../server/services/gazetteer/files';

export function inUnits(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE);
}

export function writeNumbers(name: string, values: number[]): void {
  writeFileSync(join(GAZETTEER_DIR, `${name}.i32`), Int32Array.from(values));
}

/** Where each of a run of items starts, and where the last one ends. */
export function writeStarts(name: string, lengths: number[]): void {
  let end = 0;
  writeNumbers(`${name}-starts`, [0, ...lengths.map((each) => (end += each))]);
}

export function writeTexts(name: string, texts: string[]): void {
  writeFileSync(join(GAZETTEER_DIR, `${name}.utf8`), texts.join(''));
  writeStarts(
    name,
    texts.map((text) => Buffer.byteLength(text)),
  );
}

export function writeJson(name: string, value: unknown): void {
  writeFileSync(join(GAZETTEER_DIR, `${name}.json`), JSON.stringify(value));
}

/** Data packages are read, not imported, to spare the type checker megabytes of JSON. */
export const readPackageJson = createRequire(import.meta.url) as <Value>(
  id: string,
) => Value;
