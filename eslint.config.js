const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const SOURCE = ['index.ts', 'App.tsx', '{src,platform,dev}/**/*.{ts,tsx}'];

// Each layer may import only the ones after it.
const LAYERS = ['startup', 'navigation', 'features', 'state', 'storage', 'tree', 'calendar'];
const inSource = (name) => `./src/${name}`;
const features = readdirSync('src/features');

const zones = [
  { target: './src', from: ['./platform', './dev', './test', './tools'] },
  ...LAYERS.slice(1).map((layer, index) => ({
    target: inSource(layer),
    from: LAYERS.slice(0, index + 1).map(inSource),
  })),
  {
    target: ['components', 'theme'].map(inSource),
    from: LAYERS.slice(0, LAYERS.indexOf('tree')).map(inSource),
  },
  {
    target: ['state', 'storage', 'tree', 'calendar'].map(inSource),
    from: ['components', 'theme', 'i18n'].map(inSource),
  },
  ...features.map((feature) => ({
    target: [
      'startup',
      'navigation',
      ...features.filter((f) => f !== feature).map((f) => `features/${f}`),
    ].map(inSource),
    from: inSource(`features/${feature}`),
    except: ['./index.ts'],
  })),
];

const missingFromHermes = 'Hermes lacks it, although Node and browsers have it.';

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '.expo', 'android', 'ios'] },
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/resolver': { typescript: true } },
  },
  {
    files: SOURCE,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Iterator'].map((name) => ({ name, message: missingFromHermes })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'fromAsync', 'Segmenter', 'ListFormat', 'RelativeTimeFormat'].map(
          (property) => ({ property, message: missingFromHermes }),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        {
          // An iterator helper, such as `map.values().filter(…)`.
          selector:
            'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(values|keys|entries)$/]',
          message: missingFromHermes,
        },
      ],
    },
  },
  {
    files: ['*.js', '{test,tools,plugins}/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
