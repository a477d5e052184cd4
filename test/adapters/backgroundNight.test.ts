import { createBackgroundListening } from '../../src/adapters/background/backgroundListening';
import { createClock } from '../../src/adapters/clock';
import { createMicrophone } from '../../src/adapters/microphone';
import * as triggerModule from '../../src/core/audio/createTrigger';
import { HOUR_MS, MINUTE_MS } from '../../src/core/time/units';
import { BUFFER_DURATION_MS, BUFFER_SAMPLE_COUNT } from '../../src/ports/microphone';
import { createReading } from '../fakes/readings';
import { launchDriver, type CaptureDriver } from '../harness/captureDriver';
import { readWavSamples } from '../harness/savedMedia';
import { createTestPhone } from '../harness/testPhone';
import { fakeNotifications } from './libraryFakes/iosNotificationCenter';
import { fakeAudio } from './libraryFakes/reactNativeAudioApi';
import { installScheduler } from './libraryFakes/reactNativeScheduler';
import { fakeAppState, isIos } from './platform';

jest.mock('expo-notifications', () => jest.requireActual('./libraryFakes/expoNotifications'));
jest.mock('react-native-audio-api', () => jest.requireActual('./libraryFakes/reactNativeAudioApi'));

// Every time counts from Arm.
const NIGHT_MS = 8 * HOUR_MS;
const ALARM = { kind: 'alarm', startMs: 2 * HOUR_MS, endMs: 2 * HOUR_MS + MINUTE_MS } as const;
const CALL = { kind: 'call', startMs: 5 * HOUR_MS, endMs: 5 * HOUR_MS + 2 * MINUTE_MS } as const;
/** Android records an alarm. */
const GAPS = isIos ? [ALARM, CALL] : [CALL];
/** Around each hour: sounds that start a clip, or fall in a clip, on its end, in a cooldown, in a gap or after one. */
const SOUND_TIMES_MS = [1, 2, 3, 4, 5, 6, 7].flatMap((hour) =>
  [-60, -45, -30, -28, -1, 20, 61, 121].map((offsetSec) => hour * HOUR_MS + offsetSec * 1000),
);
const SOUND_BUFFER_TIMES_MS = SOUND_TIMES_MS.flatMap((timeMs) => [timeMs, timeMs + 100, timeMs + 200]);

/** A sawtooth from `firstValue` on, in 16-bit steps, so that a WAV file holds it exactly. */
function createBuffer(firstValue: number) {
  return new Float32Array(BUFFER_SAMPLE_COUNT).map((_, index) => (firstValue + (index % 97)) / 2 ** 15);
}

const quietBuffers = Array.from({ length: 53 }, (_, index) => createBuffer(index));
const soundBuffersByTimeMs = new Map(
  SOUND_BUFFER_TIMES_MS.map((timeMs, index) => [timeMs, createBuffer(8000 + index)]),
);

function getInputBuffer(startMs: number) {
  return soundBuffersByTimeMs.get(startMs) ?? quietBuffers[(startMs / BUFFER_DURATION_MS) % quietBuffers.length]!;
}

/** The real trigger's spectra would take minutes for the night's 288,000 buffers under Jest. */
function createAmplitudeTrigger() {
  const quietReading = createReading({ isTriggered: false });
  const firingReading = createReading({ isTriggered: true });
  return {
    processBuffer: (samples: Float32Array) => (samples[0]! > 0.1 ? firingReading : quietReading),
    processIgnoredBuffer: () => quietReading,
    setConfig() {},
    handleRecorderRestart() {},
  };
}

let app: CaptureDriver;
let armEpochMs: number;

beforeAll(async () => {
  jest.spyOn(triggerModule, 'createTrigger').mockImplementation(createAmplitudeTrigger);
  fakeAudio.reset();
  fakeNotifications.reset();
  const setAppState = fakeAppState();
  const phone = createTestPhone({ platform: isIos ? 'ios' : 'android', settings: { mode: 'audio' } });
  const uninstallScheduler = installScheduler(phone.clock);
  const clock = createClock();
  const microphone = createMicrophone(clock);
  Object.assign(phone.adapters, {
    clock,
    microphone,
    backgroundListening: createBackgroundListening(microphone, clock),
  });

  app = await launchDriver(phone);
  await app.requestStart('arm');
  await phone.advanceBy(0);
  armEpochMs = phone.clock.getEpochMs();
  setAppState('background');
  phone.setVisibility('background');

  for (let timeMs = 0; timeMs < NIGHT_MS; timeMs += BUFFER_DURATION_MS) {
    for (const { kind, startMs, endMs } of [ALARM, CALL]) {
      if (timeMs === startMs) fakeAudio.beginInterruption(kind);
      if (timeMs === endMs) fakeAudio.endInterruption();
    }
    await phone.advanceBy(BUFFER_DURATION_MS);
    fakeAudio.emitBuffer(getInputBuffer(timeMs));
  }
  await app.disarmTrigger();
  uninstallScheduler();
}, 600_000);

/** Each buffer of each recording, with the time at which its row places it. */
function listSavedBuffers() {
  return app.getRecordings().flatMap(({ filePath, createdAt, preRollSec }) => {
    const samples = readWavSamples(app.phone, filePath);
    const fileStartMs = Date.parse(createdAt) - armEpochMs - Math.round(preRollSec * 1000);
    return Array.from({ length: samples.length / BUFFER_SAMPLE_COUNT }, (_, index) => ({
      startMs: fileStartMs + index * BUFFER_DURATION_MS,
      samples: samples.slice(index * BUFFER_SAMPLE_COUNT, (index + 1) * BUFFER_SAMPLE_COUNT),
    }));
  });
}

describe('after 8 hours of Sound mode in the background', () => {
  let savedBuffers: ReturnType<typeof listSavedBuffers>;

  beforeAll(() => {
    savedBuffers = listSavedBuffers();
  });

  test('every sound outside the gaps is in a recording', () => {
    const savedTimesMs = new Set(savedBuffers.filter(({ samples }) => samples[0]! > 0).map(({ startMs }) => startMs));

    expect(SOUND_BUFFER_TIMES_MS.filter((timeMs) => !savedTimesMs.has(timeMs))).toEqual(
      SOUND_BUFFER_TIMES_MS.filter(isInGap),
    );
  });

  test('every recording equals the input, sample for sample', () => {
    const zeros = new Float32Array(BUFFER_SAMPLE_COUNT);

    const mismatchedBuffers = savedBuffers.filter(({ startMs, samples }) => {
      const expected = !isIos && isInGap(startMs) ? zeros : getInputBuffer(startMs);
      return !Buffer.from(samples.buffer).equals(Buffer.from(expected.buffer));
    });

    expect(mismatchedBuffers.map(({ startMs }) => startMs)).toEqual([]);
  });

  test('the one session has exactly those gaps', () => {
    const gaps = GAPS.map(({ startMs, endMs }) => ({
      reason: isIos ? 'interruption' : 'noSignal',
      startMs: armEpochMs + startMs,
      endMs: armEpochMs + endMs,
    }));

    expect(app.getSessions()).toMatchObject([{ stopReason: 'user', endMs: armEpochMs + NIGHT_MS, gaps }]);
  });

  test('the alarm was not cut off', () => {
    expect(fakeAudio.wasAlarmCutOff).toBe(false);
  });

  test('no notification said that listening had stopped', () => {
    expect(fakeNotifications.listPostedEpochTimesMs()).toEqual([]);
  });

  test('Disarm has released the audio session and the foreground service', () => {
    expect([fakeAudio.isSessionActive, fakeAudio.isServiceRunning]).toEqual([false, false]);
  });
});

function isInGap(timeMs: number) {
  return GAPS.some(({ startMs, endMs }) => timeMs >= startMs && timeMs < endMs);
}
