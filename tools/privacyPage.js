// Writes legal/privacy.html from the text that the app itself shows.
const { writeFileSync } = require('node:fs');
const path = require('node:path');
const prettier = require('prettier');
const { createElement } = require('react');
const { renderToStaticMarkup } = require('react-dom/server');
const { expo: app } = require('../app.json');
const privacy = require('../legal/privacy.json');
const { sprig } = require('./sprig');

const PAGE = path.join(__dirname, '../legal/privacy.html');

const STYLE = `
  :root { --canvas: #f1f3f8; --panel: #ffffff; --edge: #d5dae6; --ink: #12151f; --ink-soft: #4b546a; --teal: #0b7468; }
  @media (prefers-color-scheme: dark) {
    :root { --canvas: #070910; --panel: #131823; --edge: #283044; --ink: #eef1f8; --ink-soft: #a3acc0; --teal: #2dd4bf; }
  }
  * { margin: 0; }
  body {
    background: radial-gradient(520px 280px at 65% 0, #2dd4bf38, transparent) no-repeat var(--canvas);
    color: var(--ink);
    font: 1rem/1.55 Inter, system-ui, sans-serif;
  }
  main { max-width: 560px; margin: auto; padding: 48px 20px; }
  header { display: flex; align-items: center; gap: 8px; color: var(--teal); font-weight: 700; }
  h1 { margin-top: 26px; font-size: 2.25rem; letter-spacing: -0.02em; }
  h1 + p { margin-bottom: 26px; font-size: 1.125rem; }
  h2 { margin-bottom: 4px; font-size: 1.0625rem; }
  p { color: var(--ink-soft); }
  section { margin-top: 14px; padding: 20px; border: 1px solid var(--edge); border-radius: 16px; background: var(--panel); }`;

const textElement = (tag, text) => renderToStaticMarkup(createElement(tag, null, text));

const section = ({ heading, body }) =>
  `<section>${textElement('h2', heading)}${textElement('p', body)}</section>`;

const html = `<!doctype html>
<html lang="en">
  <head>
    <!-- Written by tools/privacyPage.js. Edit privacy.json, not this file. -->
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    ${textElement('title', `${privacy.title} · ${app.name}`)}
    <style>${STYLE}</style>
  </head>
  <body>
    <main>
      <header>
        <svg width="32" height="32" viewBox="14 14 72 72" aria-hidden="true">${sprig('currentColor')}</svg>
        ${textElement('span', app.name)}
      </header>
      ${textElement('h1', privacy.title)}
      ${textElement('p', privacy.intro)}
      ${privacy.sections.map(section).join('')}
    </main>
  </body>
</html>`;

async function main() {
  const options = await prettier.resolveConfig(PAGE);
  writeFileSync(PAGE, await prettier.format(html, { ...options, filepath: PAGE }));
}

main();
