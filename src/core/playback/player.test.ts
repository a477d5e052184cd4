import { createStore } from 'zustand/vanilla';
import { createRecording } from '../../../test/fakes/factories';
import { createFakeClock } from '../../../test/fakes/fakeClock';
import type { AppVisibility } from '../../ports/device';
import { encodeLevels } from '../audio/levelEncoding';
import { createPlayer, LISTENING_RESUME_DELAY_MS, type LoadOptions, type Player } from './player';

/** Its `sounds` are from 0 to 5 s and from 11 to 15 s. */
const RECORDING = createRecording({
  durationSec: 20,
  envelope: encodeLevels([20, 70, 20, 20, 20, 20, 80, 20, 20, 20]),
});

function loadPlayer(options: Partial<LoadOptions> = {}) {
  const clock = createFakeClock();
  const appVisibility = createStore<AppVisibility>(() => 'foreground');
  const session = { pauseCount: 0, gapCount: 0 };

  function pauseListening() {
    if (session.pauseCount++ === 0) session.gapCount++;
    return () => void session.pauseCount--;
  }

  const player = createPlayer({ clock, appVisibility, pauseListening });
  player.load(RECORDING, { shouldPlay: true, ...options });
  return { player, clock, appVisibility, session };
}

describe('position', () => {
  test('starts at startSec', () => {
    expect(loadPlayer({ startSec: 8 }).player.store.getState().timeSec).toBe(8);
  });

  test.each([
    [-3, 0],
    [25, 20],
  ])('a seek to %d s moves to %d s', (targetSec, expectedSec) => {
    const { player } = loadPlayer();

    player.seekTo(targetSec);

    expect(player.store.getState().timeSec).toBe(expectedSec);
  });

  test('starts a highlight 1 s before the peak', () => {
    expect(loadPlayer({ selection: 'highlight' }).player.store.getState().timeSec).toBe(11);
  });

  test('seeks over a quiet part', () => {
    const { player } = loadPlayer({ selection: 'sounds' });
    const { seekCount } = player.store.getState();

    player.reportTime(5.1);

    expect(player.store.getState()).toMatchObject({ timeSec: 11, seekCount: seekCount + 1 });
  });

  test('ends after the last sound', () => {
    const { player } = loadPlayer({ selection: 'sounds' });

    player.reportTime(15.1);

    expect(player.store.getState().status).toBe('ended');
  });

  test('plays a quiet part that the user seeks to', () => {
    const { player } = loadPlayer({ selection: 'sounds' });

    player.seekTo(7);
    player.reportTime(7.1);

    expect(player.store.getState().timeSec).toBe(7.1);
  });

  test('play after the end starts from 0', () => {
    const { player } = loadPlayer();
    player.reportEnd();

    player.play();

    expect(player.store.getState()).toMatchObject({ status: 'playing', timeSec: 0 });
  });

  test('a drag that touches the end and returns does not end playback', () => {
    const { player } = loadPlayer();

    player.setScrubbing(true);
    player.seekTo(20);
    player.reportEnd();
    player.seekTo(10);
    player.setScrubbing(false);

    expect(player.store.getState()).toMatchObject({ status: 'playing', timeSec: 10 });
  });

  test('a drag that is released at the end ends playback', () => {
    const { player } = loadPlayer();

    player.setScrubbing(true);
    player.seekTo(20);
    player.setScrubbing(false);

    expect(player.store.getState().status).toBe('ended');
  });
});

test('cycleRate goes through every rate', () => {
  const { player } = loadPlayer();
  const rates: number[] = [];
  player.store.subscribe(({ rate }) => rates.push(rate));

  for (let count = 0; count < 4; count++) player.cycleRate();

  expect(rates).toEqual([2, 0.25, 0.5, 1]);
});

test('the next recording keeps the rate and the mute', () => {
  const { player } = loadPlayer();
  player.cycleRate();
  player.toggleMute();

  player.load(createRecording(), { shouldPlay: true });

  expect(player.store.getState()).toMatchObject({ rate: 2, isMuted: true });
});

describe('listening', () => {
  test('continues while a recording is only loaded', () => {
    expect(loadPlayer({ shouldPlay: false }).session.gapCount).toBe(0);
  });

  test('stays paused for LISTENING_RESUME_DELAY_MS after a pause', async () => {
    const { player, clock, session } = loadPlayer();

    player.pause();
    await clock.advanceBy(LISTENING_RESUME_DELAY_MS - 1);

    expect(session.pauseCount).toBe(1);
  });

  test.each<[string, (player: Player) => void]>([
    ['a pause', (player) => player.pause()],
    ['the end', (player) => player.reportEnd()],
    ['an error', (player) => player.reportError()],
    ['a photo without sound', (player) => player.load(createRecording({ kind: 'photo' }), { shouldPlay: true })],
  ])('resumes after %s', async (_, stopPlayback) => {
    const { player, clock, session } = loadPlayer();

    stopPlayback(player);
    await clock.advanceBy(LISTENING_RESUME_DELAY_MS);

    expect(session.pauseCount).toBe(0);
  });

  test('has one gap for consecutive recordings', async () => {
    const { player, clock, session } = loadPlayer();

    player.reportEnd();
    await clock.advanceBy(100);
    player.load(createRecording(), { shouldPlay: true });
    await clock.advanceBy(LISTENING_RESUME_DELAY_MS);

    expect(session).toEqual({ pauseCount: 1, gapCount: 1 });
  });

  test('is not paused from the background', () => {
    const { player, appVisibility, session } = loadPlayer({ shouldPlay: false });
    appVisibility.setState('background');

    player.play();

    expect(session.gapCount).toBe(0);
  });
});
