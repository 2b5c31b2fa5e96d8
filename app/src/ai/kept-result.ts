import { draftEngine } from '@folio/contract/engine/draft';
import * as v from 'valibot';
import { folderOf, type Document } from '../documents/document';
import { Draft } from '../editing/draft';
import type { Folio } from '../shell/folio';

const FOLDER_WITHOUT_DOCUMENT = 'results';

export interface ResultKind<Result> {
  name: string;
  schema: v.GenericSchema<unknown, Result>;
}

interface KeptResult<Result> {
  load: () => Promise<Result | undefined>;
  keep: (result: Result) => Promise<void>;
  discard: () => Promise<void>;
}

/** A result that was paid for, as a file beside its Document. That of a protected Document is encrypted. */
export function keptResult<Result>(
  folio: Folio,
  kind: ResultKind<Result>,
  document?: Document,
): KeptResult<Result> {
  if (document?.encrypted) return encryptedResult(folio, kind, document);
  const { storage } = folio;
  const folder = document ? folderOf(document) : FOLDER_WITHOUT_DOCUMENT;
  const path = `${folder}/${kind.name}.json`;
  return {
    load: () => storage.readJson(path, kind.schema),
    keep: (result) => storage.writeJson(path, result, { makesFolder: !document }),
    discard: () => storage.remove(path),
  };
}

function encryptedResult<Result>(
  { storage, passwords, jobPage }: Folio,
  { name, schema }: ResultKind<Result>,
  document: Document,
): KeptResult<Result> {
  const draft = new Draft(storage, document, name);
  const unlock = async (): Promise<string> => (await passwords.unlock(document)).password ?? '';
  return {
    load: async () => {
      const file = await draft.find();
      return (
        file && v.parse(schema, await jobPage.call(draftEngine, 'read', { file, password: await unlock() }))
      );
    },
    keep: async (value) => {
      const password = await unlock();
      await draft.keep((out) => jobPage.call(draftEngine, 'write', { value, password, out }));
    },
    discard: () => draft.discard(),
  };
}
