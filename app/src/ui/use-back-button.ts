import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While there is an `onBack` and the screen is in front, Android's back button calls it and the screen stays. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const isFocused = useIsFocused();
  useBackButtonOnAnyScreen(isFocused ? onBack : undefined);
}

/** For what lies over all screens. */
export function useBackButtonOnAnyScreen(onBack: (() => void) | undefined): void {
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
