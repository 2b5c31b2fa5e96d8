import type { Engine } from '@folio/contract/engine/define';
import type { EditorCalls } from '@folio/contract/engine/editor';
import { outputFolder, type InputFile } from '@folio/contract/engine/files';
import type { Appearance } from '@folio/contract/engine/surface';
import { FolioError, hasCode } from '@folio/contract/errors';
import { createStore } from 'zustand/vanilla';
import type { Document } from '../documents/document';
import type { CallEngine } from '../engine/calls';
import type { Folio } from '../shell/folio';
import { Draft } from './draft';

/** The most typing that a sudden end of the app can cost. */
const DRAFT_DELAY_MS = 1000;

interface EditingState {
  hasChanges: boolean;
  isSaving: boolean;
  /** The copy, once it has been saved. */
  saved?: Document;
}

/** Opening, drafts and saving, which are the same in every editor. */
export class EditingSession {
  readonly state = createStore<EditingState>(() => ({ hasChanges: false, isSaving: false }));
  private readonly draft: Draft;
  private draftTimer?: ReturnType<typeof setTimeout>;
  private hasOpened = false;
  private hasToldOfFailedDraft = false;

  constructor(
    private readonly folio: Folio,
    private readonly document: Document,
    private readonly engine: Engine<EditorCalls>,
  ) {
    this.draft = new Draft(folio.storage, document, engine.name);
  }

  /** A draft from an earlier visit is offered. One from this visit, whose page was killed, simply comes back. */
  async open(call: CallEngine, appearance: Appearance): Promise<void> {
    const file = await this.folio.passwords.unlock(this.document);
    const found = await this.draft.find();
    const draft = found && !this.hasOpened ? await this.offerDraft(found) : found;
    await call(this.engine, 'open', { file, draft, appearance });
    this.hasOpened = true;
    this.state.setState({ hasChanges: draft !== undefined });
  }

  noteEdit(call: CallEngine, hasChanges: boolean): void {
    this.state.setState({ hasChanges });
    this.draftTimer ??= setTimeout(() => void this.updateDraftNow(call), DRAFT_DELAY_MS);
  }

  /** Does nothing if the draft is up to date. It never fails: the user is told instead. */
  async updateDraftNow(call: CallEngine): Promise<void> {
    if (this.draftTimer === undefined) return;
    this.stopDrafting();
    const update = this.state.getState().hasChanges
      ? this.draft.keep((out) => call(this.engine, 'writeDraft', { out }))
      : this.draft.discard();
    await update.catch((error: unknown) => this.tellOfFailedDraft(error));
  }

  stopDrafting(): void {
    clearTimeout(this.draftTimer);
    this.draftTimer = undefined;
  }

  async saveCopy(call: CallEngine): Promise<void> {
    const { storage, library, t } = this.folio;
    void this.updateDraftNow(call);
    this.state.setState({ isSaving: true });
    try {
      await storage.requireRoom(this.document.sizeBytes);
      const saved = await storage.inScratch(async (folder) => {
        const { aiGenerated, ...file } = await call(this.engine, 'saveCopy', { out: outputFolder(folder) });
        const name = library.nameForCopy(this.document, t('editing.copyLabel'));
        return library.add({ name, file, aiGenerated }, [this.document]);
      });
      await this.discardChanges();
      this.state.setState({ saved });
    } finally {
      this.state.setState({ isSaving: false });
    }
  }

  async discardChanges(): Promise<void> {
    this.stopDrafting();
    await this.draft.discard();
    this.state.setState({ hasChanges: false });
  }

  private async offerDraft(draft: InputFile): Promise<InputFile | undefined> {
    const { services, t } = this.folio;
    const choice = await services.dialogs.ask({
      title: t('editing.draftTitle'),
      message: t('editing.draftMessage'),
      choices: [
        { value: 'discard', label: t('editing.discard'), style: 'destructive' },
        { value: 'restore', label: t('editing.restoreDraft') },
      ],
    });
    if (choice === 'restore') return draft;
    if (choice === undefined) throw new FolioError('cancelled');
    await this.draft.discard();
    return undefined;
  }

  /** Once is enough: on a full disk the same would be said after every word. A killed page speaks for itself. */
  private tellOfFailedDraft(error: unknown): void {
    if (this.hasToldOfFailedDraft || hasCode(error, 'engineStopped')) return;
    this.hasToldOfFailedDraft = true;
    this.folio.showError(error);
  }
}
