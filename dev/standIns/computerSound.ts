import { BUFFER_SAMPLE_COUNT, SAMPLE_RATE_HZ } from '../../src/ports/microphone';

/** Delivers buffers from the computer's microphone, and resolves with a function that releases it. */
export async function startComputerSound(onBuffer: (samples: Float32Array) => void): Promise<() => Promise<void>> {
  const stream = await navigator.mediaDevices.getUserMedia({
    // With any of these on, Chromium changes the level.
    audio: { autoGainControl: false, echoCancellation: false, noiseSuppression: false },
  });
  const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ, latencyHint: 'playback' });
  // A browser can suspend an AudioContext until the first click.
  window.addEventListener('click', () => context.state === 'suspended' && void context.resume(), {
    once: true,
    capture: true,
  });
  await context.audioWorklet.addModule('/bufferProcessor.js');
  const processor = new AudioWorkletNode(context, 'bufferProcessor', {
    channelCount: 1,
    channelCountMode: 'explicit',
    numberOfOutputs: 0,
    processorOptions: { sampleCount: BUFFER_SAMPLE_COUNT },
  });
  processor.port.onmessage = (event: MessageEvent<Float32Array>) => onBuffer(event.data);
  context.createMediaStreamSource(stream).connect(processor);

  return () => {
    stream.getTracks().forEach((track) => track.stop());
    return context.close();
  };
}
