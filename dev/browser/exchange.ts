import type { Inbox, IncomingFile, Outbox } from '@folio/app/src/services/exchange';
import type { FileStore } from '@folio/app/src/services/files';
import { withCode } from '@folio/contract/errors';
import { blobToBase64, incomingBlob } from '../stand-ins/blobs';

const blobAt = async (files: FileStore, path: string): Promise<Blob> =>
  (await fetch(await files.uriOf(path))).blob();

export function browserInbox(files: FileStore): Inbox {
  const incoming = (list: FileList | null | undefined): IncomingFile[] =>
    Array.from(list ?? [], (file) => incomingBlob(files, file.name, file));

  const pick = (accept: string, multiple: boolean): Promise<IncomingFile[]> =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept,
        multiple,
        hidden: true,
      });
      input.onchange = input.oncancel = () => {
        resolve(incoming(input.files));
        input.remove();
      };
      document.body.appendChild(input).click();
    });

  return {
    pickFiles: () => pick('', true),
    pickPhotos: ({ several }) => pick('image/*', several),
    // Dropping files on the window stands for the share sheet.
    listen: (receive) => {
      window.ondragover = (event) => event.preventDefault();
      window.ondrop = (event) => {
        event.preventDefault();
        void receive(incoming(event.dataTransfer?.files));
      };
      return () => (window.ondragover = window.ondrop = null);
    },
    // Only Safari decodes HEIC.
    convertToJpeg: async (from, to) => {
      const picture = await createImageBitmap(await blobAt(files, from)).catch((error: unknown) => {
        throw withCode(error, 'unknownFormat');
      });
      const canvas = new OffscreenCanvas(picture.width, picture.height);
      canvas.getContext('2d')?.drawImage(picture, 0, 0);
      await files.writeBase64(to, await blobToBase64(await canvas.convertToBlob({ type: 'image/jpeg' })), {
        append: false,
      });
    },
  };
}

export function browserOutbox(files: FileStore): Outbox {
  return {
    share: async ({ path, fileName }) =>
      Object.assign(document.createElement('a'), {
        href: await files.uriOf(path),
        download: fileName,
      }).click(),
    printPdf: async (path) => {
      open(URL.createObjectURL(new Blob([await blobAt(files, path)], { type: 'application/pdf' })));
    },
    openLink: (url) => Promise.resolve(void open(url, '_blank', 'noopener')),
  };
}
