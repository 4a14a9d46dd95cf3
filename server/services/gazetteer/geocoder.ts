import type { Place } from '@barbershop/core/contract/places';
import type { Point } from '@barbershop/core/distance';
import { POSTCODE_REACH_KM } from './evidence';
import { labelled, namedPlaces, type PlaceSource } from './named-places';
import { pastedPoint } from './pasted-point';
import {
  bundledPostcodes,
  keysOf,
  type Postcode,
  postcodesIn,
} from './postcodes';
import { surroundingsOf } from './surroundings';
import { areaLabel, countryOf, likeliestTown, openTowns } from './towns';
import { isStreetType, wordsOf } from './words';

const MOST_WORDS = 24;

async function pastedPlace({ lat, lng }: Point): Promise<Place> {
  const { town, country } = await surroundingsOf(lat, lng);
  const name = `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
  return {
    name,
    area: town ?? '',
    label: town ? `${name}, ${town}` : name,
    country,
    lat,
    lng,
    precision: 'house',
    partial: false,
    pasted: true,
  };
}

async function postcodePlace(
  { code, country, town: name, lat, lng }: Postcode,
  partial: boolean,
): Promise<Place[]> {
  const nearby = (await openTowns())
    .within({ lat, lng }, 2 * POSTCODE_REACH_KM)
    .filter((town) => countryOf(town) === country);
  const town = likeliestTown(nearby, { lat, lng });
  return town
    ? [
        labelled({
          name: `${name || town.name} ${code}`,
          area: areaLabel(town),
          country,
          lat,
          lng,
          precision: 'city',
          partial,
        }),
      ]
    : [];
}

/** The places that a typed address, postcode, pair of coordinates or map link may mean, likeliest first. */
export async function geocode(
  text: string,
  { near, country }: { near?: Point | undefined; country?: string | undefined },
  imported: PlaceSource,
): Promise<Place[]> {
  const point = pastedPoint(text);
  if (point) return [await pastedPlace(point)];

  const postcodes = postcodesIn(text);
  const keys = [...new Set(postcodes.flatMap(keysOf))];
  const located = [
    ...(await imported.postcodes(keys)),
    ...(await bundledPostcodes(keys)),
  ]
    .filter((known) =>
      postcodes.some(
        (typed) =>
          keysOf(typed).includes(known.code) && typed.fits(known.country),
      ),
    )
    .sort((a, b) => b.code.length - a.code.length)
    .filter(
      (known, index, all) =>
        all.findIndex((other) => other.country === known.country) === index,
    );
  const certain = postcodes.find(({ isCertain }) => isCertain);
  const words = wordsOf(certain ? text.replace(certain.text, ',') : text).slice(
    -MOST_WORDS,
  );
  const isBare = words.every(({ kind }) => kind === 'number');
  // The number that opens "10115 Main St" is a house's.
  const isHouse = ({ code }: Postcode): boolean =>
    words[0]?.text === code && words.some(isStreetType);
  const evidence = {
    text,
    words,
    postcodes,
    located: located.filter((known) => !isHouse(known)),
    deviceCountry: country,
  };

  const places = await namedPlaces(evidence, near, imported);
  if (places.length > 0) return places;
  // Many countries share a shape, so plain digits may be a postcode of the device's that is not known here.
  const mayBeLocal =
    country !== undefined && postcodes.some((typed) => typed.fits(country));
  const believed = evidence.located.filter(
    (known) => certain || known.country === country || (isBare && !mayBeLocal),
  );
  return (
    await Promise.all(believed.map((known) => postcodePlace(known, !isBare)))
  ).flat();
}
