const { availableParallelism } = require('node:os');

process.env.TZ = 'UTC';

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babel, babelOptions] = preset.transform['\\.[jt]sx?$'];
  const transformer = (supportsReactCompiler) => [
    babel,
    {
      caller: { ...babelOptions.caller, supportsReactCompiler },
      plugins: ['dynamic-import-node'],
    },
  ];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    setupFilesAfterEnv: ['<rootDir>/test/harness/setup.ts'],
    transform: {
      // The tests run the same compiled components as the app.
      '/client/(app|components|hooks|theme)/': transformer(true),
      '\\.[jt]sx?$': transformer(false),
    },
    transformIgnorePatterns: [
      '/node_modules/(?!react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|supercluster|kdbush)',
    ],
    moduleNameMapper: {
      '^@/services/api/client$': '<rootDir>/test/harness/memory-api.ts',
      '^@/(.*)$': '<rootDir>/$1',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 120_000,
  maxWorkers: availableParallelism() > 3 ? 3 : 2,
  workerIdleMemoryLimit: '1500MB',
};
