import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-plugin-prettier/recommended';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'screenshots/']),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.test.js', 'tests/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['scripts/**', '**/*.config.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['index.js', 'App.js', 'src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ group: ['**/dev/**'], message: 'Production code must not import from dev/.' }] }],
    },
  },
]);
