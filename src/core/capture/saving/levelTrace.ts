import { z } from 'zod';
import { BUFFER_DURATION_MS } from '../../../ports/microphone';
import { decodeLevels, encodedLevelsSchema, encodeLevels, resampleLevels } from '../../audio/levelEncoding';
import { encodeEnvelope, MAX_ENVELOPE_VALUE_COUNT } from '../../library/recording';
import { SECOND_MS } from '../../time/units';
import type { AudioInput, AudioReading } from '../microphone/audioInput';
import type { RecorderRun } from '../microphone/recorder';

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

/**
 * One level for each buffer duration up to `endMs`, with 0 for a dropped buffer. A buffer that arrived late was
 * still captured before the next one, so the positions are assigned from the end.
 */
function spaceLevelsEvenly(meterLevels: readonly number[], arrivalTimesMs: readonly number[], endMs: number): number[] {
  const reversedLevels: number[] = [];
  for (let index = meterLevels.length - 1; index >= 0; index--) {
    const laterBufferCount = Math.floor((endMs - arrivalTimesMs[index]!) / BUFFER_DURATION_MS);
    while (reversedLevels.length < laterBufferCount) reversedLevels.push(0);
    reversedLevels.push(meterLevels[index]!);
  }
  return reversedLevels.reverse();
}

/** Collects the recent readings of `run` and all that follow. */
export function startLevelTracer(
  audioInput: AudioInput,
  run: RecorderRun,
  triggerMs: number,
  preRollSec: number,
): LevelTracer {
  const meterLevels: number[] = [];
  const arrivalTimesMs: number[] = [];
  let endMs = triggerMs;
  let peakLevel: number | null = null;

  function addReading({ level, meterLevel, timeMs, capturedMs }: AudioReading): void {
    if (timeMs <= run.timeline.startCallMs || run.status === 'closing') return;
    meterLevels.push(meterLevel);
    arrivalTimesMs.push(timeMs);
    endMs = capturedMs;
    if (timeMs > triggerMs - preRollSec * SECOND_MS) peakLevel = Math.max(peakLevel ?? 0, Math.round(level));
  }

  audioInput.getRecentReadings().forEach(addReading);

  return {
    getPeakLevel: () => peakLevel,
    stopTracing: audioInput.subscribeToReadings(addReading),
    getTrace() {
      if (meterLevels.length === 0) return null;
      const levels = spaceLevelsEvenly(meterLevels, arrivalTimesMs, endMs);
      const durationSec = (levels.length * BUFFER_DURATION_MS) / SECOND_MS;
      const valueCount = Math.min(levels.length, MAX_TRACE_VALUE_COUNT);
      return {
        startOffsetSec: (endMs - triggerMs) / SECOND_MS - durationSec,
        intervalSec: durationSec / valueCount,
        levels: encodeLevels(resampleLevels(levels, valueCount)),
      };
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
  return encodeEnvelope(levels);
}
