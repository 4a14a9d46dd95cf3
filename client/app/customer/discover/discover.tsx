import { t } from '@lingui/core/macro';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { PlaceSearch } from '@/components/places/place-search';
import { Callout } from '@/components/ui/callout';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Page } from '@/components/ui/page';
import { Spinner } from '@/components/ui/query-state';
import { useSurroundings } from '@/hooks/places';
import { type SearchArea, useSearchArea } from '@/hooks/search-area';
import { useWide } from '@/hooks/use-wide';
import { positionProblems } from '@/services/device/location';
import { FilterChips } from './filter-chips';
import type { Filters } from './filters';
import { Results } from './results';

function originWords({ origin }: SearchArea): string {
  if (origin === 'position') return t`Near you`;
  return origin === 'map'
    ? t`Around the middle of the map`
    : t`Near ${origin.name}`;
}

export function Discover(): ReactElement {
  const { area, locating, problem, locate, goToPlace, goToView, setRadius } =
    useSearchArea();
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<Filters & { currency?: string }>({});
  const currency = useSurroundings(area?.centre ?? null).data?.currency;
  // A figure means something else in another currency.
  if (
    chosen.maxPriceCents !== undefined &&
    currency &&
    chosen.currency !== currency
  )
    setChosen({ ...chosen, maxPriceCents: undefined });
  const filters = useMemo(() => ({ ...chosen, currency: undefined }), [chosen]);
  const setFilters = (next: Filters): void => setChosen({ ...next, currency });
  // The chips answer a tap at once, and the map and list follow.
  const searchedFor = useDeferredValue(filters);
  const cause = problem && positionProblems()[problem];

  return (
    <Page
      title={t`Discover`}
      subtitle={
        locating
          ? t`Finding your position…`
          : area
            ? originWords(area)
            : t`Barbers near any address`
      }
      scroll={!area}
      fullWidth={useWide()}
      action={
        <IconButton
          icon={LocateFixed}
          label={t`Use my position`}
          variant={area?.origin === 'position' ? 'secondary' : 'outline'}
          disabled={locating}
          onPress={() => {
            setTyped('');
            return locate();
          }}
        />
      }
      header={
        <>
          <PlaceSearch
            label={t`Search an address or city`}
            selectTextOnFocus
            value={typed}
            onChangeText={setTyped}
            near={area?.centre}
            onPick={(place) => {
              setTyped(place.label);
              goToPlace(place);
            }}
          />
          {area && cause && (
            <Callout
              tone="warning"
              message={t`${cause} Search by address instead.`}
            />
          )}
          {area && (
            <FilterChips
              area={area}
              filters={filters}
              onFilter={setFilters}
              onRadius={setRadius}
            />
          )}
        </>
      }
    >
      {area ? (
        <Results
          area={area}
          filters={searchedFor}
          onRadius={setRadius}
          onClearFilters={() => setFilters({})}
          onSearchView={(view) => {
            setTyped('');
            goToView(view);
          }}
        />
      ) : cause ? (
        <EmptyState
          icon={MapPinned}
          title={t`Where should we look?`}
          hint={t`${cause} Type an address or a city above to see its shops.`}
        />
      ) : (
        <Spinner />
      )}
    </Page>
  );
}
