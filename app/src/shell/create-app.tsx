import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ComponentType, PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '../services/services';
import { FEATURES } from './features';
import { createFolio } from './folio';
import { FolioContext } from './folio-context';
import { Shell } from './Shell';

const NO_INSETS = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

/** The whole app, on the given services. Its children are drawn over the screens. */
export function createApp(services: Services): ComponentType<PropsWithChildren> {
  const folio = createFolio(services, FEATURES);
  // Most queries read the phone's own files: they need no network, and are cheap to ask again.
  const queries = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  return function App({ children }) {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics ?? NO_INSETS}>
          <KeyboardProvider>
            <FolioContext value={folio}>
              <I18nextProvider i18n={folio.i18n}>
                <QueryClientProvider client={queries}>
                  <Shell>{children}</Shell>
                </QueryClientProvider>
              </I18nextProvider>
            </FolioContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
