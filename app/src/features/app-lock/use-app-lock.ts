import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { useStore } from 'zustand';
import { useFolio } from '../../shell/folio-context';

/** Android's pickers and share sheet put the app in the background too, and must not lock it each time. */
const GRACE_MS = 60_000;

interface AppLockState {
  status: 'open' | 'covered' | 'locked';
  unlock: () => void;
}

export function useAppLock(): AppLockState {
  const { preferences, services, attempt, t } = useFolio();
  const { deviceLock } = services;
  const isOn = useStore(preferences, (state) => state.hasAppLock);
  const [isLocked, setIsLocked] = useState(isOn);
  const [isInFront, setIsInFront] = useState(true);
  const leftAt = useRef<number>(undefined);

  // A phone whose screen lock has been removed can't ask, and its owner must not lose the documents.
  const unlock = (): void =>
    attempt(async () => {
      if (!(await deviceLock.isSetUp()) || (await deviceLock.authenticate(t('appLock.reason'))))
        setIsLocked(false);
    });

  const follow = useEffectEvent((state: AppStateStatus) => {
    setIsInFront(state === 'active');
    if (state === 'background') leftAt.current ??= Date.now();
    if (state !== 'active') return;
    const awayMs = Date.now() - (leftAt.current ?? Date.now());
    leftAt.current = undefined;
    if (isOn && Math.abs(awayMs) > GRACE_MS) setIsLocked(true);
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => follow(state));
    return () => subscription.remove();
  }, []);

  const askAtOnce = useEffectEvent(unlock);
  useEffect(() => {
    if (isLocked) askAtOnce();
  }, [isLocked]);

  useEffect(() => attempt(() => deviceLock.hideInTaskSwitcher(isOn)), [attempt, deviceLock, isOn]);

  if (isLocked) return { status: 'locked', unlock };
  return { status: isOn && !isInFront ? 'covered' : 'open', unlock };
}
