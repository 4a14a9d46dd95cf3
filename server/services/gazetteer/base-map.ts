import type {
  BaseMap,
  RoadClass,
  Viewport,
} from '@barbershop/core/contract/places';
import {
  type Box,
  boxAround,
  KM_PER_DEGREE,
  type Point,
  splitAtAntimeridian,
  wrapLongitude,
} from '@barbershop/core/distance';
import { openBundledStreets } from './bundled-streets';
import { openBorders, openLakes, openLand, pathsIn } from './outlines';
import { openTowns } from './towns';

/** Finds what was imported in a box. */
export interface MapSource {
  roadsIn(box: Box, classes: RoadClass[]): Promise<BaseMap['roads']>;
  housesIn(box: Box): Promise<BaseMap['houses']>;
}

const MOST_TOWNS = 150;
const SURROUNDINGS_KM = 15;
const HOUSES_FROM_ZOOM = 14;
const NUMBERS_FROM_ZOOM = 17;
const ROADS_FROM_ZOOM: [RoadClass, number][] = [
  ['major', 10],
  ['minor', 12],
  ['local', 14],
];
/** A wider box than this many pixels gets coarser detail than its zoom asks for. */
const WIDEST_VIEW_PX = 4096;

/** Close up, the towns just out of view are what tells where the view is. */
function surroundingsIfClose({
  south,
  west,
  north,
  east,
}: Viewport): Box | null {
  const span = Math.max(north - south, east - west);
  if (span * KM_PER_DEGREE > 2 * SURROUNDINGS_KM) return null;
  const centre = {
    lat: (south + north) / 2,
    lng: wrapLongitude((west + east) / 2),
  };
  return boxAround(centre, SURROUNDINGS_KM);
}

async function housesIn(box: Box): Promise<BaseMap['houses']> {
  const holds = ({ lat, lng }: Point): boolean =>
    lat >= box.south && lat <= box.north && lng >= box.west && lng <= box.east;
  return (await openBundledStreets())
    .filter(holds)
    .map(({ name, lat, lng }) => ({ name, lat, lng }));
}

export async function baseMapOf(
  view: Viewport,
  imported: MapSource,
): Promise<BaseMap> {
  const span = Math.max(view.east - view.west, view.north - view.south);
  const degreesPerPixel = Math.max(
    360 / 256 / 2 ** view.zoom,
    span / WIDEST_VIEW_PX,
  );
  const zoom = Math.log2(360 / 256 / degreesPerPixel) + 1e-9;
  const box =
    view.east - view.west >= 360
      ? { ...view, west: -180, east: 180 }
      : {
          ...view,
          west: wrapLongitude(view.west),
          east: wrapLongitude(view.east),
        };
  const classes = ROADS_FROM_ZOOM.filter(([, from]) => zoom >= from).map(
    ([each]) => each,
  );
  const halves = classes.length > 0 ? splitAtAntimeridian(box) : [];
  const roads = await Promise.all(
    halves.map((half) => imported.roadsIn(half, classes)),
  );
  const numbers =
    zoom >= NUMBERS_FROM_ZOOM
      ? await Promise.all(halves.map(imported.housesIn))
      : [];
  return {
    land: pathsIn(await openLand(), view, 2 * degreesPerPixel),
    lakes: pathsIn(await openLakes(), view, 2 * degreesPerPixel),
    borders: pathsIn(await openBorders(), view, 2 * degreesPerPixel),
    towns: (await openTowns())
      .inBox(surroundingsIfClose(view) ?? box, MOST_TOWNS)
      .map(({ name, lat, lng, population }) => ({
        name,
        lat,
        lng,
        population,
      })),
    roads: roads.flat(),
    houses:
      zoom >= HOUSES_FROM_ZOOM
        ? [...(await housesIn(box)), ...numbers.flat()]
        : [],
  };
}
