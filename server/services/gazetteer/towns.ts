import {
  type Box,
  boxAround,
  distanceKm,
  type Point,
  splitAtAntimeridian,
} from '@barbershop/core/distance';
import { onlyRow } from '../../models/database';
import {
  cell,
  onFirstUse,
  readJson,
  readNumbers,
  TextColumn,
  UNITS_PER_DEGREE,
} from './files';

/** A region of a country, in one time zone. */
export interface Area {
  region: string;
  country: string;
  timeZone: string;
  currency: string;
  /** Name keys of the region and the country, in full and as codes. */
  names: string[];
  codes: string[];
}

export interface Town extends Point {
  id: number;
  name: string;
  population: number;
  /** A quarter of a larger town. */
  isDistrict: boolean;
  county: string;
  countyCode: string;
  area: Area;
}

type NumberColumn = 'lat' | 'lng' | 'population' | 'area' | 'district';
type Columns = Record<NumberColumn, Int32Array> &
  Record<'name' | 'county' | 'countyCode', TextColumn>;

/** The world's towns. Ids run from the most populous down. */
export class Towns {
  constructor(
    private readonly columns: Columns,
    readonly areas: Area[],
  ) {}

  get(id: number): Town {
    const { name, district, county, countyCode, area } = this.columns;
    return {
      id,
      ...this.pointOf(id),
      name: name.at(id),
      population: this.populationOf(id),
      isDistrict: district[id] === 1,
      county: county.at(id),
      countyCode: countyCode.at(id),
      area: this.areas[cell(area, id)] as Area,
    };
  }

  pointOf(id: number): Point {
    return {
      lat: cell(this.columns.lat, id) / UNITS_PER_DEGREE,
      lng: cell(this.columns.lng, id) / UNITS_PER_DEGREE,
    };
  }

  populationOf(id: number): number {
    return cell(this.columns.population, id);
  }

  /** Largest first. A scan of two integer columns takes about a millisecond. */
  inBox(box: Box, limit = Infinity): Town[] {
    const { lat, lng } = this.columns;
    const south = box.south * UNITS_PER_DEGREE;
    const north = box.north * UNITS_PER_DEGREE;
    const halves = splitAtAntimeridian(box);
    const found: Town[] = [];
    for (let id = 0; id < lat.length && found.length < limit; id += 1) {
      if (cell(lat, id) < south || cell(lat, id) > north) continue;
      const degrees = cell(lng, id) / UNITS_PER_DEGREE;
      if (halves.some(({ west, east }) => degrees >= west && degrees <= east)) {
        found.push(this.get(id));
      }
    }
    return found;
  }

  within(centre: Point, radiusKm: number): Town[] {
    return this.inBox(boxAround(centre, radiusKm)).filter(
      (town) => distanceKm(centre, town) <= radiusKm,
    );
  }

  largestIn(wanted: (area: Area) => boolean, limit: number): Town[] {
    const isWanted = this.areas.map(wanted);
    const { area } = this.columns;
    const found: Town[] = [];
    if (!isWanted.includes(true)) return found;
    for (let id = 0; id < area.length && found.length < limit; id += 1) {
      if (isWanted[cell(area, id)]) found.push(this.get(id));
    }
    return found;
  }
}

export const openTowns = onFirstUse(
  async () =>
    new Towns(
      {
        lat: await readNumbers('town-lat'),
        lng: await readNumbers('town-lng'),
        population: await readNumbers('town-population'),
        area: await readNumbers('town-area'),
        district: await readNumbers('town-district'),
        name: await TextColumn.read('town-name'),
        county: await TextColumn.read('town-county'),
        countyCode: await TextColumn.read('town-county-code'),
      },
      await readJson<Area[]>('areas'),
    ),
);

export function countryOf({ area }: Pick<Town, 'area'>): string {
  return onlyRow(area.codes).toUpperCase();
}

/** "Oregon, United States", without a region that only repeats the town. */
export function areaLabel({ name, area }: Town): string {
  const region = area.region === name ? '' : area.region;
  return [region, area.country].filter(Boolean).join(', ');
}

/** How far a town's streets can be expected to run from its centre. */
export function reachKm(town: Town): number {
  return Math.max(town.population, 500) ** 0.4 / 30;
}

export function lowest<Item>(
  items: Item[],
  measure: (item: Item) => number,
): Item | undefined {
  const measures = items.map(measure);
  return items[
    measures.indexOf(measures.reduce((a, b) => Math.min(a, b), Infinity))
  ];
}

/** The town that a point most likely belongs to: a city reaches further than a village. */
export function likeliestTown(towns: Town[], point: Point): Town | undefined {
  return lowest(
    towns.filter((town) => !town.isDistrict),
    (town) => distanceKm(point, town) / reachKm(town),
  );
}
