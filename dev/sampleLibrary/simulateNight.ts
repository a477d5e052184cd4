import { createSessionAccumulator } from '../../src/core/sessions/sessionAccumulator';
import type { SessionWithHistory } from '../../src/core/sessions/sessionService';
import { DEFAULT_SETTINGS } from '../../src/core/settings/settings';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/core/time/units';
import { BUFFER_DURATION_MS } from '../../src/ports/microphone';
import { createRandom } from '../signalMath';
import { BACKGROUND_LEVEL, MANUAL_SUBJECT } from './clipTemplates';
import { createSampleClip, type ClipRequest, type SampleClip } from './createSampleClip';
import { MANUAL_RECORDING_COORDINATES, type NightPlan } from './nightPlans';
import { createReading } from '../../test/fakes/readings';

const { threshold } = DEFAULT_SETTINGS;
const GAP_MS = 14 * MINUTE_MS;
/** Per second, of a sound that stays below the threshold. */
const SOFT_SOUND_PROBABILITY = 0.002;

export interface SampleNight extends SessionWithHistory {
  clips: SampleClip[];
}

/** Runs the levels of one night, which ends at about `morningMs`, through the app's trigger and session accumulator. */
export function simulateNight(plan: NightPlan, nightIndex: number, morningMs: number): SampleNight {
  const getRandom = createRandom(1_000_003 * (nightIndex + 1));
  const sessionId = `night-${nightIndex}`;
  const startMs = morningMs - 8 * HOUR_MS - Math.round(getRandom() * 40 * MINUTE_MS);
  const endMs = morningMs - Math.round(getRandom() * 25 * MINUTE_MS) - (plan.isEndedByCall ? 3 * HOUR_MS : 0);
  const accumulator = createSessionAccumulator(sessionId, { mode: 'level', threshold }, startMs);
  const clips: SampleClip[] = [];
  let nowMs = startMs;

  function addLevel(level: number, stepMs: number): void {
    nowMs += stepMs;
    accumulator.addReading(createReading({ level, isTriggered: level >= threshold }), nowMs);
  }

  /** The background is quietest in the middle of the night. */
  function addBackground(untilMs: number): void {
    while (nowMs + SECOND_MS <= untilMs) {
      const floorLevel = BACKGROUND_LEVEL + 5 - 12 * Math.sin((Math.PI * (nowMs - startMs)) / (morningMs - startMs));
      const softSoundLevel = getRandom() < SOFT_SOUND_PROBABILITY ? 24 * getRandom() ** 3 : 0;
      addLevel(floorLevel + softSoundLevel + 3 * getRandom(), SECOND_MS);
    }
  }

  function addClip(request: Omit<ClipRequest, 'id' | 'nightIndex' | 'levelOffset'>): SampleClip {
    const levelOffset = Math.round(8 * getRandom() - 4);
    const clip = createSampleClip({ ...request, id: `${sessionId}-clip-${clips.length}`, nightIndex, levelOffset });
    clips.push(clip);
    return clip;
  }

  for (const [incidentIndex, [subject, recordingCount]] of plan.incidents.entries()) {
    addBackground(startMs + ((incidentIndex + 0.2 + 0.3 * getRandom()) * (endMs - startMs)) / plan.incidents.length);
    for (let clipIndex = 0; clipIndex < recordingCount; clipIndex++) {
      const { levels } = addClip({ subject, clipIndex, startMs: nowMs, sessionId, coordinates: plan.coordinates });
      for (const level of levels) addLevel(level, BUFFER_DURATION_MS);
      addBackground(nowMs + 5 * SECOND_MS + getRandom() * 3 * MINUTE_MS);
    }
    if (plan.hasGap && incidentIndex === 0) {
      addBackground(nowMs + HOUR_MS);
      nowMs += GAP_MS;
    }
  }
  addBackground(endMs);
  if (plan.hasManualRecording) {
    const coordinates = MANUAL_RECORDING_COORDINATES;
    addClip({ subject: MANUAL_SUBJECT, clipIndex: 0, startMs: startMs - 7 * HOUR_MS, sessionId: null, coordinates });
  }

  const session = accumulator.getSession(nowMs, plan.isEndedByCall ? 'call' : 'user');
  return { session: { ...session, isStopAcknowledged: true }, history: accumulator.history, clips };
}
