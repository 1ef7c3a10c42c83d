import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier/flat';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

/** For each source directory, the other source directories that it may import. */
const ALLOWED_IMPORTS = {
  app: ['components', 'constants', 'context', 'i18n', 'lib', 'store'],
  components: ['constants', 'i18n', 'lib'],
  context: ['constants'],
  store: ['api', 'constants', 'db', 'lib'],
  device: ['constants'],
  db: ['lib'],
  api: ['lib'],
  i18n: ['lib'],
  constants: [],
  lib: [],
  content: ['lib'],
  server: ['lib'],
};
const ALL_DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), 'bench', 'dev', 'e2e'];

const restrictedZones = Object.entries(ALLOWED_IMPORTS).map(([target, allowed]) => ({
  target,
  from: ALL_DIRECTORIES.filter((directory) => directory !== target && !allowed.includes(directory)),
}));

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'playwright-report']),
  expoConfig,
  prettierConfig,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    rules: { 'no-shadow': 'error', 'prefer-const': 'error' },
  },
  {
    ignores: ['**/*.test.js'],
    rules: { 'import/no-restricted-paths': ['error', { zones: restrictedZones }] },
  },
  {
    files: ['lib/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', '@react*', 'expo*', '@expo/*'] }],
    },
  },
  {
    files: ['{bench,content,e2e,server}/**', '**/*.config.{js,cjs}', '**/*.test.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['**/*.test.js'], languageOptions: { globals: globals.jest } },
]);
