import {
  seal,
  TOKEN_PLACEHOLDER,
  unseal,
  type AppMessage,
  type PageMessage,
} from '@folio/contract/engine/protocol';
import { createRouter } from './router';

declare const ReactNativeWebView: { postMessage: (data: string) => void };

/** The app writes the token of this mount over the placeholder. */
const token = TOKEN_PLACEHOLDER;

function send(message: PageMessage): void {
  ReactNativeWebView.postMessage(seal(token, message));
}

/** pdf.js needs Chrome 125, the first with CSS `round()`. iOS has no WebAssembly in Lockdown Mode. */
function canRunEngines(): boolean {
  return (
    typeof WebAssembly === 'object' && 'withResolvers' in Promise && CSS.supports('width', 'round(1px, 1px)')
  );
}

function listen(): void {
  const route = createRouter(send);
  const onMessage = (event: Event): void => {
    const message = unseal<AppMessage>(token, (event as MessageEvent).data);
    if (message) route(message);
  };
  // Capturing also sees messages on `document`, where react-native-webview sends them on Android unless patched.
  window.addEventListener('message', onMessage, { capture: true });
}

if (canRunEngines()) {
  listen();
  send({ type: 'ready' });
} else {
  send({ type: 'unsupported' });
}
