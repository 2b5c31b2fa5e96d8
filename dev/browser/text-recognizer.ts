import type { FileStore } from '@folio/app/src/services/files';
import type { TextRecognizer } from '@folio/app/src/services/text-recognizer';
import { tesseract } from '../stand-ins/tesseract';

export function browserTextRecognizer(files: FileStore): TextRecognizer {
  return tesseract(() => ({
    langPath: '/stand-ins',
    workerPath: '/stand-ins/worker.min.js',
    corePath: '/stand-ins/tesseract-core-simd-lstm.wasm.js',
  })).recognizer(files.uriOf);
}
