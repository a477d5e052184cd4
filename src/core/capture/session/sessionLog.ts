import type { Adapters } from '../../../ports/adapters';
import { BUFFER_DURATION_MS } from '../../../ports/microphone';
import type { TriggerConfig } from '../../audio/trigger';
import type { Restriction, StopReason } from '../../sessions/session';
import { createSessionAccumulator, type SessionAccumulator } from '../../sessions/sessionAccumulator';
import type { SessionService } from '../../sessions/sessionService';
import { startInterval } from '../../time/timers';
import { HOUR_MS } from '../../time/units';
import type { AudioGap } from '../audioStream/audioStream';
import { getNextTimeOfDayMs } from '../../time/timeOfDay';
import type { AudioReading } from '../triggerStream';
import { createSessionTimeline } from './sessionTimeline';

const FLUSH_INTERVAL_MS = 30_000;
/** A firing is flushed within this delay, so that screens and a report after a process kill agree with its clip. */
const FIRING_FLUSH_DELAY_MS = 2000;
/** At the first noon after this duration, a session continues as a new one, so that each night has its own. */
const MIN_ROLLOVER_DURATION_MS = 12 * HOUR_MS;
const NOON_MINUTE_OF_DAY = 12 * 60;

export interface SessionPosition {
  sessionId: string;
  sessionStartMs: number;
  sessionOffsetMs: number;
}

/** Stores the readings and gaps from Arm to the end of listening. */
export interface SessionLog {
  /** Changes at the noon rollover. */
  getSessionId(): string;
  getPosition(monotonicMs: number): SessionPosition;
  /** Sets the session's start, after any countdown or start delay. Call it before `startGap` and `addReading`. */
  startListening(gap: AudioGap | null): void;
  /** Replaces any open gap. The next reading without a `gap` ends it. */
  startGap(gap: AudioGap): void;
  addReading(reading: AudioReading, gap: AudioGap | null, restriction: Restriction['reason'] | null): void;
  countFailedCapture(): void;
  /** Writes the session now, ahead of the next interval. */
  flushSession(): void;
  /** A stop time that has passed takes precedence over `reason`. */
  endSession(reason: StopReason): void;
  discardSession(): void;
}

interface RunningSession {
  id: string;
  startMs: number;
  rolloverMs: number;
  accumulator: SessionAccumulator;
  /** The first history value that no successful write has covered. */
  firstChangedIndex: number;
}

type Dependencies = Pick<Adapters, 'appVisibility' | 'clock' | 'createId' | 'logError'> & {
  sessions: SessionService;
};

/**
 * Stores the session at once, so that a process kill during the start delay is reported too. Gaps and readings arrive
 * in monotonic time, `stopEpochMs` is wall-clock time, and every other time is on the `SessionTimeline`.
 */
export function startSessionLog(
  { appVisibility, clock, createId, logError, sessions }: Dependencies,
  triggerConfig: TriggerConfig,
  stopEpochMs: number,
): SessionLog {
  const cancelFlushInterval = startInterval(clock, FLUSH_INTERVAL_MS, flushSession);
  const unsubscribeFromVisibility = appVisibility.subscribe(flushSession);
  let timeline = createSessionTimeline(clock);
  let session = createRunningSession(createId(), timeline.getCurrentMs());
  /** The end of the last reading, or the start of a later gap. */
  let lastEventMs = session.startMs;
  let firingFlushDueMs = Infinity;
  let hasStartedListening = false;

  function createRunningSession(id: string, startMs: number): RunningSession {
    const rolloverMs = getNextTimeOfDayMs(NOON_MINUTE_OF_DAY, startMs + MIN_ROLLOVER_DURATION_MS);
    return {
      id,
      startMs,
      rolloverMs,
      accumulator: createSessionAccumulator(id, triggerConfig, startMs),
      firstChangedIndex: 0,
    };
  }

  async function writeSession(source: RunningSession, endMs: number, stopReason: StopReason | null): Promise<void> {
    const { id, accumulator, firstChangedIndex } = source;
    const { history } = accumulator;
    const lastIndex = Math.max(0, history.length - 1);
    // In the background, Android would queue every render. The flush on return publishes the session.
    const shouldPublish = stopReason !== null || appVisibility.getState() === 'foreground';
    try {
      const entry = { session: accumulator.getSession(endMs, stopReason), history };
      if (shouldPublish) await sessions.saveSession(entry, firstChangedIndex);
      else await sessions.saveSessionUnpublished(entry, firstChangedIndex);
      source.firstChangedIndex = lastIndex;
    } catch (error) {
      logError(`Writing session ${id}`, error);
    }
  }

  /** `stopEpochMs` on the timeline. Nothing is logged after it, also if the phone slept through it. */
  function getStopTimeMs(): number {
    return timeline.getCurrentMs() + stopEpochMs - clock.getEpochMs();
  }

  function writeSessionUntilNow(stopReason: StopReason | null): void {
    const endMs = Math.max(lastEventMs, Math.min(timeline.getCurrentMs(), getStopTimeMs()));
    // Keeps the duration 0. The accumulator would log the start delay, which has no readings, as a `noBuffers` gap.
    if (!hasStartedListening) session = createRunningSession(session.id, endMs);
    void writeSession(session, endMs, stopReason);
  }

  function flushSession(): void {
    firingFlushDueMs = Infinity;
    writeSessionUntilNow(null);
  }

  function stopFlushing(): void {
    cancelFlushInterval();
    unsubscribeFromVisibility();
  }

  function convertTime(monotonicMs: number): number {
    return Math.max(session.startMs, timeline.convertTime(monotonicMs));
  }

  function startGap({ reason, startMs }: AudioGap): void {
    timeline.reportGap();
    const gapStartMs = Math.min(convertTime(startMs), getStopTimeMs());
    lastEventMs = Math.max(lastEventMs, gapStartMs);
    session.accumulator.startGap(reason, gapStartMs);
  }

  function replaceSession(id: string, startMs: number, gap: AudioGap | null): void {
    session = createRunningSession(id, startMs);
    lastEventMs = startMs;
    if (gap) startGap(gap);
    flushSession();
  }

  flushSession();

  return {
    flushSession,
    startGap,
    getSessionId: () => session.id,
    getPosition: (monotonicMs) => ({
      sessionId: session.id,
      sessionStartMs: session.startMs,
      sessionOffsetMs: convertTime(monotonicMs) - session.startMs,
    }),
    startListening(gap) {
      hasStartedListening = true;
      timeline = createSessionTimeline(clock);
      replaceSession(session.id, timeline.getCurrentMs(), gap);
    },
    addReading(reading, gap, restriction) {
      timeline.reportBuffer();
      const startMs = convertTime(reading.endMs - BUFFER_DURATION_MS);
      if (gap === null) session.accumulator.endGap(startMs);
      if (startMs >= session.rolloverMs) {
        void writeSession(session, startMs, 'continued');
        replaceSession(createId(), startMs, gap);
      }
      lastEventMs = convertTime(reading.endMs);
      session.accumulator.setRestriction(restriction, startMs);
      session.accumulator.addReading(reading, lastEventMs);
      if (reading.isTriggered) firingFlushDueMs = Math.min(firingFlushDueMs, lastEventMs + FIRING_FLUSH_DELAY_MS);
      if (lastEventMs >= firingFlushDueMs) flushSession();
    },
    countFailedCapture: () => session.accumulator.countFailedCapture(),
    endSession(reason) {
      stopFlushing();
      writeSessionUntilNow(clock.getEpochMs() >= stopEpochMs ? 'stopTime' : reason);
    },
    discardSession() {
      stopFlushing();
      sessions.deleteSession(session.id).catch((error: unknown) => logError(`Deleting session ${session.id}`, error));
    },
  };
}
