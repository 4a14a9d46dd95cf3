import { invalid } from '@barbershop/core/refusal';
import { roadsIn, streetsWithTerms } from '../models/streets';
import { baseMapOf } from '../services/gazetteer/base-map';
import { geocode } from '../services/gazetteer/geocoder';
import { surroundingsOf } from '../services/gazetteer/surroundings';
import type { Routes } from './route';

export const placeRoutes = {
  async findPlaces({ q, lat, lng }, { db }) {
    const near =
      lat === undefined || lng === undefined ? undefined : { lat, lng };
    if (!near && (lat ?? lng) !== undefined) {
      throw invalid({
        [lat === undefined ? 'lat' : 'lng']:
          'Give both latitude and longitude, or neither',
      });
    }
    const items = await geocode(q, near, (query, around) =>
      streetsWithTerms(db, query, around),
    );
    return { items, next: null };
  },

  readSurroundings: ({ lat, lng }) => surroundingsOf(lat, lng),

  async readBaseMap(view, { db }) {
    if (view.north < view.south)
      throw invalid({ north: 'North must not be less than south' });
    if (view.east < view.west)
      throw invalid({ east: 'East must not be less than west' });
    return baseMapOf(view, (box, classes) => roadsIn(db, box, classes));
  },
} satisfies Partial<Routes>;
