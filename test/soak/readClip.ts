import { getPlaybackPath, type Recording } from '../../src/core/library/recording';
import { SECOND_MS } from '../../src/core/time/units';
import { BUFFER_DURATION_MS, BUFFER_SAMPLE_COUNT } from '../../src/ports/microphone';
import type { CapturedBuffer } from '../fakes/fakeMicrophone';
import { decodeLevel } from '../fakes/syntheticMedia';
import { readSavedPackets, readWavSamples } from '../harness/savedMedia';
import type { TestPhone } from '../harness/testPhone';
import type { SessionRecord, TimeRange } from './sessionRecord';

/** Half a step of 16-bit PCM, plus float32 rounding. */
const MAX_SAMPLE_ERROR = 0.501 / 2 ** 15;
const MAX_SAMPLE_VALUE = 1 - 2 ** -15;
/** A WAV buffer whose source is further than this from its stated time counts as having none. */
const SEARCH_RADIUS_MS = 20_000;

/** A saved recording. The range and each `statedEndMs` are the times that its row and its file claim. */
export interface Clip extends TimeRange {
  row: Recording;
  /** One for each 100 ms of sound. `source` is the microphone's buffer with the same content. */
  buffers: { statedEndMs: number; source: CapturedBuffer | undefined }[];
}

function hasSamples({ samples }: CapturedBuffer, savedSamples: Float32Array) {
  return samples?.every(
    (sample, index) => Math.abs(Math.min(sample, MAX_SAMPLE_VALUE) - savedSamples[index]!) <= MAX_SAMPLE_ERROR,
  );
}

function readWavBuffers(phone: TestPhone, path: string, startMs: number, sources: CapturedBuffer[]): Clip['buffers'] {
  const samples = readWavSamples(phone, path);
  const buffers: Clip['buffers'] = [];
  let sourceIndex = -1;
  for (let offset = 0; offset < samples.length; offset += BUFFER_SAMPLE_COUNT) {
    const isSource = (source: CapturedBuffer) => hasSamples(source, samples.subarray(offset));
    const nextSource = sources[sourceIndex + 1];
    sourceIndex = nextSource && isSource(nextSource) ? sourceIndex + 1 : sources.findIndex(isSource);
    buffers.push({ statedEndMs: startMs + (buffers.length + 1) * BUFFER_DURATION_MS, source: sources[sourceIndex] });
  }
  return buffers;
}

async function readAacBuffers(phone: TestPhone, path: string, startMs: number, sources: CapturedBuffer[]) {
  const sourcesByLevel = new Map(sources.map((source) => [source.level, source]));
  return (await readSavedPackets(phone, path, 'audio'))
    .filter(({ timestamp, duration }) => (timestamp + duration) * SECOND_MS >= BUFFER_DURATION_MS / 2)
    .map(({ timestamp, data }) => ({
      statedEndMs: startMs + timestamp * SECOND_MS + BUFFER_DURATION_MS,
      source: sourcesByLevel.get(decodeLevel(data)),
    }));
}

export async function readClip(phone: TestPhone, record: SessionRecord, row: Recording): Promise<Clip> {
  const startMs = record.startMs + row.sessionOffsetMs! - row.preRollSec * SECOND_MS;
  const endMs = startMs + (row.durationSec ?? 0) * SECOND_MS;
  const sources = record.buffers.filter(
    (buffer) => buffer.endMs > startMs - SEARCH_RADIUS_MS && buffer.endMs < endMs + SEARCH_RADIUS_MS,
  );
  const path = getPlaybackPath(row);
  const readBuffers = path?.endsWith('.wav') ? readWavBuffers : readAacBuffers;
  return { row, startMs, endMs, buffers: path === null ? [] : await readBuffers(phone, path, startMs, sources) };
}
