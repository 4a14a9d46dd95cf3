import type { Place } from '@barbershop/core/contract/places';
import { shopDetails } from '@barbershop/core/contract/shops';
import type { Point } from '@barbershop/core/distance';
import { LIMITS } from '@barbershop/core/limits';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  currentPosition,
  POSITION_PROBLEMS,
  type PositionAnswer,
} from '@/services/location';
import { Button } from './button';
import { Callout } from './callout';
import { canShowMap, ShopMap, type Circle } from './map';
import { PinAdvice } from './pin-advice';
import { PinRegion } from './pin-region';
import { PlaceSearch } from './place-search';
import { Column } from './stack';

export interface ShopAddress {
  /** As typed. */
  address: string;
  pin: Point | null;
  /** The pin is still at its city's centre. */
  approximate: boolean;
}

export interface AddressErrors {
  address?: string;
  pin?: string;
}

export const NO_ADDRESS: ShopAddress = {
  address: '',
  pin: null,
  approximate: false,
};

export function addressOf(shop: Point & Omit<ShopAddress, 'pin'>): ShopAddress {
  const { address, lat, lng, approximate } = shop;
  return { address, pin: { lat, lng }, approximate };
}

/** Either what `openShop` and `editShop` take, or what is missing. */
export function checkAddress({
  address,
  pin,
  approximate,
}: ShopAddress):
  | { details: Point & Omit<ShopAddress, 'pin'>; errors?: undefined }
  | { details?: undefined; errors: AddressErrors } {
  const typed = shopDetails.shape.address.safeParse(address);
  if (!typed.success)
    return { errors: { address: typed.error.issues[0]?.message } };
  if (!pin) {
    const onMap = canShowMap() ? ', tap the map' : '';
    return {
      errors: {
        pin: `Show where the shop is: pick a suggestion${onMap} or use your position`,
      },
    };
  }
  return { details: { address: typed.data, ...pin, approximate } };
}

interface Props {
  value: ShopAddress;
  onChange: (value: ShopAddress) => void;
  errors?: AddressErrors;
  /** Shows the time zone and currency that follow from the pin. */
  showRegion?: boolean;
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

/** The full address, offered when a suggestion was picked before its town was typed. */
function completionOf(place: Place, typed: string): string | null {
  if (place.partial || place.precision === 'city') return null;
  const full = `${place.name}, ${place.area.split(',')[0]}`;
  return typed.trim().length <= place.name.length ? full : null;
}

export function AddressPicker({
  value,
  onChange,
  errors = {},
  showRegion = true,
}: Props): ReactElement {
  const [focus, setFocus] = useState(() => viewAround(value));
  const [picked, setPicked] = useState<Place | null>(null);
  const [locating, setLocating] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const [viewKm, setViewKm] = useState(focus.radiusKm);

  function place(pin: Point, approximate: boolean, radiusKm?: number): void {
    setProblem(null);
    setLocating(false);
    onChange({ ...value, pin, approximate });
    if (radiusKm === undefined) return;
    setFocus({ centre: pin, radiusKm });
    setViewKm(radiusKm);
  }

  // An effect, so that an answer neither undoes later typing nor moves a pin placed meanwhile.
  const located = useEffectEvent((answer: PositionAnswer) => {
    if (answer.position) return place(answer.position, false, VIEW_KM.house);
    setLocating(false);
    setProblem(
      `${POSITION_PROBLEMS[answer.problem]} Search for the address instead.`,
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

  /** From far out a tap cannot find a door, so it zooms in and counts as approximate. */
  function placeByHand(pin: Point): void {
    const farOut = viewKm > 3 * VIEW_KM.city;
    place(pin, farOut, farOut ? Math.max(VIEW_KM.city, viewKm / 8) : undefined);
  }

  const completion = picked && completionOf(picked, value.address);
  return (
    <Column gap="md">
      <PlaceSearch
        label="Address"
        hideLabel={false}
        placeholder="Number, street and town"
        autoComplete="street-address"
        maxLength={LIMITS.addressChars}
        value={value.address}
        error={errors.address}
        near={value.pin}
        notFoundHint={`You can keep it as typed. Use your position${canShowMap() ? ', or tap the map to place the pin' : ' while you are at the shop'}.`}
        onChangeText={(address) => {
          setPicked(null);
          onChange({ ...value, address });
        }}
        onPick={(found) => {
          setPicked(found);
          place(
            { lat: found.lat, lng: found.lng },
            found.precision === 'city',
            VIEW_KM[found.precision],
          );
        }}
      />
      {completion && (
        <Button
          compact
          variant="plain"
          label={`Write it as “${completion}”`}
          onPress={() => onChange({ ...value, address: completion })}
        />
      )}
      <Button
        compact
        variant="secondary"
        icon={LocateFixed}
        label="Use my current position"
        busy={locating}
        onPress={() => setLocating(true)}
      />
      {problem && <Callout tone="warning" message={problem} />}
      {errors.pin && !value.pin && (
        <Callout tone="danger" message={errors.pin} />
      )}
      <ShopMap
        label="Map for placing the shop's pin"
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
      {value.pin && <PinRegion pin={value.pin} showRegion={showRegion} />}
    </Column>
  );
}

const styles = StyleSheet.create({ map: { height: 280 } });
