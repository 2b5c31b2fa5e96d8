import { wordEditorEngine } from '@folio/contract/engine/word-editor';
import * as v from 'valibot';
import { PLAIN_APPEARANCE } from '../../stand-ins/appearance';
import { verb } from '../verb';

export const replaceText = verb(
  { find: v.string(), replace: v.string() },
  async ({ find, replace }, { file, out, callSurface }) => {
    await callSurface(wordEditorEngine, 'open', { file, appearance: PLAIN_APPEARANCE });
    await callSurface(wordEditorEngine, 'replace', { query: find, exact: true, text: replace, all: false });
    return { files: [(await callSurface(wordEditorEngine, 'saveCopy', { out })).path] };
  },
);
