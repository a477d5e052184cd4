import { useEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';
import { addCalibrationReading, EMPTY_CALIBRATION, type Calibration } from '../../core/audio/calibration';
import { getTriggerConfig, type TriggerSettings } from '../../core/settings/settings';
import { useServices } from '../../hooks/useServices';
import type { Observable } from '../../ports/observable';

/** Runs the unsaved trigger on the microphone. The result is a store, so that only its readers render on a level. */
export function useCalibration(draft: TriggerSettings): Observable<Calibration> {
  const { capture } = useServices();
  const [store] = useState(() => createStore(() => EMPTY_CALIBRATION));

  useEffect(
    () =>
      capture.recentReadings.subscribe((readings) =>
        store.setState((calibration) => readings.slice(-1).reduce(addCalibrationReading, calibration)),
      ),
    [capture, store],
  );

  // The two modes use different meter scales.
  useEffect(() => store.setState(EMPTY_CALIBRATION), [store, draft.triggerMode]);

  useEffect(() => {
    capture.previewTrigger(getTriggerConfig(draft));
    store.setState({ wouldRecordCount: 0 });
  }, [capture, store, draft]);

  useEffect(() => () => capture.previewTrigger(null), [capture]);

  return store;
}
