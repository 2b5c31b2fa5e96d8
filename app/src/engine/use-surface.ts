import { sketchShown, surfaceEngine, type Appearance } from '@folio/contract/engine/surface';
import { FolioError } from '@folio/contract/errors';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { AppState, useWindowDimensions } from 'react-native';
import { useLocale } from '../i18n/use-locale';
import { usePausedBackground } from '../jobs/use-paused-background';
import { useFolio } from '../shell/folio-context';
import { useTheme } from '../ui/theme';
import { EnginePage, pageKilled } from './engine-page';
import { useEngineEvent } from './use-engine-event';

type SurfaceState<Opened> =
  | { status: 'opening'; hasSketch?: boolean }
  | { status: 'shown'; opened: Opened }
  | { status: 'failed'; error: unknown };

export interface Surface<Opened> {
  page: EnginePage;
  state: SurfaceState<Opened>;
  /** Opens the document again, in a new page. */
  reopen: () => void;
}

function useAppearance(): Appearance {
  const { isDark, colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { language, locale } = useLocale();
  return useMemo(
    () => ({ isDark, colors, fontScale, language, locale }),
    [isDark, colors, fontScale, language, locale],
  );
}

/** A visible engine page for as long as the screen lives. `open` puts the document into it. Show it with `SurfaceView`. */
export function useSurface<Opened>(
  open: (page: EnginePage, appearance: Appearance) => Promise<Opened>,
): Surface<Opened> {
  const { services } = useFolio();
  const appearance = useAppearance();
  const [page] = useState(() => new EnginePage(services, 'surface'));
  const [state, setState] = useState<SurfaceState<Opened>>({ status: 'opening' });
  const [round, setRound] = useState(0);
  const wasKilledInUse = useRef(false);
  const isShown = state.status === 'shown';
  usePausedBackground();

  function reopen(): void {
    setState({ status: 'opening' });
    setRound((previous) => previous + 1);
  }

  const openDocument = useEffectEvent(() => open(page, appearance));
  useEffect(() => {
    let isCurrent = true;
    openDocument().then(
      (opened) => isCurrent && setState({ status: 'shown', opened }),
      (error: unknown) => isCurrent && setState({ status: 'failed', error }),
    );
    return () => {
      isCurrent = false;
      page.end();
    };
  }, [page, round]);

  useEffect(() => {
    // This can fail only by the page ending, which is handled below.
    if (isShown) void Promise.allSettled([page.call(surfaceEngine, 'restyle', appearance)]);
  }, [page, isShown, appearance]);

  useEngineEvent(page, sketchShown, () => setState({ status: 'opening', hasSketch: true }));

  // Systems often end WebViews in the background. One that dies twice in use was likely killed by its file.
  useEngineEvent(page, pageKilled, () => {
    if (!isShown) return;
    if (wasKilledInUse.current) setState({ status: 'failed', error: new FolioError('engineStopped') });
    else reopen();
    wasKilledInUse.current = AppState.currentState !== 'background';
  });

  return { page, state, reopen };
}
