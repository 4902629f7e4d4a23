const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const DEV_IMPORTS = {
  regex: '^\\.{1,2}/(.+/)?(dev|e2e|__tests__)/',
  message: 'Release code must not import development code.',
};
const SERVICE_IMPORTS = {
  regex: '^\\.{1,2}/(.+/)?services/',
  message: 'Only entry points import services/. Call useServices() instead.',
};
const DATE_FNS_INDEX = {
  name: 'date-fns',
  message: 'Metro bundles the whole index. Import from date-fns/<function>.',
};

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': ['error', { patterns, paths: [DATE_FNS_INDEX] }],
  };
}

module.exports = [
  {
    ignores: [
      'android/',
      'build/',
      'coverage/',
      'ios/',
      'server/',
      'test-results/',
      'src/api/schema.d.ts',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['src/**/*.{js,jsx}'],
    rules: restrictImports(DEV_IMPORTS, SERVICE_IMPORTS),
  },
  {
    files: ['index.js', 'src/services/**/*.{js,jsx}'],
    rules: restrictImports(DEV_IMPORTS),
  },
  {
    files: ['__tests__/**/*.{js,jsx}'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['{dev,e2e}/**/*.{js,jsx,mjs}', '*.config.{js,mjs}'],
    languageOptions: { globals: { ...globals.browser, ...globals.node } },
  },
];
