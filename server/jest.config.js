// Only for `*.jest.ts`, the unit tests that use jest-mock-extended. The rest of the server's tests run under Vitest.
export default {
  testMatch: ['<rootDir>/src/**/*.jest.ts'],
  roots: ['<rootDir>/src'],
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': '<rootDir>/test/jest-transform.js' },
  testTimeout: 60_000,
};
