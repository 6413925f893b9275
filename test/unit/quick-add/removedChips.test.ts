import { followEdit } from '@/features/quick-add/grammar';
import { read, summary } from './reading';

function afterRemoving(kind, [first, ...edits]) {
  let text = first;
  let kept = read(text).matches.filter((match) => match.kind === kind);
  expect(kept).toHaveLength(1);
  for (const edited of edits) {
    kept = followEdit(kept, text, edited);
    text = edited;
  }
  return summary(read(text, { kept }));
}

test.each([
  ['typing after', 'date', ['Watch Black Friday', 'Watch Black Friday ', 'Watch Black Friday ad']],
  ['typing before', 'date', ['Black Friday', 'See Black Friday']],
  ['typing the same letter before', 'date', ['Friday', 'Fix Friday']],
  ['deleting before', 'date', ['Watch Black Friday', 'Black Friday']],
  ['deleting back to a short name', 'date', ['Black Friday', 'Black Frida', 'Black Fri']],
  ['autocorrect on both sides', 'date', ['Wach black friday', 'Watch Black Friday ']],
  ['a shorter phrase inside', 'date', ['Haircut next Friday']],
  ['an ordinal inside', 'date', ['Plant May 10th']],
  ['a date inside a repeat', 'repeat', ['Bins every Monday']],
  ['an earlier date in the title', 'date', ['Book a table for Saturday today']],
  ['finishing the word', 'time', ['Call at 3', 'Call at 3p', 'Call at 3pm']],
])('no chip comes back through %s', (_, kind, texts) => {
  expect(afterRemoving(kind, texts)).toBe(texts.at(-1).trim());
});

test.each([
  ['time', ['Dentist sat 3pm'], 'Dentist 3pm | 03-07'],
  ['date', ['Dentist at 4 tomorrow'], 'Dentist tomorrow | 03-03 16:00'],
  ['date', ['Black Friday', 'Black Friday tomorrow'], 'Black Friday | 03-04'],
  ['date', ['Black Friday', 'Black Friday 27 Nov'], 'Black Friday | 11-27'],
  ['date', ['see Black Friday', 'Today see Black Friday'], 'see Black Friday | 03-03'],
  ['date', ['Call Friday', 'Call Monday'], 'Call | 03-09'],
  ['date', ['Call Friday', 'Call ', 'Call Friday'], 'Call | 03-06'],
  ['date', ['Call on Friday', 'Call on ', 'Call on Monday'], 'Call | 03-09'],
])('without its %s chip, %j still reads the other words', (kind, texts, want) => {
  expect(afterRemoving(kind, texts)).toBe(want);
});
