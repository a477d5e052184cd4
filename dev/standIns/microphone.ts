import { createStore, type StoreApi } from 'zustand/vanilla';
import { createEmitter } from '../../src/core/createEmitter';
import type { BackgroundListening, BackgroundStatus, NotificationAction } from '../../src/ports/backgroundListening';
import type { AudioInterruption, Microphone } from '../../src/ports/microphone';
import type { PreviewState, PreviewStore } from '../previewState';
import type { BlobStore } from './blobStore';
import { startComputerSound } from './computerSound';
import { startGeneratedSound, type GeneratedSoundControls } from './generatedSound';
import { addAudioTrack, createAudioBuffer, createMp4Output, finalizeMp4 } from './mp4Encoder';
import type { PreviewClock } from './previewClock';

export interface MicrophoneControls extends GeneratedSoundControls {
  backgroundStatus: StoreApi<BackgroundStatus>;
  /** Presses a button of Android's notification. */
  sendNotificationAction: (action: NotificationAction) => void;
  /** Rejects if the browser cannot open the computer's microphone. */
  setComputerMicrophone: (isEnabled: boolean) => Promise<void>;
}

interface MicrophoneStandIn extends MicrophoneControls {
  microphone: Microphone;
  backgroundListening: BackgroundListening;
}

interface AudioFile {
  appendSamples(samples: Float32Array): void;
  close(): Promise<void>;
}

/** As on a phone, the file exists at once and is readable only after `close`. */
async function openAudioFile(blobs: BlobStore, path: string): Promise<AudioFile> {
  await blobs.writeBlobs([[path, new Blob()]]);
  const output = createMp4Output();
  const track = addAudioTrack(output);
  let encoding = output.start();
  return {
    appendSamples(samples) {
      const buffer = createAudioBuffer(samples);
      encoding = encoding.then(() => track.add(buffer));
    },
    async close() {
      await encoding;
      await blobs.writeBlobs([[path, await finalizeMp4(output)]]);
    },
  };
}

function isInterrupted({ isAlarmRinging, isInCall }: PreviewState): boolean {
  return isAlarmRinging || isInCall;
}

/** Behaves as on iOS: an alarm or a call suspends the input until the app resumes or restarts it afterwards. */
export function createMicrophoneStandIn(blobs: BlobStore, store: PreviewStore, clock: PreviewClock): MicrophoneStandIn {
  const buffers = createEmitter<Float32Array>();
  const interruptions = createEmitter<AudioInterruption>();
  const notificationActions = createEmitter<NotificationAction>();
  const backgroundStatus = createStore<BackgroundStatus>(() => 'off');
  let status: 'stopped' | 'running' | 'suspended' = 'stopped';
  let audioFile: AudioFile | null = null;
  let stopComputerSound: (() => Promise<void>) | null = null;

  function deliverBuffer(samples: Float32Array): void {
    const { isMicrophoneStalled, isInBackground } = store.getState();
    if (status !== 'running' || isMicrophoneStalled) return;
    if (isInBackground && backgroundStatus.getState() === 'off') return;
    audioFile?.appendSamples(samples);
    buffers.emit(samples);
  }

  const soundControls = startGeneratedSound(
    clock,
    () => store.getState().backgroundLevel,
    (samples) => {
      if (!stopComputerSound) deliverBuffer(samples);
    },
  );

  function assertInputAvailable(): void {
    if (isInterrupted(store.getState())) throw new Error('The input is unavailable while isAlarmRinging or isInCall');
  }

  store.subscribe((state, previousState) => {
    if (isInterrupted(state) === isInterrupted(previousState)) return;
    if (isInterrupted(state) && status === 'running') status = 'suspended';
    interruptions.emit(isInterrupted(state) ? 'inputLost' : 'ended');
  });

  return {
    microphone: {
      async start(outputPath) {
        assertInputAvailable();
        audioFile = outputPath === null ? null : await openAudioFile(blobs, outputPath);
        status = 'running';
      },
      async resume() {
        if (status !== 'suspended') return;
        assertInputAvailable();
        status = 'running';
      },
      releaseSession: async () => {},
      async stop() {
        status = 'stopped';
        await audioFile?.close();
        audioFile = null;
      },
      subscribeToBuffers: buffers.subscribe,
      subscribeToInterruptions: interruptions.subscribe,
    },
    backgroundListening: {
      setStatus: async (nextStatus) => backgroundStatus.setState(nextStatus),
      subscribeToActions: notificationActions.subscribe,
    },
    ...soundControls,
    backgroundStatus,
    sendNotificationAction: notificationActions.emit,
    async setComputerMicrophone(isEnabled) {
      await stopComputerSound?.();
      stopComputerSound = isEnabled ? await startComputerSound(deliverBuffer) : null;
    },
  };
}
