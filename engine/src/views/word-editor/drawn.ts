import { DOMParser, type Attrs, type Mark, type Node, type TagParseRule } from 'prosemirror-model';
import { schema } from '../../word/editing/schema';

/**
 * Phones split and join paragraphs in the page themselves, by copying its elements, and ProseMirror reads the
 * result. Each element carries a number, so that a copy is read back as the same run, link or locked item.
 */
export class Drawn {
  private readonly attributes: Attrs[] = [];
  private readonly numbers = new WeakMap<Attrs, number>();

  readonly parser = new DOMParser(schema, [
    ...Object.keys(schema.marks).map((name) => ({ ...this.ruleFor(name), mark: name })),
    ...['paragraph', 'item'].map((name) => ({ ...this.ruleFor(name), node: name })),
    { tag: 'p', node: 'paragraph' },
    { tag: 'br', node: 'lineBreak' },
  ]);

  tag(element: HTMLElement, { type, attrs }: Node | Mark): HTMLElement {
    const number = this.numbers.get(attrs) ?? this.attributes.push(attrs) - 1;
    this.numbers.set(attrs, number);
    Object.assign(element.dataset, { type: type.name, drawn: String(number) });
    return element;
  }

  private ruleFor(name: string): TagParseRule {
    return {
      tag: `[data-type=${name}]`,
      getAttrs: ({ dataset }) => this.attributes[Number(dataset.drawn)] ?? false,
    };
  }
}
