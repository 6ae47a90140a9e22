const js = require('@eslint/js');
const prettier = require('eslint-config-prettier');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const SUBJECTS = ['metadata', 'watermark', 'archive', 'report'];
const BASE = ['lang', 'types'];

/** What each folder of src/ may import besides itself. Only an entry imports `platform`. */
const REACT_LAYERS = {
  app: ['screens', 'components', 'contexts', 'theme', ...BASE],
  screens: ['components', 'contexts', 'theme', 'jobs', ...SUBJECTS, ...BASE],
  components: ['contexts', 'theme', ...BASE],
  contexts: ['theme', 'jobs', ...SUBJECTS, ...BASE],
  platform: ['types']
};
const PLAIN_LAYERS = {
  jobs: [...SUBJECTS, 'formats', ...BASE],
  ...Object.fromEntries(SUBJECTS.map(subject => [subject, ['formats', ...BASE]])),
  formats: ['types'],
  lang: ['types'],
  types: []
};
const FOLDERS = [...Object.keys({ ...REACT_LAYERS, ...PLAIN_LAYERS }), 'theme'];

function layer([folder, allowed]) {
  const patterns = [
    {
      regex: `^@/(?!(${[folder, ...allowed].join('|')})(/|$))`,
      message: `${folder} may import only: ${allowed.join(', ') || 'itself'}.`
    },
    { regex: `^(\\.\\./)+(${FOLDERS.join('|')})/`, message: 'Reach another folder through @/.' },
    { regex: '^(\\.\\./)+(dev|test|bench)/', message: 'The app ships without this folder.' },
    { regex: '^node:', message: 'A phone has no Node.' }
  ];
  if (folder in PLAIN_LAYERS) {
    patterns.push({ regex: '^@?(react|expo)', message: 'From jobs down, no React and no Expo.' });
  }
  return {
    files: [`src/${folder}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns }] }
  };
}

module.exports = defineConfig(
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/'] },
  js.configs.recommended,
  typescript.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  reactHooks.configs.flat.recommended,
  prettier,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    settings: { react: { version: 'detect' } },
    rules: {
      eqeqeq: 'error',
      'react/prop-types': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }]
    }
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['test/screens/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-call': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error'
    }
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'Buffer',
        'fetch',
        'XMLHttpRequest',
        'WebSocket'
      ]
    }
  },
  Object.entries({ ...REACT_LAYERS, ...PLAIN_LAYERS }).map(layer)
);
