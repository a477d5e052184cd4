import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Capsule } from '../../../components/Capsule';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useServices } from '../../../hooks/useServices';
import { useCaptureStatus } from './useCaptureStatus';

export function StatusChip(): ReactElement {
  const { name, suffix = '', icon, tone } = useCaptureStatus();
  // A session is announced once, because the screen reader's voice could fire the trigger after every cooldown.
  const hasListened = useStore(useServices().capture.store, (state) => state.listeningStartMs !== null);
  useAnnouncement(hasListened ? 'Armed' : name);
  return <Capsule label={name + suffix} icon={icon} tone={tone} />;
}
