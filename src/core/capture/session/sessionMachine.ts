import { and, assign, not, raise } from 'xstate';
import type { MachineSetup } from './machineSetup';
import { INITIAL_CONTEXT } from './sessionContext';

/**
 * Decides when to record. Only a reading leaves `armed` and `cooldown` for `recording`, so a gap in the input pauses a
 * session without a state of its own. machineSetup.ts implements every name in quotes.
 */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- XState's machine type can only be inferred.
export function createSessionMachine({ createMachine, createStateConfig }: MachineSetup) {
  // After Arm or Record. `context.trigger` tells which.
  const starting = createStateConfig({
    // Outside a session, `endIfComplete` continues from `armed` to `idle`.
    on: { stopCapture: { guard: 'isManual', target: 'armed', actions: 'endIfComplete' } },
    onDone: [{ guard: 'isManual', target: 'recording', actions: 'setClipStartToNow' }, { target: 'armed' }],
    initial: 'preparing',
    states: {
      // Waits for a reading. The recorder may be restarting, which would cut off the first beep or a manual clip.
      preparing: {
        always: { guard: not('expectsSound'), target: 'countdown' },
        after: { microphoneTimeout: { guard: 'isManualVideo', target: 'countdown' } },
        on: {
          reading: [
            { guard: 'isManual', target: 'countdown' },
            { guard: 'hasStartDelay', target: 'startDelay' },
            { guard: 'isTriggerReady', target: 'countdown' },
          ],
        },
        exit: 'resetCountdown',
      },
      startDelay: { entry: 'markPhaseStart', after: { startDelay: 'done' } },
      countdown: {
        entry: 'playCountdownBeep',
        always: { guard: 'isCountdownOver', target: 'done' },
        after: { countdownStep: { target: 'countdown', reenter: true, actions: 'decrementCountdown' } },
      },
      done: { type: 'final' },
    },
  });

  const armed = createStateConfig({
    entry: ['startListeningOnce', assign({ trigger: 'sound' })],
    on: {
      reading: {
        guard: and(['isTriggered', 'isSessionReading', 'canStartClip']),
        target: 'recording',
        actions: 'setClipStartToFiring',
      },
      record: { target: 'starting', actions: assign({ trigger: 'manual' }) },
    },
  });

  // One capture. It is one clip, unless a gap or a camera fault splits it.
  const recording = createStateConfig({
    entry: ['markPhaseStart', 'flushSession', assign({ isStoppedByUser: false })],
    after: { captureLength: 'cooldown' },
    on: { stopCapture: { target: 'cooldown', actions: assign({ isStoppedByUser: true }) } },
    initial: 'startingClip',
    states: {
      startingClip: {
        always: [
          { guard: not('canStartClip'), target: '#cooldown', actions: 'endBlockedManualRecording' },
          { guard: 'recordsSound', target: 'clip.withSound' },
          // The input is paused, and Sound mode has nothing else to record.
          { guard: 'isSoundMode', target: 'betweenClips' },
          { target: 'clip.withoutSound' },
        ],
      },
      clip: {
        entry: ['createClipRequest', 'startQuietPeriod'],
        // Leaving this state aborts the actor's signal, which stops the clip.
        invoke: { src: 'recordClip', input: ({ context }) => context.clipRequest!, onDone: 'betweenClips' },
        exit: assign({ clipRequest: null }),
        always: { guard: 'isOutOfSpace', target: '#cooldown', actions: 'endBlockedManualRecording' },
        initial: 'withSound',
        states: {
          withSound: {
            on: {
              reading: [
                { guard: 'isTriggered', actions: 'restartQuietPeriod' },
                { guard: 'isQuietPeriodOver', target: '#cooldown' },
              ],
              inputPaused: { target: '#betweenClips', actions: 'reportManualInterruption' },
            },
          },
          // A reading means that the microphone is back, so the capture continues in a clip with sound.
          withoutSound: {
            on: { reading: { guard: and(['canContinueCapture', 'canStartClip']), target: '#betweenClips' } },
          },
        },
      },
      // A gap or a fault has ended the clip early. The next reading decides whether another one follows.
      betweenClips: {
        id: 'betweenClips',
        on: {
          reading: [
            { guard: and(['canRetrigger', 'isQuietPeriodOver']), target: '#cooldown' },
            { guard: 'canContinueCapture', target: 'startingClip', actions: 'setClipStartToReading' },
            { target: '#cooldown' },
          ],
        },
        after: {
          microphoneTimeout: {
            guard: and(['isManualVideo', 'canContinueCapture']),
            target: 'startingClip',
            actions: 'setClipStartToNow',
          },
        },
      },
    },
  });

  const cooldown = createStateConfig({
    id: 'cooldown',
    // `endIfComplete` reads the `trigger` of the ended capture, so it precedes the reset.
    entry: ['endIfComplete', 'markPhaseStart', assign({ trigger: 'sound' })],
    on: {
      reading: [
        {
          guard: and(['isCooldownOver', 'hasMissedFiring', 'canStartClip']),
          target: 'recording',
          actions: 'setClipStartToMissedFiring',
        },
        { guard: 'isCooldownOver', target: 'armed' },
      ],
      // These events leave the cooldown before its look-back, so each saves a missed firing itself.
      inputPaused: { guard: 'hasMissedFiring', target: 'armed', actions: 'saveMissedFiringAsAudio' },
      record: { target: 'starting', actions: ['saveMissedFiringAsAudio', assign({ trigger: 'manual' })] },
      end: { target: '#idle', actions: ['saveMissedFiringAsAudio', 'reportEnd'] },
    },
  });

  return createMachine({
    context: INITIAL_CONTEXT,
    initial: 'idle',
    states: {
      idle: {
        id: 'idle',
        entry: assign(() => INITIAL_CONTEXT),
        on: { start: { target: 'active', actions: 'applyStart' } },
      },
      active: {
        invoke: { src: 'monitorLimits', input: ({ context }) => context.limits },
        on: {
          end: { target: 'idle', actions: 'reportEnd' },
          setUserPause: { actions: assign({ isPausedByUser: ({ event }) => event.isPausedByUser }) },
          freeSpaceMeasured: { actions: 'applyFreeSpace' },
          saveQueueDrained: { guard: 'isAtLiteVideoLimit', actions: raise({ type: 'end', reason: 'liteLimit' }) },
        },
        initial: 'starting',
        states: { starting, armed, recording, cooldown },
      },
    },
  });
}
