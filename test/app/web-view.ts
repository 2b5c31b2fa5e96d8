import type { WebViewProps } from '@folio/app/src/services/web-view';
import { chromiumWebView, type ChromiumWebView } from '@folio/dev/node/chromium';
import type { Browser } from 'playwright-core';
import { useEffect, useImperativeHandle, useState } from 'react';

export type MountedWebView = ChromiumWebView & { kill: () => void };

/** A WebView component whose page runs in Chromium. `mounted` holds those that are on the screen. */
export function chromiumWebViewComponent(browser: Browser, mounted: Set<MountedWebView>) {
  return function WebView({ ref, ...props }: WebViewProps) {
    const [webView] = useState(() => ({ ...chromiumWebView(browser, props), kill: props.onKilled }));
    useImperativeHandle(ref, () => webView, [webView]);
    useEffect(() => {
      mounted.add(webView);
      return () => {
        mounted.delete(webView);
        void webView.close();
      };
    }, [webView]);
    return null;
  };
}
