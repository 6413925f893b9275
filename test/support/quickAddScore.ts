import { dateStyleOf, readQuickAdd } from '../../src/features/quick-add/grammar';

const styles = {};

export const optionsFor = ({ now, locale }) => ({
  now: new Date(now),
  dateStyle: (styles[locale] ??= dateStyleOf(locale)),
});

/** A schedule in one line: "03-09 09:00 weekly/2 1,3". The year 2026 and an interval of 1 are left out. */
export function brief({ dueDate, dueTime, repeat }) {
  const rule = repeat && [
    repeat.interval > 1 ? `${repeat.freq}/${repeat.interval}` : repeat.freq,
    repeat.weekdays?.join(),
    repeat.weekOfMonth && `#${repeat.weekOfMonth}`,
    repeat.anchorMonth,
    repeat.anchorDay,
  ];
  return [dueDate?.replace('2026-', ''), dueTime, rule].flat().filter(Boolean).join(' ');
}

/** "Title | schedule" if applied, "Title ? schedule" if offered, else just the title. */
export function summary({ title, schedule, offer }) {
  if (offer) return `${title} ? ${brief(offer.schedule)}`;
  return schedule.dueDate ? `${title} | ${brief(schedule)}` : title;
}

const wordsOf = (title) => title.match(/[\p{L}\p{N}]+/gu) ?? [];

/** Reads a labelled case. A miss is harmful when it saves a wrong schedule or a cut title. */
export function judge(labelled) {
  const { text, want, offer, also = [] } = labelled;
  const reading = readQuickAdd(text, optionsFor(labelled));
  const label = { title: want.title, schedule: want, offer: offer && { schedule: offer } };
  const outcome = reading.schedule.dueDate ? 'applied' : reading.offer ? 'offered' : 'left';
  const words = wordsOf(reading.title);
  const isSame = summary({ ...reading, title: '' }) === summary({ ...label, title: '' });
  const right = also.includes(outcome) || (isSame && words.join() === wordsOf(want.title).join());
  const isCut = wordsOf(want.title).some((word) => !words.includes(word));
  const harmful = outcome === 'applied' && (isCut || brief(reading.schedule) !== brief(want));
  return { right, harmful, got: summary(reading), wanted: summary(label) };
}
