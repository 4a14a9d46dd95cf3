import { distanceKm, type Point } from '@barbershop/core/distance';
import type { IndexedStreet, StreetPart } from '../../models/discovery/streets';
import { termsOfStreet } from '../gazetteer/street-terms';
import { lowest } from '../gazetteer/towns';

/** Parts of one name further apart than this are different streets. */
const GAP_KM = 0.6;

function gapKm(a: StreetPart, b: StreetPart): number {
  const clamp = (value: number, min: number, max: number): number =>
    Math.min(max, Math.max(min, value));
  const onB = {
    lat: clamp(a.south, b.south, b.north),
    lng: clamp(a.west, b.west, b.east),
  };
  const onA = {
    lat: clamp(onB.lat, a.south, a.north),
    lng: clamp(onB.lng, a.west, a.east),
  };
  return distanceKm(onA, onB);
}

function connected(parts: StreetPart[]): StreetPart[][] {
  const waiting = new Set(parts);
  const groups: StreetPart[][] = [];
  for (const first of waiting) {
    waiting.delete(first);
    const group = [first];
    for (const member of group) {
      for (const part of waiting) {
        if (gapKm(member, part) > GAP_KM) continue;
        waiting.delete(part);
        group.push(part);
      }
    }
    groups.push(group);
  }
  return groups;
}

function pointsOf({ path }: StreetPart): Point[] {
  return path.flatMap((lat, at) =>
    at % 2 ? [] : { lat, lng: path[at + 1] ?? 0 },
  );
}

/** "12 A;14-16" is found as 12a, 14-16, 14 and 16. */
function numbersOf(houseNumber: string): string[] {
  return houseNumber
    .toLowerCase()
    .replaceAll(' ', '')
    .split(/[;,]/)
    .flatMap((number) => [number, ...number.split('-')])
    .filter((number) => /\d/.test(number));
}

function streetOf(parts: StreetPart[]): IndexedStreet[] {
  const roads = parts.filter((part) => part.roadClass);
  const outline = roads.length > 0 ? roads : parts;
  const points = outline.flatMap(pointsOf);
  const mean = {
    lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
    lng: points.reduce((sum, { lng }) => sum + lng, 0) / points.length,
  };
  // The mean of a bend lies off the street, so take the point nearest to it.
  const middle = lowest(points, (point) => distanceKm(mean, point));
  const longest = lowest(outline, (part) => -part.path.length);
  if (!longest?.name || !middle) return [];
  const { name, town, area } = longest;
  const houses = Object.fromEntries(
    parts.flatMap(({ houseNumber, path: [lat = 0, lng = 0] }) =>
      numbersOf(houseNumber ?? '').map((number): [string, [number, number]] => [
        number,
        [lat, lng],
      ]),
    ),
  );
  return [
    { name, town, area, ...middle, houses, terms: termsOfStreet(name, town) },
  ];
}

/** Joins the parts that share a name and a town into streets. */
export function streetsOf(namesakes: StreetPart[]): IndexedStreet[] {
  return connected(namesakes).flatMap(streetOf);
}
