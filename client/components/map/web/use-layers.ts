import type { BaseMap } from '@barbershop/core/contract/places';
import type { Point } from '@barbershop/core/distance';
import { t } from '@lingui/core/macro';
import L from 'leaflet';
import { useEffect, useEffectEvent } from 'react';
import { useTheme } from '@/theme';
import type { MapColors } from '@/theme/map';
import type { Cluster } from '../clusters';
import type { MapProps } from '../map-props';
import { inView, pointOf } from './geometry';
import { groundOf } from './ground';
import { iconOf, spanOf } from './icons';
import { labelsOf } from './labels';
import type { Camera } from './use-camera';

const TARGET_PX = 44;

/** Returns what takes them off again. */
function show(map: L.Map, layers: L.Layer[]): () => void {
  const group = L.layerGroup(layers).addTo(map);
  return () => void group.remove();
}

/** Changes when the view crosses longitude 180, and markers must move to its side. */
function sideOf(camera: Camera | null): number {
  return Math.sign(camera?.map.getCenter().lng ?? 0);
}

export function useGround(
  camera: Camera | null,
  base: BaseMap | undefined,
  colors: MapColors,
  {
    focus: {
      centre: { lat, lng },
    },
    ringKm,
  }: MapProps,
): void {
  const { accent, card } = useTheme().colors;
  useEffect(() => {
    if (!camera) return;
    const { map } = camera;
    const centre = inView(map, { lat, lng });
    const paths = base ? groundOf({ map, base, colors }) : [];
    if (ringKm) {
      paths.push(
        L.circle(centre, {
          radius: ringKm * 1000,
          color: accent,
          weight: 1.5,
          opacity: 0.7,
          fillOpacity: 0.06,
        }),
        L.circleMarker(centre, {
          radius: 6,
          color: card,
          weight: 2,
          fillColor: accent,
          fillOpacity: 1,
        }),
      );
    }
    for (const path of paths) path.options.interactive = false;
    return show(map, paths);
  }, [camera, base, colors, accent, card, lat, lng, ringKm]);
}

export function useLabels(
  camera: Camera | null,
  base: BaseMap | undefined,
  clusters: Cluster[],
  { pin }: MapProps,
): void {
  const { lat, lng } = pin ?? {};
  useEffect(() => {
    if (!camera || !base) return;
    const { map } = camera;
    const pixelOf = (point: Point): L.Point =>
      map.latLngToContainerPoint(inView(map, point));
    const pins = clusters.map(pixelOf);
    if (lat !== undefined && lng !== undefined)
      pins.push(pixelOf({ lat, lng }).subtract([0, TARGET_PX / 2]));
    return show(map, labelsOf(map, base, pins));
  }, [camera, base, clusters, lat, lng]);
}

export function useShopPins(
  camera: Camera | null,
  clusters: Cluster[],
  { chosenId, onChoose, still }: MapProps,
): void {
  const map = camera?.map;
  const side = sideOf(camera);
  const choose = useEffectEvent((cluster: Cluster, at: L.LatLng) => {
    onChoose?.(cluster.ids);
    if (cluster.splitZoom !== null) map?.setView(at, cluster.splitZoom);
  });

  useEffect(() => {
    if (!map) return;
    const markers = clusters.map((cluster) => {
      const at = inView(map, cluster);
      const chosen = cluster.ids.some((id) => id === chosenId);
      const classes = [
        'map-cluster',
        { several: cluster.ids.length > 1, chosen },
      ];
      const marker = L.marker(at, {
        icon: iconOf(classes, spanOf(cluster.caption), {
          iconSize: [TARGET_PX, TARGET_PX],
        }),
        zIndexOffset: chosen ? 1000 : 0,
        keyboard: !still,
        autoPanOnFocus: false,
      });
      return marker
        .on(
          'add',
          () =>
            still ||
            marker.getElement()?.setAttribute('aria-label', cluster.label),
        )
        .on('click', () => choose(cluster, at))
        .on('keypress', ({ originalEvent: { key } }) => {
          if (key === 'Enter' || key === ' ') choose(cluster, at);
        });
    });
    return show(map, markers);
  }, [map, side, clusters, chosenId, still]);
}

export function usePlacedPin(
  camera: Camera | null,
  { pin, onPinMove }: MapProps,
): void {
  const map = camera?.map;
  const side = sideOf(camera);
  const { lat, lng } = pin ?? {};
  const draggable = Boolean(onPinMove);
  const drop = useEffectEvent((point: Point) => onPinMove?.(point));

  useEffect(() => {
    if (!map || lat === undefined || lng === undefined) return;
    const marker = L.marker(inView(map, { lat, lng }), {
      icon: iconOf('map-pin', spanOf(), {
        iconSize: [TARGET_PX, TARGET_PX],
        iconAnchor: [TARGET_PX / 2, TARGET_PX],
      }),
      draggable,
      autoPan: true,
      autoPanPadding: [16, 16],
      keyboard: false,
    });
    marker.on('dragend', () => drop(pointOf(marker.getLatLng())));
    const remove = show(map, [marker]);
    marker.getElement()?.setAttribute('role', 'img');
    marker.getElement()?.setAttribute('aria-label', t`Shop pin`);
    return remove;
  }, [map, side, lat, lng, draggable]);
}
