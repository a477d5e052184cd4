import { createReading } from '../../../test/fakes/readings';
import { addCalibrationReading, EMPTY_CALIBRATION } from '../../core/audio/calibration';
import { getThresholdDb } from '../../core/audio/meterScale';
import { sensitivitySchema, type TriggerReading } from '../../core/audio/trigger';
import { createChartModel } from './chartModel';

function createCalibration(...readings: Partial<TriggerReading>[]) {
  return readings
    .map((reading) => ({ ...createReading(reading), sound: null }))
    .reduce(addCalibrationReading, EMPTY_CALIBRATION);
}

test.each(sensitivitySchema.options)('at %s sensitivity, a bar at the threshold ends on the line', (sensitivity) => {
  const calibration = createCalibration({ level: 31, aboveBackgroundDb: getThresholdDb(sensitivity) });

  const { bars, thresholdPercent } = createChartModel(calibration, { mode: 'adaptive', sensitivity });

  expect(bars.at(-1)!.heightPercent).toBe(thresholdPercent);
});

test('highlights both buffers of a sound that fired, and not one that was too brief', () => {
  const calibration = createCalibration({ level: 80 }, { level: 20 }, { level: 80 }, { level: 80, isTriggered: true });

  const { bars } = createChartModel(calibration, { mode: 'level', threshold: 60 });

  expect(bars.slice(-4).map(({ isHighlighted }) => isHighlighted)).toEqual([false, false, true, true]);
});

test('marks only the bar at which a recording would start', () => {
  const readings = [false, true, false].map((wouldRecord) => ({ ...createReading({}), sound: null, wouldRecord }));

  const { bars } = createChartModel({ ...EMPTY_CALIBRATION, readings }, { mode: 'adaptive', sensitivity: 'medium' });

  expect(bars.slice(-3).map(({ wouldRecord }) => wouldRecord)).toEqual([false, true, false]);
});
