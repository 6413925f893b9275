// Renders every form of the app icon into assets/.
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { ensureChromium } = require('./chromium');
const { PARENT, sprig } = require('./sprig');

const CANVAS = '#070910';
const TEAL = '#2dd4bf';
const TEAL_ON_LIGHT = '#0b7468';

// How many of the mark's units each form shows across. The mark fits a circle 86 across, and
// Android keeps only the middle 66/108 of an adaptive icon.
const SPAN = { tight: 82, favicon: 88, store: 104, adaptive: 160 };

function blur(id, deviation) {
  return `<filter id="${id}" filterUnits="userSpaceOnUse" x="-50" y="-50" width="200" height="200"
    color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="${deviation}"/></filter>`;
}

const DEFINITIONS = `${blur('haze', 17)}${blur('halo', 3.6)}
  <linearGradient id="ink" gradientUnits="userSpaceOnUse" x1="22" y1="18" x2="80" y2="76">
    <stop stop-color="#99f6e4"/><stop offset=".45" stop-color="${TEAL}"/><stop offset="1" stop-color="#45dea0"/>
  </linearGradient>`;

/** The list banner's staggered dots, fading away from the top right. */
function dots() {
  const circles = [];
  for (let row = -5; row < 5; row++) {
    for (let column = 0; column < 18; column++) {
      const x = column * 8 + (row % 2) * 4;
      const y = row * 7;
      const opacity = 0.7 * (1 - Math.hypot((x - 98) / 64, y / 36));
      if (opacity > 0) circles.push(`<circle cx="${x}" cy="${y}" r=".8" opacity="${opacity}"/>`);
    }
  }
  return `<g fill="${TEAL}">${circles.join('')}</g>`;
}

const ground = `<rect x="-50" y="-50" width="200" height="200" fill="${CANVAS}"/>
  <circle cx="46" cy="42" r="36" fill="${TEAL}" opacity=".24" filter="url(#haze)"/>${dots()}`;
const tile = `<rect x="6" y="6" width="${SPAN.favicon}" height="${SPAN.favicon}" rx="18" fill="${CANVAS}"/>`;
const inked = sprig('url(#ink)');
// The dark disc keeps the halo from washing out the tick.
const glowing = `<g filter="url(#halo)" opacity=".5">${sprig(TEAL)}</g>
  <circle cx="${PARENT.x}" cy="${PARENT.y}" r="${PARENT.radius - 1}" fill="${CANVAS}"/>${inked}`;

const FORMS = [
  { name: 'icon', pixels: 1024, span: SPAN.store, art: ground + glowing },
  { name: 'adaptive-background', pixels: 432, span: SPAN.adaptive, art: ground },
  { name: 'adaptive-foreground', pixels: 432, span: SPAN.adaptive, art: glowing },
  { name: 'adaptive-monochrome', pixels: 432, span: SPAN.adaptive, art: sprig('#fff') },
  { name: 'notification', pixels: 96, span: SPAN.tight, art: sprig('#fff') },
  { name: 'splash-light', pixels: 640, span: SPAN.store, art: sprig(TEAL_ON_LIGHT) },
  { name: 'splash-dark', pixels: 640, span: SPAN.store, art: sprig(TEAL) },
  { name: 'favicon', pixels: 48, span: SPAN.favicon, art: tile + inked },
];

async function render(page, { name, pixels, span, art }) {
  const corner = 50 - span / 2;
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(
    `<svg style="position: fixed; inset: 0" viewBox="${corner} ${corner} ${span} ${span}">${DEFINITIONS}${art}</svg>`,
  );
  await page.screenshot({ path: path.join(__dirname, '../assets', `${name}.png`), omitBackground: true });
}

async function main() {
  const browser = await chromium.launch({ executablePath: ensureChromium() });
  try {
    const page = await browser.newPage();
    for (const form of FORMS) await render(page, form);
  } finally {
    await browser.close();
  }
}

main();
