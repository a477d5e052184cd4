const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**', 'e2e/**'];

const TOOLING = {
  regex: '^(\\.\\./)+(dev|test|e2e|bench|scripts|server)/',
  message: 'src/ ships to phones and must not import tooling.',
};
const DEVICE_LIBRARIES = {
  regex:
    '^(expo(?!-(image|status-bar)$)|react-native-(audio-api|maps|share)|@maplibre/|@dr\\.pogodin/|@react-native-community/datetimepicker)',
  message: 'Only src/adapters imports device libraries.',
};
const ADAPTERS = { regex: '^(\\.\\./)+adapters/', message: 'Adapters reach the app as a prop of App.' };
const USER_INTERFACE = {
  regex: '^(\\.\\./)+(app|screens|components|hooks|theme)/',
  message: 'Imports point from screens to core to ports.',
};
const CORE = { regex: '^(\\.\\./)+core/', message: 'Ports and adapters do not depend on core.' };
const REACT = { regex: '^(react|expo)', message: 'src/core has no React and no device library.' };

function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'test-results']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      // tsc resolves imports and their members.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', '{src,dev,server,scripts,bench}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  restrictImports('src', [TOOLING, DEVICE_LIBRARIES, ADAPTERS]),
  restrictImports('src/core', [TOOLING, DEVICE_LIBRARIES, ADAPTERS, USER_INTERFACE, REACT]),
  restrictImports('src/ports', [TOOLING, DEVICE_LIBRARIES, ADAPTERS, USER_INTERFACE, CORE]),
  restrictImports('src/adapters', [TOOLING, USER_INTERFACE, CORE]),
]);
