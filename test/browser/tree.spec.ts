import { numbered } from '../support/plans';
import { expect, test } from './support/app';

test('acceptance 2: ticking a parent completes its branch, and Undo reopens it', async ({ app }) => {
  await app.startInList('A\n  B\n    C');
  await app.check('A').tap();
  await app.expectPlan('[x] A', '  [x] B', '    [x] C');
  await expect(app.text('Completed 3 tasks')).toBeVisible();
  await app.id('undo').tap();
  await app.expectPlan('A', '  B', '    C');
});

test('acceptance 3: unticking a task reopens its ancestors', async ({ app }) => {
  await app.startInList('[x] A\n  [x] B\n    [x] C');
  await app.check('C').tap();
  await app.expectPlan('A', '  B', '    C');
  await expect(app.progress('A')).toHaveText('0/1');
});

test('the ink runs down a branch row by row, and never replays', async ({ app, page }) => {
  await app.startInList(`A\n  B\n    C\n  D\n${numbered(80)}`);
  await app.id('outline').evaluate((list) => {
    window.inked = [];
    list.addEventListener('animationstart', ({ target }) => {
      const title = target.closest('[data-testid=task-row]').querySelector('[data-testid=task-title]');
      window.inked.push([title.textContent, getComputedStyle(target).animationDelay.split(',')[0]]);
    });
  });
  await app.check('A').tap();
  const delays = () => page.evaluate(() => Object.fromEntries(window.inked));
  await expect.poll(delays).toEqual({ A: '0s', B: '0.045s', C: '0.09s', D: '0.135s' });

  await page.waitForTimeout(1000);
  await page.evaluate(() => (window.inked = []));
  await app.id('outline').evaluate((list) => (list.scrollTop = 2500));
  await expect(app.row('Task 50')).toBeInViewport();
  await app.id('outline').evaluate((list) => (list.scrollTop = 0));
  await expect(app.check('D')).toBeChecked();
  expect(await delays()).toEqual({});
});

test('a collapsed branch stays collapsed after a restart, and folding keeps the Undo', async ({
  app,
  page,
}) => {
  await app.startInList('A\n  B\nC\n  D');
  await app.check('C').tap();
  await app.row('A').getByTestId('task-collapse').tap();
  await app.id('undo').tap();
  await app.expectPlan('A', 'C', '  D');
  await expect.poll(async () => (await app.saved())?.tasks.some((task) => task.done)).toBe(false);
  await page.reload();
  await app.openList('Home');
  await app.expectPlan('A', 'C', '  D');
  await expect(app.progress('A')).toHaveText('0/1');
});

test('scenario: among 15,000 tasks, rows off screen are not mounted, and a new one is revealed', async ({
  app,
}) => {
  await app.startInList(numbered(15_000));
  await app.check('Task 1').tap();
  await expect(app.check('Task 1')).toBeChecked();
  for (const title of ['Near the end', 'At the very end']) {
    await app.add(title);
    await expect(app.row(title)).toBeInViewport({ ratio: 1 });
  }
  await app.check('At the very end').tap();
  await expect(app.check('At the very end')).toBeChecked();
  expect(await app.id('task-row').count()).toBeLessThan(80);

  await app.id('paste-open').tap();
  await app.id('paste-input').fill('Pasted');
  await app.id('paste-confirm').tap();
  await expect(app.id('quick-add-input')).toBeVisible();
  await expect(app.row('Pasted')).toBeInViewport({ ratio: 1 });
  expect(await app.id('task-row').count()).toBeLessThan(80);
});

test('a jump far into a long list lands on rows', async ({ app }) => {
  await app.startInList(numbered(10_000));
  for (const share of [0.5, 0.1, 1, 0.03, 0]) {
    await app.id('outline').evaluate((list, to) => (list.scrollTop = to * list.scrollHeight), share);
    const rowAt = (y) =>
      app.page.evaluate(
        (top) => Boolean(document.elementFromPoint(200, top).closest('[data-testid=task-row]')),
        y,
      );
    await expect.poll(() => Promise.all([200, 400, 580].map(rowAt))).toEqual([true, true, true]);
  }
});

test('the gesture hint shows once', async ({ app, page }) => {
  await app.startInList('A\nB');
  await expect(app.id('gesture-hint')).toBeVisible();
  await page.reload();
  await app.openList('Home');
  await app.expectPlan('A', 'B');
  await expect(app.id('gesture-hint')).toHaveCount(0);
});

test('a new last row ends up clear of the snackbar, and Focus from there starts at the top', async ({
  app,
  page,
}) => {
  await app.startInList(numbered(60));
  await app.add('New');
  const clearance = async () => {
    const [list, row] = await Promise.all([app.id('outline').boundingBox(), app.row('New').boundingBox()]);
    return list.y + list.height - row.y - row.height;
  };
  await expect.poll(clearance).toBeGreaterThan(70);
  await app.openTask('New');
  await app.id('task-focus').tap();
  await app.expectPlan('New');
  await expect(page.getByText('New', { exact: true })).toHaveCount(1);
});
