import type { IncomingFile } from '@folio/app/src/services/exchange';
import type { FileStore } from '@folio/app/src/services/files';

export function blobToBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error ?? new Error('The blob could not be read.'));
    reader.readAsDataURL(blob);
  });
}

const STEP_BYTES = 6 * 1024 * 1024;

export function incomingBlob(files: FileStore, name: string, blob: Blob): IncomingFile {
  return {
    name,
    sizeBytes: blob.size,
    copyTo: async (path) => {
      for (let offset = 0; offset === 0 || offset < blob.size; offset += STEP_BYTES) {
        const part = blob.slice(offset, Math.min(blob.size, offset + STEP_BYTES));
        await files.writeBase64(path, await blobToBase64(part), { append: offset > 0 });
      }
    },
  };
}
