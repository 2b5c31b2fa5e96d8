import { attribute, child, childElements, descendant, type XmlElement } from '../ooxml/xml';
import { cascade, isTrue, parseFormat, readFormat, type Format } from './format';

type PropertiesName = 'pPr' | 'rPr' | 'tblPr' | 'tcPr';

export interface Style {
  id: string;
  /** Built-in styles have English names, whatever Word's language: "heading 1". */
  name: string;
  type: string;
  isDefault: boolean;
  /** Its own settings, such as `basedOn`, `next` and `qFormat`. */
  settings: Format;
  element: XmlElement;
}

/** A document's styles, with what they inherit. */
export class Styles {
  readonly all: Style[];
  private readonly byId: Map<string, Style>;
  private readonly resolved = new Map<string, Format>();

  constructor(private readonly root: XmlElement | undefined) {
    this.all = childElements(root, 'style').map((element) => {
      const id = attribute(element, 'styleId') ?? '';
      const settings = readFormat(element);
      const type = attribute(element, 'type') ?? 'paragraph';
      return {
        id,
        name: settings.name?.val ?? id,
        type,
        isDefault: isTrue(attribute(element, 'default')),
        settings,
        element,
      };
    });
    this.byId = new Map(this.all.map((style) => [style.id, style]));
  }

  defaults(name: 'pPr' | 'rPr'): Format {
    return readFormat(descendant(child(child(this.root, 'docDefaults'), `${name}Default`), name));
  }

  /** The style of this id, or else the default one of its type. */
  find(type: 'paragraph' | 'table', id: string | undefined): Style | undefined {
    return this.byId.get(id ?? '') ?? this.all.find((style) => style.isDefault && style.type === type);
  }

  ofParagraph(properties: string): Style | undefined {
    return this.find('paragraph', parseFormat(properties).pStyle?.val);
  }

  /** A style and those that it is based on, nearest first. */
  lineage(id: string | undefined): Style[] {
    const lineage: Style[] = [];
    let style = this.byId.get(id ?? '');
    while (style && !lineage.includes(style)) {
      lineage.push(style);
      style = this.byId.get(style.settings.basedOn?.val ?? '');
    }
    return lineage;
  }

  /** What a style sets or inherits, without the document's defaults. A table style's `region` is like "firstRow". */
  format(id: string | undefined, name: PropertiesName, region?: string): Format {
    const key = `${name} ${region} ${id}`;
    let format = this.resolved.get(key);
    if (!format) {
      const holders = this.lineage(id).map(({ element }) =>
        region
          ? childElements(element, 'tblStylePr').find((part) => attribute(part, 'type') === region)
          : element,
      );
      format = cascade(...holders.reverse().map((holder) => readFormat(child(holder, name))));
      this.resolved.set(key, format);
    }
    return format;
  }
}
