import { wordsOf } from '../../../src/features/search/fold';
import { mark, snippet } from '../../../src/features/search/marks';
import { findTasks, indexForSearch } from '../../../src/features/search/searchIndex';
import { rewriteTask } from '../../../src/tree';
import { given } from '../../support/checkedEdits';

const openMatches = (tree, query) =>
  findTasks(indexForSearch(tree), wordsOf(query)).open.map(({ task }) => task.id);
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
  ['Match .* in <b>(a+)', '.* (a+)', ['.*', '(a+)']],
])('"%s" is found by "%s"', (title, query, highlights) => {
  expect(openMatches(given(`${title}\nOther`).tree, query)).toEqual([title]);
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
