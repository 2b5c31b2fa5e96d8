import { SOURCE_LANGUAGES, THREE_LETTER_CODES, type SourceLanguage } from '@folio/contract/text/languages';
import { francAll } from 'franc';

const PARAGRAPHS_TO_READ = 200;

/** A few words fit many languages almost equally well. Our users' usual ones then get the benefit of the doubt. */
const FEW_WORDS_CHARS = 300;
const USUAL_CODES = ['eng', 'deu'];
const ALMOST_AS_LIKELY = 0.85;

export function languageOf(paragraphs: string[]): SourceLanguage | undefined {
  // franc reads only the beginning of a text, and long paragraphs tell more than a letterhead.
  const text = paragraphs
    .map((paragraph) => paragraph.replace(/\P{L}+/gu, ' '))
    .sort((a, b) => b.length - a.length)
    .slice(0, PARAGRAPHS_TO_READ)
    .join(' ')
    .trim();
  const ranked = francAll(text, { only: Object.values(THREE_LETTER_CODES) });
  const usual = ranked.find(([code, score]) => USUAL_CODES.includes(code) && score >= ALMOST_AS_LIKELY);
  const [code] = (text.length < FEW_WORDS_CHARS ? usual : undefined) ?? ranked[0] ?? [];
  return SOURCE_LANGUAGES.find((language) => THREE_LETTER_CODES[language] === code);
}
