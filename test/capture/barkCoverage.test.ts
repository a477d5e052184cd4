import { createRandom } from '../../dev/signalMath';
import type { Settings } from '../../src/core/settings/settings';
import { delaySaves, launchDriver } from '../harness/captureDriver';
import { readSavedLevels } from '../harness/savedMedia';
import { createTestPhone } from '../harness/testPhone';

const BARK_COUNT = 100;
const TEST_TIMEOUT_MS = 300_000;
/** The first buffer of a bark has one of `ONSET_LEVEL_COUNT` levels, which tells it from the barks around it. */
const MIN_ONSET_LEVEL = 60;
const ONSET_LEVEL_COUNT = 25;
const DECAY_LEVEL = 50;

/** The fraction of barks, 2 to 20 s apart, whose onset is in a saved file of the kind `settings.mode`. */
async function measureCoverage(settings: Partial<Settings>, barkCount: number) {
  const getRandom = createRandom(20_270_108);
  const getRandomMs = (minMs: number, maxMs: number) => Math.round(minMs + getRandom() * (maxMs - minMs));
  const app = await launchDriver(createTestPhone({ settings }));
  const { phone } = app;
  delaySaves(phone, () => getRandomMs(1000, 5000));
  await app.armTrigger();

  const barks = [];
  for (let index = 0; index < barkCount; index++) {
    phone.microphone.latencies.startMs = phone.microphone.latencies.stopMs = getRandomMs(100, 500) / 2;
    phone.camera.latencies.firstFrameMs = phone.camera.latencies.photoMs = getRandomMs(300, 1000);
    await phone.advanceBy(getRandomMs(2000, 20_000));
    const level = MIN_ONSET_LEVEL + (index % ONSET_LEVEL_COUNT);
    barks.push({ level, epochMs: phone.clock.getEpochMs() });
    phone.acousticScene.startSound(level, 100);
    phone.acousticScene.startSound(DECAY_LEVEL, 400);
  }
  await phone.advanceBy(6000);
  await app.disarmTrigger();
  await phone.advanceBy(10_000);

  const savedBuffers: typeof barks = [];
  for (const recording of app.getRecordings().filter(({ kind }) => kind === settings.mode)) {
    const startMs = Date.parse(recording.createdAt) - recording.preRollSec * 1000;
    for (const { level, timeSec } of await readSavedLevels(phone, recording)) {
      if (level >= MIN_ONSET_LEVEL) savedBuffers.push({ level, epochMs: startMs + timeSec * 1000 });
    }
  }
  const savedBarks = barks.filter((bark) =>
    savedBuffers.some(({ level, epochMs }) => level === bark.level && Math.abs(epochMs - bark.epochMs) < 200),
  );
  return savedBarks.length / barkCount;
}

test.each<[Partial<Settings>, number, number]>([
  [{ mode: 'video' }, 0.98, BARK_COUNT],
  [{ mode: 'video', lengthMode: 'untilQuiet' }, 0.95, BARK_COUNT],
  [{ mode: 'photo' }, 1, BARK_COUNT / 4],
])(
  'with %j, a fraction of at least %d of %i barks begins inside a recording',
  async (settings, minFraction, barkCount) => {
    expect(await measureCoverage(settings, barkCount)).toBeGreaterThanOrEqual(minFraction);
  },
  TEST_TIMEOUT_MS,
);
