import { recognizeText } from '@folio/contract/engine/recognition';
import { withCode } from '@folio/contract/errors';
import type { TextRecognizer } from '../services/text-recognizer';
import { answer, type Answer } from './calls';

/** Lets an engine have the text of a picture recognised. */
export function answerRecognition({ textRecognizer }: { textRecognizer: TextRecognizer }): Answer {
  return answer(recognizeText, async ({ jpeg }) => {
    try {
      return await textRecognizer.recognize(jpeg);
    } catch (error) {
      throw withCode(error, 'recognitionFailed');
    }
  });
}
