import type { BottomSheetProps } from '@gorhom/bottom-sheet';
import type { ComponentType } from 'react';
import { ScrollView, View } from 'react-native';

/**
 * Replaces @gorhom/bottom-sheet, which needs native views and whose own mock leaves out the handle. A test drags a sheet
 * with `fireEvent(screen.getByTestId('bottom-sheet'), 'close')`, or with `'change'` and the index of a snap point.
 */
export default function BottomSheet({ handleComponent, children }: BottomSheetProps) {
  const Handle = handleComponent as ComponentType | null;
  return (
    <View testID="bottom-sheet">
      {Handle && <Handle />}
      {children}
    </View>
  );
}

export const BottomSheetScrollView = ScrollView;
