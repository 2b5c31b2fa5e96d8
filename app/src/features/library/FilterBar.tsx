import { FORMATS } from '@folio/contract/formats';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chips } from '../../ui/Choices';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import type { Filter } from './filter';

export function FilterBar({
  filter,
  onChange,
  note,
}: {
  filter: Filter;
  onChange: (filter: Filter) => void;
  note?: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SearchField
        label={t('search')}
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
        style={styles.search}
      />
      <Chips
        label={t('library.filter')}
        options={(['all', ...FORMATS] as const).map((value) => ({
          value,
          label: t(`library.formats.${value}`),
        }))}
        value={filter.format}
        onChange={(format) => onChange({ ...filter, format })}
      />
      {note !== undefined && (
        <Text variant="caption" color="mutedText" aria-live="polite" style={styles.note}>
          {note}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.l, marginTop: space.m, marginBottom: space.xs },
  note: { marginHorizontal: space.l, marginBottom: space.xs },
});
