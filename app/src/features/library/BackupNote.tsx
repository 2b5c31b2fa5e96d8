import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFolio } from '../../shell/folio-context';
import { TextButton } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { space } from '../../ui/theme';

/** Says what it means that files stay on the phone, until the user has confirmed it. */
export function BackupNote(): ReactNode {
  const { t } = useTranslation();
  const { preferences } = useFolio();
  if (useStore(preferences, (state) => state.hasSeenBackupNote)) return null;
  return (
    <View style={styles.note}>
      <Notice title={t('library.backupTitle')} message={t('library.backupMessage')}>
        <TextButton
          label={t('library.backupUnderstood')}
          onPress={() => preferences.setState({ hasSeenBackupNote: true })}
        />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: space.l, paddingVertical: space.s } });
