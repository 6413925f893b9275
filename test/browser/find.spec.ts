import { recordsFrom } from '../support/plans';
import { expect, test } from './support/app';

const byId = ({ tasks, repeats }) =>
  Object.fromEntries([...tasks, ...repeats].map((record) => [record.id, record]));

test('search covers titles and notes in every list, with done tasks last', async ({ app }) => {
  const plans = { Home: '[x] Old café\nTrip\n  Book', Work: 'CAFE order\nTea' };
  await app.start({ records: recordsFrom(plans, { Book: { notes: 'Ask at the Café' } }) });
  await app.id('open-search').tap();
  await expect(app.id('search-input')).toBeFocused();
  await app.id('search-input').fill('cafe');
  await app.expectPlan('Book', 'CAFE order', '[x] Old café');
  await expect(app.row('Book').getByTestId('task-path')).toHaveText('Home › Trip');
  await expect(app.id('search-snippet')).toHaveText('Ask at the Café');
  await app.id('search-input').fill('.*');
  await expect(app.text('No matches')).toBeVisible();
});

test('a search result opens its list with the branch expanded, scrolled to the task', async ({ app }) => {
  const filler = Array.from({ length: 300 }, (_, index) => `  Filler ${index}`).join('\n');
  await app.startInList(`Top\n${filler}\n  Middle\n    Needle`);
  await app.row('Top').getByTestId('task-collapse').tap();
  await app.id('back').tap();
  await app.id('open-search').tap();
  await app.id('search-input').fill('needle');
  await app.openTask('Needle');
  await expect(app.row('Needle')).toHaveAttribute('aria-level', '3');
  await expect(app.row('Needle')).toBeInViewport({ ratio: 1 });
  await app.id('back').tap();
  await expect(app.id('search-input')).toHaveValue('needle');
});

test('scenario: unticking a deep task in Completed reopens its ancestors in their old places', async ({
  app,
}) => {
  await app.start({ records: recordsFrom({ Home: 'First\n[x] A\n  [x] B\n    [x] C\n  [x] D\nLast' }) });
  await app.id('open-completed').tap();
  await app.check('C').tap();
  await app.expectPlan('[x] D');
  await app.id('back').tap();
  await app.openList('Home');
  await app.expectPlan('First', 'A', '  B', '    C', '  [x] D', 'Last');
});

test('scenario: Clear all counts what goes, keeps repeating steps, and Undo restores it all', async ({
  app,
}) => {
  const repeating = { dueDate: '2026-03-10', repeat: { freq: 'weekly' } };
  const records = recordsFrom(
    { Home: '[x] P\n  [x] Paused\n  [x] Q\nRoutine\n  [x] Step' },
    { Paused: repeating, Routine: repeating },
  );
  await app.start({ records });
  await app.id('open-completed').tap();
  await app.expectPlan('[x] P', '[x] Q', '[x] Step');
  await app.id('clear-completed').tap();
  await expect(app.text('This deletes 2 completed tasks. 1 paused repeating task')).toBeVisible();
  await app.id('confirm').tap();
  await app.expectPlan('[x] Step');
  await app.id('undo').tap();
  await expect.poll(async () => byId(await app.saved())).toEqual(byId(records));

  await app.id('clear-completed').tap();
  await app.id('clear-steps').tap();
  await app.id('confirm').tap();
  await expect(app.text('Nothing completed yet')).toBeVisible();
});
