import { lazy, Suspense, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Callout } from '../callout';
import type { MapProps } from './map-props';

function Unavailable(): ReactElement {
  return (
    <Callout
      tone="neutral"
      message="The map could not be fetched. Reload the page once you are back online."
    />
  );
}

const WebMap = lazy<(props: MapProps) => ReactElement>(() =>
  import('./web/web-map').catch(() => ({ default: Unavailable })),
);

export function canShowMap(): boolean {
  return true;
}

export function Surface(props: MapProps): ReactElement {
  return (
    <Suspense
      fallback={
        <ActivityIndicator
          aria-label="Loading the map"
          style={StyleSheet.absoluteFill}
        />
      }
    >
      <WebMap {...props} />
    </Suspense>
  );
}
