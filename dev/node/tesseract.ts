import { tesseract, type Tesseract } from '../stand-ins/tesseract';
import { gatherStandInFiles } from './stand-in-files';

export function nodeTesseract(): Tesseract {
  return tesseract(() => ({ langPath: gatherStandInFiles() }));
}
