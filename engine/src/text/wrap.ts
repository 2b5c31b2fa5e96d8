const TAB_COLUMNS = 8;
const WIDE = /[\u1100-\u115f\u2e80-\ua4cf\uac00-\ud7a3\uf900-\ufaff\uff00-\uff60]|\p{Emoji_Presentation}/gu;
const WITHOUT_WIDTH = /[\p{M}\p{Cf}]/gu;

/** How many places of a typewriter's line the text takes. */
export function columnsOf(text: string): number {
  if (/^[ -~]*$/.test(text)) return text.length;
  return text.replace(WITHOUT_WIDTH, '').replace(WIDE, '  ').length;
}

function expandTabs(line: string): string {
  const parts = line.split('\t');
  const padded = (part: string): string => part + ' '.repeat(TAB_COLUMNS - (columnsOf(part) % TAB_COLUMNS));
  return parts.map((part, index) => (index < parts.length - 1 ? padded(part) : part)).join('');
}

/** Breaks a line between words, and within a word that is longer than a whole line. */
export function wrapLine(line: string, columns: number): string[] {
  const wrapped: string[] = [];
  let [current, used] = ['', 0];
  for (const [word] of expandTabs(line).matchAll(/[^ ]+ ?| /g)) {
    for (const part of columnsOf(word.trimEnd()) > columns ? word : [word]) {
      if (used + columnsOf(part.trimEnd()) > columns && part !== ' ') {
        wrapped.push(current.trimEnd());
        [current, used] = ['', 0];
      }
      current += part;
      used += columnsOf(part);
    }
  }
  return [...wrapped, current.trimEnd()];
}
