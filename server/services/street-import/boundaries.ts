import type { Point } from '@barbershop/core/distance';
import type { Atlas } from '../gazetteer/qualifiers';
import type { Town } from '../gazetteer/towns';
import { nameKey } from '../gazetteer/words';
import type { OsmRelation } from './extract';

/** Above this level lie provinces, which are often named after their capital. */
const LEAST_TOWN_LEVEL = 6;

interface Boundary {
  level: number;
  namesakes: number[];
  wayIds: number[];
}

function crossings(line: Float32Array, { lat, lng }: Point): number {
  let count = 0;
  for (let at = 2; at < line.length; at += 2) {
    const [fromLat, toLat] = [line[at - 2] ?? 0, line[at] ?? 0];
    if (fromLat > lat === toLat > lat) continue;
    const [fromLng, toLng] = [line[at - 1] ?? 0, line[at + 1] ?? 0];
    const share = (lat - fromLat) / (toLat - fromLat);
    if (lng < fromLng + share * (toLng - fromLng)) count += 1;
  }
  return count;
}

function encloses(lines: Float32Array[], point: Point): boolean {
  return lines.reduce((sum, line) => sum + crossings(line, point), 0) % 2 === 1;
}

/**
 * Town limits. Countries use different administrative levels for them, so a
 * boundary counts when it holds a town of its own name, and the finest wins.
 */
export class Boundaries {
  private readonly candidates: Boundary[] = [];
  private readonly lines = new Map<number, Float32Array | null>();
  private readonly limits = new Map<number, Float32Array[]>();

  constructor(private readonly atlas: Atlas) {}

  consider({ tags = {}, members }: OsmRelation): void {
    const level = Number(tags.admin_level);
    if (tags.boundary !== 'administrative' || !(level >= LEAST_TOWN_LEVEL))
      return;
    const namesakes = [tags.name, tags['name:en']]
      .flatMap((name) => (name ? this.atlas.names.exactly(nameKey(name)) : []))
      .map((hit) => hit.townId);
    if (namesakes.length === 0) return;
    const wayIds = members
      .filter(({ type }) => type === 'way')
      .map(({ ref }) => ref);
    this.candidates.push({ level, namesakes, wayIds });
    for (const id of wayIds) this.lines.set(id, null);
  }

  get isEmpty(): boolean {
    return this.candidates.length === 0;
  }

  needs(wayId: number): boolean {
    return this.lines.has(wayId);
  }

  supply(wayId: number, path: number[]): void {
    this.lines.set(wayId, Float32Array.from(path));
  }

  /** Once every line is supplied. A boundary that the extract cuts through is left out. */
  settle(): void {
    for (const { namesakes, wayIds } of this.candidates.sort(
      (a, b) => a.level - b.level,
    )) {
      const lines = wayIds.flatMap((id) => this.lines.get(id) ?? []);
      if (lines.length < wayIds.length) continue;
      for (const townId of namesakes) {
        if (encloses(lines, this.atlas.towns.pointOf(townId)))
          this.limits.set(townId, lines);
      }
    }
  }

  /** Undefined where the town's limits are not known. */
  holds(town: Town, point: Point): boolean | undefined {
    const lines = this.limits.get(town.id);
    return lines && encloses(lines, point);
  }
}
