import { inputFile, outputFolder, type InputFile, type OutputFolder } from '@folio/contract/engine/files';
import { folderOf, type Document } from '../documents/document';
import { createQueue } from '../storage/queue';
import type { Storage } from '../storage/storage';

/** The unsaved work of one editor on one Document, as a file beside the Document's own. */
export class Draft {
  private readonly path: string;
  private readonly inTurn = createQueue();

  constructor(
    private readonly storage: Storage,
    document: Document,
    editorName: string,
  ) {
    this.path = `${folderOf(document)}/draft-${editorName}`;
  }

  async find(): Promise<InputFile | undefined> {
    const path = await this.inTurn(() => this.storage.find(this.path));
    return path === undefined ? undefined : inputFile(path);
  }

  /** `write` puts the draft into a folder and returns its path. The last draft stays until the new one is whole. */
  keep(write: (out: OutputFolder) => Promise<string>): Promise<void> {
    return this.inTurn(() =>
      this.storage.inScratch(async (folder) =>
        this.storage.replace(await write(outputFolder(folder)), this.path),
      ),
    );
  }

  discard(): Promise<void> {
    return this.inTurn(() => this.storage.remove(this.path));
  }
}
