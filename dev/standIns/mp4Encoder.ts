import { AudioBufferSource, BufferTarget, CanvasSource, Mp4OutputFormat, Output, Quality } from 'mediabunny';
import { SAMPLE_RATE_HZ } from '../../src/ports/microphone';

type Mp4Output = Output<Mp4OutputFormat, BufferTarget>;

export function createMp4Output(): Mp4Output {
  return new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
}

/** Adds an H.264 track with a key frame every second, as a phone's camera writes. */
export function addVideoTrack(output: Mp4Output, canvas: HTMLCanvasElement): CanvasSource {
  const source = new CanvasSource(canvas, {
    codec: 'avc',
    quality: new Quality({ bitrate: 2e6 }),
    keyFrameInterval: 1,
  });
  output.addVideoTrack(source);
  return source;
}

/** Adds an Opus track, because Chromium on Linux has no AAC encoder. */
export function addAudioTrack(output: Mp4Output): AudioBufferSource {
  const source = new AudioBufferSource({ codec: 'opus', quality: new Quality({ bitrate: 96e3 }) });
  output.addAudioTrack(source);
  return source;
}

export function createAudioBuffer(samples: Float32Array): AudioBuffer {
  const buffer = new AudioBuffer({ length: samples.length, sampleRate: SAMPLE_RATE_HZ });
  buffer.getChannelData(0).set(samples);
  return buffer;
}

export async function finalizeMp4(output: Mp4Output): Promise<Blob> {
  await output.finalize();
  return new Blob([output.target.buffer!]);
}
