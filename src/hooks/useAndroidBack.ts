import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * While `onBack` is set, Android's back gesture calls it instead of leaving the screen. The latest handler takes
 * precedence.
 */
export function useAndroidBack(onBack: (() => void) | null): void {
  const isEnabled = Platform.OS === 'android' && onBack !== null;
  const handleBack = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}
