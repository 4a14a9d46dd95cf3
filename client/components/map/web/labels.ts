import type { BaseMap } from '@barbershop/core/contract/places';
import L from 'leaflet';
import { inView, latLngsOf } from './geometry';
import { iconOf, spanOf } from './icons';
import { signpostsOf } from './signposts';

interface Label {
  text: string;
  /** In pixels from the map's corner. */
  at: L.Point;
  fontSize: number;
  angle: number;
  classes?: string[];
}

const STREET_NAMES_FROM_ZOOM = 14.5;
const SIGNPOSTS_FROM_ZOOM = 13;
const SIGNPOST_INSET_PX = 36;
const CITY_POPULATION = 100_000;
const PIN_RADIUS_PX = 24;
const STREET_FONT = 11;
const LETTER_WIDTH = 0.58;
/** A label claims discs of this radius along its text. */
const CLEARANCE_PX = 11;

const widthOf = (text: string, fontSize: number): number =>
  text.length * fontSize * LETTER_WIDTH;

function townLabels(map: L.Map, { towns }: BaseMap): Label[] {
  return towns.map((town) => {
    const isCity = town.population > CITY_POPULATION;
    return {
      text: town.name,
      at: map.latLngToContainerPoint(inView(map, town)).add([0, 9]),
      fontSize: isCity ? 13 : 11,
      angle: 0,
      classes: isCity ? ['town', 'city'] : ['town'],
    };
  });
}

/** The longest nearly straight stretch among a line's points. */
function longestStretch(points: L.Point[]): [L.Point, L.Point] | null {
  let best: [L.Point, L.Point] | null = null;
  let start = points[0];
  let walked = 0;
  for (const [index, point] of points.entries()) {
    const previous = points[index - 1];
    if (!previous || !start) continue;
    walked += previous.distanceTo(point);
    if (start.distanceTo(point) < 0.99 * walked) {
      start = previous;
      walked = previous.distanceTo(point);
    }
    if (!best || start.distanceTo(point) > best[0].distanceTo(best[1]))
      best = [start, point];
  }
  return best;
}

function streetLabels(map: L.Map, { roads }: BaseMap): Label[] {
  if (map.getZoom() < STREET_NAMES_FROM_ZOOM) return [];
  const around = map.getBounds().pad(0.1);
  return roads.flatMap(({ name, path }) => {
    const points = latLngsOf(path).filter((point) => around.contains(point));
    const stretch = longestStretch(
      points.map((point) => map.latLngToContainerPoint(point)),
    );
    if (!name || !stretch) return [];
    const [from, to] = stretch;
    if (from.distanceTo(to) < 0.55 * widthOf(name, STREET_FONT)) return [];
    const angle = Math.atan((to.y - from.y) / (to.x - from.x));
    return {
      text: name,
      at: from.add(to).divideBy(2),
      fontSize: STREET_FONT,
      angle,
    };
  });
}

function houseLabels(map: L.Map, { houses }: BaseMap): Label[] {
  return houses.map((house) => ({
    text: house.name,
    at: map.latLngToContainerPoint(inView(map, house)).add([0, 13]),
    fontSize: STREET_FONT,
    angle: 0,
  }));
}

function signpostLabels(map: L.Map, base: BaseMap): Label[] {
  if (base.roads.length > 0 || map.getZoom() < SIGNPOSTS_FROM_ZOOM) return [];
  const middle = map.getSize().divideBy(2);
  return signpostsOf(map, base).map(({ text, toward }) => {
    const room = middle.subtract([
      widthOf(text, STREET_FONT) / 2 + CLEARANCE_PX + 4,
      SIGNPOST_INSET_PX,
    ]);
    const reach = Math.min(
      middle.x / Math.abs(toward.x),
      middle.y / Math.abs(toward.y),
    );
    const within = (pixels: number, most: number): number =>
      Math.max(-most, Math.min(most, pixels * reach));
    return {
      text,
      at: middle.add([within(toward.x, room.x), within(toward.y, room.y)]),
      fontSize: STREET_FONT,
      angle: 0,
      classes: ['signpost'],
    };
  });
}

/** Where the scale, the zoom buttons and the credits lie. */
function controlsOf(map: L.Map): L.Bounds[] {
  const { x, y } = map.getSize();
  const credits = L.bounds([0, y - 22], [x, y]);
  if (!map.options.keyboard) return [credits];
  return [
    credits,
    L.bounds([0, 0], [84, 32]),
    L.bounds([x - 58, y - 122], [x, y]),
  ];
}

function footprint({ text, at, fontSize, angle }: Label): L.Point[] {
  const reach = Math.round(widthOf(text, fontSize) / 2 / CLEARANCE_PX);
  const step = L.point(Math.cos(angle), Math.sin(angle)).multiplyBy(
    CLEARANCE_PX,
  );
  return Array.from({ length: 2 * reach + 1 }, (_, index) =>
    at.add(step.multiplyBy(index - reach)),
  );
}

function markerOf(
  map: L.Map,
  { text, at, fontSize, angle, classes }: Label,
): L.Marker {
  const span = spanOf(text);
  span.style.fontSize = `${fontSize}px`;
  span.style.rotate = `${angle}rad`;
  span.ariaHidden = 'true';
  return L.marker(map.containerPointToLatLng(at), {
    icon: iconOf(['map-label', classes], span, { iconSize: [0, 0] }),
    pane: 'shadowPane',
    interactive: false,
    keyboard: false,
  });
}

/** The names that fit in view without touching, the most important first. */
export function labelsOf(
  map: L.Map,
  base: BaseMap,
  pins: L.Point[],
): L.Marker[] {
  const view = L.bounds([4, 8], map.getSize().subtract([4, 8]));
  const controls = controlsOf(map);
  const claimed: L.Point[] = [];
  const written = new Set<string>();
  const isFree = (spot: L.Point): boolean =>
    view.contains(spot) &&
    !controls.some((control) => control.contains(spot)) &&
    claimed.every((other) => other.distanceTo(spot) > 2 * CLEARANCE_PX);
  return [townLabels, streetLabels, houseLabels, signpostLabels]
    .flatMap((labels) => labels(map, base))
    .flatMap((label) => {
      const spots = footprint(label);
      const covered = spots.some((spot) =>
        pins.some((pin) => pin.distanceTo(spot) < PIN_RADIUS_PX),
      );
      if (covered && !label.classes?.includes('city')) return [];
      if (written.has(label.text) || !spots.every(isFree)) return [];
      claimed.push(...spots);
      written.add(label.text);
      return markerOf(map, label);
    });
}
