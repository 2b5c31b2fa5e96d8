import { escapeXml } from '../../ooxml/xml';
import type { Story } from '../../word/document';
import { textOfInlines, type Range } from '../../word/model';
import { readStretch } from '../../word/read-blocks';
import { firstWordsOf, type SavedPages } from '../../word/saved-pages';
import { paragraphsIn } from '../../word/walk';
import { addBox } from '../surface';
import { BlockPainter, estimatedHeightPx } from './block-painter';
import type { ItemPainter } from './item-painter';
import type { Piece, Place, ReadingSource, ReadParagraph } from './source';

class WordPiece implements Piece {
  readonly estimatedHeightPx: number;
  private listed?: (ReadParagraph & { end: number })[];

  constructor(
    private readonly items: ItemPainter,
    private readonly pages: SavedPages,
    readonly story: Story,
    readonly stretch: Range,
  ) {
    this.estimatedHeightPx = estimatedHeightPx(stretch);
  }

  draw(into: HTMLElement): void {
    const { items, story, stretch } = this;
    if (story.kind !== 'body' && stretch === story.stretches[0])
      addBox(into, 'side-text').dataset.label = items.nameOf(story);
    new BlockPainter(items, story, stretch).draw(readStretch(story.part, stretch), into);
    // Word saves up to six headers and footers for a section, most of them empty.
    into.classList.toggle('blank', story.kind !== 'body' && !into.querySelector('.run, .item'));
  }

  paragraphs(): (ReadParagraph & { end: number })[] {
    const { part, kind } = this.story;
    return (this.listed ??= Array.from(
      paragraphsIn(part, readStretch(part, this.stretch)),
      ({ paragraph }) => {
        const offset = kind === 'body' ? firstWordsOf(part.source, paragraph) : Infinity;
        return {
          text: textOfInlines(paragraph.inlines),
          page: this.pages.pageAt(offset),
          end: paragraph.end,
        };
      },
    ));
  }
}

export function wordSource(items: ItemPainter, pages: SavedPages): ReadingSource {
  const { stories, body } = items.looks.word;
  const pieces = stories.flatMap((story) =>
    story.stretches.map((stretch) => new WordPiece(items, pages, story, stretch)),
  );

  function placeInBody(offset: number): Place {
    const piece = Math.max(
      0,
      body.stretches.findLastIndex(({ start }) => start <= offset),
    );
    return {
      piece,
      paragraph: Math.max(0, pieces[piece]?.paragraphs().findIndex(({ end }) => end > offset) ?? 0),
    };
  }

  return {
    pieces,
    pageCount: pages.count,
    placeOfPage: (page) => {
      // The paragraph that holds a page's break may itself begin on the page before.
      const { piece } = placeInBody(pages.startOf(page));
      const paragraph = pieces[piece]?.paragraphs().findIndex((one) => one.page >= page) ?? 0;
      return paragraph >= 0
        ? { piece, paragraph }
        : { piece: Math.min(piece + 1, pieces.length - 1), paragraph: 0 };
    },
    placeOfTarget: ({ note, referenceAt, target = '' }) => {
      if (referenceAt) return placeInBody(Number(referenceAt));
      if (note) {
        const piece = pieces.findIndex(({ story }) => `${story.kind} ${story.noteId}` === note);
        return piece < 0 ? undefined : { piece, paragraph: 0 };
      }
      const bookmark = body.part.source.indexOf(`:name="${escapeXml(target.slice(1))}"`);
      return bookmark < 0 && target !== '#_top' ? undefined : placeInBody(bookmark);
    },
  };
}
