const path = require('node:path');

const rootDir = path.join(__dirname, '..');

/** Packages that ship only ES modules, which Jest has to compile like our own code. */
const ES_MODULE_PACKAGES = ['@noble'];

/** React Native packages, which ship Flow, JSX or ES modules. */
const REACT_NATIVE_PACKAGES = ['(jest-)?react-native', '@react-native', '@?expo', '@react-navigation', '@shopify'];

const compileOnly = (packages) => [`/node_modules/(?!${packages.join('|')})`];

const project = (displayName, globs) => ({
  displayName,
  rootDir,
  testMatch: globs.map((glob) => `<rootDir>/${glob}`),
  modulePathIgnorePatterns: ['<rootDir>/bench/'],
});

exports.nodeProject = (name, globs) => ({
  ...project(name, globs),
  testEnvironment: 'node',
  transform: { '\\.(m?js|tsx?)$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: compileOnly(ES_MODULE_PACKAGES),
});

exports.phoneProject = (platform, globs) => ({
  ...project(platform, globs),
  preset: `jest-expo/${platform}`,
  transformIgnorePatterns: compileOnly([...REACT_NATIVE_PACKAGES, ...ES_MODULE_PACKAGES]),
});
