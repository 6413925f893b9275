const { DateTimeFormat } = Intl;

const ENGINES = {
  'honours the calendar option': DateTimeFormat,
  'ignores the option': function (locale, { calendar, ...options }) {
    return new DateTimeFormat(locale, options);
  },
  'ignores the locale’s extension too': function (locale, { calendar, ...options }) {
    return new DateTimeFormat(locale.split('-u-')[0], options);
  },
};

function datesOn(languageTag, engine) {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({
    getLocales: () => [{ languageTag }],
    getCalendars: () => [{ uses24hourClock: true }],
  }));
  Intl.DateTimeFormat = ENGINES[engine];
  return jest.requireActual('@/i18n/dates');
}

afterEach(() => {
  Intl.DateTimeFormat = DateTimeFormat;
});

test.each([
  ['fa-IR', 'honours the calendar option', '۳ مارس', 'مارس ۲۰۲۶'],
  ['fa-IR', 'ignores the option', '۳ مارس', 'مارس ۲۰۲۶'],
  ['fa-IR', 'ignores the locale’s extension too', '3 Mar', 'March 2026'],
  ['th-TH', 'honours the calendar option', '3 มี.ค.', 'มีนาคม 2026'],
  ['th-TH', 'ignores the option', '3 มี.ค.', 'มีนาคม 2026'],
  ['th-TH', 'ignores the locale’s extension too', '3 Mar', 'March 2026'],
  ['en-US-u-ca-hebrew', 'ignores the option', 'Mar 3', 'March 2026'],
  ['de-DE', 'ignores the locale’s extension too', '3. März', 'März 2026'],
  ['ar-EG', 'ignores the locale’s extension too', '٣ مارس', 'مارس ٢٠٢٦'],
])('under %s, an engine that %s shows Gregorian dates', (locale, engine, day, month) => {
  const { formatDay, formatMonth } = datesOn(locale, engine);
  const isolated = (text) => (text.includes('مارس') ? `\u2067${text}\u2069` : text);
  expect([formatDay('2026-03-03', '2026-03-03', 'short'), formatMonth('2026-03-01')]).toEqual(
    [day, month].map(isolated),
  );
});
