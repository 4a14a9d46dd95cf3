import 'leaflet/dist/leaflet.css';
import './map.css';
import { MAP_ZOOM } from '@barbershop/core/contract/places';
import { t } from '@lingui/core/macro';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/stack';
import { useBaseMap } from '@/hooks/places';
import { fonts, space, useTheme } from '@/theme';
import { MAP_COLORS } from '@/theme/map';
import { useClusters } from '../clusters';
import type { MapProps } from '../map-props';
import { useCamera } from './use-camera';
import { useGround, useLabels, usePlacedPin, useShopPins } from './use-layers';

export default function WebMap(given: MapProps): ReactElement {
  const [isBlank, setBlank] = useState(true);
  const props: MapProps = {
    ...given,
    onPinMove:
      given.onPinMove && ((point) => given.onPinMove?.(point, isBlank)),
  };
  const { colors, shadow, dark } = useTheme();
  const mapColors = MAP_COLORS[dark ? 'dark' : 'light'];
  const element = useRef<HTMLDivElement>(null);
  const camera = useCamera(element, props);
  const base = useBaseMap(camera?.viewport ?? null).data;
  const lacksStreets = !base?.roads.some(
    ({ roadClass }) => roadClass === 'local',
  );
  if (lacksStreets !== isBlank) setBlank(lacksStreets);
  const clusters = useClusters(props.pins, camera?.zoom ?? 0);
  useGround(camera, base, mapColors, props);
  useLabels(camera, base, clusters, props);
  useShopPins(camera, clusters, props);
  usePlacedPin(camera, props);

  const variables = Object.entries({
    ...colors,
    ...mapColors,
    ...fonts,
    shadow,
  }).map(([name, value]) => [`--${name}`, value]);
  return (
    <>
      <div
        ref={element}
        className="shop-map"
        role={props.still ? 'img' : 'group'}
        aria-label={props.label}
        style={{
          ...Object.fromEntries(variables),
          pointerEvents: props.still ? 'none' : 'auto',
        }}
      />
      {camera && !props.still && (
        <Column gap="xs" style={styles.zoom}>
          <IconButton
            icon={Plus}
            label={t`Zoom in`}
            disabled={camera.zoom >= MAP_ZOOM.max}
            onPress={() => camera.map.zoomIn()}
          />
          <IconButton
            icon={Minus}
            label={t`Zoom out`}
            disabled={camera.zoom <= MAP_ZOOM.min}
            onPress={() => camera.map.zoomOut()}
          />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  zoom: { position: 'absolute', right: space.sm, bottom: space.xl },
});
