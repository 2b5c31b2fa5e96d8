import * as v from 'valibot';
import { glossaryEntrySchema, MAX_GLOSSARY_TERMS, type GlossaryEntry } from './ai-requests';

/** A term's first translation stands, and the result is always a glossary that the relay takes. */
export function extendGlossary(glossary: GlossaryEntry[], found: GlossaryEntry[]): GlossaryEntry[] {
  const entries = [...glossary, ...found.filter((entry) => v.is(glossaryEntrySchema, entry))];
  return entries
    .filter((entry, index) => index === entries.findIndex(({ term }) => term === entry.term))
    .slice(0, MAX_GLOSSARY_TERMS);
}
