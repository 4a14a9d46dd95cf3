import type { Place } from '@barbershop/core/contract/places';
import type { Point } from '@barbershop/core/distance';
import { LIMITS } from '@barbershop/core/limits';
import type { Refusal } from '@barbershop/core/refusal';
import { t } from '@lingui/core/macro';
import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { type Circle, ShopMap } from '@/components/map';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { Column } from '@/components/ui/stack';
import { callServer } from '@/hooks/call-server';
import {
  currentPosition,
  type PositionAnswer,
  positionProblems,
} from '@/services/device/location';
import { PinAdvice } from './pin-advice';
import { PinRegion } from './pin-region';
import { PlaceSearch } from './place-search';
import {
  type AddressErrors,
  completedAddress,
  isPosition,
  type ShopAddress,
} from './shop-address';

interface Props {
  value: ShopAddress;
  onChange: (value: ShopAddress) => void;
  errors?: AddressErrors;
}
const WORLD: Circle = { centre: { lat: 25, lng: 0 }, radiusKm: 6000 };
const VIEW_KM: Record<Place['precision'], number> = {
  house: 0.25,
  street: 0.4,
  city: 4,
};

function viewAround({ pin, approximate }: ShopAddress): Circle {
  return pin
    ? { centre: pin, radiusKm: VIEW_KM[approximate ? 'city' : 'house'] }
    : WORLD;
}

export function AddressPicker({
  value,
  onChange,
  errors = {},
}: Props): ReactElement {
  const [focus, setFocus] = useState(() => viewAround(value));
  const [picked, setPicked] = useState<Place | null>(null);
  const [locating, setLocating] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const [viewKm, setViewKm] = useState(focus.radiusKm);

  /** What the field held before a position was pasted over it. */
  const words = useRef(value.address);

  function place(
    pin: Point,
    approximate: boolean,
    radiusKm?: number,
    more?: Partial<ShopAddress>,
  ): void {
    setProblem(null);
    setLocating(false);
    onChange({ ...value, pin, approximate, ...more });
    if (radiusKm === undefined) return;
    setFocus({ centre: pin, radiusKm });
    setViewKm(radiusKm);
  }

  // An effect, so that an answer neither undoes later typing nor moves a pin placed meanwhile.
  const located = useEffectEvent((answer: PositionAnswer) => {
    if (answer.position) return place(answer.position, false, VIEW_KM.house);
    setLocating(false);
    setProblem(
      t`${positionProblems()[answer.problem]} Search for the address instead.`,
    );
  });
  useEffect(() => {
    let wanted = locating;
    if (wanted)
      void currentPosition().then((answer) => wanted && located(answer));
    return () => {
      wanted = false;
    };
  }, [locating]);

  /** From far out, or on a map with no streets, a tap cannot find a door. */
  function placeByHand(pin: Point, onBlankMap = false): void {
    const farOut = viewKm > 3 * VIEW_KM.city;
    place(
      pin,
      farOut || onBlankMap,
      farOut ? Math.max(VIEW_KM.city, viewKm / 8) : undefined,
    );
  }

  function pick(found: Place): void {
    setPicked(found);
    words.current = found.pasted
      ? words.current
      : completedAddress(value.address, found);
    place(
      { lat: found.lat, lng: found.lng },
      found.precision !== 'house',
      VIEW_KM[found.precision],
      { address: words.current, country: found.country ?? undefined },
    );
  }

  async function paste(): Promise<void> {
    const q = await getStringAsync().catch(() => '');
    const howTo = t`In your maps app, hold a finger on your door and copy the coordinates or the link. Then tap here again, or paste it into the address field.`;
    if (!isPosition(q)) return setProblem(howTo);
    await callServer('findPlaces', { q }).then(
      ({ items: [found] }) => (found?.pasted ? pick(found) : setProblem(howTo)),
      ({ message }: Refusal) => setProblem(message),
    );
  }
  return (
    <Column gap="md">
      <PlaceSearch
        label={t`Address`}
        hideLabel={false}
        placeholder={t`Number, street and town`}
        autoComplete="street-address"
        maxLength={LIMITS.linkChars}
        value={value.address}
        error={errors.address}
        near={value.pin}
        notFoundHint={t`You can keep it as typed, and place the pin with one of the buttons below.`}
        onChangeText={(address) => {
          if (!isPosition(address)) words.current = address;
          setPicked(null);
          onChange({ ...value, address });
        }}
        onPick={pick}
      />
      <Button
        compact
        variant="secondary"
        icon={LocateFixed}
        label={t`I’m at the shop now`}
        busy={locating}
        onPress={() => setLocating(true)}
      />
      <Button
        compact
        variant="secondary"
        icon={ClipboardPaste}
        label={t`Paste from your maps app`}
        onPress={paste}
      />
      {problem && <Callout tone="warning" message={problem} />}
      {errors.pin && !value.pin && (
        <Callout tone="danger" message={errors.pin} />
      )}
      <ShopMap
        label={t`Map for placing the shop's pin`}
        focus={focus}
        pin={value.pin}
        onPinMove={placeByHand}
        onViewMove={({ radiusKm }) => setViewKm(radiusKm)}
        style={styles.map}
      />
      <PinAdvice
        pin={value.pin}
        approximate={value.approximate}
        picked={picked}
      />
      {value.pin && <PinRegion pin={value.pin} country={value.country} />}
    </Column>
  );
}

const styles = StyleSheet.create({ map: { height: 280 } });
