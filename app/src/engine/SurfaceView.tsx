import { hasCode } from '@folio/contract/errors';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../shell/routes';
import { Busy, Failed } from '../ui/States';
import { useTheme } from '../ui/theme';
import { EnginePageView } from './EnginePageView';
import type { Surface } from './use-surface';

interface SurfaceViewProps {
  surface: Surface<unknown>;
  /** Controls that float over the document. */
  children?: ReactNode;
}

/** Fills its parent with a document, or with why it isn't there yet. */
export function SurfaceView({ surface: { page, state, reopen }, children }: SurfaceViewProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();

  const wasCalledOff = state.status === 'failed' && hasCode(state.error, 'cancelled');
  useEffect(() => {
    if (wasCalledOff) navigation.goBack();
  }, [wasCalledOff, navigation]);

  return (
    <View style={styles.surface}>
      <EnginePageView page={page} />
      {state.status === 'shown' ? (
        children
      ) : (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
          {state.status === 'opening' && <Busy label={t('opening')} />}
          {state.status === 'failed' && !wasCalledOff && <Failed error={state.error} onRetry={reopen} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1 } });
