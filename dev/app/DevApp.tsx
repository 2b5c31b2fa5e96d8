import { createApp } from '@folio/app/src/shell/create-app';
import { lazy, Suspense, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { standInTranslator } from '../stand-ins/translation';
import { withDenial } from './dev-camera';
import { DevMenu } from './DevMenu';

const App = lazy(async () => {
  // Loaded on demand, because the phone's modules throw when a browser so much as imports them.
  const platform =
    Platform.OS === 'web' ? await import('../browser/platform') : await import('./phone-platform');
  const { services, Overlay } = await platform.devPlatform();
  const Folio = createApp({
    ...services,
    camera: withDenial(services.camera),
    spareTranslator: standInTranslator,
  });
  return {
    default: (): ReactNode => (
      <>
        <Folio>
          <DevMenu />
        </Folio>
        {Overlay && <Overlay />}
      </>
    ),
  };
});

export function DevApp(): ReactNode {
  return (
    <Suspense>
      <App />
    </Suspense>
  );
}
