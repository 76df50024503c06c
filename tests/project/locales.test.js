import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { bg } from '../../locales/bg.js';
import { en } from '../../locales/en.js';
import { findPeak } from '../../rules/catalogue.js';
import { createWording } from '../../state/core/wording.js';

const flatten = (tree, path = []) =>
  typeof tree === 'string'
    ? [[path.join('.'), tree]]
    : Object.entries(tree).flatMap(([key, branch]) => flatten(branch, [...path, key]));

const PLACEHOLDER = /%\{\w+\}/g;
const OWN_NAMES = /OpenStreetMap|ODbL|GeoNames|CC BY|Natural Earth|Font Awesome Free|Sofia Sans|GPX|OFL|Google/g;

test('both languages have the same keys, with the same placeholders', () => {
  const shape = (locale) => flatten(locale).map(([key, text]) => [key, text.match(PLACEHOLDER)?.sort()]);
  assert.deepEqual(shape(bg), shape(en));
});

test('the Bulgarian has no English in it', () => {
  for (const [key, text] of flatten(bg))
    assert.doesNotMatch(text.replace(PLACEHOLDER, '').replace(OWN_NAMES, ''), /[a-z]/i, key);
});

test('every key that the code spells out exists', () => {
  const files = ['components', 'navigation', 'screens', 'state'].flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`),
  );
  const code = files.filter((file) => /\.jsx?$/.test(file)).map((file) => readFileSync(file, 'utf8'));
  const keys = [...code.join().matchAll(new RegExp(`'(${Object.keys(en).join('|')})\\.(\\w+)'`, 'g'))];
  assert.ok(keys.length > 100);
  for (const [key, group, name] of keys) assert.ok(en[group][name], key);
});

test('dates, decimals and plurals follow the language, and no name is said twice', () => {
  const sample = ({ day, km, t, whereabouts }) => [
    day('2026-01-01'),
    km(5.25),
    ...[1, 2].map((count) => t('diary.peaks', { count })),
    ...['botev', 'ruy'].map((id) => whereabouts(findPeak(id))),
  ];
  assert.deepEqual(sample(createWording('en')), [
    '1 January 2026',
    '5.3 km',
    '1 peak',
    '2 peaks',
    'Stara Planina',
    'Kraishte',
  ]);
  assert.deepEqual(sample(createWording('bg')), [
    '1 януари 2026 г.',
    '5,3 км',
    '1 връх',
    '2 върха',
    'Стара планина',
    'Краище',
  ]);
});
