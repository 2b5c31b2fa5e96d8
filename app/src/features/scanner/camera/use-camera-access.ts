import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useFolio } from '../../../shell/folio-context';

/** Asks for the camera, and looks again whenever the user comes back from Settings. Gives nothing until it knows. */
export function useIsCameraAllowed(): boolean | undefined {
  const { services, attempt } = useFolio();
  const { camera } = services;
  const [isAllowed, setIsAllowed] = useState<boolean>();

  useEffect(() => {
    attempt(async () => setIsAllowed(await camera.askPermission()));
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') attempt(async () => setIsAllowed(await camera.isAllowed()));
    });
    return () => subscription.remove();
  }, [camera, attempt]);

  return isAllowed;
}
