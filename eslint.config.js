const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const devCode = { group: ['**/dev/**', '**/test/**'], message: 'The app ships without these.' };
const frameworks = {
  group: ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', '@expo/*', '@reduxjs/*'],
  message: 'Rules are pure functions.',
};
const upperLayers = {
  group: ['**/components/**', '**/navigation/**', '**/providers/**'],
  message: 'Data goes one way: storage, store, selectors, components.',
};
const store = { group: ['**/store/**'], message: upperLayers.message };
const storage = {
  group: ['**/storage/**', '@react-native-async-storage/*'],
  message: 'Components reach storage through the store.',
};
const phoneAdapters = { group: ['**/device/phone/**'], message: 'Only index.ts picks the device.' };

const forbid = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [devCode, ...patterns] }] },
});

module.exports = defineConfig([
  { ignores: ['dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expo,
  {
    rules: {
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'never' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  forbid(['index.ts', 'App.tsx', 'src/**']),
  forbid(['src/services/**'], frameworks, upperLayers, store),
  forbid(['src/storage/**'], upperLayers, store),
  forbid(['src/store/**'], upperLayers),
  forbid(['src/components/**'], storage, phoneAdapters),
]);
