import type { Day } from '@/calendar';
import { deviceLocale } from '@/i18n';
import { getCalendars } from 'expo-localization';

const MONDAY = 1;

interface LocaleWeek {
  weekInfo?: { firstDay: number };
  getWeekInfo?(): { firstDay: number };
}

/** 0 is Sunday. A phone has a setting, which counts Sunday as 1; a browser has only its language. */
export function firstWeekday(): number {
  const setting = getCalendars()[0].firstWeekday;
  if (setting) return setting - 1;
  const locale = Intl.Locale && (new Intl.Locale(deviceLocale) as LocaleWeek);
  return ((locale?.getWeekInfo?.() ?? locale?.weekInfo)?.firstDay ?? MONDAY) % 7;
}

const MONTH_STYLES = {
  short: { month: 'short' },
  withYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const formats: Partial<Record<keyof typeof MONTH_STYLES, Intl.DateTimeFormat>> = {};

/** The grid is Gregorian, so its months are too, whichever calendar the language prefers. */
export function formatMonth(month: Day, style: keyof typeof MONTH_STYLES = 'withYear'): string {
  const options = { ...MONTH_STYLES[style], calendar: 'gregory', timeZone: 'UTC' };
  return (formats[style] ??= new Intl.DateTimeFormat(deviceLocale, options)).format(Date.parse(month));
}
