import type { Place } from '@barbershop/core/contract/places';
import type { Point } from '@barbershop/core/distance';
import MapPin from 'lucide-react-native/icons/map-pin';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { ActivityIndicator, Keyboard } from 'react-native';
import { useOffline } from '@/hooks/connection';
import { useSuggestions } from '@/hooks/places';
import { useTheme } from '@/theme';
import { Callout } from './callout';
import type { FieldProps } from './field';
import { PlaceSuggestions } from './place-suggestions';
import { SearchField } from './search-field';
import { Column } from './stack';

interface Props extends FieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** A suggestion was tapped, or the first was taken with the return key. */
  onPick: (place: Place) => void;
  /** Places around here come first. */
  near?: Point | null;
  /** What to do instead, shown under "Address not found". */
  notFoundHint?: string;
}

const LEAST_CHARACTERS = 2;
const MOST_SHOWN = 5;

/** Suggestions open below the field on typing, and close on a pick or when `value` is set from outside. */
export function PlaceSearch({
  value,
  onChangeText,
  onPick,
  near,
  notFoundHint = 'Check the spelling, or try the name of the town.',
  style,
  ...field
}: Props): ReactElement {
  const { colors } = useTheme();
  const offline = useOffline();
  const [asked, setAsked] = useState<{ text: string } | null>(null);
  const takeFirst = useRef(false);
  const open = asked?.text === value && value.trim().length >= LEAST_CHARACTERS;
  const { query, current } = useSuggestions(open ? value.trim() : null, near);
  const places = query.data?.items ?? [];
  const first = open && current ? places[0] : undefined;

  function pick(place: Place): void {
    takeFirst.current = false;
    setAsked(null);
    Keyboard.dismiss();
    onPick(place);
  }

  // The return key may be pressed before the answer is in.
  const pickIfWanted = useEffectEvent(() => {
    if (first && takeFirst.current) pick(first);
  });
  useEffect(() => pickIfWanted(), [first, asked]);

  function outcome(): ReactElement | null {
    if (offline && !first)
      return (
        <Callout
          tone="neutral"
          message="You are offline. Address search needs a connection."
        />
      );
    if (current && query.error) {
      return (
        <Callout
          tone="danger"
          message={query.error.message}
          action={{ label: 'Retry', onPress: () => query.refetch() }}
        />
      );
    }
    if (places.length > 0)
      return (
        <PlaceSuggestions places={places.slice(0, MOST_SHOWN)} onPick={pick} />
      );
    if (!current)
      return <ActivityIndicator aria-label="Searching" color={colors.accent} />;
    return (
      <Callout
        tone="warning"
        title="Address not found"
        message={notFoundHint}
      />
    );
  }

  return (
    <Column gap="sm" style={style}>
      <SearchField
        icon={MapPin}
        {...field}
        value={value}
        onChangeText={(text) => {
          takeFirst.current = false;
          setAsked({ text });
          onChangeText(text);
        }}
        onSubmitEditing={() => {
          takeFirst.current = true;
          setAsked({ text: value });
        }}
      />
      {open && <Column aria-live="polite">{outcome()}</Column>}
    </Column>
  );
}
