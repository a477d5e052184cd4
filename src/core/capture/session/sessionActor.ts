import { createActor, type Actor, type SnapshotFrom } from 'xstate';
import type { CancelTimer, Clock } from '../../../ports/clock';
import type { createSessionMachine } from './sessionMachine';

type SessionMachine = ReturnType<typeof createSessionMachine>;
export type SessionActor = Pick<Actor<SessionMachine>, 'send' | 'getSnapshot' | 'subscribe'>;
export type SessionSnapshot = SnapshotFrom<SessionMachine>;

/** Runs `machine` with its delays on `clock`. */
export function startSessionActor(clock: Clock, machine: SessionMachine): SessionActor {
  return createActor(machine, {
    clock: {
      setTimeout: (callback: () => void, delayMs: number) => clock.startTimer(delayMs, callback),
      clearTimeout: (cancelTimer: CancelTimer) => cancelTimer(),
    },
  }).start();
}
