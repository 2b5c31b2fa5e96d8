import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState, Linking } from 'react-native';
import type { Inbox } from '../services/exchange';
import { createQueue } from '../storage/queue';
import { fileFromOtherApp, isFileFromOtherApp } from './incoming-file';

/** The library's "resolved" payloads would fetch shared web addresses and copy files of any size. */
const sharedUris = (): string[] => getSharedPayloads().map((payload) => payload.value);

export const listenToOtherApps: Inbox['listen'] = (receive) => {
  const inTurn = createQueue();

  async function hand(uris: string[]): Promise<void> {
    const files = await Promise.all(uris.filter(isFileFromOtherApp).map(fileFromOtherApp));
    if (files.length > 0) await receive(files);
  }

  async function takeShared(): Promise<void> {
    const uris = sharedUris();
    if (uris.length === 0) return;
    try {
      await hand(uris);
    } finally {
      // A share that came during the import has taken this one's place, and is still waiting for its turn.
      if (sharedUris().join() === uris.join()) clearSharedPayloads();
    }
  }

  /** "Open with" arrives as an address. The share sheet wakes the app with one, or merely brings it to the front. */
  function look(url: string | null): void {
    void inTurn(async () => {
      if (url) await hand([url]);
      await takeShared();
    });
  }

  void Linking.getInitialURL().then(look);
  const subscriptions = [
    Linking.addEventListener('url', ({ url }) => look(url)),
    AppState.addEventListener('change', (state) => state === 'active' && look(null)),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
};
