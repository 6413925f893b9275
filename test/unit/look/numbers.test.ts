import { formatCount } from '../../../src/i18n/setup';

test.each([0, 999, 1000, 10_000, 100_000, 1_234_567, 100.1, 1234.5])(
  '%d is grouped as Intl would',
  (count) => {
    expect(formatCount(count)).toBe(count.toLocaleString('en'));
  },
);
