import { numbered } from '../support/plans';
import { expect, test } from './support/app';

async function dragOver(app, title, target, { dx = 0, dy = 0 } = {}) {
  const { x, y } = await app.pointOn(target);
  await app.finger.hold(await app.pointOn(title));
  await expect(app.id('held-row')).toBeVisible();
  await app.finger.moveTo({ x: x + dx, y: y + dy });
}

test('acceptance 4: a swipe right nests a task, and a swipe left brings it back', async ({ app }) => {
  await app.startInList('X\nY');
  await app.swipe('Y', 100);
  await app.expectPlan('X', '  Y');
  await app.swipe('Y', -100);
  await app.expectPlan('X', 'Y');
});

test('acceptance 5: a task dropped on its own child is refused', async ({ app }) => {
  await app.startInList('A\n  B\nC');
  await dragOver(app, 'A', 'B');
  await expect(app.id('drop-label')).toHaveText('Not inside itself');
  await app.finger.up();
  await expect(app.text('can’t go inside its own sub-tasks')).toBeVisible();
  await expect(app.id('held-row')).toHaveCount(0);
  await app.expectPlan('A', '  B', 'C');
  await expect(app.id('undo')).toHaveCount(0);
});

test('scenario: a lifted task shows how many it carries, and they dim', async ({ app }) => {
  await app.startInList('A\n  B\n    C\n    D\n  E\n    F\nG');
  await dragOver(app, 'A', 'D');
  await expect(app.id('held-row')).toContainText('+5');
  await expect(app.check('F')).toHaveCSS('opacity', '0.3');
  await expect(app.check('G')).toHaveCSS('opacity', '1');
  await app.finger.up();
  await app.expectPlan('A', '  B', '    C', '    D', '  E', '    F', 'G');
});

test('an illegal or short swipe changes nothing', async ({ app }) => {
  await app.startInList('X\nY');
  await app.swipe('X', 100);
  await expect(app.text('nothing above it')).toBeVisible();
  await app.swipe('Y', -100);
  await expect(app.text('already at the top level')).toBeVisible();
  await app.swipe('Y', 40);
  await expect(app.id('held-row')).toHaveCount(0);
  await app.expectPlan('X', 'Y');
});

test('nesting under a collapsed task opens it, and Undo closes it again', async ({ app }) => {
  await app.startInList('X\n  A\nY\n  B');
  await app.row('X').getByTestId('task-collapse').tap();
  await app.swipe('Y', 100);
  await app.expectPlan('X', '  A', '  Y', '    B');
  await app.id('undo').tap();
  await app.expectPlan('X', 'Y', '  B');
});

test('a drag reorders a branch, and moving sideways picks its depth', async ({ app }) => {
  await app.startInList('A\n  B\nC\nD\n  E');
  await dragOver(app, 'D', 'A', { dy: -15 });
  await app.finger.up();
  await app.expectPlan('D', '  E', 'A', '  B', 'C');

  await dragOver(app, 'D', 'B', { dy: 15 });
  await expect(app.id('drop-label')).toHaveText('Top level');
  await app.finger.moveBy(28, 0);
  await expect(app.id('drop-label')).toHaveText('Into A');
  await app.finger.moveBy(120, 0);
  await expect(app.id('drop-label')).toHaveText('Into B');
  await app.finger.up();
  await app.expectPlan('A', '  B', '    D', '      E', 'C');
  await app.id('undo').tap();
  await app.expectPlan('D', '  E', 'A', '  B', 'C');
});

test('a drag that the system cancels, or that goes nowhere, changes and opens nothing', async ({
  app,
  page,
}) => {
  await app.startInList('A\nB\nC');
  await dragOver(app, 'A', 'C', { dy: 15 });
  await app.finger.cancel();
  await expect(app.id('held-row')).toHaveCount(0);
  await dragOver(app, 'B', 'B');
  await app.finger.moveBy(0, 20);
  await app.finger.moveBy(0, -20);
  await app.finger.up();
  await expect(app.id('held-row')).toHaveCount(0);
  await app.expectPlan('A', 'B', 'C');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a mouse swipes without opening the task, and can still click', async ({ app, page }) => {
  await app.startInList('X\nY');
  const { x, y } = await app.pointOn('Y');
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 100, y, { steps: 5 });
  await page.mouse.up();
  await app.expectPlan('X', '  Y');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.check('Y').click();
  await app.expectPlan('X', '  [x] Y');
});

test('holding a task at the edge scrolls to the far end of the list', async ({ app }) => {
  await app.startInList(numbered(90));
  const frame = await app.id('outline').boundingBox();
  await app.finger.hold(await app.pointOn('Task 1'));
  await app.finger.moveTo({ x: 195, y: frame.y + frame.height - 8 }, 40);
  await expect(app.row('Task 89')).toBeInViewport({ ratio: 1, timeout: 30_000 });
  await app.page.waitForTimeout(300);
  await app.finger.moveBy(0, -20);
  await app.finger.up();
  await expect.poll(async () => (await app.plan()).slice(-2)).toEqual(['Task 89', 'Task 1']);
});

test('scenario: stopping a fling with a long touch, or scrolling diagonally, moves nothing', async ({
  app,
  page,
}) => {
  await app.startInList(numbered(400));
  const before = await app.saved();
  const offset = () => app.id('outline').evaluate((list) => list.scrollTop);

  // Glides on until a touch stops it, as a fling does, but however slow the machine is.
  await app.id('outline').evaluate((list) => {
    const glide = setInterval(() => (list.scrollTop += 12), 8);
    list.addEventListener('touchstart', () => clearInterval(glide), { once: true });
  });
  await expect.poll(offset).toBeGreaterThan(100);
  await app.finger.down({ x: 200, y: 500 });
  await page.waitForTimeout(1000);
  await expect(app.id('held-row')).toHaveCount(0);
  const stoppedAt = await offset();
  await app.finger.moveBy(0, -200, 20);
  await app.finger.up();
  await expect.poll(offset).toBeGreaterThan(stoppedAt + 100);

  await app.finger.down({ x: 100, y: 600 });
  await app.finger.moveBy(200, -260, 20);
  await app.finger.up();
  await expect(app.id('undo')).toHaveCount(0);
  expect(await app.saved()).toEqual(before);
});

test('a swipe takes the row under the finger while the list is still moving', async ({ app, page }) => {
  await app.startInList(numbered(60));
  const point = await app.pointOn('Task 5');
  // Goes a little over a row, and then only trembles, so that the scroll never pauses.
  await app.id('outline').evaluate((list) => {
    let frames = 0;
    const move = () => {
      list.scrollTop = Math.min(++frames * 10, 60 + (frames % 2));
      requestAnimationFrame(move);
    };
    move();
  });
  await expect.poll(() => app.id('outline').evaluate((list) => list.scrollTop)).toBeGreaterThan(59);
  await page.mouse.move(point.x, point.y);
  await page.mouse.down();
  await page.mouse.move(point.x + 100, point.y, { steps: 5 });
  await expect(app.id('held-title')).toHaveText('Task 6');
});
