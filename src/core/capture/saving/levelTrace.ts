import { z } from 'zod';
import { BUFFER_DURATION_MS } from '../../../ports/microphone';
import { decodeLevels, encodedLevelsSchema, encodeLevels, resampleLevels } from '../../audio/levelEncoding';
import { MAX_ENVELOPE_VALUE_COUNT } from '../../library/recording';
import type { AudioInput, AudioReading } from '../microphone/audioInput';

/** Ten times the envelope's resolution, so that cutting the trace later costs no accuracy. */
const MAX_TRACE_VALUE_COUNT = 10 * MAX_ENVELOPE_VALUE_COUNT;

/** Evenly spaced meter levels around a capture. Offsets count from the trigger. */
export const levelTraceSchema = z.object({
  startOffsetSec: z.number(),
  intervalSec: z.number().positive(),
  levels: encodedLevelsSchema,
});

export type LevelTrace = z.infer<typeof levelTraceSchema>;

export interface LevelTracer {
  getTrace(): LevelTrace | null;
  /** The highest level since the start of the pre-roll. `null` without a reading. */
  getPeakLevel(): number | null;
  stopTracing(): void;
}

/** Collects the readings before `triggerMs` and all that follow. */
export function startLevelTracer(audioInput: AudioInput, triggerMs: number, preRollSec: number): LevelTracer {
  const meterLevels: number[] = [];
  let peakLevel: number | null = null;

  function addReading({ level, meterLevel, timeMs }: AudioReading): void {
    meterLevels.push(meterLevel);
    if (timeMs > triggerMs - preRollSec * 1000) peakLevel = Math.max(peakLevel ?? 0, Math.round(level));
  }

  audioInput.getRecentReadings().forEach(addReading);
  const startOffsetSec = (-meterLevels.length * BUFFER_DURATION_MS) / 1000;

  return {
    getPeakLevel: () => peakLevel,
    stopTracing: audioInput.subscribeToReadings(addReading),
    getTrace() {
      const valueCount = Math.min(meterLevels.length, MAX_TRACE_VALUE_COUNT);
      if (valueCount === 0) return null;
      const intervalSec = (meterLevels.length * BUFFER_DURATION_MS) / 1000 / valueCount;
      return { startOffsetSec, intervalSec, levels: encodeLevels(resampleLevels(meterLevels, valueCount)) };
    },
  };
}

/** The envelope of a file that starts `preRollSec` before the trigger. Time outside the trace reads 0. */
export function createEnvelope(trace: LevelTrace | null, preRollSec: number, durationSec: number): string {
  if (trace === null) return '';
  const traceLevels = decodeLevels(trace.levels);
  const startIndex = Math.round((-preRollSec - trace.startOffsetSec) / trace.intervalSec);
  const levels = Array.from(
    { length: Math.round(durationSec / trace.intervalSec) },
    (_, index) => traceLevels[startIndex + index] ?? 0,
  );
  return encodeLevels(resampleLevels(levels, Math.min(levels.length, MAX_ENVELOPE_VALUE_COUNT)));
}
