import type { LucideIcon } from 'lucide-react-native';
import { createContext, useContext } from 'react';
import { createStore } from 'zustand/vanilla';
import type { ProgressListener } from '../core/library/bulkOperation';
import type { Adapters } from '../ports/adapters';
import type { CancelTimer } from '../ports/clock';
import type { Observable, Unsubscribe } from '../ports/observable';

const TOAST_DURATION_MS = { success: 2500, failure: 6000 };

export interface DialogOptions {
  title: string;
  message: string;
  icon: LucideIcon;
  /** Without it the dialog only informs. */
  confirmLabel?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface FeedbackState {
  dialog: (DialogOptions & { closeDialog: (isConfirmed: boolean) => void }) | null;
  progress: { title: string; completedCount: number; totalCount: number } | null;
  toast: { kind: 'success' | 'failure'; message: string } | null;
  /** The mounted `FeedbackLayer`s, bottom first. */
  layerIds: readonly string[];
}

/** Dialogs, progress and toasts, which any screen can show. */
export interface Feedback {
  store: Observable<FeedbackState>;
  addLayer(layerId: string): Unsubscribe;
  /** Resolves with `true` if the user confirms. A dialog that is still open counts as cancelled. */
  showDialog(options: DialogOptions): Promise<boolean>;
  showSuccess(message: string): void;
  /** If `operation` rejects, logs the error and shows `message`. */
  reportFailure(operation: Promise<unknown>, message: string): void;
  /** Blocks the screen with a progress bar until `operation` reaches `totalCount` or settles. */
  runWithProgress<T>(
    title: string,
    totalCount: number,
    operation: (onProgress: ProgressListener) => Promise<T>,
  ): Promise<T>;
}

export function createFeedback({ clock, logError }: Pick<Adapters, 'clock' | 'logError'>): Feedback {
  const store = createStore<FeedbackState>(() => ({ dialog: null, progress: null, toast: null, layerIds: [] }));
  let cancelToastTimer: CancelTimer | undefined;

  function showToast(kind: 'success' | 'failure', message: string): void {
    cancelToastTimer?.();
    store.setState({ toast: { kind, message } });
    cancelToastTimer = clock.startTimer(TOAST_DURATION_MS[kind], () => store.setState({ toast: null }));
  }

  return {
    store,
    addLayer(layerId) {
      store.setState(({ layerIds }) => ({ layerIds: [...layerIds, layerId] }));
      return () => store.setState(({ layerIds }) => ({ layerIds: layerIds.filter((id) => id !== layerId) }));
    },
    showSuccess: (message) => showToast('success', message),
    showDialog(options) {
      store.getState().dialog?.closeDialog(false);
      return new Promise((resolve) => {
        function closeDialog(isConfirmed: boolean): void {
          store.setState({ dialog: null });
          resolve(isConfirmed);
        }
        // An earlier success toast could contradict the dialog.
        store.setState(({ toast }) => ({
          dialog: { ...options, closeDialog },
          toast: toast?.kind === 'failure' ? toast : null,
        }));
      });
    },
    reportFailure(operation, message) {
      operation.catch((error: unknown) => {
        logError(message, error);
        showToast('failure', message);
      });
    },
    async runWithProgress(title, totalCount, operation) {
      store.setState({ progress: { title, totalCount, completedCount: 0 } });
      try {
        return await operation((completedCount) =>
          store.setState({ progress: completedCount < totalCount ? { title, totalCount, completedCount } : null }),
        );
      } finally {
        store.setState({ progress: null });
      }
    },
  };
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (!feedback) throw new Error('useFeedback must be called inside FeedbackProvider');
  return feedback;
}
