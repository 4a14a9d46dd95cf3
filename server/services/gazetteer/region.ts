import zoneAt from '@photostructure/tz-lookup';
import currencies from 'country-to-currency';

export interface Region {
  timeZone: string;
  currency: string;
}

/** The time zone at a pin, and the currency of its country. */
export async function regionAt(lat: number, lng: number): Promise<Region> {
  const timeZone = zoneAt(lat, lng);
  const intlName = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions()
    .timeZone;
  const [, currency = 'USD'] =
    Object.entries(currencies).find(([region]) => {
      const locale: Intl.Locale & { timeZones?: string[] } = new Intl.Locale(
        'und',
        { region },
      );
      return locale.timeZones?.includes(intlName);
    }) ?? [];
  return { timeZone, currency };
}
