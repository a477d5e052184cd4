import type { Adapters } from '../../ports/adapters';
import type { CameraConfiguration } from '../../ports/camera';
import type { LocationFix } from '../../ports/location';
import { createBlankRecording, type Recording } from '../library/recording';
import type { Settings } from '../settings/settings';
import { TRIGGER_SPAN_MS, type AudioInput } from './microphone/audioInput';
import { startLevelTracer } from './saving/levelTrace';
import type { PendingCapture } from './saving/pendingCapture';
import { createAudioTiming, type VideoTiming } from './saving/timing';

export interface CaptureRequest {
  trigger: 'sound' | 'manual';
  settings: Settings;
  configuration: CameraConfiguration;
  sessionId: string | null;
  shouldSaveLocation: boolean;
}

/** What is known about a running capture. It holds the claim on the temporary audio file. */
export interface CaptureDraft {
  /** Monotonic time of the trigger. */
  readonly triggerMs: number;
  setVideoStart(startCallMs: number, assumedStartLatencySec: number): void;
  setVideoStop(stopCallMs: number): void;
  setLocation(fix: LocationFix): void;
  /** Ends the level trace and closes the audio file. Later calls only wait for that. */
  closeAudio(): Promise<void>;
  getPendingCapture(): PendingCapture;
}

export type DraftDependencies = Pick<Adapters, 'clock' | 'createId'> & { audioInput: AudioInput };

/** The highest level among the buffers that have just fired the trigger. */
export function getTriggerLevel(audioInput: AudioInput, triggerMs: number): number {
  const readings = audioInput.getRecentReadings().filter(({ timeMs }) => timeMs > triggerMs - TRIGGER_SPAN_MS);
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
    triggerLevel: trigger === 'sound' ? getTriggerLevel(audioInput, clock.getMonotonicMs()) : null,
    preRollSec: trigger === 'sound' ? settings.preRollSec : 0,
  };
}

export function startCaptureDraft(dependencies: DraftDependencies, request: CaptureRequest): CaptureDraft {
  const { clock, audioInput } = dependencies;
  const triggerMs = clock.getMonotonicMs();
  let row = createRow(dependencies, request);
  const hasSound = row.kind === 'video' || row.trigger === 'sound';
  const audioRun = hasSound ? audioInput.claimRun() : null;
  const tracer = audioRun && startLevelTracer(audioInput, triggerMs, row.preRollSec);
  let audio = createAudioTiming(audioRun, triggerMs);
  let video: VideoTiming | null = null;

  return {
    triggerMs,
    setVideoStart(startCallMs, assumedStartLatencySec) {
      video = { startCallOffsetSec: (startCallMs - triggerMs) / 1000, stopCallOffsetSec: null, assumedStartLatencySec };
    },
    setVideoStop(stopCallMs) {
      video &&= { ...video, stopCallOffsetSec: (stopCallMs - triggerMs) / 1000 };
    },
    setLocation(fix) {
      row = { ...row, ...fix };
    },
    async closeAudio() {
      if (!audioRun) return;
      tracer?.stopTracing();
      await audioInput.closeRun(audioRun);
      audio &&= { ...audio, deliveredDurationSec: audioRun.timeline.getDurationMs() / 1000 };
    },
    getPendingCapture: () => ({
      id: row.id,
      draft: { ...row, peakLevel: tracer?.getPeakLevel() ?? null },
      video,
      audio,
      levelTrace: tracer?.getTrace() ?? null,
    }),
  };
}
