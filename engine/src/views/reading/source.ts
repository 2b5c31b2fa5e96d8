export interface ReadParagraph {
  text: string;
  /** From 1. */
  page: number;
}

/** A few screens of a document. Only pieces near the screen are drawn. */
export interface Piece {
  estimatedHeightPx: number;
  /** Draws a `p` for each of its paragraphs, holding just that paragraph's text. */
  draw: (into: HTMLElement) => void;
  paragraphs: () => ReadParagraph[];
  /** Its last paragraph goes on in the next piece. */
  endsMidParagraph?: boolean;
}

/** A paragraph, counted from 0 within its piece. */
export interface Place {
  piece: number;
  paragraph: number;
}

/** A document as the reading view needs it. */
export interface ReadingSource {
  pieces: Piece[];
  pageCount: number;
  placeOfPage: (page: number) => Place;
  /** Where a tapped link or note mark leads within the document, going by its element's data. */
  placeOfTarget?: (data: DOMStringMap) => Place | undefined;
}
