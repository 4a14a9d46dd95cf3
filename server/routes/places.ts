import { phrase } from '@barbershop/core/language/phrase';
import { invalid } from '@barbershop/core/refusal';
import { wholeList } from '../models/paging';
import { baseMapOf } from '../services/gazetteer/base-map';
import { geocode } from '../services/gazetteer/geocoder';
import { importedInto } from '../services/gazetteer/imported';
import { surroundingsOf } from '../services/gazetteer/surroundings';
import type { Routes } from './route';

export const placeRoutes = {
  async findPlaces({ q, lat, lng, country }, { db }) {
    const near =
      lat === undefined || lng === undefined ? undefined : { lat, lng };
    if (!near && (lat ?? lng) !== undefined) {
      throw invalid({
        [lat === undefined ? 'lat' : 'lng']: phrase(
          'Give both latitude and longitude, or neither',
        ),
      });
    }
    return wholeList(await geocode(q, { near, country }, importedInto(db)));
  },

  readSurroundings: ({ lat, lng, country }) =>
    surroundingsOf(lat, lng, country),

  async readBaseMap(view, { db }) {
    if (view.north < view.south)
      throw invalid({ north: phrase('North must not be less than south') });
    if (view.east < view.west)
      throw invalid({ east: phrase('East must not be less than west') });
    return baseMapOf(view, importedInto(db));
  },
} satisfies Partial<Routes>;
