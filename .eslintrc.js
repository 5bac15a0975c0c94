/** Each layer and the layers that it must not import. */
const FORBIDDEN_IMPORTS = {
  domain: [
    'services',
    'store',
    'tasks',
    'i18n',
    'theme',
    'hooks',
    'components',
    'screens',
    'navigation',
  ],
  content: ['services', 'store', 'tasks', 'i18n', 'hooks', 'components', 'screens', 'navigation'],
  services: ['store', 'tasks', 'hooks', 'components', 'screens', 'navigation'],
  store: ['services/native', 'tasks', 'hooks', 'components', 'screens', 'navigation'],
  tasks: ['services/native', 'hooks', 'components', 'screens', 'navigation'],
  hooks: ['services/native', 'components', 'screens'],
  components: ['services/native', 'screens'],
  screens: ['services/native'],
};

const layerZones = Object.entries(FORBIDDEN_IMPORTS).map(([layer, forbiddenLayers]) => ({
  target: `./src/${layer}`,
  from: forbiddenLayers.map(name => `./src/${name}`),
}));

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['build/', 'coverage/', 'test-results/', '!.eslintrc.js'],
  settings: { 'import/ignore': ['node_modules'] },
  overrides: [
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: ['**/*.test.{ts,tsx}'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': [
          'error',
          { zones: [...layerZones, { target: './src', from: ['./dev', './test', './scripts'] }] },
        ],
        'no-restricted-globals': [
          'error',
          'window',
          'document',
          'localStorage',
          'fetch',
          'XMLHttpRequest',
          'WebSocket',
        ],
      },
    },
    {
      files: ['src/{screens,components,navigation}/**/*.tsx'],
      excludedFiles: ['src/components/ui/{Text,ArabicText,Span}.tsx', '**/*.test.tsx'],
      rules: {
        'no-restricted-imports': [
          'error',
          { name: 'react-native', importNames: ['Text'], message: 'Use components/ui/Text.' },
        ],
      },
    },
    { files: ['dev/**'], env: { browser: true } },
    { files: ['scripts/**', 'dev/serve.ts'], env: { node: true } },
  ],
};
