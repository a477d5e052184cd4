import { createBackgroundListening } from '../../src/adapters/background/backgroundListening';
import { createBeeper } from '../../src/adapters/beeper';
import { createClock, type PhoneClock } from '../../src/adapters/clock';
import { createMicrophone } from '../../src/adapters/microphone';
import { MINUTE_MS } from '../../src/core/time/units';
import type { BackgroundListening, NotificationAction } from '../../src/ports/backgroundListening';
import { BUFFER_DURATION_MS, BUFFER_SAMPLE_COUNT, type Microphone } from '../../src/ports/microphone';
import { createFakeClock } from '../fakes/fakeClock';
import { fakeNotifications } from './libraryFakes/iosNotificationCenter';
import { fakeAudio } from './libraryFakes/reactNativeAudioApi';
import { installScheduler } from './libraryFakes/reactNativeScheduler';
import { describeOnPlatform, fakeAppState } from './platform';

jest.mock('expo-notifications', () => jest.requireActual('./libraryFakes/expoNotifications'));
jest.mock('react-native-audio-api', () => jest.requireActual('./libraryFakes/reactNativeAudioApi'));

const SAMPLE_VALUE = 0.25;
const SAMPLES = new Float32Array(BUFFER_SAMPLE_COUNT).fill(SAMPLE_VALUE);

let systemClock: ReturnType<typeof createFakeClock>;
let setAppState: ReturnType<typeof fakeAppState>;
let uninstallScheduler: () => void;
let clock: PhoneClock;
let microphone: Microphone;
let backgroundListening: BackgroundListening;
let firstSamples: number[];
let actions: NotificationAction[];

beforeEach(async () => {
  fakeAudio.reset();
  fakeNotifications.reset();
  setAppState = fakeAppState();
  systemClock = createFakeClock();
  uninstallScheduler = installScheduler(systemClock);
  clock = createClock();
  microphone = createMicrophone(clock);
  backgroundListening = createBackgroundListening(microphone, clock);
  firstSamples = [];
  actions = [];
  microphone.subscribeToBuffers((samples) => firstSamples.push(samples[0]!));
  backgroundListening.subscribeToActions((action) => actions.push(action));

  await microphone.start(null);
  await backgroundListening.setStatus('listening');
  setAppState('background');
});

afterEach(() => uninstallScheduler());

async function emitBuffers(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += BUFFER_DURATION_MS) {
    await systemClock.advanceBy(BUFFER_DURATION_MS);
    fakeAudio.emitBuffer(SAMPLES);
  }
  await systemClock.advanceBy(0);
}

test('the microphone delivers its input in the background', async () => {
  await emitBuffers(200);

  expect(firstSamples).toEqual([SAMPLE_VALUE, SAMPLE_VALUE]);
});

test('timers fire in the order of their due times in the background', async () => {
  const firedDelaysMs: number[] = [];
  for (const delayMs of [280, 220, 301]) clock.startTimer(delayMs, () => firedDelaysMs.push(delayMs));

  await emitBuffers(300);

  expect(firedDelaysMs).toEqual([220, 280]);
});

test('a timer that fired in the background does not fire again in the foreground', async () => {
  let firingCount = 0;
  clock.startTimer(50, () => firingCount++);
  await emitBuffers(100);

  setAppState('active');
  await emitBuffers(100);

  expect(firingCount).toBe(1);
});

test('a due timer does not fire after an earlier one cancelled it', async () => {
  let firingCount = 0;
  const cancelTimer = clock.startTimer(60, () => firingCount++);
  clock.startTimer(50, cancelTimer);

  await emitBuffers(100);

  expect(firingCount).toBe(0);
});

test('a beep in the background does not stop the microphone', async () => {
  createBeeper().playBeep();

  await emitBuffers(100);

  expect(firstSamples).toEqual([SAMPLE_VALUE]);
});

describeOnPlatform('ios', () => {
  test('posts no notification while buffers arrive', async () => {
    await emitBuffers(10 * MINUTE_MS);

    expect(fakeNotifications.listPostedEpochTimesMs()).toEqual([]);
  });

  test('posts the notification also after the status has become interrupted', async () => {
    fakeAudio.stopSilently();
    await backgroundListening.setStatus('interrupted');

    await emitBuffers(5 * MINUTE_MS);

    expect(fakeNotifications.listShownTitles()).toEqual(['Sound Trigger isn’t listening']);
  });

  test('posts a notification within 5 minutes of a silent stop', async () => {
    await emitBuffers(2 * MINUTE_MS);

    fakeAudio.stopSilently();
    await emitBuffers(5 * MINUTE_MS);

    expect(fakeNotifications.listShownTitles()).toEqual(['Sound Trigger isn’t listening']);
  });

  test('removes the notification when buffers arrive again', async () => {
    await systemClock.advanceBy(5 * MINUTE_MS);

    await emitBuffers(100);

    expect(fakeNotifications.listShownTitles()).toEqual([]);
  });

  test.each([
    ['the status is off', () => backgroundListening.setStatus('off')],
    ['the app was launched again', () => createBackgroundListening(microphone, clock)],
  ])('posts no notification after %s', async (_name, endListening) => {
    await endListening();

    await systemClock.advanceBy(10 * MINUTE_MS);

    expect(fakeNotifications.listPostedEpochTimesMs()).toEqual([]);
  });
});

describeOnPlatform('android', () => {
  test("reports the notification's buttons", () => {
    for (const label of ['Pause', 'Resume', 'Stop'] as const) fakeAudio.pressNotificationButton(label);

    expect(actions).toEqual(['pause', 'resume', 'stop']);
  });

  test('the app resumes a microphone that the notification paused', async () => {
    fakeAudio.pressNotificationButton('Pause');
    await emitBuffers(100);

    await microphone.resume();
    await backgroundListening.setStatus('listening');
    await emitBuffers(100);

    expect(firstSamples).toEqual([SAMPLE_VALUE]);
    expect(fakeAudio.notification).toMatchObject({ title: 'Listening', paused: false });
  });

  test('stop succeeds on a microphone that the notification stopped', async () => {
    fakeAudio.pressNotificationButton('Stop');

    await expect(microphone.stop()).resolves.toBeUndefined();
  });

  test('the status off stops the service', async () => {
    await backgroundListening.setStatus('off');

    expect(fakeAudio).toMatchObject({ notification: null, isServiceRunning: false });
  });
});
