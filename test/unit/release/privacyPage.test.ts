import { readFileSync } from 'node:fs';
import path from 'node:path';
import { renderToStaticMarkup } from 'react-dom/server';
import privacy from '../../../legal/privacy.json';

const page = readFileSync(path.join(__dirname, '../../../legal/privacy.html'), 'utf8');

test('the page has the same words as the app (if not, run tools/privacyPage.js)', () => {
  const onPage = [...page.matchAll(/<(h1|h2|p)>(.*?)<\/\1>/gs)].map(([, , text]) =>
    text.trim().replace(/\s+/g, ' '),
  );
  const inApp = [
    privacy.title,
    privacy.intro,
    ...privacy.sections.flatMap(({ heading, body }) => [heading, body]),
  ];
  expect(onPage).toEqual(inApp.map((text) => renderToStaticMarkup(text)));
});

test('the page runs no script and loads nothing', () => {
  expect(page).not.toMatch(/<script|<link|src=|@import|url\((?!#)/);
});
