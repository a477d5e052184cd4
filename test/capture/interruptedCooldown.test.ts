import {
  CLIP_LENGTH_MS,
  findSoundInRecordings,
  launchDriver,
  launchRecordingApp,
  type CaptureDriver,
} from '../harness/captureDriver';
import { findSoundTimesSec } from '../harness/savedMedia';
import { createTestPhone, SETTLE_MS } from '../harness/testPhone';

const CLAP_LEVEL = 90;
const STOP_TIME = { hasStopTime: true, stopMinuteOfDay: 23 * 60 };

describe.each(['video', 'photo', 'audio'] as const)('in %s mode, a sound in the cooldown', (mode) => {
  const captureLengthMs = mode === 'photo' ? 2000 : CLIP_LENGTH_MS;

  test.each<[string, (app: CaptureDriver) => unknown]>([
    ['a gap', ({ phone }) => phone.microphone.beginInterruption()],
    ['Disarm', ({ capture }) => capture.disarmTrigger()],
    ['Record', ({ requestStart }) => requestStart('record')],
    ['the stop time', ({ phone }) => phone.clock.setEpochMs(Date.parse('2027-01-08T23:00:00Z'))],
  ])('becomes an audio recording if %s follows', async (_name, interruptCooldown) => {
    const app = await launchRecordingApp({ settings: { mode, ...STOP_TIME } }, captureLengthMs + 1000);
    await app.phone.makeSound(CLAP_LEVEL);

    await interruptCooldown(app);
    await app.phone.advanceBy(SETTLE_MS);

    const recordings = app.getRecordings().filter(({ triggerLevel }) => triggerLevel === CLAP_LEVEL);
    expect(recordings).toMatchObject([{ kind: 'audio', trigger: 'sound', sessionId: expect.any(String) }]);
    expect(await findSoundTimesSec(app.phone, recordings[0]!, CLAP_LEVEL)).toHaveLength(3);
  });
});

test('Disarm during a gap does not save the end of the last clip again', async () => {
  const app = await launchRecordingApp({ settings: { mode: 'audio' } }, CLIP_LENGTH_MS - 1000);
  await app.phone.makeSound(CLAP_LEVEL);
  app.phone.microphone.beginInterruption();
  await app.phone.advanceBy(2000);

  await app.disarmTrigger();

  expect((await findSoundInRecordings(app, CLAP_LEVEL)).map(({ length }) => length)).toEqual([3]);
});

test("with re-arming off, a sound at the clip's end gives no second recording", async () => {
  const app = await launchRecordingApp({ settings: { mode: 'audio', autoRearm: false } });

  await app.phone.makeSound(CLAP_LEVEL, CLIP_LENGTH_MS);

  expect(app.getRecordings()).toHaveLength(1);
});

test("in Lite's Video mode, a sound before Disarm is no sixth audio recording", async () => {
  const phone = createTestPhone({ edition: 'lite', settings: { triggerMode: 'level', lengthSec: 5 } });
  for (let index = 0; index < 5; index++) await phone.storeRecording({ kind: 'audio' });
  const app = await launchDriver(phone);
  await app.armTrigger();
  await app.captureSound();
  await phone.makeSound(CLAP_LEVEL);

  await app.disarmTrigger();

  expect(app.quota.getState()).toEqual({ video: 1, audio: 5 });
});
