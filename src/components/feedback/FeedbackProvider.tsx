import { useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createFeedback, FeedbackContext } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { FeedbackLayer } from './FeedbackLayer';

/** Supplies `useFeedback`, and draws its dialog, progress and toast over `children`. */
export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  const { adapters } = useServices();
  const [feedback] = useState(() => createFeedback(adapters));
  useAnnouncement(useStore(feedback.store, ({ toast }) => toast?.message ?? null));

  return (
    <FeedbackContext value={feedback}>
      <FeedbackLayer>{children}</FeedbackLayer>
    </FeedbackContext>
  );
}
