// The Word editor without a screen, in plain Node.
import type { WordCommand } from '@folio/contract/engine/word-editor';
import type { Node } from 'prosemirror-model';
import { NodeSelection } from 'prosemirror-state';
import { openOffice } from '../../engine/src/ooxml/office-file';
import { readWord } from '../../engine/src/word/document';
import { runCommand } from '../../engine/src/word/editing/commands';
import { WordEditor, type Edit } from '../../engine/src/word/editing/editor';
import { save } from '../../engine/src/word/editing/save';
import { itemOf, paragraphOf, runOf, wrappersOf } from '../../engine/src/word/editing/schema';
import { Search } from '../../engine/src/word/editing/search';
import { parseFormat } from '../../engine/src/word/format';
import { Looks } from '../../engine/src/word/look/looks';
import { ListCounter } from '../../engine/src/word/numbering';
import { nodeContext } from './context';
import { documentFile } from './page';

const PIXEL =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

export const smallPicture = {
  bytes: new Uint8Array(Buffer.from(PIXEL, 'base64')),
  type: 'png',
  widthPx: 200,
  heightPx: 100,
} as const;

export async function openEditor(file: Uint8Array, password?: string) {
  const office = await openOffice(nodeContext(), documentFile('docx', file, password));
  return new WordEditor(await Looks.of(await readWord(office)));
}

/** What a user does: a toolbar command, a key, or a move of the selection. */
export type Action = WordCommand | Edit | { move: (editor: WordEditor) => void };

export function act(editor: WordEditor, ...actions: Action[]) {
  for (const action of actions) {
    if (typeof action === 'function') editor.edit(action);
    else if ('move' in action) action.move(editor);
    else runCommand(editor, action);
  }
  return editor;
}

export const edited = async (file: Uint8Array, ...actions: Action[]) =>
  save(act(await openEditor(file), ...actions));

export function selectNode(editor: WordEditor, at: number) {
  editor.dispatch(editor.state.tr.setSelection(NodeSelection.create(editor.state.doc, at)));
}

function rangeOf(editor: WordEditor, text: string) {
  if (new Search(editor, text, true).step(0).total === 0) throw new Error(`The document has no "${text}".`);
  return editor.state.selection;
}

/** From the start of one text to the end of another. */
export const select = (first: string, last = first): Action => ({
  move: (editor) => editor.select(rangeOf(editor, first).from, rangeOf(editor, last).to),
});
export const before = (text: string): Action => ({
  move: (editor) => editor.select(rangeOf(editor, text).from),
});
export const after = (text: string): Action => ({
  move: (editor) => editor.select(rangeOf(editor, text).to),
});

/** All that the editor shows, as plain values by story. A text box is listed by itself, wherever it stands. */
export function shown(editor: WordEditor) {
  editor.refold((tr) => editor.folding.unfold(tr, () => true));
  return Object.fromEntries(
    editor.state.doc.children.map((node) => {
      const { part, noteId = '' } = editor.storyOf(node);
      return [`${part.name} ${noteId}`, describeStory(editor, node)];
    }),
  );
}

function describeStory({ word }: WordEditor, story: Node) {
  const textBoxes: string[] = [];
  function describe(node: Node, counter: ListCounter): string[] {
    if (node.isTextblock) {
      const { properties } = paragraphOf(node);
      const place = word.numbering.placeOf(properties);
      return [JSON.stringify([place && counter.next(place), describeInlines(node), parseFormat(properties)])];
    }
    const isBox = node.type.name === 'textBox';
    const own = isBox ? new ListCounter() : counter;
    const content = node.children.flatMap((child) => describe(child, own));
    if (!isBox)
      return [
        `${node.type.name} ${node.attrs.propertiesElement ?? ''}${node.attrs.grid ?? ''}`,
        ...content,
        'end',
      ];
    if (node.textContent !== '') textBoxes.push(content.join('\n'));
    return [];
  }
  return [...describe(story, new ListCounter()), ...textBoxes.sort()];
}

function describeInlines(paragraph: Node) {
  let lastLook = '';
  const pieces = paragraph.children.map((node) => {
    if (node.type.name === 'item') return `[${itemOf(node).kind} ${itemOf(node).text}]`;
    const look = `{${runOf(node.marks).properties} ${wrappersOf(node.marks).flatMap(({ target }) => target ?? [])}}`;
    const piece = (look === lastLook ? '' : look) + node.textContent;
    lastLook = look;
    return piece;
  });
  return pieces.join('');
}
