import { MAX_LINES, parseOutline } from '@/features/paste/reading';
import { FROM_OTHER_APPS, opml } from '../../cases/outlinesFromApps';
import { HURRIED } from '../../cases/outlinesHurried';
import { resaved } from './resaved';

function drawn({ lines }) {
  const draw = ({ depth, title, done, notes, dueDate, dueTime }, index) => {
    const due = dueDate ? `<${[dueDate, dueTime].join(' ').trim()}>` : '';
    const next = lines[index + 1];
    const climb = depth - (next?.depth ?? 0);
    const end = climb < 0 ? '{' : '}'.repeat(climb) + (next ? ', ' : '');
    return `${done ? '✓' : ''}${title}${due}${notes && `«${notes}»`}${end}`;
  };
  return lines.map(draw).join('');
}

test.each(FROM_OTHER_APPS)('reads %s, however it was saved', (_, text, tree, chips) => {
  for (const saved of resaved(text)) {
    const reading = parseOutline(saved);
    expect([drawn(reading), reading.found.join(' ')]).toEqual([tree, chips]);
  }
});

test.each(HURRIED)('keeps every task of %j', (text, tree) => {
  for (const saved of resaved(text)) expect(drawn(parseOutline(saved))).toBe(tree);
});

test.each([
  ['levels', '# A\n- B', '# A, B'],
  ['levels', '1 A\n1.1 B', '1 A, 1.1 B'],
  ['levels', '•\tA\no\tB', 'A, B'],
  ['levels', '* A\n** B\nAbout B', 'A, ** B«About B»'],
  ['done', '- DONE A\n- B @done\n- [x] C', 'DONE A, B @done, ✓C'],
  ['notes', '- A\n  "B"\n  key:: c', 'A{"B", key:: c}'],
  ['notes', opml('<outline text="A" _note="B"><outline text="C"/></outline>'), 'A{B, C}'],
  ['formatting', '- **A** [b](c.d)', '**A** [b](c.d)'],
  ['dates', '- A 📅 2026-04-15', 'A 📅 2026-04-15'],
])('without %s, %j reads plainly', (chip, text, tree) => {
  expect(drawn(parseOutline(text, [chip]))).toBe(tree);
});

test('Nest lists is offered over two marked lines, and applied only when asked', () => {
  const text = '# Town\nChemist\n- [ ] Plasters\n  Big\n- [ ] Soap\nBank\n- Coins';
  expect(parseOutline(text).found).toEqual(['levels', 'nest']);
  expect(drawn(parseOutline(text))).toBe('Town{Chemist, Plasters{Big}, Soap, Bank, Coins}');
  expect(drawn(parseOutline(text, ['nest']))).toBe('Town{Chemist{Plasters{Big}, Soap}, Bank{Coins}}');
  expect(parseOutline('Bank\n- Coins').found).toEqual([]);
});

test('counts front matter, rules and empty bullets as skipped', () => {
  expect(parseOutline('---\ntags: home\n---\n- Paint\n  collapsed:: true').skipped).toBe(3);
  expect(parseOutline('- A\n* * *\n- \n- B').skipped).toBe(2);
});

describe('OPML', () => {
  test.each([
    ['cut short', opml('<outline text="A"/>').slice(0, -9), 6, 'Unclosed end tag for element body'],
    [
      'with a bare ampersand',
      `\n${opml('<outline text="A & B"/>')}`,
      6,
      expect.stringContaining('reference'),
    ],
  ])('%s is refused with the line and the cause', (_, text, line, cause) => {
    expect(parseOutline(text)).toMatchObject({ problem: 'brokenOpml', line, cause });
  });

  test('declared entities stay as typed', () => {
    const text = '<!DOCTYPE opml [<!ENTITY a "b">]><opml><body><outline text="&a;"/></body></opml>';
    expect(drawn(parseOutline(text))).toBe('&a;');
  });

  test('the limit counts entries, and they may nest all the way to it', () => {
    const nested = (count) => opml('<outline text="A">\n'.repeat(count) + '</outline>\n'.repeat(count));
    expect(parseOutline(nested(MAX_LINES)).levels).toBe(MAX_LINES);
    expect(parseOutline(nested(2001))).toMatchObject({ problem: 'tooManyEntries', count: 2001 });
  });

  test.each([5001, 100_000])('a note of %i characters is refused with its entry', (length) => {
    const text = opml(`<outline text="A"/><outline text="B" _note="${'n'.repeat(length)}"/>`);
    expect(parseOutline(text)).toMatchObject({ problem: 'entryTooLong', entry: 2 });
  });

  test('nesting that exhausts the stack is refused', () => {
    expect(parseOutline(`<opml>${'<a>'.repeat(300_000)}`).problem).toBe('opmlTooLarge');
  });
});
