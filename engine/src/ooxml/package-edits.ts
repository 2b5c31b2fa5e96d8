import { sourceOf, type Bytes } from '../page/context';
import { CONTENT_TYPES_PART, OfficePackage } from './package';
import { relationshipsPartOf } from './relationships';
import { attribute, childElements, escapeXml, parsePart } from './xml';
import { writeZip, type NewContent } from './zip';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

const NO_RELATIONSHIPS =
  XML_DECLARATION + '<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships"/>';

const STRICT_BASE = 'http://purl.oclc.org/ooxml';

const NO_PARTS =
  XML_DECLARATION +
  '<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types">' +
  '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>' +
  '<Default Extension="xml" ContentType="application/xml"/></Types>';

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

/** A relationship, by the part that has it and its id there. */
interface Link {
  from: string;
  id: string;
}

/** Collects changes to a package, and keeps its relationships and content types in step with them. */
export class PackageEdits {
  private readonly parts = new Map<string, NewContent | null>();
  private readonly contentTypes: string[] = [];
  private readonly cutLinks: Link[] = [];
  private readonly links: (Link & { kind: string; targetAttributes: string })[] = [];

  constructor(private readonly office: OfficePackage) {}

  /** For a file that starts with no parts. */
  static async ofNewPackage(): Promise<PackageEdits> {
    return new PackageEdits(
      await OfficePackage.open(sourceOf(await writeZip([[CONTENT_TYPES_PART, NO_PARTS]]))),
    );
  }

  /** Gives a part new content. `null` removes it. */
  setPart(name: string, content: NewContent | null): void {
    this.parts.set(name, content);
  }

  addPart(name: string, content: string | Uint8Array, contentType: string): void {
    this.parts.set(name, content);
    this.contentTypes.push(`PartName="/${escapeXml(name)}" ContentType="${escapeXml(contentType)}"`);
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

  /** Removes a relationship, and with it every part that nothing else leads to. */
  unrelate(from: string, id: string): void {
    this.cutLinks.push({ from, id });
  }

  /** The new file. Entries that nothing changed are copied raw. Call it once. */
  async zip(): Promise<Bytes> {
    await this.removeCutLinks();
    if (this.contentTypes.length > 0) await this.addRows(CONTENT_TYPES_PART, 'Override', this.contentTypes);
    for (const from of new Set(this.links.map((link) => link.from))) {
      const isStrict = (await this.currentText(relationshipsPartOf(''))).includes(STRICT_BASE);
      const types = namespaceOf('officeDocument', 'relationships', isStrict);
      const rows = this.links
        .filter((link) => link.from === from)
        .map(({ id, kind, targetAttributes }) => `Id="${id}" Type="${types}/${kind}" ${targetAttributes}`);
      await this.addRows(relationshipsPartOf(from), 'Relationship', rows);
    }
    return this.office.zipWith(this.parts);
  }

  private async removeCutLinks(): Promise<void> {
    if (this.cutLinks.length === 0) return;
    for (const { from, id } of this.cutLinks) await this.removeRow(relationshipsPartOf(from), 'Id', id);
    const stillReached = await reachedParts(this.office, this.cutLinks);
    for (const part of await reachedParts(this.office, [])) {
      if (stillReached.has(part)) continue;
      this.parts.set(part, null).set(relationshipsPartOf(part), null);
      await this.removeRow(CONTENT_TYPES_PART, 'PartName', `/${part}`);
    }
  }

  private async addRows(listing: string, element: string, rows: string[]): Promise<void> {
    this.parts.set(listing, withRows(await this.currentText(listing), element, rows));
  }

  private async removeRow(listing: string, key: string, value: string): Promise<void> {
    const source = await this.currentText(listing);
    const row = childElements(parsePart(source)).find(
      (one) => attribute(one, key)?.toLowerCase() === value.toLowerCase(),
    );
    if (row) this.parts.set(listing, source.slice(0, row.start) + source.slice(row.end));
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

/** The names, in lower case, of the parts that relationships lead to from the package's root. */
async function reachedParts(office: OfficePackage, cut: Link[]): Promise<Set<string>> {
  const reached = new Set(['']);
  for (const part of reached) {
    for (const { id, target, isExternal } of await office.relationships(part)) {
      const isCut = cut.some((link) => link.id === id && link.from.toLowerCase() === part);
      if (!isExternal && !isCut) reached.add(target.toLowerCase());
    }
  }
  return reached;
}
