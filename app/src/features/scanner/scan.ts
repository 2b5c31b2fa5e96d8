import { detectEngine, WHOLE_PHOTO } from '@folio/contract/engine/detect';
import { inputFile, outputFolder, type OutputFolder } from '@folio/contract/engine/files';
import {
  PAGE_DEFAULTS,
  scanEngine,
  type FinishedPage,
  type PhotographedPage,
} from '@folio/contract/engine/scan';
import { FolioError } from '@folio/contract/errors';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { folderOf } from '../../documents/document';
import type { Answer, CallEngine } from '../../engine/calls';
import { createQueue } from '../../storage/queue';
import type { Storage } from '../../storage/storage';
import { photographed, sessionSchema, type ScanPage, type ScanSession } from './scan-session';

const SCAN_FOLDER = 'scan';
const SESSION_FILE = `${SCAN_FOLDER}/session.json`;
const PAGES_FOLDER = `${SCAN_FOLDER}/pages`;

export interface PagePreview {
  path: string;
  uri: string;
  isBlurred: boolean;
}

/** The one scan in progress. Each change is stored at once, so that it outlives the app. */
export class Scan {
  readonly session: StoreApi<ScanSession>;
  private readonly previews = new WeakMap<ScanPage, PagePreview>();
  private readonly finished = new WeakMap<ScanPage, FinishedPage>();
  private readonly addInTurn = createQueue();
  private readonly drawInTurn = createQueue();
  private readonly finishInTurn = createQueue();
  private readonly loadInTurn = createQueue();
  private isLoaded = false;

  constructor(
    private readonly storage: Storage,
    private readonly call: CallEngine,
    private readonly answers: Answer[] = [],
  ) {
    this.session = createStore(() => this.newSession());
  }

  get pages(): ScanPage[] {
    return this.session.getState().pages;
  }

  /** Brings back what an earlier run left unfinished, and removes photos that belong to no page. */
  load(): Promise<void> {
    return this.loadInTurn(async () => {
      if (!this.isLoaded) await this.takeUpStoredSession();
      this.isLoaded = true;
    });
  }

  /** Makes a photo the last page, or puts it in the place of the page that is being retaken. */
  addPhoto(path: string, retakenId?: string): Promise<void> {
    return this.addInTurn(async () => {
      const page = await this.keepPhoto(path, retakenId);
      const { crop } = await this.call(detectEngine, 'findPage', { photo: inputFile(page.imagePath) });
      if (crop) await this.changePage(page, { crop });
    });
  }

  changePage({ id }: ScanPage, changes: Partial<ScanPage>): Promise<void> {
    return this.setPages(this.pages.map((page) => (page.id === id ? { ...page, ...changes } : page)));
  }

  /** The photos of pages that are left out are deleted. */
  async setPages(pages: ScanPage[]): Promise<void> {
    const dropped = this.pages.filter((old) => !pages.some(({ id }) => id === old.id));
    await this.change({ pages });
    for (const { id } of dropped) await this.storage.files.remove(`${PAGES_FOLDER}/${id}`);
  }

  async change(changes: Partial<ScanSession>): Promise<void> {
    this.session.setState(changes);
    await this.storage.writeJson(SESSION_FILE, this.session.getState(), { makesFolder: true });
  }

  /** Deletes all photos and begins an empty scan. That takes no room on the disk. */
  async end(): Promise<void> {
    this.session.setState(this.newSession());
    await this.storage.remove(SESSION_FILE);
    await this.drawInTurn(() => this.storage.files.remove(SCAN_FOLDER));
  }

  /** Pages are drawn one at a time, since each takes a decoded photo's memory. */
  async previewOf(page: ScanPage): Promise<PagePreview> {
    const drawn = this.previews.get(page);
    if (drawn) return drawn;
    // A page whose corners are still being looked for would have to be drawn twice.
    if (page.crop === WHOLE_PHOTO) await this.addInTurn(() => Promise.resolve());
    return this.drawInTurn(async () => this.previews.get(page) ?? this.drawPreview(page));
  }

  /** Does a page's share of saving beforehand. A preview waits for one such page at most. */
  finishAhead(page: ScanPage, isStillWanted: () => boolean): Promise<void> {
    const finish = async (): Promise<void> => {
      if (!isStillWanted() || !this.pages.includes(page)) return;
      const params = { page: photographed(page), ocr: this.session.getState().ocr };
      const finished = await this.inNewFolder(page, (out) =>
        this.call(scanEngine, 'finishPage', { ...params, out }, { answers: this.answers }),
      );
      this.finished.set(page, finished);
    };
    return this.finishInTurn(() => this.drawInTurn(finish));
  }

  /** Each page as it was finished ahead, or as its photo if it has changed since or lacks its text. */
  pagesToSave(): Promise<(FinishedPage | PhotographedPage)[]> {
    const { pages, ocr } = this.session.getState();
    const toSave = (page: ScanPage): FinishedPage | PhotographedPage => {
      const finished = this.finished.get(page);
      return finished && (finished.lines || !ocr) ? finished : photographed(page);
    };
    return this.drawInTurn(() => Promise.resolve(pages.map(toSave)));
  }

  private async keepPhoto(path: string, retakenId: string | undefined): Promise<ScanPage> {
    const { files } = this.storage;
    const id = this.storage.newId();
    const page: ScanPage = {
      ...PAGE_DEFAULTS,
      id,
      imagePath: `${PAGES_FOLDER}/${id}/photo.jpg`,
      crop: WHOLE_PHOTO,
    };
    await files.makeFolder(`${PAGES_FOLDER}/${id}`);
    await files.move(path, page.imagePath);
    const inItsPlace = (old: ScanPage): ScanPage =>
      old.id === retakenId ? { ...page, filter: old.filter } : old;
    await this.setPages(retakenId ? this.pages.map(inItsPlace) : [...this.pages, page]);
    return page;
  }

  private async takeUpStoredSession(): Promise<void> {
    const { files } = this.storage;
    const stored = await this.storage.readJson(SESSION_FILE, sessionSchema);
    if (!stored || (await this.wasSaved(stored))) return files.remove(SCAN_FOLDER);
    this.session.setState(stored);
    for (const id of await files.list(PAGES_FOLDER)) {
      if (!this.pages.some((page) => page.id === id)) await files.remove(`${PAGES_FOLDER}/${id}`);
    }
  }

  private async wasSaved({ status, documentId }: ScanSession): Promise<boolean> {
    if (documentId === undefined) return status === 'done';
    return (await this.storage.files.list(folderOf({ id: documentId }))).length > 0;
  }

  private async drawPreview(page: ScanPage): Promise<PagePreview> {
    if (!this.pages.includes(page)) throw new FolioError('cancelled', 'The page has changed meanwhile.');
    const drawn = await this.inNewFolder(page, (out) =>
      this.call(scanEngine, 'preview', { page: photographed(page), out }),
    );
    const preview = { ...drawn, uri: await this.storage.files.uriOf(drawn.path) };
    this.previews.set(page, preview);
    return preview;
  }

  private inNewFolder<T>(page: ScanPage, write: (out: OutputFolder) => Promise<T>): Promise<T> {
    const out = outputFolder(`${PAGES_FOLDER}/${page.id}/${this.storage.newId()}`);
    return this.storage.noticingFullDisk(async () => {
      await this.storage.files.makeFolder(out.path);
      return write(out);
    });
  }

  private newSession(): ScanSession {
    return { id: this.storage.newId(), pages: [], ocr: true, status: 'capturing' };
  }
}
