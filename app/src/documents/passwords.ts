import { documentEngine } from '@folio/contract/engine/document';
import type { DocumentFile } from '@folio/contract/engine/files';
import { FolioError, hasCode } from '@folio/contract/errors';
import { formatOf } from '@folio/contract/formats';
import { createStore } from 'zustand/vanilla';
import type { CallEngine } from '../engine/calls';
import { createQueue } from '../storage/queue';
import { fileOf, type Document } from './document';
import type { Library } from './library';

export interface PasswordRequest {
  document: Document;
  /** Tells whether the password was right. */
  submit: (password: string) => Promise<boolean>;
  cancel: () => void;
}

/** The passwords of the Documents in use. They are held in memory only, until the user is back in the Library. */
export class Passwords {
  readonly prompt = createStore<{ request?: PasswordRequest }>(() => ({}));
  private readonly unlocked = new Map<string, DocumentFile>();
  private readonly inTurn = createQueue();

  constructor(
    private readonly library: Library,
    private readonly call: CallEngine,
  ) {}

  /** A Document's file, ready for an engine. Asks for its password if need be, and fails with `cancelled` without one. */
  async unlock(document: Document): Promise<DocumentFile> {
    if (!document.encrypted) return fileOf(document);
    return this.inTurn(
      async () =>
        this.unlocked.get(document.id) ?? (await this.tryPasswordOfSource(document)) ?? this.ask(document),
    );
  }

  forgetAll(): void {
    this.unlocked.clear();
  }

  private async tryPasswordOfSource(document: Document): Promise<DocumentFile | undefined> {
    const password = this.unlocked.get(document.parentId ?? '')?.password;
    return password === undefined ? undefined : this.tryPassword(document, password);
  }

  private async tryPassword(document: Document, password: string): Promise<DocumentFile | undefined> {
    try {
      const facts = await this.call(documentEngine, 'identify', {
        file: fileOf(document),
        name: '',
        password,
      });
      if (facts.kind !== 'document') throw new FolioError('fileCorrupt');
      // Only now can the content tell what a protected Office file is.
      const { extension, pageCount } = facts;
      if (extension !== document.extension || pageCount !== document.pageCount) {
        await this.library.update(document, { extension, format: formatOf(facts), pageCount });
      }
      const file = fileOf({ ...document, extension }, password);
      this.unlocked.set(document.id, file);
      return file;
    } catch (error) {
      if (hasCode(error, 'wrongPassword')) return undefined;
      throw error;
    }
  }

  private ask(document: Document): Promise<DocumentFile> {
    const answered = new Promise<DocumentFile>((resolve, reject) => {
      const submit = async (password: string): Promise<boolean> => {
        const file = await this.tryPassword(document, password).catch(reject);
        if (file) resolve(file);
        return Boolean(file);
      };
      this.prompt.setState({
        request: { document, submit, cancel: () => reject(new FolioError('cancelled')) },
      });
    });
    return answered.finally(() => this.prompt.setState({ request: undefined }));
  }
}
