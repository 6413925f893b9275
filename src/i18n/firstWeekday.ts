import { getCalendars } from 'expo-localization';
import { deviceLocale } from './dates';

const MONDAY = 1;

interface LocaleWeek {
  weekInfo?: { firstDay: number };
  getWeekInfo?(): { firstDay: number };
}

/** 0 is Sunday. A phone has a setting, which counts Sunday as 1; a browser has only its language. */
export function firstWeekday(): number {
  const setting = getCalendars()[0].firstWeekday;
  if (setting) return setting - 1;
  const locale = Intl.Locale && (new Intl.Locale(deviceLocale()) as LocaleWeek);
  return ((locale?.getWeekInfo?.() ?? locale?.weekInfo)?.firstDay ?? MONDAY) % 7;
}
