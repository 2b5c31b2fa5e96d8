import type { WordCommand } from '@folio/contract/engine/word-editor';
import { redo, undo } from 'prosemirror-history';
import { clearSelection } from './clear';
import type { Edit, WordEditor } from './editor';
import { goToStory } from './go-to';
import { breakPage, insertTable, setPictureWidth } from './insert';
import { setLink } from './links';
import { toggleList } from './lists';
import { align, indent, setSpacing, setStyle } from './paragraph-format';
import { changeTable } from './tables';
import { setColor, setFont, setHighlight, setSize, toggle } from './text-format';

export function runCommand(editor: WordEditor, command: WordCommand): void {
  if (command.type === 'undo') undo(editor.state, editor.dispatch);
  else if (command.type === 'redo') redo(editor.state, editor.dispatch);
  else if (command.type === 'goTo') goToStory(editor, command.text);
  else editor.edit(editFor(command));
}

function editFor(command: Exclude<WordCommand, { type: 'undo' | 'redo' | 'goTo' }>): Edit {
  switch (command.type) {
    case 'toggle':
      return toggle(command.which);
    case 'font':
      return setFont(command.name);
    case 'size':
      return setSize(command.points);
    case 'color':
      return setColor(command.color);
    case 'highlight':
      return setHighlight(command.color);
    case 'style':
      return setStyle(command.id);
    case 'align':
      return align(command.to);
    case 'indent':
      return indent(command.step);
    case 'spacing':
      return setSpacing(command.which, command.amount);
    case 'list':
      return toggleList(command.kind);
    case 'link':
      return setLink(command.url);
    case 'pageBreak':
      return breakPage;
    case 'insertTable':
      return insertTable(command.rows, command.columns);
    case 'table':
      return changeTable(command.change);
    case 'pictureWidth':
      return setPictureWidth(command.percent);
    case 'remove':
      return clearSelection;
  }
}
