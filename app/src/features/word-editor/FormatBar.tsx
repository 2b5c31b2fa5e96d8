import Letters from 'lucide-react-native/icons/a-large-small';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Pilcrow from 'lucide-react-native/icons/pilcrow';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Table from 'lucide-react-native/icons/table';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardEvents, useKeyboardState } from 'react-native-keyboard-controller';
import { IconButton } from '../../ui/Button';
import type { Command } from '../../ui/command';
import { FormatPanel } from '../../ui/FormatPanel';
import { useTheme } from '../../ui/theme';
import { ButtonRow } from '../../ui/ButtonRow';
import { listCommands, switchCommands } from './commands';
import { EditorSheet, type SheetName } from './EditorSheet';
import { ItemBar } from './ItemBar';
import { ParagraphPanel } from './ParagraphPanel';
import { TextPanel } from './TextPanel';
import type { WordTools } from './use-word-editor';

type PanelName = 'textFormat' | 'paragraphFormat';

const PANEL_SHARE_OF_SCREEN = 0.38;

/** The toolbar above the keyboard, with the panels and sheets that it opens. */
export function FormatBar({ tools, onFind }: { tools: WordTools; onFind: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [panel, setPanel] = useState<PanelName>();
  const [sheet, setSheet] = useState<SheetName>();
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);

  function show(next: PanelName | 'keyboard' | undefined): void {
    setPanel(next === 'keyboard' ? undefined : next);
    tools.setTyping(next === 'keyboard');
  }
  const panelCommand = (name: PanelName, icon: Command['icon']): Command => ({
    icon,
    label: t(`wordEditor.${name}`),
    isOn: panel === name,
    onPress: () => show(panel === name ? undefined : name),
  });
  const table = { icon: Table, label: t('wordEditor.rowsAndColumns'), onPress: () => setSheet('table') };
  // What a narrow phone scrolls out of sight is in the panels too.
  const commands = [
    panelCommand('textFormat', Letters),
    panelCommand('paragraphFormat', Pilcrow),
    { icon: Plus, label: t('wordEditor.insert'), onPress: () => setSheet('insert') },
    ...(tools.selection.isInTable ? [table] : []),
    { icon: Search, label: t('wordEditor.findAndReplace'), onPress: onFind },
    ...switchCommands(t, tools).slice(0, 3),
    ...listCommands(t, tools),
  ];

  return (
    <>
      <ItemBar tools={tools} onEditLink={() => setSheet('link')} />
      <View role="toolbar" style={styles.bar}>
        <ButtonRow commands={commands} />
        <View style={[styles.keyboard, { borderColor: colors.line }]}>
          <IconButton
            icon={isTyping ? KeyboardOff : KeyboardIcon}
            label={t(isTyping ? 'wordEditor.hideKeyboard' : 'wordEditor.showKeyboard')}
            onPress={() => show(isTyping ? undefined : 'keyboard')}
          />
        </View>
      </View>
      {panel && (
        <Panel key={panel} onClose={() => setPanel(undefined)}>
          {panel === 'textFormat' ? (
            <TextPanel tools={tools} onChooseFont={() => setSheet('font')} />
          ) : (
            <ParagraphPanel tools={tools} onChooseStyle={() => setSheet('style')} />
          )}
        </Panel>
      )}
      {sheet && <EditorSheet name={sheet} tools={tools} onShow={setSheet} />}
    </>
  );
}

/** Stands in the keyboard's place, so that the text stays in sight while it is formatted. */
function Panel({ onClose, children }: { onClose: () => void; children: ReactNode }): ReactNode {
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardWillShow', onClose);
    return () => subscription.remove();
  }, [onClose]);

  return (
    <FormatPanel maxShare={PANEL_SHARE_OF_SCREEN} onClose={onClose}>
      {children}
    </FormatPanel>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  keyboard: { borderLeftWidth: StyleSheet.hairlineWidth },
});
