import { withCode } from '@folio/contract/errors';
import { getDocumentAsync } from 'expo-document-picker';
import { moveAsync } from 'expo-file-system/legacy';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { Inbox } from '../services/exchange';
import { fileUri } from './files';
import { listenToOtherApps } from './from-other-apps';
import { incomingFile } from './incoming-file';

export const phoneInbox: Inbox = {
  async pickFiles() {
    // Without the picker's own copy, a file's size is known before any of it is copied.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
    return (assets ?? []).map(({ uri, name, size }) => incomingFile(uri, name, size ?? undefined));
  },

  async pickPhotos({ several }) {
    const { assets } = await launchImageLibraryAsync({
      allowsMultipleSelection: several,
      orderedSelection: true,
      quality: 1,
    });
    return (assets ?? []).map(({ uri, fileName, fileSize }) => incomingFile(uri, fileName ?? '', fileSize));
  },

  listen: listenToOtherApps,

  async convertToJpeg(from, to) {
    const image = await ImageManipulator.manipulate(fileUri(from))
      .renderAsync()
      .catch((error: unknown) => {
        throw withCode(error, 'fileCorrupt');
      });
    try {
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.92 });
      await moveAsync({ from: uri, to: fileUri(to) });
    } finally {
      image.release();
    }
  },
};
