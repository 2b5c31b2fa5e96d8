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

  test('the app offers to open documents', () => {
    expect(read('ios/Folio/Info.plist')).toContain('com.adobe.pdf');
  });

  test('the app is in the share sheet', () => {
    expect(read('ios/expo-sharing-extension/Info.plist')).toContain('com.apple.share-services');
  });
});

test.each(['apple', 'android'])('our own native module is linked for %s', (platform) => {
  expect(inApp('expo-modules-autolinking', 'resolve', '--platform', platform, '--json')).toContain(
    'FolioFilesModule',
  );
});
