import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { tempFolder } from '../temp-folder';
import { APP_FOLDER, inApp } from './expo';

const PLATFORMS = ['ios', 'android'];
const generated = tempFolder();
const read = (file: string) => readFileSync(path.join(generated, file), 'utf8');

// Prebuild writes into the app's folder, so a developer's own native projects are put aside meanwhile.
beforeAll(async () => {
  const folders = PLATFORMS.map((platform) => path.join(APP_FOLDER, platform));
  const existing = folders.filter((folder) => existsSync(folder));
  const packageJson = readFileSync(path.join(APP_FOLDER, 'package.json'));
  for (const folder of existing) renameSync(folder, `${folder}.aside`);
  try {
    inApp('expo', 'prebuild', '--no-install');
    for (const folder of folders)
      await cp(folder, path.join(generated, path.basename(folder)), { recursive: true });
  } finally {
    for (const folder of folders) await rm(folder, { recursive: true, force: true });
    for (const folder of existing) renameSync(`${folder}.aside`, folder);
    writeFileSync(path.join(APP_FOLDER, 'package.json'), packageJson);
  }
});

describe('on Android', () => {
  const manifest = () => read('android/app/src/main/AndroidManifest.xml');

  test('backups are off', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
  });

  test('the app and its libraries ask only for permissions that are used', () => {
    const packages = path.join(APP_FOLDER, '../node_modules');
    const libraries = Object.keys(
      JSON.parse(readFileSync(path.join(APP_FOLDER, 'package.json'), 'utf8')).dependencies,
    )
      .map((name) => path.join(packages, name, 'android/src/main/AndroidManifest.xml'))
      .filter((file) => existsSync(file));
    const elements = [manifest(), ...libraries.map((file) => readFileSync(file, 'utf8'))]
      .join('')
      .match(/<uses-permission[^>]*>/g)!;
    const nameIn = (element: string) => /permission\.(\w+)/.exec(element)![1];
    const blocked = elements.filter((element) => element.includes('tools:node="remove"')).map(nameIn);

    expect([...new Set(elements.map(nameIn))].filter((name) => !blocked.includes(name)).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('an activity that comes back drops its old intent before any library reads it', () => {
    expect(read('android/app/src/main/java/app/folio/documents/MainActivity.kt')).toMatch(
      /fun onCreate[^]*makeMainActivity[^]*super\.onCreate/,
    );
  });

  test.each(['VIEW', 'SEND', 'SEND_MULTIPLE'])('files arrive through %s', (action) => {
    const filters = manifest().split('<intent-filter');

    expect(
      filters.filter((filter) => filter.includes(`action.${action}"`) && filter.includes('android:mimeType')),
    ).toHaveLength(1);
  });
});

describe('on iOS', () => {
  test('the minimum version is 18', () => {
    expect(JSON.parse(read('ios/Podfile.properties.json'))['ios.deploymentTarget']).toBe('18.0');
  });

  test.each(['en', 'de'])('every permission that the app can ask for has its text in %s', (language) => {
    const keysIn = (text: string) => text.match(/NS(?!LocalNetwork)\w+UsageDescription/g)?.sort();

    expect(keysIn(read(`ios/Folio/Supporting/${language}.lproj/InfoPlist.strings`))).toEqual(
      keysIn(read('ios/Folio/Info.plist')),
    );
  });

  test('the privacy manifest says that nobody is tracked', () => {
    expect(read('ios/Folio/PrivacyInfo.xcprivacy')).toMatch(/NSPrivacyTracking<\/key>\s*<false/);
  });

  test('the app is not entitled to push messages', () => {
    expect(read('ios/Folio/Folio.entitlements')).not.toContain('aps-environment');
  });

  test('the app offers to open documents', () => {
    expect(read('ios/Folio/Info.plist')).toContain('com.adobe.pdf');
  });

  test('the app is in the share sheet', () => {
    expect(read('ios/expo-sharing-extension/Info.plist')).toContain('com.apple.share-services');
  });
});

test.each(['apple', 'android'])('our own native module is linked for %s', (platform) => {
  expect(inApp('expo-modules-autolinking', 'resolve', '--platform', platform, '--json')).toContain(
    'FolioSystemModule',
  );
});
