import { createBeeper } from '../../src/adapters/beeper';
import { fakeAudio } from './libraryFakes/reactNativeAudioApi';

jest.mock('react-native-audio-api', () => jest.requireActual('./libraryFakes/reactNativeAudioApi'));
jest.useFakeTimers();

beforeEach(() => fakeAudio.reset());

/** Plays one beep a second and returns the audio context. */
async function playCountdown(beepCount: number) {
  const beeper = createBeeper();
  for (let index = 0; index < beepCount; index++) {
    beeper.playBeep();
    await jest.runAllTimersAsync();
    fakeAudio.contexts[0]!.advanceTime(1);
  }
  return fakeAudio.contexts[0]!;
}

test('opens no audio output before the first beep', () => {
  createBeeper();

  expect(fakeAudio.contexts).toEqual([]);
});

test('a beep is silent after 120 ms', async () => {
  const context = await playCountdown(1);

  expect(context.gainChanges.at(-1)).toEqual({ value: 0, timeSec: 0.12 });
});

test('a countdown starts the audio engine once', async () => {
  await playCountdown(5);

  expect(fakeAudio.contexts).toMatchObject([{ engineStartCount: 1 }]);
});

test('suspends the audio output after the countdown', async () => {
  const context = await playCountdown(3);

  context.advanceTime(1);

  expect(context.state).toBe('suspended');
});

test('keeps only the handler of the latest beep registered', async () => {
  const context = await playCountdown(5);

  expect(context.endedHandlers.size).toBe(1);
});
