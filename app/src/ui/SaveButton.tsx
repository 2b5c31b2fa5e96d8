import Save from 'lucide-react-native/icons/save';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextButton } from './Button';
import type { Command } from './command';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { radius, space, useIsCramped, useTheme } from './theme';

/** For a header. Where its word would leave the title no room, it is an icon. */
export function SaveButton(props: Pick<Command, 'disabled' | 'onPress'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCramped = useIsCramped();
  if (!isCramped) return <TextButton {...props} label={t('save')} />;
  return (
    <Tappable {...props} aria-label={t('save')} style={styles.target}>
      <View style={[styles.tile, { backgroundColor: colors.accent }]}>
        <Icon shape={Save} color="onAccent" size={20} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  tile: { padding: space.s, borderRadius: radius.control },
});
