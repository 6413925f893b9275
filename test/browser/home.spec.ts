import { recordsFrom } from '../support/plans';
import { expect, test } from './support/app';

const listsNamed = (names) => recordsFrom(Object.fromEntries(names.map((name) => [name, ''])));
const manyLists = (count) => listsNamed(Array.from({ length: count }, (_, index) => `List ${index}`));
const savedNames = async (app) =>
  (await app.saved()).lists.sort((a, b) => a.position - b.position).map((list) => list.name);

async function middleOf(control) {
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function lift(app, name) {
  await app.finger.hold(await middleOf(app.button(`${name}, 0 open`)));
  await app.id('held-card').waitFor();
}

test('of a thousand lists, only the cards near the screen are mounted', async ({ app }) => {
  await app.start({ records: manyLists(1000) });
  await app.openList('List 1');
  await app.id('back').tap();
  await expect(app.button('List 5, 0 open')).toBeInViewport();
  expect(await app.id('list-card').count()).toBeLessThan(16);
});

test('Home is where it was left', async ({ app }) => {
  await app.start({ records: manyLists(60) });
  await app.id('list-grid').evaluate((grid) => (grid.scrollTop = 2000));
  await app.button('List 22, 0 open').evaluate(async (card) => {
    // Opened before the scroll has ended.
    card.closest('[data-testid=list-grid]').scrollTop += 2;
    await new Promise((resolve) => setTimeout(resolve, 40));
    card.click();
  });
  await app.page.waitForTimeout(300);
  await app.id('back').tap();
  await expect(app.button('List 22, 0 open')).toBeInViewport({ ratio: 1 });
});

test('a card held at the edge travels to the end of a long grid, and back', async ({ app }) => {
  await app.start({ records: manyLists(41) });
  await lift(app, 'List 1');
  await app.finger.moveTo({ x: 290, y: 800 });
  const atEnd = (grid) => grid.scrollTop + grid.clientHeight >= grid.scrollHeight - 1;
  await expect.poll(() => app.id('list-grid').evaluate(atEnd), { timeout: 30_000 }).toBe(true);
  await app.finger.up();
  await expect.poll(async () => (await savedNames(app)).slice(-2)).toEqual(['List 40', 'List 1']);

  await expect(app.id('held-card')).toHaveCount(0);
  await lift(app, 'List 1');
  await app.finger.moveTo({ x: 60, y: 60 });
  await expect
    .poll(() => app.id('list-grid').evaluate((grid) => grid.scrollTop), { timeout: 30_000 })
    .toBe(0);
  await app.finger.up();
  await expect.poll(async () => (await savedNames(app)).slice(0, 2)).toEqual(['List 1', 'List 0']);
});

test('a drag that is cancelled, or comes back, moves and opens nothing', async ({ app }) => {
  await app.start({ records: manyLists(4) });
  await lift(app, 'List 0');
  await app.finger.moveBy(180, 200);
  await app.finger.cancel();
  await expect(app.id('held-card')).toHaveCount(0);
  await lift(app, 'List 0');
  await app.finger.moveBy(180, 0);
  await app.finger.moveBy(-180, 0);
  await app.finger.up();
  await expect(app.id('held-card')).toHaveCount(0);
  await expect(app.id('new-list')).toBeVisible();
  expect(await savedNames(app)).toEqual(['List 0', 'List 1', 'List 2', 'List 3']);
});

for (const [name, opens] of [
  ['List 1, 0 open', 'quick-add-input'],
  ['Options for List 1', 'list-name-input'],
  ['Today, Nothing due', 'back'],
]) {
  test(`a hold without movement on “${name}” is a tap`, async ({ app, page }) => {
    await app.start({ records: manyLists(2) });
    await app.finger.hold(await middleOf(app.button(name)));
    await app.finger.moveBy(3, 2);
    await app.finger.up();
    await expect(app.id(opens)).toBeVisible();
    await expect(page.getByTestId(opens)).toHaveCount(1);
  });
}

for (const width of [360, 240]) {
  test(`at ${width} wide a card shows its whole name`, async ({ app, page }) => {
    const names = ['Christmas shopping 2026', 'W'.repeat(60)];
    await page.setViewportSize({ width, height: 1100 });
    await app.start({ records: listsNamed(names) });
    for (const name of names) {
      await expect(app.text(name)).toBeInViewport({ ratio: 0.99 });
      const hidden = (text) =>
        Math.max(text.scrollWidth - text.clientWidth, text.scrollHeight - text.clientHeight);
      expect(await app.text(name).evaluate(hidden)).toBeLessThanOrEqual(1);
    }
  });
}

test('cards of unequal height stay clear of each other, in reading order, when they change places', async ({
  app,
}) => {
  const tall = 'Things to ask the surveyor before we exchange contracts';
  await app.start({ records: listsNamed(['A', 'B', 'C', tall, 'E', 'F']) });
  await lift(app, 'A');
  await app.finger.moveBy(180, 200);
  await app.finger.up();
  await expect(app.id('list-card')).toContainText(['B', 'C', tall, 'A', 'E', 'F']);
  await expect(app.id('held-card')).toHaveCount(0);
  await app.button(`${tall}, 0 open`).tap({ trial: true });
  const [left, right, below] = await Promise.all(
    [2, 3, 4].map((index) => app.id('list-card').nth(index).boundingBox()),
  );
  expect(right.height).toBeCloseTo(left.height, 0);
  expect(below.y).toBeGreaterThan(left.y + left.height);
});

test('the New list sheet keeps its name and colour until the list is made', async ({ app, page }) => {
  const rose = page.getByRole('radio', { name: 'Rose' });
  await app.start();
  await app.id('new-list').tap();
  await app.id('list-name-input').fill('Garden');
  await rose.tap();
  await page.keyboard.press('Escape');
  await app.id('new-list').tap();
  await expect(app.id('list-name-input')).toHaveValue('Garden');
  await expect(rose).toBeChecked();
  await app.id('list-save').tap();
  await expect
    .poll(async () => (await app.saved())?.lists)
    .toMatchObject([{ name: 'Garden', color: '#fb7aa8' }]);

  await app.id('back').tap();
  await app.id('new-list').tap();
  await expect(app.id('list-name-input')).toHaveValue('');
  await expect(rose).not.toBeChecked();
});

test('a key pressed as the sheet slides away goes to the screen, not to the sheet', async ({ app, page }) => {
  await app.start({ records: manyLists(3) });
  await app.button('Options for List 0').tap();
  await app.button('Move later').press('Enter');
  await page.keyboard.press('Escape');
  await page.keyboard.press('Enter');
  await expect(app.id('list-name-input')).toBeVisible();
  await expect.poll(() => savedNames(app)).toEqual(['List 1', 'List 0', 'List 2']);
});

test('Shift-Tab from the top of the sheet goes round to its last button', async ({ app, page }) => {
  await app.start({ records: manyLists(1) });
  await app.button('Options for List 0').press('Enter');
  await expect(app.button('Close')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(app.id('list-save')).toBeFocused();
});

test('the page has the chosen theme before the app has loaded', async ({ app, page }) => {
  await app.start();
  await app.id('open-settings').tap();
  await app.id('theme-dark').tap();
  await expect(app.id('theme-dark')).toBeChecked();
  const canvas = await page.getByRole('main').evaluate((main) => getComputedStyle(main).backgroundColor);
  await page.route('**/*.js', (route) => route.abort());
  await page.reload();
  await expect(page.locator('html')).toHaveCSS('background-color', canvas);
  await expect(page.locator('meta[name=theme-color]')).toHaveAttribute('content', canvas);
});
