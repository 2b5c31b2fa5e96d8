import Save from 'lucide-react-native/icons/save';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, TextButton } from './Button';
import type { Command } from './command';
import { radius, space, useIsCramped } from './theme';

/** For a header. Where its word would leave the title no room, it is an icon. */
export function SaveButton(props: Pick<Command, 'disabled' | 'onPress'>): ReactNode {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  return isCramped ? (
    <IconButton {...props} icon={Save} label={t('save')} />
  ) : (
    <TextButton {...props} label={t('save')} />
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  tile: { padding: space.s, borderRadius: radius.control },
});
