import { formatOf, isExtension } from '@folio/contract/formats';
import * as v from 'valibot';
import type { KeyValueStore } from '../services/key-values';
import { parseStored, type Storage } from '../storage/storage';
import { DOCUMENTS_FOLDER, documentSchema, folderOf, type Document } from './document';

const FORMAT_VERSION = 1;
const KEY_PREFIX = 'document:';
const RECORD_FILE = 'record.json';

const recordSchema = v.object({ version: v.literal(FORMAT_VERSION), document: documentSchema });

const keyOf = (id: string): string => KEY_PREFIX + id;
const recordOf = (document: Document): v.InferOutput<typeof recordSchema> => ({
  version: FORMAT_VERSION,
  document,
});

/**
 * Where Documents are written down. The record beside each file is the truth. The index holds the same
 * records, one key each, only to be quick: wherever it lacks one, the record is read and put back.
 */
export class Records {
  constructor(
    private readonly storage: Storage,
    private readonly index: KeyValueStore,
  ) {}

  /** Newest first. */
  async ids(): Promise<string[]> {
    return (await this.storage.files.list(DOCUMENTS_FOLDER)).sort().reverse();
  }

  async read(ids: string[]): Promise<Document[]> {
    const indexed = new Map(await this.tryIndex(() => this.index.multiGet(ids.map(keyOf))));
    const documents: Document[] = [];
    for (const id of ids) {
      const document =
        parseStored(recordSchema, indexed.get(keyOf(id)) ?? null)?.document ?? (await this.recover(id));
      if (document) documents.push(document);
    }
    return documents;
  }

  /** Turns a folder that holds the Document's whole file into the Document, in one step. */
  async create(document: Document, finishedFolder: string): Promise<void> {
    const { files } = this.storage;
    await files.writeText(`${finishedFolder}/${RECORD_FILE}`, JSON.stringify(recordOf(document)));
    await files.makeFolder(DOCUMENTS_FOLDER);
    await files.move(finishedFolder, folderOf(document));
    await this.putInIndex(document);
  }

  async update(document: Document): Promise<void> {
    // The key goes first, so that the index is never older than the record.
    await this.storage.noticingFullDisk(() => this.index.removeItem(keyOf(document.id)));
    await this.storage.writeJson(`${folderOf(document)}/${RECORD_FILE}`, recordOf(document));
    await this.putInIndex(document);
  }

  async delete(document: Document): Promise<void> {
    await this.tryIndex(() => this.index.removeItem(keyOf(document.id)));
    await this.storage.removeFolder(folderOf(document));
  }

  private async recover(id: string): Promise<Document | undefined> {
    const record = await this.storage.readJson(`${folderOf({ id })}/${RECORD_FILE}`, recordSchema);
    const document = record?.document ?? (await this.describeBareFile(id));
    if (document) await this.putInIndex(document);
    return document;
  }

  /** With its record damaged too, a file still comes back, named by its id. */
  private async describeBareFile(id: string): Promise<Document | undefined> {
    const { files } = this.storage;
    const fileName = (await files.list(folderOf({ id }))).find((name) => name.startsWith('file.'));
    const extension = fileName?.slice('file.'.length);
    if (!isExtension(extension)) return undefined;
    const localPath = `${folderOf({ id })}/${fileName}`;
    const now = new Date().toISOString();
    return {
      id,
      name: id,
      format: formatOf({ extension }),
      extension,
      localPath,
      sizeBytes: (await files.sizeOf(localPath)) ?? 0,
      encrypted: false,
      aiGenerated: false,
      createdAt: now,
      modifiedAt: now,
    };
  }

  private async putInIndex(document: Document): Promise<void> {
    await this.tryIndex(() => this.index.setItem(keyOf(document.id), JSON.stringify(recordOf(document))));
  }

  /** An index that is full or damaged makes the Library slower, and must not make it fail. */
  private async tryIndex<T>(access: () => Promise<T>): Promise<T | undefined> {
    try {
      return await access();
    } catch (error) {
      console.warn('The document index is not available.', error);
      return undefined;
    }
  }
}
