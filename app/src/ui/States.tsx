import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { describeError } from '../i18n/describe-error';
import { Button } from './Button';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';
import { space, useTheme } from './theme';

/** On a lower screen, or with large text, the icon would push the words and buttons out of sight. */
const LEAST_HEIGHT_WITH_ICON = 480;

interface EmptyProps {
  icon: IconShape;
  title: string;
  message: string;
  isTrouble?: boolean;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Fills a screen that has nothing else to show. */
export function Empty({ icon, title, message, isTrouble, children }: EmptyProps): ReactNode {
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  return (
    <ScrollView contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
      {height / fontScale >= LEAST_HEIGHT_WITH_ICON && (
        <View style={[styles.badge, { backgroundColor: isTrouble ? colors.warningFill : colors.accentFill }]}>
          <Icon shape={icon} color={isTrouble ? 'warning' : 'accent'} size={34} />
        </View>
      )}
      <Text variant="title" role="heading" style={styles.text}>
        {title}
      </Text>
      <Text color="mutedText" style={styles.text}>
        {message}
      </Text>
      <View style={styles.buttons}>{children}</View>
    </ScrollView>
  );
}

export function Busy({ label }: { label: string }): ReactNode {
  return (
    <View style={styles.centre}>
      <ActivityIndicator size="large" color={useTheme().colors.accent} />
      <Text color="mutedText" style={styles.text}>
        {label}
      </Text>
    </View>
  );
}

export function Failed({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Empty icon={TriangleAlert} isTrouble {...describeError(t, error)}>
      <Button kind="secondary" label={t('tryAgain')} onPress={onRetry} />
    </Empty>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.m, padding: space.xl },
  badge: { width: 72, height: 72, borderRadius: 36, alignItems: 'center', justifyContent: 'center' },
  text: { maxWidth: 340, textAlign: 'center' },
  buttons: { width: '100%', maxWidth: 280, gap: space.m, marginTop: space.m },
});
