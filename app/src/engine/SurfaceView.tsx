import { hasCode } from '@folio/contract/errors';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../shell/routes';
import { Busy, Failed } from '../ui/States';
import { Text } from '../ui/Text';
import { radius, space, useTheme } from '../ui/theme';
import { EnginePageView } from './EnginePageView';
import type { Surface } from './use-surface';

interface SurfaceViewProps {
  surface: Surface<unknown>;
  /** Controls that float over the document. */
  children?: ReactNode;
}

/** Fills its parent with a document, or with why it isn't there yet. */
export function SurfaceView({ surface: { page, state, reopen }, children }: SurfaceViewProps): ReactNode {
  const navigation = useAppNavigation();

  const wasCalledOff = state.status === 'failed' && hasCode(state.error, 'cancelled');
  useEffect(() => {
    if (wasCalledOff) navigation.goBack();
  }, [wasCalledOff, navigation]);

  return (
    <View style={styles.surface}>
      <EnginePageView page={page} />
      {state.status === 'shown' && children}
      {state.status === 'opening' && <Opening hasSketch={state.hasSketch} />}
      {state.status === 'failed' && (
        <Cover>{!wasCalledOff && <Failed error={state.error} onRetry={reopen} />}</Cover>
      )}
    </View>
  );
}

function Opening({ hasSketch }: { hasSketch?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!hasSketch) {
    return (
      <Cover>
        <Busy label={t('opening')} />
      </Cover>
    );
  }
  return (
    <View style={[styles.notice, { backgroundColor: colors.surface, borderColor: colors.line }]}>
      <ActivityIndicator color={colors.accent} />
      <Text variant="detail">{t('opening')}</Text>
    </View>
  );
}

function Cover({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>{children}</View>;
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  notice: {
    position: 'absolute',
    bottom: space.m,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.sheet,
    borderWidth: 1,
  },
});
