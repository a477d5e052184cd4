import { createActor, type SnapshotFrom } from 'xstate';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import type { CancelTimer } from '../../ports/clock';
import type { Observable } from '../../ports/observable';
import {
  createCaptureMachine,
  type CaptureContext,
  type CaptureEvent,
  type MachineDependencies,
} from './captureMachine';
import type { ActiveCapture } from './runCapture';

export type CapturePhase =
  'idle' | 'preparing' | 'startDelay' | 'countdown' | 'armed' | 'recording' | 'saving' | 'cooldown';

/** The machine's state as plain values. It holds no level, so a meter reading never changes it. */
export interface CaptureState extends Pick<
  CaptureContext,
  'trigger' | 'countdownRemainingSec' | 'phaseStartMs' | 'listeningStartMs'
> {
  phase: CapturePhase;
  /** Set from Arm until the session ends. */
  sessionId: string | null;
  capture: ActiveCapture['row'] | null;
}

export interface CaptureActor {
  store: Observable<CaptureState>;
  sendEvent(event: CaptureEvent): void;
}

type CaptureSnapshot = SnapshotFrom<ReturnType<typeof createCaptureMachine>>;

function getPhase({ value }: CaptureSnapshot): CapturePhase {
  if (value === 'idle') return 'idle';
  if (typeof value.active === 'string') return value.active;
  if ('countdown' in value.active) return 'countdown';
  return value.active.capturing === 'saving' ? 'saving' : 'recording';
}

function selectState(snapshot: CaptureSnapshot): CaptureState {
  const { session, capture, trigger, countdownRemainingSec, phaseStartMs, listeningStartMs } = snapshot.context;
  return {
    phase: getPhase(snapshot),
    sessionId: session?.sessionId ?? null,
    capture: capture?.row ?? null,
    trigger,
    countdownRemainingSec,
    phaseStartMs,
    listeningStartMs,
  };
}

/** Runs the capture machine on the injected clock. */
export function startCaptureActor(dependencies: MachineDependencies): CaptureActor {
  const actor = createActor(createCaptureMachine(dependencies), {
    clock: {
      setTimeout: (callback: () => void, delayMs: number) => dependencies.clock.startTimer(delayMs, callback),
      clearTimeout: (cancelTimer: CancelTimer) => cancelTimer(),
    },
  }).start();
  const store = createStore(() => selectState(actor.getSnapshot()));
  actor.subscribe((snapshot) => {
    const state = selectState(snapshot);
    if (!shallow(state, store.getState())) store.setState(state);
  });

  return { store, sendEvent: (event) => actor.send(event) };
}
