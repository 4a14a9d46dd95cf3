import { inUnits, readPackageJson, writeNumbers, writeTexts } from './columns';

interface Zip {
  zip: string;
  latitude: number;
  longitude: number;
  city: string;
}

export function writePostcodes(): void {
  const zips = Object.values(
    readPackageJson<{ codes: Record<string, Zip> }>('zipcodes').codes,
  )
    // Military post has no position, or one abroad.
    .filter(({ latitude, longitude }) => latitude > 18.7 && longitude < -52)
    .sort((a, b) => (a.zip < b.zip ? -1 : 1));
  writeTexts(
    'postcode-keys',
    zips.map(({ zip }) => zip),
  );
  writeNumbers('postcode-rows', [...zips.keys()]);
  // Canada's are named by long lists of neighbourhoods, so the nearest town names them.
  writeTexts(
    'postcode-town',
    zips.map(({ zip, city }) => (/^\d/.test(zip) ? city : '')),
  );
  writeNumbers(
    'postcode-lat',
    zips.map(({ latitude }) => inUnits(latitude)),
  );
  writeNumbers(
    'postcode-lng',
    zips.map(({ longitude }) => inUnits(longitude)),
  );
}
