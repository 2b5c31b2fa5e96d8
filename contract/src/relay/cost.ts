import type { AiFeature } from './ai-requests';
import { isBlank, paragraphsIn } from './chunks';
import { visibleLength } from './markup';
import type { Meter } from './tiers';

export const CHARS_PER_PAGE = 1800;

export const METER_OF: Record<AiFeature, Meter> = {
  translate: 'aiTranslatePages',
  slides: 'slides',
  diagram: 'diagram',
  polish: 'polishParagraphs',
  check: 'check',
};

export interface TextSize {
  paragraphs: number;
  characters: number;
}

/** Measures a chunk's text. Blank lines, line breaks between paragraphs and tags are free. */
export function sizeOf(text: string, hasMarkup: boolean): TextSize {
  const paragraphs = paragraphsIn(text).filter((paragraph) => !isBlank(paragraph));
  const joined = paragraphs.join('');
  return { paragraphs: paragraphs.length, characters: hasMarkup ? visibleLength(joined) : joined.length };
}

/** What a job with chunks of these sizes uses of its meter. The app and the relay both count with this. */
export function unitsOf(feature: AiFeature, chunks: TextSize[]): number {
  const total = (measure: keyof TextSize): number => chunks.reduce((sum, size) => sum + size[measure], 0);
  if (feature === 'translate') return Math.max(1, Math.ceil(total('characters') / CHARS_PER_PAGE));
  if (feature === 'polish') return total('paragraphs');
  return 1;
}
