import type { Story } from '../../word/document';
import { isOn } from '../../word/format';
import { listPlacesIn } from '../../word/list-places';
import type { Looks } from '../../word/look/looks';
import { cellAttributes, tableCss } from '../../word/look/table-look';
import type { Visible } from '../../word/markers';
import {
  isEmpty,
  type Block,
  type Range,
  type Table,
  type WordParagraph,
  type Wrapper,
} from '../../word/model';
import { ListCounter } from '../../word/numbering';
import { readTextBoxes } from '../../word/read-blocks';
import { roleOf } from '../../word/roles';
import { span, type ItemPainter } from './item-painter';

/** About how high a stretch will be on the screen, going by the length of its XML. */
export function estimatedHeightPx({ start, end }: Range): number {
  return Math.ceil((end - start) / 8);
}

export function styleParagraph(looks: Looks, element: HTMLElement, properties: string): void {
  const { level } = roleOf(looks.word.styles, properties);
  element.style.cssText = looks.paragraphCss(properties);
  element.toggleAttribute('data-contextual', isOn(looks.paragraphFormat(properties).contextualSpacing));
  element.role = level ? 'heading' : null;
  element.ariaLevel = level ? String(level) : null;
}

/** A link never gets an `href`, so that no tap can make the page navigate. */
export function wrapperSpan(wrappers: readonly Wrapper[]): HTMLElement {
  const element = span(wrappers.map(({ kind }) => kind).join(' '));
  const target = wrappers.findLast(({ kind }) => kind === 'link')?.target;
  if (target) {
    element.dataset.target = target;
    element.role = 'link';
  }
  return element;
}

/** A table in a box that scrolls sideways. */
export function tableFrame(): { frame: HTMLElement; table: HTMLTableElement } {
  const frame = Object.assign(document.createElement('div'), { className: 'table' });
  return { frame, table: frame.appendChild(document.createElement('table')) };
}

/** Draws blocks of one stretch for reading. Its `p` elements come in the order of `paragraphsIn`. */
export class BlockPainter {
  private readonly counter = new ListCounter();

  constructor(
    private readonly items: ItemPainter,
    private readonly story: Story,
    stretch: Range,
  ) {
    for (const earlier of story.stretches.slice(0, story.stretches.indexOf(stretch)))
      this.counter.skip(listPlacesIn(items.looks.word.numbering, story, earlier));
  }

  draw(blocks: Block[], into: HTMLElement): void {
    for (const block of blocks) {
      if (block.type === 'paragraph') into.append(this.paragraph(block));
      else if (block.type === 'table') into.append(this.table(block));
      else into.append(span('item chip', this.items.labels.object));
    }
  }

  private paragraph({ properties, inlines }: WordParagraph): HTMLElement {
    const { looks } = this.items;
    const element = document.createElement('p');
    styleParagraph(looks, element, properties);
    const place = looks.word.numbering.countedPlaceOf(properties, isEmpty(inlines));
    if (place) element.dataset.label = this.counter.next(place);
    for (const inline of inlines) {
      if (inline.type === 'marker') continue;
      const holder = inline.wrappers.length > 0 ? element.appendChild(wrapperSpan(inline.wrappers)) : element;
      holder.append(this.inline(inline));
    }
    return element;
  }

  private inline(inline: Visible): HTMLElement {
    if (inline.type === 'text') return this.items.run(inline.run.properties, inline.text);
    if (inline.kind !== 'textBox') return this.items.item(inline, this.story);
    const element = span('text-box');
    element.style.cssText = this.items.looks.documentCss();
    for (const { blocks } of readTextBoxes(this.story.part, inline)) this.draw(blocks, element);
    return element;
  }

  private table(model: Table): HTMLElement {
    const { frame, table } = tableFrame();
    const attributes = cellAttributes(this.items.looks, model);
    table.style.cssText = tableCss(this.items.looks, model);
    for (const [rowIndex, { cells }] of model.rows.entries()) {
      const row = table.appendChild(document.createElement('tr'));
      for (const [index, { blocks }] of cells.entries()) {
        const cell = row.insertCell();
        for (const [name, value] of Object.entries(attributes[rowIndex]?.[index] ?? {}))
          cell.setAttribute(name, value);
        this.draw(blocks, cell);
      }
    }
    return frame;
  }
}
