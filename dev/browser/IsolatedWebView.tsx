import type { WebViewProps } from '@folio/app/src/services/web-view';
import { useEffect, useImperativeHandle, useRef, type ComponentType } from 'react';
import { FRAME_STYLE } from './IframeWebView';

/**
 * An iframe on another site, which the browser gives a process of its own, as a phone does a WebView. The
 * page at `hostUrl` must write the frame's name as its content, and post the engine's messages to its parent.
 */
export function isolatedWebView(hostUrl: string): ComponentType<WebViewProps> {
  return function IsolatedWebView({ ref, html, onMessage }) {
    const iframe = useRef<HTMLIFrameElement>(null);

    useImperativeHandle(
      ref,
      () => ({
        postMessage: (data) => iframe.current?.contentWindow?.postMessage(data, hostUrl),
        requestFocus: () => iframe.current?.contentWindow?.focus(),
      }),
      [],
    );

    useEffect(() => {
      const receive = ({ source, data }: MessageEvent<string>): void => {
        if (source === iframe.current?.contentWindow) onMessage(data);
      };
      window.addEventListener('message', receive);
      return () => window.removeEventListener('message', receive);
    }, [onMessage]);

    return <iframe ref={iframe} title="Document" src={hostUrl} name={html} style={FRAME_STYLE} />;
  };
}
