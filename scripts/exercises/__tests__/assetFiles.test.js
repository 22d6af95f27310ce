import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { EXERCISE_LIBRARY } from '../../../src/domain/workouts/exercises';
import { createAssetIndex, createExerciseFiles } from '../assetFiles.mjs';

const ASSET_DIRECTORY = join(__dirname, '../../../assets/exercises');
const FILE_NAMES = readdirSync(ASSET_DIRECTORY);
const STILL_NAMES = FILE_NAMES.filter((fileName) => fileName.endsWith('.svg'));

function readAsset(fileName) {
  return readFileSync(join(ASSET_DIRECTORY, fileName));
}

function listDistinctMatches(text, pattern) {
  return [...new Set(text.match(pattern))].sort();
}

test.each(EXERCISE_LIBRARY)('$key has a still and an animation for each sex', ({ key }) => {
  expect(FILE_NAMES).toEqual(
    expect.arrayContaining([
      `${key}-female-still.svg`,
      `${key}-female.lottie`,
      `${key}-male-still.svg`,
      `${key}-male.lottie`,
    ]),
  );
});

test('no two stills are identical', () => {
  expect(new Set(STILL_NAMES.map((fileName) => String(readAsset(fileName)))).size).toBe(122);
});

test('stills contain only svg, g and path elements', () => {
  const markup = STILL_NAMES.map(readAsset).join('');
  expect(listDistinctMatches(markup, /<\w+/g)).toEqual(['<g', '<path', '<svg']);
});

test('stills contain no arc command', () => {
  const pathData = STILL_NAMES.map(readAsset)
    .join('')
    .match(/(?<= d=")[^"]+/g)
    .join('');
  expect(listDistinctMatches(pathData, /[a-z]/gi)).toEqual(['M', 'c', 'l', 'z']);
});

test('an archive has the dotLottie version 1 entries', () => {
  const entries = unzipSync(readAsset('squat-female.lottie'));
  expect(Object.keys(entries)).toEqual(['manifest.json', 'animations/squat.json']);
});

test('an animation declares an empty assets list', () => {
  const entries = unzipSync(readAsset('squat-female.lottie'));
  expect(JSON.parse(strFromU8(entries['animations/squat.json'])).assets).toEqual([]);
});

test('the committed require map equals the generated one', () => {
  expect(String(readAsset('index.js'))).toBe(createAssetIndex().content);
});

test.each(['high-knees', 'jumping-jacks'])('regenerating %s gives the committed bytes', (key) => {
  const changedFiles = createExerciseFiles(key).filter(
    ({ fileName, content }) => !readAsset(fileName).equals(Buffer.from(content)),
  );
  expect(changedFiles.map((file) => file.fileName)).toEqual([]);
});

test('all files total less than 1.2 MB', () => {
  const byteCount = FILE_NAMES.reduce((sum, fileName) => sum + readAsset(fileName).length, 0);
  expect(byteCount).toBeLessThan(1_200_000);
});
