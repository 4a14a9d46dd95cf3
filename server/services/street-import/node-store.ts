import {
  closeSync,
  mkdtempSync,
  openSync,
  readSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Point } from '@barbershop/core/distance';
import { UnusableExtract, type OsmNode } from './extract';

const PAGE_NODES = 256;
const FIELDS = 3;

/** The index of the last of `count` ascending values that is at most `wanted`, or -1. */
function floorIndex(
  count: number,
  valueAt: (index: number) => number | undefined,
  wanted: number,
): number {
  let [from, to] = [0, count];
  while (from < to) {
    const middle = (from + to) >>> 1;
    if ((valueAt(middle) ?? Infinity) > wanted) to = middle;
    else from = middle + 1;
  }
  return from - 1;
}

/** Positions by node id, in a temporary file, since a country has more than memory holds. */
export class NodeStore {
  private readonly folder = mkdtempSync(join(tmpdir(), 'barbershop-streets-'));
  private readonly file = openSync(join(this.folder, 'nodes'), 'w+');
  private readonly firstIds: number[] = [];
  private readonly filling = new Float64Array(PAGE_NODES * FIELDS);
  private readonly lastRead = {
    index: -1,
    page: new Float64Array(PAGE_NODES * FIELDS),
  };
  private count = 0;
  private lastId = -Infinity;

  add({ id, lat, lon }: OsmNode): void {
    if (id <= this.lastId) {
      throw new UnusableExtract(
        'The file is not sorted by id. Run "osmium sort" on it first',
      );
    }
    this.lastId = id;
    const slot = this.count % PAGE_NODES;
    if (slot === 0) {
      if (this.count > 0) writeFileSync(this.file, this.filling);
      this.filling.fill(Infinity);
      this.firstIds.push(id);
    }
    this.filling.set([id, lat, lon], slot * FIELDS);
    this.count += 1;
  }

  /** Undefined for a node that lies outside the extract. */
  find(id: number): Point | undefined {
    const { firstIds } = this;
    const index = floorIndex(firstIds.length, (at) => firstIds[at], id);
    if (index < 0) return undefined;
    const page = this.pageAt(index);
    const offset =
      FIELDS * floorIndex(PAGE_NODES, (at) => page[at * FIELDS], id);
    if (page[offset] !== id) return undefined;
    return { lat: page[offset + 1] ?? 0, lng: page[offset + 2] ?? 0 };
  }

  discard(): void {
    closeSync(this.file);
    rmSync(this.folder, { recursive: true });
  }

  private pageAt(index: number): Float64Array {
    if (index === this.firstIds.length - 1) return this.filling;
    const { page } = this.lastRead;
    if (index !== this.lastRead.index) {
      readSync(this.file, page, 0, page.byteLength, index * page.byteLength);
      this.lastRead.index = index;
    }
    return page;
  }
}
