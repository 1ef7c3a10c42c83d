function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/index.test.js', '<rootDir>/{app,device}/**/*.test.js'],
    setupFiles: ['<rootDir>/dev/testing/nativeModuleMocks.js'],
    transformIgnorePatterns: [
      'node_modules/(?!@?(react-native|expo|react-navigation|gorhom)|standard-navigation)',
    ],
  };
}

export default {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{api,content,db,dev,i18n,lib,server,store}/**/*.test.js'],
      setupFiles: ['<rootDir>/dev/testing/seedProperties.js'],
      transform: {
        '\\.js$': [
          'babel-jest',
          { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
        ],
      },
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
