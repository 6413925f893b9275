/** How the device writes a date in numbers. */
export interface DateStyle {
  readonly yearFirst: boolean;
  /** When no year leads. Sweden writes 2033-11-22, but 22/11. */
  readonly dayFirst: boolean;
  readonly separator: string;
}

const MOST_COUNTRIES: DateStyle = { yearFirst: false, dayFirst: true, separator: '/' };

/** Formats a known day and finds its numbers, because Hermes on iOS only guesses `formatToParts`. */
export function dateStyleOf(locale: string): DateStyle {
  // Extensions may pick a calendar or digits in which the known day would not be found.
  const tag = `${locale.replace(/_/g, '-').replace(/-[a-z]-.*/i, '')}-u-ca-gregory-nu-latn`;
  const write = (options: Intl.DateTimeFormatOptions): string =>
    new Intl.DateTimeFormat(tag, { month: 'numeric', day: 'numeric', ...options }).format(
      new Date(2033, 10, 22, 12),
    );

  try {
    const full = write({ year: 'numeric' });
    const short = write({});
    const [year, month, day] = [full.indexOf('33'), full.indexOf('11'), full.indexOf('22')];
    if (Math.min(year, month, day) < 0) return MOST_COUNTRIES;
    return {
      yearFirst: year < month,
      dayFirst: short.indexOf('22') < short.indexOf('11'),
      separator: /[./-]/.exec(full)?.[0] ?? '/',
    };
  } catch {
    // A malformed locale tag must not stop anyone from adding a task.
    return MOST_COUNTRIES;
  }
}
