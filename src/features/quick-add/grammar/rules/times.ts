import { makeTime } from '@/calendar';
import { anywhere, asOpening, isAddress, unlessDescribing, withSupport, type Guard } from '../guards';
import { BEFORE_NON_CLOCK, BEFORE_OTHER_AT, BOOKS_OR_PEOPLE, EVENTS } from '../neighbours';
import type { Meaning, Rule } from '../rule';
import { COUNT, countNamed, DAY_PART, NUMBER_NAMES } from '../vocabulary';

const HOUR = String.raw`(\d{1,2})`;
const ANY_MINUTES = String.raw`(?:[:.](\d\d))?`;
const LAST_AFTERNOON_HOUR = 6;

function exactly(hour: number, minute: number): Meaning | null {
  return hour < 24 && minute < 60 ? { kind: 'time', time: makeTime(hour, minute) } : null;
}

function inHalfOfDay(hour: number, minute: number, isPm: boolean): Meaning | null {
  return hour < 1 || hour > 12 ? null : exactly((hour % 12) + (isPm ? 12 : 0), minute);
}

/** With no am or pm, an hour is taken to be in the working day: 7 in the morning to 6 in the evening. */
function inWakingHours(hour: number, minute: number): Meaning | null {
  if (hour < 1 || hour > 12 || minute > 59) return null;
  const either = { am: makeTime(hour % 12, minute), pm: makeTime((hour % 12) + 12, minute) };
  return { kind: 'time', time: hour % 12 <= LAST_AFTERNOON_HOUR ? either.pm : either.am, either };
}

const readClock: Rule['read'] = ([hour = '', minute]) =>
  (hour.startsWith('0') || Number(hour) > 12 ? exactly : inWakingHours)(Number(hour), Number(minute));

/** Not "look at 3", "at 5 a bag" or "at 5 Elm Street". */
const afterAt: Guard = (around) => {
  if (around.lead !== 'at' || BEFORE_OTHER_AT.has(around.before) || /^an?$/.test(around.next)) return false;
  return withSupport(around) || (asOpening(around) && !isAddress(around));
};

/** "Psalm 23:10", "Read John 3:16", "scale 1:50". */
const isVerseOrRatio: Guard = ({ lead, before, typed }) =>
  !lead &&
  (BEFORE_NON_CLOCK.has(before) ||
    (BOOKS_OR_PEOPLE.has(before) && /^(?:read|study|memori[sz]e)\b/i.test(typed.text)));

const namesEvent: Guard = ({ lead, opens, next }) => !lead && !opens && EVENTS.has(next);

export const TIMES: readonly Rule[] = [
  // "Tyres at 2 for 1" is an offer.
  { starts: ['#'], pattern: '2 for 1|3 for 2', when: anywhere, read: () => null },
  // "3 to 4pm" names no single time.
  {
    starts: ['#'],
    pattern: String.raw`${HOUR} (?:[-–]|to|or) ${HOUR}${ANY_MINUTES}\s*[ap]m`,
    when: anywhere,
    read: () => null,
  },
  {
    starts: ['#', '#:', '#.'],
    pattern: String.raw`${HOUR}${ANY_MINUTES}\s*([ap])(?:m|\.m\.?)(?: in the ${DAY_PART})?`,
    when: (around) => anywhere(around) && !namesEvent(around),
    read: ([hour, minute = '0', half]) => inHalfOfDay(Number(hour), Number(minute), half === 'p'),
  },
  {
    starts: ['#', '#:', '#.'],
    pattern: `${HOUR}${ANY_MINUTES} (?:in the|at) (${DAY_PART})`,
    when: ({ lead }) => lead !== '',
    read: ([hour, minute = '0', part]) => {
      const isSmallHours = part === 'night' && Number(hour) % 12 < LAST_AFTERNOON_HOUR;
      return inHalfOfDay(Number(hour), Number(minute), part !== 'morning' && !isSmallHours);
    },
  },
  {
    starts: ['#:'],
    pattern: String.raw`${HOUR}:(\d\d)`,
    when: (around) => unlessDescribing(around) && !isVerseOrRatio(around),
    read: readClock,
  },
  // Other minutes are more often a price.
  { starts: ['#.'], pattern: String.raw`${HOUR}\.(00|15|30|45)`, when: afterAt, read: readClock },
  {
    starts: ['#'],
    pattern: String.raw`${HOUR}(?<=(?:at|@)\s*\d+)`,
    when: afterAt,
    read: ([hour]) => inWakingHours(Number(hour), 0),
  },
  {
    starts: ['#', ...NUMBER_NAMES],
    pattern: `(${COUNT}) o['’]?clock`,
    when: unlessDescribing,
    read: ([hour = '']) => inWakingHours(countNamed(hour), 0),
  },
  {
    starts: ['#', 'noon', 'midday', 'midnight'],
    pattern: '(?:12 )?(?:noon|midday|(midnight))',
    when: (around) => (around.lead ? unlessDescribing(around) : withSupport(around)),
    read: ([midnight]) => (midnight ? { kind: 'time', time: '00:00', endsDay: true } : exactly(12, 0)),
  },
];
