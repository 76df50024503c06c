import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

// Each folder may import only itself and what is listed.
const LAYERS = {
  navigation: ['screens', 'components', 'state', 'device', 'rules'],
  screens: ['components', 'state', 'device', 'rules'],
  components: ['state', 'device', 'rules'],
  state: ['device', 'rules'],
  device: [],
  rules: [],
  server: ['rules'],
};
const FOLDERS = [...Object.keys(LAYERS), 'tests', 'scripts', 'bench'];

const zones = Object.entries(LAYERS).map(([layer, allowed]) => ({
  target: layer,
  from: FOLDERS.filter((folder) => folder !== layer && !allowed.includes(folder)),
}));

// Node and Chromium have these, so no test would notice that a phone does not.
const lacking = (object, properties) =>
  properties.map((property) => ({ ...(object && { object }), property, message: 'Phones lack this.' }));
const MISSING_ON_PHONES = [
  ...lacking('Intl', ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter']),
  ...lacking('Intl', ['DisplayNames', 'DurationFormat', 'Locale', 'supportedValuesOf']),
  // These of valibot's checks call Intl.Segmenter.
  ...lacking('v', [
    'graphemes',
    'minGraphemes',
    'maxGraphemes',
    'notGraphemes',
    'words',
    'minWords',
    'maxWords',
    'notWords',
  ]),
  ...lacking('Object', ['groupBy']),
  ...lacking('Map', ['groupBy']),
  ...lacking('StyleSheet', ['absoluteFillObject']),
  ...lacking(null, ['toSorted', 'formatRange', 'formatRangeToParts']),
];

// Besides those in Expo's own set: the reasons for which the React Compiler silently leaves a component as it is.
const COMPILER_SKIPS = ['todo', 'syntax', 'invariant', 'hooks', 'capitalized-calls', 'rule-suppression'];

const ICON_ROOT = { name: '@fortawesome/free-solid-svg-icons', message: 'Import each icon by its own path.' };

export default [
  { ignores: ['dist/', '.expo/', 'android/', 'ios/'] },
  ...expo,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    rules: {
      'import/namespace': ['error', { allowComputed: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-imports': ['error', ICON_ROOT],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['App.js', '{navigation,screens,components,state,device,rules}/**/*.{js,jsx}'],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_ON_PHONES],
      ...Object.fromEntries(COMPILER_SKIPS.map((rule) => [`react-hooks/${rule}`, 'error'])),
    },
  },
  {
    files: ['rules/**/*.js', 'state/core/**/*.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@react*', '**/device/*'] }] },
  },
  { files: ['{server,scripts,tests,bench}/**/*.{js,jsx}', '*.cjs'], languageOptions: { globals: globals.node } },
  { files: ['public/*.js'], languageOptions: { globals: globals.serviceworker } },
  { files: ['tests/phone/**/*.{js,jsx}'], languageOptions: { globals: globals.jest } },
  // The benchmark's peers are installed only by `npm run bench`.
  { files: ['bench/**/*.js'], rules: { 'import/no-unresolved': ['error', { ignore: ['pouchdb', 'autocannon'] }] } },
];
