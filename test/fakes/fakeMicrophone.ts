import { createEmitter } from '../../src/core/createEmitter';
import { startInterval } from '../../src/core/time/timers';
import type { NotificationAction } from '../../src/ports/backgroundListening';
import type { CancelTimer } from '../../src/ports/clock';
import {
  BUFFER_DURATION_MS,
  BUFFER_SAMPLE_COUNT,
  type AudioInterruption,
  type Microphone,
} from '../../src/ports/microphone';
import type { FakeBackgroundListening } from './fakeBackgroundListening';
import { assertContract, UNFINALIZED_MEDIA, type FakeHardware } from './fakeHardware';
import { NOISE_FLOOR_LEVEL, type FakeAcousticScene } from './fakeAcousticScene';
import { createFaultQueue, simulateNativeCall } from './faultQueue';
import { createNoiseBuffer } from './signals';
import { createSyntheticAudio } from './syntheticMedia';

export type Stall = 'noBuffers' | 'zeros';

/** What the microphone captured in the 100 ms before the monotonic time `endMs`. */
export interface CapturedBuffer {
  endMs: number;
  /** The payload of this buffer's packet in the file. 0 if the input is silenced. */
  level: number;
  /** `null` if the callback drops this buffer. */
  samples: Float32Array | null;
}

interface Run {
  outputPath: string | null;
  /** The level of each buffer in the file. */
  fileLevels: number[];
  /** Buffers that the callback has yet to receive. */
  queuedBuffers: Float32Array[];
  stall: Stall | null;
  /** Until `resume`. */
  isSuspended?: boolean;
  lastBufferMs?: number;
  cancelInterval?: CancelTimer;
}

/** Reused, because creating a buffer for every 100 ms of a night would dominate the time of a long test. */
const noiseFloorBuffers = Array.from({ length: 61 }, () => createNoiseBuffer(NOISE_FLOOR_LEVEL));

export function createFakeMicrophone(
  hardware: FakeHardware,
  acousticScene: FakeAcousticScene,
  backgroundListening: FakeBackgroundListening,
) {
  const { platform, clock, files, appVisibility } = hardware;
  const { takeFault, injectFault, clearFaults } = createFaultQueue<'start' | 'stop'>();
  const latencies = { startMs: 100, stopMs: 100, getDeliveryMs: () => 0 };
  const bufferListeners = new Set<(samples: Float32Array) => void>();
  const interruptionListeners = new Set<(interruption: AudioInterruption) => void>();
  const capturedBuffers = createEmitter<CapturedBuffer>();
  const dropCounts = { file: 0, callback: 0 };
  let nextStall: { kind: Stall; runCount: number } | null = null;
  let run: Run | null = null;
  let pendingCall: Promise<void> | null = null;
  let isSessionActive = false;
  let isInterrupted = false;
  let activationCountDuringInterruption = 0;
  let dropoutEndMs = -Infinity;
  let bufferCount = 0;

  function isInBackground() {
    return appVisibility.getState() === 'background';
  }

  /** Android silences the input during a call, and in the background without the foreground service. */
  function isSilenced({ stall }: Run) {
    const needsForegroundService = isInBackground() && backgroundListening.getStatus() === 'off';
    return stall === 'zeros' || (platform === 'android' && (isInterrupted || needsForegroundService));
  }

  /** iOS refuses `start` and `resume` during an interruption, and `start` in the background. */
  function requestActivation(method: 'start' | 'resume'): 'granted' | 'refused' {
    if (platform === 'android') return 'granted';
    if (isInterrupted) activationCountDuringInterruption++;
    return isInterrupted || (method === 'start' && isInBackground()) ? 'refused' : 'granted';
  }

  function getSamples(level: number) {
    if (level !== NOISE_FLOOR_LEVEL) return createNoiseBuffer(level);
    return noiseFloorBuffers[bufferCount++ % noiseFloorBuffers.length]!;
  }

  function emitBuffer(samples: Float32Array) {
    bufferListeners.forEach((listener) => listener(samples));
  }

  function deliverBuffer({ queuedBuffers }: Run) {
    const samples = queuedBuffers.shift();
    if (samples) emitBuffer(samples);
  }

  function isStalled({ stall, isSuspended }: Run) {
    return stall === 'noBuffers' || isSuspended || clock.getMonotonicMs() <= dropoutEndMs;
  }

  function captureBuffer(source: Run) {
    if (isStalled(source)) return;
    const level = isSilenced(source) ? 0 : acousticScene.getLevel(clock.getMonotonicMs() - BUFFER_DURATION_MS / 2);
    source.lastBufferMs = clock.getMonotonicMs();
    if (dropCounts.file-- <= 0) source.fileLevels.push(level);
    const isDropped = dropCounts.callback-- > 0;
    const samples = isSilenced(source) ? new Float32Array(BUFFER_SAMPLE_COUNT) : getSamples(level);
    capturedBuffers.emit({ endMs: source.lastBufferMs, level, samples: isDropped ? null : samples });
    if (isDropped) return;
    source.queuedBuffers.push(samples);
    const delayMs = latencies.getDeliveryMs();
    if (delayMs > 0) clock.startTimer(delayMs, () => deliverBuffer(source));
    else deliverBuffer(source);
  }

  /** A call with a fault may be overlapped, because the caller can only time out and go on. */
  async function callRecorder(method: 'start' | 'stop', latencyMs: number) {
    const fault =
      takeFault(method) ?? (method === 'start' && requestActivation(method) === 'refused' ? 'reject' : undefined);
    const call = simulateNativeCall(clock, latencyMs, fault);
    pendingCall = fault ? null : call;
    await call;
    if (pendingCall === call) pendingCall = null;
  }

  function emitInterruption(interruption: AudioInterruption) {
    interruptionListeners.forEach((listener) => listener(interruption));
  }

  const microphone: Microphone = {
    async start(outputPath) {
      assertContract(hardware, pendingCall === null, 'start overlaps another microphone call');
      assertContract(hardware, run === null, 'start was called on a started microphone');
      assertContract(hardware, outputPath?.endsWith('.m4a') ?? true, `outputPath must end in .m4a: ${outputPath}`);
      const stall = nextStall && nextStall.runCount-- > 0 ? nextStall.kind : null;
      const newRun: Run = { outputPath, fileLevels: [], queuedBuffers: [], stall };
      run = newRun;
      isSessionActive = true;
      try {
        await callRecorder('start', latencies.startMs);
      } catch (error) {
        if (run === newRun) run = null;
        throw error;
      }
      if (run !== newRun) return;
      if (outputPath !== null) files.writeFile(outputPath, UNFINALIZED_MEDIA);
      newRun.cancelInterval = startInterval(clock, BUFFER_DURATION_MS, () => captureBuffer(newRun));
    },
    async resume() {
      if (requestActivation('resume') === 'refused')
        throw new Error('The microphone cannot resume during an interruption');
      if (run) run.isSuspended = false;
    },
    async releaseSession() {
      assertContract(hardware, run === null, 'releaseSession was called on a started microphone');
      isSessionActive = false;
    },
    async stop() {
      assertContract(hardware, pendingCall === null, 'stop overlaps another microphone call');
      const stoppedRun = run;
      if (!stoppedRun) return;
      run = null;
      stoppedRun.cancelInterval?.();
      stoppedRun.queuedBuffers.length = 0;
      const tailMs = isStalled(stoppedRun)
        ? 0
        : clock.getMonotonicMs() - (stoppedRun.lastBufferMs ?? clock.getMonotonicMs());
      await callRecorder('stop', latencies.stopMs);
      if (!stoppedRun.cancelInterval) return;
      if (stoppedRun.outputPath === null) return;
      const bytes = await createSyntheticAudio(stoppedRun.fileLevels, { tailSec: tailMs / 1000 });
      if (files.contents.has(stoppedRun.outputPath)) files.writeFile(stoppedRun.outputPath, bytes);
    },
    subscribeToBuffers(listener) {
      bufferListeners.add(listener);
      return () => bufferListeners.delete(listener);
    },
    subscribeToInterruptions(listener) {
      interruptionListeners.add(listener);
      return () => interruptionListeners.delete(listener);
    },
  };

  return {
    port: microphone,
    latencies,
    injectFault,
    subscribeToCapturedBuffers: capturedBuffers.subscribe,
    /** Calls the listeners synchronously, whatever the microphone's state. */
    emitBuffer,
    clearFaults() {
      clearFaults();
      nextStall = null;
    },
    isOn: () => run !== null,
    isSessionActive: () => isSessionActive,
    /** True while buffers with a signal are being captured. */
    isListening: () => run?.cancelInterval !== undefined && run.stall === null && !run.isSuspended && !isSilenced(run),
    getOutputPath: () => run?.outputPath ?? null,
    /** Stalls the current run and the `restartCount` runs after it. */
    stallInput(kind: Stall, restartCount = 0) {
      if (run) run.stall = kind;
      nextStall = { kind, runCount: restartCount };
    },
    /** A busy JS thread: the buffers of the next `durationMs` all arrive at its end. */
    delayDelivery(durationMs: number) {
      const endMs = clock.getMonotonicMs() + durationMs;
      latencies.getDeliveryMs = () => endMs - clock.getMonotonicMs();
    },
    /** Neither the callback nor the file gets the next `durationMs`, whether or not the recorder restarts. */
    startDropout(durationMs: number) {
      dropoutEndMs = clock.getMonotonicMs() + durationMs;
    },
    dropBuffers(destination: 'file' | 'callback', bufferCount: number) {
      dropCounts[destination] = bufferCount;
    },
    /** A phone call. iOS takes the input away until it ends; Android reports nothing and delivers zeros. */
    beginInterruption() {
      isInterrupted = true;
      if (platform === 'android') return;
      if (run) run.isSuspended = true;
      emitInterruption('inputLost');
    },
    endInterruption({ isReported = true } = {}) {
      isInterrupted = false;
      if (isReported && platform === 'ios') emitInterruption('ended');
    },
    /** Android delivers nothing more until a restart. */
    changeInputDevice() {
      if (run) run.stall = 'noBuffers';
      emitInterruption('inputChanged');
    },
    /** Each of these calls of `start` or `resume` could cut off an alarm on iOS. */
    getActivationCountDuringInterruption: () => activationCountDuringInterruption,
    /** Android applies the action to the recorder, and then reports it. */
    pressNotificationButton(action: NotificationAction) {
      if (run && action === 'stop') run.stall = 'noBuffers';
      if (run) run.isSuspended = action === 'pause';
      backgroundListening.emitAction(action);
    },
    /** Ends the run as a process kill does, which leaves its file unreadable. */
    abandonRun() {
      run?.cancelInterval?.();
      run?.queuedBuffers.splice(0);
      run = pendingCall = null;
    },
  };
}
