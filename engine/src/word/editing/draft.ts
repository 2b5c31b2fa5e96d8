import { withCode } from '@folio/contract/errors';
import type { NewPicture } from '../../ooxml/prepare-picture';
import { decodeBase64, encodeBase64 } from '../../page/base64';
import type { NewList } from '../build/lists';
import type { Looks } from '../look/looks';
import { WordEditor } from './editor';
import { schema } from './schema';

/** Raise it when the schema or the cutting of stretches changes, which would give an older draft another meaning. */
const VERSION = 1;

/** Holds only the stretches that were changed. The others are folded, and come from the file again. */
interface Draft {
  version: number;
  doc: unknown;
  cursor: number;
  lists: NewList[];
  pictures: [id: string, Omit<NewPicture, 'bytes'> & { base64: string }][];
}

export function draftOf(editor: WordEditor): Draft {
  const { additions } = editor;
  const { doc, selection } = editor.foldedUp();
  return {
    version: VERSION,
    doc: doc.toJSON(),
    cursor: selection.from,
    lists: additions.lists,
    pictures: Array.from(additions.pictures, ([id, { bytes, ...picture }]) => [
      id,
      { ...picture, base64: encodeBase64(bytes) },
    ]),
  };
}

export function restoreDraft(looks: Looks, stored: unknown): WordEditor {
  try {
    const { version, doc, cursor, lists, pictures } = stored as Draft;
    if (version !== VERSION) throw new Error(`The draft has the version ${version}.`);
    const editor = new WordEditor(looks, { doc: schema.nodeFromJSON(doc), cursor });
    for (const list of lists) editor.addList(list);
    for (const [id, { base64, ...picture }] of pictures)
      editor.additions.pictures.set(id, { ...picture, bytes: decodeBase64(base64) });
    return editor;
  } catch (error) {
    throw withCode(error, 'draftDamaged');
  }
}
