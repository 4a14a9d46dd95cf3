import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { Callout } from '@/components/callout';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { Page } from '@/components/page';
import { PlaceSearch } from '@/components/place-search';
import { Spinner } from '@/components/query-state';
import { useSearchArea, type SearchArea } from '@/hooks/search-area';
import { POSITION_PROBLEMS } from '@/services/location';
import { FilterChips } from './filter-chips';
import type { Filters } from './filters';
import { Results } from './results';

function originWords({ origin }: SearchArea): string {
  if (origin === 'position') return 'Near you';
  return origin === 'map'
    ? 'Around the middle of the map'
    : `Near ${origin.name}`;
}

export function Discover(): ReactElement {
  const { area, locating, problem, locate, goToPlace, goToView, setRadius } =
    useSearchArea();
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  // The chips answer a tap at once, and the map and list follow.
  const searchedFor = useDeferredValue(filters);
  const cause = problem && POSITION_PROBLEMS[problem];

  return (
    <Page
      title="Discover"
      subtitle={
        locating
          ? 'Finding your position…'
          : area
            ? originWords(area)
            : 'Barbers near any address'
      }
      scroll={!area}
      action={
        <IconButton
          icon={LocateFixed}
          label="Use my position"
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
            label="Search an address or city"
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
              message={`${cause} Search by address instead.`}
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
          title="Where should we look?"
          hint={`${cause} Type an address or a city above to see its shops.`}
        />
      ) : (
        <Spinner />
      )}
    </Page>
  );
}
