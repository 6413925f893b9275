/** How the device writes a date in numbers. */
export interface DateStyle {
  readonly yearFirst: boolean;
  /** When no year leads. Sweden writes 2033-11-22, but 22/11. */
  readonly dayFirst: boolean;
  readonly separator: string;
}

const MOST_COUNTRIES: DateStyle = { yearFirst: false, dayFirst: true, separator: '/' };

/**
 * Formats two days running and sees which number changes. That holds in any calendar and digits,
 * and needs no `formatToParts`, which Hermes on iOS only guesses.
 */
export function dateStyleOf(locale: string): DateStyle {
  // An extension may pick a calendar that spells its months.
  const tag = locale.replace(/_/g, '-').replace(/-[a-z]-.*/i, '');

  function write(options: Intl.DateTimeFormatOptions) {
    const format = new Intl.DateTimeFormat(tag, {
      month: 'numeric',
      day: 'numeric',
      ...options,
    });
    const texts = [10, 11].map((date) => format.format(new Date(2033, 10, date, 12)));
    const [first, second] = texts.map((text) => text.match(/\p{Nd}+/gu));
    return { text: texts[0]!, placeOfDay: first?.findIndex((number, place) => number !== second?.[place]) };
  }

  try {
    const full = write({ year: 'numeric' });
    return {
      yearFirst: full.placeOfDay === 2,
      dayFirst: write({}).placeOfDay !== 1,
      separator: /[./-]/.exec(full.text)?.[0] ?? '/',
    };
  } catch {
    // A malformed locale tag must not stop anyone from adding a task.
    return MOST_COUNTRIES;
  }
}
