import { expect, test } from './support/app';

const WRAPS = 'A title that is long enough to need a second line on any phone at all';

/** The pixel rows of a picture that hold nothing but the page's own colour. */
const gapsIn = (page, png) =>
  page.evaluate(async (base64) => {
    const image = await createImageBitmap(
      new Blob([Uint8Array.from(atob(base64), (sign) => sign.charCodeAt(0))]),
    );
    const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d');
    canvas.drawImage(image, 0, 0);
    const isBare = (y) => canvas.getImageData(0, y, image.width, 1).data.every((level) => level > 200);
    return Array.from({ length: image.height }, (_, y) => y).filter(isBare);
  }, png.toString('base64'));

for (const deviceScaleFactor of [1.5, 2.625, 3]) {
  test.describe(`at pixel ratio ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });

    test('the line has no seam between rows, open or inked', async ({ app, page }) => {
      await app.startInList(`Top\n  B\n    ${WRAPS}\n  C\n    D\n  E\n  Last`, {
        C: { dueDate: '2026-03-05' },
      });
      await app.pointOn('Last');
      const [top, last] = await Promise.all(['Top', 'Last'].map((title) => app.check(title).boundingBox()));
      const clip = { x: top.x + 19, y: top.y + 34, width: 6, height: last.y - top.y - 24 };
      expect(await gapsIn(page, await page.screenshot({ clip }))).toEqual([]);
      await app.check('Top').tap();
      await page.clock.runFor(1500);
      await page.waitForTimeout(500);
      expect(await gapsIn(page, await page.screenshot({ clip }))).toEqual([]);
      expect(
        await gapsIn(page, await page.screenshot({ clip: { ...clip, y: last.y + 30, height: 4 } })),
      ).not.toEqual([]);
    });
  });
}
