import { followEdit, keptWithout } from '@/features/quick-add/grammar';
import { summary } from '../../support/quickAddScore';
import { options, read } from './reading';

function afterRemoving(kind, [first, ...edits]) {
  let text = first;
  let kept = keptWithout(kind, text, options());
  expect(kept).not.toEqual([]);
  for (const edited of edits) {
    kept = followEdit(kept, text, edited);
    text = edited;
  }
  return summary(read(text, { kept }));
}

test.each([
  ['typing after', 'date', ['Phone Sam Friday', 'Phone Sam Friday ', 'Phone Sam Friday ad']],
  ['typing before', 'date', ['Sam Friday', 'See Sam Friday']],
  ['typing the same letter before', 'date', ['Friday', 'Fix Friday']],
  ['deleting before', 'date', ['Phone Sam Friday', 'Sam Friday']],
  ['deleting back to a short name', 'date', ['Sam Friday', 'Sam Frida', 'Sam Fri']],
  ['autocorrect on both sides', 'date', ['Phon sam friday', 'Phone Sam Friday ']],
  ['a shorter phrase inside', 'date', ['Haircut next Friday']],
  ['an ordinal inside', 'date', ['Plant May 10th']],
  ['a date inside a repeat', 'repeat', ['Bins every Monday']],
  ['an earlier date in the title', 'date', ['Swap my shift on Sunday by Friday']],
  ['a time that the date implies', 'time', ['Bins tonight']],
  ['a date that the time implies', 'date', ['Call 3pm']],
  ['a date that both a repeat and a time imply', 'date', ['Swim every Friday 4pm']],
  ['finishing the word', 'time', ['Call at 3', 'Call at 3p', 'Call at 3pm']],
])('no chip comes back through %s', (_, kind, texts) => {
  expect(afterRemoving(kind, texts)).toBe(texts.at(-1).trim());
});

test.each([
  ['time', ['Run tomorrow morning'], 'Run morning | 03-04'],
  ['repeat', ['Gym every day except Sunday at 7pm'], 'Gym every day except Sunday | 03-03 19:00'],
  ['time', ['Dentist sat 3pm'], 'Dentist 3pm | 03-07'],
  ['date', ['Dentist at 4 tomorrow'], 'Dentist tomorrow | 03-03 16:00'],
  ['date', ['Sam Friday', 'Sam Friday tomorrow'], 'Sam Friday | 03-04'],
  ['date', ['Sam Friday', 'Sam Friday 27 Nov'], 'Sam Friday | 11-27'],
  ['date', ['see Sam Friday', 'Today see Sam Friday'], 'see Sam Friday | 03-03'],
  ['date', ['Call Friday', 'Call Monday'], 'Call | 03-09'],
  ['date', ['Call Friday', 'Call ', 'Call Friday'], 'Call | 03-06'],
  ['date', ['Call on Friday', 'Call on ', 'Call on Monday'], 'Call | 03-09'],
])('without its %s chip, %j still reads the other words', (kind, texts, want) => {
  expect(afterRemoving(kind, texts)).toBe(want);
});
