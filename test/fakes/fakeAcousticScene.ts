import type { Clock } from '../../src/ports/clock';

/** Times are monotonic. */
export interface Sound {
  level: number;
  startMs: number;
  endMs: number;
}

export const NOISE_FLOOR_LEVEL = 20;

/** The input of the fake microphone: a background level and timed sounds. */
export function createFakeAcousticScene(clock: Clock) {
  let backgroundLevel = NOISE_FLOOR_LEVEL;
  let sounds: Sound[] = [];

  return {
    setBackgroundLevel(level: number) {
      backgroundLevel = level;
    },
    /** Does not advance the clock. */
    startSound(level: number, durationMs: number, delayMs = 0): Sound {
      const startMs = clock.getMonotonicMs() + delayMs;
      const sound = { level, startMs, endMs: startMs + durationMs };
      sounds.push(sound);
      return sound;
    },
    /** `timeMs` must not decrease from call to call. */
    getLevel(timeMs: number) {
      sounds = sounds.filter(({ endMs }) => endMs > timeMs);
      return Math.max(backgroundLevel, ...sounds.filter(({ startMs }) => startMs <= timeMs).map(({ level }) => level));
    },
  };
}

export type FakeAcousticScene = ReturnType<typeof createFakeAcousticScene>;
