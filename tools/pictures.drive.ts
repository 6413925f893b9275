// Takes the README's pictures from the web build.
import { laterPlans, sampleDetails, samplePlans } from '../dev/samplePlans';
import { test } from '../test/browser/support/app';
import { recordsFrom } from '../test/support/plans';

test.use({ deviceScaleFactor: 1.5 });

async function openList(app, name) {
  await app.openList(name);
  await app.button('Got it').tap();
}

const SCENES = {
  home: ['dark', (app) => app.id('new-list').waitFor()],
  tree: ['dark', (app) => openList(app, 'Move house').then(() => app.check('Kitchen').tap())],
  drag: [
    'light',
    async (app) => {
      await openList(app, 'Lisbon trip');
      const { x, y } = await app.pointOn('Insurance card');
      await app.finger.hold(await app.pointOn('Print tickets'));
      await app.finger.moveTo({ x: x + 44, y: y + 20 });
    },
  ],
  slot: [
    'dark',
    async (app) => {
      await openList(app, 'Home');
      await app.openTask('Bills');
      await app.id('task-add-under').tap();
      await app.id('quick-add-input').fill('Pay rent 1st every month');
    },
  ],
  sheet: ['light', (app) => openList(app, 'Home').then(() => app.openTask('Weekly clean'))],
  today: ['light', (app) => app.id('open-today').tap()],
};

for (const [name, [colorScheme, stage]] of Object.entries(SCENES)) {
  test(name, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    await app.start({ records: recordsFrom({ ...samplePlans, ...laterPlans }, sampleDetails) });
    await stage(app);
    await page.waitForTimeout(1200);
    await page.screenshot({ path: `docs/pictures/${name}.png` });
  });
}
