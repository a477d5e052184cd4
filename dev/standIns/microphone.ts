import type { AudioInterruption, Microphone } from '../../src/ports/microphone';
import type { PreviewStore } from '../previewState';
import type { BlobStore } from './blobStore';
import { startComputerSound } from './computerSound';
import { startGeneratedSound, type Sound } from './generatedSound';
import { addAudioTrack, createAudioBuffer, createMp4Output, finalizeMp4 } from './mp4Encoder';

export interface MicrophoneControls {
  /** Adds a sound to the generated noise floor. The computer's microphone does not hear it. */
  makeSound: (sound: Sound) => void;
  /** Rejects if the browser cannot open the computer's microphone. */
  setComputerMicrophone: (isEnabled: boolean) => Promise<void>;
}

interface MicrophoneStandIn extends MicrophoneControls {
  microphone: Microphone;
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

/** A call behaves as on iOS: the input is lost until the app stops and starts the microphone after the call. */
export function createMicrophoneStandIn(blobs: BlobStore, store: PreviewStore): MicrophoneStandIn {
  const bufferListeners = new Set<(samples: Float32Array) => void>();
  const interruptionListeners = new Set<(interruption: AudioInterruption) => void>();
  let hasInput = false;
  let audioFile: AudioFile | null = null;
  let stopComputerSound: (() => Promise<void>) | null = null;

  function deliverBuffer(samples: Float32Array): void {
    if (!hasInput || store.getState().isMicrophoneDead) return;
    audioFile?.appendSamples(samples);
    for (const listener of [...bufferListeners]) listener(samples);
  }

  const makeSound = startGeneratedSound(
    () => store.getState().backgroundLevel,
    (samples) => {
      if (!stopComputerSound) deliverBuffer(samples);
    },
  );

  store.subscribe(({ isInCall }, previousState) => {
    if (isInCall === previousState.isInCall) return;
    if (isInCall) hasInput = false;
    for (const listener of [...interruptionListeners]) listener(isInCall ? 'inputLost' : 'ended');
  });

  return {
    microphone: {
      async start(outputPath) {
        if (store.getState().isInCall) throw new Error('The microphone cannot start during a call');
        audioFile = outputPath === null ? null : await openAudioFile(blobs, outputPath);
        hasInput = true;
      },
      async resume() {
        if (store.getState().isInCall) throw new Error('The microphone cannot resume during a call');
        hasInput = true;
      },
      releaseSession: async () => {},
      async stop() {
        hasInput = false;
        await audioFile?.close();
        audioFile = null;
      },
      subscribeToBuffers(listener) {
        bufferListeners.add(listener);
        return () => bufferListeners.delete(listener);
      },
      subscribeToInterruptions(listener) {
        interruptionListeners.add(listener);
        return () => interruptionListeners.delete(listener);
      },
    },
    makeSound,
    async setComputerMicrophone(isEnabled) {
      await stopComputerSound?.();
      stopComputerSound = isEnabled ? await startComputerSound(deliverBuffer) : null;
    },
  };
}
