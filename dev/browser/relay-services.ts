import type { Services } from '@folio/app/src/services/services';
import { devRelayUrl, withAirplaneMode } from '../app/dev-network';
import { fakeBilling } from '../stand-ins/fake-billing';
import { listedNotifications } from '../stand-ins/notifications';

/** A journey names its own relay in the preview's address, as `?relay=http://127.0.0.1:1234`. */
export function browserRelayServices(): Pick<Services, 'billing' | 'network' | 'notifications' | 'secrets'> {
  return {
    billing: fakeBilling,
    network: withAirplaneMode({
      relayUrl: new URLSearchParams(location.search).get('relay') ?? devRelayUrl(location.hostname),
      fetch: (url, request) => fetch(url, request),
      isOnline: () => Promise.resolve(navigator.onLine),
    }),
    notifications: listedNotifications(() => true),
    secrets: {
      read: (key) => Promise.resolve(localStorage.getItem(key)),
      write: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
      async sha256(text) {
        const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
        return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
      },
    },
  };
}
