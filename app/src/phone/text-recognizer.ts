import { recognizeText } from 'expo-mlkit-ocr';
import type { TextRecognizer } from '../services/text-recognizer';

/** Apple's Vision on iOS, with the languages that our patch sets, and the bundled ML Kit on Android. */
export const phoneTextRecognizer: TextRecognizer = {
  async recognize(jpeg) {
    // Our patch lets the module take a data URI.
    const { blocks } = await recognizeText(`data:image/jpeg;base64,${jpeg}`);
    return blocks
      .flatMap((block) => block.lines)
      .map((line) => ({
        words: line.elements
          // Android gives an empty object where ML Kit has no box for a word.
          .filter(({ boundingBox }) => boundingBox.width > 0)
          .map(({ text, boundingBox }) => ({ text, box: boundingBox })),
      }));
  },
};
