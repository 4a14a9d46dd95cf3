import {
  boxAround,
  KM_PER_DEGREE,
  type Point,
} from '@barbershop/core/distance';
import { t } from '@lingui/core/macro';
import Constants from 'expo-constants';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import MapView, {
  Circle,
  type LatLng,
  Marker,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';
import { useTheme } from '@/theme';
import { ClusterMarker } from './cluster-marker';
import { type Cluster, useClusters } from './clusters';
import type { MapProps } from './map-props';

/** Android crashes on a map without a key. */
export function canShowMap(): boolean {
  return Constants.expoConfig?.extra?.hasMapsKey === true;
}

const coordinateOf = ({ lat, lng }: Point): LatLng => ({
  latitude: lat,
  longitude: lng,
});
const pointOf = ({ latitude, longitude }: LatLng): Point => ({
  lat: latitude,
  lng: longitude,
});

function regionOf({ centre, radiusKm }: MapProps['focus']): Region {
  const { south, west, north, east } = boxAround(centre, radiusKm * 1.05);
  return {
    ...coordinateOf(centre),
    latitudeDelta: north - south,
    longitudeDelta: east > west ? east - west : east - west + 360,
  };
}

function viewOf(region: Region): MapProps['focus'] {
  const across =
    region.longitudeDelta * Math.cos((region.latitude * Math.PI) / 180);
  return {
    centre: pointOf(region),
    radiusKm: (Math.min(region.latitudeDelta, across) * KM_PER_DEGREE) / 2,
  };
}

export function Surface({
  label,
  focus,
  ringKm,
  onViewMove,
  pins,
  chosenId,
  onChoose,
  pin,
  onPinMove,
  still,
}: MapProps): ReactElement {
  const { colors, dark } = useTheme();
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const [region, setRegion] = useState(() => regionOf(focus));
  const { width } = useWindowDimensions();
  const clusters = useClusters(
    pins,
    Math.log2((360 * width) / 256 / region.longitudeDelta),
  );

  const fit = useEffectEvent(() =>
    map.current?.animateToRegion(regionOf(focus), 300),
  );
  useEffect(() => {
    if (ready) fit();
  }, [ready, focus.centre.lat, focus.centre.lng, focus.radiusKm]);

  const revealChosen = useEffectEvent(() => {
    const chosen = pins?.find(({ id }) => id === chosenId);
    const outOfView =
      chosen &&
      (Math.abs(chosen.lat - region.latitude) > region.latitudeDelta / 2 ||
        Math.abs(chosen.lng - region.longitude) > region.longitudeDelta / 2);
    if (outOfView) map.current?.animateCamera({ center: coordinateOf(chosen) });
  });
  useEffect(() => revealChosen(), [chosenId]);

  function choose(cluster: Cluster): void {
    onChoose?.(cluster.ids);
    if (cluster.splitZoom !== null) {
      map.current?.animateCamera({
        center: coordinateOf(cluster),
        zoom: cluster.splitZoom,
      });
    }
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      initialRegion={regionOf(focus)}
      pointerEvents={still ? 'none' : 'auto'}
      liteMode={still}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={(moved, { isGesture }) => {
        setRegion(moved);
        if (isGesture) onViewMove?.(viewOf(moved));
      }}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action === 'marker-press') return;
        onPinMove?.(pointOf(nativeEvent.coordinate));
        onChoose?.([]);
      }}
      onPoiClick={({ nativeEvent }) =>
        onPinMove?.(pointOf(nativeEvent.coordinate))
      }
    >
      {ringKm !== undefined && (
        <Circle
          center={coordinateOf(focus.centre)}
          radius={ringKm * 1000}
          strokeColor={colors.accent}
          fillColor={`${colors.accent}14`}
        />
      )}
      {clusters.map((cluster) => (
        <ClusterMarker
          key={cluster.key}
          cluster={cluster}
          chosen={cluster.ids.some((id) => id === chosenId)}
          onPress={() => choose(cluster)}
        />
      ))}
      {pin && (
        <Marker
          accessibilityLabel={t`Shop pin`}
          coordinate={coordinateOf(pin)}
          pinColor={colors.accent}
          draggable={Boolean(onPinMove)}
          onDragEnd={({ nativeEvent }) =>
            onPinMove?.(pointOf(nativeEvent.coordinate))
          }
        />
      )}
    </MapView>
  );
}
