import { createSoundTracker } from '../audio/soundTracker';
import type { TriggerConfig, TriggerReading } from '../audio/trigger';
import { getDeviceTime } from '../time/zonedTime';
import { createBackgroundLog } from './backgroundLog';
import { createIncidentTracker } from './incidentTracker';
import { HISTORY_INTERVAL_MS } from './levelHistory';
import { createPeriodLog } from './periodLog';
import {
  createBlankSession,
  getSessionTime,
  type Gap,
  type Restriction,
  type Session,
  type StopReason,
} from './session';

/** The recorder restarts after each video. A shorter time without readings is not logged as a gap. */
export const MIN_GAP_MS = 2000;

/**
 * Folds trigger readings into a session row and its level history. It does no I/O. Every `epochMs` is on the session's
 * timeline.
 */
export interface SessionAccumulator {
  readonly history: readonly number[];
  /**
   * `epochMs` is the end of the reading's buffer and never decreases. A reading during a gap is ignored. Time without
   * readings outside a gap becomes a `noBuffers` gap.
   */
  addReading(reading: TriggerReading, epochMs: number): void;
  /** Ends any open gap. `epochMs` may precede the last reading, as when the input turns out to have been constant. */
  startGap(reason: Gap['reason'], epochMs: number): void;
  /** Does nothing without an open gap. */
  endGap(epochMs: number): void;
  /** Ends any open restriction and, unless `reason` is `null`, starts the next. */
  setRestriction(reason: Restriction['reason'] | null, epochMs: number): void;
  countFailedCapture(): void;
  /** An open gap or restriction is reported up to `endMs`, and stays open. */
  getSession(endMs: number, stopReason: StopReason | null): Session;
}

export function createSessionAccumulator(id: string, trigger: TriggerConfig, startMs: number): SessionAccumulator {
  const session = createBlankSession(id, trigger, getDeviceTime(startMs));
  const history: number[] = [];
  const soundTracker = createSoundTracker();
  const incidentTracker = createIncidentTracker(id, startMs);
  const backgroundLog = createBackgroundLog();
  const gapLog = createPeriodLog<Gap['reason']>(startMs);
  const restrictionLog = createPeriodLog<Restriction['reason']>(startMs);
  /** The end of the last reading or gap. */
  let loggedUntilMs = startMs;
  let maxLoudness = -Infinity;

  function hasMissingReadings(epochMs: number): boolean {
    return !gapLog.isOpen() && epochMs - loggedUntilMs >= MIN_GAP_MS;
  }

  function logMissingReadings(epochMs: number): void {
    if (!hasMissingReadings(epochMs)) return;
    gapLog.setReason('noBuffers', loggedUntilMs);
    gapLog.setReason(null, epochMs);
  }

  function addToHistory(meterLevel: number, epochMs: number): void {
    const index = Math.floor((epochMs - startMs) / HISTORY_INTERVAL_MS);
    if (index >= history.length) {
      const time = getDeviceTime(epochMs);
      if (time.utcOffsetMinutes !== getSessionTime(session, epochMs).utcOffsetMinutes) {
        session.utcOffsetChanges = [...session.utcOffsetChanges, time];
      }
    }
    while (history.length <= index) history.push(0);
    history[index] = Math.max(history[index]!, Math.round(meterLevel));
  }

  function addToPeaks({ level, aboveBackgroundDb, meterLevel }: TriggerReading, epochMs: number): void {
    const loudness = trigger.mode === 'level' ? level : aboveBackgroundDb;
    if (loudness <= maxLoudness) return;
    maxLoudness = loudness;
    session.loudestMoment = { epochMs, level: Math.round(level), aboveBackgroundDb: Math.round(aboveBackgroundDb) };
    session.peakMeterLevel = Math.round(meterLevel);
  }

  return {
    history,
    addReading(reading, epochMs) {
      if (gapLog.isOpen()) return;
      logMissingReadings(epochMs);
      loggedUntilMs = epochMs;
      addToHistory(reading.meterLevel, epochMs);
      if (!reading.isReady) return;
      addToPeaks(reading, epochMs);
      backgroundLog.addReading(reading, epochMs);
      const soundUpdate = soundTracker.addReading(reading, epochMs);
      if (soundUpdate) incidentTracker.addSoundUpdate(soundUpdate);
    },
    startGap(reason, epochMs) {
      logMissingReadings(epochMs);
      gapLog.setReason(reason, epochMs);
    },
    endGap(epochMs) {
      if (!gapLog.isOpen()) return;
      gapLog.setReason(null, epochMs);
      loggedUntilMs = epochMs;
    },
    setRestriction: (reason, epochMs) => restrictionLog.setReason(reason, epochMs),
    countFailedCapture() {
      session.failedCaptureCount++;
    },
    getSession(endMs, stopReason) {
      if (stopReason !== null) logMissingReadings(endMs);
      const gaps = [...gapLog.getPeriods(endMs)];
      // While the session runs, the missing readings may only be queued, so their gap is reported but not logged.
      if (stopReason === null && hasMissingReadings(endMs)) {
        gaps.push({ startMs: loggedUntilMs, endMs, reason: 'noBuffers' });
      }
      return {
        ...session,
        endMs,
        stopReason,
        gaps,
        restrictions: restrictionLog.getPeriods(endMs),
        raisedBackgrounds: backgroundLog.findRaisedBackgrounds(gaps),
        incidents: incidentTracker.getIncidents(),
      };
    },
  };
}
