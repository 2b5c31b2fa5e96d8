import type { Folio } from '@folio/app/src/shell/folio';

const SHA_256_OF_A = 'ca978112ca1bbdcafac231b39a23dc4da786eff8147c4e72b9807785afee48bb';

/** Tells whether the result was the expected one. `folder` is empty, and `photo` is the path of a JPEG. */
type ServiceStep = (folio: Folio, paths: { folder: string; photo: string }) => Promise<boolean>;

/** Pickers, sharing, printing and the camera's picture need a person, so they are not among these. */
export const SERVICE_STEPS: Record<string, ServiceStep> = {
  Files: async ({ services: { files } }, { folder }) => {
    for (const base64 of ['YWJj', 'ZGVm']) await files.writeBase64(`${folder}/a`, base64, { append: true });
    await files.move(`${folder}/a`, `${folder}/b`);
    const isListed = (await files.list(folder)).join() === 'b';
    return (
      isListed && (await files.readBase64(`${folder}/b`, 3, 3)) === 'ZGVm' && (await files.freeBytes()) > 0
    );
  },
  'Key-value store': async ({ services: { keyValues } }) => {
    await keyValues.setItem('self-test', 'ü');
    return (await keyValues.getItem('self-test').finally(() => keyValues.removeItem('self-test'))) === 'ü';
  },
  'Secure storage': async ({ services: { secrets } }) => {
    await secrets.write('self-test', await secrets.sha256('a'));
    return (await secrets.read('self-test')) === SHA_256_OF_A;
  },
  'SQLite with FTS5': async ({ services }) => {
    const database = await services.openDatabase('self-test.db');
    try {
      await database.execute(
        "create virtual table words using fts5(text); insert into words values ('rent')",
      );
      return (await database.query('select 1 from words where words match ?', ['rent'])).length === 1;
    } finally {
      await database.destroy();
    }
  },
  'Photo conversion': async ({ services: { inbox, files } }, { folder, photo }) => {
    await inbox.convertToJpeg(photo, `${folder}/photo.jpg`);
    return (await files.readBase64(`${folder}/photo.jpg`, 0, 3)) === '/9j/';
  },
  'Keeping awake, and locales': ({ services: { device } }) =>
    device.keepAwake(() => Promise.resolve(device.locales().length > 0)),
  'Camera permission': ({ services }) => services.camera.askPermission(),
  'Screen lock is set up': ({ services }) => services.deviceLock.isSetUp(),
  Notifications: async ({ services: { notifications } }) => {
    await notifications.askPermission();
    return (await notifications.permission()) === 'allowed';
  },
  'Network and relay': async ({ services: { network } }) => {
    const request = { method: 'GET', headers: {}, signal: new AbortController().signal } as const;
    return (await network.isOnline()) && (await network.fetch(`${network.relayUrl}/health`, request)).ok;
  },
};
