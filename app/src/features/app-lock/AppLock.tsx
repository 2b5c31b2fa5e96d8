import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/States';
import { useTheme } from '../../ui/theme';
import { useAppLock } from './use-app-lock';

/** Covers the app without unmounting it, so that unsaved work is still there after unlocking. */
export function AppLock({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { status, unlock } = useAppLock();
  useEffect(() => {
    if (status === 'locked') void KeyboardController.dismiss();
  }, [status]);

  return (
    <>
      <View style={styles.app} aria-hidden={status !== 'open'}>
        {children}
      </View>
      {status !== 'open' && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
          {status === 'locked' && (
            <Empty icon={Lock} title={t('appLock.locked')} message={t('appLock.howToUnlock')}>
              <Button label={t('appLock.unlock')} onPress={unlock} />
            </Empty>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
