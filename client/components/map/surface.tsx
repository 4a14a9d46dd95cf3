import { t } from '@lingui/core/macro';
import { lazy, type ReactElement, Suspense, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Callout } from '@/components/ui/callout';
import type { MapProps } from './map-props';

function Unavailable(): ReactElement {
  return (
    <Callout
      tone="neutral"
      message={t`The map could not be fetched. Reload the page once you are back online.`}
    />
  );
}

const WebMap = lazy<(props: MapProps) => ReactElement>(() =>
  import('./web/web-map').catch(() => ({ default: Unavailable })),
);

export function canShowMap(): boolean {
  return true;
}

/** A still map's code is fetched only once its place has been scrolled into sight. */
export function Surface(props: MapProps): ReactElement {
  const [inSight, setInSight] = useState(!props.still);

  function watch(place: HTMLDivElement): () => void {
    const observer = new IntersectionObserver((changes) =>
      setInSight(changes.some(({ isIntersecting }) => isIntersecting)),
    );
    observer.observe(place);
    return () => observer.disconnect();
  }

  if (!inSight) return <div ref={watch} style={{ flex: 1 }} />;
  return (
    <Suspense
      fallback={
        <ActivityIndicator
          aria-label={t`Loading the map`}
          style={StyleSheet.absoluteFill}
        />
      }
    >
      <WebMap {...props} />
    </Suspense>
  );
}
