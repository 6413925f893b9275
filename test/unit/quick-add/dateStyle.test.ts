import { dateStyleOf } from '@/features/quick-add/grammar';

test.each([
  ['en-US', false, false, '/'],
  ['en_US', false, false, '/'],
  ['en-US-u-ca-hebrew', false, false, '/'],
  ['en-GB', false, true, '/'],
  ['de-DE', false, true, '.'],
  ['nl-NL', false, true, '-'],
  ['ja-JP', true, false, '/'],
  ['hu-HU', true, false, '.'],
  ['sv-SE', true, true, '-'],
  ['ar-SA', false, true, '/'],
  ['th-TH', false, true, '/'],
  ['not a locale', false, true, '/'],
])('%s', (locale, yearFirst, dayFirst, separator) => {
  expect(dateStyleOf(locale)).toEqual({ yearFirst, dayFirst, separator });
});

test.each([
  ['fa-IR', 'persian', true, false],
  ['th-TH', 'buddhist', false, true],
  ['ar-SA', 'islamic-umalqura', false, true],
])('%s keeps its order where Intl insists on the %s calendar', (locale, calendar, yearFirst, dayFirst) => {
  const { DateTimeFormat } = Intl;
  const stubborn = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((_, options) => new DateTimeFormat(locale, { ...options, calendar }));
  const style = dateStyleOf(locale);
  stubborn.mockRestore();
  expect(style).toEqual({ yearFirst, dayFirst, separator: '/' });
});
