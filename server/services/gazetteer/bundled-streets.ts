import { onFirstUse, readJson } from './files';
import type { Street } from './street-match';
import { termsOfStreet, type StreetQuery } from './street-terms';

/** The sample of real addresses that ships with the server. */
export const openBundledStreets = onFirstUse(() =>
  readJson<Street[]>('streets'),
);

const openTermIndex = onFirstUse(async () => {
  const index = new Map<string, Street[]>();
  for (const street of await openBundledStreets()) {
    for (const term of termsOfStreet(street.name, street.town)) {
      const streets = index.get(term);
      if (streets) streets.push(street);
      else index.set(term, [street]);
    }
  }
  return index;
});

export async function bundledStreetsFor({
  anyOf,
}: StreetQuery): Promise<Street[]> {
  const index = await openTermIndex();
  return [...new Set(anyOf.flatMap((term) => index.get(term) ?? []))];
}
