import { MAP_ZOOM } from '@barbershop/core/contract/places';
import type { Point } from '@barbershop/core/distance';
import { t } from '@lingui/core/macro';
import { useMemo } from 'react';
import Supercluster from 'supercluster';
import type { MapPin } from './map-props';

/** One shop, or several too close to tell apart. */
export interface Cluster extends Point {
  key: string;
  ids: string[];
  label: string;
  caption: string | undefined;
  /** Where it falls apart. Null for one shop, or for shops at one position. */
  splitZoom: number | null;
}

const PIN_SPACING_PX = 54;

function indexOf(pins: MapPin[]): Supercluster<MapPin> {
  return new Supercluster<MapPin>({
    radius: PIN_SPACING_PX,
    extent: 256,
    maxZoom: MAP_ZOOM.max,
  }).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );
}

function clustersAt(index: Supercluster<MapPin>, zoom: number): Cluster[] {
  return index
    .getClusters([-180, -90, 180, 90], zoom)
    .map(({ properties, geometry }) => {
      if (!('cluster_id' in properties)) {
        const { id, lat, lng, label, caption } = properties;
        return {
          key: id,
          ids: [id],
          lat,
          lng,
          label,
          caption,
          splitZoom: null,
        };
      }
      const [lng = 0, lat = 0] = geometry.coordinates;
      const ids = index
        .getLeaves(properties.cluster_id, Infinity)
        .map((leaf) => leaf.properties.id);
      const splitZoom = index.getClusterExpansionZoom(properties.cluster_id);
      return {
        key: `${ids[0]}+${ids.length}`,
        ids,
        lat,
        lng,
        label: t`${ids.length} shops`,
        caption: String(ids.length),
        splitZoom: splitZoom < MAP_ZOOM.max ? splitZoom : null,
      };
    });
}

export function useClusters(
  pins: MapPin[] | undefined,
  zoom: number,
): Cluster[] {
  const index = useMemo(() => indexOf(pins ?? []), [pins]);
  const level = Math.round(zoom);
  return useMemo(() => clustersAt(index, level), [index, level]);
}
