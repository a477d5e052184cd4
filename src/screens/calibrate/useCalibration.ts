import { useEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';
import { addCalibrationReading, EMPTY_CALIBRATION, type Calibration } from '../../core/audio/calibration';
import { getTriggerConfig, type TriggerSettings } from '../../core/settings/settings';
import { useServices } from '../../hooks/useServices';
import type { Observable } from '../../ports/observable';

/** Drops what the previous trigger decided. Each `level` holds for every trigger, so the background stays. */
function clearDecisions({ readings, peakLevel }: Calibration): Calibration {
  const noDecision = { aboveBackgroundDb: 0, isTriggered: false, wouldRecord: false };
  return { ...EMPTY_CALIBRATION, peakLevel, readings: readings.map((reading) => ({ ...reading, ...noDecision })) };
}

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
    capture.previewTrigger(getTriggerConfig({ triggerMode, threshold, sensitivity }));
    store.setState(clearDecisions);
    return () => capture.previewTrigger(null);
  }, [capture, store, triggerMode, threshold, sensitivity]);

  return store;
}
