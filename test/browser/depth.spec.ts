import { recordsFrom } from '../support/plans';
import { expect, test } from './support/app';

const titles = (count) => Array.from({ length: count }, (_, index) => `Level ${index + 1}`);

function linked(count, parentOf) {
  const all = titles(count);
  const fields = Object.fromEntries(
    all.map((title, index) => [title, { parentId: index ? all[parentOf(index)] : null }]),
  );
  fields[all.at(-1)].dueDate = '2026-03-03';
  return recordsFrom({ Home: all.join('\n') }, fields);
}

const chain = (count) => linked(count, (index) => index - 1);

async function reveal(app, title) {
  await app.id('open-search').tap();
  await app.id('search-input').fill(title);
  await app.openTask(title);
  await expect(app.id('quick-add-input')).toBeVisible();
  await expect(app.row(title)).toBeInViewport();
}

test('scenario: depth 30 is usable at 360 wide, and Focus adds under the focused task', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await app.start({ records: chain(31) });
  await reveal(app, 'Level 30');
  const title = await app.row('Level 30').getByTestId('task-title').boundingBox();
  expect(title.width).toBeGreaterThanOrEqual(140);
  await expect(app.row('Level 30').getByTestId('task-collapse')).toBeInViewport({ ratio: 1 });

  await app.row('Level 30').getByText('L30').tap();
  await app.add('Deep down');
  await app.expectPlan('Level 29', '  Level 30', '    Level 31', '  Deep down');
  await expect.poll(async () => (await app.saved())?.tasks.at(-1).parentId).toBe('Level 29');

  await app.swipe('Deep down', -100);
  await expect(app.text('Focus stops it here')).toBeVisible();
  await app.button('Back up to Level 28').tap();
  await app.expectPlan('Level 28', '  Level 29', '    Level 30', '      Level 31', '    Deep down');
  await app.id('back').tap();
  await expect(app.row('Level 28')).toHaveAttribute('aria-level', '28');
});

for (const [shape, records] of [
  ['a chain 10,000 deep', () => chain(10_000)],
  ['a parent of 10,000', () => linked(10_001, () => 0)],
]) {
  test(`${shape} works on every screen`, async ({ app, page }) => {
    const { tasks } = records();
    const last = tasks.at(-1).title;
    const count = tasks.length.toLocaleString('en');
    await app.start({ records: records() });
    await app.id('open-today').tap();
    await app.expectPlan(last);
    await app.id('back').tap();

    await reveal(app, last);
    await app.openTask(last);
    await app.id('task-move').tap();
    await app.id('move-filter').fill('level 2');
    await app.id('move-title').getByText('Level 2', { exact: true }).tap();
    await expect(app.text('Moved under “Level 2”')).toBeVisible();
    await app.id('back').tap();
    await app.id('back').tap();

    await app.openList('Home');
    await app.check('Level 1').tap();
    await expect(app.text(`Completed ${count} tasks`)).toBeVisible();
    await app.id('back').tap();
    await app.id('open-completed').tap();
    await app.id('clear-completed').tap();
    await app.id('confirm').tap();
    await app.id('undo').tap();
    await expect
      .poll(async () => (await app.saved())?.tasks.filter((task) => task.done).length)
      .toBe(tasks.length);
    await page.reload();
    await expect(app.id('open-completed')).toContainText(`${count} done`);
  });
}
