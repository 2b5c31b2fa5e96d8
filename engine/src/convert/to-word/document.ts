import type { WrittenDocument } from '@folio/contract/engine/files';
import { writeOffice } from '../../ooxml/office-file';
import type { PackageEdits } from '../../ooxml/package-edits';
import type { CallContext } from '../../page/context';
import { drawingXml, relationshipAttribute } from '../../word/build/elements';
import { newDocument, partXml, WORD_CONTENT_TYPE } from '../../word/build/new-document';
import { addPicture } from '../../word/build/pictures';
import { paragraphsIn, type Flow, type Paragraph, type Section } from '../flow/model';
import type { Task } from '../task';
import { blocksXml, EMPTY_LINE, paragraphXml, type Surroundings } from './blocks';
import { listsOf } from './lists';
import { twips, w } from './markup';
import { stylesOf, stylesXml, type Styles } from './styles';

export async function writeWord(
  context: CallContext,
  flow: Flow,
  { file, out, locale }: Task,
): Promise<WrittenDocument> {
  const paragraphs = flow.flatMap(({ blocks }) => paragraphsIn(blocks));
  const [styles, lists] = [stylesOf(paragraphs), listsOf(paragraphs)];
  const zip = await newDocument(
    locale,
    (edits, mainPart) => new BodyWriter(edits, mainPart, flow, styles, lists).write(),
    stylesXml(styles),
  );
  return writeOffice(context, out, { zip, extension: 'docx', password: file.password });
}

class BodyWriter {
  private partCount = 0;

  constructor(
    private readonly edits: PackageEdits,
    private readonly mainPart: string,
    private readonly flow: Flow,
    private readonly styles: Styles,
    private readonly lists: ReturnType<typeof listsOf>,
  ) {}

  write(): string {
    if (this.lists.xml) this.addPart('numbering', this.lists.xml, 'word/numbering.xml', 'numbering');
    return this.flow.map((section, index) => this.sectionXml(section, index)).join('');
  }

  private addPart(kind: string, content: string, part: string, root: string): string {
    this.edits.addPart(part, partXml(root, content), `${WORD_CONTENT_TYPE}.${kind}+xml`);
    return this.edits.relate(this.mainPart, kind, part);
  }

  private surroundingsOf(part: string): Surroundings {
    return {
      styles: this.styles,
      listIds: this.lists.ids,
      linkTo: (url) => this.edits.relateToAddress(part, url),
      drawing: (picture) => drawingXml({ ...picture, relationshipId: addPicture(this.edits, part, picture) }),
    };
  }

  /** A section's properties stand in its last paragraph, and the last section's after all. */
  private sectionXml(section: Section, index: number): string {
    const around = this.surroundingsOf(this.mainPart);
    const last = section.blocks.at(-1);
    const [blocks, closing] =
      last?.kind === 'paragraph' ? [section.blocks.slice(0, -1), last] : [section.blocks, EMPTY_LINE];
    const inherited = this.flow[index - 1];
    const references = (['header', 'footer'] as const).map((kind) =>
      this.referenceTo(kind, section[kind], inherited?.[kind]),
    );
    const properties = w('sectPr', {}, ...references, pageSetupXml(section));
    const end =
      index < this.flow.length - 1
        ? paragraphXml(closing, around, properties)
        : paragraphXml(closing, around) + properties;
    return blocksXml(blocks, around) + end;
  }

  /** A section that names no header has the one before it. */
  private referenceTo(
    kind: 'header' | 'footer',
    paragraphs: Paragraph[],
    inherited: Paragraph[] = [],
  ): string {
    if (paragraphs === inherited || paragraphs.length + inherited.length === 0) return '';
    const part = `word/${kind}${++this.partCount}.xml`;
    const content = blocksXml(paragraphs.length > 0 ? paragraphs : [EMPTY_LINE], this.surroundingsOf(part));
    const id = this.addPart(kind, content, part, kind === 'header' ? 'hdr' : 'ftr');
    return `<w:${kind}Reference w:type="default" ${relationshipAttribute('id', id, false)}/>`;
  }
}

function pageSetupXml({ size, margins, columns, isContinuous, firstPageNumber }: Section): string {
  const marginsInTwips = Object.fromEntries(
    Object.entries(margins).map(([side, points]) => [side, twips(points)]),
  );
  return [
    w('type', { val: isContinuous ? 'continuous' : 'nextPage' }),
    w('pgSz', {
      w: twips(size.width),
      h: twips(size.height),
      orient: size.width > size.height ? 'landscape' : undefined,
    }),
    w('pgMar', { ...marginsInTwips, gutter: 0 }),
    firstPageNumber === undefined ? '' : w('pgNumType', { start: firstPageNumber }),
    columns ? w('cols', { num: columns.count, space: twips(columns.gap) }) : '',
  ].join('');
}
