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
import { MAX_BAR_TEXT_SCALE, space } from './theme';

interface FindBarProps {
  query: string;
  /** Nothing while the search is running. */
  found: FindState | undefined;
  onChangeQuery: (query: string) => void;
  onStep: (step: 1 | -1) => void;
  onClose: () => void;
}

export function FindBar({ query, found, onChangeQuery, onStep, onClose }: FindBarProps): ReactNode {
  const { t } = useTranslation();
  const disabled = !found?.total;
  const count = found && (
    <Text variant="caption" color="mutedText" aria-live="polite" maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}>
      {found.total > 0 ? t('find.count', { ...found }) : t('find.none')}
    </Text>
  );
  return (
    <View style={styles.bar}>
      <SearchField
        autoFocus={query === ''}
        label={t('find.label')}
        value={query}
        onChangeText={onChangeQuery}
        onSubmitEditing={() => onStep(1)}
        submitBehavior="submit"
        maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
        trailing={<View style={styles.count}>{count ?? <ActivityIndicator />}</View>}
        style={styles.field}
      />
      <IconButton
        icon={ChevronUp}
        label={t('find.previous')}
        disabled={disabled}
        onPress={() => onStep(-1)}
      />
      <IconButton icon={ChevronDown} label={t('find.next')} disabled={disabled} onPress={() => onStep(1)} />
      <IconButton icon={X} label={t('close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.s, paddingVertical: 6 },
  field: { flex: 1 },
  count: { paddingRight: space.s },
});
