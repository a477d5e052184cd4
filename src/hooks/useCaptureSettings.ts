import { useStore } from 'zustand';
import { applyEditionLimits } from '../core/edition';
import type { Settings } from '../core/settings/settings';
import { useServices } from './useServices';

/** The settings in force: those that the session or manual recording began with, or in Idle the stored ones. */
export function useCaptureSettings(): Settings {
  const { capture, settings, editionLimits } = useServices();
  const activeSettings = useStore(capture.store, (state) => state.activeSettings);
  const storedSettings = useStore(settings.store);
  return activeSettings ?? applyEditionLimits(storedSettings, editionLimits);
}

/** True during a session or a manual recording, which no change of a setting affects. */
export function useIsCaptureActive(): boolean {
  return useStore(useServices().capture.store, ({ phase }) => phase !== 'idle');
}
