import { assertEvent, assign, enqueueActions, fromCallback, fromPromise, setup } from 'xstate';
import type { Adapters } from '../../../ports/adapters';
import { BUFFER_DURATION_MS } from '../../../ports/microphone';
import type { Unsubscribe } from '../../../ports/observable';
import type { Notices } from '../../notices';
import { isUnplannedStop } from '../../sessions/session';
import { MINUTE_MS, SECOND_MS } from '../../time/units';
import { isCapturedAfter } from '../audioStream/bufferTimeline';
import type { RecordClip } from '../clips/recordClip';
import { isOutOfSpace } from '../limits/freeSpace';
import type { LimitEvent, Limits } from '../limits/monitorLimits';
import type { AudioReading, TriggerStream } from '../triggerStream';
import { createClipRequest, getVideoDurationSec, type ClipRequest } from './clipRequest';
import type { Conditions } from './conditions';
import { canRetrigger, findMissedFiring } from './lookBack';
import {
  getCaptureLengthMs,
  getCooldownEndMs,
  isQuietPeriodOver,
  isSessionReading,
  type SessionContext,
  type SessionEvent,
} from './sessionContext';

/** A capture with less time left does not continue in a new clip. */
const MIN_CONTINUATION_MS = 1000;
/** A manual video waits this long for a reading, which allows one restart, and then goes on without sound. */
const MICROPHONE_TIMEOUT_MS = 3000;

interface Dependencies extends Pick<Adapters, 'clock' | 'logError'> {
  conditions: Conditions;
  notices: Notices;
  triggerStream: Pick<TriggerStream, 'getRecentReadings' | 'playBeep'>;
  monitorLimits: (limits: Limits, listener: (event: LimitEvent) => void) => Unsubscribe;
  recordClip: RecordClip;
}

export type MachineSetup = ReturnType<typeof createMachineSetup>;

function getReading(event: SessionEvent): AudioReading {
  assertEvent(event, 'reading');
  return event.reading;
}

function getClipStart({ settings }: SessionContext, firing: AudioReading): SessionContext['clipStart'] {
  return { triggerMs: firing.endMs, preRollSec: settings.preRollSec };
}

/** Implements the actors, delays, guards and actions that `createSessionMachine` names. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- XState's setup type can only be inferred.
export function createMachineSetup(dependencies: Dependencies) {
  const { clock, logError, conditions, notices, triggerStream, monitorLimits, recordClip } = dependencies;

  function runClip(request: ClipRequest, stopSignal: AbortSignal): Promise<void> {
    return recordClip(request, stopSignal).catch((error: unknown) =>
      logError(`Recording a ${request.kind} clip`, error),
    );
  }

  return setup({
    types: { context: {} as SessionContext, events: {} as SessionEvent },
    actors: {
      recordClip: fromPromise<void, ClipRequest>(({ input, signal }) => runClip(input, signal)),
      monitorLimits: fromCallback<SessionEvent, Limits>(({ input, sendBack }) => monitorLimits(input, sendBack)),
    },
    delays: {
      microphoneTimeout: MICROPHONE_TIMEOUT_MS,
      countdownStep: SECOND_MS,
      startDelay: ({ context }) => context.settings.startDelayMinutes * MINUTE_MS,
      captureLength: ({ context }) => getCaptureLengthMs(context),
    },
    guards: {
      isManual: ({ context }) => context.trigger === 'manual',
      isManualVideo: ({ context }) => context.trigger === 'manual' && context.settings.mode === 'video',
      isSoundMode: ({ context }) => context.settings.mode === 'audio',
      hasStartDelay: ({ context }) => context.settings.startDelayMinutes > 0,
      isTriggerReady: ({ event }) => getReading(event).isReady,
      isCountdownOver: ({ context }) => context.countdownRemainingSec === 0,
      isTriggered: ({ event }) => getReading(event).isTriggered,
      isSessionReading: ({ context, event }) => isSessionReading(context, getReading(event)),
      expectsSound: ({ context }) => conditions.expectsSound(context),
      recordsSound: ({ context }) => conditions.recordsSound(context),
      canStartClip: ({ context }) => conditions.findClipBlocker(context) === null,
      isOutOfSpace: ({ context }) => context.isOutOfSpace,
      isAtLiteVideoLimit: ({ context }) => context.settings.mode === 'video' && conditions.isAtLiteLimit('video'),
      isQuietPeriodOver: ({ context, event }) => isQuietPeriodOver(context, getReading(event)),
      canRetrigger: ({ context }) => canRetrigger(context),
      canContinueCapture: ({ context }) =>
        context.settings.mode !== 'photo' &&
        context.phaseStartMs + getCaptureLengthMs(context) - clock.getMonotonicMs() >= MIN_CONTINUATION_MS,
      isCooldownOver: ({ context }) => clock.getMonotonicMs() >= getCooldownEndMs(context),
      hasMissedFiring: ({ context }) => findMissedFiring(triggerStream.getRecentReadings(), context) !== undefined,
    },
    actions: {
      applyStart: assign(({ event }) => {
        assertEvent(event, 'start');
        const { settings, limits, sessionLog } = event;
        return { settings, limits, sessionLog, trigger: sessionLog ? 'sound' : 'manual' };
      }),
      applyFreeSpace: assign(({ context: { clipRequest, settings }, event }) => {
        assertEvent(event, 'freeSpaceMeasured');
        const videoDurationSec = getVideoDurationSec(clipRequest, clock.getMonotonicMs());
        return { isOutOfSpace: isOutOfSpace(event.freeSpaceBytes, videoDurationSec, settings) };
      }),
      markPhaseStart: assign({ phaseStartMs: () => clock.getMonotonicMs() }),
      resetCountdown: assign({ countdownRemainingSec: ({ context }) => context.settings.countdownSec }),
      decrementCountdown: assign({ countdownRemainingSec: ({ context }) => context.countdownRemainingSec - 1 }),
      playCountdownBeep({ context }) {
        if (context.countdownRemainingSec > 0 && context.settings.countdownBeep) triggerStream.playBeep();
      },
      startListeningOnce: enqueueActions(({ context, enqueue }) => {
        if (context.listeningStartMs !== null) return;
        enqueue(() => context.sessionLog?.startListening(conditions.gap.getState()));
        enqueue.assign({ listeningStartMs: clock.getMonotonicMs() });
      }),
      /** After a process kill, the stored session then has the incident of a recovered clip. */
      flushSession: ({ context }) => context.sessionLog?.flushSession(),

      setClipStartToNow: assign({ clipStart: () => ({ triggerMs: clock.getMonotonicMs(), preRollSec: 0 }) }),
      setClipStartToFiring: assign({ clipStart: ({ context, event }) => getClipStart(context, getReading(event)) }),
      setClipStartToMissedFiring: assign({
        clipStart: ({ context }) =>
          getClipStart(context, findMissedFiring(triggerStream.getRecentReadings(), context)!),
      }),
      setClipStartToReading: assign({
        clipStart: ({ event }) => ({ triggerMs: getReading(event).endMs - BUFFER_DURATION_MS, preRollSec: 0 }),
      }),
      createClipRequest: assign({
        clipRequest: ({ context }) => createClipRequest(context, conditions, triggerStream.getRecentReadings()),
      }),
      /**
       * With `canRetrigger` the period runs from the capture's start through any gap, so that no silent clip follows
       * the gap. Otherwise each clip gets a whole period.
       */
      startQuietPeriod: assign({
        quietStartMs: ({ context }) =>
          canRetrigger(context) ? Math.max(context.quietStartMs, context.phaseStartMs) : clock.getMonotonicMs(),
      }),
      restartQuietPeriod: assign({ quietStartMs: ({ event }) => getReading(event).endMs }),
      /** Saves the recent readings as an audio recording, in every mode, because no camera filmed them. */
      saveMissedFiringAsAudio({ context }) {
        const readings = triggerStream.getRecentReadings();
        const firing = findMissedFiring(readings, context);
        const hasUnsavedAudio = readings.some((reading) => isCapturedAfter(reading, context.phaseStartMs));
        const isBlocked = conditions.findClipBlocker(context) !== null || conditions.isAtLiteLimit('audio');
        if (firing === undefined || !hasUnsavedAudio || isBlocked) return;
        const clipStart = getClipStart(context, firing);
        const request = createClipRequest({ ...context, clipStart }, conditions, readings);
        // The clip is only `request.pastReadings`, so it stops at once.
        const stopController = new AbortController();
        void runClip({ ...request, kind: 'audio', hasSound: true }, stopController.signal);
        stopController.abort();
      },

      /** Adds a notice only outside a session, which would log the gap, and not for a pause that the user caused. */
      reportManualInterruption({ context }) {
        const reason = conditions.gap.getState()?.reason;
        const isMicrophoneFault = reason === 'interruption' || reason === 'noBuffers';
        if (context.sessionLog === null && isMicrophoneFault) notices.addNotice('recordingInterrupted');
      },
      /** Does nothing in a session, which goes on measuring. */
      endBlockedManualRecording: enqueueActions(({ context, enqueue }) => {
        const reason = conditions.findClipBlocker(context);
        if (reason !== null && context.sessionLog === null) enqueue.raise({ type: 'end', reason });
      }),
      /** Ends a manual recording outside a session, and a session that does not re-arm after a sound. */
      endIfComplete: enqueueActions(({ context: { sessionLog, trigger, settings }, enqueue }) => {
        const isComplete = sessionLog === null || (trigger === 'sound' && !settings.autoRearm);
        if (isComplete) enqueue.raise({ type: 'end', reason: 'completed' });
      }),
      /** A session that the user cancels before it was armed leaves no row. */
      reportEnd({ context: { sessionLog, listeningStartMs }, event }) {
        assertEvent(event, 'end');
        const { reason } = event;
        if (sessionLog && listeningStartMs === null && reason === 'user') sessionLog.discardSession();
        else if (sessionLog) sessionLog.endSession(reason);
        else if (isUnplannedStop(reason) || reason === 'stopTime') notices.addNotice(reason);
      },
    },
  });
}
