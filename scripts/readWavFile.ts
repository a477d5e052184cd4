import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { AudioSampleSink, FilePathSource, Input, WAVE, type AudioSample, type InputAudioTrack } from 'mediabunny';
import { SECOND_MS } from '../src/core/time/units';
import { BUFFER_DURATION_MS } from '../src/ports/microphone';

const BIG_ENDIAN_SIGNATURE = 'RIFX';

export interface WavAudio {
  sampleRateHz: number;
  /** Yields mono buffers as the microphone does: 100 ms each, except for a short last one. Each call starts at 0 s. */
  readBuffers(): AsyncGenerator<Float32Array>;
}

function mixToMono(chunk: AudioSample): Float32Array {
  const { numberOfChannels, numberOfFrames } = chunk;
  const mono = new Float32Array(numberOfFrames);
  const channel = new Float32Array(numberOfFrames);
  for (let planeIndex = 0; planeIndex < numberOfChannels; planeIndex++) {
    chunk.copyTo(channel, { planeIndex, format: 'f32-planar' });
    for (let index = 0; index < numberOfFrames; index++) mono[index]! += channel[index]! / numberOfChannels;
  }
  return mono;
}

async function* readBuffers(track: InputAudioTrack, bufferLength: number): AsyncGenerator<Float32Array> {
  let buffer = new Float32Array(bufferLength);
  let sampleCount = 0;
  for await (const chunk of new AudioSampleSink(track).samples()) {
    const samples = mixToMono(chunk);
    chunk.close();
    for (let index = 0; index < samples.length; index++) {
      buffer[sampleCount++] = samples[index]!;
      if (sampleCount < bufferLength) continue;
      yield buffer;
      buffer = new Float32Array(bufferLength);
      sampleCount = 0;
    }
  }
  if (sampleCount > 0) yield buffer.subarray(0, sampleCount);
}

/**
 * Opens the WAV file at `path` for the duration of `processAudio`, and returns its result. The file is streamed, so it
 * can have any length. Rejects if it is not little-endian PCM.
 */
export async function readWavFile<Result>(
  path: string,
  processAudio: (audio: WavAudio) => Promise<Result>,
): Promise<Result> {
  // mediabunny accepts a big-endian header, and then decodes the samples as little-endian.
  if ((await text(createReadStream(path, { end: BIG_ENDIAN_SIGNATURE.length - 1 }))) === BIG_ENDIAN_SIGNATURE) {
    throw new Error('Big-endian WAV (RIFX) is not supported. Convert it with: ffmpeg -i INPUT.wav OUTPUT.wav');
  }
  const input = new Input({ source: new FilePathSource(path), formats: [WAVE] });
  try {
    const track = await input.getPrimaryAudioTrack();
    if (!track) throw new Error('The file has no audio track');
    const sampleRateHz = await track.getSampleRate();
    const bufferLength = Math.ceil((sampleRateHz * BUFFER_DURATION_MS) / SECOND_MS);
    return await processAudio({ sampleRateHz, readBuffers: () => readBuffers(track, bufferLength) });
  } finally {
    input.dispose();
  }
}
