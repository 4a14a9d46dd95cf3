import { MINUTE_MS } from '@barbershop/core/calendar-date';
import type { OutputOf } from '@barbershop/core/contract';
import type {
  BaseMap,
  Surroundings,
  Viewport,
} from '@barbershop/core/contract/places';
import type { Point } from '@barbershop/core/distance';
import type { UseQueryResult } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { useCall } from './use-call';
import { useDebounced } from './use-debounced';

/** Places change only when an operator imports streets. */
const READ = { background: true, staleTime: 5 * MINUTE_MS };

interface Suggestions {
  query: UseQueryResult<OutputOf<'findPlaces'>>;
  /** The answer, or the failure, belongs to the text as it now stands. */
  current: boolean;
}

/** Suggests places as someone types. Null text asks nothing. */
export function useSuggestions(
  text: string | null,
  near: Point | null | undefined,
): Suggestions {
  const q = useDebounced(text, 200);
  const query = useCall(
    'findPlaces',
    q
      ? {
          q,
          country: /^[A-Z]{2}$/.exec(getLocales()[0].regionCode ?? '')?.[0],
          ...(near && { lat: near.lat, lng: near.lng }),
        }
      : null,
    { ...READ, keepPrevious: true },
  );
  return {
    query,
    current: q === text && !query.isPlaceholderData && !query.isPending,
  };
}

export function useSurroundings(
  point: Point | null,
  country?: string,
): UseQueryResult<Surroundings> {
  return useCall(
    'readSurroundings',
    point && { lat: point.lat, lng: point.lng, country },
    { ...READ, keepPrevious: true },
  );
}

export function useBaseMap(viewport: Viewport | null): UseQueryResult<BaseMap> {
  return useCall('readBaseMap', viewport, { ...READ, keepPrevious: true });
}
