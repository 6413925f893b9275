import { recordsFrom } from '../support/plans';
import { expect, test } from './support/app';

const WORD = 'W'.repeat(60);
const WHOLE = { ratio: 0.99 };

test.use({ viewport: { width: 360, height: 640 } });

test('a question and a message keep their point beside a name with no spaces', async ({ app }) => {
  await app.start({ records: recordsFrom({ [WORD]: 'A' }) });
  await app.id('list-options').tap();
  await app.id('list-delete').tap();
  await expect(app.text(`Delete “${WORD}”?`)).toBeInViewport(WHOLE);
  await expect(app.text('Its 1 task will be deleted too.')).toBeInViewport(WHOLE);
  await app.id('confirm').tap();
  await expect(app.id('undo')).toBeInViewport(WHOLE);
});

test('a refused backup keeps its reason beside a title with no spaces', async ({ app, page }) => {
  const records = recordsFrom({ Home: 'A' }, { A: { title: WORD.repeat(10) } });
  const backup = { format: 'todo-tree', version: 1, exportedAt: '2026-03-03T10:00:00.000Z', ...records };
  await app.start();
  await app.id('open-settings').tap();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.id('import').tap()]);
  await chooser.setFiles({
    name: 'a.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(backup)),
  });
  await expect(app.text('It must be text of 1 to 500 characters')).toBeInViewport(WHOLE);
});

test('a title that is too long leaves room for the reason', async ({ app }) => {
  await app.startInList('A');
  await app.openTask('A');
  await app.id('sheet-title').fill('Tell the council '.repeat(60));
  await expect(app.text('The limit is 500 characters')).toBeInViewport(WHOLE);
});
