import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Closes a screen that has nothing left to show, as soon as it is the focused one. */
export function useGoBackWhen(isEmpty: boolean): void {
  const navigation = useNavigation();
  const shouldGoBack = useIsFocused() && isEmpty;
  useEffect(() => {
    if (shouldGoBack) navigation.goBack();
  }, [navigation, shouldGoBack]);
}
