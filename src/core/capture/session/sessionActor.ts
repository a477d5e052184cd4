import { createActor, type Actor, type SnapshotFrom } from 'xstate';
import type { CancelTimer } from '../../../ports/clock';
import type { MachineDependencies } from './machineSetup';
import { createSessionMachine } from './sessionMachine';

type SessionMachine = ReturnType<typeof createSessionMachine>;
export type SessionActor = Pick<Actor<SessionMachine>, 'send' | 'getSnapshot' | 'subscribe'>;
export type SessionSnapshot = SnapshotFrom<SessionMachine>;

/** Runs the session machine on the injected clock. */
export function startSessionActor(dependencies: MachineDependencies): SessionActor {
  return createActor(createSessionMachine(dependencies), {
    clock: {
      setTimeout: (callback: () => void, delayMs: number) => dependencies.clock.startTimer(delayMs, callback),
      clearTimeout: (cancelTimer: CancelTimer) => cancelTimer(),
    },
  }).start();
}
