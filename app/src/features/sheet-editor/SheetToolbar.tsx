import { sheetNameFault } from '@folio/contract/engine/sheet-editor';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import InsertRows from 'lucide-react-native/icons/between-horizontal-start';
import InsertColumns from 'lucide-react-native/icons/between-vertical-start';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Columns from 'lucide-react-native/icons/columns-3';
import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Pencil from 'lucide-react-native/icons/pencil';
import Percent from 'lucide-react-native/icons/percent';
import Rows from 'lucide-react-native/icons/rows-3';
import Scissors from 'lucide-react-native/icons/scissors';
import Table from 'lucide-react-native/icons/table';
import Type from 'lucide-react-native/icons/type';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Folio } from '../../shell/folio';
import { useFolio } from '../../shell/folio-context';
import type { Command } from '../../ui/command';
import { FormatPanel } from '../../ui/FormatPanel';
import { PromptSheet } from '../../ui/PromptSheet';
import { Toolbar } from '../../ui/Toolbar';
import { useMenus } from '../../ui/use-menus';
import { CellPanel, FontPanel, NumberPanel } from './FormatPanels';
import type { Workbench } from './use-sheet-editor';

export type PanelName = (typeof PANELS)[number]['name'];

const PANELS = [
  { name: 'font', icon: Type, Panel: FontPanel },
  { name: 'cell', icon: PaintBucket, Panel: CellPanel },
  { name: 'number', icon: Percent, Panel: NumberPanel },
] as const;
const MAX_PANEL_SHARE = 0.36;

interface SheetToolbarProps {
  workbench: Workbench;
  panel: PanelName | undefined;
  onShowPanel: (panel: PanelName | undefined) => void;
}

export function SheetToolbar({ workbench, panel, onShowPanel }: SheetToolbarProps): ReactNode {
  const { t } = useTranslation();
  const folio = useFolio();
  const { menu, openMenu } = useMenus();
  const open = PANELS.find(({ name }) => name === panel);
  const [isRenaming, setIsRenaming] = useState(false);

  const rename = { icon: Pencil, label: t('sheetEditor.renameSheet'), onPress: () => setIsRenaming(true) };
  const commands = [
    ...menu(Scissors, t('edit'), contentCommands(folio, workbench)),
    ...PANELS.map(({ name, icon }) => ({
      icon,
      label: t(`sheetEditor.panels.${name}`),
      isOn: name === panel,
      onPress: () => onShowPanel(name === panel ? undefined : name),
    })),
    ...menu(Table, t('sheetEditor.lines'), [...lineCommands(folio, workbench), rename]),
  ];
  return (
    <>
      {open && (
        <FormatPanel key={open.name} maxShare={MAX_PANEL_SHARE} onClose={() => onShowPanel(undefined)}>
          <open.Panel workbench={workbench} />
        </FormatPanel>
      )}
      <Toolbar commands={commands} />
      {openMenu}
      {isRenaming && <RenamePrompt workbench={workbench} onClose={() => setIsRenaming(false)} />}
    </>
  );
}

function contentCommands({ t, services, attempt }: Folio, { state, call, edit }: Workbench): Command[] {
  const copy = (cuts: boolean): void =>
    attempt(async () => services.clipboard.write(await call('copy', { range: state.range, cuts })));
  const paste = (): void =>
    attempt(async () => edit({ kind: 'paste', text: await services.clipboard.read() }));
  return [
    { icon: Scissors, label: t('sheetEditor.cut'), onPress: () => copy(true) },
    { icon: Copy, label: t('sheetEditor.copy'), onPress: () => copy(false) },
    { icon: ClipboardPaste, label: t('sheetEditor.paste'), onPress: paste },
    { icon: ArrowDownToLine, label: t('sheetEditor.fillDown'), onPress: () => edit({ kind: 'fillDown' }) },
    { icon: Eraser, label: t('sheetEditor.clear'), onPress: () => edit({ kind: 'clear' }) },
  ];
}

function lineCommands({ t }: Folio, { edit }: Workbench): Command[] {
  const command = (icon: Command['icon'], kind: 'insert' | 'delete', lines: 'rows' | 'columns'): Command => ({
    icon,
    label: t(`sheetEditor.${kind}.${lines}`),
    isDestructive: kind === 'delete',
    onPress: () => edit({ kind, lines }),
  });
  return [
    command(InsertRows, 'insert', 'rows'),
    command(InsertColumns, 'insert', 'columns'),
    command(Rows, 'delete', 'rows'),
    command(Columns, 'delete', 'columns'),
  ];
}

function RenamePrompt({
  workbench: { state, edit },
  onClose,
}: {
  workbench: Workbench;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { range } = state;
  const sheetNames = state.sheets.map(({ name }) => name);

  function rename(typed: string): string | undefined {
    const name = typed.trim();
    const fault = sheetNameFault(
      name,
      sheetNames.filter((_, index) => index !== range.sheet),
    );
    if (fault) return t(`errors.${fault}`);
    onClose();
    edit({ kind: 'renameSheet', name });
    return undefined;
  }

  return (
    <PromptSheet
      title={t('sheetEditor.renameSheet')}
      field={{ label: t('sheetEditor.name') }}
      initialText={sheetNames[range.sheet]}
      submitLabel={t('done')}
      onSubmit={rename}
      onClose={onClose}
    />
  );
}
