import type { ComponentType } from 'react';
import type { Clipboard, Device } from './device';
import type { Dialogs } from './dialogs';
import type { Inbox, Outbox } from './exchange';
import type { FileStore } from './files';
import type { KeyValueStore } from './key-values';
import type { TextRecognizer } from './text-recognizer';
import type { EngineAssets, WebViewProps } from './web-view';

/** All that the app needs of the phone. An entry point hands these in. */
export interface Services {
  clipboard: Clipboard;
  device: Device;
  dialogs: Dialogs;
  engineAssets: EngineAssets;
  files: FileStore;
  inbox: Inbox;
  keyValues: KeyValueStore;
  outbox: Outbox;
  textRecognizer: TextRecognizer;
  WebView: ComponentType<WebViewProps>;
}
