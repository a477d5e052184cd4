import { useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { formatInteger } from '../../core/format/quantities';
import { useFeedback, type FeedbackState } from '../../hooks/useFeedback';
import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { Dialog } from './Dialog';
import { Toast } from './Toast';

function Overlays({ dialog, progress }: Pick<FeedbackState, 'dialog' | 'progress'>): ReactElement {
  return (
    <>
      {progress && (
        <Dialog
          title={progress.title}
          message={`${formatInteger(progress.completedCount)} of ${formatInteger(progress.totalCount)}`}
          onCancel={() => {}}
        >
          <ProgressBar label={progress.title} fraction={progress.completedCount / Math.max(1, progress.totalCount)} />
        </Dialog>
      )}
      {dialog && (
        <Dialog {...dialog} onCancel={() => dialog.closeDialog(false)}>
          {dialog.confirmLabel !== undefined && (
            <Button
              variant={dialog.isDestructive ? 'danger' : 'primary'}
              label={dialog.confirmLabel}
              onPress={() => dialog.closeDialog(true)}
            />
          )}
          <Button
            variant={dialog.confirmLabel === undefined ? 'primary' : 'secondary'}
            label={dialog.cancelLabel ?? (dialog.confirmLabel ? 'Cancel' : 'OK')}
            onPress={() => dialog.closeDialog(false)}
          />
        </Dialog>
      )}
      <Toast />
    </>
  );
}

/**
 * Draws the dialog, progress and toast of `useFeedback` over `children`. A `Modal` covers the root's layer and so has
 * one of its own. Only the layer that was mounted last draws.
 */
export function FeedbackLayer({ children }: { children: ReactNode }): ReactElement {
  const feedback = useFeedback();
  const layerId = useId();
  const { dialog, progress, layerIds } = useStore(feedback.store);
  const isTopLayer = layerIds.at(-1) === layerId;
  useLayoutEffect(() => feedback.addLayer(layerId), [feedback, layerId]);

  return (
    <>
      <View
        aria-hidden={isTopLayer && (dialog !== null || progress !== null)}
        collapsable={false}
        style={styles.content}
      >
        {children}
      </View>
      {isTopLayer && <Overlays dialog={dialog} progress={progress} />}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
