import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While there is an `onBack`, Android's back button calls it and leaves the screen where it is. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const goBack = useEffectEvent(() => onBack?.());
  const isListening = onBack !== undefined && Platform.OS === 'android';
  useEffect(() => {
    if (!isListening) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [isListening]);
}
