import type { Bytes } from '../page/context';
import { CONTENT_TYPES_PART, type OfficePackage } from './package';
import { relationshipsPartOf } from './relationships';
import { escapeXml, parsePart } from './xml';

const NO_RELATIONSHIPS =
  '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n' +
  '<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships"/>';

const STRICT_BASE = 'http://purl.oclc.org/ooxml';

/** The address of a namespace, like that of ("drawingml", "main"), as Strict or Transitional files spell it. */
export function namespaceOf(area: string, name: string, isStrict: boolean): string {
  return isStrict
    ? `${STRICT_BASE}/${area}/${name}`
    : `http://schemas.openxmlformats.org/${area}/2006/${name}`;
}

/** A number for an id that must be unique in a file. Office draws its own at random too. */
export function freshId(): number {
  return 2 ** 24 + Math.floor(Math.random() * 2 ** 30);
}

/** Collects changes to a package, and keeps its relationships and content types in step with them. */
export class PackageEdits {
  private readonly parts = new Map<string, string | Uint8Array | null>();
  private readonly contentTypes: string[] = [];
  private readonly links: { from: string; id: string; kind: string; targetAttributes: string }[] = [];

  constructor(private readonly office: OfficePackage) {}

  /** Gives a part new content. `null` removes it. */
  setPart(name: string, content: string | Uint8Array | null): void {
    this.parts.set(name, content);
  }

  addPart(name: string, content: string | Uint8Array, contentType: string): void {
    this.parts.set(name, content);
    this.contentTypes.push(`PartName="/${escapeXml(name)}" ContentType="${contentType}"`);
  }

  /** Relates one part to another and returns the new id. `kind` is the type's last word, like "image". */
  relate(from: string, kind: string, toPart: string): string {
    const folder = from.slice(0, from.lastIndexOf('/') + 1);
    const target = toPart.startsWith(folder) ? toPart.slice(folder.length) : `/${toPart}`;
    return this.link(from, kind, `Target="${escapeXml(target)}"`);
  }

  /** Relates a part to a web or mail address and returns the new id. */
  relateToAddress(from: string, url: string): string {
    return this.link(from, 'hyperlink', `Target="${escapeXml(url)}" TargetMode="External"`);
  }

  /** The new file. Entries that nothing changed are copied raw. */
  async zip(): Promise<Bytes> {
    const changes = new Map(this.parts);
    const append = async (part: string, element: string, rows: string[]): Promise<void> => {
      changes.set(part, withRows(await this.currentText(part), element, rows));
    };

    if (this.contentTypes.length > 0) await append(CONTENT_TYPES_PART, 'Override', this.contentTypes);
    for (const from of new Set(this.links.map((link) => link.from))) {
      const isStrict = (await this.office.readText(relationshipsPartOf(''))).includes(STRICT_BASE);
      const types = namespaceOf('officeDocument', 'relationships', isStrict);
      const rows = this.links
        .filter((link) => link.from === from)
        .map(({ id, kind, targetAttributes }) => `Id="${id}" Type="${types}/${kind}" ${targetAttributes}`);
      await append(relationshipsPartOf(from), 'Relationship', rows);
    }
    return this.office.zipWith(changes);
  }

  private link(from: string, kind: string, targetAttributes: string): string {
    const id = `rId${freshId()}`;
    this.links.push({ from, id, kind, targetAttributes });
    return id;
  }

  private async currentText(listing: string): Promise<string> {
    const changed = this.parts.get(listing);
    if (typeof changed === 'string') return changed;
    return this.office.has(listing) ? this.office.readText(listing) : NO_RELATIONSHIPS;
  }
}

/** Adds empty elements with these attributes at the end of a listing. */
function withRows(listing: string, element: string, rows: string[]): string {
  const { name, end } = parsePart(listing);
  const prefix = name.slice(0, name.indexOf(':') + 1);
  const added = rows.map((row) => `<${prefix}${element} ${row}/>`).join('');
  const whole = listing.slice(0, end);
  const opened = whole.endsWith('/>') ? `${whole.slice(0, -2)}>` : whole.slice(0, whole.lastIndexOf('<'));
  return `${opened}${added}</${name}>`;
}
