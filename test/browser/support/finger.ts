const HOLD_MS = 450;
const STEP = 12;

/** One finger, through the browser's real touch input. */
export async function fingerOn(page) {
  const session = await page.context().newCDPSession(page);
  let at = { x: 0, y: 0 };
  const send = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });

  const finger = {
    down: (point) => send('touchStart', [(at = point)]),
    up: () => send('touchEnd', []),
    cancel: () => send('touchCancel', []),

    async hold(point) {
      await finger.down(point);
      await page.waitForTimeout(HOLD_MS);
    },

    async moveTo({ x, y }, step = STEP) {
      const from = at;
      const steps = Math.ceil(Math.hypot(x - from.x, y - from.y) / step);
      for (let done = 1; done <= steps; done++) {
        at = { x: from.x + ((x - from.x) * done) / steps, y: from.y + ((y - from.y) * done) / steps };
        await send('touchMove', [at]);
      }
    },

    moveBy: (dx, dy, step) => finger.moveTo({ x: at.x + dx, y: at.y + dy }, step),
  };
  return finger;
}
