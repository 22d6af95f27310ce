import { readdirSync, readFileSync } from 'node:fs';
import { ARABIC_CATALOG } from '../ar';
import { ENGLISH_CATALOG } from '../en';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenCatalog(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : flattenCatalog(value, `${prefix}${key}.`),
  );
}

function listBaseKeys(keys) {
  return [
    ...new Set(keys.map((key) => key.replace('_female', '').replace(PLURAL_SUFFIX_PATTERN, ''))),
  ].sort();
}

function findMissingPluralKeys(keys, requiredForms) {
  return keys
    .filter((key) => PLURAL_SUFFIX_PATTERN.test(key))
    .flatMap((key) => requiredForms.map((form) => key.replace(PLURAL_SUFFIX_PATTERN, `_${form}`)))
    .filter((key) => !keys.includes(key));
}

const ARABIC_KEYS = flattenCatalog(ARABIC_CATALOG);
const ENGLISH_KEYS = flattenCatalog(ENGLISH_CATALOG);

test('both catalogs have the same keys', () => {
  expect(listBaseKeys(ARABIC_KEYS)).toEqual(listBaseKeys(ENGLISH_KEYS));
});

test('every Arabic plural has all six forms', () => {
  expect(
    findMissingPluralKeys(ARABIC_KEYS, ['zero', 'one', 'two', 'few', 'many', 'other']),
  ).toEqual([]);
});

test('every English plural has both forms', () => {
  expect(findMissingPluralKeys(ENGLISH_KEYS, ['one', 'other'])).toEqual([]);
});

test('every feminine key has a masculine key', () => {
  expect(ARABIC_KEYS.filter((key) => !ARABIC_KEYS.includes(key.replace('_female', '')))).toEqual(
    [],
  );
});

test('every literal key in the source is in the catalogs', () => {
  const baseKeys = listBaseKeys(ENGLISH_KEYS);
  const usedKeys = readdirSync('src', { recursive: true })
    .filter((filePath) => filePath.endsWith('.js'))
    .flatMap((filePath) => [
      ...readFileSync(`src/${filePath}`, 'utf8').matchAll(/\bt\(\s*'([^']+)'/g),
    ])
    .map(([, key]) => key);

  expect(usedKeys.filter((key) => !baseKeys.includes(key))).toEqual([]);
});
