import { MAP_ZOOM, type Viewport } from '@barbershop/core/contract/places';
import {
  KM_PER_DEGREE,
  wrapLongitude,
  type Point,
} from '@barbershop/core/distance';
import L from 'leaflet';
import type { Circle } from '../map-props';

/** The copy of a point that lies in view, on a map that runs past longitude 180. */
export function inView(map: L.Map, { lat, lng }: Point): L.LatLng {
  const middle = map.getCenter().lng;
  return L.latLng(lat, middle + wrapLongitude(lng - middle));
}

export function pointOf({ lat, lng }: L.LatLng): Point {
  return {
    lat: Math.max(-90, Math.min(90, L.Util.formatNum(lat))),
    lng: L.Util.formatNum(wrapLongitude(lng)),
  };
}

export function latLngsOf(path: number[]): L.LatLng[] {
  return path.flatMap((lat, at) =>
    at % 2 ? [] : L.latLng(lat, path[at + 1] ?? 0),
  );
}

export function kmPerPixel(zoom: number, lat: number): number {
  return (
    (KM_PER_DEGREE * 360 * Math.cos((lat * Math.PI) / 180)) / 256 / 2 ** zoom
  );
}

function halfSide(map: L.Map): number {
  const { x, y } = map.getSize();
  return Math.min(x, y) / 2;
}

export function zoomToFit(map: L.Map, { centre, radiusKm }: Circle): number {
  const zoom = Math.log2(
    (kmPerPixel(0, centre.lat) * halfSide(map)) / (radiusKm * 1.05),
  );
  return Math.max(MAP_ZOOM.min, Math.floor(zoom * 4) / 4);
}

export function viewOf(map: L.Map): Circle {
  const centre = pointOf(map.getCenter());
  return {
    centre,
    radiusKm: halfSide(map) * kmPerPixel(map.getZoom(), centre.lat),
  };
}

/** The view, padded and snapped to a grid, so that a small pan asks for nothing new. */
export function viewportOf(map: L.Map): Viewport {
  const zoom = Math.round(map.getZoom());
  const step = 180 / 2 ** zoom;
  const bounds = map.getBounds().pad(0.2);
  const down = (degrees: number, limit: number): number =>
    Math.max(-limit, Math.floor(degrees / step) * step);
  const up = (degrees: number, limit: number): number => -down(-degrees, limit);
  return {
    south: down(bounds.getSouth(), 90),
    west: down(bounds.getWest(), 540),
    north: up(bounds.getNorth(), 90),
    east: up(bounds.getEast(), 540),
    zoom,
  };
}
