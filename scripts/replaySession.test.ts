import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { WaveFile } from 'wavefile';
import { createRandom } from '../dev/signalMath';
import { SAMPLE_RATE_HZ } from '../src/ports/microphone';
import { replaySession } from './replaySession';

let directory: string;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'replay-session-'));
});
afterEach(() => rm(directory, { recursive: true }));

/** 16 s of faint noise with a tone from 10 to 10.5 s. */
async function writeInput(sampleRateHz: number, frequencyHz = 700) {
  const getRandom = createRandom(1);
  const { sin, PI } = Math;
  const samples = new Int16Array(16 * sampleRateHz).map((_, index) => {
    const toneSec = index / sampleRateHz - 10;
    const amplitude = toneSec >= 0 && toneSec < 0.5 ? 1000 * sin(2 * PI * toneSec) : 0;
    return 100 * (getRandom() - 0.5) + amplitude * sin(2 * PI * frequencyHz * toneSec);
  });
  const file = new WaveFile();
  file.fromScratch(1, sampleRateHz, '16', samples);
  const path = join(directory, 'input.wav');
  await writeFile(path, file.toBuffer());
  return { path, samples };
}

test.each([8000, 16_000, 44_100])('reports the clip and the noise time of a sound at %i Hz', async (sampleRateHz) => {
  const { path } = await writeInput(sampleRateHz);

  expect(await replaySession(path)).toEqual({
    clips: [{ startSec: expect.closeTo(8.1, 0), endSec: 16 }],
    noiseSec: expect.closeTo(0.6, 0),
  });
});

test('does not detect a tone above the Nyquist frequency of the microphone buffers', async () => {
  const { path } = await writeInput(32_000, 12_000);

  expect(await replaySession(path)).toEqual({ clips: [], noiseSec: 0 });
});

test("writes a recording that equals the input's samples at the reported position", async () => {
  const { path, samples } = await writeInput(SAMPLE_RATE_HZ);

  const { clips } = await replaySession(path, join(directory, 'output'));

  const outputSamples = new WaveFile(await readFile(join(directory, 'output', '0.wav'))).getSamples();
  expect(outputSamples.join()).toBe(samples.subarray(Math.round(clips[0]!.startSec * SAMPLE_RATE_HZ)).join());
});
