import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Observable } from '../../ports/observable';
import type { Restriction } from '../sessions/session';
import type { Settings } from '../settings/settings';
import { isInputPaused, type AudioGap } from './audioStream/audioStream';
import type { ClipRequest } from './session/clipRequest';
import type { Conditions } from './session/conditions';
import type { SessionActor, SessionSnapshot } from './session/sessionActor';
import type { SessionContext } from './session/sessionContext';

/** Saving is no phase, because it runs beside every other: see `SaveQueue.store`. */
export type CapturePhase =
  'idle' | 'preparing' | 'startDelay' | 'countdown' | 'armed' | 'paused' | 'recording' | 'cooldown';

/** The state that screens render. It holds no level, so a reading alone never changes it. Times are monotonic. */
export interface CaptureState extends Pick<
  SessionContext,
  'trigger' | 'countdownRemainingSec' | 'phaseStartMs' | 'listeningStartMs' | 'isPausedByUser'
> {
  phase: CapturePhase;
  /** The settings that the session or manual recording began with. `null` in Idle. */
  activeSettings: Settings | null;
  /** Set from Arm until listening ends. */
  sessionId: string | null;
  clip: Pick<ClipRequest, 'kind' | 'trigger' | 'triggerMs' | 'triggerLevel' | 'preRollSec'> | null;
  /** The cause and start of `paused`, or `noSignal`, which can accompany any phase. Also set in Idle. */
  gap: AudioGap | null;
  /** `cameraFailed` is "sound only". `storage` and `liteLimit` are "measuring only". `null` in Idle. */
  restriction: Restriction['reason'] | null;
}

function getPhase(snapshot: SessionSnapshot, gap: AudioGap | null): CapturePhase {
  if (snapshot.matches('idle')) return 'idle';
  // A running clip and a countdown take precedence over a gap, because a manual video goes on without sound.
  if (snapshot.context.clipRequest !== null) return 'recording';
  if (snapshot.matches({ active: { starting: 'countdown' } })) return 'countdown';
  if (isInputPaused(gap)) return 'paused';
  if (snapshot.matches({ active: 'armed' })) return 'armed';
  if (snapshot.matches({ active: 'cooldown' })) return 'cooldown';
  if (snapshot.matches({ active: 'recording' })) return 'recording';
  return snapshot.matches({ active: { starting: 'startDelay' } }) ? 'startDelay' : 'preparing';
}

function selectState(snapshot: SessionSnapshot, conditions: Conditions): CaptureState {
  const { context } = snapshot;
  const gap = conditions.gap.getState();
  const phase = getPhase(snapshot, gap);
  return {
    phase,
    gap,
    activeSettings: phase === 'idle' ? null : context.settings,
    restriction: phase === 'idle' ? null : conditions.findRestriction(context),
    sessionId: context.sessionLog?.getSessionId() ?? null,
    clip: context.clipRequest,
    trigger: context.trigger,
    countdownRemainingSec: context.countdownRemainingSec,
    phaseStartMs: context.phaseStartMs,
    listeningStartMs: context.listeningStartMs,
    isPausedByUser: context.isPausedByUser,
  };
}

/** Updates after each event of the machine, which includes every reading, and when `gap` changes. */
export function createCaptureStore(actor: SessionActor, conditions: Conditions): Observable<CaptureState> {
  const store = createStore(() => selectState(actor.getSnapshot(), conditions));

  function updateState(): void {
    const state = selectState(actor.getSnapshot(), conditions);
    if (!shallow(state, store.getState())) store.setState(state);
  }

  actor.subscribe(updateState);
  conditions.gap.subscribe(updateState);
  return store;
}
