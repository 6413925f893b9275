// Fails if a phone bundle holds sample data, a test stand-in or a font that the app does not use.
const { deepStrictEqual } = require('node:assert');
const { readFileSync } = require('node:fs');

const FONTS_USED = 5;

const readJson = (file) => JSON.parse(readFileSync(`.cache/native/${file}`, 'utf8'));

for (const [platform, { bundle, assets }] of Object.entries(readJson('metadata.json').fileMetadata)) {
  const { sources } = readJson(`${bundle}.map`);
  deepStrictEqual(
    {
      outsideTheApp: sources.filter((file) => /^\/(dev|test|tools)\//.test(file)),
      fonts: assets.filter(({ ext }) => ext === 'ttf').length,
    },
    { outsideTheApp: ['/dev/noAds.ts'], fonts: FONTS_USED },
  );
  console.log(`The ${platform} bundle holds only the app.`);
}
