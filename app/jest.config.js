const { dirname } = require('node:path');

const NATIVE_STAND_INS = {
  'expo-camera': 'camera.tsx',
  'expo-(image|document)-picker': 'pickers.ts',
  'expo-file-system': 'file-system.ts',
  'expo-notifications': 'notifications.ts',
  'expo-(sqlite|secure-store|network|crypto|localization|sharing|background-task)': 'small-modules.ts',
};

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    haste: preset.haste,
    transform: preset.transform,
    transformIgnorePatterns: preset.transformIgnorePatterns,
    moduleFileExtensions: preset.moduleFileExtensions,
    // Files that end in .test.ts need no screen, and run under Vitest.
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    modulePathIgnorePatterns: ['<rootDir>/.expo'],
    testEnvironment: '<rootDir>/test/phone/environment.js',
    resolver: preset.resolver,
    setupFiles: preset.setupFiles,
    setupFilesAfterEnv: ['<rootDir>/test/phone/setup.ts'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      ...Object.fromEntries(
        Object.entries(NATIVE_STAND_INS).map(([name, file]) => [`^${name}$`, `<rootDir>/test/phone/native/${file}`]),
      ),
      '^lucide-react-native/(icons/.*)$': `${dirname(require.resolve('lucide-react-native'))}/$1.js`,
    },
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000, forceExit: true };
