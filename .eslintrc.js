const PLATFORM_MODULES = [
  'axios',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  'react-native-geolocation-service',
  'react-native-iap',
  'react-native-image-picker',
  'socket.io-client',
];

module.exports = {
  root: true,
  extends: ['@react-native', 'prettier'],
  plugins: ['import'],
  ignorePatterns: ['build/', 'server/', 'src/api/schema.d.ts'],
  env: { es2022: true },
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.jsx'] } },
    'import/extensions': ['.js', '.jsx'],
    'import/ignore': ['node_modules'],
  },
  rules: {
    curly: 'error',
    'import/named': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'no-undef': 'error',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          "JSXOpeningElement[name.name='Pressable'] > JSXAttribute[name.name='style'] > JSXExpressionContainer > :function",
        message:
          'NativeWind drops a style function on the phone. Use an `active:` class.',
      },
    ],
  },
  overrides: [
    {
      files: ['*.jsx', '*.mjs'],
      parser: '@babel/eslint-parser',
      parserOptions: { requireConfigFile: false },
    },
    {
      files: ['src/screens/**', 'src/components/**'],
      excludedFiles: ['*.test.*'],
      rules: { 'no-restricted-imports': ['error', ...PLATFORM_MODULES] },
    },
    { files: ['dev/preview/**', 'e2e/**'], env: { browser: true } },
    { files: ['scripts/**', 'e2e/**', '*.config.*'], env: { node: true } },
    { files: ['*.test.*', 'dev/testing/**'], env: { jest: true } },
  ],
};
