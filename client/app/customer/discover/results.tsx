import { MINUTE_MS } from '@barbershop/core/calendar-date';
import type { Overview } from '@barbershop/core/contract/discovery';
import { t } from '@lingui/core/macro';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import type { Circle } from '@/components/map';
import { ListingCard } from '@/components/places/listing-card';
import { PagedList } from '@/components/ui/paged-list';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useOffline } from '@/hooks/connection';
import type { SearchArea } from '@/hooks/search-area';
import { useCall, usePagedCall } from '@/hooks/use-call';
import { useWide } from '@/hooks/use-wide';
import { formatDistance } from '@/services/format';
import { counted } from '@/services/format/counts';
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
  if (!overview) return t`Shops`;
  const count = counted.shops(overview.pins.length);
  return overview.complete ? count : t`Over ${count}`;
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

  const wide = useWide();
  const map = (
    <ResultsMap
      area={area}
      search={search}
      pins={survey.data?.pins ?? []}
      onSearchView={onSearchView}
    />
  );
  const shops = (
    <PagedList
      query={list}
      startsOverWith={JSON.stringify(search)}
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
          {!wide && map}
          {(list.isPlaceholderData || Boolean(list.data?.items.length)) && (
            <Row aria-live="polite">
              <Text variant="strong" style={styles.grow}>
                {t`${countWords(overview)} within ${formatDistance(area.radiusKm)}`}
              </Text>
              {list.isPlaceholderData && (
                <ActivityIndicator
                  aria-label={t`Updating`}
                  color={colors.accent}
                />
              )}
            </Row>
          )}
        </>
      }
    />
  );
  if (!wide) return shops;
  return (
    <View style={styles.sides}>
      <View style={styles.listSide}>{shops}</View>
      <ScrollView style={styles.grow} contentContainerStyle={styles.mapSide}>
        {map}
      </ScrollView>
    </View>
  );
}
