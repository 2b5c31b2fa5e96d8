import type { Alignment, ListKind, TableChange, TextSwitch } from '@folio/contract/engine/word-editor';
import ArrowDown from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowLeft from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up-to-line';
import Bold from 'lucide-react-native/icons/bold';
import Columns from 'lucide-react-native/icons/columns-3';
import Italic from 'lucide-react-native/icons/italic';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Rows from 'lucide-react-native/icons/rows-3';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import Subscript from 'lucide-react-native/icons/subscript';
import Superscript from 'lucide-react-native/icons/superscript';
import AlignCenter from 'lucide-react-native/icons/text-align-center';
import AlignRight from 'lucide-react-native/icons/text-align-end';
import AlignJustify from 'lucide-react-native/icons/text-align-justify';
import AlignLeft from 'lucide-react-native/icons/text-align-start';
import Trash from 'lucide-react-native/icons/trash-2';
import Underline from 'lucide-react-native/icons/underline';
import type { Translate } from '../../i18n/i18n';
import type { Command } from '../../ui/command';
import type { IconShape } from '../../ui/Icon';
import type { WordTools } from './use-word-editor';

const SWITCHES: [TextSwitch, IconShape][] = [
  ['bold', Bold],
  ['italic', Italic],
  ['underline', Underline],
  ['strike', Strikethrough],
  ['superscript', Superscript],
  ['subscript', Subscript],
];
const ALIGNMENTS: [Alignment, IconShape][] = [
  ['left', AlignLeft],
  ['center', AlignCenter],
  ['right', AlignRight],
  ['justify', AlignJustify],
];
const LISTS: [ListKind, IconShape][] = [
  ['bullets', List],
  ['numbers', ListOrdered],
];
const TABLE_CHANGES: [TableChange, IconShape][] = [
  ['rowAbove', ArrowUp],
  ['rowBelow', ArrowDown],
  ['columnBefore', ArrowLeft],
  ['columnAfter', ArrowRight],
  ['removeRow', Rows],
  ['removeColumn', Columns],
  ['removeTable', Trash],
];

export function switchCommands(t: Translate, { selection, run }: WordTools): Command[] {
  return SWITCHES.map(([which, icon]) => ({
    icon,
    label: t(`formatting.switches.${which}`),
    isOn: selection.switchedOn.includes(which),
    onPress: () => run({ type: 'toggle', which }),
  }));
}

export function alignmentCommands(t: Translate, { selection, run }: WordTools): Command[] {
  return ALIGNMENTS.map(([to, icon]) => ({
    icon,
    label: t(`formatting.alignments.${to}`),
    isOn: selection.alignment === to,
    onPress: () => run({ type: 'align', to }),
  }));
}

export function listCommands(t: Translate, { selection, run }: WordTools): Command[] {
  return LISTS.map(([kind, icon]) => ({
    icon,
    label: t(`wordEditor.lists.${kind}`),
    isOn: selection.list === kind,
    onPress: () => run({ type: 'list', kind }),
  }));
}

export function tableCommands(t: Translate, { run }: WordTools): Command[] {
  return TABLE_CHANGES.map(([change, icon]) => ({
    icon,
    label: t(`wordEditor.tableChanges.${change}`),
    isDestructive: change.startsWith('remove'),
    onPress: () => run({ type: 'table', change }),
  }));
}
