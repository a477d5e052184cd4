import type { Adapters } from '../../ports/adapters';
import type { CameraConfiguration } from '../../ports/camera';
import type { LocationFix } from '../../ports/location';
import { createBlankRecording } from '../library/blankRecording';
import type { Recording } from '../library/recording';
import type { Settings } from '../settings/settings';
import { SECOND_MS } from '../time/units';
import { TRIGGER_BUFFER_COUNT, type AudioInput } from './microphone/audioInput';
import { startLevelTracer } from './saving/levelTrace';
import type { PendingCapture } from './saving/pendingCapture';
import type { AudioTiming, VideoTiming } from './saving/timing';

export interface CaptureRequest {
  trigger: 'sound' | 'manual';
  settings: Settings;
  configuration: CameraConfiguration;
  sessionId: string | null;
  shouldSaveLocation: boolean;
  hasMicrophonePermission: boolean;
}

/** What is known about a running capture. It holds the claim on the temporary audio file. */
export interface CaptureDraft {
  /** Monotonic time of the trigger. */
  readonly triggerMs: number;
  setVideoStart(startCallMs: number, assumedStartLatencySec: number): void;
  setVideoStop(stopCallMs: number): void;
  setLocation(fix: LocationFix): void;
  markCameraFileCollected(): void;
  /** Ends the level trace and closes the audio file. */
  closeAudio(): Promise<void>;
  /** True if the microphone lost its signal between the trigger and `closeAudio`. */
  hasAudioStalled(): boolean;
  getPendingCapture(): PendingCapture;
}

export type DraftDependencies = Pick<Adapters, 'clock' | 'createId'> & { audioInput: AudioInput };

/** The highest level among the buffers that have just fired the trigger. */
function getTriggerLevel(audioInput: AudioInput): number {
  const readings = audioInput.getRecentReadings().slice(-TRIGGER_BUFFER_COUNT);
  return Math.round(Math.max(0, ...readings.map(({ level }) => level)));
}

function createRow({ clock, createId, audioInput }: DraftDependencies, request: CaptureRequest): Recording {
  const { trigger, settings, configuration, sessionId } = request;
  return {
    ...createBlankRecording(createId(), configuration.mode, clock.getEpochMs()),
    trigger,
    sessionId,
    camera: configuration.facing,
    orientation: configuration.orientation,
    thresholdAtCapture: settings.triggerMode === 'level' ? settings.threshold : null,
    sensitivityAtCapture: settings.triggerMode === 'adaptive' ? settings.sensitivity : null,
    triggerLevel: trigger === 'sound' ? getTriggerLevel(audioInput) : null,
    preRollSec: trigger === 'sound' ? settings.preRollSec : 0,
  };
}

export function startCaptureDraft(dependencies: DraftDependencies, request: CaptureRequest): CaptureDraft {
  const { clock, audioInput } = dependencies;
  const triggerMs = clock.getMonotonicMs();
  let row = createRow(dependencies, request);
  const hasSound = row.kind === 'video' || row.trigger === 'sound';
  const audioRun = hasSound ? audioInput.claimRun() : null;
  const tracer = audioRun && startLevelTracer(audioInput, audioRun, triggerMs, row.preRollSec);
  const initialStallCount = audioInput.store.getState().stallCount;
  let hasAudioStalled = false;
  let audioEndOffsetSec: number | null = null;
  let video: VideoTiming | null = null;
  let isCameraFileCollected = false;

  function getOffsetSec(monotonicMs: number): number {
    return (monotonicMs - triggerMs) / SECOND_MS;
  }

  function getAudioTiming(): AudioTiming | null {
    if (!audioRun?.path) return null;
    const startCallOffsetSec = getOffsetSec(audioRun.timeline.startCallMs);
    return { path: audioRun.path, startCallOffsetSec, endOffsetSec: audioEndOffsetSec };
  }

  return {
    triggerMs,
    setVideoStart(startCallMs, assumedStartLatencySec) {
      video = { startCallOffsetSec: getOffsetSec(startCallMs), stopCallOffsetSec: null, assumedStartLatencySec };
    },
    setVideoStop(stopCallMs) {
      video &&= { ...video, stopCallOffsetSec: getOffsetSec(stopCallMs) };
    },
    setLocation(fix) {
      row = { ...row, ...fix };
    },
    markCameraFileCollected() {
      isCameraFileCollected = true;
    },
    async closeAudio() {
      if (!audioRun) return;
      hasAudioStalled = audioInput.store.getState().stallCount > initialStallCount;
      tracer?.stopTracing();
      const endMs = audioRun.timeline.getFileEndMs(clock.getMonotonicMs());
      await audioInput.closeRun(audioRun);
      audioEndOffsetSec = getOffsetSec(endMs);
    },
    hasAudioStalled: () => hasAudioStalled,
    getPendingCapture: () => ({
      id: row.id,
      draft: { ...row, peakLevel: tracer?.getPeakLevel() ?? null },
      video,
      audio: getAudioTiming(),
      levelTrace: tracer?.getTrace() ?? null,
      isCameraFileCollected,
      recoveryCount: 0,
    }),
  };
}
