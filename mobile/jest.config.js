/** Packages that ship only ES modules or untranspiled source, by the start of their name. */
const NEED_BABEL = [
  '@expo',
  '@gorhom',
  '@maplibre',
  '@mapbox',
  '@protomaps',
  '@react-native',
  '@react-navigation',
  'expo',
  'flatbush',
  'flatqueue',
  'gifted-charts-core',
  'pbf',
  'react-native',
  'saxen',
  'standard-navigation',
  'uuid',
];

function projectFor(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babel = {
    presets: ['babel-preset-expo'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    ...preset,
    rootDir: __dirname,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', babel],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${NEED_BABEL.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // Node's builds of both. That of axios reaches the test server without a phone's networking.
      '^axios$': require.resolve('axios'),
      '^lucide-react-native/icons/(.+)$': require
        .resolve('lucide-react-native/icons/dog')
        .replace(/dog\.js$/, '$$1'),
    },
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/native-modules.tsx',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  globalSetup: '<rootDir>/test/support/start-sample-server.js',
  globalTeardown: '<rootDir>/test/support/stop-sample-server.js',
  // The first screen pays for transpiling the whole app.
  testTimeout: 300_000,
};
