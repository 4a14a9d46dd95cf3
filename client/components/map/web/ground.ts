import type { BaseMap, RoadClass } from '@barbershop/core/contract/places';
import L from 'leaflet';
import type { MapColors } from '@/theme/map';
import { inView, kmPerPixel, latLngsOf } from './geometry';

/** The coast is right to about a kilometre, so close up the sea fades out. */
const SEA_FADES = { from: 12, to: 15 };
const ROAD_WIDTHS: [RoadClass, number][] = [
  ['local', 1.5],
  ['minor', 2.6],
  ['major', 3.6],
];
const BUILT_UP_FROM_ZOOM = 7;
const PEOPLE_PER_SQUARE_KM = 3500;
const GRID_PX = 32;

interface Ground {
  map: L.Map;
  base: BaseMap;
  colors: MapColors;
}

function seaAndBorders({ map, base, colors }: Ground): L.Path[] {
  const { from, to } = SEA_FADES;
  const opacity = Math.max(0, Math.min(1, (to - map.getZoom()) / (to - from)));
  const land = base.land.map(latLngsOf);
  const world = latLngsOf([-90, -720, 90, -720, 90, 720, -90, 720]);
  return [
    L.polygon([world, ...land], {
      color: colors.coast,
      weight: 1,
      opacity,
      fillColor: colors.water,
      fillOpacity: opacity,
    }),
    L.polygon(base.lakes.map(latLngsOf), {
      color: colors.coast,
      weight: 1,
      fillColor: colors.water,
      fillOpacity: 1,
    }),
    L.polyline(base.borders.map(latLngsOf), {
      color: colors.border,
      weight: 1.2,
      opacity,
    }),
  ];
}

/** Soft discs sized by population stand in for the shape of each town. */
function builtUp({ map, base, colors }: Ground): L.Path[] {
  if (map.getZoom() < BUILT_UP_FROM_ZOOM) return [];
  return base.towns.flatMap((town) => {
    const km = Math.sqrt(
      Math.max(town.population, 500) / PEOPLE_PER_SQUARE_KM / Math.PI,
    );
    return [1, 0.7, 0.4].map((share) =>
      L.circleMarker(inView(map, town), {
        radius: (share * km) / kmPerPixel(map.getZoom(), town.lat),
        stroke: false,
        fillColor: colors.builtUp,
        fillOpacity: 0.4,
      }),
    );
  });
}

/** Fixed to the ground, so that a map without streets still shows it is moving. */
function grid({ map, colors }: Ground): L.Path[] {
  const zoom = Math.floor(map.getZoom());
  const bounds = map.getBounds().pad(1);
  const from = map.project(bounds.getNorthWest(), zoom);
  const to = map.project(bounds.getSouthEast(), zoom);
  const steps = (start: number, end: number): number[] =>
    Array.from(
      { length: Math.ceil((end - start) / GRID_PX) },
      (_, step) => (Math.ceil(start / GRID_PX) + step) * GRID_PX,
    );
  const at = (x: number, y: number): L.LatLng => map.unproject([x, y], zoom);
  const lines = [
    ...steps(from.x, to.x).map((x) => [at(x, from.y), at(x, to.y)]),
    ...steps(from.y, to.y).map((y) => [at(from.x, y), at(to.x, y)]),
  ];
  return [L.polyline(lines, { color: colors.grid, weight: 1 })];
}

function roads({ map, base, colors }: Ground): L.Path[] {
  const scale = 1.45 ** (map.getZoom() - 14);
  const classes = ROAD_WIDTHS.map(([roadClass, width]) => ({
    lines: base.roads
      .filter((road) => road.roadClass === roadClass)
      .map((road) => latLngsOf(road.path)),
    weight: Math.max(1, width * scale),
    color: roadClass === 'major' ? colors.majorRoad : colors.road,
  }));
  return [
    ...classes.map(({ lines, weight }) =>
      L.polyline(lines, { color: colors.casing, weight: weight + 1.5 }),
    ),
    ...classes.map(({ lines, ...look }) => L.polyline(lines, look)),
  ];
}

function houses({ map, base, colors }: Ground): L.Path[] {
  return base.houses.map((house) =>
    L.circleMarker(inView(map, house), {
      radius: 2.5,
      stroke: false,
      fillColor: colors.house,
      fillOpacity: 1,
    }),
  );
}

/** Everything under the labels, bottom first. */
export function groundOf(ground: Ground): L.Path[] {
  const detail = ground.base.roads.length > 0 ? roads : grid;
  return [builtUp, seaAndBorders, detail, houses].flatMap((layer) =>
    layer(ground),
  );
}
