import { anchorRepeat } from '@/calendar';
import { describeDayOfMonth, describeRepeat } from '@/i18n';

jest.mock('expo-localization', () => jest.requireActual('../../support/britishDevice'));

test.each([
  ['Daily', { freq: 'daily' }],
  ['Every 3 days', { freq: 'everyN', interval: 3 }],
  ['Weekly on Tue', { freq: 'weekly' }],
  ['Weekdays', { freq: 'weekly', weekdays: [5, 4, 3, 2, 1] }],
  ['Weekly on Sat, Sun', { freq: 'weekly', weekdays: [0, 6] }],
  ['Every 2 weeks on Mon, Thu', { freq: 'weekly', interval: 2, weekdays: [1, 4] }],
  ['Monthly on the 31st', { freq: 'monthly', anchorDay: 31 }],
  ['Every 3 months on the 1st', { freq: 'monthly', interval: 3, movedFrom: '2026-03-01' }],
  ['Monthly on the second Tuesday', { freq: 'monthly', weekOfMonth: 2 }],
  ['Monthly on the last Friday', { freq: 'monthly', weekOfMonth: -1, weekdays: [5] }],
  ['Yearly on 29 Feb', { freq: 'yearly', anchorMonth: 2, anchorDay: 29 }],
  ['Every 2 years on 3 Mar', { freq: 'yearly', interval: 2 }],
])('%s', (name, rule) => expect(describeRepeat(anchorRepeat(rule, '2026-03-03'))).toBe(name));

test('days of the month have their English endings', () => {
  expect([1, 2, 3, 4, 10, 11, 12, 13, 20, 21, 22, 23, 30].map(describeDayOfMonth).join(' ')).toBe(
    '1st 2nd 3rd 4th 10th 11th 12th 13th 20th 21st 22nd 23rd 30th',
  );
});
