module.exports = {
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      roots: ['<rootDir>/test/unit', '<rootDir>/src'],
      transform: { '\\.[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      // These packages ship as ES modules only.
      transformIgnorePatterns: ['/node_modules/(?!(@noble|@scure|jose)/)'],
    },
  ],
};
