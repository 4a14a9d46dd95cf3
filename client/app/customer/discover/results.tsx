import { MINUTE_MS } from '@barbershop/core/calendar-date';
import type { Overview } from '@barbershop/core/contract/discovery';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListingCard } from '@/components/listing-card';
import type { Circle } from '@/components/map';
import { PagedList } from '@/components/paged-list';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useOffline } from '@/hooks/connection';
import type { SearchArea } from '@/hooks/search-area';
import { useCall, usePagedCall } from '@/hooks/use-call';
import { formatCount } from '@/services/format';
import { useTheme } from '@/theme';
import { useStyles } from './discover-styles';
import type { Filters } from './filters';
import { NoShops } from './no-shops';
import { ResultsMap } from './results-map';

interface Props {
  area: SearchArea;
  filters: Filters;
  onRadius: (radiusKm: number) => void;
  onClearFilters: () => void;
  onSearchView: (view: Circle) => void;
}

function countWords(overview: Overview | undefined): string {
  if (!overview) return 'Shops';
  const count = formatCount(overview.pins.length, 'shop');
  return overview.complete ? count : `Over ${count}`;
}

export function Results({
  area,
  filters,
  onRadius,
  onClearFilters,
  onSearchView,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const search = { ...area.centre, radiusKm: area.radiusKm, ...filters };
  // Offline, the last answer would stand for good under filters that it does not meet.
  const keepPrevious = !useOffline();
  const list = usePagedCall('discoverShops', search, {
    keepPrevious,
    // Free times are taken, and pass, while the list is being read.
    refetchInterval: useIsFocused() ? MINUTE_MS : undefined,
  });
  const survey = useCall('surveyShops', search, {
    keepPrevious,
    background: true,
  });
  const overview = survey.isPlaceholderData ? undefined : survey.data;
  const foundNone = !list.isPlaceholderData && list.data?.items.length === 0;

  return (
    <PagedList
      query={list}
      row={(listing) => <ListingCard listing={listing} />}
      header={
        <>
          {/* Above the map, which on a small phone would push its button out of sight. */}
          {foundNone && (
            <NoShops
              filters={filters}
              overview={overview}
              onRadius={onRadius}
              onClearFilters={onClearFilters}
            />
          )}
          <ResultsMap
            area={area}
            search={search}
            pins={survey.data?.pins ?? []}
            onSearchView={onSearchView}
          />
          {(list.isPlaceholderData || Boolean(list.data?.items.length)) && (
            <Row aria-live="polite">
              <Text variant="strong" style={styles.grow}>
                {countWords(overview)} within {area.radiusKm.toLocaleString()}{' '}
                km
              </Text>
              {list.isPlaceholderData && (
                <ActivityIndicator
                  aria-label="Updating"
                  color={colors.accent}
                />
              )}
            </Row>
          )}
        </>
      }
    />
  );
}
