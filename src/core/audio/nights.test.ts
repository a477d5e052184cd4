import {
  createBassMusic,
  createImpulse,
  createMelody,
  createNoise,
  createBackgroundNoise,
  createSnoring,
  createTone,
  limitSignal,
  mixSignals,
  renderBuffers,
  repeatSignal,
  repeatWithJitter,
  BACKGROUND_NOISE_DB,
  type Signal,
} from '../../../test/fakes/nightSignals';
import { BUFFER_DURATION_MS, SAMPLE_RATE_HZ } from '../../ports/microphone';
import { convertSecToBufferCount } from './bufferCount';
import { createTrigger } from './createTrigger';
import { createSoundTracker } from './soundTracker';

/** Runs the default trigger over `signal` until `endSec`, and describes what it found from `startSec` on. */
function replaySignal(signal: Signal, startSec: number, endSec: number) {
  const trigger = createTrigger({ mode: 'adaptive', sensitivity: 'medium' }, SAMPLE_RATE_HZ);
  const readings = renderBuffers(signal, endSec).map(trigger.processBuffer).slice(convertSecToBufferCount(startSec));
  const tracker = createSoundTracker();
  const pauses = readings
    .map(({ isTriggered }) => (isTriggered ? '|' : '.'))
    .join('')
    .split('|');
  return {
    soundCount: readings.filter((reading, index) => tracker.addReading(reading, index * BUFFER_DURATION_MS)?.isNew)
      .length,
    longestPauseMs: Math.max(...pauses.map(({ length }) => length)) * BUFFER_DURATION_MS,
    peakDb: Math.max(...readings.map(({ aboveBackgroundDb }) => aboveBackgroundDb)),
    backgroundRiseDb: readings[readings.length - 1]!.backgroundDb - BACKGROUND_NOISE_DB,
  };
}

const createClock = (periodSec: number, frequencyHz = 2600, levelDb = 15) =>
  repeatSignal(createImpulse(levelDb, frequencyHz, 0.008), periodSec);

describe('a varying sound that began before the stream', () => {
  test.each<[string, number, Signal]>([
    ['barking in strict rhythm', 20, repeatSignal(createTone(15, 700), 1, 0.25)],
    ['soft snoring', 5, createSnoring(7)],
    ['even footsteps', 25, repeatSignal(createImpulse(14, 70, 0.04), 0.8)],
    ['snoring beside a louder clock', 5, mixSignals(createSnoring(9), createClock(1.0003))],
  ])('%s gives %i sounds in 20 s, after 40 s of it', (_, expectedCount, sound) => {
    expect(replaySignal(createBackgroundNoise(sound), 40, 60).soundCount).toBe(expectedCount);
  });

  test.each([
    [75, [37, 41, 49, 37]],
    [126, [58, 41, 73, 82]],
    [170, [50, 55, 65, 49]],
    [100, [120, 98, 165, 131]],
  ])('soft bass at %i beats a minute keeps firing', (beatsPerMinute, notesHz) => {
    const music = createBassMusic(10, beatsPerMinute, notesHz);

    expect(replaySignal(createBackgroundNoise(music), 10, 50).longestPauseMs).toBeLessThan(2000);
  });

  test('a soft melody at a constant level keeps firing', () => {
    const melody = createMelody(10, [262, 330, 392, 220, 523, 440]);

    expect(replaySignal(createBackgroundNoise(melody), 10, 40).longestPauseMs).toBeLessThan(2000);
  });
});

describe('music that starts in a quiet room', () => {
  test.each([10, 20])('still reads about %i dB above the background after 40 s', (levelDb) => {
    const music = limitSignal(createBassMusic(levelDb, 120, [58, 41, 73, 82]), 10);

    expect(Math.abs(replaySignal(createBackgroundNoise(music), 50, 60).peakDb - levelDb)).toBeLessThan(2);
  });

  describe('if only its pitch varies', () => {
    const bassLine = limitSignal(createMelody(20, [55, 82, 65, 98, 73, 55, 110]), 10);

    test('keeps firing once it is recognized', () => {
      expect(replaySignal(createBackgroundNoise(bassLine), 20, 60).longestPauseMs).toBeLessThan(2000);
    });

    test('is measured against the room before it', () => {
      expect(Math.abs(replaySignal(createBackgroundNoise(bassLine), 30, 40).peakDb - 20)).toBeLessThan(2);
    });
  });

  test('keeps firing beside a clock that ticks on every second beat', () => {
    const music = limitSignal(createBassMusic(15, 120, [58, 41, 73, 82]), 10);

    expect(replaySignal(createBackgroundNoise(music, createClock(1)), 20, 50).longestPauseMs).toBeLessThan(2000);
  });
});

describe.each<[string, () => Signal]>([
  ['a freezer', () => mixSignals(createTone(12, 50), createTone(12, 441))],
  ['rain', () => createNoise(15, 0.3)],
])('%s, starting at 10 s', (_, createSound) => {
  const createNight = () => createBackgroundNoise(limitSignal(createSound(), 10));

  test('is one sound', () => {
    expect(replaySignal(createNight(), 0, 15).soundCount).toBe(1);
  });

  test('is a background of 15 dB after 3 s', () => {
    const { soundCount, backgroundRiseDb } = replaySignal(createNight(), 13, 25);

    expect(soundCount).toBe(0);
    expect(Math.abs(backgroundRiseDb - 15)).toBeLessThan(1);
  });
});

test.each<[string, Signal]>([
  // The harmonics of 48.5 Hz alias with 50 frames a second to a ripple of 90 a minute.
  ['an induction motor', mixSignals(...[48.5, 97, 145.5, 194].map((frequencyHz) => createTone(15, frequencyHz)))],
  ['two fans that throb', mixSignals(createTone(15, 120), createTone(3, 121.5))],
])('the hum of %s is no beat', (_, hum) => {
  expect(replaySignal(createBackgroundNoise(limitSignal(hum, 5)), 15, 40).soundCount).toBe(0);
});

describe('ticking', () => {
  test.each<[string, Signal]>([
    ['a quartz clock', createClock(1.0003)],
    ['a watch', createClock(0.2083, 4000)],
    ['an uneven tick-tock', mixSignals(createClock(1.002), limitSignal(createClock(1.002, 1500, 11), 0.47))],
    ['two clocks', mixSignals(createClock(1.002), createClock(0.731, 3400, 20))],
  ])('of %s is background after 15 s', (_, ticking) => {
    expect(replaySignal(createBackgroundNoise(ticking), 15, 45).soundCount).toBe(0);
  });

  test.each<[string, Signal]>([
    ['a loud clock', createClock(1, 2600, 30)],
    ['a low-pitched clock', createClock(1, 500)],
    ['a wooden pendulum clock', repeatSignal(createImpulse(18, 900, 0.015), 1)],
    ['a dripping tap', repeatSignal(createImpulse(18, 1300, 0.012), 1.707)],
  ])('of %s resembles knocking, and is background after one 30 s clip', (_, ticking) => {
    expect(replaySignal(createBackgroundNoise(ticking), 30, 55).soundCount).toBe(0);
  });

  test('does not hide a softer knock', () => {
    const knock = limitSignal(createImpulse(10, 200, 0.03), 20.4);

    expect(replaySignal(createBackgroundNoise(createClock(1.0003), knock), 15, 25).soundCount).toBe(1);
  });

  test.each([2600, 500])('at %i Hz stays background when a recorder restart shifts its phase', (frequencyHz) => {
    const ticking = createClock(1, frequencyHz);
    const clock = mixSignals(limitSignal(ticking, 0, 35), limitSignal(ticking, 35.37));

    expect(replaySignal(createBackgroundNoise(clock), 30, 75).soundCount).toBe(0);
  });
});

describe('even knocking', () => {
  const doorKnock = createImpulse(15, 500, 0.01);

  test.each<[string, Signal]>([
    ['sharp knocks on a door', doorKnock],
    ['loud hammer blows', createImpulse(30, 2600, 0.008)],
  ])('counts each of 20 %s in exact time', (_, knock) => {
    const knocking = limitSignal(repeatSignal(knock, 0.75), 5, 20);

    expect(replaySignal(createBackgroundNoise(knocking), 0, 25).soundCount).toBe(20);
  });

  test('counts knocks between the ticks of a clock', () => {
    const knocking = limitSignal(repeatSignal(doorKnock, 1), 15.7, 30);

    expect(replaySignal(createBackgroundNoise(createClock(1), knocking), 15, 35).soundCount).toBe(15);
  });

  test("still counts every knock after 30 s, with a person's timing", () => {
    const knocking = repeatWithJitter(doorKnock, 0.75, 0.03);

    expect(replaySignal(createBackgroundNoise(knocking), 30.4, 60.4).soundCount).toBe(40);
  });
});

describe('a changing background', () => {
  test('that swells by 20 dB in 20 s fires nothing, and is reported', () => {
    const backgroundNoise = createBackgroundNoise();
    const { soundCount, backgroundRiseDb } = replaySignal(
      (timeSec) => backgroundNoise(timeSec) * 10 ** (timeSec < 20 ? timeSec / 20 : 1),
      0,
      25,
    );

    expect(soundCount).toBe(0);
    expect(Math.abs(backgroundRiseDb - 20)).toBeLessThan(1);
  });

  test('that pauses for 3 s is one sound when it returns', () => {
    const noise = createNoise(15, 0);

    expect(
      replaySignal(createBackgroundNoise(limitSignal(noise, 0, 10), limitSignal(noise, 13)), 0, 30).soundCount,
    ).toBe(1);
  });
});

describe('a microphone', () => {
  const { exp } = Math;

  test.each<[string, (sample: number, timeSec: number) => number]>([
    ['fades in', (sample, timeSec) => sample * (timeSec < 2 ? (timeSec / 2) ** 2 : 1)],
    ['starts 34 dB too low', (sample, timeSec) => sample * (timeSec < 1.5 ? 0.02 : 1)],
    ['pops at the start', (sample, timeSec) => sample + 0.5 * exp(-timeSec / 0.05)],
    ['has a DC offset', (sample) => sample + 0.2],
    ['drops out for 5 s', (sample, timeSec) => (timeSec > 6.03 && timeSec < 11.07 ? 0 : sample)],
    ['starts with 5 s of zeros', (sample, timeSec) => (timeSec < 5 ? 0 : sample)],
  ])('that %s fires nothing', (_, distortSample) => {
    const backgroundNoise = createBackgroundNoise();

    expect(replaySignal((timeSec) => distortSample(backgroundNoise(timeSec), timeSec), 0, 15).soundCount).toBe(0);
  });

  test('that does not fade in fires on a soft sound 2 s after the start', () => {
    expect(replaySignal(createBackgroundNoise(limitSignal(createTone(8, 500), 2, 2.4)), 0, 5).soundCount).toBe(1);
  });

  test('with a noise gate fires on each sound, also a soft one after a loud one', () => {
    const sounds = [35, 35, 20].map((levelDb, index) =>
      limitSignal(createTone(levelDb, 500), 5 + 8 * index, 6.5 + 8 * index),
    );

    expect(replaySignal(mixSignals(...sounds), 0, 30).soundCount).toBe(3);
  });
});
