import { generateRecords } from '../support/generateRecords';
import { numbered, recordsFrom } from '../support/plans';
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

test('keys with no gap between them shrink and grow the results without an error', async ({ app, page }) => {
  await app.start({ records: generateRecords({ size: 2000, seed: 5 }) });
  await app.id('open-search').tap();
  await expect(app.text('Find any task')).toBeVisible();
  for (const query of ['and', 'tiles again', 'passports']) {
    await page.keyboard.press('ControlOrMeta+a');
    await page.keyboard.type(`${query}zz`);
    for (let presses = 0; presses < 2; presses++) await page.keyboard.press('Backspace');
    await expect(app.id('search-input')).toHaveValue(query);
    await expect(app.id('task-row').first()).toContainText(query.split(' ')[0]);
  }
});

test('results keep their place until the query changes, and a ticked one moves to Done', async ({ app }) => {
  await app.start({ records: recordsFrom({ Home: numbered(200) }) });
  await app.id('open-search').tap();
  await app.id('search-input').fill('task');
  await app.finger.down(await app.pointOn('Task 9'));
  await app.finger.moveBy(0, -550, 50);
  await expect(app.row('Task 15')).toBeInViewport();
  await app.finger.cancel();
  await app.openTask('Task 15');
  await app.id('quick-add-input').waitFor();
  await app.id('back').tap();
  await app.id('search-input').waitFor();
  await expect(app.row('Task 15')).toBeInViewport();
  await app.id('search-input').fill('task 9');
  await expect(app.row('Task 9')).toBeInViewport({ ratio: 1 });
  await app.id('search-input').fill('task 99');
  await app.expectPlan('Task 99', 'Task 199');
  await app.check('Task 99').tap();
  await app.expectPlan('Task 199', '[x] Task 99');
});

test('a huge paste into Search is refused, and the query stays', async ({ app, page }) => {
  await app.start({ records: recordsFrom({ Home: 'Tea' }) });
  await app.id('open-search').tap();
  await app.id('search-input').fill('tea');
  await page.keyboard.insertText('word '.repeat(160_000));
  await expect(page.getByRole('alert')).toContainText(/too (long|much)/);
  await expect(app.id('search-input')).toHaveValue('tea');
  await app.expectPlan('Tea');
});

test('Completed draws what was finished together as a branch, and names each list once', async ({ app }) => {
  await app.startInList('Trip\n  Pack\n    Socks\n  [x] Book\n  Drive');
  await app.check('Trip').tap();
  await app.id('back').tap();
  await app.id('open-completed').tap();
  await app.expectPlan('[x] Trip', '  [x] Pack', '    [x] Socks', '  [x] Drive', '[x] Book');
  await expect(app.progress('Trip')).toHaveText('3/3');
  await expect(app.id('completed-caption')).toHaveText(['Today', /1 Mar · Trip/]);
  await expect(app.text('Home')).toHaveCount(1);
  await app.openTask('Book');
  await expect(app.row('Book')).toHaveAttribute('aria-level', '2');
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
  await app.expectPlan('[x] P', '  [x] Q', '[x] Step');
  await expect(app.id('comes-back')).toHaveCount(1);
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
