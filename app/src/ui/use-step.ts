import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * For a step that takes a screen over for a while, and in which the user drags things. Going back ends the
 * step and not the screen, and a drag is never taken for iOS's back swipe.
 */
export function useStep(onEnd: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(true, onEnd);
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);
}
