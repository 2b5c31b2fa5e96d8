import type { OutputFolder, WrittenDocument } from '@folio/contract/engine/files';
import type { Paragraph, Replacement } from '@folio/contract/engine/paragraphs';

/** A document as its text, whatever its format. Search, translation, Polish and Final check use only this. */
export interface ParagraphDocument {
  /** In reading order. A paragraph's place in this list is its `location.paragraph`. */
  paragraphs: Paragraph[];
  /** Writes a copy in which only these paragraphs differ, under the same password as its source. */
  writeCopy: (replacements: Replacement[], out: OutputFolder) => Promise<WrittenDocument>;
}
