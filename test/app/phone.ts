import type { Services } from '@folio/app/src/services/services';
import { builtEngineAssets, nodeFiles } from '@folio/dev/node/files';
import { photoJpeg } from '@folio/dev/node/photos';
import { nodeDatabases } from '@folio/dev/node/sql';
import { nodeTesseract } from '@folio/dev/node/tesseract';
import { sampleCamera } from '@folio/dev/stand-ins/camera';
import { drawnDialogs } from '@folio/dev/stand-ins/dialogs';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { browser } from '../browser';
import { tempFolder } from '../temp-folder';
import { memoryKeyValues } from './key-values';
import { relayServices, type RelayOptions } from './relay-services';
import { chromiumWebViewComponent, type MountedWebView } from './web-view';

export type NamedFiles = Record<string, Uint8Array | string>;
export type TestPhone = Awaited<ReturnType<typeof testPhone>>;

const tesseract = nodeTesseract();

afterAll(tesseract.stop);

/** A phone with Folio freshly installed: real files and a real engine page, and the rest for a test to set and to look at. */
export async function testPhone({ locale = 'en-US', ...relay }: { locale?: string } & RelayOptions = {}) {
  const root = tempFolder();
  const { dialogs, DialogHost } = drawnDialogs();
  const webViews = new Set<MountedWebView>();
  let picked: NamedFiles = {};
  let clipboard = '';

  const incoming = (files: NamedFiles) =>
    Object.entries(files).map(([name, content]) => ({
      name,
      sizeBytes: content.length,
      copyTo: (path: string) => writeFile(`${root}/${path}`, content),
    }));

  const services: Services = {
    ...relayServices(relay),
    camera: sampleCamera(nodeFiles(root), (scene) => Buffer.from(photoJpeg(scene)).toString('base64')),
    clipboard: { read: async () => clipboard, write: async (text) => void (clipboard = text) },
    device: {
      locales: () => [locale],
      timeZone: () => 'Europe/Berlin',
      randomUuid: randomUUID,
      keepAwake: (work) => work(),
      openSettings: jest.fn(),
    },
    deviceLock: {
      isSetUp: async () => true,
      authenticate: jest.fn(async () => true),
      hideInTaskSwitcher: jest.fn(),
    },
    dialogs,
    engineAssets: builtEngineAssets(),
    files: nodeFiles(root),
    inbox: {
      pickFiles: async () => incoming(picked),
      pickPhotos: async () => incoming(picked),
      listen: jest.fn(() => () => {}),
      convertToJpeg: jest.fn(),
    },
    keyValues: memoryKeyValues(),
    openDatabase: nodeDatabases(tempFolder()),
    outbox: { share: jest.fn(), printPdf: jest.fn(), openLink: jest.fn() },
    textRecognizer: { recognize: tesseract.recognize },
    WebView: chromiumWebViewComponent(await browser(), webViews),
  };

  return {
    root,
    services,
    DialogHost,
    webViews,
    /** Sets what the user will choose in the next picker. */
    willPick: (files: NamedFiles) => void (picked = files),
    shareIntoApp: (files: NamedFiles) =>
      jest.mocked(services.inbox.listen).mock.lastCall?.[0](incoming(files)),
  };
}
