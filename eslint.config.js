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
    '^(expo(?!-(image|status-bar)$)|react-native-(audio-api|maps|share|zip-archive)|@maplibre/|@dr\\.pogodin/|@react-native-community/datetimepicker)',
  message: 'Only src/adapters imports device libraries.',
};
const REACT = { regex: '^(react|expo)', message: 'src/core has no React and no device library.' };
const LOCAL_DATE_FIELDS = {
  selector:
    'NewExpression[callee.name="Date"][arguments.length>1], MemberExpression[property.name=/^[gs]et(TimezoneOffset|FullYear|Month|Date|Day|Hours|Minutes)$/]',
  message: 'On Hermes, Date misses a time zone change. Use getDeviceTime.',
};

/** Each directory of src/ imports only those after it. Adapters stand beside the list and import only ports. */
const LAYERS = ['app', 'screens', 'components', 'hooks', 'navigation', 'theme', 'core', 'ports'];

function restrictImports(directory, forbiddenDirectories, forbiddenLibraries) {
  const layerPattern = {
    regex: `^(\\.\\./)+(${forbiddenDirectories.join('|')})/`,
    message: `Imports point one way: ${LAYERS.join(', ')}. Adapters reach the app as a prop of App.`,
  };
  return {
    files: [`src/${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING, layerPattern, ...forbiddenLibraries] }] },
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
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/core/time/deviceTimeZone.ts'],
    rules: { 'no-restricted-syntax': ['error', LOCAL_DATE_FIELDS] },
  },
  ...LAYERS.map((layer, index) =>
    restrictImports(
      layer,
      ['adapters', ...LAYERS.slice(0, index)],
      layer === 'core' ? [DEVICE_LIBRARIES, REACT] : [DEVICE_LIBRARIES],
    ),
  ),
  restrictImports('adapters', LAYERS.slice(0, -1), []),
]);
