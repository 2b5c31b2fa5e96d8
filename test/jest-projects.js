const path = require('node:path');

const rootDir = path.join(__dirname, '..');

/** Packages that ship only ES modules, which Jest has to compile like our own code. */
const ES_MODULE_PACKAGES = [
  '@libpdf',
  '@scure',
  '@noble',
  '@zip.js',
  'collapse-white-space',
  'franc',
  'kdbush',
  'lodash-es',
  'n-gram',
  'n2words',
  'nanoid',
  'rbush',
  'quickselect',
  'trigram-utils',
];

/** React Native packages, which ship Flow, JSX or ES modules. */
const REACT_NATIVE_PACKAGES = [
  '(jest-|lucide-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
];

const SWC = ['@swc/jest', { jsc: { target: 'es2022' } }];

const compileOnly = (packages) => [`/node_modules/(?!${packages.join('|')})`];

const project = (displayName, globs) => ({
  displayName,
  rootDir,
  testMatch: globs.map((glob) => `<rootDir>/${glob}`),
  modulePathIgnorePatterns: ['<rootDir>/bench/', '<rootDir>/[a-z]+/dist/'],
});

exports.nodeProject = (name, globs) => ({
  ...project(name, globs),
  testEnvironment: 'node',
  // Looking a global up in Jest's sandbox is so slow that loops over pixels would take ten times as long.
  sandboxInjectedGlobals: ['Math', 'Infinity'],
  resolver: '<rootDir>/test/resolver.js',
  transform: { '\\.(m?js|tsx?)$': SWC },
  transformIgnorePatterns: compileOnly(ES_MODULE_PACKAGES),
});

exports.phoneProject = (platform, globs) => ({
  ...project(platform, globs),
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/app/library-setup.js'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
    ],
    '\\.mjs$': SWC,
  },
  transformIgnorePatterns: compileOnly([...REACT_NATIVE_PACKAGES, ...ES_MODULE_PACKAGES]),
});
