import type { TextSwitch } from '@folio/contract/engine/word-editor';
import { keydownHandler } from 'prosemirror-keymap';
import { TextSelection, type Command } from 'prosemirror-state';
import type { EditorProps, EditorView } from 'prosemirror-view';
import { clearSelection } from '../../word/editing/clear';
import { copySelection, paste, type Copied } from '../../word/editing/clipboard';
import { runCommand } from '../../word/editing/commands';
import type { Edit, WordEditor } from '../../word/editing/editor';
import { propertiesAt } from '../../word/editing/formats';
import { indent } from '../../word/editing/paragraph-format';
import { runOf } from '../../word/editing/schema';
import { toggle } from '../../word/editing/text-format';
import { breakLine, deletesCharacter, pressDelete, pressEnter, typeText } from '../../word/editing/typing';
import { isPlaceholder } from '../../word/editing/typing-look';

/** What the system's own menus and gestures ask for, such as iOS's Format menu. */
const FORMAT_INPUTS: Record<string, TextSwitch> = {
  formatBold: 'bold',
  formatItalic: 'italic',
  formatUnderline: 'underline',
};

/** Stands on the clipboard for a picture, because phones offer Paste only when there is text. */
const NO_TEXT = ' ';

function keys(editor: WordEditor): Record<string, Command> {
  const does = (edit: Edit) => (): boolean => {
    editor.edit(edit);
    return true;
  };
  const history = (type: 'undo' | 'redo') => (): boolean => {
    runCommand(editor, { type });
    return true;
  };
  const deletes =
    (direction: 1 | -1): Command =>
    ({ selection }) =>
      !deletesCharacter(selection, direction) && does(pressDelete(direction))();
  return {
    Enter: does(pressEnter),
    'Shift-Enter': does(breakLine),
    Backspace: deletes(-1),
    'Shift-Backspace': deletes(-1),
    Delete: deletes(1),
    Tab: ({ selection: { $from } }) => {
      const startsListItem = $from.parentOffset === 0 && editor.word.numbering.placeOf(propertiesAt($from));
      return does(startsListItem ? indent(1) : typeText('\t'))();
    },
    'Shift-Tab': does(indent(-1)),
    'Mod-b': does(toggle('bold')),
    'Mod-i': does(toggle('italic')),
    'Mod-u': does(toggle('underline')),
    'Mod-z': history('undo'),
    'Mod-y': history('redo'),
    'Shift-Mod-z': history('redo'),
  };
}

/** Takes over what the browser would do wrongly, and tells whether it did. */
function takeOverInput(editor: WordEditor, { inputType, data, isComposing }: InputEvent): boolean {
  const which = FORMAT_INPUTS[inputType];
  const replacesSelection = !editor.state.selection.empty && !isComposing;
  if (which) editor.edit(toggle(which));
  else if (inputType.startsWith('history'))
    runCommand(editor, { type: inputType === 'historyUndo' ? 'undo' : 'redo' });
  else if (replacesSelection && inputType === 'insertText') editor.edit(typeText(data ?? ''));
  else if (replacesSelection && inputType.startsWith('deleteContent')) editor.edit(clearSelection);
  else return false;
  return true;
}

/** A tap on a content control's prompt selects all of it, so that typing takes its place. */
function selectPlaceholder(editor: WordEditor, position: number): boolean {
  const { doc, tr } = editor.state;
  const $position = doc.resolve(position);
  const { parent, parentOffset } = $position;
  const { node, offset } = $position.nodeAfter
    ? parent.childAfter(parentOffset)
    : parent.childBefore(parentOffset);
  if (!node?.isText || !isPlaceholder(editor.word.styles, runOf(node.marks))) return false;
  const from = $position.start() + offset;
  editor.dispatch(tr.setSelection(TextSelection.create(doc, from, from + node.nodeSize)));
  return true;
}

/** The keyboard and the clipboard. Plain typing and composing are left to the browser, and ProseMirror reads the result. */
export function editorInput(editor: WordEditor): EditorProps {
  let copied: Copied | undefined;

  const copy = (_: EditorView, event: ClipboardEvent): boolean => {
    event.preventDefault();
    if (editor.state.selection.empty) return true;
    copied = copySelection(editor);
    event.clipboardData?.setData('text/plain', copied.text || NO_TEXT);
    if (event.type === 'cut') editor.edit(clearSelection);
    return true;
  };

  return {
    handleKeyDown: keydownHandler(keys(editor)),
    handleClick: (_, position) => selectPlaceholder(editor, position),
    handleDOMEvents: {
      copy,
      cut: copy,
      paste: (_, event) => {
        event.preventDefault();
        const { clipboardData } = event;
        const text = (
          clipboardData?.getData('text/plain') || clipboardData?.getData('text/uri-list')
        )?.replaceAll('\r\n', '\n');
        if (text) editor.edit(copied && text === (copied.text || NO_TEXT) ? paste(copied) : typeText(text));
        return true;
      },
      // ProseMirror would replace the selection itself. Left alone, the key arrives as `beforeinput`.
      keypress: ({ state }) => !state.selection.empty,
      beforeinput: (_, event) => {
        if (event.cancelable && takeOverInput(editor, event)) event.preventDefault();
        return event.defaultPrevented;
      },
      compositionstart: ({ state: { selection } }) => {
        if (!selection.$from.sameParent(selection.$to)) editor.edit(clearSelection);
      },
      dragstart: (_, event) => event.preventDefault(),
      drop: (_, event) => event.preventDefault(),
    },
  };
}
