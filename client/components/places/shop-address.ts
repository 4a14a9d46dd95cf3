import type { Place } from '@barbershop/core/contract/places';
import { shopDetails } from '@barbershop/core/contract/shops';
import type { Point } from '@barbershop/core/distance';
import { folded } from '@barbershop/core/typed-text';
import { t } from '@lingui/core/macro';

export interface ShopAddress {
  /** As typed. */
  address: string;
  pin: Point | null;
  /** The pin may not be on the door. */
  approximate: boolean;
  /** That of the suggestion that was picked. */
  country?: string;
}

export interface AddressErrors {
  address?: string;
  pin?: string;
}

type Details = Point & Pick<ShopAddress, 'address' | 'approximate'>;

export const NO_ADDRESS: ShopAddress = {
  address: '',
  pin: null,
  approximate: false,
};

export function addressOf({
  address,
  lat,
  lng,
  approximate,
}: Details): ShopAddress {
  return { address, pin: { lat, lng }, approximate };
}

export function isPosition(typed: string): boolean {
  return /https?:\/\/|^geo:|\d[.,]\d{3,}°?[,; ]+[-−]?\d+[.,]\d{3}|°.*°/.test(
    typed,
  );
}

/** Either what `openShop` and `editShop` take, or what is missing. */
export function checkAddress({
  address,
  pin,
  approximate,
}: ShopAddress):
  | { details: Details; errors?: undefined }
  | { details?: undefined; errors: AddressErrors } {
  if (isPosition(address))
    return {
      errors: {
        address: t`Write the address in words too, for your customers`,
      },
    };
  const typed = shopDetails.shape.address.safeParse(address);
  if (!typed.success)
    return { errors: { address: typed.error.issues[0]?.message } };
  if (!pin)
    return {
      errors: {
        pin: t`Show where the shop is: pick a suggestion, use your position or paste a map link`,
      },
    };
  return { details: { address: typed.data, ...pin, approximate } };
}

/** What was typed if it is whole, and otherwise what the picked suggestion makes of it. */
export function completedAddress(typed: string, place: Place): string {
  const [town = ''] =
    place.precision === 'city' ? [place.name] : place.area.split(',');
  if (
    folded(typed).includes(folded(town)) ||
    /[^\p{sc=Latin}\P{L}]/u.test(typed)
  )
    return typed;
  if (!place.partial)
    return place.precision === 'city'
      ? /\d/.test(typed)
        ? typed
        : town
      : `${place.name}, ${town}`;
  const unfinished = [...typed.matchAll(/(?<=[\s,])[^\s,]/g)].find(
    ({ index }) => folded(town).startsWith(folded(typed.slice(index))),
  );
  if (unfinished) return typed.slice(0, unfinished.index) + town;
  if (place.precision === 'city') return typed;
  const number = /\d+\w?/.exec(typed);
  return `${(number?.index === 0 ? [number[0], place.name] : [place.name, number?.[0]]).join(' ')}, ${town}`;
}
