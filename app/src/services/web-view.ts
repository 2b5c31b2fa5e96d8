import type { Ref } from 'react';

export interface WebViewHandle {
  postMessage: (data: string) => void;
  requestFocus: () => void;
}

export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  html: string;
  onMessage: (data: string) => void;
  /** The system has ended the WebView's process. */
  onKilled: () => void;
}

/** The built engine, as it ships with the app. */
export interface EngineAssets {
  pageHtml: string;
  sizeOf: (name: string) => number | undefined;
  readBase64: (name: string, offset: number, length: number) => Promise<string>;
}
