import type { BaseMap } from '@barbershop/core/contract/places';
import { distanceKm } from '@barbershop/core/distance';
import L from 'leaflet';
import { formatDistance } from '@/services/format';
import { inView, pointOf } from './geometry';

export interface Signpost {
  text: string;
  /** From the middle of the map, in pixels. */
  toward: L.Point;
}

const MOST_SIGNPOSTS = 6;
const ARROWS = ['→', '↘', '↓', '↙', '←', '↖', '↑', '↗'];

const fame = ({ population }: BaseMap['towns'][number]): number =>
  (population + 1000) ** 0.3;

/** Points to the nearest towns out of view, so that a map without streets still gives bearings. */
export function signpostsOf(map: L.Map, { towns }: BaseMap): Signpost[] {
  const centre = pointOf(map.getCenter());
  const middle = map.getSize().divideBy(2);
  return towns
    .filter((town) => !map.getBounds().contains(inView(map, town)))
    .map((town) => ({ town, km: distanceKm(centre, town) }))
    .sort((a, b) => a.km / fame(a.town) - b.km / fame(b.town))
    .slice(0, MOST_SIGNPOSTS)
    .map(({ town, km }) => {
      const toward = map
        .latLngToContainerPoint(inView(map, town))
        .subtract(middle);
      const arrow = ARROWS.at(
        Math.round(Math.atan2(toward.y, toward.x) / (Math.PI / 4)),
      );
      // The variation selector keeps a diagonal arrow from becoming an emoji.
      return {
        text: `${arrow}\uFE0E ${town.name} · ${formatDistance(km)}`,
        toward,
      };
    });
}
