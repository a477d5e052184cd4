import { and, assign, enqueueActions, fromCallback, fromPromise, not, setup } from 'xstate';
import type { Clock } from '../../../ports/clock';
import { BUFFER_DURATION_MS } from '../../../ports/microphone';
import type { Unsubscribe } from '../../../ports/observable';
import type { Notices } from '../../notices';
import { isUnplannedStop, type StopReason } from '../../sessions/session';
import { MINUTE_MS, SECOND_MS } from '../../time/units';
import { isOutOfSpace } from '../limits/freeSpace';
import type { LimitEvent, Limits } from '../limits/monitorLimits';
import type { AudioReading, TriggerStream } from '../triggerStream';
import { createCaptureRequest, isAfter, type CaptureRequest } from './captureRequest';
import type { Conditions } from './conditions';
import { findLookBackReading } from './lookBack';
import {
  getCaptureLengthMs,
  hasBecomeQuiet,
  INITIAL_CONTEXT,
  type SessionContext,
  type SessionEvent,
} from './sessionContext';

/** A capture with less time left does not continue in a new clip. */
const MIN_CONTINUATION_MS = 1000;
/** A manual video waits this long for a reading, which allows one restart, and then goes on without sound. */
const MICROPHONE_TIMEOUT_MS = 3000;

export interface MachineDependencies {
  clock: Clock;
  conditions: Conditions;
  notices: Notices;
  triggerStream: Pick<TriggerStream, 'getRecentReadings' | 'playBeep'>;
  monitorLimits: (limits: Limits, listener: (event: LimitEvent) => void) => Unsubscribe;
  /** Records until `stopSignal`. Resolves before it if the capture must continue in a new clip. Never rejects. */
  recordClip: (request: CaptureRequest, stopSignal: AbortSignal) => Promise<void>;
}

/** Decides when to record. Only a reading can start a sound's capture, so a gap in the input pauses it by itself. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- XState's machine type can only be inferred.
export function createSessionMachine(dependencies: MachineDependencies) {
  const { clock, conditions, notices, triggerStream, monitorLimits, recordClip } = dependencies;

  function getPhaseElapsedMs({ phaseStartMs }: SessionContext): number {
    return clock.getMonotonicMs() - phaseStartMs;
  }

  function findMissedReading({ phaseStartMs, isStoppedByUser }: SessionContext): AudioReading | undefined {
    return findLookBackReading(triggerStream.getRecentReadings(), { timeMs: phaseStartMs, isByUser: isStoppedByUser });
  }

  function startAtFiring({ settings }: SessionContext, firing: AudioReading): Partial<SessionContext> {
    return { clipStart: { triggerMs: firing.endMs, preRollSec: settings.preRollSec } };
  }

  function getVideoDurationSec({ request }: SessionContext): number {
    return request?.kind === 'video'
      ? request.preRollSec + (clock.getMonotonicMs() - request.triggerMs) / SECOND_MS
      : 0;
  }

  function reportEnd({ sessionLog, listeningStartMs }: SessionContext, reason: StopReason): void {
    if (sessionLog && listeningStartMs === null && reason === 'user') sessionLog.discardSession();
    else if (sessionLog) sessionLog.endSession(reason);
    else if (isUnplannedStop(reason) || reason === 'stopTime') notices.addNotice(reason);
  }

  const machineSetup = setup({
    types: { context: {} as SessionContext, events: {} as SessionEvent },
    actors: {
      recordClip: fromPromise<void, CaptureRequest>(({ input, signal }) => recordClip(input, signal)),
      monitorLimits: fromCallback<SessionEvent, Limits>(({ input, sendBack }) => monitorLimits(input, sendBack)),
    },
    actions: {
      markPhaseStart: assign({ phaseStartMs: () => clock.getMonotonicMs() }),
      startClipNow: assign({ clipStart: () => ({ triggerMs: clock.getMonotonicMs(), preRollSec: 0 }) }),
      /** Ends a manual recording outside a session, and a session that does not re-arm. */
      endIfComplete: enqueueActions(({ context: { sessionLog, trigger, settings }, enqueue }) => {
        const isComplete = sessionLog === null || (trigger === 'sound' && !settings.autoRearm);
        if (isComplete) enqueue.raise({ type: 'end', reason: 'completed' });
      }),
      endBlockedRecording: enqueueActions(({ context, enqueue }) => {
        const reason = conditions.findClipBlocker(context);
        if (reason !== null && context.sessionLog === null) enqueue.raise({ type: 'end', reason });
      }),
    },
    guards: {
      isManual: ({ context }) => context.trigger === 'manual',
      isVideoMode: ({ context }) => context.settings.mode === 'video',
      usesCamera: ({ context }) => context.settings.mode !== 'audio',
      recordsSound: ({ context }) => conditions.recordsSound(context),
      canRecord: ({ context }) => conditions.findClipBlocker(context) === null,
      canContinue: ({ context }) =>
        context.settings.mode !== 'photo' &&
        getCaptureLengthMs(context) - getPhaseElapsedMs(context) >= MIN_CONTINUATION_MS,
      isCooldownOver: ({ context }) => getPhaseElapsedMs(context) >= context.settings.rearmCooldownSec * SECOND_MS,
      hasMissedSound: ({ context }) => findMissedReading(context) !== undefined,
    },
    delays: {
      startDelay: ({ context }) => context.settings.startDelayMinutes * MINUTE_MS,
      captureLength: ({ context }) => getCaptureLengthMs(context),
    },
  });

  const clip = machineSetup.createStateConfig({
    entry: assign(({ context }) => ({
      request: createCaptureRequest(context, conditions, triggerStream.getRecentReadings()),
      quietStartMs: clock.getMonotonicMs(),
    })),
    // Leaving this state aborts the actor's signal, which stops the clip.
    invoke: { src: 'recordClip', input: ({ context }) => context.request!, onDone: 'betweenClips' },
    exit: assign({ request: null }),
    always: { guard: ({ context }) => context.isOutOfSpace, target: '#cooldown', actions: 'endBlockedRecording' },
    initial: 'withSound',
    states: {
      withSound: {
        on: {
          reading: [
            {
              guard: ({ event }) => event.reading.isTriggered,
              actions: assign({ quietStartMs: ({ event }) => event.reading.endMs }),
            },
            { guard: ({ context, event }) => hasBecomeQuiet(context, event.reading), target: '#cooldown' },
          ],
          inputPaused: {
            target: '#betweenClips',
            // A session reports the gap instead.
            actions: ({ context }) => context.sessionLog === null && notices.addNotice('recordingInterrupted'),
          },
        },
      },
      withoutSound: { on: { reading: { guard: and(['canContinue', 'canRecord']), target: '#betweenClips' } } },
    },
  });

  const recording = machineSetup.createStateConfig({
    // After a process kill, the flushed session has the incident of a recovered clip.
    entry: ['markPhaseStart', assign({ isStoppedByUser: false }), ({ context }) => context.sessionLog?.flushSession()],
    after: { captureLength: 'cooldown' },
    on: { stopCapture: { target: 'cooldown', actions: assign({ isStoppedByUser: true }) } },
    initial: 'startingClip',
    states: {
      startingClip: {
        always: [
          { guard: not('canRecord'), target: '#cooldown', actions: 'endBlockedRecording' },
          { guard: 'recordsSound', target: 'clip.withSound' },
          { guard: 'usesCamera', target: 'clip.withoutSound' },
          { target: 'betweenClips' },
        ],
      },
      clip,
      betweenClips: {
        id: 'betweenClips',
        on: {
          reading: {
            guard: 'canContinue',
            target: 'startingClip',
            actions: assign({
              clipStart: ({ event }) => ({ triggerMs: event.reading.endMs - BUFFER_DURATION_MS, preRollSec: 0 }),
            }),
          },
        },
        after: {
          [MICROPHONE_TIMEOUT_MS]: {
            guard: and(['isManual', 'isVideoMode', 'canContinue']),
            target: 'startingClip',
            actions: 'startClipNow',
          },
        },
      },
    },
  });

  const starting = machineSetup.createStateConfig({
    on: { stopCapture: { guard: 'isManual', target: 'armed', actions: 'endIfComplete' } },
    onDone: [{ guard: 'isManual', target: 'recording', actions: 'startClipNow' }, { target: 'armed' }],
    initial: 'preparing',
    states: {
      // The recorder may be restarting, which would cut off the first beep and the start of a manual clip's sound.
      preparing: {
        always: { guard: ({ context }) => !conditions.expectsSound(context), target: 'countdown' },
        after: { [MICROPHONE_TIMEOUT_MS]: { guard: and(['isManual', 'isVideoMode']), target: 'countdown' } },
        on: {
          reading: [
            { guard: 'isManual', target: 'countdown' },
            { guard: ({ context }) => context.settings.startDelayMinutes > 0, target: 'startDelay' },
            { guard: ({ event }) => event.reading.isReady, target: 'countdown' },
          ],
        },
        exit: assign({ countdownRemainingSec: ({ context }) => context.settings.countdownSec }),
      },
      startDelay: { entry: 'markPhaseStart', after: { startDelay: 'done' } },
      countdown: {
        entry: ({ context }) =>
          context.countdownRemainingSec > 0 && context.settings.countdownBeep && triggerStream.playBeep(),
        always: { guard: ({ context }) => context.countdownRemainingSec === 0, target: 'done' },
        after: {
          [SECOND_MS]: {
            target: 'countdown',
            reenter: true,
            actions: assign({ countdownRemainingSec: ({ context }) => context.countdownRemainingSec - 1 }),
          },
        },
      },
      done: { type: 'final' },
    },
  });

  return machineSetup.createMachine({
    context: INITIAL_CONTEXT,
    initial: 'idle',
    states: {
      idle: {
        entry: assign(() => INITIAL_CONTEXT),
        on: {
          start: {
            target: 'active',
            actions: assign(({ event: { settings, limits, sessionLog } }) => {
              return { settings, limits, sessionLog, trigger: sessionLog ? 'sound' : 'manual' };
            }),
          },
        },
      },
      active: {
        invoke: { src: 'monitorLimits', input: ({ context }) => context.limits },
        on: {
          end: { target: 'idle', actions: ({ context, event }) => reportEnd(context, event.reason) },
          setUserPause: { actions: assign({ isPausedByUser: ({ event }) => event.isPausedByUser }) },
          freeSpaceMeasured: {
            actions: assign(({ context, event }) => ({
              isOutOfSpace: isOutOfSpace(event.freeSpaceBytes, getVideoDurationSec(context), context.settings),
            })),
          },
          saveQueueDrained: {
            guard: and(['isVideoMode', () => conditions.isAtLimit('video')]),
            target: 'idle',
            actions: ({ context }) => reportEnd(context, 'liteLimit'),
          },
        },
        initial: 'starting',
        states: {
          starting,
          armed: {
            entry: [
              ({ context }) =>
                context.listeningStartMs === null && context.sessionLog?.startListening(conditions.getGap()),
              assign(({ context }) => ({
                trigger: 'sound',
                listeningStartMs: context.listeningStartMs ?? clock.getMonotonicMs(),
              })),
            ],
            on: {
              reading: {
                guard: ({ context, event: { reading } }) =>
                  reading.isTriggered &&
                  isAfter(reading, context.listeningStartMs!) &&
                  conditions.findClipBlocker(context) === null,
                target: 'recording',
                actions: assign(({ context, event }) => startAtFiring(context, event.reading)),
              },
              record: { target: 'starting', actions: assign({ trigger: 'manual' }) },
            },
          },
          recording,
          cooldown: {
            id: 'cooldown',
            entry: ['endIfComplete', 'markPhaseStart', assign({ trigger: 'sound' })],
            on: {
              reading: [
                {
                  guard: and(['isCooldownOver', 'hasMissedSound', 'canRecord']),
                  target: 'recording',
                  actions: assign(({ context }) => startAtFiring(context, findMissedReading(context)!)),
                },
                { guard: 'isCooldownOver', target: 'armed' },
              ],
              record: { target: 'starting', actions: assign({ trigger: 'manual' }) },
            },
          },
        },
      },
    },
  });
}
