import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { MediaPlayer } from '../../src/adapters/views/MediaPlayer';
import type { MediaPlayerHandle, MediaPlayerProps } from '../../src/ports/views';
import { fakeVideo } from './libraryFakes/expoVideo';

jest.mock('expo-video', () => jest.requireActual('./libraryFakes/expoVideo'));
jest.useFakeTimers();

beforeEach(() => fakeVideo.reset());

function renderPlayer() {
  const events: (string | number)[] = [];
  const ref = createRef<MediaPlayerHandle>();
  const props: MediaPlayerProps = {
    ref,
    uri: 'file:///app/Documents/recordings/a.mp4',
    isPlaying: true,
    isMuted: false,
    onTimeChange: (timeSec) => events.push(timeSec),
    onPause: () => events.push('pause'),
    onEnd: () => events.push('end'),
    onError: () => events.push('error'),
  };
  const { rerender } = render(<MediaPlayer {...props} />);
  const setProps = (overrides: Partial<MediaPlayerProps>) => rerender(<MediaPlayer {...props} {...overrides} />);
  return { player: fakeVideo.latestPlayer!, events, ref, setProps };
}

test('plays while isPlaying', () => {
  expect(renderPlayer().player.playing).toBe(true);
});

test('pauses without calling onPause when isPlaying turns false', () => {
  const { player, events, setProps } = renderPlayer();

  setProps({ isPlaying: false });

  expect([player.playing, events]).toEqual([false, []]);
});

test('mutes while isMuted', () => {
  const { player, setProps } = renderPlayer();

  setProps({ isMuted: true });

  expect(player.muted).toBe(true);
});

test('seekTo sets the time', () => {
  const { player, ref } = renderPlayer();

  ref.current!.seekTo(4.5);

  expect(player.currentTime).toBe(4.5);
});

test('reports the time only during playback', () => {
  const { player, events, setProps } = renderPlayer();

  player.reportTime(1);
  setProps({ isPlaying: false });
  player.reportTime(2);

  expect(events).toEqual([1]);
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
