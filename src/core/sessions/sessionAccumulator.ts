import { BUFFER_DURATION_MS } from '../../ports/microphone';
import type { TriggerConfig, TriggerReading } from '../audio/trigger';
import { getDeviceTime } from '../time/zonedTime';
import { HISTORY_INTERVAL_MS } from './levelHistory';
import { createBlankIncident, INCIDENT_SEPARATION_MS } from './incident';
import { getSessionTime, type Gap, type Session, type StopReason } from './session';

/** The recorder restarts after each clip. A pause shorter than this is not logged as a gap. */
const MIN_GAP_MS = 2000;

/** Folds trigger readings into a session row and its level history. It does no I/O. */
export interface SessionAccumulator {
  readonly history: readonly number[];
  /** `epochMs` is the end of the reading's buffer and never decreases. Time without readings becomes a gap. */
  addReading(reading: TriggerReading, epochMs: number): void;
  countFailedCapture(): void;
  getSession(endMs: number, stopReason: StopReason | null): Session;
}

export function createSessionAccumulator(id: string, trigger: TriggerConfig, startMs: number): SessionAccumulator {
  const history: number[] = [];
  const session: Session = {
    id,
    startMs,
    endMs: startMs,
    stopReason: null,
    isStopAcknowledged: false,
    utcOffsetMinutes: getDeviceTime(startMs).utcOffsetMinutes,
    utcOffsetChanges: [],
    trigger,
    gaps: [],
    incidents: [],
    restrictions: [],
    raisedBackgrounds: [],
    isEstimated: false,
    note: '',
    updatedAtMs: {},
    loudestMoment: null,
    peakMeterLevel: 0,
    failedCaptureCount: 0,
  };
  let previousReading: TriggerReading | null = null;
  let previousReadingMs = startMs;

  function findGapsBefore(epochMs: number): Gap[] {
    return epochMs - previousReadingMs >= MIN_GAP_MS
      ? [{ startMs: previousReadingMs, endMs: epochMs, reason: 'noBuffers' }]
      : [];
  }

  function addToHistory(meterLevel: number, epochMs: number): void {
    const index = Math.floor((epochMs - startMs) / HISTORY_INTERVAL_MS);
    if (index >= history.length) {
      const time = getDeviceTime(epochMs);
      if (time.utcOffsetMinutes !== getSessionTime(session, epochMs).utcOffsetMinutes)
        session.utcOffsetChanges.push(time);
    }
    while (history.length <= index) history.push(0);
    history[index] = Math.max(history[index]!, meterLevel);
  }

  function addToPeaks(level: number, meterLevel: number, epochMs: number): void {
    const loudestLevel = session.loudestMoment?.level ?? -1;
    // In a very quiet room every level is 0, and only the adaptive trigger's meter tells sounds apart.
    if (level > loudestLevel || (level === loudestLevel && meterLevel > session.peakMeterLevel)) {
      session.loudestMoment = { epochMs, level, aboveBackgroundDb: null };
    }
    session.peakMeterLevel = Math.max(session.peakMeterLevel, meterLevel);
  }

  function addToIncidents(level: number, epochMs: number): void {
    // A trigger confirms a sound after its onset, so the preceding buffer belongs to the sound too.
    const onsetReading = previousReading?.isTriggered ? null : previousReading;
    const soundMs = onsetReading ? 2 * BUFFER_DURATION_MS : BUFFER_DURATION_MS;
    const peakLevel = Math.max(level, Math.round(onsetReading?.level ?? 0));
    const peak = { epochMs, level: peakLevel, aboveBackgroundDb: null };

    const incident = session.incidents[session.incidents.length - 1];
    const soundStartMs = Math.max(startMs, epochMs - soundMs);
    if (incident && soundStartMs - incident.endMs < INCIDENT_SEPARATION_MS) {
      incident.endMs = epochMs;
      if (peakLevel > incident.peak!.level) incident.peak = peak;
    } else {
      session.incidents.push({
        ...createBlankIncident(`${id}-${session.incidents.length}`, 'trigger', {
          startMs: soundStartMs,
          endMs: epochMs,
        }),
        peak,
      });
    }
  }

  return {
    history,
    addReading(reading, epochMs) {
      const level = Math.round(reading.level);
      const meterLevel = Math.round(reading.meterLevel);
      session.gaps.push(...findGapsBefore(epochMs));
      addToHistory(meterLevel, epochMs);
      addToPeaks(level, meterLevel, epochMs);
      if (reading.isTriggered) addToIncidents(level, epochMs);
      previousReading = reading;
      previousReadingMs = epochMs;
    },
    countFailedCapture() {
      session.failedCaptureCount++;
    },
    getSession: (endMs, stopReason) => ({
      ...session,
      endMs,
      stopReason,
      utcOffsetChanges: [...session.utcOffsetChanges],
      gaps: [...session.gaps, ...findGapsBefore(endMs)],
      incidents: session.incidents.map((incident) => ({ ...incident })),
    }),
  };
}
