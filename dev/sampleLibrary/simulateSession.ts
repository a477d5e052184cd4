import { convertDbToMeterLevel, getThresholdDb } from '../../src/core/audio/meterScale';
import type { TriggerConfig, TriggerReading } from '../../src/core/audio/trigger';
import type { Recording } from '../../src/core/library/recording';
import type { Incident } from '../../src/core/sessions/incident';
import type { Period } from '../../src/core/sessions/period';
import { createSessionAccumulator } from '../../src/core/sessions/sessionAccumulator';
import type { SessionWithHistory } from '../../src/core/sessions/sessionService';
import { getNightIndex } from '../../src/core/time/night';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/core/time/units';
import { getDeviceTime } from '../../src/core/time/zonedTime';
import { BUFFER_DURATION_MS } from '../../src/ports/microphone';
import { createRandom } from '../signalMath';
import { PRE_ROLL_SEC, SUBJECTS } from './clipTemplates';
import { createClipReadings, createSampleRecording, DB_PER_LEVEL, type SampleClip } from './createSampleClip';
import { MANUAL_RECORDING_COORDINATES } from './nightPlans';
import { BACKGROUND_LEVEL, renderSoundtrack, SAMPLE_TRIGGER } from './renderSoundtrack';
import type { ClockTime, IncidentPlan, PlannedPeriod, SessionPlan } from './sessionPlan';

const MANUAL_TEMPLATE = SUBJECTS.streamVideo.templates[0]!;
const BACKGROUND_READING_COUNT = 16;

export interface SampleSession extends SessionWithHistory {
  clips: SampleClip[];
}

/** The epoch time of the first `clockTime` at or after `earliestMs`. */
function resolveTime(clockTime: ClockTime, earliestMs: number): number {
  const [hours = 0, minutes = 0] = clockTime.split(':').map(Number);
  const epochMs = new Date(earliestMs).setHours(hours, minutes, 0, 0);
  return epochMs < earliestMs ? epochMs + DAY_MS : epochMs;
}

/** Readings that do not fire, with a background `riseDb` above the baseline. */
function createBackgroundReadings(trigger: TriggerConfig, riseDb: number): TriggerReading[] {
  const [quietReading] = renderSoundtrack(MANUAL_TEMPLATE.soundtrack).readings;
  const { sensitivity } = SAMPLE_TRIGGER;
  return Array.from({ length: BACKGROUND_READING_COUNT }, (_, index) => {
    const aboveBackgroundDb = (0.1 + (0.2 * index) / BACKGROUND_READING_COUNT) * getThresholdDb(sensitivity);
    const level = BACKGROUND_LEVEL + (riseDb + aboveBackgroundDb) / DB_PER_LEVEL;
    const meterLevel = trigger.mode === 'level' ? level : convertDbToMeterLevel(aboveBackgroundDb, sensitivity);
    return {
      ...quietReading!,
      level,
      aboveBackgroundDb,
      meterLevel,
      backgroundDb: quietReading!.backgroundDb + riseDb,
    };
  });
}

/** The user has tagged the start of each incident, so the rest get suggestions, and has not watched the latest night. */
function createUserEdits(
  { daysAgo }: SessionPlan,
  { subject, note = '', edits }: IncidentPlan,
  clipIndex: number,
): Pick<Recording, 'isWatched' | 'note' | 'tagIds'> {
  const isTagged = clipIndex < (daysAgo === 0 ? 1 : 3);
  const hasCouncilTag = clipIndex === 0 && edits?.effect !== undefined;
  return {
    isWatched: daysAgo > 0,
    note: clipIndex === 0 ? note : '',
    tagIds: [...(isTagged ? [subject.tagId] : []), ...(hasCouncilTag ? ['council'] : [])],
  };
}

/** Drops what storage format 1 did not store. */
function convertToEstimate(incident: Incident): Incident {
  return { ...incident, soundCount: null, peak: incident.peak && { ...incident.peak, aboveBackgroundDb: null } };
}

/** Runs the readings of one session, which starts on the date that begins at `midnightMs`, through the accumulator. */
export function simulateSession(plan: SessionPlan, sessionIndex: number, midnightMs: number): SampleSession {
  const getRandom = createRandom(1_000_003 * (sessionIndex + 1));
  const sessionId = `night-${sessionIndex}`;
  const startMs = resolveTime(plan.startTime, midnightMs);
  const trigger = plan.overrides?.trigger ?? SAMPLE_TRIGGER;
  const accumulator = createSessionAccumulator(sessionId, trigger, startMs);
  const clips: SampleClip[] = [];
  let nowMs = startMs;

  function resolvePeriod({ startTime, minuteCount }: PlannedPeriod): Period {
    const periodStartMs = resolveTime(startTime, startMs);
    return { startMs: periodStartMs, endMs: periodStartMs + minuteCount * MINUTE_MS };
  }

  const gap = plan.gap && { ...resolvePeriod(plan.gap), reason: plan.gap.reason };
  const steadyPeriod = plan.steadySound && resolvePeriod(plan.steadySound);
  const quietReadings = createBackgroundReadings(trigger, 0);
  const raisedReadings = createBackgroundReadings(trigger, plan.steadySound?.riseDb ?? 0);
  const containsCurrentTime = (period: Period): boolean => period.startMs <= nowMs && nowMs < period.endMs;

  function addBackground(untilMs: number): void {
    while (nowMs < untilMs) {
      nowMs = Math.min(untilMs, nowMs + SECOND_MS);
      if (gap && containsCurrentTime(gap)) accumulator.startGap(gap.reason, nowMs);
      else accumulator.endGap(nowMs);
      const readings = steadyPeriod && containsCurrentTime(steadyPeriod) ? raisedReadings : quietReadings;
      accumulator.addReading(readings[Math.floor(getRandom() * readings.length)]!, nowMs);
    }
  }

  function addIncident(incident: IncidentPlan): void {
    const { subject, recordingCount, minuteCount } = incident;
    const period = resolvePeriod(incident);
    const getClipDueMs = (clipIndex: number): number =>
      period.startMs + (clipIndex * minuteCount * MINUTE_MS) / recordingCount;
    addBackground(period.startMs);
    for (let clipCount = 0; nowMs < period.endMs || clipCount < recordingCount;) {
      const isRecorded = clipCount < recordingCount && nowMs >= getClipDueMs(clipCount);
      const template = subject.templates[clipCount % subject.templates.length]!;
      // Recorded clips have the higher `loudnessFactor`, so an incident's peak is in one of them.
      const readings = createClipReadings(template, isRecorded ? 0.9 + 0.2 * getRandom() : 0.45 + 0.4 * getRandom());
      if (isRecorded) {
        const triggerMs = nowMs + PRE_ROLL_SEC * SECOND_MS;
        const recording: Recording = {
          ...createSampleRecording(`${sessionId}-clip-${clips.length}`, template, readings, triggerMs),
          ...createUserEdits(plan, incident, clipCount++),
          ...(plan.coordinates && { ...plan.coordinates, accuracyM: 12 }),
          trigger: 'sound',
          triggerLevel: Math.round(readings.find(({ isTriggered }) => isTriggered)?.level ?? 0),
          preRollSec: PRE_ROLL_SEC,
          sessionId,
          sessionOffsetMs: triggerMs - startMs,
          nightIndex: getNightIndex(getDeviceTime(startMs)),
        };
        clips.push({ recording, template });
      }
      for (const reading of readings) accumulator.addReading(reading, (nowMs += BUFFER_DURATION_MS));
      if (getRandom() < subject.pauseProbability) addBackground(nowMs + Math.round(getRandom() * MINUTE_MS));
    }
  }

  plan.incidents.forEach(addIncident);
  addBackground(resolveTime(plan.endTime, startMs));
  if (plan.hasManualRecording) {
    const readings = createClipReadings(MANUAL_TEMPLATE, 1);
    const recording = createSampleRecording(`manual-${sessionIndex}`, MANUAL_TEMPLATE, readings, startMs - 7 * HOUR_MS);
    const details = { ...MANUAL_RECORDING_COORDINATES, accuracyM: 12, isWatched: true, tagIds: ['garden'] };
    clips.push({ recording: { ...recording, ...details }, template: MANUAL_TEMPLATE });
  }

  const measuredSession = accumulator.getSession(nowMs, 'user');
  const incidents = measuredSession.incidents.map((incident, index) => ({
    ...incident,
    ...plan.incidents[index]?.edits,
  }));
  const session = {
    ...measuredSession,
    ...plan.overrides,
    isStopAcknowledged: true,
    restrictions: plan.restriction ? [{ ...resolvePeriod(plan.restriction), reason: plan.restriction.reason }] : [],
    incidents: plan.overrides?.isEstimated ? incidents.map(convertToEstimate) : incidents,
  };
  return { session, history: accumulator.history, clips };
}
