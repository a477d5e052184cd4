import { render } from '@testing-library/react-native';
import { MediaPlayer } from '../../src/adapters/views/MediaPlayer';
import type { MediaPlayerProps } from '../../src/ports/views';
import { fakeVideo } from './libraryFakes/expoVideo';
import { iosAudioSession } from './libraryFakes/iosAudioSession';

jest.mock('expo-video', () => jest.requireActual('./libraryFakes/expoVideo'));
jest.useFakeTimers();

beforeEach(() => fakeVideo.reset());

function renderPlayer(initialProps: Partial<MediaPlayerProps> = {}) {
  const events: (string | number)[] = [];
  const props: MediaPlayerProps = {
    uri: 'file:///app/Documents/recordings/a.mp4',
    isPlaying: true,
    isMuted: false,
    isScrubbing: false,
    rate: 1,
    timeSec: 0,
    seekCount: 0,
    onTimeChange: (timeSec) => events.push(timeSec),
    onPause: () => events.push('pause'),
    onEnd: () => events.push('end'),
    onError: () => events.push('error'),
    ...initialProps,
  };
  const { rerender } = render(<MediaPlayer {...props} />);
  const setProps = (overrides: Partial<MediaPlayerProps>) => rerender(<MediaPlayer {...props} {...overrides} />);
  return { player: fakeVideo.latestPlayer!, events, setProps };
}

test('plays while isPlaying', () => {
  expect(renderPlayer().player.playing).toBe(true);
});

test('pauses and reports only the exact position when isPlaying turns false', () => {
  const { player, events, setProps } = renderPlayer();
  player.positionSec = 1.234;

  setProps({ isPlaying: false });

  expect([player.playing, events]).toEqual([false, [1.234]]);
});

test('mutes while isMuted', () => {
  const { player, setProps } = renderPlayer();

  setProps({ isMuted: true });

  expect(player.muted).toBe(true);
});

test('plays at rate, with the original pitch', () => {
  const { player, setProps } = renderPlayer();

  setProps({ rate: 0.25 });

  expect(player).toMatchObject({ playbackRate: 0.25, preservesPitch: true });
});

test('a change of rate does not start a paused player', () => {
  const { player, setProps } = renderPlayer({ isPlaying: false });

  setProps({ rate: 2 });

  expect(player.playing).toBe(false);
});

test('a paused player leaves the audio session alone', () => {
  const { setProps } = renderPlayer({ isPlaying: false });
  iosAudioSession.setCategory('playAndRecord', []);

  setProps({ isMuted: true, rate: 2, timeSec: 3, seekCount: 1 });

  expect(iosAudioSession.category).toBe('playAndRecord');
});

test('starts at timeSec', () => {
  expect(renderPlayer({ timeSec: 4.5 }).player.currentTime).toBeCloseTo(4.5);
});

test('a replay leaves the end of the file before it starts the player', () => {
  const { player, setProps } = renderPlayer({ isPlaying: false, timeSec: 30 });

  setProps({ isPlaying: true, timeSec: 0, seekCount: 1 });

  expect(player.startPositionSec).toBeCloseTo(0);
});

test('does not seek while seekCount stays the same', () => {
  const { player, setProps } = renderPlayer();

  setProps({ timeSec: 4.5 });

  expect(player.currentTime).toBeCloseTo(0);
});

test.each([1, 2, 123])('a seek to the time of frame %i shows that frame', (frameIndex) => {
  const { player, setProps } = renderPlayer({ isPlaying: false });

  setProps({ timeSec: frameIndex / 30, seekCount: 1 });

  expect(player.getShownFrameIndex(30)).toBe(frameIndex);
});

test('a drag to the position of the previous drag seeks there again', () => {
  const { player, setProps } = renderPlayer({ isPlaying: false, timeSec: 2 });
  setProps({ isScrubbing: true, seekCount: 1 });
  setProps({ seekCount: 1 });
  player.positionSec = 9;

  setProps({ isScrubbing: true, seekCount: 2 });
  setProps({ seekCount: 2 });

  expect(player.currentTime).toBeCloseTo(2);
});

test.each([
  [true, [1]],
  [false, []],
])('with isPlaying %s, a time update gives the events %j', (isPlaying, expectedEvents) => {
  const { player, events } = renderPlayer({ isPlaying });

  player.reportTime(1);

  expect(events).toEqual(expectedEvents);
});

test('reports a pause by the system', () => {
  const { player, events } = renderPlayer();

  player.setPlaying(false);

  expect(events).toEqual(['pause']);
});

test('does not report buffering as a pause', () => {
  const { player, events } = renderPlayer();

  player.setStatus('loading');
  player.setPlaying(false);

  expect(events).toEqual([]);
});

test('reports the end of the file', () => {
  const { player, events } = renderPlayer();

  player.emit('playToEnd');

  expect(events).toEqual(['end']);
});

test('reports a playback error', () => {
  const { player, events } = renderPlayer();

  player.setStatus('error');

  expect(events).toEqual(['error']);
});

test('reports an error that precedes its listeners', () => {
  fakeVideo.initialStatus = 'error';

  expect(renderPlayer().events).toEqual(['error']);
});
