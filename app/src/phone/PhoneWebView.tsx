import { PAGE_URL } from '@folio/contract/engine/protocol';
import { useImperativeHandle, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../services/web-view';

/** An address outside the whitelist would skip our handler and open in the browser. */
const DECIDE_EVERY_ADDRESS_OURSELVES = ['*'];

export function PhoneWebView({ ref, html, onMessage, onKilled }: WebViewProps): ReactNode {
  const webView = useRef<WebView>(null);
  const hasLoaded = useRef(false);
  const source = useMemo(() => ({ html, baseUrl: PAGE_URL }), [html]);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (data) => webView.current?.postMessage(data),
      requestFocus: () => webView.current?.requestFocus(),
    }),
    [],
  );

  return (
    <WebView
      ref={webView}
      source={source}
      style={styles.webView}
      originWhitelist={DECIDE_EVERY_ADDRESS_OURSELVES}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL && !hasLoaded.current}
      onMessage={({ nativeEvent }) => {
        hasLoaded.current = true;
        onMessage(nativeEvent.data);
      }}
      onContentProcessDidTerminate={onKilled}
      onRenderProcessGone={onKilled}
      // Nothing of a document may reach the WebView's own storage or another window.
      incognito
      allowsLinkPreview={false}
      setSupportMultipleWindows={false}
      // The page scrolls, zooms and sizes its text itself.
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      automaticallyAdjustContentInsets={false}
      textZoom={100}
      hideKeyboardAccessoryView
      keyboardDisplayRequiresUserAction={false}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
