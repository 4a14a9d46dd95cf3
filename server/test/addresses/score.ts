import { readFileSync } from 'node:fs';
import { distanceKm } from '@barbershop/core/distance';
import { plainText } from '@barbershop/core/typed-text';
import { geocode } from '../../services/gazetteer/geocoder';
import type { PlaceSource } from '../../services/gazetteer/named-places';

type AddressSet = 'tuning' | 'held-out';

const SAME_TOWN_KM = 20;
export const NOTHING_IMPORTED: PlaceSource = {
  streets: async () => [],
  postcodes: async () => [],
};

/** Model-labelled: each line has a country, the middle of a town, and an address there. */
export function addressesOf(set: AddressSet) {
  return readFileSync(new URL(`${set}.tsv`, import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .map((line) => {
      const [country, lat, lng, text = ''] = line.split('\t');
      return { country, lat: Number(lat), lng: Number(lng), text };
    });
}

/** With no hint of the device's country or position. */
export async function scoreAddresses(set: AddressSet) {
  const addresses = addressesOf(set);
  const [missed, wrongCountry]: [string[], string[]] = [[], []];
  for (const address of addresses) {
    const [first] = await geocode(
      plainText(address.text),
      {},
      NOTHING_IMPORTED,
    );
    const outcome = `${address.text} → ${first?.label}`;
    if (!first || distanceKm(first, address) > SAME_TOWN_KM)
      missed.push(outcome);
    if (first && first.country !== address.country) wrongCountry.push(outcome);
  }
  return { total: addresses.length, missed, wrongCountry };
}
