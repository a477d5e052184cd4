import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { formatInteger } from '../../core/format/quantities';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { Dialog } from './Dialog';
import { createFeedback, FeedbackContext } from '../../hooks/useFeedback';
import { Toast } from './Toast';

/** Supplies `useFeedback`, and draws its dialog, progress and toast over `children`. */
export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  const { adapters } = useServices();
  const [feedback] = useState(() => createFeedback(adapters));
  const { dialog, progress, toast } = useStore(feedback.store);
  useAnnouncement(toast?.message ?? null);

  return (
    <FeedbackContext value={feedback}>
      <View aria-hidden={dialog !== null || progress !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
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
            variant="secondary"
            label={dialog.cancelLabel ?? (dialog.confirmLabel ? 'Cancel' : 'OK')}
            onPress={() => dialog.closeDialog(false)}
          />
        </Dialog>
      )}
      <Toast />
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
