import type { Adapters } from '../../ports/adapters';
import type { TriggerConfig, TriggerReading } from '../audio/trigger';
import { startInterval } from '../time/timers';
import type { StopReason } from './session';
import { createSessionAccumulator, type SessionAccumulator } from './sessionAccumulator';
import type { SessionService } from './sessionService';

const FLUSH_INTERVAL_MS = 30_000;

/** Writes one running session to storage. */
export interface SessionLog {
  readonly sessionId: string;
  /** Marks the end of the countdown or start delay. Later calls do nothing. */
  startListening(): void;
  addReading(reading: TriggerReading): void;
  countFailedCapture(): void;
  /** Writes the session now, ahead of the next interval. */
  flushSession(): void;
  endSession(reason: StopReason): void;
}

type Dependencies = Pick<Adapters, 'clock' | 'createId' | 'logError'> & { sessions: SessionService };

/** Stores the session at once, so that a process kill during the start delay is reported too. */
export function startSessionLog(
  { clock, createId, logError, sessions }: Dependencies,
  trigger: TriggerConfig,
): SessionLog {
  const sessionId = createId();
  // The session follows the monotonic clock, so a change of the wall clock cannot reorder it.
  const epochOffsetMs = clock.getEpochMs() - clock.getMonotonicMs();
  const cancelFlushInterval = startInterval(clock, FLUSH_INTERVAL_MS, () => writeSession(null));
  let accumulator: SessionAccumulator | null = null;
  let firstChangedIndex = 0;

  function getSessionEpochMs(): number {
    return Math.round(epochOffsetMs + clock.getMonotonicMs());
  }

  function writeSession(stopReason: StopReason | null): void {
    const endMs = getSessionEpochMs();
    const source = accumulator ?? createSessionAccumulator(sessionId, trigger, endMs);
    const lastIndex = Math.max(0, source.history.length - 1);
    sessions
      .saveSession({ session: source.getSession(endMs, stopReason), history: source.history }, firstChangedIndex)
      .then(
        () => (firstChangedIndex = lastIndex),
        (error: unknown) => logError(`Writing session ${sessionId}`, error),
      );
  }

  writeSession(null);

  return {
    sessionId,
    startListening() {
      accumulator ??= createSessionAccumulator(sessionId, trigger, getSessionEpochMs());
    },
    addReading: (reading) => accumulator?.addReading(reading, getSessionEpochMs()),
    countFailedCapture: () => accumulator?.countFailedCapture(),
    flushSession: () => writeSession(null),
    endSession(reason) {
      cancelFlushInterval();
      const isCancelledBeforeListening = reason === 'user' && accumulator === null;
      if (isCancelledBeforeListening) {
        sessions.deleteSession(sessionId).catch((error: unknown) => logError(`Deleting session ${sessionId}`, error));
      } else {
        writeSession(reason);
      }
    },
  };
}
