import { CALIBRATION_READING_COUNT } from '../src/core/audio/calibration';
import { createTrigger } from '../src/core/audio/createTrigger';
import { suggestThreshold } from '../src/core/audio/suggestThreshold';
import type { TriggerConfig } from '../src/core/audio/trigger';
import { BUFFER_DURATION_MS } from '../src/ports/microphone';
import { readWavFile, type WavAudio } from './readWavFile';
import type { ReplayTriggerConfig } from './replayOptions';

const BUFFER_DURATION_SEC = BUFFER_DURATION_MS / 1000;

async function calibrateLevelTrigger(audio: WavAudio): Promise<TriggerConfig> {
  const trigger = createTrigger({ mode: 'level', threshold: 0 }, audio.sampleRateHz);
  const levels: number[] = [];
  for await (const buffer of audio.readBuffers()) {
    levels.push(trigger.processBuffer(buffer).level);
    if (levels.length === CALIBRATION_READING_COUNT) break;
  }
  if (levels.length === 0) throw new Error('--threshold suggest requires audio, but the file has no samples');
  return { mode: 'level', threshold: suggestThreshold(levels) };
}

async function findTriggerTimesSec(audio: WavAudio, config: TriggerConfig): Promise<number[]> {
  const trigger = createTrigger(config, audio.sampleRateHz);
  const triggerTimesSec: number[] = [];
  let elapsedBufferCount = 0;
  for await (const buffer of audio.readBuffers()) {
    // A short last buffer counts as a fraction.
    elapsedBufferCount += buffer.length / (audio.sampleRateHz * BUFFER_DURATION_SEC);
    if (trigger.processBuffer(buffer).isTriggered) triggerTimesSec.push(elapsedBufferCount * BUFFER_DURATION_SEC);
  }
  return triggerTimesSec;
}

/** Returns the end time, in seconds, of each buffer of the WAV file at `path` on which the trigger fires. */
export function replayFile(path: string, config: ReplayTriggerConfig): Promise<number[]> {
  return readWavFile(path, async (audio) =>
    findTriggerTimesSec(audio, config.mode === 'suggestedLevel' ? await calibrateLevelTrigger(audio) : config),
  );
}
