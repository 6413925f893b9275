import { chain, numbered, recordsFrom } from '../support/plans';
import { expect, test } from './support/app';

test.use({ viewport: { width: 360, height: 740 } });

const target = (app, text) => app.id('move-target').filter({ hasText: text });

async function pickFor(app, title, plans) {
  await app.start({ records: recordsFrom(plans) });
  await app.id('open-search').tap();
  await app.id('search-input').fill(title);
  await app.openTask(title);
  await app.id('quick-add-input').waitFor();
  await expect(app.row(title)).toBeInViewport();
  await app.openTask(title);
  await app.id('task-move').tap();
}

test('deep titles wrap, so that they can be told apart', async ({ app }) => {
  const deep = ['Print the council tax bill', 'Print the contract', 'Mover'].map(
    (title) => ' '.repeat(28) + title,
  );
  await pickFor(app, 'Mover', { Home: [chain(14), ...deep].join('\n') });
  const title = app.id('move-title').filter({ hasText: 'council' });
  expect(
    await title.evaluate(
      (text) => text.scrollWidth <= text.clientWidth && text.scrollHeight <= text.clientHeight,
    ),
  ).toBe(true);
});

test('it opens at the present parent, and typing filters every list', async ({ app }) => {
  await pickFor(app, 'Mover', { Home: `${numbered(300)}\nParent\n  Mover`, Work: 'Café\n  Order beans' });
  await expect(target(app, 'Now here')).toBeInViewport();
  await expect(target(app, 'Now here')).toContainText('Parent');
  await app.id('move-filter').fill('cafe');
  await expect(app.id('move-title')).toHaveText(['Café']);
  await app.id('move-title').tap();
  await expect(app.text('Moved to “Work”')).toBeVisible();
});

test('a task’s own large branch starts folded, and is greyed when opened', async ({ app }) => {
  await pickFor(app, 'Mover', { Home: `Mover\n${numbered(3000).replace(/^/gm, '  ')}\nOther` });
  await expect(app.id('move-title')).toHaveText(['Mover', 'Other']);
  await app.button('Expand Mover').tap();
  await expect(target(app, 'Task 0')).toBeDisabled();
});

test('choosing the present parent changes nothing', async ({ app }) => {
  await pickFor(app, 'A1', { Home: 'A\n  A1\n  A2' });
  await target(app, 'Now here').tap();
  await expect(app.id('move-filter')).toBeHidden();
  await app.expectPlan('A', '  A1', '  A2');
  await expect(app.id('undo')).toBeHidden();
});

test('it follows an Undo made while it is open', async ({ app }) => {
  await app.startInList('A\nB\nC');
  await app.swipe('B', 100);
  await app.openTask('A');
  await app.id('task-move').tap();
  await app.id('undo').tap();
  await target(app, /^B$/).tap();
  await app.expectPlan('B', '  A', 'C');
});
