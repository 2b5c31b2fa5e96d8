import AsyncStorage from '@react-native-async-storage/async-storage';
import { relayBilling } from '../billing/provider';
import { secureRelayUrl } from '../services/network';
import type { Services } from '../services/services';
import { phoneCamera } from './camera';
import { phoneClipboard, phoneDevice } from './device';
import { phoneDeviceLock } from './device-lock';
import { phoneDialogs } from './dialogs';
import { phoneDownloadRange } from './download';
import { phoneEngineAssets } from './engine-assets';
import { phoneFiles } from './files';
import { phoneFolders } from './folders';
import { phoneInbox } from './inbox';
import { sweepLeftovers } from './leftovers';
import { phoneNetwork } from './network';
import { phoneNotifications } from './notifications';
import { phoneOutbox } from './outbox';
import { PhoneWebView } from './PhoneWebView';
import { phoneSecrets } from './secrets';
import { openPhoneDatabase } from './sql';
import { phoneTextRecognizer } from './text-recognizer';

/** Expo writes this variable into the bundle when it is built. */
declare const process: { env: { EXPO_PUBLIC_RELAY_URL?: string } };

export function phoneServices(): Services {
  sweepLeftovers();
  return {
    billing: relayBilling,
    camera: phoneCamera,
    clipboard: phoneClipboard,
    device: phoneDevice,
    deviceLock: phoneDeviceLock,
    dialogs: phoneDialogs,
    downloadRange: phoneDownloadRange,
    engineAssets: phoneEngineAssets,
    files: phoneFiles(),
    folders: phoneFolders,
    inbox: phoneInbox,
    keyValues: AsyncStorage,
    network: phoneNetwork(secureRelayUrl(process.env.EXPO_PUBLIC_RELAY_URL)),
    notifications: phoneNotifications(),
    openDatabase: openPhoneDatabase,
    outbox: phoneOutbox,
    secrets: phoneSecrets,
    textRecognizer: phoneTextRecognizer,
    WebView: PhoneWebView,
  };
}
