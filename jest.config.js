// Three projects: logic without React Native, and the user interface under each platform preset.
const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@formatjs',
  '@gorhom',
  'lottie-react-native',
  'd3-',
  'internmap',
  'geolib',
  'p-limit',
  'p-timeout',
  'yocto-queue',
];

const sharedConfig = {
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
  modulePathIgnorePatterns: ['<rootDir>/(dev/dist|dist|ios|android)/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Compiles as Metro does for the phone. */
function createBabelTransform(platform) {
  const transform = [
    'babel-jest',
    { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } },
  ];
  return { '\\.[jt]sx?$': transform, '\\.mjs$': transform };
}

function createPlatformProject(platform, testMatch) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/test/acceptance/*.test.js',
      '<rootDir>/src/adapters/**/*.test.js',
      `<rootDir>/**/*.test.${platform}.js`,
      ...testMatch,
    ],
    transform: {
      ...createBabelTransform(platform),
      '\\.lottie$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpRuntime.js', '<rootDir>/test/setUpReactNative.js'],
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/setTimeZone.js',
  maxWorkers: '100%',
  testTimeout: 120000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: '<rootDir>/test/TimeZoneEnvironment.js',
      testMatch: [
        '<rootDir>/src/{constants,data,domain,i18n,services,storage}/**/*.test.js',
        '<rootDir>/{dev,plugins,scripts,targets}/**/__tests__/*.test.js',
        '<rootDir>/test/integration/*.test.js',
      ],
      transform: createBabelTransform(),
      setupFilesAfterEnv: ['<rootDir>/test/setUpRuntime.js'],
    },
    createPlatformProject('ios', [
      '<rootDir>/src/{components,context,hooks,navigation,screens,widgets}/**/*.test.js',
    ]),
    createPlatformProject('android', []),
  ],
};
