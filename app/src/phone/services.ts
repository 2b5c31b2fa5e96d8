import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../services/services';
import { phoneClipboard, phoneDevice } from './device';
import { phoneDialogs } from './dialogs';
import { phoneEngineAssets } from './engine-assets';
import { phoneFiles } from './files';
import { phoneInbox } from './inbox';
import { sweepLeftovers } from './leftovers';
import { phoneOutbox } from './outbox';
import { PhoneWebView } from './PhoneWebView';
import { phoneTextRecognizer } from './text-recognizer';

export function phoneServices(): Services {
  sweepLeftovers();
  return {
    clipboard: phoneClipboard,
    device: phoneDevice,
    dialogs: phoneDialogs,
    engineAssets: phoneEngineAssets,
    files: phoneFiles(),
    inbox: phoneInbox,
    keyValues: AsyncStorage,
    outbox: phoneOutbox,
    textRecognizer: phoneTextRecognizer,
    WebView: PhoneWebView,
  };
}
