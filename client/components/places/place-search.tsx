import type { Place } from '@barbershop/core/contract/places';
import type { Point } from '@barbershop/core/distance';
import { LIMITS } from '@barbershop/core/limits';
import { t } from '@lingui/core/macro';
import MapPin from 'lucide-react-native/icons/map-pin';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { ActivityIndicator, Keyboard } from 'react-native';
import { Callout } from '@/components/ui/callout';
import type { FieldProps } from '@/components/ui/field';
import { SearchField } from '@/components/ui/search-field';
import { Column } from '@/components/ui/stack';
import { useOffline } from '@/hooks/connection';
import { useSuggestions } from '@/hooks/places';
import { isWorthRetrying } from '@/services/api/failures';
import { useTheme } from '@/theme';
import { PlaceSuggestions } from './place-suggestions';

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
  notFoundHint = t`Check the spelling, or try the name of the town.`,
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
    if (first && (takeFirst.current || (first.pasted && /https?:/.test(value))))
      pick(first);
  });
  useEffect(() => pickIfWanted(), [first, asked]);

  function outcome(): ReactElement | null {
    if (offline && !first)
      return (
        <Callout
          tone="neutral"
          message={t`You are offline. Address search needs a connection.`}
        />
      );
    if (current && query.error) {
      return (
        <Callout
          tone="danger"
          message={query.error.message}
          action={
            isWorthRetrying(query.error)
              ? { label: t`Retry`, onPress: () => query.refetch() }
              : undefined
          }
        />
      );
    }
    if (places.length > 0)
      return (
        <PlaceSuggestions places={places.slice(0, MOST_SHOWN)} onPick={pick} />
      );
    if (!current)
      return (
        <ActivityIndicator aria-label={t`Searching`} color={colors.accent} />
      );
    return (
      <Callout
        tone="warning"
        title={t`Address not found`}
        message={notFoundHint}
      />
    );
  }

  return (
    <Column gap="sm" style={style}>
      <SearchField
        icon={MapPin}
        maxLength={LIMITS.linkChars}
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
