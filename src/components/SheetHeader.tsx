import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE_PT } from '../theme/tokens';
import { Button, type Action } from './Button';
import { SheetGrabber } from './SheetParts';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SheetHeaderProps {
  title: string;
  onClose: () => void;
  /** `null` shows no button beside the title. The grabber is then a "Close" button. */
  closeLabel?: string | null;
  /** Applies a draft. It is on the right of the title, and the close button on the left. */
  confirmAction?: Action;
  /** Called by the grabber. */
  onDismiss: () => void;
}

export function SheetHeader({
  title,
  confirmAction,
  closeLabel = confirmAction ? 'Cancel' : 'Done',
  onClose,
  onDismiss,
}: SheetHeaderProps): ReactElement {
  const closeButton = closeLabel !== null && (
    <Button variant="plain" isInHeader label={closeLabel} onPress={onClose} style={styles.button} />
  );
  return (
    <>
      {closeButton ? (
        <SheetGrabber />
      ) : (
        <Touchable label="Close" hitSlop={SPACING.md} onPress={onDismiss} style={styles.grabberButton}>
          <SheetGrabber />
        </Touchable>
      )}
      {confirmAction ? (
        <View style={styles.titleRow}>
          <View style={styles.side}>{closeButton}</View>
          <Text variant="heading" role="heading" isCentered>
            {title}
          </Text>
          <View style={[styles.side, styles.trailingSide]}>
            <Button variant="plain" isInHeader {...confirmAction} style={styles.button} />
          </View>
        </View>
      ) : (
        <View style={styles.titleRow}>
          <Text variant="title" role="heading" style={styles.title}>
            {title}
          </Text>
          {closeButton}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grabberButton: { alignSelf: 'center', paddingHorizontal: SPACING.lg },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET_SIZE_PT,
    marginTop: SPACING.xs,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  title: { fontSize: 26 },
  button: { marginHorizontal: -SPACING.md },
  // Equal sides centre the title.
  side: { minWidth: 60, flexDirection: 'row' },
  trailingSide: { justifyContent: 'flex-end' },
});
