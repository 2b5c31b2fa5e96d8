const TEST_FILE = '\\.test\\.tsx?$';
const DEVICE_MODULES = [
  'node_modules/expo/',
  'node_modules/expo-(?!status-bar)',
  'node_modules/react-native-(webview|localize)/',
  'node_modules/@react-native-async-storage/',
  'node_modules/@react-native-community/netinfo/',
];

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid(
      'app-engine-and-relay-share-only-the-contract',
      { path: '^(app|engine|relay|contract)/' },
      { path: '^(app|engine|relay)/', pathNot: '^$1/' },
    ),
    forbid('nothing-that-ships-imports-dev', { path: '^(app|contract|engine|relay)/' }, { path: '^dev/' }),
    forbid(
      'only-tests-import-test',
      { path: '^(app|contract|dev|engine|relay)/', pathNot: TEST_FILE },
      { path: '^test/' },
    ),
    forbid(
      'only-the-entry-imports-phone',
      { path: '^app/src/', pathNot: '^app/src/phone/' },
      { path: '^app/src/phone/' },
    ),
    forbid(
      'only-phone-imports-device-modules',
      { path: '^app/src/', pathNot: '^app/src/phone/' },
      { path: DEVICE_MODULES },
    ),
    forbid(
      'a-feature-is-used-through-its-index',
      { path: '^app/src/features/([^/]+)/' },
      {
        path: '^app/src/features/',
        pathNot: ['^app/src/features/$1/', '^app/src/features/[^/]+/index\\.ts$'],
      },
    ),
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: ['^app/assets/', '^dev/public/', '^[a-z]+/(dist|ios|android)/'] },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
