import type { TextRecognizer } from '@folio/app/src/services/text-recognizer';
import { tesseract } from '../stand-ins/tesseract';

export function browserTextRecognizer(): TextRecognizer {
  return tesseract(() => ({
    langPath: '/stand-ins',
    workerPath: '/stand-ins/worker.min.js',
    corePath: '/stand-ins/tesseract-core-simd-lstm.wasm.js',
  }));
}
