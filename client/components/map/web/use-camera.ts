import { MAP_ZOOM, type Viewport } from '@barbershop/core/contract/places';
import L from 'leaflet';
import {
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { conventions } from '@/services/format';
import type { MapProps } from '../map-props';
import { inView, pointOf, viewOf, viewportOf, zoomToFit } from './geometry';

/** A new one each time the map comes to rest. */
export interface Camera {
  map: L.Map;
  zoom: number;
  viewport: Viewport;
}

const CREDIT = '© OpenStreetMap · GeoNames · Natural Earth';

function mapIn(element: HTMLElement, still: boolean): L.Map {
  const map = L.map(element, {
    minZoom: MAP_ZOOM.min,
    maxZoom: MAP_ZOOM.max,
    zoomSnap: 0.25,
    worldCopyJump: true,
    renderer: L.canvas({ padding: 0.3 }),
    zoomControl: false,
    trackResize: false,
    scrollWheelZoom: false,
    // Leaflet's zoom animation outlives a map that is removed during it.
    zoomAnimation: false,
    keyboard: !still,
  });
  map.attributionControl.setPrefix(false).addAttribution(CREDIT);
  if (!still)
    L.control
      .scale({
        imperial: conventions().usesMiles,
        metric: !conventions().usesMiles,
        position: 'topleft',
        maxWidth: 70,
      })
      .addTo(map);
  // The wheel scrolls the page until the map has been clicked.
  map.on('focus', () => map.scrollWheelZoom.enable());
  map.on('blur', () => map.scrollWheelZoom.disable());
  return map;
}

/** Makes the map, follows `focus` and `chosenId`, and reports the user's own moves and taps. */
export function useCamera(
  element: RefObject<HTMLElement | null>,
  props: MapProps,
): Camera | null {
  const { focus, chosenId, still = false } = props;
  const [camera, setCamera] = useState<Camera | null>(null);
  const steering = useRef(false);
  const userMoved = useRef(false);
  const map = camera?.map;

  function steer(move: () => void): void {
    steering.current = true;
    move();
    steering.current = false;
  }

  const fit = useEffectEvent((target: L.Map) => {
    userMoved.current = false;
    steer(() =>
      target.setView(focus.centre, zoomToFit(target, focus), {
        animate: false,
      }),
    );
  });
  const resize = useEffectEvent((target: L.Map) => {
    steer(() => target.invalidateSize());
    if (!userMoved.current) fit(target);
  });
  const rest = useEffectEvent((target: L.Map) => {
    setCamera({
      map: target,
      zoom: target.getZoom(),
      viewport: viewportOf(target),
    });
    if (steering.current) return;
    userMoved.current = true;
    props.onViewMove?.(viewOf(target));
  });
  const tap = useEffectEvent(({ latlng }: L.LeafletMouseEvent) => {
    props.onPinMove?.(pointOf(latlng));
    props.onChoose?.([]);
  });
  const revealChosen = useEffectEvent(() => {
    const chosen = props.pins?.find(({ id }) => id === chosenId);
    if (!map || !chosen) return;
    steer(() =>
      map.panInside(inView(map, chosen), { padding: [32, 32], animate: false }),
    );
  });

  useEffect(() => {
    if (!element.current) return;
    const made = mapIn(element.current, still);
    made.on('moveend', () => rest(made)).on('click', (event) => tap(event));
    fit(made);
    // A screen that is covered by another has no size.
    const sizes = new ResizeObserver(
      ([entry]) => entry?.contentRect.width && resize(made),
    );
    sizes.observe(element.current);
    return () => {
      sizes.disconnect();
      made.off('moveend').remove();
    };
  }, [element, still]);

  useEffect(() => {
    if (map) fit(map);
  }, [map, focus.centre.lat, focus.centre.lng, focus.radiusKm]);
  useEffect(() => revealChosen(), [chosenId]);

  return camera;
}
