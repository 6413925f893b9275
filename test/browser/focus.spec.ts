import { numbered } from '../support/plans';
import { expect, test } from './support/app';

test.use({ viewport: { width: 360, height: 700 } });

const PARENT = 'Visit the wholesale suppliers on the ring road';
const LONG = 'Paper stock for the invitations, the menus, the place cards and the thank-you notes';
const isWhole = (element) =>
  element.scrollHeight <= element.clientHeight && element.scrollWidth <= element.clientWidth;

async function focusDeep(app) {
  const above = [
    'Make everything for the wedding by hand',
    'Stationery and signs for the day',
    'Find materials',
    PARENT,
    LONG,
  ];
  await app.startInList(
    `${above.map((title, depth) => ' '.repeat(depth) + title).join('\n')}\n${numbered(40).replace(/^/gm, '      ')}`,
  );
  await app.openTask(LONG);
  await app.id('task-focus').tap();
}

test('the focused task is a real row: whole, tickable, and the way to its sheet', async ({ app }) => {
  await focusDeep(app);
  await app.check(LONG).tap();
  await expect(app.progress(LONG)).toHaveText('40/40');
  expect(await app.row(LONG).getByTestId('task-title').evaluate(isWhole)).toBe(true);
  await app.menu('edit');
  await expect(app.id('sheet-title')).toHaveValue(LONG);
});

test('the breadcrumb stays in view, shows the parent whole and reaches every ancestor', async ({ app }) => {
  await focusDeep(app);
  await app.id('outline').evaluate((list) => (list.scrollTop = 600));
  await expect(app.id('crumb').last()).toBeInViewport({ ratio: 1 });
  expect(await app.id('crumb').getByText(PARENT).evaluate(isWhole)).toBe(true);
  await app.button('Show every task above').tap();
  await expect(app.id('ancestor')).toHaveCount(4);
  await app.id('ancestor').filter({ hasText: 'Stationery' }).tap();
  await expect(app.row('Find materials')).toHaveAttribute('aria-level', '2');
});

test('an outdent at the edge of Focus says that Focus stops it', async ({ app }) => {
  await focusDeep(app);
  await expect(app.id('sheet-title')).toBeHidden();
  await app.swipe('Task 0', -100);
  await expect(app.text('Focus stops it here.')).toBeVisible();
});

test('the top bar names a parent that has scrolled off', async ({ app }) => {
  await app.startInList(`Pack\n${numbered(40).replace(/^/gm, '  ')}`);
  await app.row('Task 12').waitFor();
  await app.id('outline').evaluate((list) => (list.scrollTop = 400));
  await expect(app.id('bar-subtitle')).toHaveText('Pack');
});
