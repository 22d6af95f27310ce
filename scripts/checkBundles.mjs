// Fails when an exported phone bundle contains a module from dev/, test/ or e2e/, or a library
// whose native code only the other platform links.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

const OUTPUT_DIRECTORY = 'dist';
const OTHER_PLATFORM_PATTERNS = {
  ios: /node_modules\/react-native-(android-widget|health-connect)\//,
  android:
    /node_modules\/(expo-widgets|@expo\/ui|@kingstinct|react-native-(watch-connectivity|cloud-storage))\//,
};
const { fileMetadata } = JSON.parse(await readFile(`${OUTPUT_DIRECTORY}/metadata.json`));

for (const platform of ['ios', 'android']) {
  const { sources } = JSON.parse(
    await readFile(`${OUTPUT_DIRECTORY}/${fileMetadata[platform].bundle}.map`),
  );
  const healthStorePath = `/src/adapters/healthStore/platformStore.${platform}.js`;

  assert.ok(sources.includes(healthStorePath), `The ${platform} bundle lacks ${healthStorePath}`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|e2e)\//.test(source)),
    [],
  );
  assert.deepEqual(
    sources.filter((source) => OTHER_PLATFORM_PATTERNS[platform].test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
