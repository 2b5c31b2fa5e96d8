import type { WrittenDocument } from '@folio/contract/engine/files';
import { FolioError } from '@folio/contract/errors';
import { formatOf } from '@folio/contract/formats';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStore } from '../services/key-values';
import { createQueue } from '../storage/queue';
import type { Storage } from '../storage/storage';
import { folderOf, type Document } from './document';
import { nameOfCopy } from './names';
import { Records } from './records';
import { daysUntilGone } from './trash';

/** This many of the newest Documents are shown before the others have been read. */
const FIRST_SCREENS = 50;

export interface NewDocument {
  /** For work that must be able to tell, after a sudden end, whether its Document was made. */
  id?: string;
  name: string;
  /** It is moved into the Library. */
  file: WrittenDocument;
  aiGenerated?: boolean;
  isBlank?: boolean;
}

type Description = Omit<Document, 'format' | 'localPath' | 'sizeBytes'>;

interface LibraryState {
  status: 'loading' | 'partlyLoaded' | 'loaded';
  /** Newest first, with those in Recently deleted. */
  documents: Document[];
}

const newestFirst = (a: Document, b: Document): number =>
  a.modifiedAt + a.id < b.modifiedAt + b.id ? 1 : -1;

/** The user's Documents. A Document's file never changes: every save adds another. */
export class Library {
  readonly state = createStore<LibraryState>(() => ({ status: 'loading', documents: [] }));
  private readonly records: Records;
  private readonly inTurn = createQueue();

  constructor(
    private readonly storage: Storage,
    index: KeyValueStore,
  ) {
    this.records = new Records(storage, index);
  }

  get documents(): Document[] {
    return this.state.getState().documents;
  }

  find(id: string | undefined): Document | undefined {
    return this.documents.find((document) => document.id === id);
  }

  async load(): Promise<void> {
    await this.inTurn(async () => {
      const ids = await this.records.ids();
      const newest = await this.records.read(ids.slice(0, FIRST_SCREENS));
      if (ids.length > FIRST_SCREENS)
        this.state.setState({ status: 'partlyLoaded', documents: newest.sort(newestFirst) });
      const older = await this.readInSteps(ids.slice(FIRST_SCREENS));
      this.state.setState({ status: 'loaded', documents: [...newest, ...older].sort(newestFirst) });
    });
    const expired = this.documents.filter((document) => daysUntilGone(document, new Date()) <= 0);
    for (const document of expired) await this.deleteForGood(document);
  }

  /** `sources` are what it was made from. The first is its parent, and it inherits the AI mark of any. */
  add(newDocument: NewDocument, sources: Document[] = []): Promise<Document> {
    return this.adopt(this.describe(newDocument, sources), newDocument.file.path);
  }

  /** The screens hear of them all at once. */
  addAllOrNone(newDocuments: NewDocument[], sources: Document[]): Promise<Document[]> {
    return this.inTurn(async () => {
      const stored: Document[] = [];
      try {
        for (const each of newDocuments)
          stored.push(await this.store(this.describe(each, sources), each.file.path));
      } catch (error) {
        for (const document of stored) await this.records.delete(document);
        throw error;
      }
      this.show(stored);
      return stored;
    });
  }

  /** Moves a file into the Library as the Document described, with that id and those dates, unless it is there already. */
  adopt(description: Description, path: string): Promise<Document> {
    return this.inTurn(async () => {
      const known = this.find(description.id);
      if (known) return known;
      const document = await this.store(description, path);
      this.show([document]);
      return document;
    });
  }

  /** A free name for a copy, like "Offer (edited)" for the label "edited". */
  nameForCopy(source: Document, label: string): string {
    const names = this.documents.filter(({ deletedAt }) => !deletedAt).map(({ name }) => name);
    return nameOfCopy(source.name, label, names);
  }

  duplicate(source: Document, label: string): Promise<Document> {
    return this.storage.inScratch(async (folder) => {
      await this.storage.requireRoom(source.sizeBytes);
      const path = `${folder}/copy`;
      await this.storage.files.copy(source.localPath, path);
      return this.add({ name: this.nameForCopy(source, label), file: { ...source, path } }, [source]);
    });
  }

  update({ id }: Document, changes: Partial<Omit<Document, 'id'>>): Promise<void> {
    return this.inTurn(async () => {
      const current = this.find(id);
      if (!current) throw new FolioError('fileUnreadable', 'The Document has been deleted.');
      const updated = { ...current, ...changes };
      await this.records.update(updated);
      this.state.setState({
        documents: this.documents.map((document) => (document.id === id ? updated : document)),
      });
    });
  }

  moveToTrash(document: Document): Promise<void> {
    return this.update(document, { deletedAt: new Date().toISOString() });
  }

  restore(document: Document): Promise<void> {
    return this.update(document, { deletedAt: undefined });
  }

  deleteForGood(document: Document): Promise<void> {
    return this.inTurn(async () => {
      if (!this.find(document.id)) return;
      await this.records.delete(document);
      this.state.setState({ documents: this.documents.filter(({ id }) => id !== document.id) });
    });
  }

  private describe(
    { id, name, file, aiGenerated = false, isBlank }: NewDocument,
    sources: Document[],
  ): Description {
    const { extension, encrypted, pageCount } = file;
    const now = new Date().toISOString();
    return {
      id: id ?? this.storage.newId(),
      name,
      extension,
      pageCount,
      parentId: sources[0]?.id,
      encrypted,
      aiGenerated: aiGenerated || sources.some((source) => source.aiGenerated),
      isBlank,
      createdAt: now,
      modifiedAt: now,
    };
  }

  private store(description: Description, path: string): Promise<Document> {
    const { files } = this.storage;
    return this.storage.inScratch(async (folder) => {
      const sizeBytes = await files.sizeOf(path);
      if (!sizeBytes) throw new FolioError('fileEmpty');
      const fileName = `file.${description.extension}`;
      const localPath = `${folderOf(description)}/${fileName}`;
      const document = { ...description, format: formatOf(description), localPath, sizeBytes };
      await files.move(path, `${folder}/${fileName}`);
      await this.records.create(document, folder);
      return document;
    });
  }

  private show(added: Document[]): void {
    this.state.setState({ documents: [...added, ...this.documents].sort(newestFirst) });
  }

  /** Pauses between steps, so that the first screen is drawn and answers to touches meanwhile. */
  private async readInSteps(ids: string[]): Promise<Document[]> {
    const step = 10 * FIRST_SCREENS;
    const documents: Document[] = [];
    for (let start = 0; start < ids.length; start += step) {
      await new Promise<void>((resume) => setTimeout(resume, start === 0 ? 200 : 0));
      documents.push(...(await this.records.read(ids.slice(start, start + step))));
    }
    return documents;
  }
}
