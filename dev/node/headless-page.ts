import { EnginePage } from '@folio/app/src/engine/engine-page';
import type { FileStore } from '@folio/app/src/services/files';
import { randomUUID } from 'node:crypto';
import type { Browser, Page } from 'playwright-core';
import { chromiumWebView, type ChromiumWebView } from './chromium';
import { builtEngineAssets } from './files';

/** The app's own end of the channel, on the built engine page in headless Chromium. */
export class HeadlessPage extends EnginePage {
  private webView?: ChromiumWebView;

  constructor(browser: Browser, files: FileStore, use: 'surface' | 'jobs') {
    super({ files, engineAssets: builtEngineAssets(), device: { randomUuid: randomUUID } }, use);
    this.mount.subscribe(({ connection }) => {
      void this.webView?.close();
      this.webView = undefined;
      if (!connection) return;
      this.webView = chromiumWebView(browser, {
        html: connection.html,
        onMessage: connection.receive,
        onKilled: this.onKilled,
      });
      connection.webView.current = this.webView;
    });
  }

  /** The browser's tab, to look at and to touch. It exists from the first call on. */
  tab(): Promise<Page> {
    if (!this.webView) throw new Error('The page is not mounted.');
    return this.webView.tab;
  }
}
