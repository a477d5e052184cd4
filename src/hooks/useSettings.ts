import { useStore } from 'zustand';
import { useFeedback } from './useFeedback';
import type { Settings } from '../core/settings/settings';
import { useServices } from './useServices';

/** The settings, and a function that changes them and tells the user if the write fails. */
export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
  const { settings } = useServices();
  const feedback = useFeedback();

  function updateSettings(changes: Partial<Settings>): void {
    feedback.reportFailure(
      settings.updateSettings(changes),
      'That could not be saved. It lasts until you close the app.',
    );
  }

  return [useStore(settings.store), updateSettings];
}
