import type { DraftCalls } from '@folio/contract/engine/draft';
import { readDraftFile, writeDraftFile } from '../drafts/draft-file';
import type { Handlers } from '../page/context';

export const calls: Handlers<DraftCalls> = {
  write: ({ value, password, out }, context) => writeDraftFile(context, out, value, password),
  read: ({ file, password }, context) => readDraftFile(context, file, password),
};
