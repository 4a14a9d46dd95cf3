import type { RoadClass } from '@barbershop/core/contract/places';
import type { Point } from '@barbershop/core/distance';
import type { PostcodeTally } from '../../models/discovery/postcodes';
import type { StreetPart } from '../../models/discovery/streets';
import { postcodeKey } from '../gazetteer/postcodes';
import { areaLabel, countryOf } from '../gazetteer/towns';
import { wordsOf } from '../gazetteer/words';
import type { OsmNode, OsmWay } from './extract';
import type { TownFinder } from './town-finder';

const HIGHWAYS: [RegExp, RoadClass][] = [
  [/^(motorway|trunk|primary)$/, 'major'],
  [/^(secondary|tertiary|\w+_link)$/, 'minor'],
  [/^(residential|unclassified|living_street|pedestrian|road)$/, 'local'],
];
/** These are streets only when they have a name. */
const LANES = /^(service|footway|steps|track|path)$/;

export function pathOf(points: Point[]): number[] {
  const toDecimetre = (degrees: number): number =>
    Math.round(degrees * 1e6) / 1e6;
  return points.flatMap(({ lat, lng }) => [toDecimetre(lat), toDecimetre(lng)]);
}

function roadClassOf({
  type,
  tags = {},
}: OsmNode | OsmWay): RoadClass | undefined {
  const { highway, name } = tags;
  if (type !== 'way' || !highway) return undefined;
  if (name && LANES.test(highway)) return 'local';
  return HIGHWAYS.find(([pattern]) => pattern.test(highway))?.[1];
}

/** PostgreSQL stores no NUL, and a label needs no line break. */
function tidy(text: string | undefined): string | null {
  return text?.replace(/[\p{Cc}\s]+/gu, ' ').trim() || null;
}

/** The road or house that an item is, if it is either. */
export function partOf(
  item: OsmNode | OsmWay,
  pointsOf: (item: OsmNode | OsmWay) => Point[],
  finder: TownFinder,
  postcodes: PostcodeTally,
): StreetPart | null {
  const { tags } = item;
  if (!tags) return null;
  const roadClass = roadClassOf(item) ?? null;
  const houseNumber = roadClass ? null : tidy(tags['addr:housenumber']);
  const name = tidy(
    roadClass ? tags.name : (tags['addr:street'] ?? tags['addr:place']),
  );
  if (!roadClass && !(houseNumber && name)) return null;

  const points = pointsOf(item);
  const middle = points[Math.floor(points.length / 2)];
  if (!middle) return null;
  const lats = points.map((point) => point.lat);
  const lngs = points.map((point) => point.lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const town = name ? finder.townAt(middle, tags['addr:city']) : undefined;
  const code = postcodeKey(tags['addr:postcode'] ?? '');
  if (town && code)
    postcodes.add({
      code,
      country: countryOf(town),
      town: town.name,
      ...centre,
    });
  const townName = town?.name ?? '';
  const area = town ? areaLabel(town) : '';
  return {
    osmId: `${item.type}/${item.id}`,
    streetKey:
      name &&
      [
        wordsOf(name)
          .filter(
            (word, at, all) => word.kind !== 'link' || at === all.length - 1,
          )
          .map((word) => word.stem)
          .join(''),
        townName,
        area,
      ].join('|'),
    name,
    town: townName,
    area,
    roadClass,
    houseNumber,
    path: pathOf(roadClass ? points : [centre]),
    south,
    west,
    north,
    east,
  };
}
