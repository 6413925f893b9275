import {
  addDays,
  anchorRepeat,
  caughtUp,
  firstOccurrence,
  FREQUENCIES,
  nextOccurrence,
  sinceMonday,
  WEEKS_OF_MONTH,
} from '@/calendar';
import { RRule, Weekday } from 'rrule';
import { seededRandom } from '../../support/random';

const FREQ = {
  daily: RRule.DAILY,
  everyN: RRule.DAILY,
  weekly: RRule.WEEKLY,
  monthly: RRule.MONTHLY,
  yearly: RRule.YEARLY,
};

/** The standard skips a month that lacks the day. "The last of these days" is how it says what we mean. */
const dayOfMonth = (day) => ({
  bymonthday: [28, 29, 30].filter((earlier) => earlier < day).concat(day),
  bysetpos: -1,
});

const theirDays = ({ freq, interval, weekdays, weekOfMonth, anchorDay, anchorMonth }, start) =>
  new RRule({
    freq: FREQ[freq],
    interval,
    dtstart: new Date(start),
    count: 5,
    byweekday: weekdays?.map((weekday) => new Weekday(sinceMonday(weekday), weekOfMonth)),
    bymonth: anchorMonth,
    ...(anchorDay && dayOfMonth(anchorDay)),
  })
    .all()
    .map((date) => date.toISOString().slice(0, 10));

test('10,000 seeded rules fall on the days that the rrule library gives', () => {
  const { between, chance, pick } = seededRandom(12);
  const differing = [];
  for (let count = 0; count < 10_000; count++) {
    const freq = pick(FREQUENCIES);
    const from = addDays('2023-01-01', between(0, 3000));
    const rule = anchorRepeat(
      {
        freq,
        interval: pick([1, 1, 2, 3, between(1, 30)]),
        weekdays: freq === 'weekly' ? [0, 1, 2, 3, 4, 5, 6].filter(() => chance(0.3)) : [between(0, 6)],
        anchorDay: pick([null, between(1, 31), between(28, 31)]),
        weekOfMonth: chance(0.5) ? pick(WEEKS_OF_MONTH) : undefined,
      },
      from,
    );
    const ours = [firstOccurrence(rule, from)];
    while (ours.length < 4) ours.push(nextOccurrence(rule, ours.at(-1)));
    ours.push(caughtUp(rule, ours[0], addDays(ours[3], 1)));
    const theirs = theirDays(rule, ours[0]);
    if (ours.join() !== theirs.join()) differing.push({ rule, ours, theirs });
  }
  expect(differing).toEqual([]);
});
