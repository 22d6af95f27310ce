// The JavaScript runtime of the iOS widget extension. It is bundled from expo-widgets with the
// substitutions of that package's metro.config.js, and has none of the app's globals.
import path from 'node:path';
import vm from 'node:vm';
import { buildSync } from 'esbuild';

const RUNTIME_DIRECTORY = path.join(
  path.dirname(require.resolve('expo-widgets/package.json')),
  'bundle',
);

const STUB_FILES = {
  expo: './expo-stub.ts',
  'expo-modules-core': './expo-modules-core-stub.ts',
  react: './react-stub.ts',
  'react/jsx-runtime': './jsx-runtime-stub.ts',
  'react-native': './react-native-stub.ts',
};

/** Returns renderLayout(layout, props, environment), where `layout` is a 'widget' function's string. */
export function createIosWidgetRuntime() {
  const context = vm.createContext();

  function loadModule(fileName) {
    const { outputFiles } = buildSync({
      entryPoints: [path.join(RUNTIME_DIRECTORY, fileName)],
      external: [...Object.keys(STUB_FILES), 'react-native-*'],
      bundle: true,
      format: 'cjs',
      jsx: 'automatic',
      tsconfigRaw: {},
      write: false,
      logLevel: 'error',
    });
    const module = {};
    const runModule = vm.runInContext(`(module, require) => {${outputFiles[0].text}}`, context);
    runModule(module, (name) => stubs[name] ?? {});
    return module.exports;
  }

  const stubs = Object.fromEntries(
    Object.entries(STUB_FILES).map(([name, fileName]) => [name, loadModule(fileName)]),
  );
  loadModule('./index.ts');

  return function renderLayout(layout, props, environment) {
    context.__expoWidgetLayout = vm.runInContext(`(${layout})`, context);
    return context.__expoWidgetRender(props, environment);
  };
}
