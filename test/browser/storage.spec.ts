import { text } from 'node:stream/consumers';
import { FILE_NAMES } from '../../src/storage';
import { buildTree, NO_RECORDS } from '../../src/tree';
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
  await expect(app.text(/Couldn’t save a change.*out of storage space/)).toBeVisible();
  await app.expectPlan('A', '  B');
  await expect(app.id('undo')).toHaveCount(0);
  await app.add('C');
  await expect.poll(async () => (await app.saved())?.tasks.length).toBe(3);
});

test('a cut file beside an empty copy gives a lasting notice, and Settings brings its tasks back', async ({
  app,
  page,
}) => {
  const cut = whole.slice(0, -1);
  await app.start({
    files: { [FILE_NAMES.main]: cut, [FILE_NAMES.previous]: documentText(buildTree(NO_RECORDS)) },
  });
  await expect(app.id('recovery-notice')).toContainText('the last good copy was restored');
  await page.reload();
  await app.button('See set-aside files').tap();
  await app.id('set-aside-file').tap();
  const [download] = await Promise.all([page.waitForEvent('download'), app.id('set-aside-share').tap()]);
  expect(await text(await download.createReadStream())).toBe(cut);
  await app.id('set-aside-import').tap();
  await expect(app.text('it may have held more')).toBeVisible();
  await app.id('import-merge').tap();
  await expect.poll(async () => (await app.saved()).tasks.length).toBe(2);

  await app.id('set-aside-file').tap();
  await app.id('set-aside-delete').tap();
  await app.id('confirm').tap();
  await expect(app.id('set-aside-file')).toHaveCount(0);
  expect(Object.values(await dataFilesIn(page))).not.toContain(cut);
  await app.id('back').tap();
  await app.id('recovery-dismiss').tap();
  await page.reload();
  await expect(app.id('list-card')).toHaveAccessibleName('Home, 2 open');
  await expect(app.id('recovery-notice')).toHaveCount(0);
});

test('the notice names a repeat that was lost', async ({ app }) => {
  await app.start({ files: { [FILE_NAMES.main]: whole.replace('"repeatId":null', '"repeatId":"gone"') } });
  await expect(app.id('recovery-notice')).toContainText('“A” lost its repeat');
  await expect(app.id('recovery-notice')).not.toContainText('top level');
});

/** The next `times` reads of the newest file throw. */
const failReads = (page, times) =>
  page.addInitScript(
    ([size, left]) => {
      const { text: read } = Blob.prototype;
      Blob.prototype.text = function () {
        const isApp = location.pathname === '/';
        return isApp && this.size === size && left-- > 0
          ? Promise.reject(new Error('Busy'))
          : read.call(this);
      };
    },
    [whole.length, times],
  );
const withOlderCopy = {
  [FILE_NAMES.main]: whole,
  [FILE_NAMES.previous]: documentText(buildTree(recordsFrom({ Home: 'A' }))),
};

test('after one failed read, Try again opens the newest tasks', async ({ app, page }) => {
  await failReads(page, 1);
  await app.start({ files: withOlderCopy });
  await expect(app.text('Your tasks can’t be read')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(['Try again']);
  await app.button('Try again').tap();
  await expect(app.id('list-card')).toHaveAccessibleName('Home, 2 open');
  expect(await dataFilesIn(page)).toEqual(withOlderCopy);
});

test('after three, the older copy is offered, and the unread file is kept', async ({ app, page }) => {
  await failReads(page, 3);
  await app.start({ files: withOlderCopy });
  await app.button('Try again').tap();
  await expect(app.text('still can’t be opened')).toBeVisible();
  await expect(app.id('recovery-rescue')).toHaveCount(0);
  await app.button('Try again').tap();
  await app.button('Open the older copy (1 task)').tap();
  await expect(app.id('recovery-notice')).toContainText('This is an older copy');
  await expect(app.id('list-card')).toHaveAccessibleName('Home, 1 open');
  expect(Object.values(await dataFilesIn(page))).toContain(whole);
});

test('with no good copy, what can be read is kept', async ({ app, page }) => {
  const changed = whole.replace('"notes"', '"notex"');
  await app.start({ files: { [FILE_NAMES.main]: changed } });
  await app.button('Keep what can be read (2 tasks)').tap();
  await expect(app.id('recovery-notice')).toContainText('“A” had a value that couldn’t be read');
  await app.openList('Home');
  await app.expectPlan('A', '  B');
  expect(Object.values(await dataFilesIn(page)).sort()).toEqual([whole, changed]);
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
  expect(Object.values(await dataFilesIn(page))).toContain(truncated);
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
