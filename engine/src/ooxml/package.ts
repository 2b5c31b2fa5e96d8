import { FolioError } from '@folio/contract/errors';
import type { Bytes, ByteSource } from '../page/context';
import { parseRelationships, relationshipsPartOf, type Relationship } from './relationships';
import { attribute, childElements, parsePart } from './xml';
import { inflate, listEntries, writeZip, type EntryContent, type FileEntry, type NewContent } from './zip';

export const CONTENT_TYPES_PART = '[Content_Types].xml';

/** New content by part name. `null` removes the part. */
export type PartChanges = ReadonlyMap<string, NewContent | null>;

/** Part names ignore case (ECMA-376 part 2), and some writers store them with backslashes or unescaped spaces. */
function keyOf(partName: string): string {
  return partName.replaceAll('\\', '/').replaceAll('%20', ' ').replace(/^\//, '').toLowerCase();
}

/** The parts of a Word, Excel or PowerPoint file. A part is read only when it is asked for. */
export class OfficePackage {
  private constructor(private readonly entries: Map<string, FileEntry>) {}

  static async open(source: ByteSource): Promise<OfficePackage> {
    const entries = await listEntries(source);
    return new OfficePackage(new Map(entries.map((entry) => [keyOf(entry.filename), entry])));
  }

  has(partName: string): boolean {
    return this.entries.has(keyOf(partName));
  }

  async readBytes(partName: string): Promise<Bytes> {
    const entry = this.entries.get(keyOf(partName));
    if (!entry) throw new FolioError('fileCorrupt', `The part ${partName} is missing.`);
    return inflate(entry);
  }

  async readText(partName: string): Promise<string> {
    return new TextDecoder().decode(await this.readBytes(partName));
  }

  async relationships(partName: string): Promise<Relationship[]> {
    const listing = relationshipsPartOf(partName);
    return this.has(listing) ? parseRelationships(await this.readText(listing), partName) : [];
  }

  /** The name of the document, workbook or presentation part. */
  async mainPart(): Promise<string> {
    const main = (await this.relationships('')).find(({ kind }) => kind === 'officeDocument');
    if (!main) throw new FolioError('unknownFormat', 'The zip is not an Office file.');
    return main.target;
  }

  async contentTypeOf(partName: string): Promise<string | undefined> {
    const types = parsePart(await this.readText(CONTENT_TYPES_PART));
    const key = keyOf(partName);
    const declaration =
      childElements(types, 'Override').find((type) => keyOf(attribute(type, 'PartName') ?? '') === key) ??
      childElements(types, 'Default').find((type) => key.endsWith(keyOf(`.${attribute(type, 'Extension')}`)));
    return attribute(declaration, 'ContentType');
  }

  /** A new file with these changes. Every other entry is copied raw, in its place. */
  zipWith(changes: PartChanges): Promise<Bytes> {
    const parts = new Map<string, [string, EntryContent]>();
    for (const [key, entry] of this.entries) parts.set(key, [entry.filename, entry]);
    for (const [name, content] of changes) {
      const key = keyOf(name);
      if (content === null) parts.delete(key);
      else parts.set(key, [this.entries.get(key)?.filename ?? name, content]);
    }
    return writeZip(parts.values());
  }
}
