/** Collects the audio thread's 128-sample blocks into buffers of `sampleCount` samples and posts each one. */
class BufferProcessor extends AudioWorkletProcessor {
  constructor({ processorOptions }) {
    super();
    this.samples = new Float32Array(processorOptions.sampleCount);
    this.writeIndex = 0;
  }

  process(inputs) {
    for (const sample of inputs[0][0] ?? []) {
      this.samples[this.writeIndex++] = sample;
      if (this.writeIndex === this.samples.length) {
        this.port.postMessage(this.samples);
        this.writeIndex = 0;
      }
    }
    return true;
  }
}

registerProcessor('bufferProcessor', BufferProcessor);
