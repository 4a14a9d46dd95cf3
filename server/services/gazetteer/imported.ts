import type { Db } from '../../models/database';
import { findPostcodes } from '../../models/discovery/postcodes';
import {
  houseNumbersIn,
  roadsIn,
  streetsWithTerms,
} from '../../models/discovery/streets';
import type { MapSource } from './base-map';
import type { PlaceSource } from './named-places';

/** What the operator's imports add to the bundled gazetteer. */
export function importedInto(db: Db): PlaceSource & MapSource {
  return {
    streets: (query, around) => streetsWithTerms(db, query, around),
    postcodes: (keys) => findPostcodes(db, keys),
    roadsIn: (box, classes) => roadsIn(db, box, classes),
    housesIn: (box) => houseNumbersIn(db, box),
  };
}
