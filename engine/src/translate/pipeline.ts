import { OBJECT, textOf, type Paragraph, type Replacement } from '@folio/contract/engine/paragraphs';
import type { MarkedUpText, ParagraphPair } from '@folio/contract/engine/translate';
import type { LanguagePair } from '@folio/contract/text/languages';
import { vocabularyOf } from '../numbers/vocabulary';
import { isFaithful } from './faithful';
import { markUp } from './markup';
import type { Protection } from './protect';
import { passagesIn, sentencesIn, type Range } from './sentences';
import { joined, sliced, spansOf, styled, styledTextOf, type StyledText } from './styled-text';

export interface Translator {
  /** A pack takes single sentences and may be asked again. A language model takes whole passages, once. */
  kind: 'pack' | 'languageModel';
  /** Takes and gives the markup of `relay/markup.ts`. It reports its progress from 0 to 1. */
  translate: (texts: string[], report: (share: number) => void) => Promise<string[]>;
}

/** The ways in which a sentence is tried, until its figures come back unchanged. */
const ATTEMPTS: Record<Translator['kind'], Protection[]> = {
  pack: ['lookalikes', 'numbers', 'codes'],
  languageModel: ['tags'],
};

interface Sentence extends Range {
  source: StyledText;
  translation?: StyledText;
}

interface CutParagraph {
  paragraph: Paragraph;
  whole: StyledText;
  sentences: Sentence[];
}

export async function translateParagraphs(
  paragraphs: Paragraph[],
  translator: Translator,
  languages: LanguagePair,
  report: (share: number) => void,
): Promise<{ replacements: Replacement[]; pairs: ParagraphPair[] }> {
  const cut = cutUp(paragraphs, (text) =>
    translator.kind === 'pack' ? sentencesIn(text, languages.source) : passagesIn(text),
  );
  const [from, into] = await Promise.all([vocabularyOf(languages.source), vocabularyOf(languages.target)]);
  const mayGoOut = (source: StyledText, translation: StyledText): boolean =>
    isFaithful({ text: source.text, vocabulary: from }, { text: translation.text, vocabulary: into });

  let waiting = cut.flatMap(({ sentences }) => sentences);
  for (const [attempt, protection] of ATTEMPTS[translator.kind].entries()) {
    if (waiting.length === 0) break;
    const marked = waiting.map((sentence) => ({
      sentence,
      ...markUp(sentence.source, protection, languages.source),
    }));
    const texts = [...new Set(marked.map(({ markup }) => markup))];
    const results = await translator.translate(texts, (share) => report(attempt === 0 ? share : 1));
    const translations = new Map(texts.map((text, index) => [text, results[index]]));
    for (const { sentence, markup, restore } of marked) {
      const restored = restore(translations.get(markup) ?? '');
      if (restored && mayGoOut(sentence.source, restored)) sentence.translation = restored;
    }
    waiting = waiting.filter(({ translation }) => !translation);
  }
  const finished = cut.map(putTogether);
  return {
    replacements: finished.map(({ replacement }) => replacement),
    pairs: finished.map(({ pair }) => pair),
  };
}

/** The very texts that `translateParagraphs` gives a language model, before repeats are left out. */
export function markupForLanguageModel(paragraphs: Paragraph[]): MarkedUpText[] {
  return cutUp(paragraphs, passagesIn).flatMap(({ paragraph, sentences }) =>
    sentences.map(({ source }) => ({ page: paragraph.location.page, markup: markUp(source, 'tags').markup })),
  );
}

function cutUp(paragraphs: Paragraph[], rangesIn: (text: string) => Range[]): CutParagraph[] {
  return paragraphs.flatMap((paragraph) => {
    const whole = styledTextOf(paragraph.spans);
    const sentences = rangesIn(whole.text).map((range) => ({
      ...range,
      source: sliced(whole, range.start, range.end),
    }));
    return sentences.length > 0 ? { paragraph, whole, sentences } : [];
  });
}

function putTogether({ paragraph, whole, sentences }: CutParagraph): {
  replacement: Replacement;
  pair: ParagraphPair;
} {
  const parts = sentences.flatMap(({ start, source, translation }, index) => [
    sliced(whole, sentences[index - 1]?.end ?? 0, start),
    withSpaceAfterStop(source, translation, index < sentences.length - 1),
  ]);
  const translated = joined([...parts, sliced(whole, sentences.at(-1)?.end ?? 0)]);
  return {
    replacement: { paragraph: paragraph.location.paragraph, spans: spansOf(translated) },
    pair: {
      page: paragraph.location.page,
      source: readable(whole),
      translation: readable(translated),
      untranslated: sentences.filter(({ translation }) => !translation).map(({ source }) => readable(source)),
    },
  };
}

/** Chinese and Japanese have no space between sentences, and their translations need one. */
function withSpaceAfterStop(
  source: StyledText,
  translation: StyledText | undefined,
  isFollowed: boolean,
): StyledText {
  const stop = source.origins.at(-1);
  if (!translation) return source;
  return stop && isFollowed && /[。！？]$/.test(source.text)
    ? joined([translation, styled(' ', stop)])
    : translation;
}

function readable(text: StyledText): string {
  return textOf({ spans: spansOf(text) })
    .replaceAll(OBJECT, '')
    .trim();
}
