import { getLocales } from 'expo-localization';
import type { Region } from './region.native';

const ROADS_IN_MILES = ['US', 'GB', 'LR', 'MM', 'PR'];

/** Browsers differ: a method, the older property, or neither. Monday is 1 and Sunday 7. */
interface WithWeek {
  getWeekInfo?: () => { firstDay: number };
  weekInfo?: { firstDay: number };
}

/** A browser reveals its region only in its language tag, and expo-localization leaves the rest null. */
export function deviceRegion(): Region {
  const { languageCode, regionCode } = getLocales()[0];
  const tag = [/^[a-z]{2,3}/.exec(languageCode ?? '')?.[0] ?? 'en', regionCode]
    .filter(Boolean)
    .join('-');
  const locale = new Intl.Locale(tag).maximize() as Intl.Locale & WithWeek;
  const week = locale.getWeekInfo?.() ?? locale.weekInfo;
  const clock = new Intl.DateTimeFormat(tag, { hour: 'numeric' });
  return {
    tag,
    uses24Hours: !clock.resolvedOptions().hour12,
    firstWeekday: (week?.firstDay ?? 7) % 7,
    usesMiles: ROADS_IN_MILES.includes(locale.region ?? ''),
  };
}
