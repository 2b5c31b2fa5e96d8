import type { FindState } from '@folio/contract/engine/viewer';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconButton } from './Button';
import { SearchField } from './SearchField';
import { Text } from './Text';
import { MAX_BAR_TEXT_SCALE, space, useIsCramped } from './theme';
import { useBackButton } from './use-back-button';

interface FindBarProps {
  query: string;
  /** Nothing while the search is running. */
  found: FindState | undefined;
  onChangeQuery: (query: string) => void;
  onStep: (step: 1 | -1) => void;
  /** Takes the highlights off the document. */
  clear: () => void;
  onClose: () => void;
}

export function FindBar({ query, found, onChangeQuery, onStep, clear, onClose }: FindBarProps): ReactNode {
  const { t } = useTranslation();
  const disabled = !found?.total;

  function close(): void {
    clear();
    onClose();
  }
  useBackButton(close);

  return (
    <View style={styles.bar}>
      <SearchField
        autoFocus={query === ''}
        hasIcon={false}
        placeholder={t('search')}
        label={t('find.label')}
        value={query}
        onChangeText={onChangeQuery}
        onSubmitEditing={() => onStep(1)}
        submitBehavior="submit"
        maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
        trailing={<View style={styles.count}>{found ? <Count {...found} /> : <ActivityIndicator />}</View>}
        style={styles.field}
      />
      <IconButton
        icon={ChevronUp}
        label={t('find.previous')}
        disabled={disabled}
        onPress={() => onStep(-1)}
      />
      <IconButton icon={ChevronDown} label={t('find.next')} disabled={disabled} onPress={() => onStep(1)} />
      <IconButton icon={X} label={t('close')} onPress={close} />
    </View>
  );
}

function Count({ current, total }: FindState): ReactNode {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const inWords = total > 0 ? t('find.count', { current, total }) : t('find.none');
  return (
    <Text
      variant="caption"
      color="mutedText"
      aria-label={inWords}
      aria-live="polite"
      maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
    >
      {isCramped ? `${current}/${total}` : inWords}
    </Text>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.s, paddingVertical: 6 },
  field: { flex: 1 },
  count: { paddingRight: space.s },
});
