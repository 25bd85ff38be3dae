import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**/*.spec.ts'];

const DEV_IMPORTS = { regex: '^[./]+/dev(/|$)', message: 'Production code must not import from dev/.' };
const SERVICE_IMPORTS = {
  regex: '^[./]+/services(/|$)',
  allowTypeImports: true,
  message: 'Imports run screen -> hook -> service: call the service from a hook.',
};
const HOOK_IMPORTS = { regex: '^[./]+/hooks(/|$)', message: 'Services, stores and utilities must not import hooks.' };
const COMPONENT_IMPORTS = {
  regex: '^[./]+/components(/|$)',
  allowTypeImports: true,
  message: 'Hooks, stores and utilities must not import components.',
};
const SCREEN_IMPORTS = { regex: '^[./]+/screens(/|$)', message: 'Only the navigators import screens.' };

function restrictImports(files, patterns) {
  return {
    files,
    ignores: [...TEST_FILES, 'src/testing/**'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    'android/',
    'ios/',
    'test-results/',
    'src/services/api/generated/',
  ]),
  expoConfig,
  {
    rules: {
      // TypeScript and the bundler already resolve every import; these rules parse each dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // Playwright requires `({}, provide)` of a fixture that has no dependency.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      // React Native renders text literally, so apostrophes need no HTML entity.
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.png$'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  restrictImports(['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'], []),
  restrictImports(['src/screens/**/*.{ts,tsx}'], [SERVICE_IMPORTS]),
  restrictImports(['src/components/**/*.{ts,tsx}'], [SERVICE_IMPORTS, SCREEN_IMPORTS]),
  restrictImports(['src/hooks/**/*.{ts,tsx}'], [COMPONENT_IMPORTS, SCREEN_IMPORTS]),
  restrictImports(['src/{stores,utils}/**/*.{ts,tsx}'], [HOOK_IMPORTS, COMPONENT_IMPORTS, SCREEN_IMPORTS]),
  restrictImports(['src/services/**/*.{ts,tsx}'], [HOOK_IMPORTS, SCREEN_IMPORTS]),
);
