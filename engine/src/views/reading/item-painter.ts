import type { WordLabels } from '@folio/contract/engine/word-labels';
import { attribute, parsePart } from '../../ooxml/xml';
import type { Bytes } from '../../page/context';
import type { Comments } from '../../word/comments';
import type { Story } from '../../word/document';
import type { Looks } from '../../word/look/looks';
import { cssText, scaled } from '../../word/look/css';
import { textOfInlines, type Item } from '../../word/model';
import { NoteMarks, noteMarksIn } from '../../word/note-marks';
import { readPicture, type Picture } from '../../word/picture';

export function span(className: string, label?: string): HTMLElement {
  const element = Object.assign(document.createElement('span'), { className });
  // A label is drawn by the style sheet, so that it is neither found nor copied with the text.
  if (label !== undefined) element.dataset.label = label;
  return element;
}

interface Extras {
  comments?: Comments;
  /** Gives a picture that is not yet in the file. */
  addedPicture?: (id: string) => Bytes | undefined;
}

/** Draws runs, and the things among them that are not plain text. */
export class ItemPainter {
  readonly notes: NoteMarks;

  constructor(
    readonly looks: Looks,
    readonly labels: WordLabels,
    private readonly extras: Extras = {},
  ) {
    this.notes = new NoteMarks(looks.word);
  }

  nameOf({ kind, pages }: Story): string {
    return pages ? `${this.labels[kind]} (${this.labels[pages]})` : this.labels[kind];
  }

  run(properties: string, text = ''): HTMLElement {
    const element = span('run');
    element.style.cssText = this.looks.runCss(properties);
    element.textContent = text;
    return element;
  }

  /** The element's text is the item's, so that offsets in a paragraph hold on the screen too. */
  item(item: Item, story: Story): HTMLElement {
    const { kind, text, shown = [] } = item;
    switch (kind) {
      case 'picture':
      case 'object':
        return this.picture(item, story);
      case 'field':
      case 'symbol': {
        const element = span(`item ${kind}`);
        const pieces = shown.length > 0 ? shown : [item];
        element.append(...pieces.map((piece) => this.run(piece.run?.properties ?? '', piece.text)));
        return element;
      }
      case 'footnote':
      case 'endnote':
      case 'noteNumber':
        return this.noteMark(item, story);
      case 'deletion':
        return span('item deletion', textOfInlines(shown));
      case 'comment':
        return this.comment(item);
      case 'pageBreak':
      case 'columnBreak':
        return Object.assign(span('item break', this.labels[kind]), { textContent: text });
      default:
        return this.chip(item);
    }
  }

  private chip({ kind, text }: Item): HTMLElement {
    return Object.assign(span('item chip', this.labels[kind]), { textContent: text });
  }

  private comment({ xml }: Item): HTMLElement {
    const { author, text = '' } = this.extras.comments?.get(attribute(parsePart(xml), 'id')) ?? {};
    const element = span('item comment', author ? `${this.labels.comment} · ${author}` : this.labels.comment);
    element.dataset.text = text;
    return element;
  }

  private noteMark({ xml }: Item, story: Story): HTMLElement {
    const [reference] = noteMarksIn(xml);
    const mark = this.notes.of(reference ?? story);
    const element = span('item note-mark', mark?.label ?? '');
    if (reference) element.dataset.note = `${reference.kind} ${reference.noteId}`;
    else if (mark) element.dataset.referenceAt = String(mark.offset);
    return element;
  }

  private picture(item: Item, { part }: Story): HTMLElement {
    const picture = readPicture(item.xml);
    const { office } = this.looks.word;
    const added = this.extras.addedPicture?.(picture.relationshipId ?? '');
    const partName = part.relationships.get(picture.relationshipId ?? '')?.target ?? '';
    const canBeShown = added ?? (office.has(partName) && !/\.[ew]m[fz]$/i.test(partName));
    if (!canBeShown || picture.width <= 0 || item.text !== '') return this.chip(item);

    const frame = span('item picture');
    frame.style.cssText = cssText({
      '--width': scaled(picture.width),
      'aspect-ratio': `${picture.width}/${picture.height}`,
    });
    showImage(frame, picture, added ?? office.readBytes(partName)).catch(() => {
      // A format that this WebView can't decode is still named.
      frame.removeAttribute('style');
      frame.replaceChildren(this.chip(item));
    });
    return frame;
  }
}

async function showImage(
  frame: HTMLElement,
  { crop, description }: Picture,
  bytes: Bytes | Promise<Bytes>,
): Promise<void> {
  const [across, down] = [1 - crop.left - crop.right, 1 - crop.top - crop.bottom];
  const percent = (share: number): string => `${100 * share}%`;
  const image = frame.appendChild(Object.assign(new Image(), { alt: description }));
  image.style.cssText = cssText({
    width: percent(1 / across),
    height: percent(1 / down),
    left: percent(-crop.left / across),
    top: percent(-crop.top / down),
  });
  const url = URL.createObjectURL(new Blob([await bytes]));
  try {
    await new Promise((onload, onerror) => Object.assign(image, { onload, onerror, src: url }));
  } finally {
    URL.revokeObjectURL(url);
  }
}
