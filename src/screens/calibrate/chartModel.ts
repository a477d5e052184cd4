import type { LevelBar } from '../../components/LevelBars';
import type { Statistic } from '../../components/Statistics';
import {
  CALIBRATION_READING_COUNT,
  findFixedLevelProblem,
  getBackgroundLevel,
  type Calibration,
} from '../../core/audio/calibration';
import { getThresholdDb, MAX_METER_DB } from '../../core/audio/meterScale';
import type { TriggerConfig, TriggerReading } from '../../core/audio/trigger';
import { formatDb } from '../../core/format/quantities';

/** Everything in it is in one unit: the level for the level trigger, dB above the background for the adaptive one. */
export interface ChartModel {
  /** `CALIBRATION_READING_COUNT` of them, oldest first. */
  bars: (LevelBar & { wouldRecord: boolean })[];
  thresholdPercent: number;
  peakPercent: number;
  statistics: Statistic[];
}

/** The square root keeps a trigger line of a few dB clear of the chart's bottom edge. */
function convertDbToPercent(aboveBackgroundDb: number): number {
  return 100 * Math.sqrt(Math.min(1, aboveBackgroundDb / MAX_METER_DB));
}

function createBars(
  { readings }: Calibration,
  thresholdPercent: number,
  getHeightPercent: (reading: TriggerReading) => number,
): ChartModel['bars'] {
  return Array.from({ length: CALIBRATION_READING_COUNT }, (_, barIndex) => {
    const index = barIndex - CALIBRATION_READING_COUNT + readings.length;
    const reading = readings[index];
    if (!reading) return { heightPercent: 0, isHighlighted: false, wouldRecord: false };
    const heightPercent = getHeightPercent(reading);
    // The level trigger fires on a sound's second buffer.
    const isOnset = heightPercent >= thresholdPercent && readings[index + 1]?.isTriggered === true;
    return { heightPercent, isHighlighted: reading.isTriggered || isOnset, wouldRecord: reading.wouldRecord };
  });
}

export function createChartModel(calibration: Calibration, config: TriggerConfig): ChartModel {
  const { peakLevel, peakAboveBackgroundDb, wouldRecordCount } = calibration;
  if (config.mode === 'adaptive') {
    const thresholdDb = getThresholdDb(config.sensitivity);
    const thresholdPercent = convertDbToPercent(thresholdDb);
    return {
      bars: createBars(calibration, thresholdPercent, ({ aboveBackgroundDb }) => convertDbToPercent(aboveBackgroundDb)),
      thresholdPercent,
      peakPercent: convertDbToPercent(peakAboveBackgroundDb),
      statistics: [
        { label: 'Trigger line', value: formatDb(thresholdDb) },
        { label: 'Peak', value: formatDb(peakAboveBackgroundDb) },
        { label: 'Would record', value: `${wouldRecordCount}×` },
      ],
    };
  }
  const isAlwaysFiring = findFixedLevelProblem(calibration, config.threshold) === 'belowBackground';
  return {
    bars: createBars(calibration, config.threshold, ({ level }) => level),
    thresholdPercent: config.threshold,
    peakPercent: peakLevel,
    statistics: [
      { label: 'Background', value: String(Math.round(getBackgroundLevel(calibration) ?? 0)) },
      { label: 'Peak', value: String(Math.round(peakLevel)) },
      { label: 'Would record', value: isAlwaysFiring ? 'Always' : `${wouldRecordCount}×` },
    ],
  };
}
