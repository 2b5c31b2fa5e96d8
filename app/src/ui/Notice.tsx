import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';

const LOOKS = {
  info: { icon: Info, ground: 'accentFill', ink: 'accent' },
  warning: { icon: TriangleAlert, ground: 'warningFill', ink: 'warning' },
} as const;

interface NoticeProps {
  kind?: keyof typeof LOOKS;
  title?: string;
  message: string;
  /** A button under the message. */
  children?: ReactNode;
}

export function Notice({ kind = 'info', title, message, children }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { icon, ground, ink } = LOOKS[kind];
  return (
    <View style={[styles.notice, { backgroundColor: colors[ground] }]}>
      <Icon shape={icon} color={ink} size={18} />
      <View style={styles.texts}>
        {title !== undefined && (
          <Text variant="detail" style={styles.title}>
            {title}
          </Text>
        )}
        <Text variant="detail">{message}</Text>
        {children !== undefined && <View style={styles.action}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.s, padding: space.m, borderRadius: radius.control },
  texts: { flex: 1, gap: 2 },
  title: { fontWeight: '600' },
  action: { alignItems: 'flex-end', marginBottom: -space.s },
});
