import { useEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';
import {
  addCalibrationReading,
  applyTriggerConfig,
  EMPTY_CALIBRATION,
  type Calibration,
} from '../../core/audio/calibration';
import { getTriggerConfig, type TriggerSettings } from '../../core/settings/settings';
import { useServices } from '../../hooks/useServices';
import type { Observable } from '../../ports/observable';

/** Runs the given trigger on the microphone. The result is a store, so that only its readers render on a reading. */
export function useCalibration({ triggerMode, threshold, sensitivity }: TriggerSettings): Observable<Calibration> {
  const { capture } = useServices();
  const [store] = useState(() => createStore(() => EMPTY_CALIBRATION));

  useEffect(
    () =>
      capture.recentReadings.subscribe((readings) => {
        const reading = readings.at(-1);
        store.setState(reading ? addCalibrationReading(store.getState(), reading) : { readings: [] });
      }),
    [capture, store],
  );

  useEffect(() => {
    const config = getTriggerConfig({ triggerMode, threshold, sensitivity });
    capture.previewTrigger(config);
    store.setState((calibration) => applyTriggerConfig(calibration, config));
    return () => capture.previewTrigger(null);
  }, [capture, store, triggerMode, threshold, sensitivity]);

  return store;
}
