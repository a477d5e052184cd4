import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { doubleTapGuard } from './doubleTapGuard';

/**
 * Intercepts touches on `children` while `isSecondTapPossible`. It is for native controls and gestures, which act
 * before they could call `acceptPress`.
 */
export function SecondTapBlocker({ children }: { children: ReactNode }): ReactElement {
  const isBlocking = useStore(doubleTapGuard.isSecondTapPossible);
  // A collapsable view would reparent `children` on each change of `pointerEvents`, and a text field would lose focus.
  return (
    <View collapsable={false} style={isBlocking && styles.blocking}>
      {children}
    </View>
  );
}

// `none` clears `userInteractionEnabled` on iOS, which can end the editing of a focused field.
const styles = StyleSheet.create({ blocking: { pointerEvents: 'box-only' } });
