import type { Surroundings } from '@barbershop/core/contract/places';
import { distanceKm } from '@barbershop/core/distance';
import zoneAt from '@photostructure/tz-lookup';
import {
  areaLabel,
  countryOf,
  likeliestTown,
  lowest,
  openTowns,
} from './towns';

const TOWN_KM = 30;

/**
 * The nearest town decides the zone and the country. The zone raster is coarse
 * at borders, so it serves only far from every town.
 */
export async function surroundingsOf(
  lat: number,
  lng: number,
  likelyCountry?: string,
): Promise<Surroundings> {
  const towns = await openTowns();
  const point = { lat, lng };
  const nearby = towns.within(point, TOWN_KM);
  const likely = nearby.filter((town) => countryOf(town) === likelyCountry);
  const nearest = lowest(likely.length > 0 ? likely : nearby, (town) =>
    distanceKm(point, town),
  );
  if (!nearest) {
    const timeZone = zoneAt(lat, lng);
    const area = towns.areas.find((each) => each.timeZone === timeZone);
    return {
      town: null,
      country: area ? countryOf({ area }) : null,
      timeZone,
      currency: area?.currency ?? 'USD',
    };
  }
  const { timeZone, currency, country } = nearest.area;
  const sameZone = nearby.filter(
    ({ area }) => area.country === country && area.timeZone === timeZone,
  );
  const town = likeliestTown(sameZone, point) ?? nearest;
  return {
    town: `${town.name}, ${areaLabel(town)}`,
    country: countryOf(nearest),
    timeZone,
    currency,
  };
}
