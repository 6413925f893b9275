import { addDays, daysBetween, minutesOf, type Day, type Time } from '@/calendar';
import { getCalendars, getLocales } from 'expo-localization';
import { createMemory } from './memory';
import { t } from './setup';

let languageTag: string | undefined;
let clockHas24Hours: boolean | undefined;

// These are asked for when first needed, since finding out wakes Intl, which a launch can do without.
export const deviceLocale = (): string => (languageTag ??= getLocales()[0].languageTag);

export const uses24HourClock = (): boolean =>
  (clockHas24Hours ??=
    getCalendars()[0].uses24hourClock ??
    !new Intl.DateTimeFormat(deviceLocale(), { hour: 'numeric' }).resolvedOptions().hour12);

const A_SUNDAY: Day = '2023-01-01';

const FALLBACK_LOCALE = 'en-GB';

/** Days and times have no zone, so they are shown as UTC. */
const formatIn = (locale: string, options: Intl.DateTimeFormatOptions) =>
  new Intl.DateTimeFormat(locale, { ...options, calendar: 'gregory', timeZone: 'UTC' });

/** 2222 is one digit four times in any script, and another number in every other calendar. */
const countsGregorian = (locale: string): boolean =>
  /(.)\1{3}/u.test(formatIn(locale, { year: 'numeric' }).format(Date.UTC(2222, 6)));

let dateLocale: string | undefined;

/**
 * Hermes may ignore the `calendar` option, and name a Persian month or a Buddhist year over a
 * Gregorian grid. Where the device's language cannot be had otherwise, dates are in the app's own.
 */
const findDateLocale = (): string =>
  [deviceLocale(), `${deviceLocale().split('-u-')[0]}-u-ca-gregory`].find(countsGregorian) ?? FALLBACK_LOCALE;

/** Keeps a right-to-left date in its own order inside an English phrase. */
const isolated = (text: string): string => (/[\u05d0-\u064a]/.test(text) ? `\u2067${text}\u2069` : text);

/** A formatter is slow to make, and made on first use. */
function formatter(options: Intl.DateTimeFormatOptions): (utcMs: number) => string {
  let format: Intl.DateTimeFormat | undefined;
  const recall = createMemory();
  return (utcMs) =>
    recall(utcMs, () =>
      isolated((format ??= formatIn((dateLocale ??= findDateLocale()), options)).format(utcMs)),
    );
}

const DAY_STYLES = {
  /** 4 Mar */
  short: formatter({ day: 'numeric', month: 'short' }),
  /** Wed 4 Mar */
  medium: formatter({ weekday: 'short', day: 'numeric', month: 'short' }),
  /** Wednesday 4 March */
  long: formatter({ weekday: 'long', day: 'numeric', month: 'long' }),
  /** 4 Mar 2027 */
  withYear: formatter({ day: 'numeric', month: 'short', year: 'numeric' }),
};

const WEEKDAY_STYLES = {
  narrow: formatter({ weekday: 'narrow' }),
  short: formatter({ weekday: 'short' }),
  long: formatter({ weekday: 'long' }),
};

const MONTH_STYLES = {
  short: formatter({ month: 'short' }),
  withYear: formatter({ month: 'long', year: 'numeric' }),
};

const clock24 = formatter({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
const clock12 = formatter({ hour: 'numeric', minute: '2-digit', hourCycle: 'h12' });

/** A day outside this year always shows its year. */
export const formatDay = (day: Day, today: Day, style: keyof typeof DAY_STYLES = 'medium'): string =>
  DAY_STYLES[day.slice(0, 4) === today.slice(0, 4) ? style : 'withYear'](Date.parse(day));

export const formatWeekday = (weekday: number, style: keyof typeof WEEKDAY_STYLES = 'short'): string =>
  WEEKDAY_STYLES[style](Date.parse(addDays(A_SUNDAY, weekday)));

export const formatMonth = (day: Day, style: keyof typeof MONTH_STYLES = 'withYear'): string =>
  MONTH_STYLES[style](Date.parse(day));

export const formatTime = (time: Time): string =>
  (uses24HourClock() ? clock24 : clock12)(minutesOf(time) * 60_000);

const NEAR_DAYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

/** "Today, 15:00", "Sat 14 Mar". */
export function formatDue(day: Day, time: Time | null, today: Day): string {
  const near = NEAR_DAYS[daysBetween(today, day) + 1];
  const date = near ? t(near) : formatDay(day, today);
  return time ? `${date}, ${formatTime(time)}` : date;
}
