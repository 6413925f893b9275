import { addTask, rewriteTask } from '../../../src/tree';
import { given, NO_CHANGE, STAMP, topOf } from '../../support/checkedEdits';

describe.each([
  ['adding', (text) => addTask(topOf('Home'), { title: 'B', ...text })],
  ['rewriting', (text) => rewriteTask('A', text)],
])('%s', (_name, write) => {
  test.each([
    ['an empty title', { title: '' }, 'blankTitle'],
    ['an invisible title', { title: ' \u200b\u00a0\n' }, 'blankTitle'],
    ['501 letters', { title: 'x'.repeat(501) }, 'longTitle'],
    ['501 emoji', { title: '🌱'.repeat(501) }, 'longTitle'],
    ['5,001 letters of notes', { notes: 'x'.repeat(5001) }, 'longNotes'],
  ])('refuses %s', (_case, text, refused) => {
    expect(given('A').edit(write(text))).toEqual({ refused });
  });

  test.each([
    ['keeps text at the limits', { title: '🌱'.repeat(500), notes: 'x'.repeat(5000) }, {}],
    ['keeps what JSON must escape', { title: '"\\ \ud83c', notes: ' a\n\tb\u2028\0' }, {}],
    ['makes the title one trimmed line', { title: ' Buy\r\nmilk ' }, { title: 'Buy milk' }],
  ])('%s', (_case, text, tidied) => {
    const { edit, task } = given('A');
    expect(task(edit(write(text)).subjectId)).toMatchObject({ ...text, ...tidied, updatedAt: STAMP });
  });
});

test('rewriting one field keeps the other', () => {
  const { edit, task } = given('A', { A: { notes: 'Old' } });
  edit(rewriteTask('A', { title: 'B' }));
  expect(task('A').notes).toBe('Old');
  edit(rewriteTask('A', { notes: '' }));
  expect(task('A')).toMatchObject({ title: 'B', notes: '' });
});

test('the same text changes nothing', () => {
  expect(given('A').edit(rewriteTask('A', { title: 'A ', notes: '' }))).toMatchObject(NO_CHANGE);
});
