import { z } from 'zod';
import { BUFFER_DURATION_MS } from '../../../ports/microphone';
import { decodeLevels, encodedLevelsSchema, encodeLevels, resampleLevels } from '../../audio/levelEncoding';
import { encodeEnvelope, MAX_ENVELOPE_VALUE_COUNT } from '../../library/recording';
import { SECOND_MS } from '../../time/units';

/** Ten times the envelope's resolution, so that cutting the trace later costs no accuracy. */
const MAX_TRACE_VALUE_COUNT = 10 * MAX_ENVELOPE_VALUE_COUNT;

/** Evenly spaced meter levels of a capture. `startOffsetSec` counts from the trigger. */
export const levelTraceSchema = z.object({
  startOffsetSec: z.number(),
  intervalSec: z.number().positive(),
  levels: encodedLevelsSchema,
});

type LevelTrace = z.infer<typeof levelTraceSchema>;

interface LevelTracer {
  /** Takes the meter level of the next buffer. */
  addLevel(meterLevel: number): void;
  /** `null` before the first level. */
  getTrace(): LevelTrace | null;
}

/** The interval doubles whenever the trace would exceed `MAX_TRACE_VALUE_COUNT` values. */
export function createLevelTracer(startOffsetSec: number): LevelTracer {
  let levels: number[] = [];
  let bufferCount = 0;
  let buffersPerValue = 1;

  return {
    addLevel(meterLevel) {
      if (bufferCount === MAX_TRACE_VALUE_COUNT * buffersPerValue) {
        levels = resampleLevels(levels, MAX_TRACE_VALUE_COUNT / 2);
        buffersPerValue *= 2;
      }
      const index = Math.floor(bufferCount++ / buffersPerValue);
      levels[index] = Math.max(levels[index] ?? 0, meterLevel);
    },
    getTrace() {
      if (bufferCount === 0) return null;
      const intervalSec = (buffersPerValue * BUFFER_DURATION_MS) / SECOND_MS;
      return { startOffsetSec, intervalSec, levels: encodeLevels(levels) };
    },
  };
}

/** The envelope of a file that starts `startOffsetSec` after the trigger. Time outside `trace` reads 0. */
export function createEnvelope(trace: LevelTrace | null, startOffsetSec: number, durationSec: number): string {
  if (trace === null) return '';
  const traceLevels = decodeLevels(trace.levels);
  const startIndex = Math.round((startOffsetSec - trace.startOffsetSec) / trace.intervalSec);
  const levels = Array.from(
    { length: Math.round(durationSec / trace.intervalSec) },
    (_, index) => traceLevels[startIndex + index] ?? 0,
  );
  return encodeEnvelope(levels);
}
