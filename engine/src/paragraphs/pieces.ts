import type { Span } from '@folio/contract/engine/paragraphs';

/** A run of a paragraph in its own format. Pieces with the same `look` look alike; one without is locked. */
export interface Piece<Source> {
  source: Source;
  text: string;
  look: string | undefined;
}

/** The first piece in each look, and each locked piece. A span's `style` is a place in this list. */
function stylesOf<Source>(
  pieces: Piece<Source>[],
): Map<string | Piece<Source>, { style: number; piece: Piece<Source> }> {
  const styles = new Map<string | Piece<Source>, { style: number; piece: Piece<Source> }>();
  for (const piece of pieces) {
    if (!styles.has(piece.look ?? piece)) styles.set(piece.look ?? piece, { style: styles.size, piece });
  }
  return styles;
}

export function toSpans<Source>(pieces: Piece<Source>[]): Span[] {
  const styles = stylesOf(pieces);
  const spans: Span[] = [];
  for (const piece of pieces) {
    const { text, look } = piece;
    const style = styles.get(look ?? piece)?.style ?? 0;
    const last = spans.at(-1);
    if (last?.style === style) last.text += text;
    else spans.push(look === undefined ? { text, style, locked: true } : { text, style });
  }
  return spans;
}

/** Pairs new text with the pieces whose look it takes. Each locked piece comes exactly once, whatever `spans` say. */
export function fillSpans<Source>(
  pieces: Piece<Source>[],
  spans: Span[],
): { source?: Source; text: string }[] {
  const styles = Array.from(stylesOf(pieces).values(), ({ piece }) => piece);
  const unplaced = new Set(pieces.filter(({ look }) => look === undefined));
  const firstText = pieces.find(({ look }) => look !== undefined);
  const filled = spans.flatMap(({ text, style, locked }) => {
    const piece = styles[style];
    if (locked) return piece && unplaced.delete(piece) ? [piece] : [];
    return text === '' ? [] : [{ source: (piece?.look === undefined ? firstText : piece)?.source, text }];
  });
  return [...filled, ...unplaced];
}

export function isSameText(a: Span[], b: Span[]): boolean {
  return (
    a.length === b.length &&
    a.every(({ text, style }, index) => text === b[index]?.text && style === b[index].style)
  );
}
