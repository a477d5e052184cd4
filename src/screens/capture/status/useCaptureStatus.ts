import { useStore } from 'zustand';
import { CONDITION_TEXTS, findCaptureCondition } from '../../../components/captureCondition';
import { useCaptureSettings } from '../../../hooks/useCaptureSettings';
import { useServices } from '../../../hooks/useServices';
import { useElapsedSec } from '../useElapsedSec';
import { getCaptureStatus, getStatusStartMs, SAVING_STATUS, type CaptureStatus } from './captureStatus';

/** The caller renders once a second. */
export function useCaptureStatus(): CaptureStatus {
  const { capture, saveQueue } = useServices();
  const state = useStore(capture.store);
  const isSaving = useStore(saveQueue.store, (captures) => captures.some(({ status }) => status !== 'failed'));
  const settings = useCaptureSettings();
  const elapsedSec = useElapsedSec(getStatusStartMs(state));
  return state.phase === 'idle' && isSaving ? SAVING_STATUS : getCaptureStatus(state, settings, elapsedSec);
}

/** The cause of the current gap or restriction, or `null` without either. */
export function useConditionTitle(): string | null {
  const condition = useStore(useServices().capture.store, findCaptureCondition);
  return condition && CONDITION_TEXTS[condition].title;
}
