import { getCalendars, getLocales } from 'expo-localization';

export interface Region {
  /** The device's own language and region, such as `en-GB`. */
  tag: string;
  uses24Hours: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
  usesMiles: boolean;
}

export function deviceRegion(): Region {
  const { languageTag, measurementSystem } = getLocales()[0];
  const { uses24hourClock, firstWeekday } = getCalendars()[0];
  return {
    tag: languageTag,
    uses24Hours: Boolean(uses24hourClock),
    firstWeekday: (firstWeekday ?? 1) - 1,
    usesMiles: measurementSystem === 'us' || measurementSystem === 'uk',
  };
}
