import type { Session } from '../../src/core/sessions/session';
import { createSessionAccumulator } from '../../src/core/sessions/sessionAccumulator';
import { SECOND_MS } from '../../src/core/time/units';
import { BUFFER_DURATION_MS } from '../../src/ports/microphone';
import { createReading } from '../fakes/readings';

/** Both times are multiples of `BUFFER_DURATION_MS`, and `durationMs` is at least two buffers. */
export interface TestSound {
  /** From the session's start. */
  offsetMs: number;
  durationMs: number;
  level?: number;
  aboveBackgroundDb?: number;
}

/** `count` sounds of `durationMs`, one every `periodMs` from `firstOffsetMs` on. */
export function repeatSound(count: number, periodMs: number, durationMs: number, firstOffsetMs = 0): TestSound[] {
  return Array.from({ length: count }, (_, index) => ({ offsetMs: firstOffsetMs + index * periodMs, durationMs }));
}

/** Runs `sounds` (disjoint, in time order) through the real accumulator, with silence between them. */
export function measureSession(
  { id, startMs, endMs }: Pick<Session, 'id' | 'startMs' | 'endMs'>,
  sounds: readonly TestSound[],
): Session {
  const accumulator = createSessionAccumulator(id, { mode: 'adaptive', sensitivity: 'medium' }, startMs);
  const quietReading = createReading({ level: 0, aboveBackgroundDb: 0 });
  let nowMs = startMs;

  function addSilence(untilMs: number): void {
    for (; nowMs + SECOND_MS <= untilMs; nowMs += SECOND_MS) accumulator.addReading(quietReading, nowMs + SECOND_MS);
    nowMs = untilMs;
  }

  for (const { offsetMs, durationMs, level = 50, aboveBackgroundDb = 20 } of sounds) {
    addSilence(startMs + offsetMs);
    const reading = createReading({ level, aboveBackgroundDb });
    // A trigger confirms a sound in its second buffer.
    for (let index = 0; index < durationMs / BUFFER_DURATION_MS; index++) {
      nowMs += BUFFER_DURATION_MS;
      accumulator.addReading({ ...reading, isTriggered: index > 0 }, nowMs);
    }
  }
  addSilence(endMs);
  return accumulator.getSession(endMs, 'user');
}
