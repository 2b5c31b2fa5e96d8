// The Library's store on real files, without screens or an engine.
import type { Document } from '@folio/app/src/documents/document';
import { Library, type NewDocument } from '@folio/app/src/documents/library';
import { Storage } from '@folio/app/src/storage/storage';
import { nodeFiles } from '@folio/dev/node/files';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { tempFolder } from '../temp-folder';
import { memoryKeyValues } from './key-values';

/** Every file under a folder, by its relative path. */
export function filesIn(root: string) {
  return readdirSync(root, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(root, path.join(entry.parentPath, entry.name)))
    .sort();
}

export function emptyDisk() {
  const root = tempFolder();
  const index = new Map<string, string>();

  async function launch() {
    const storage = new Storage(nodeFiles(root), { randomUuid: randomUUID });
    const library = new Library(storage, memoryKeyValues(index));
    await Promise.all([library.load(), storage.sweep()]);

    async function textFile(folder: string, name: string, text = name): Promise<NewDocument> {
      const file = { path: `${folder}/${randomUUID()}`, extension: 'txt', encrypted: false } as const;
      await storage.files.writeText(file.path, text);
      return { name, file };
    }

    return {
      storage,
      library,
      textFile,
      add: (name: string, text?: string, sources?: Document[]) =>
        storage.inScratch(async (folder) => library.add(await textFile(folder, name, text), sources)),
    };
  }

  return {
    root,
    index,
    launch,
    files: () => filesIn(root),
    textOf: ({ localPath }: Document) => readFileSync(path.join(root, localPath), 'utf8'),
  };
}
