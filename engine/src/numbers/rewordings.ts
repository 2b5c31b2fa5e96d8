import type { Rewording } from '@folio/contract/engine/check';
import { languageOf } from '../translate/detect-language';
import { keepsNumbers } from './compare';
import { vocabularyOf } from './vocabulary';

/** Our users mix these into a document of any language. */
const USUAL_LANGUAGES = ['en', 'de'];

/** For each rewording, whether it drops, adds or changes a number. */
export async function changeNumbers(rewordings: Rewording[]): Promise<boolean[]> {
  const detected = languageOf(rewordings.map(({ original }) => original));
  const languages = new Set(detected ? [detected, ...USUAL_LANGUAGES] : USUAL_LANGUAGES);
  const vocabularies = await Promise.all(Array.from(languages, vocabularyOf));
  return rewordings.map(({ original, proposed }) =>
    vocabularies.some((vocabulary) => {
      const [before, after] = [
        { text: original, vocabulary },
        { text: proposed, vocabulary },
      ];
      return !keepsNumbers(before, after) || !keepsNumbers(after, before);
    }),
  );
}
