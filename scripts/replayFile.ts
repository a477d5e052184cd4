import { AudioSampleSink, FilePathSource, Input, WAVE, type AudioSample, type InputAudioTrack } from 'mediabunny';
import { CALIBRATION_READING_COUNT } from '../src/core/audio/calibration';
import { createTrigger } from '../src/core/audio/createTrigger';
import { computeLevel } from '../src/core/audio/level';
import { suggestThreshold } from '../src/core/audio/suggestThreshold';
import type { TriggerConfig } from '../src/core/audio/trigger';
import { BUFFER_DURATION_MS } from '../src/ports/microphone';
import type { ReplayTriggerConfig } from './replayOptions';

const BUFFER_DURATION_SEC = BUFFER_DURATION_MS / 1000;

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

/** Yields mono buffers as the microphone does: 100 ms each, except for a short last one. */
async function* readBuffers(track: InputAudioTrack): AsyncGenerator<Float32Array> {
  const bufferLength = Math.ceil((await track.getSampleRate()) * BUFFER_DURATION_SEC);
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

async function calibrateLevelTrigger(track: InputAudioTrack): Promise<TriggerConfig> {
  const levels: number[] = [];
  for await (const buffer of readBuffers(track)) {
    levels.push(computeLevel(buffer));
    if (levels.length === CALIBRATION_READING_COUNT) break;
  }
  if (levels.length === 0) throw new Error('--threshold suggest requires audio, but the file has no samples');
  return { mode: 'level', threshold: suggestThreshold(levels) };
}

async function findTriggerTimesSec(track: InputAudioTrack, config: TriggerConfig): Promise<number[]> {
  const sampleRateHz = await track.getSampleRate();
  const trigger = createTrigger(config, sampleRateHz);
  const triggerTimesSec: number[] = [];
  let elapsedBufferCount = 0;
  for await (const buffer of readBuffers(track)) {
    // A short last buffer counts as a fraction.
    elapsedBufferCount += buffer.length / (sampleRateHz * BUFFER_DURATION_SEC);
    if (trigger.processBuffer(buffer).isTriggered) triggerTimesSec.push(elapsedBufferCount * BUFFER_DURATION_SEC);
  }
  return triggerTimesSec;
}

/** Returns the end time, in seconds, of each buffer of the WAV file at `path` on which the trigger fires. */
export async function replayFile(path: string, config: ReplayTriggerConfig): Promise<number[]> {
  const input = new Input({ source: new FilePathSource(path), formats: [WAVE] });
  try {
    const track = await input.getPrimaryAudioTrack();
    if (!track) throw new Error('The file has no audio track');
    return await findTriggerTimesSec(
      track,
      config.mode === 'suggestedLevel' ? await calibrateLevelTrigger(track) : config,
    );
  } finally {
    input.dispose();
  }
}
