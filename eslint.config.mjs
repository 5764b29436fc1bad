import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier/flat';
import { defineConfig, globalIgnores } from 'eslint/config';

/** The directories of mobile/src from top to bottom. A layer never imports from one above it. */
const APP_LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['stores', 'sync'],
  ['api', 'domain', 'services'],
];

const toSourcePaths = (directories) => directories.map((name) => `mobile/src/${name}`);

const layerZones = APP_LAYERS.slice(1).map((directories, index) => ({
  target: toSourcePaths(directories),
  from: toSourcePaths(APP_LAYERS.slice(0, index + 1).flat()),
  message: `Imports point one way: ${APP_LAYERS.map((layer) => layer.join(', ')).join(' → ')}.`,
}));

const devZone = {
  target: ['mobile/src', 'mobile/index.ts'],
  from: 'mobile/dev',
  message: 'Production code receives stand-ins as arguments and never imports them.',
};

const NON_TEXT_ELEMENT = 'JSXElement:not([openingElement.name.name=/Text$|^Title$/])';

const rawTextRestriction = {
  selector: [
    `${NON_TEXT_ELEMENT} > JSXText[value=/\\S/]`,
    `${NON_TEXT_ELEMENT} > JSXExpressionContainer > Literal`,
  ].join(', '),
  message: 'React Native rejects a string outside a text component, although a browser shows it.',
};

export default defineConfig([
  globalIgnores([
    'backend/',
    'e2e/output/',
    'mobile/android/',
    'mobile/ios/',
    'mobile/src/api/schema.d.ts',
    '**/.expo/',
    '**/dist/',
  ]),
  expoConfig,
  prettierConfig,
  {
    files: ['mobile/**/*.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [...layerZones, devZone] },
      ],
    },
  },
  {
    files: ['mobile/src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass a service in from the dev entry instead.' },
      ],
      'no-restricted-syntax': ['error', rawTextRestriction],
    },
  },
  {
    // tsc checks these faster, and without parsing the source of every imported package.
    files: ['**/*.{ts,tsx}'],
    rules: {
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // Playwright's fixtures call a function named `use` and may destructure nothing.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
