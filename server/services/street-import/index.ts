import { stat } from 'node:fs/promises';
import type { Point } from '@barbershop/core/distance';
import type { Database, Db } from '../../models/database';
import { PostcodeTally } from '../../models/discovery/postcodes';
import {
  type IndexedStreet,
  lockStreets,
  namesakeParts,
  replaceStreets,
  saveStreetParts,
  type StreetPart,
} from '../../models/discovery/streets';
import { openAtlas } from '../gazetteer/qualifiers';
import { Boundaries } from './boundaries';
import {
  blocksOf,
  type OsmNode,
  type OsmWay,
  UnusableExtract,
} from './extract';
import { streetsOf } from './gather';
import { NodeStore } from './node-store';
import { partOf, pathOf } from './parts';
import { TownFinder } from './town-finder';

export interface ImportTotals {
  /** In the file. */
  roads: number;
  houses: number;
  /** In the database, from this import and earlier ones. */
  streets: number;
}

/** `share` runs from 0 to 1 in each stage. */
export type Progress = (stage: string, share: number) => void;

const PARTS_PER_INSERT = 2000;

class StreetImport {
  readonly totals: ImportTotals = { roads: 0, houses: 0, streets: 0 };
  private namedParts = 0;

  constructor(
    private readonly file: string,
    private readonly bytes: number,
    private readonly nodes: NodeStore,
    private readonly boundaries: Boundaries,
    private readonly progress: Progress,
  ) {}

  /** Reads the whole file, so damage is found before anything is written. */
  async readPositions(): Promise<void> {
    for await (const block of this.blocks('Reading positions')) {
      for (const item of block) {
        if (item.type === 'node') this.nodes.add(item);
        if (item.type === 'relation') this.boundaries.consider(item);
      }
    }
  }

  async traceBoundaries(): Promise<void> {
    if (this.boundaries.isEmpty) return;
    for await (const block of this.blocks('Tracing town limits')) {
      for (const item of block) {
        if (item.type !== 'way' || !this.boundaries.needs(item.id)) continue;
        const points = this.pointsOf(item);
        if (points.length === item.refs.length)
          this.boundaries.supply(item.id, pathOf(points));
      }
    }
    this.boundaries.settle();
  }

  async saveParts(tx: Db, finder: TownFinder): Promise<void> {
    const batch = new Map<string, StreetPart>();
    const postcodes = new PostcodeTally();
    const save = async (): Promise<void> => {
      await saveStreetParts(tx, [...batch.values()]);
      batch.clear();
    };
    for await (const block of this.blocks('Saving roads and houses')) {
      for (const item of block) {
        if (item.type !== 'node' && item.type !== 'way') continue;
        const part = partOf(item, this.pointsOf, finder, postcodes);
        if (!part) continue;
        this.totals[part.roadClass ? 'roads' : 'houses'] += 1;
        if (part.streetKey) this.namedParts += 1;
        batch.set(part.osmId, part);
        if (batch.size === PARTS_PER_INSERT) await save();
      }
    }
    if (this.namedParts === 0)
      throw new UnusableExtract('The file holds no named streets');
    await save();
    await postcodes.save(tx);
  }

  async *gatherStreets(tx: Db): AsyncGenerator<IndexedStreet[]> {
    let gathered = 0;
    for await (const page of namesakeParts(tx)) {
      const streets = page.flatMap(streetsOf);
      this.totals.streets += streets.length;
      yield streets;
      gathered += page.flat().length;
      this.progress(
        'Indexing streets',
        Math.min(1, gathered / this.namedParts),
      );
    }
  }

  private blocks(stage: string): ReturnType<typeof blocksOf> {
    return blocksOf(this.file, (read) =>
      this.progress(stage, read / this.bytes),
    );
  }

  private readonly pointsOf = (item: OsmNode | OsmWay): Point[] =>
    item.type === 'node'
      ? [{ lat: item.lat, lng: item.lon }]
      : item.refs.flatMap((id) => this.nodes.find(id) ?? []);
}

/** Adds an OpenStreetMap extract's streets and house numbers, all or nothing. */
export async function importStreets(
  database: Database,
  file: string,
  progress: Progress,
): Promise<ImportTotals> {
  const found = await stat(file).catch(() => null);
  if (!found?.isFile()) throw new UnusableExtract('There is no such file');
  const atlas = await openAtlas();
  const boundaries = new Boundaries(atlas);
  const nodes = new NodeStore();
  try {
    const run = new StreetImport(file, found.size, nodes, boundaries, progress);
    await run.readPositions();
    await run.traceBoundaries();
    await database.transaction(async (tx) => {
      await lockStreets(tx);
      await run.saveParts(tx, new TownFinder(atlas, boundaries));
      await replaceStreets(tx, run.gatherStreets(tx));
    });
    return run.totals;
  } finally {
    nodes.discard();
  }
}
