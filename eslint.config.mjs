import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier/flat';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'apps/mobile/test/**'];

// Metro does not tree-shake, so each of these roots would add its whole package to the bundle.
const PACKAGE_ROOTS = [
  'date-fns',
  'lucide-react-native',
  '@expo/vector-icons',
  '@expo-google-fonts/baloo-2',
  '@expo-google-fonts/be-vietnam-pro',
].map((name) => ({
  name,
  message: 'Import the one module that you need.',
  allowTypeImports: true,
}));

// TypeScript, Node and the browser preview all accept these.
const GLOBALS_MISSING_ON_PHONES = [
  'Buffer',
  'CompressionStream',
  'crypto',
  'document',
  'Intl',
  'localStorage',
  'window',
];
const METHODS_MISSING_IN_HERMES = ['fromAsync', 'toReversed', 'toSorted', 'toSpliced'].map(
  (property) => ({ property, message: 'Hermes may lack this method.' }),
);

const ZOD_ROOT = {
  name: 'zod',
  message: 'Import zod/v4, as the libraries do, or Metro bundles zod twice.',
};
const DEV_CODE = {
  group: ['@dev/*', '@test/*', '**/dev/**', '**/test/**', 'mobile-dev', 'mobile-dev/*'],
  message: 'Production code does not import dev tooling or tests.',
};
const ROUTES = { group: ['@/app/*'], message: 'Nothing imports a route.' };
const FEATURES = { group: ['**/features/**'], message: 'Shared code does not import a feature.' };

function restrictImports(files, patterns) {
  const rule = ['error', { paths: [...PACKAGE_ROOTS, ZOD_ROOT], patterns }];
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': rule } };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', '**/generated', 'apps/server']),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } } },
    rules: {
      // TypeScript checks these, and much faster.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  // A fake implements an asynchronous interface without waiting for anything.
  { files: ['apps/mobile/dev/fakes/**'], rules: { '@typescript-eslint/require-await': 'off' } },
  // Playwright's fixtures destructure their first parameter and call a function named `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
  {
    files: ['apps/mobile/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_ON_PHONES],
      'no-restricted-properties': [
        'error',
        ...METHODS_MISSING_IN_HERMES,
        { object: 'Object', property: 'groupBy' },
        { object: 'Map', property: 'groupBy' },
      ],
    },
  },
  restrictImports(['apps/mobile/index.tsx', 'apps/mobile/src/**'], [DEV_CODE, ROUTES]),
  restrictImports(
    ['apps/mobile/src/{api,components,db,lib,services,theme}/**'],
    [DEV_CODE, ROUTES, FEATURES],
  ),
  prettier,
);
