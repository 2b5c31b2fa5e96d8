import { CHUNK_BYTES } from '@folio/contract/engine/protocol';
import { deflate } from './deflate';
import { Dict, indirect, isStream, latin1Bytes, Stream, type PdfValue } from './objects';
import type { Pdf, Protection } from './pdf';
import { objectSyntax } from './syntax';

/** Takes a file's bytes in order. The writer waits for what it returns. */
export type Sink = (bytes: Uint8Array) => unknown;

type IndirectObject = Dict | PdfValue[];

/** Where an object stands: at an offset in the file, or at an index in an object stream. */
type Place = { offset: number } | { pack: number; index: number };

const BUFFER_BYTES = 8 * CHUNK_BYTES;
const OBJECTS_PER_PACK = 500;
const SMALLEST_WORTH_COMPRESSING = 256;
const FIRST_VERSION_WITH_PACKS = '1.5';
const FIRST_VERSION_WITH_AES_256 = '1.7';
const PLACE_BYTES = 7;

/** Writes a PDF front to back, so that the file is never held whole. Small objects go into object streams. */
export class PdfWriter {
  private readonly numbers = new Map<IndirectObject, number>();
  private readonly unwritten: IndirectObject[] = [];
  private readonly places: Place[] = [];
  private readonly packed: { number: number; text: string }[] = [];
  private readonly buffered: Uint8Array[] = [];
  private sentBytes = 0;
  private sizeBytes = 0;

  constructor(
    private readonly sink: Sink,
    version: string,
    private readonly protection: Protection | undefined,
  ) {
    const needed = protection ? FIRST_VERSION_WITH_AES_256 : FIRST_VERSION_WITH_PACKS;
    this.put(`%PDF-${version > needed ? version : needed}\n%\xe2\xe3\xcf\xd3\n`);
  }

  /** Writes finished streams ahead of the rest, and lets go of their data. */
  async writeEarly(streams: Stream[]): Promise<void> {
    streams.forEach(this.numberOf);
    await this.writeReferenced();
    for (const stream of streams) stream.data = new Uint8Array();
  }

  /** Writes all that is left, and returns the file's size. */
  async finish({ catalog, pages, info, id }: Pdf): Promise<number> {
    const tree = indirect(new Dict({ Type: 'Pages', Count: pages.length, Kids: pages.map(indirect) }));
    for (const page of pages) page.set('Parent', tree);
    // The rights in Perms are signed for the old bytes. Acrobat locks a form in which they no longer match.
    const root = indirect(catalog).assign({ Type: 'Catalog', Pages: tree, Perms: undefined });
    this.numberOf(root);
    if (info) this.numberOf(indirect(info));
    // Acrobat can't find the catalog of an encrypted file in an object stream.
    await this.writeReferenced(root);
    await this.writePack();
    root.remove('Pages');
    for (const page of pages) page.remove('Parent');

    const revision = crypto.getRandomValues(new Uint8Array(16));
    const fileId = this.protection?.fileId ?? id ?? revision;
    await this.writeCrossReferences({ Root: root, Info: info, ID: [fileId, revision] });
    await this.flush();
    return this.sizeBytes;
  }

  private readonly numberOf = (object: IndirectObject): number => {
    const known = this.numbers.get(object);
    if (known) return known;
    this.unwritten.push(object);
    return this.assignNumber(object);
  };

  private assignNumber(object: IndirectObject): number {
    this.numbers.set(object, this.numbers.size + 1);
    return this.numbers.size;
  }

  /** The list grows while it is written, as objects name others. */
  private async writeReferenced(unpacked?: Dict): Promise<void> {
    for (const object of this.unwritten) {
      const number = this.numberOf(object);
      if (isStream(object)) await this.writeStream(number, object, this.protection);
      else if (object === unpacked) this.writePlain(number, this.syntaxOf(object, number, this.protection));
      else this.packed.push({ number, text: this.syntaxOf(object, number) });
      if (this.packed.length === OBJECTS_PER_PACK) await this.writePack();
      if (this.sizeBytes - this.sentBytes >= BUFFER_BYTES) await this.flush();
    }
    this.unwritten.length = 0;
  }

  private syntaxOf(object: IndirectObject, number: number, protection?: Protection): string {
    const encrypt = protection && ((bytes: Uint8Array) => protection.encryptString(bytes, number));
    return objectSyntax(object, { numberOf: this.numberOf, encrypt });
  }

  private writePlain(number: number, text: string): void {
    this.places[number] = { offset: this.sizeBytes };
    this.put(`${number} 0 obj\n${text}\nendobj\n`);
  }

  private async writeStream(number: number, stream: Stream, protection?: Protection): Promise<void> {
    const dictionary = stream.copy();
    const type = stream.name('Type');
    let { data } = stream;
    // Programs that know nothing of PDF look for metadata in the plain bytes.
    if (!stream.get('Filter') && type !== 'Metadata' && data.length >= SMALLEST_WORTH_COMPRESSING) {
      data = await deflate(data);
      dictionary.assign({ Filter: 'FlateDecode', DecodeParms: undefined });
    }
    data = protection?.encryptStream(data, number, type) ?? data;
    dictionary.set('Length', data.length);

    this.places[number] = { offset: this.sizeBytes };
    this.put(`${number} 0 obj\n${this.syntaxOf(dictionary, number, protection)}\nstream\n`);
    this.put(data);
    this.put('\nendstream\nendobj\n');
  }

  /** ISO 32000, 7.5.7. */
  private async writePack(): Promise<void> {
    const objects = this.packed.splice(0);
    if (objects.length === 0) return;
    let directory = '';
    let body = '';
    for (const { number, text } of objects) {
      directory += `${number} ${body.length} `;
      body += `${text}\n`;
    }
    const entries = { Type: 'ObjStm', N: objects.length, First: directory.length };
    const stream = new Stream(new TextEncoder().encode(directory + body), entries);
    const pack = this.assignNumber(stream);
    objects.forEach(({ number }, index) => (this.places[number] = { pack, index }));
    await this.writeStream(pack, stream, this.protection);
  }

  /** ISO 32000, 7.5.8. Neither this stream nor the description of the encryption is encrypted. */
  private async writeCrossReferences(trailer: Record<string, PdfValue | undefined>): Promise<void> {
    const encryption = this.protection && indirect(this.protection.dictionary.copy());
    if (encryption) this.writePlain(this.assignNumber(encryption), objectSyntax(encryption, {}));

    const size = this.numbers.size + 2;
    const rows = new DataView(new ArrayBuffer(size * PLACE_BYTES));
    const entries = { Type: 'XRef', Size: size, W: [1, 4, 2], ...trailer, Encrypt: encryption };
    const stream = new Stream(new Uint8Array(rows.buffer), entries);
    const number = this.assignNumber(stream);
    const offset = this.sizeBytes;
    this.places[number] = { offset };
    rows.setUint16(5, 0xffff);
    this.places.forEach((place, row) => {
      rows.setUint8(row * PLACE_BYTES, 'offset' in place ? 1 : 2);
      rows.setUint32(row * PLACE_BYTES + 1, 'offset' in place ? place.offset : place.pack);
      rows.setUint16(row * PLACE_BYTES + 5, 'offset' in place ? 0 : place.index);
    });
    await this.writeStream(number, stream);
    this.put(`startxref\n${offset}\n%%EOF\n`);
  }

  private put(content: string | Uint8Array): void {
    this.buffered.push(typeof content === 'string' ? latin1Bytes(content) : content);
    this.sizeBytes += content.length;
  }

  private async flush(): Promise<void> {
    const bytes = new Uint8Array(this.sizeBytes - this.sentBytes);
    let offset = 0;
    for (const part of this.buffered.splice(0)) {
      bytes.set(part, offset);
      offset += part.length;
    }
    this.sentBytes = this.sizeBytes;
    await this.sink(bytes);
  }
}
