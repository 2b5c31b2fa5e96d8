import type { WebViewHandle, WebViewProps } from '@folio/app/src/services/web-view';
import { PAGE_URL } from '@folio/contract/engine/protocol';
import { chromium, type Browser, type Page } from 'playwright-core';
import which from 'which';

const COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
];

const UNWANTED_FEATURES = [
  // Even without a window, Chromium would load two pages for the address bar of every tab.
  ...['PreloadTopChromeWebUI', 'InitialWebUI', 'WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'],
  // A phone does not slow the timers of a small WebView, as Chromium would those of a small frame.
  'ThrottleUnimportantFrameTimers',
  // This list replaces Playwright's own, which keeps Chromium off the network and its input prompt.
  ...['AimEnabled', 'MediaRouter', 'NetworkTimeServiceQuerying', 'OptimizationHints', 'PreconnectToSearch'],
  ...[
    'AvoidUnnecessaryBeforeUnloadCheckSync',
    'DestroyProfileOnBrowserClose',
    'HttpsUpgrades',
    'PaintHolding',
  ],
];

export const PHONE_SCREEN = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  hasTouch: true,
  isMobile: true,
};

export function launchChromium(moreArguments: string[] = []): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM ?? COMMANDS.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium was not found. Install it, or set CHROMIUM to its path.');
  return chromium.launch({
    executablePath,
    args: ['--disable-gpu', `--disable-features=${UNWANTED_FEATURES.join()}`, ...moreArguments],
  });
}

export interface ChromiumWebView extends WebViewHandle {
  tab: Promise<Page>;
  close: () => Promise<void>;
}

/** A tab of headless Chromium that behaves as the phone's WebView does. */
export function chromiumWebView(
  browser: Browser,
  { html, onMessage, onKilled }: Omit<WebViewProps, 'ref'>,
): ChromiumWebView {
  let isClosed = false;
  const reportUnlessClosed = (error: unknown): void => void (isClosed || console.error(error));

  // Playwright's own `evaluate` and bindings take several times as long over large messages.
  const opened = browser
    .newPage(PHONE_SCREEN)
    .then(async (tab) => ({ tab, session: await tab.context().newCDPSession(tab) }));
  const loaded = opened.then(async ({ tab, session }) => {
    tab.on('crash', onKilled);
    session.on('Runtime.bindingCalled', ({ name, payload }) => name === 'postToApp' && onMessage(payload));
    await session.send('Runtime.enable');
    await session.send('Runtime.addBinding', { name: 'postToApp' });
    await tab.addInitScript('window.ReactNativeWebView = { postMessage: (data) => postToApp(data) };');
    await tab.route(PAGE_URL, (route) => route.fulfill({ contentType: 'text/html', body: html }), {
      times: 1,
    });
    await tab.goto(PAGE_URL);
    return tab;
  });
  loaded.catch(reportUnlessClosed);

  return {
    tab: loaded,
    postMessage: (data) => {
      // In REPL mode V8 doesn't cache the script, so a message is let go of as Android's `postWebMessage` does it.
      const expression = `window.dispatchEvent(new MessageEvent('message', { data: ${JSON.stringify(data)} }))`;
      opened
        .then(({ session }) => session.send('Runtime.evaluate', { expression, replMode: true }))
        .catch(reportUnlessClosed);
    },
    requestFocus: () => void loaded.then((tab) => tab.bringToFront()).catch(reportUnlessClosed),
    close: () => {
      isClosed = true;
      return opened.then(({ tab }) => tab.close()).catch(reportUnlessClosed);
    },
  };
}
