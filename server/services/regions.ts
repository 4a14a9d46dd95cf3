import type { OutputOf } from '@barbershop/core/contract';
import type { Language } from '@barbershop/core/language/languages';
import { knownCountries, zoneLabel, zonesOf } from '@barbershop/core/zone';

export function listRegions(
  language: Language,
  now: Date,
): OutputOf<'listRegions'> {
  function named(
    type: 'region' | 'currency',
    codes: string[],
  ): Record<'value' | 'label' | 'hint', string>[] {
    const names = new Intl.DisplayNames(language, { type });
    const { compare } = new Intl.Collator(language);
    return codes
      .map((value) => ({ value, label: names.of(value) ?? value, hint: value }))
      .sort((a, b) => compare(a.label, b.label));
  }
  const country = named('region', knownCountries());
  const countriesByZone = new Map<string, string[]>([['UTC', []]]);
  for (const { value, label } of country)
    for (const zone of zonesOf(value))
      countriesByZone.set(zone, [...(countriesByZone.get(zone) ?? []), label]);
  return {
    country,
    currency: named('currency', Intl.supportedValuesOf('currency')),
    timeZone: [...countriesByZone].map(([value, countries]) => ({
      value,
      label: value.replaceAll('_', ' '),
      hint: [zoneLabel(value, now.getTime()), ...countries].join(' · '),
    })),
  };
}
