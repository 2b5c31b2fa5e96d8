import { MAX_GLOSSARY_TERMS } from '@folio/contract/relay/ai-requests';
import { TAG } from '@folio/contract/relay/markup';

/** Up to four words in quotation marks, the first with a capital: the "Supplier", im Folgenden „Auftraggeber“. */
const QUOTED_TERM = /["„“«»‘]\s?(\p{Lu}[\p{L}-]{1,34}(?: [\p{L}-]{1,14}){0,3})\s?["“”«»’]/gu;

/** The terms that a contract defines. The first chunk is told of them all, so that it settles their translations. */
export function definedTermsIn(text: string): string[] {
  const plain = text.replace(TAG, '').replaceAll('&quot;', '"');
  const terms = [...plain.matchAll(QUOTED_TERM)].flatMap(([, term]) => term ?? []);
  return [...new Set(terms)].slice(0, MAX_GLOSSARY_TERMS);
}
