import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is set, Android's back gesture calls it instead of leaving the screen. */
export function useAndroidBack(onBack: (() => void) | null): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
