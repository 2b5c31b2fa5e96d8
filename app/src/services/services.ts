import type { ComponentType } from 'react';
import type { BillingProvider } from '../billing/provider';
import type { RelayClient } from '../relay/client';
import type { Camera } from './camera';
import type { Clipboard, Device } from './device';
import type { DeviceLock } from './device-lock';
import type { Dialogs } from './dialogs';
import type { Inbox, Outbox } from './exchange';
import type { FileStore } from './files';
import type { Folders } from './folders';
import type { KeyValueStore } from './key-values';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Secrets } from './secrets';
import type { OpenDatabase } from './sql';
import type { TextRecognizer } from './text-recognizer';
import type { DownloadRange, SpareTranslator } from './translation';
import type { EngineAssets, WebViewProps } from './web-view';

/** All that the app needs of the phone. An entry point hands these in. */
export interface Services {
  billing: (relay: RelayClient) => BillingProvider;
  camera: Camera;
  clipboard: Clipboard;
  device: Device;
  deviceLock: DeviceLock;
  dialogs: Dialogs;
  downloadRange: DownloadRange;
  engineAssets: EngineAssets;
  files: FileStore;
  /** Only where the system lets an app keep its access to a folder. */
  folders?: Folders;
  inbox: Inbox;
  keyValues: KeyValueStore;
  network: Network;
  notifications: Notifications;
  openDatabase: OpenDatabase;
  outbox: Outbox;
  secrets: Secrets;
  spareTranslator?: SpareTranslator;
  textRecognizer: TextRecognizer;
  WebView: ComponentType<WebViewProps>;
}
