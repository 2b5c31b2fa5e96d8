import type { WebViewProps } from '@folio/app/src/services/web-view';
import { useEffect, useImperativeHandle, useRef, type ReactNode } from 'react';

export const FRAME_STYLE = { flex: 1, width: '100%', minHeight: 0, border: 0 };

export function IframeWebView({ ref, html, onMessage }: WebViewProps): ReactNode {
  const iframe = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (data) => iframe.current?.contentWindow?.postMessage(data),
      requestFocus: () => iframe.current?.contentWindow?.focus(),
    }),
    [],
  );

  useEffect(() => {
    const page = iframe.current?.contentWindow;
    if (!page) return;
    // Writing the document keeps its window, and so the bridge is there before the page's script runs.
    page.document.open();
    Object.assign(page, {
      ReactNativeWebView: { postMessage: (data: string) => queueMicrotask(() => onMessage(data)) },
    });
    page.document.write(html);
    page.document.close();
  }, [html, onMessage]);

  return <iframe ref={iframe} title="Document" style={FRAME_STYLE} />;
}
