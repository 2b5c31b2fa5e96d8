import Letters from 'lucide-react-native/icons/a-large-small';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Pilcrow from 'lucide-react-native/icons/pilcrow';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Table from 'lucide-react-native/icons/table';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardEvents, useKeyboardState } from 'react-native-keyboard-controller';
import { IconButton } from '../../ui/Button';
import type { Command } from '../../ui/command';
import { useTheme } from '../../ui/theme';
import { useBackButton } from '../../ui/use-back-button';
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
  const commands = [
    ...switchCommands(t, tools).slice(0, 3),
    panelCommand('textFormat', Letters),
    panelCommand('paragraphFormat', Pilcrow),
    { icon: Plus, label: t('wordEditor.insert'), onPress: () => setSheet('insert') },
    ...(tools.selection.isInTable ? [table] : []),
    { icon: Search, label: t('wordEditor.findAndReplace'), onPress: onFind },
    ...listCommands(t, tools),
  ];

  return (
    <>
      <ItemBar tools={tools} onEditLink={() => setSheet('link')} />
      <View role="toolbar" style={styles.bar}>
        <ButtonRow commands={commands} />
        <IconButton
          icon={isTyping ? KeyboardOff : KeyboardIcon}
          label={t(isTyping ? 'wordEditor.hideKeyboard' : 'wordEditor.showKeyboard')}
          onPress={() => show(isTyping ? undefined : 'keyboard')}
        />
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
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  useBackButton(onClose);
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardWillShow', onClose);
    return () => subscription.remove();
  }, [onClose]);

  return (
    <ScrollView
      style={[styles.panel, { maxHeight: height * PANEL_SHARE_OF_SCREEN, borderColor: colors.line }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  panel: { flexGrow: 0, borderTopWidth: StyleSheet.hairlineWidth },
});
