import { createNoiseBuffer, createToneBuffer, mixBuffers } from '../../../test/fakes/signals';
import { BUFFER_SAMPLE_COUNT, SAMPLE_RATE_HZ } from '../../ports/microphone';
import { createAdaptiveTrigger } from './adaptiveTrigger';
import { ADAPTIVE_METER_THRESHOLD, type Sensitivity, type Trigger } from './trigger';

type Signal = (timeSec: number) => Float32Array;

const ROOM_LEVEL = 20;
const TWENTY_MINUTES_SEC = 20 * 60;

const convertRiseToLevel = (riseDb: number) => ROOM_LEVEL + riseDb / 0.6;
const createNoise = (riseDb: number) => createNoiseBuffer(convertRiseToLevel(riseDb));
const createRoom = () => createNoise(0);
const createSilence = () => new Float32Array(BUFFER_SAMPLE_COUNT);
const createToneInRoom = (riseDb: number, frequencyHz: number) =>
  mixBuffers(createRoom(), createToneBuffer(convertRiseToLevel(riseDb), frequencyHz));

function loopSignal(durationSec: number, signal: Signal): Signal {
  const buffers = Array.from({ length: durationSec * 10 }, (_, index) => signal(index / 10));
  return (timeSec) => buffers[Math.round(timeSec * 10) % buffers.length]!;
}

function playSignal(trigger: Trigger, durationSec: number, signal: Signal) {
  const readings = Array.from({ length: durationSec * 10 }, (_, index) => trigger.processBuffer(signal(index / 10)));
  return {
    triggeredSec: readings.filter((reading) => reading.isTriggered).length / 10,
    meterLevels: readings.map((reading) => reading.meterLevel),
  };
}

function createNewTrigger(sensitivity: Sensitivity = 'medium') {
  return createAdaptiveTrigger(sensitivity, SAMPLE_RATE_HZ);
}

function createSettledTrigger(background: Signal = createRoom, sensitivity?: Sensitivity) {
  const trigger = createNewTrigger(sensitivity);
  playSignal(trigger, 30, background);
  return trigger;
}

describe('short sounds', () => {
  test('triggers for as long as the sound lasts', () => {
    const { triggeredSec } = playSignal(createSettledTrigger(), 3, (timeSec) => createNoise(timeSec < 0.3 ? 20 : 0));

    expect(triggeredSec).toBeGreaterThanOrEqual(0.3);
    expect(triggeredSec).toBeLessThanOrEqual(0.4);
  });

  test('fires on a tone that is quieter than the background', () => {
    const { triggeredSec } = playSignal(createSettledTrigger(), 0.3, () => createToneInRoom(-6, 1000));

    expect(triggeredSec).toBeGreaterThan(0);
  });

  test('fires on a sound below the level scale', () => {
    const trigger = createSettledTrigger(() => createNoiseBuffer(-30));

    expect(trigger.processBuffer(createNoiseBuffer(-5))).toMatchObject({ level: 0, isTriggered: true });
  });

  test('fires on a quiet sound 5 s after a loud one', () => {
    const trigger = createSettledTrigger();
    playSignal(trigger, 1, () => createNoise(30));
    playSignal(trigger, 5, createRoom);

    expect(playSignal(trigger, 0.3, () => createToneInRoom(-6, 1000)).triggeredSec).toBeGreaterThan(0);
  });

  test.each<[Sensitivity, number, boolean]>([
    ['high', -14, true],
    ['medium', -17, false],
    ['medium', -9, true],
    ['low', -9, false],
    ['low', 6, true],
  ])('at %s sensitivity, a tone at %d dB fires: %s', (sensitivity, riseDb, isExpectedToFire) => {
    const trigger = createSettledTrigger(createRoom, sensitivity);

    expect(playSignal(trigger, 0.5, () => createToneInRoom(riseDb, 1000)).triggeredSec > 0).toBe(isExpectedToFire);
  });
});

describe('backgrounds', () => {
  test('does not fire in 5 minutes of steady noise', () => {
    expect(playSignal(createNewTrigger('high'), 300, createRoom).triggeredSec).toBe(0);
  });

  test('follows rain that swells by 20 dB in 20 s', () => {
    const { triggeredSec } = playSignal(createSettledTrigger(), 30, (timeSec) => createNoise(Math.min(20, timeSec)));

    expect(triggeredSec).toBe(0);
  });

  test('learns the chirps of a cricket', () => {
    const createCricket: Signal = (timeSec) => (timeSec % 2 === 0 ? createToneInRoom(-3, 4500) : createRoom());

    expect(playSignal(createSettledTrigger(createCricket), 30, createCricket).triggeredSec).toBe(0);
  });

  test.each<[string, Signal]>([
    ['the hum of a fridge', () => createToneInRoom(-3, 100)],
    ['a step of 6 dB', () => createNoise(6)],
  ])('learns %s within 2 s', (_, signal) => {
    expect(playSignal(createSettledTrigger(), 60, signal).triggeredSec).toBeLessThan(2);
  });
});

describe('lasting sounds', () => {
  const createMusic = loopSignal(6, (timeSec) =>
    createToneInRoom(15 + 6 * Math.sin(timeSec), [220, 330, 440, 550][Math.floor(timeSec * 2) % 4]!),
  );
  const createBarking = loopSignal(6, (timeSec) => (timeSec % 1.5 < 0.35 ? createToneInRoom(15, 600) : createRoom()));

  test('stays triggered through 20 minutes of music', () => {
    expect(playSignal(createSettledTrigger(), TWENTY_MINUTES_SEC, createMusic).triggeredSec).toBe(TWENTY_MINUTES_SEC);
  });

  test('stays triggered through 20 minutes of barking, except between the first barks', () => {
    const trigger = createSettledTrigger();
    playSignal(trigger, 21, createBarking);

    expect(playSignal(trigger, TWENTY_MINUTES_SEC, createBarking).triggeredSec).toBe(TWENTY_MINUTES_SEC);
  });

  test('triggers again when barking resumes after 15 s', () => {
    const trigger = createSettledTrigger();
    playSignal(trigger, 60, createBarking);
    playSignal(trigger, 15, createRoom);

    expect(playSignal(trigger, 60, createBarking).triggeredSec).toBeGreaterThan(45);
  });

  test('fires on a quiet sound 5 s after the barking', () => {
    const trigger = createSettledTrigger();
    playSignal(trigger, 60, createBarking);
    playSignal(trigger, 5, createRoom);

    expect(playSignal(trigger, 0.3, () => createToneInRoom(-6, 600)).triggeredSec).toBeGreaterThan(0);
  });
});

describe('start-up', () => {
  test('does not fire while the microphone fades in', () => {
    const { triggeredSec } = playSignal(createNewTrigger(), 20, (timeSec) => createNoise(timeSec < 0.3 ? -50 : 0));

    expect(triggeredSec).toBe(0);
  });

  test('fires on a loud sound after 1 s', () => {
    const trigger = createNewTrigger();
    playSignal(trigger, 1, createRoom);

    expect(trigger.processBuffer(createNoise(20)).isTriggered).toBe(true);
  });

  test('takes a steady sound that is already under way as the background', () => {
    expect(playSignal(createNewTrigger(), 30, () => createNoise(30)).triggeredSec).toBe(0);
  });

  test('fires when a sound that was under way returns after a pause', () => {
    const trigger = createSettledTrigger(() => createNoise(30));
    playSignal(trigger, 3, createRoom);

    expect(playSignal(trigger, 30, () => createNoise(30)).triggeredSec).toBe(30);
  });

  test('triggers on barking that is already under way', () => {
    const trigger = createNewTrigger();

    const { triggeredSec } = playSignal(trigger, 60, (timeSec) => createNoise((timeSec + 1) % 1.5 < 0.35 ? 20 : 0));

    expect(triggeredSec).toBeGreaterThan(30);
  });
});

describe('digital silence', () => {
  test('reads 0', () => {
    expect(createNewTrigger().processBuffer(createSilence())).toEqual({ level: 0, meterLevel: 0, isTriggered: false });
  });

  test('does not fire on the noise floor that follows it', () => {
    expect(playSignal(createSettledTrigger(createSilence), 20, createRoom).triggeredSec).toBe(0);
  });

  test('fires on a loud sound that follows it', () => {
    expect(createSettledTrigger(createSilence).processBuffer(createNoiseBuffer(70)).isTriggered).toBe(true);
  });

  test('does not fire when the background returns after a dropout', () => {
    const trigger = createSettledTrigger();
    playSignal(trigger, 5, createSilence);

    expect(playSignal(trigger, 20, createRoom).triggeredSec).toBe(0);
  });
});

test.each([0, 1, 100, 1000, 2401])('does not fire on a final buffer of %d samples', (sampleCount) => {
  const reading = createSettledTrigger().processBuffer(createRoom().subarray(0, sampleCount));

  expect(reading.meterLevel).toBeLessThan(ADAPTIVE_METER_THRESHOLD);
});

describe('meter', () => {
  test('shows the background low on the scale', () => {
    const { meterLevels } = playSignal(createSettledTrigger(), 10, createRoom);

    expect(Math.min(...meterLevels)).toBeGreaterThan(0);
    expect(Math.max(...meterLevels)).toBeLessThan(ADAPTIVE_METER_THRESHOLD / 2);
  });

  test('moves with a steady background', () => {
    const { meterLevels } = playSignal(createSettledTrigger(), 10, createRoom);

    expect(Math.max(...meterLevels) - Math.min(...meterLevels)).toBeGreaterThan(5);
  });

  test('tells sounds of 10, 25 and 45 dB apart without reaching 100', () => {
    const [quiet, medium, loud] = [10, 25, 45].map((riseDb) =>
      Math.max(...playSignal(createSettledTrigger(), 1, () => createNoise(riseDb)).meterLevels),
    );

    expect(quiet).toBeGreaterThan(ADAPTIVE_METER_THRESHOLD);
    expect(medium).toBeGreaterThan(quiet! + 5);
    expect(loud).toBeGreaterThan(medium! + 5);
    expect(loud).toBeLessThan(100);
  });
});
