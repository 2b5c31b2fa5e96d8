import { findFigures } from '../numbers/figures';

export interface Range {
  start: number;
  end: number;
}

/** After a long line and before a small letter, a line break was only typed to wrap the sentence. */
const LINE_BREAK = /(?<![^\n]{24}[^\n.!?:;])\n|\n(?!\p{Ll}{2})/u;
/** Tabs, wide gaps, the dots of a table of contents, lines to write on, bullets and tick boxes. */
const GAP = /\t| {3,}|(?:[._…] ?){4,}|_{2,}|[-=*]{3,}|[|•▪●☐☑☒□\p{Co}]/u;
const DIVIDER = new RegExp(`${LINE_BREAK.source}|${GAP.source}`, 'gu');

const LIST_MARKER =
  /\(?(?:\d{1,3}|[a-zA-Z]|[ivx]{1,4}|[IVX]{1,4})[.)]\s|\d+(?:\.\d{1,2})+\.?\s(?=\p{Lu}\p{Ll})|[-–—*·>#]+\s/u;
const LEAD = new RegExp(`^[\\s\ufffc]*(?:${LIST_MARKER.source})?[\\s:]*`, 'u');

const SENTENCE_END = /[.!?]["'”“’»)]*\ufffc*\s+(?=["'„“‘«(¿¡]?[\p{Lu}\p{Lo}])|[。！？]/gu;
/** Initials, as in "U.S." and "z. B.", and short forms that stand before a name or a noun. */
const ABBREVIATION =
  /(?<![\p{L}\d'’])(?:\p{L}|mrs?|ms|dr|prof|st|jr|sen|rep|gov|gen|lt|sgt|rev|no|nr|art|abs|sec|fig|abb|vs|cf|approx|incl|excl|co|inc|ltd|corp|ca|bzw|ggf|inkl|zzgl|gem|vgl|evtl|sog|hr|fr|mme|sra?)\.\s+$/iu;
/** As in "am 5. März". */
const ORDINAL = /(?<![\d.,])\d{1,2}\.\s+$/;

/** The stretches of a paragraph that read as running text. All between them stays as it is. */
export function passagesIn(text: string): Range[] {
  const passages: Range[] = [];
  let start = 0;
  for (const divider of text.matchAll(DIVIDER)) {
    passages.push({ start, end: divider.index });
    start = divider.index + divider[0].length;
  }
  return [...passages, { start, end: text.length }].flatMap((range) => wordingIn(text, range));
}

export function sentencesIn(text: string, language: string): Range[] {
  return passagesIn(text).flatMap((passage) => {
    const sentences: Range[] = [];
    let { start } = passage;
    for (const stop of text.slice(passage.start, passage.end).matchAll(SENTENCE_END)) {
      const end = passage.start + stop.index + stop[0].length;
      const lastWords = text.slice(Math.max(start, end - 16), end);
      if (ABBREVIATION.test(lastWords) || (language !== 'en' && ORDINAL.test(lastWords))) continue;
      sentences.push({ start, end });
      start = end;
    }
    return [...sentences, { start, end: passage.end }].flatMap((range) => wordingIn(text, range));
  });
}

/** The range without a list's marker and the blanks around it, or nothing if it has no words. */
function wordingIn(text: string, { start, end }: Range): Range[] {
  const first = start + (LEAD.exec(text.slice(start, end))?.[0].length ?? 0);
  let last = end;
  while (last > first && /[\s\ufffc]/.test(text.charAt(last - 1))) last--;
  return hasWords(text.slice(first, last)) ? [{ start: first, end: last }] : [];
}

/** Single letters and short codes like "ID" are no words. */
function hasWords(text: string): boolean {
  const figures = findFigures(text);
  return Array.from(text.matchAll(/\p{L}\p{Ll}+|\p{Lu}{4,}|\p{Lo}+/gu)).some(
    ({ index }) => !figures.some(({ start, end }) => index >= start && index < end),
  );
}
