import { assign, fromCallback, fromPromise, setup } from 'xstate';
import type { Clock } from '../../ports/clock';
import type { Notices } from '../notices';
import { isUnplannedStop, type StopReason } from '../sessions/session';
import type { SessionLog } from '../sessions/sessionLog';
import { DEFAULT_SETTINGS, getMaxLengthSec, type Settings } from '../settings/settings';
import { MINUTE_MS, SECOND_MS } from '../time/units';
import { MAX_CONSECUTIVE_CAMERA_FAULT_COUNT } from './camera/cameraController';
import { FLASH_SIGNAL_MS } from './camera/flashSignal';
import type { CaptureRequest } from './captureDraft';
import type { Limits } from './limits/monitorLimits';
import type { AudioInput } from './microphone/audioInput';
import type { ActiveCapture, CaptureOutcome, StopKind } from './runCapture';

/** A sound-triggered photo keeps the pre-roll and this much sound after the trigger. */
const PHOTO_SOUND_SEC = 2;

export interface CaptureContext {
  /** Fixed from the start until Idle. */
  settings: Settings;
  limits: Limits | null;
  /** Set while the trigger is armed, captures and cooldowns included. */
  session: SessionLog | null;
  /** What starts the next capture. */
  trigger: CaptureRequest['trigger'];
  capture: ActiveCapture | null;
  countdownRemainingSec: number;
  /** Monotonic time at which the start delay, listening, the capture or the cooldown last began. */
  phaseStartMs: number;
  /** Monotonic time at which the session was first armed. */
  listeningStartMs: number | null;
  cameraFailureCount: number;
}

export type CaptureEvent =
  /** Arms the trigger if `session` is set, and otherwise starts a manual capture. */
  | { type: 'start'; settings: Settings; limits: Limits; session: SessionLog | null }
  /** A manual capture while armed. */
  | { type: 'record' }
  /** Follows `start` and `record`, once the recorder has no start or stop in progress. */
  | { type: 'microphoneSettled' }
  /** `startMs` is the monotonic time of the first sample that fired the trigger. */
  | { type: 'sound'; startMs: number }
  /** Ends the clip, or the countdown before a manual one. A session continues. */
  | { type: 'stopClip'; kind: StopKind }
  /** Saves any clip and returns to Idle. */
  | { type: 'end'; reason: StopReason };

export interface MachineDependencies {
  clock: Clock;
  audioInput: Pick<AudioInput, 'playBeep'>;
  notices: Notices;
  isAtVideoLimit: () => boolean;
  startCapture: (context: CaptureContext) => ActiveCapture;
  /** Returns a function that ends the monitoring. */
  monitorLimits: (limits: Limits, onLimit: (reason: StopReason) => void) => () => void;
}

const INITIAL_CONTEXT: CaptureContext = {
  settings: DEFAULT_SETTINGS,
  limits: null,
  session: null,
  trigger: 'manual',
  capture: null,
  countdownRemainingSec: 0,
  phaseStartMs: 0,
  listeningStartMs: null,
  cameraFailureCount: 0,
};

/** The longest delay that a timer accepts, about 24 days. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

function getClipLengthMs({ capture, settings }: CaptureContext): number {
  if (capture?.row.kind === 'video') return Math.min(getMaxLengthSec(settings) * SECOND_MS, MAX_TIMER_DELAY_MS);
  if (capture?.row.trigger === 'sound') return PHOTO_SOUND_SEC * SECOND_MS;
  return settings.flashSignal ? FLASH_SIGNAL_MS : 0;
}

function getStopKind(reason: StopReason): StopKind {
  return reason === 'call' || reason === 'background' ? 'interruption' : 'normal';
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- XState's machine type can only be inferred.
export function createCaptureMachine(dependencies: MachineDependencies) {
  const { clock, audioInput, notices, isAtVideoLimit } = dependencies;

  /** `null` if the session listens on. */
  function getStopReasonAfter(outcome: CaptureOutcome, context: CaptureContext): StopReason | null {
    if (outcome === 'saveFailed') return 'saveFailed';
    if (context.session === null) return 'completed';
    if (outcome === 'saved' && !context.settings.autoRearm) return 'completed';
    if (isAtVideoLimit()) return 'liteLimit';
    if (outcome === 'saved') return null;
    return context.cameraFailureCount + 1 >= MAX_CONSECUTIVE_CAMERA_FAULT_COUNT ? 'cameraFailed' : null;
  }

  function reportStop({ session }: CaptureContext, reason: StopReason): void {
    if (session) session.endSession(reason);
    else if (isUnplannedStop(reason)) notices.addNotice(reason);
  }

  function reportOutcome(context: CaptureContext, outcome: CaptureOutcome): void {
    if (outcome !== 'saved') context.session?.countFailedCapture();
    if (outcome === 'cameraFailed') notices.addNotice('captureLost');
    const stopReason = getStopReasonAfter(outcome, context);
    if (stopReason) reportStop(context, stopReason);
  }

  return setup({
    types: { context: {} as CaptureContext, events: {} as CaptureEvent },
    actors: {
      waitForOutcome: fromPromise<CaptureOutcome, ActiveCapture>(({ input }) => input.outcome),
      monitorLimits: fromCallback<CaptureEvent, Limits>(({ input, sendBack }) =>
        dependencies.monitorLimits(input, (reason) => sendBack({ type: 'end', reason })),
      ),
    },
    actions: {
      markPhaseStart: assign({ phaseStartMs: () => clock.getMonotonicMs() }),
      startCountdown: assign({ countdownRemainingSec: ({ context }) => context.settings.countdownSec }),
    },
    guards: {
      isArmed: ({ context }) => context.session !== null,
      isManual: ({ context }) => context.trigger === 'manual',
      hasStartDelay: ({ context }) => context.trigger === 'sound' && context.settings.startDelayMinutes > 0,
      isSoundAfterArming: ({ context, event }) => event.type === 'sound' && event.startMs >= context.phaseStartMs,
      isUntilQuiet: ({ context }) => context.settings.lengthMode === 'untilQuiet',
    },
    delays: {
      startDelay: ({ context }) => context.settings.startDelayMinutes * MINUTE_MS,
      clipLength: ({ context }) => getClipLengthMs(context),
      quietPeriod: ({ context }) => context.settings.quietSec * SECOND_MS,
      cooldown: ({ context }) => context.settings.rearmCooldownSec * SECOND_MS,
    },
  }).createMachine({
    context: INITIAL_CONTEXT,
    initial: 'idle',
    states: {
      idle: {
        id: 'idle',
        entry: assign(() => INITIAL_CONTEXT),
        on: {
          start: {
            target: 'active',
            actions: assign(({ event: { settings, limits, session } }) => ({
              settings,
              limits,
              session,
              trigger: session ? 'sound' : 'manual',
            })),
          },
        },
      },
      active: {
        invoke: { src: 'monitorLimits', input: ({ context }) => context.limits! },
        on: { end: { target: 'idle', actions: ({ context, event }) => reportStop(context, event.reason) } },
        initial: 'preparing',
        states: {
          // Restarting the recorder would cut off the first beep and the start of a manual clip's sound.
          preparing: {
            on: {
              microphoneSettled: [{ guard: 'hasStartDelay', target: 'startDelay' }, { target: 'countdown' }],
              stopClip: [{ guard: 'isArmed', target: 'armed' }, { target: '#idle' }],
            },
          },
          startDelay: { entry: 'markPhaseStart', after: { startDelay: 'armed' } },
          countdown: {
            entry: 'startCountdown',
            on: { stopClip: [{ guard: 'isArmed', target: 'armed' }, { target: '#idle' }] },
            onDone: [{ guard: 'isManual', target: 'capturing' }, { target: 'armed' }],
            initial: 'checking',
            states: {
              checking: {
                always: [
                  { guard: ({ context }) => context.countdownRemainingSec > 0, target: 'counting' },
                  { target: 'done' },
                ],
              },
              counting: {
                entry: ({ context }) => context.settings.countdownBeep && audioInput.playBeep(),
                after: {
                  [SECOND_MS]: {
                    target: 'checking',
                    actions: assign({ countdownRemainingSec: ({ context }) => context.countdownRemainingSec - 1 }),
                  },
                },
              },
              done: { type: 'final' },
            },
          },
          armed: {
            entry: [
              'markPhaseStart',
              assign(({ context }) => ({
                trigger: 'sound',
                listeningStartMs: context.listeningStartMs ?? context.phaseStartMs,
              })),
              ({ context }) => context.session?.startListening(),
            ],
            on: {
              sound: { guard: 'isSoundAfterArming', target: 'capturing' },
              record: { target: 'preparing', actions: assign({ trigger: 'manual' }) },
            },
          },
          capturing: {
            entry: [
              // First, so that the camera call precedes every write and render.
              assign({ capture: ({ context }) => dependencies.startCapture(context) }),
              'markPhaseStart',
              // After a process kill, the stored session then has the incident of a recovered clip.
              ({ context }) => context.session?.flushSession(),
            ],
            exit: assign({ capture: null }),
            invoke: {
              src: 'waitForOutcome',
              input: ({ context }) => context.capture!,
              onDone: [
                {
                  guard: ({ context, event }) => getStopReasonAfter(event.output, context) === null,
                  target: 'cooldown',
                  actions: [
                    ({ context, event }) => reportOutcome(context, event.output),
                    assign(({ context, event }) => ({
                      cameraFailureCount: event.output === 'saved' ? 0 : context.cameraFailureCount + 1,
                    })),
                  ],
                },
                { target: '#idle', actions: ({ context, event }) => reportOutcome(context, event.output) },
              ],
            },
            initial: 'recording',
            states: {
              recording: {
                after: { clipLength: 'saving' },
                on: {
                  stopClip: {
                    target: 'saving',
                    actions: ({ context, event }) => context.capture?.requestStop(event.kind),
                  },
                  end: {
                    target: 'saving',
                    actions: [
                      ({ context, event }) => context.capture?.requestStop(getStopKind(event.reason)),
                      ({ context, event }) => reportStop(context, event.reason),
                      assign({ session: null }),
                    ],
                  },
                },
                initial: 'waitingForQuiet',
                states: {
                  waitingForQuiet: {
                    after: { quietPeriod: { guard: 'isUntilQuiet', target: '#saving' } },
                    on: { sound: { guard: 'isUntilQuiet', target: 'waitingForQuiet', reenter: true } },
                  },
                },
              },
              saving: {
                id: 'saving',
                entry: ({ context }) => context.capture?.requestStop('normal'),
                on: {
                  end: {
                    actions: [
                      ({ context, event }) => context.session?.endSession(event.reason),
                      assign({ session: null }),
                    ],
                  },
                },
              },
            },
          },
          cooldown: {
            entry: 'markPhaseStart',
            after: { cooldown: 'armed' },
            on: { record: { target: 'preparing', actions: assign({ trigger: 'manual' }) } },
          },
        },
      },
    },
  });
}
