import { expect, test } from './support/app';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function openImport(app, plan = '') {
  await app.startInList(plan);
  await app.id('paste-open').tap();
}

test('chips name what was read, and removing one gives the plain reading', async ({ app }) => {
  await openImport(app);
  await app.id('paste-input').fill('# Tax\n- DONE **Sort**\n---\n- [ ] File 📅 2026-04-15\n  > Online');
  await app.expectPlan('Tax', '  [x] Sort', '  File');
  await expect(app.id(/^paste-chip-/)).toHaveCount(5);
  await expect(app.id('task-due')).toContainText('15 Apr');
  await expect(app.text('1 line is skipped')).toBeVisible();

  await app.id('paste-chip-levels').tap();
  await app.expectPlan('# Tax', '[x] Sort', 'File');
  await app.id('paste-chip-done').tap();
  await app.id('paste-removed-levels').tap();
  await app.id('paste-confirm').tap();
  await expect
    .poll(async () => (await app.saved()).tasks)
    .toMatchObject([
      { title: 'Tax' },
      { title: 'DONE Sort', done: false },
      { title: 'File', notes: 'Online', dueDate: '2026-04-15' },
    ]);
});

test('Nest lists waits for a tap, and Undo brings back the text with that choice', async ({ app }) => {
  const text = 'Chemist\n- Soap\n- Plasters';
  await openImport(app);
  await app.id('paste-input').fill(text);
  await app.expectPlan('Chemist', 'Soap', 'Plasters');
  await app.id('paste-chip-nest').tap();
  await app.id('paste-confirm').tap();
  await app.id('undo').tap();
  await app.id('paste-open').tap();
  await expect(app.id('paste-input')).toHaveValue(text);
  await app.expectPlan('Chemist', '  Soap', '  Plasters');
});

test('tens of thousands of lines are refused without entering the box', async ({ app }) => {
  await openImport(app);
  await app.id('paste-input').fill('Kept');
  for (const count of [10_000, 20_000, 40_000]) {
    await app.id('paste-input').fill('- Task\n'.repeat(count));
    await expect(app.text(`That is ${count / 1000},000 lines`)).toBeVisible();
    await expect(app.id('paste-input')).toHaveValue('Kept');
  }
});

test('an outline too long for the box is still added whole', async ({ app }) => {
  await openImport(app);
  await app.id('paste-input').fill(`- ${'word '.repeat(80)}end\n`.repeat(2000));
  await expect(app.text('Too long to edit here')).toBeVisible();
  await app.id('paste-confirm').tap();
  await expect(app.text('Added 2,000 tasks')).toBeVisible();
});
