import { linesOf } from '../../text/lines';
import type { Piece, ReadingSource } from './source';

const PIECE_LENGTH = 4000;
const LONGEST_PIECE = 20_000;
const HEIGHT_PX_PER_CHARACTER = 0.7;

export function textSource(text: string): ReadingSource {
  const pieces: Piece[] = [];
  for (let start = 0; start < text.length;) {
    const end = endOfPiece(text, start);
    pieces.push(pieceOf(text.slice(start, end)));
    start = end;
  }
  return { pieces, pageCount: 1, placeOfPage: () => ({ piece: 0, paragraph: 0 }) };
}

/** After a line, or in an endless line after a word, or else between two characters. */
function endOfPiece(text: string, start: number): number {
  const spare = text.slice(start + PIECE_LENGTH, start + LONGEST_PIECE);
  const isLast = start + LONGEST_PIECE >= text.length;
  const cut =
    /\n|\r(?=[^\n])/.exec(spare) ?? (isLast ? null : (/ /.exec(spare) ?? /[^\ud800-\udbff]/.exec(spare)));
  return cut ? start + PIECE_LENGTH + cut.index + 1 : text.length;
}

function pieceOf(text: string): Piece {
  return {
    estimatedHeightPx: text.length * HEIGHT_PX_PER_CHARACTER,
    endsMidParagraph: !text.endsWith('\n') && !text.endsWith('\r'),
    paragraphs: () => linesOf(text).map((line) => ({ text: line.text, page: 1 })),
    draw: (into) => {
      for (const line of linesOf(text)) into.appendChild(document.createElement('p')).textContent = line.text;
    },
  };
}
