// Writes the stills, animations, portraits and their require map to assets/exercises/.
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { createAssetIndex, createExerciseFiles, createPortraitFiles } from './assetFiles.mjs';
import { EXERCISES } from './poses/index.mjs';

const OUTPUT_DIRECTORY = new URL('../../assets/exercises/', import.meta.url);

const files = [
  ...Object.keys(EXERCISES).flatMap(createExerciseFiles),
  ...createPortraitFiles(),
  createAssetIndex(),
];

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const { fileName, content } of files) {
  await writeFile(new URL(fileName, OUTPUT_DIRECTORY), content);
}

const byteCount = files.reduce((sum, { content }) => sum + Buffer.byteLength(content), 0);
console.log(`Wrote ${files.length} files, ${byteCount} bytes.`);
