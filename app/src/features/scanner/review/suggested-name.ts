import type { RecognizedLine } from '@folio/contract/engine/recognition';

const MAX_HEADING_LENGTH = 50;

/** A line whose letters are at least this large, as a share of the largest, is a heading too. */
const AS_LARGE = 0.85;

/** The first line in the page's largest print, if any line reads like words. */
export function firstHeading(lines: RecognizedLine[]): string | undefined {
  const candidates = lines.map(measure).filter(({ text }) => readsLikeWords(text));
  const largest = Math.max(...candidates.map(({ letterWidth }) => letterWidth));
  const [first] = candidates
    .filter(({ letterWidth }) => letterWidth >= AS_LARGE * largest)
    .sort((a, b) => a.top - b.top);
  return first && shortened(first.text);
}

/** A word's height depends on its letters, so the size of print is told by their width. */
function measure({ words }: RecognizedLine): { text: string; letterWidth: number; top: number } {
  const width = words.reduce((sum, { box }) => sum + box.width, 0);
  const letters = words.reduce((sum, { text }) => sum + text.length, 0);
  return {
    text: words.map(({ text }) => text).join(' '),
    letterWidth: width / letters,
    top: words[0]?.box.y ?? 0,
  };
}

function readsLikeWords(text: string): boolean {
  return /\p{L}{4}/u.test(text) && text.replace(/\P{L}/gu, '').length > text.length / 3;
}

function shortened(text: string): string {
  const lastSpace = text.lastIndexOf(' ', MAX_HEADING_LENGTH);
  const end = text.length > MAX_HEADING_LENGTH && lastSpace > 0 ? lastSpace : MAX_HEADING_LENGTH;
  return text.slice(0, end).replace(/[\s,.:;–-]+$/, '');
}
