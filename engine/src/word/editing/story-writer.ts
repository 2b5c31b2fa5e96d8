import type { Node } from 'prosemirror-model';
import { applySplices } from '../../ooxml/xml';
import { paragraphXml } from '../build/elements';
import type { Part } from '../excerpt';
import { withMarkers, type Visible } from '../markers';
import type { Inline, Marker, Range, Wrapped, Wrapper } from '../model';
import { withProperties } from '../properties';
import { readStretch, readTextBoxes, type TextBox } from '../read-blocks';
import { splitLead, wrapAsRead, wrapEdited, writeParagraph, writeWrapped } from '../write';
import {
  foldedOf,
  frameOf,
  itemOf,
  keptOf,
  paragraphOf,
  runOf,
  textBoxOf,
  types,
  wrappersOf,
  type StretchId,
} from './schema';

/** What the editor's nodes refer to without holding it. */
export interface References {
  rangeOf: (id: StretchId) => Range;
  /** Gives a new link its XML. */
  savedWrapper: (wrapper: Wrapper) => Wrapper;
  /** Gives a new picture its relationship. */
  savedItem: (xml: string) => string;
}

interface WrittenBlock extends Wrapped {
  node: Node;
  /** The settings of the section that ends with this paragraph. */
  section?: string;
}

/** Writes a story's nodes as XML. What was not changed comes out as it was read, character for character. */
export class StoryWriter {
  private readonly wrap = wrapEdited();
  private readonly textBoxes: Node[] = [];

  constructor(
    private readonly part: Part,
    private readonly story: Node,
    private readonly references: References,
  ) {
    story.descendants((node) => {
      if (node.type === types.textBox) this.textBoxes.push(node);
      return !node.isTextblock;
    });
  }

  write(): string {
    return this.content(this.story);
  }

  private content(parent: Node): string {
    return writeWrapped(
      writtenBlocksOf(parent),
      (blocks) => blocks.map((block) => this.block(block)).join(''),
      this.wrap,
    );
  }

  private block({ node, section }: WrittenBlock): string {
    switch (node.type) {
      case types.paragraph:
        return this.paragraph(node, section);
      case types.locked:
        return keptOf(node).xml;
      case types.folded:
        return this.sourceOf(this.references.rangeOf(foldedOf(node)));
      default: {
        const { open, propertiesElement, grid = '', close } = frameOf(node);
        return open + propertiesElement + grid + this.content(node) + close;
      }
    }
  }

  private paragraph(node: Node, section: string | undefined): string {
    const { source, open, markers, properties: own } = paragraphOf(node);
    const properties = section ? withProperties('pPr', own, { sectPr: section }) : own;
    const visible = node.children.map((inline) => this.inline(inline));
    const { lead, content } = splitLead(
      withMarkers(
        visible,
        markers.filter(({ marker }) => !this.isDeletedDrawing(marker)),
      ),
    );

    const asRead = writeParagraph({ open, properties, inlines: content }, wrapAsRead);
    if (source && isSameXml(asRead, this.rewritten(source)))
      return lead + this.withTextBoxes(source, content);
    const inlines = content.map((inline) => {
      if (inline.type !== 'marker' || inline.drawingStart === undefined) return inline;
      return {
        ...inline,
        xml: this.withTextBoxes(
          { start: inline.drawingStart, end: inline.drawingStart + inline.xml.length },
          [inline],
        ),
      };
    });
    return lead + writeParagraph({ open, properties, inlines }, this.wrap);
  }

  /** How a paragraph of the file would be written if nothing in it was changed. */
  private rewritten(source: Range): string {
    const [original] = readStretch(this.part, source);
    return original?.type === 'paragraph' ? writeParagraph(original, wrapAsRead) : '';
  }

  private inline(node: Node): Visible {
    const wrappers = wrappersOf(node.marks).map(this.references.savedWrapper);
    if (node.type !== types.item)
      return { type: 'text', text: node.textContent, run: runOf(node.marks), wrappers };
    return { ...itemOf(node), xml: this.references.savedItem(itemOf(node).xml), wrappers };
  }

  /** A drawing's text boxes as they were read, each with its node unless that has been deleted. */
  private textBoxesOf({ drawingStart: start, xml }: Marker): (TextBox & { node?: Node })[] {
    if (start === undefined) return [];
    const nodes = this.textBoxes.filter((node) => textBoxOf(node).drawingStart === start);
    return readTextBoxes(this.part, { xml, start }).map((box, index) => ({
      ...box,
      node: nodes.find((node) => textBoxOf(node).index === index),
    }));
  }

  private isDeletedDrawing(marker: Marker): boolean {
    const boxes = this.textBoxesOf(marker);
    return boxes.length > 0 && boxes.every(({ node }) => !node);
  }

  /** A range of the source, with the present text in the boxes that hang on `inlines`. */
  private withTextBoxes(whole: Range, inlines: Inline[]): string {
    const boxes = inlines.flatMap((inline) => (inline.type === 'marker' ? this.textBoxesOf(inline) : []));
    const splices = boxes.flatMap(({ range, twin, node }) => {
      const text = node ? this.content(node) : paragraphXml();
      if (text === this.sourceOf(range)) return [];
      return (twin ? [range, twin.range] : [range]).map(({ start, end }) => ({
        start: start - whole.start,
        end: end - whole.start,
        text,
      }));
    });
    return applySplices(this.sourceOf(whole), splices);
  }

  private sourceOf({ start, end }: Range): string {
    return this.part.source.slice(start, end);
  }
}

/** Line breaks and indents between properties mean nothing. In text, a line break is never written as one. */
function isSameXml(a: string, b: string): boolean {
  const compact = (xml: string): string => xml.replace(/>\s*\n\s*</g, '><');
  return a === b || compact(a) === compact(b);
}

function writtenBlocksOf(parent: Node): WrittenBlock[] {
  const blocks: WrittenBlock[] = [];
  for (const node of parent.children) {
    if (node.type === types.textBox) continue;
    const { xml, wrappers = [] } = keptOf(node);
    const last = blocks.at(-1);
    if (node.type !== types.sectionBreak) blocks.push({ node, wrappers });
    else if (last?.node.isTextblock && !last.section) last.section = xml;
    else blocks.push({ node: types.paragraph.create(), wrappers, section: xml });
  }
  return blocks;
}
