import type { Adapters } from '../../ports/adapters';
import type { CameraConfiguration } from '../../ports/camera';
import type { LocationFix } from '../../ports/location';
import { createBlankRecording } from '../library/blankRecording';
import type { Recording } from '../library/recording';
import type { Settings } from '../settings/settings';
import { SECOND_MS } from '../time/units';
import { TRIGGER_BUFFER_COUNT, type AudioInput, type AudioReading } from './microphone/audioInput';
import type { CaptureWriter } from './saving/captureWriter';
import type { SaveQueue } from './saving/saveQueue';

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
  readonly row: Recording;
  readonly writer: CaptureWriter;
  getOffsetSec(monotonicMs: number): number;
  /** Ends the level trace and closes the audio file. */
  closeAudio(): Promise<void>;
  /** True if the microphone lost its signal between the trigger and `closeAudio`. */
  hasAudioStalled(): boolean;
}

export type DraftDependencies = Pick<Adapters, 'clock' | 'createId'> & { audioInput: AudioInput; saveQueue: SaveQueue };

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
  const { clock, audioInput, saveQueue } = dependencies;
  const triggerMs = clock.getMonotonicMs();
  const row = createRow(dependencies, request);
  const audioRun = row.kind === 'video' || row.trigger === 'sound' ? audioInput.claimRun() : null;
  const preRollStartMs = Math.max(audioRun?.timeline.startCallMs ?? triggerMs, triggerMs - row.preRollSec * SECOND_MS);
  const preRollReadings = audioInput.getRecentReadings().filter(({ timeMs }) => timeMs > preRollStartMs);
  const writer = saveQueue.openCapture({ ...row, preRollSec: (triggerMs - preRollStartMs) / SECOND_MS });
  const initialStallCount = audioInput.store.getState().stallCount;
  let hasAudioStalled = false;

  function getOffsetSec(monotonicMs: number): number {
    return (monotonicMs - triggerMs) / SECOND_MS;
  }

  function setRecorderFile(endOffsetSec: number | null): void {
    if (!audioRun?.path) return;
    writer.setRecorderFile({
      path: audioRun.path,
      startCallOffsetSec: getOffsetSec(audioRun.timeline.startCallMs),
      endOffsetSec,
    });
  }

  function appendReading(reading: AudioReading): void {
    if (audioRun && audioRun.status !== 'closing') writer.appendAudio(new Float32Array(), reading);
  }

  setRecorderFile(null);
  preRollReadings.forEach(appendReading);
  const unsubscribe = audioInput.subscribeToReadings(appendReading);

  return {
    triggerMs,
    row,
    writer,
    getOffsetSec,
    async closeAudio() {
      unsubscribe();
      if (!audioRun) return;
      hasAudioStalled = audioInput.store.getState().stallCount > initialStallCount;
      const endMs = audioRun.timeline.getFileEndMs(clock.getMonotonicMs());
      await audioInput.closeRun(audioRun);
      setRecorderFile(getOffsetSec(endMs));
    },
    hasAudioStalled: () => hasAudioStalled,
  };
}
