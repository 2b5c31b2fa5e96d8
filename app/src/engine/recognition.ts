import { recognizeText } from '@folio/contract/engine/recognition';
import { withCode } from '@folio/contract/errors';
import type { TextRecognizer } from '../services/text-recognizer';
import { answer, type Answer } from './calls';

/** Lets an engine have the text of a picture recognised. */
export function answerRecognition(recognizer: TextRecognizer): Answer {
  return answer(recognizeText, ({ path }) =>
    recognizer.recognize(path).catch((error: unknown) => {
      throw withCode(error, 'recognitionFailed');
    }),
  );
}
