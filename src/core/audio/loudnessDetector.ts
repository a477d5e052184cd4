import { computeStartUpFactor, createBackground, LEARNING_BUFFER_COUNT, TOLERANCE_DB } from './background';
import { convertSecToBufferCount } from './bufferCount';
import { ADAPTIVE_METER_THRESHOLD } from './trigger';

const BASELINE_QUANTILE = 0.5;
const SETTLED_BUFFER_COUNT = convertSecToBufferCount(5);
/** Without this cap, barking that is under way at the start would pass for gusts. */
const MAX_GUST_ALLOWANCE_DB = 3;
/** A sound is sustained once its loud buffers span this many. */
const SUSTAINED_BUFFER_COUNT = convertSecToBufferCount(3);
/** A sustained sound stays loud down to this far below the threshold. */
const HYSTERESIS_DB = 2;
/** Longer than the pause between two barks, snores or songs. */
const MAX_PAUSE_BUFFER_COUNT = convertSecToBufferCount(10);
/** Without this cap, a loud machine that is left on would trigger for ever. */
const MAX_SOUND_BUFFER_COUNT = convertSecToBufferCount(60 * 60);
/** After this many loud buffers, a sound keeps triggering through pauses of up to `HOLD_BUFFER_COUNT`. */
const LOUD_BUFFER_COUNT_BEFORE_HOLD = convertSecToBufferCount(5);
const HOLD_BUFFER_COUNT = convertSecToBufferCount(2);

/** Finds a sound that is loud against the background, and does not learn it as background while it lasts. */
export interface LoudnessDetector {
  /** Takes the level of all bands together. Returns the meter level, not clamped. */
  processLevel(levelDb: number): number;
  /** True if the latest buffer triggered as part of a sustained sound. */
  isInSustainedSound(): boolean;
}

/** Loud buffers with no pause longer than `MAX_PAUSE_BUFFER_COUNT` between them. */
interface LoudSound {
  firstBufferIndex: number;
  lastBufferIndex: number;
  loudBufferCount: number;
}

/** A buffer is loud from `loudRiseDb` above the median level, plus an allowance in a gusty background. */
export function createLoudnessDetector(getLoudRiseDb: () => number): LoudnessDetector {
  let background = createBackground(BASELINE_QUANTILE);
  let bufferIndex = -1;
  let sound: LoudSound | null = null;

  function isSustained(): boolean {
    return sound !== null && sound.lastBufferIndex - sound.firstBufferIndex >= SUSTAINED_BUFFER_COUNT;
  }

  function isTriggered(): boolean {
    if (!sound) return false;
    const holdBufferCount = sound.loudBufferCount >= LOUD_BUFFER_COUNT_BEFORE_HOLD ? HOLD_BUFFER_COUNT : 0;
    return bufferIndex - sound.lastBufferIndex <= holdBufferCount;
  }

  function endSoundIfDue(): void {
    if (!sound) return;
    if (bufferIndex - sound.lastBufferIndex > MAX_PAUSE_BUFFER_COUNT) {
      sound = null;
    } else if (bufferIndex - sound.firstBufferIndex >= MAX_SOUND_BUFFER_COUNT) {
      sound = null;
      background = createBackground(BASELINE_QUANTILE);
      bufferIndex = 0;
    }
  }

  function getThresholdDb(): number {
    if (bufferIndex < LEARNING_BUFFER_COUNT) return Infinity;
    const gustAllowanceDb = Math.min(MAX_GUST_ALLOWANCE_DB, Math.max(0, background.getUsualRiseDb() - TOLERANCE_DB));
    const hysteresisDb = isSustained() ? HYSTERESIS_DB : 0;
    return (
      getLoudRiseDb() * computeStartUpFactor(bufferIndex + 1, SETTLED_BUFFER_COUNT) + gustAllowanceDb - hysteresisDb
    );
  }

  return {
    isInSustainedSound: () => isSustained() && isTriggered(),
    processLevel(levelDb) {
      bufferIndex++;
      endSoundIfDue();
      const riseDb = background.subtractBaseline(levelDb);
      const thresholdDb = getThresholdDb();
      if (riseDb >= thresholdDb) {
        sound ??= { firstBufferIndex: bufferIndex, lastBufferIndex: bufferIndex, loudBufferCount: 0 };
        sound.lastBufferIndex = bufferIndex;
        sound.loudBufferCount++;
      } else if (!isSustained()) {
        background.learnBuffer(levelDb, riseDb);
      }
      return isTriggered()
        ? ADAPTIVE_METER_THRESHOLD + Math.max(0, riseDb - thresholdDb)
        : ADAPTIVE_METER_THRESHOLD * (riseDb / thresholdDb);
    },
  };
}
