import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking } from 'react-native';
import { getLocales, getTimeZone } from 'react-native-localize';
import type { Clipboard, Device } from '../services/device';

export const phoneDevice: Device = {
  locales: () => getLocales().map((locale) => locale.languageTag),
  timeZone: getTimeZone,
  randomUuid: randomUUID,
  async keepAwake(work) {
    const tag = randomUUID();
    // Android refuses both calls while the app has no activity, and the work must not fail for that.
    await Promise.allSettled([activateKeepAwakeAsync(tag)]);
    try {
      return await work();
    } finally {
      await Promise.allSettled([deactivateKeepAwake(tag)]);
    }
  },
  openSettings: () => Linking.openSettings(),
};

export const phoneClipboard: Clipboard = {
  read: () => getStringAsync(),
  write: async (text) => void (await setStringAsync(text)),
};
