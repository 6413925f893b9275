import { text } from 'node:stream/consumers';
import { FILE_NAMES } from '../../src/storage';
import { buildTree } from '../../src/tree';
import { documentText } from '../support/memoryStorage';
import { recordsFrom } from '../support/plans';
import { drive, expect, test } from './support/app';
import { dataFilesIn } from './support/dataFiles';

const whole = documentText(buildTree(recordsFrom({ Home: 'A\n  B' })));
const truncated = whole.slice(0, 200);

test('a failed write shows the error and goes back to what was saved', async ({ app, page }) => {
  await app.startInList('A\n  B');
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      IDBObjectStore.prototype.put = put;
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await app.check('A').tap();
  await expect(app.text('Couldn’t save your last change')).toBeVisible();
  await app.expectPlan('A', '  B');
  await expect(app.id('undo')).toHaveCount(0);
  await app.add('C');
  await expect.poll(async () => (await app.saved())?.tasks.length).toBe(3);
});

test('a truncated file is set aside, and the good copy loads with a notice', async ({ app, page }) => {
  await app.start({ files: { [FILE_NAMES.main]: truncated, [FILE_NAMES.previous]: whole } });
  await expect(app.text('the last good copy was restored')).toBeVisible();
  await expect(app.id('list-card')).toHaveAccessibleName('Home, 2 open');
  expect(Object.values(await dataFilesIn(page))).toContain(truncated);
});

test('with no readable copy, nothing is written until the user chooses', async ({ app, page }) => {
  await app.start({ files: { [FILE_NAMES.main]: truncated } });
  await app.button('Try again').tap();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.button('Share the raw file').tap(),
  ]);
  expect(await text(await download.createReadStream())).toBe(truncated);
  expect(await dataFilesIn(page)).toEqual({ [FILE_NAMES.main]: truncated });

  await app.button('Start afresh').tap();
  await app.id('confirm').tap();
  await expect(app.text('Create your first list')).toBeVisible();
  expect(Object.values(await dataFilesIn(page))).toEqual([truncated]);
});

test('a second tab waits for the first, then has its changes', async ({ app, page, context }) => {
  await app.startInList('A');
  const second = await drive(await context.newPage());
  await second.page.goto('/');
  await expect(second.text('Open in another tab')).toBeVisible();
  await app.add('B');
  await expect.poll(async () => (await app.saved())?.tasks.length).toBe(2);
  await page.close();
  await expect(second.id('list-card')).toHaveAccessibleName('Home, 2 open');
});

test('a change survives a reload straight after it', async ({ app, page }) => {
  await app.startInList('A');
  for (const [index, title] of ['B', 'C', 'D'].entries()) {
    await app.add(title);
    await page.reload();
    await expect(app.id('list-card')).toHaveAccessibleName(`Home, ${index + 2} open`);
    await app.openList('Home');
  }
});
