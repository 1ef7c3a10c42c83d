export default {
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{api,content,db,dev,i18n,lib,server,store}/**/*.test.js'],
      transform: {
        '\\.js$': [
          'babel-jest',
          { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
        ],
      },
    },
  ],
};
