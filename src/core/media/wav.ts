export const WAV_HEADER_SIZE_BYTES = 44;
export const PCM_SAMPLE_SIZE_BYTES = 2;

const PCM_FORMAT_CODE = 1;
const FORMAT_CHUNK_SIZE_BYTES = 16;
const FULL_SCALE = 2 ** 15;

/** Rounds `samples` in [-1, 1] to 16-bit PCM, and clamps the others. Every supported CPU is little-endian, as WAV is. */
export function convertToPcm16(samples: Float32Array): Uint8Array {
  const pcm = new Int16Array(samples.length);
  for (let index = 0, count = samples.length; index < count; index++) {
    const value = samples[index]! * FULL_SCALE;
    // The assignment truncates toward zero. On Hermes, `Math` calls would take several times as long as this loop.
    if (value >= 0) pcm[index] = value < FULL_SCALE - 1 ? value + 0.5 : FULL_SCALE - 1;
    else pcm[index] = value < -FULL_SCALE ? -FULL_SCALE : value - 0.5;
  }
  return new Uint8Array(pcm.buffer);
}

/** The header of a 16-bit mono WAV file with `dataSizeBytes` of PCM. */
export function createWavHeader(sampleRateHz: number, dataSizeBytes: number): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_SIZE_BYTES);
  const view = new DataView(header.buffer);

  function writeText(offset: number, text: string): void {
    for (let index = 0; index < text.length; index++) header[offset + index] = text.charCodeAt(index);
  }

  writeText(0, 'RIFF');
  view.setUint32(4, WAV_HEADER_SIZE_BYTES - 8 + dataSizeBytes, true);
  writeText(8, 'WAVEfmt ');
  view.setUint32(16, FORMAT_CHUNK_SIZE_BYTES, true);
  view.setUint16(20, PCM_FORMAT_CODE, true);
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, sampleRateHz, true);
  view.setUint32(28, sampleRateHz * PCM_SAMPLE_SIZE_BYTES, true); // Bytes per second
  view.setUint16(32, PCM_SAMPLE_SIZE_BYTES, true);
  view.setUint16(34, 8 * PCM_SAMPLE_SIZE_BYTES, true);
  writeText(36, 'data');
  view.setUint32(40, dataSizeBytes, true);
  return header;
}
