import { bundledEngineAssets } from '@folio/app/src/phone/engine-assets';
import type { Clipboard, Device } from '@folio/app/src/services/device';
import type { DeviceLock } from '@folio/app/src/services/device-lock';
import type { EngineAssets } from '@folio/app/src/services/web-view';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DevPlatform } from '../app/platform';
import { blobToBase64 } from '../stand-ins/blobs';
import { drawnDialogs } from '../stand-ins/dialogs';
import { fetchedRanges } from '../stand-ins/translation';
import { browserCamera } from './camera';
import { browserInbox, browserOutbox } from './exchange';
import { browserFiles } from './files';
import { IframeWebView } from './IframeWebView';
import { isolatedWebView } from './IsolatedWebView';
import { adoptPhoneHabits } from './phone-habits';
import { browserRelayServices } from './relay-services';
import { openBrowserDatabase } from './sql';
import { browserTextRecognizer } from './text-recognizer';

const device: Device = {
  locales: () => [...navigator.languages],
  timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  randomUuid: () => crypto.randomUUID(),
  keepAwake: (work) => work(),
  openSettings: () => Promise.resolve(alert('On a phone, the system’s settings open here.')),
};

const deviceLock: DeviceLock = {
  isSetUp: () => Promise.resolve(true),
  authenticate: (reason) => Promise.resolve(confirm(`${reason}? A phone asks for its biometrics here.`)),
  hideInTaskSwitcher: () => Promise.resolve(),
};

const clipboard: Clipboard = {
  read: () => navigator.clipboard.readText(),
  write: (text) => navigator.clipboard.writeText(text),
};

function fetchedEngineAssets(): EngineAssets {
  const blobs = new Map<string, Promise<Blob>>();
  return bundledEngineAssets(async ({ uri }, offset, length) => {
    const blob = blobs.get(uri) ?? fetch(uri).then((response) => response.blob());
    blobs.set(uri, blob);
    return blobToBase64((await blob).slice(offset, offset + length));
  });
}

export function devPlatform(): Promise<DevPlatform> {
  adoptPhoneHabits();
  const files = browserFiles();
  const { dialogs, DialogHost } = drawnDialogs();
  // The benchmarks keep the engine off the app's thread, and leave out tesseract, whose time says nothing of a phone's.
  const search = new URLSearchParams(location.search);
  const webViewHost = search.get('webViewHost');
  const textRecognizer = search.has('readsNoText')
    ? { recognize: () => Promise.resolve([]) }
    : browserTextRecognizer();
  return Promise.resolve({
    Overlay: DialogHost,
    services: {
      ...browserRelayServices(),
      camera: browserCamera(files),
      clipboard,
      device,
      deviceLock,
      dialogs,
      downloadRange: fetchedRanges(fetch, blobToBase64),
      engineAssets: fetchedEngineAssets(),
      files,
      inbox: browserInbox(files),
      keyValues: AsyncStorage,
      openDatabase: openBrowserDatabase,
      outbox: browserOutbox(files),
      textRecognizer,
      WebView: webViewHost ? isolatedWebView(webViewHost) : IframeWebView,
    },
  });
}
