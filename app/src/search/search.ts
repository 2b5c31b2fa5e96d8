import { documentEngine } from '@folio/contract/engine/document';
import { hasCode } from '@folio/contract/errors';
import { createStore } from 'zustand/vanilla';
import { fileOf, type Document } from '../documents/document';
import type { Library } from '../documents/library';
import type { CallEngine } from '../engine/calls';
import type { BackgroundWork } from '../jobs/background';
import type { OpenDatabase, SqlDatabase } from '../services/sql';
import { createQueue } from '../storage/queue';
import { passagesOf } from './passages';
import { isWorthSearchingInside, wordsOf } from './query';
import { snippetOf, type Snippet } from './snippet';
import { TextIndex } from './text-index';

export const INDEX_FILE = 'search.db';

/** Of each Document, which is about 700 pages. */
const MAX_CHARACTERS = 2_000_000;

/** SQLite's words for a damaged file. */
const DAMAGE = /malformed|not a database|corrupt/i;

interface SearchParts {
  library: Pick<Library, 'state' | 'find'>;
  background: BackgroundWork;
  call: CallEngine;
  openDatabase: OpenDatabase;
}

const mayBeIndexed = (document?: Document): boolean =>
  document !== undefined && !document.encrypted && !document.deletedAt;

/** Finds words inside Documents. Its index follows the Library, and can be thrown away at any time. */
export class Search {
  /** How many Documents are still to be read. */
  readonly state = createStore<{ waitingCount: number }>(() => ({ waitingCount: 0 }));
  /** The ids that this run of the app has taken up. Each is tried once in a run. */
  private readonly takenUp = new Set<string>();
  private readonly inTurn = createQueue();
  private database?: SqlDatabase;
  private index?: TextIndex;
  private isFollowing = false;

  constructor(private readonly parts: SearchParts) {}

  /** Keeps the index in step with the Library until the returned function is called. */
  follow(): () => void {
    this.isFollowing = true;
    const unsubscribe = this.parts.library.state.subscribe(() => this.catchUp());
    this.catchUp();
    return () => {
      this.isFollowing = false;
      this.takenUp.clear();
      unsubscribe();
    };
  }

  /** The ids of the Documents whose text holds every word of the query. A search that is overtaken while it waits finds none. */
  async find(query: string, overtaken?: AbortSignal): Promise<string[]> {
    const words = wordsOf(query);
    if (!isWorthSearchingInside(words)) return [];
    return this.withIndex(async (index) => (overtaken?.aborted ? [] : index.idsWith(words)));
  }

  /** Where a Document first has the whole query, or else the longest of its words. */
  async snippet({ id }: Document, query: string): Promise<Snippet | undefined> {
    const words = wordsOf(query);
    for (const wanted of [words.join(' '), ...words.sort((a, b) => b.length - a.length)]) {
      const passage = await this.withIndex((index) => index.firstPassageWith(id, wanted));
      if (passage) return snippetOf(passage, wanted);
    }
    return undefined;
  }

  rebuild(): Promise<void> {
    return this.inTurn(() => this.startOver());
  }

  private async startOver(): Promise<void> {
    const database = this.database ?? (await this.parts.openDatabase(INDEX_FILE));
    this.database = this.index = undefined;
    await database.destroy();
    this.takenUp.clear();
    this.catchUp();
  }

  /** Uses of the index take turns. One that finds it damaged gets a new, empty one. */
  private withIndex<T>(work: (index: TextIndex) => Promise<T>): Promise<T> {
    const openAndUse = async (): Promise<T> => {
      this.database ??= await this.parts.openDatabase(INDEX_FILE);
      return work((this.index ??= await TextIndex.open(this.database)));
    };
    return this.inTurn(() =>
      openAndUse().catch(async (error: unknown) => {
        if (!DAMAGE.test(String(error))) throw error;
        await this.startOver();
        return openAndUse();
      }),
    );
  }

  /** What must leave the index does so at once. What is new waits for the background. */
  private catchUp(): void {
    const { state } = this.parts.library;
    if (state.getState().status !== 'loaded') return;
    this.withIndex(async (index) => {
      const entries = await index.entries();
      const wanted = new Map(
        state
          .getState()
          .documents.filter(mayBeIndexed)
          .map((document) => [document.id, document]),
      );
      const unwanted = entries.map(({ id }) => id).filter((id) => !wanted.has(id));
      if (unwanted.length > 0) await index.remove(unwanted);
      for (const { id, triesLeft } of entries) if (triesLeft <= 0) this.takenUp.add(id);
      for (const id of this.takenUp) if (!wanted.has(id)) this.takenUp.delete(id);
      for (const [id, document] of wanted) if (!this.takenUp.has(id)) this.takeUp(document);
    }).catch(reportFailure);
  }

  private takeUp(document: Document): void {
    const count = (change: number): void =>
      this.state.setState(({ waitingCount }) => ({ waitingCount: waitingCount + change }));
    this.takenUp.add(document.id);
    count(1);
    void this.parts.background
      .run(() => this.read(document))
      .catch(reportFailure)
      .then(() => count(-1));
  }

  private async read(document: Document): Promise<void> {
    const { library, call } = this.parts;
    const isWanted = (): boolean => this.isFollowing && mayBeIndexed(library.find(document.id));
    if (!isWanted()) return;
    await this.withIndex((index) => index.noteTry(document.id));
    const paragraphs = await call(documentEngine, 'listParagraphs', {
      file: fileOf(document),
      maxCharacters: MAX_CHARACTERS,
    });
    await this.withIndex(async (index) => isWanted() && index.add(document.id, passagesOf(paragraphs)));
  }
}

/** Nobody is waiting for this work, and the Document is still found by its name. */
function reportFailure(error: unknown): void {
  if (!hasCode(error, 'cancelled')) console.warn('The search index could not be brought up to date.', error);
}
