const { availableParallelism } = require('node:os');

const ESM_ONLY_PACKAGES = [
  '@exodus',
  'uuid',
  'uqr',
  'jose',
  'openid-client',
  'oauth4webapi',
  'oauth2-mock-server',
  'is-plain-obj',
  'postgrator',
];
const REACT_NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'react-error-boundary',
];

function buildIgnorePatterns(transformedPackages) {
  return [`/node_modules/(?!(${transformedPackages.join('|')}))`];
}

/** `.test.tsx` files render components under a phone preset. */
function definePhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    setupFiles: ['<rootDir>/test/support/phoneSetup.js'],
    transformIgnorePatterns: buildIgnorePatterns([...ESM_ONLY_PACKAGES, ...REACT_NATIVE_PACKAGES]),
  };
}

/** `.test.ts` files run in Node, on real SQLite and PostgreSQL. */
const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{core,backend,src,dev,test}/**/*.test.ts'],
  transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' }, module: { type: 'commonjs' } }] },
  transformIgnorePatterns: buildIgnorePatterns(ESM_ONLY_PACKAGES),
};

module.exports = {
  testTimeout: 60_000,
  // The default leaves one of two cores idle. More than four workers would exhaust PostgreSQL's default connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [nodeProject, definePhoneProject('ios'), definePhoneProject('android')],
};
