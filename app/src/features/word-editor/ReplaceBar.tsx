import { wordEditorEngine } from '@folio/contract/engine/word-editor';
import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EnginePage } from '../../engine/engine-page';
import { useFind } from '../../engine/use-find';
import { useFolio } from '../../shell/folio-context';
import { IconButton, TextButton } from '../../ui/Button';
import { FindBar } from '../../ui/FindBar';
import { SearchField } from '../../ui/SearchField';
import { MAX_BAR_TEXT_SCALE, space } from '../../ui/theme';

export function ReplaceBar({ page, onClose }: { page: EnginePage; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { attempt } = useFolio();
  const find = useFind(page, wordEditorEngine);
  const [text, setText] = useState('');
  const [exact, setExact] = useState(false);
  const disabled = !find.found?.total;

  function close(): void {
    attempt(() => page.call(wordEditorEngine, 'searchExactly', { exact: false }));
    onClose();
  }

  const thenShowNext = (change: () => Promise<void>): void =>
    attempt(() => change().then(() => find.onStep(1)));
  const replace = (all: boolean): void =>
    thenShowNext(() => page.call(wordEditorEngine, 'replace', { query: find.query, exact, text, all }));
  function toggleExact(): void {
    setExact(!exact);
    thenShowNext(() => page.call(wordEditorEngine, 'searchExactly', { exact: !exact }));
  }

  return (
    <>
      <FindBar {...find} onClose={close} />
      <View style={styles.bar}>
        <SearchField
          hasIcon={false}
          trailing={false}
          maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
          label={t('wordEditor.replaceWith')}
          value={text}
          onChangeText={setText}
          style={styles.field}
        />
        <TextButton label={t('wordEditor.replace')} disabled={disabled} onPress={() => replace(false)} />
        <TextButton label={t('wordEditor.replaceAll')} disabled={disabled} onPress={() => replace(true)} />
        <IconButton
          icon={CaseSensitive}
          label={t('wordEditor.matchCase')}
          isOn={exact}
          onPress={toggleExact}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.s, paddingBottom: 6 },
  field: { flex: 1 },
});
