import { recognizeText } from '@folio/contract/engine/recognition';
import { FolioError, withCode } from '@folio/contract/errors';
import type { FileStore } from '../services/files';
import type { TextRecognizer } from '../services/text-recognizer';
import { mayWrite } from './access';
import { answer, type Answer } from './calls';

interface RecognitionServices {
  textRecognizer: TextRecognizer;
  files: Pick<FileStore, 'remove'>;
}

/** Lets an engine have the text of a picture recognised. */
export function answerRecognition({ textRecognizer, files }: RecognitionServices): Answer {
  return answer(recognizeText, async ({ path }, grants) => {
    if (!mayWrite(grants, path)) throw new FolioError('accessDenied', `${path} is not this call's output.`);
    try {
      return await textRecognizer.recognize(path);
    } catch (error) {
      throw withCode(error, 'recognitionFailed');
    } finally {
      // The picture is not encrypted, even if it shows a page of a protected file.
      await files.remove(path);
    }
  });
}
