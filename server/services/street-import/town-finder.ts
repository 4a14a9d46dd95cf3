import { distanceKm, type Point } from '@barbershop/core/distance';
import type { Atlas } from '../gazetteer/qualifiers';
import { reachKm, type Town } from '../gazetteer/towns';
import { nameKey } from '../gazetteer/words';
import type { Boundaries } from './boundaries';

const CELLS_PER_DEGREE = 20;
const CELLS_KEPT = 20_000;
const TOWNS_PER_CELL = 24;
const SEARCH_KM = 50;

/** Says which town a road or a house belongs to. */
export class TownFinder {
  private readonly cells = new Map<string, Town[]>();

  constructor(
    private readonly atlas: Atlas,
    private readonly boundaries: Boundaries,
  ) {}

  /** By its limits, else by the address's own word, else by distance and size. */
  townAt(point: Point, statedName?: string): Town | undefined {
    const likeliest = this.ranked(this.townsAround(point), point);
    let unbounded: Town | undefined;
    for (const town of likeliest) {
      const holds = this.boundaries.holds(town, point);
      if (holds) return town;
      if (holds === undefined) unbounded ??= town;
    }
    const stated = statedName
      ? this.atlas.names.exactly(nameKey(statedName))
      : [];
    return (
      likeliest.find((town) => stated.some((hit) => hit.townId === town.id)) ??
      unbounded ??
      likeliest[0]
    );
  }

  private ranked(towns: Town[], point: Point): Town[] {
    return towns
      .map((town) => ({
        town,
        remoteness: distanceKm(point, town) / reachKm(town),
      }))
      .sort((a, b) => a.remoteness - b.remoteness)
      .map(({ town }) => town);
  }

  private townsAround({ lat, lng }: Point): Town[] {
    const snap = (degrees: number): number =>
      Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
    const centre = { lat: snap(lat), lng: snap(lng) };
    const key = `${centre.lat},${centre.lng}`;
    let towns = this.cells.get(key);
    if (!towns) {
      if (this.cells.size >= CELLS_KEPT) this.cells.clear();
      const nearby = this.atlas.towns
        .within(centre, SEARCH_KM)
        .filter((town) => !town.isDistrict);
      towns = this.ranked(nearby, centre).slice(0, TOWNS_PER_CELL);
      this.cells.set(key, towns);
    }
    return towns;
  }
}
