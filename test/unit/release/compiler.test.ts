import { transformFileSync } from '@babel/core';
import { readdirSync } from 'node:fs';

// Nothing is memoised by hand, and the compiler passes over what it cannot handle without a word.
test('React Compiler takes every component and hook', () => {
  const events = [];
  const logger = {
    logEvent: (file, { kind, detail }) => events.push({ file, kind, reason: detail?.reason }),
  };
  for (const file of readdirSync('src', { recursive: true }).filter((name) =>
    /\.tsx$|\buse\w+(\.web)?\.ts$/.test(name),
  )) {
    transformFileSync(`src/${file}`, {
      configFile: false,
      parserOpts: { plugins: file.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] },
      plugins: [['babel-plugin-react-compiler', { logger }]],
    });
  }
  expect(events.length).toBeGreaterThan(100);
  expect(events.filter(({ kind }) => kind !== 'CompileSuccess')).toEqual([]);
});
