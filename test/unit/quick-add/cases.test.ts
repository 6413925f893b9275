import { dateStyleOf, readQuickAdd } from '@/features/quick-add/grammar';
import cases from '../../cases/quick-add.json';

test.each(cases)('$kind: $text ($locale)', ({ text, now, locale, want }) => {
  expect(readQuickAdd(text, { now: new Date(now), dateStyle: dateStyleOf(locale) })).toMatchObject(want);
});
