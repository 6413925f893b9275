import { recordsFrom } from '../support/plans';
import { expect, test } from './support/app';

const savedNames = async (app) =>
  (await app.saved()).lists.sort((a, b) => a.position - b.position).map((list) => list.name);

test('a new list opens at once, and is still there after a restart', async ({ app, page }) => {
  await app.start();
  await app.id('new-list').tap();
  await expect(app.id('list-name-input')).toBeFocused();
  await expect(app.id('list-save')).toBeInViewport({ ratio: 1 });
  await page.keyboard.type('Garden');
  await page.keyboard.press('Enter');
  await expect(app.text('No tasks yet')).toBeVisible();
  await app.add('Rake');
  await expect.poll(async () => (await app.saved())?.tasks.length).toBe(1);
  await page.reload();
  await expect(app.id('list-card')).toHaveAccessibleName('Garden, 1 open');
});

test('a blank or over-long name is refused with its cause, and the text stays', async ({ app }) => {
  await app.start();
  await app.id('new-list').tap();
  await app.id('list-save').tap();
  await expect(app.text('A list needs a name.')).toBeVisible();
  await app.id('list-name-input').fill('x'.repeat(61));
  await app.id('list-save').tap();
  await expect(app.text('The limit is 60 characters')).toBeVisible();
  await expect(app.id('list-name-input')).toHaveValue('x'.repeat(61));
  expect(await app.saved()).toBeNull();
});

test('a list is renamed, recoloured and moved from its sheet', async ({ app, page }) => {
  await app.start({ records: recordsFrom({ Home: 'A', Work: 'B' }) });
  await app.button('Options for Home').tap();
  await page.getByRole('radio', { name: 'Rose' }).tap();
  await app.button('Move later').tap();
  await app.id('list-name-input').fill('Flat');
  await page.keyboard.press('Escape');
  await expect.poll(() => savedNames(app)).toEqual(['Work', 'Flat']);
  expect((await app.saved()).lists[0].color).toBe('#fb7aa8');
});

test('a card is dragged to another place', async ({ app, page }) => {
  await app.start({ records: recordsFrom({ Home: '', Work: '', Trip: '' }) });
  const middleOf = async (name) => {
    await app.button(`${name}, 0 open`).tap({ trial: true });
    const { x, y } = await app.button(`${name}, 0 open`).boundingBox();
    return { x: x + 80, y: y + 80 };
  };
  const target = await middleOf('Home');
  await app.finger.hold(await middleOf('Trip'));
  await app.finger.moveTo(target);
  await page.waitForTimeout(300);
  await app.finger.up();
  await expect.poll(() => savedNames(app)).toEqual(['Trip', 'Home', 'Work']);
  await app.id('undo').tap();
  await expect.poll(() => savedNames(app)).toEqual(['Home', 'Work', 'Trip']);
});

test('deleting a list states its count, asks first, and can be undone', async ({ app }) => {
  await app.startInList('A\n  B\n    [x] C');
  await app.menu('edit');
  await app.id('list-delete').tap();
  await expect(app.text('Its 3 tasks will be deleted too.')).toBeVisible();
  await app.id('confirm').tap();
  await expect(app.text('Create your first list')).toBeVisible();
  await app.id('undo').tap();
  await app.openList('Home');
  await app.expectPlan('A', '  B', '    [x] C');
});

test('a list is edited as a second page of its menu', async ({ app }) => {
  await app.startInList('A');
  await app.menu('edit');
  await app.id('list-name-input').fill('Flat');
  await app.id('list-delete').tap();
  await expect(app.text('Delete “Flat”?')).toBeVisible();
  await app.button('Cancel').tap();
  await app.id('sheet-back').tap();
  await app.id('menu-undo').tap();
  await expect(app.id('outline').getByRole('heading')).toHaveText('Home');
});
