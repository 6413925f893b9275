import { createSearch } from '../../../src/features/search/createSearch';
import { mark, snippet } from '../../../src/features/search/marks';
import { matcherFor, plainText, wordsOf } from '../../../src/text';
import { buildTree, rewriteTask } from '../../../src/tree';
import { given } from '../../support/checkedEdits';
import { generateRecords } from '../../support/generateRecords';
import { seededRandom } from '../../support/random';

const openMatches = (tree, query) => createSearch(tree)(wordsOf(query)).open.map(({ task }) => task.id);
const marked = ({ text, spans }) => spans.map(({ start, end }) => text.slice(start, end));

test.each([
  ['Crème BRÛLÉE', 'brulee creme', ['Crème', 'BRÛLÉE']],
  ['Cafe\u0301 bill', 'CAFÉ', ['Cafe\u0301']],
  ['Hauptstraße 4', 'STRASSE', ['straße']],
  ['İSTANBUL ılık', 'istanbul ILIK', ['İSTANBUL', 'ılık']],
  ['Οδός Ερμού', 'ΟΔΟΣ', ['Οδός']],
  ['Купить ЁЛКУ', 'елку', ['ЁЛКУ']],
  ['Łódź and Tromsø', 'lodz tromso', ['Łódź', 'Tromsø']],
  ['كِتَاب', 'كتاب', ['كِتَاب']],
  ['שָׁלוֹם', 'שלום', ['שָׁלוֹם']],
  ['🎉 생일 파티', '생일', ['생일']],
  ['Mum’s cake', "mum's", ['Mum’s']],
  ['GROẞE Wäsche', 'große', ['GROẞE']],
  ['Phở Hà Nội, Đà Lạt', 'pho da', ['Phở', 'Đà']],
  ['ＡＢＣ ｶﾀｶﾅ', 'abc カタカナ', ['ＡＢＣ', 'ｶﾀｶﾅ']],
  ['दूध ख़रीदें', 'दूध', ['दूध']],
  ['Pages 10–12', '10-12', ['10–12']],
  ['Insur\u00adance o\ufb03ce', 'insurance office', ['Insur\u00adance', 'o\ufb03ce']],
  ['Ring 0161 496', '\u202a0161\u00a0496\u202c', ['0161', '496']],
  ['Match .* in <b>(a+)', '.* (a+)', ['.*', '(a+)']],
])('"%s" is found by "%s"', (title, query, highlights) => {
  expect(openMatches(given(`${title}\nOther`).tree, query)).toEqual([title]);
  expect(['Other', title].filter(matcherFor(query))).toEqual([title]);
  expect(marked(mark(title, wordsOf(query)))).toEqual(highlights);
});

test('every word must be there, in the title or the notes', () => {
  const { tree } = given('Paint\nPaper', { Paint: { notes: 'the hall' } });
  expect(openMatches(tree, ' hall  pa ')).toEqual(['Paint']);
  expect(openMatches(tree, 'paint door')).toEqual([]);
  expect(openMatches(tree, 'paintthe')).toEqual([]);
  expect(openMatches(tree, ' ')).toEqual([]);
});

test('an edited task is found by its new text only', () => {
  const { tree, edit } = given('Old');
  expect(openMatches(tree, 'old')).toEqual(['Old']);
  edit(rewriteTask('Old', { title: 'New' }));
  expect([openMatches(tree, 'old'), openMatches(tree, 'new')]).toEqual([[], ['Old']]);
});

test('a snippet starts a few whole words before the match', () => {
  const found = snippet(`${'filler '.repeat(50)}by the\nspare key`, ['key']);
  expect(found.text).toBe('…filler by the spare key');
  expect(marked(found)).toEqual(['key']);
  expect(snippet('nothing here', ['key'])).toBeNull();
});

test('a blank query has no matcher', () => {
  expect(['', ' \n', '\u200b'].map(matcherFor)).toEqual([null, null, null]);
});

test('every character is the same in either case, composed or not, alone or in a word', () => {
  const differing = [];
  for (let point = 0x80; point < 0x2500; point++) {
    const character = String.fromCodePoint(point);
    const forms = [character, character.toUpperCase(), character.toLowerCase(), character.normalize('NFD')];
    // Greek letters with an iota beneath spell it out in capitals.
    if (character.normalize('NFKD').includes('\u0345')) continue;
    if (forms.some((form) => plainText(`A${form}b`) !== `a${plainText(character)}b`))
      differing.push(character);
  }
  expect(differing).toEqual([]);
});

test('however a query is typed, corrected and replaced, its matches are those of a full scan', () => {
  const records = generateRecords({ size: 150, listCount: 3, seed: 7 });
  const search = createSearch(buildTree(records));
  const random = seededRandom(7);
  let [query, meant, hits] = ['', '', 0];
  for (let step = 0; step < 600; step++) {
    const at = random.between(0, query.length);
    if (meant === '' || random.chance(0.08))
      [query, meant] = ['', random.pick(records.tasks).title.slice(at)];
    else if (random.chance(0.1))
      query = query.slice(0, at) + random.pick(['', ' ', 'e']) + query.slice(at + 1);
    else query = meant.slice(0, query.length + random.pick([1, 1, 1, -1]));

    const matches = matcherFor(query);
    const expected = matches ? records.tasks.filter(({ title, notes }) => matches(`${title} ${notes}`)) : [];
    const { open, done } = search(wordsOf(query));
    const ids = expected.sort((a, b) => a.done - b.done).map(({ id }) => id);
    expect([...open, ...done].map(({ task }) => task.id)).toEqual(ids);
    hits += ids.length;
  }
  expect(hits).toBeGreaterThan(5000);
});
