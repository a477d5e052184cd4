import { screen } from '@testing-library/react-native';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { encodeLevels } from '../../src/core/audio/levelEncoding';
import { LISTENING_RESUME_DELAY_MS } from '../../src/core/playback/player';
import { PENDING_DIRECTORY } from '../../src/core/storage/paths';
import { LEAD_IN_MS } from '../harness/captureDriver';
import { getHeaderTitle, PORTRAIT_WINDOW, type RenderedApp } from '../harness/renderApp';
import { openDetail, reportTime } from './detailSteps';
import {
  captureSound,
  getButton,
  getGesture,
  openArmedCapture,
  openScreen,
  THREE_VIDEOS,
  type Scenario,
} from './steps';

function reportEnd(app: RenderedApp) {
  return app.performAction(app.phone.views.getPlayer().onEnd);
}

describe('controls', () => {
  test.each([
    ['Pause', { isPlaying: false }],
    ['Mute', { isPlaying: true, isMuted: true }],
    ['Playback speed', { isPlaying: true, rate: 2 }],
    [/^Location/, { isPlaying: false }],
  ])('"%s" sets the player to %j', async (label, expectedProps) => {
    const app = await openDetail({ lat: 1, lon: 1 });

    await app.press(label);

    expect(app.phone.views.getPlayer()).toMatchObject({
      uri: 'file:///documents/recordings/shown.mp4',
      ...expectedProps,
    });
  });

  test('a touch on the scrubber seeks', async () => {
    const app = await openDetail({ durationSec: 40 });
    // GestureDetector takes over the callbacks of the latest render in a later task.
    await app.advanceBy(0);

    await app.performAction(() =>
      fireGestureHandler(getGesture(screen.getByLabelText('Playback position')), [{ x: PORTRAIT_WINDOW.width / 4 }]),
    );

    expect(app.phone.views.seekTimesSec).toEqual([0, 10]);
  });

  test('a screen reader can adjust the scrubber', async () => {
    const app = await openDetail({ durationSec: 40 });

    await app.adjustSlider('Playback position', 'increment');

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0:04 of 0:40' });
  });

  test('full screen hides the details without restarting the player', async () => {
    const app = await openDetail();

    await app.press('More');
    await app.press('Full screen');

    expect(screen.queryByLabelText('Note')).toBeNull();
    expect(app.phone.views.seekTimesSec).toEqual([0]);
  });

  test.each([
    ['video', 'This video can’t be played'],
    ['audio', 'This recording can’t be played'],
  ] as const)('an unplayable %s file says so and can still be shared', async (kind, expectedText) => {
    const app = await openDetail({ kind });

    await app.performAction(app.phone.views.getPlayer().onError);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getButton('Share')).toBeEnabled();
  });

  test('a sound-triggered photo shows with its sound', async () => {
    const app = await openDetail({ kind: 'photo', audioPath: 'recordings/shown.m4a', durationSec: 4 });

    expect(screen.getByLabelText('Photo')).toBeOnTheScreen();
    expect(app.phone.views.getPlayer().uri).toBe('file:///documents/recordings/shown.m4a');
  });
});

describe('frames of a video at 1 fps', () => {
  async function pauseAt(timeSec: number, scenario: Scenario = {}) {
    const app = await openDetail({}, scenario);
    await reportTime(app, timeSec);
    await app.press('Pause');
    return app;
  }

  test.each([
    ['Next frame', 4],
    ['Previous frame', 2],
  ])('"%s" at 3.4 s seeks to %d s', async (label, expectedSec) => {
    const app = await pauseAt(3.4);

    await app.press(label);

    expect(app.phone.views.seekTimesSec.at(-1)).toBe(expectedSec);
  });

  test('"Next frame" on the last frame does not seek back to its start', async () => {
    const app = await pauseAt(11.4);

    await app.press('Next frame');

    expect(app.phone.views.seekTimesSec).toEqual([0]);
  });

  test('"Save this frame" adds the shown frame to Photos and leaves no file', async () => {
    const app = await pauseAt(3.4);

    await app.press('Save this frame');

    expect(app.phone.thumbnailer.writtenFrameTimesSec).toEqual([3]);
    expect(app.phone.photoLibrary.savedPaths).toEqual([expect.stringMatching(/\.jpg$/)]);
    expect(await app.phone.files.listFileNames(PENDING_DIRECTORY)).toEqual([]);
  });

  test('"Save this frame" without Photos access says so', async () => {
    const app = await pauseAt(3.4, { permissions: { photos: 'denied' } });

    await app.press('Save this frame');

    expect(screen.getByText('Photos access is off')).toBeOnTheScreen();
  });
});

describe('Play all', () => {
  function playAll(recordings: Scenario['recordings'] = THREE_VIDEOS) {
    return openScreen({ recordings }, 'Library', /^Play all/);
  }

  test('seeks over a quiet part', async () => {
    const envelope = encodeLevels([70, 20, 20, 80]);
    const app = await playAll({
      ...THREE_VIDEOS,
      '21:03': { durationSec: 40, envelope },
      '21:01': { durationSec: 40, envelope },
    });

    await reportTime(app, 11.1);

    expect(app.phone.views.seekTimesSec).toEqual([0, 29]);
  });

  test('continues with the next recording', async () => {
    const app = await playAll();

    await reportEnd(app);

    expect(screen.getByText('Playing all · 2 of 3')).toBeOnTheScreen();
    expect(app.phone.views.getPlayer().isPlaying).toBe(true);
  });

  test('moves past an unplayable file after 2 s', async () => {
    const app = await playAll();
    await app.performAction(app.phone.views.getPlayer().onError);

    await app.advanceBy(2000);

    expect(getHeaderTitle()).toBe('Today, 21:02');
  });

  test('stops at the last recording', async () => {
    const app = await playAll();

    for (let count = 0; count < 3; count++) await reportEnd(app);

    expect(screen.getByText('3 of 3')).toBeOnTheScreen();
    expect(app.phone.views.getPlayer().isPlaying).toBe(false);
  });

  test('pauses when the user starts a note', async () => {
    const app = await playAll();

    await app.performAction(() => screen.getByLabelText('Note').props.onFocus());

    expect(app.phone.views.getPlayer().isPlaying).toBe(false);
  });

  test('stays on an unplayable recording once the user starts a note', async () => {
    const app = await playAll();
    await app.performAction(app.phone.views.getPlayer().onError);

    await app.performAction(() => screen.getByLabelText('Note').props.onFocus());
    await app.advanceBy(2000);

    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });

  test('is off for a recording that was opened from its row', async () => {
    const app = await openDetail({}, { recordings: THREE_VIDEOS });

    await reportEnd(app);

    expect(getHeaderTitle()).toBe('Today, 21:02');
  });
});

describe.each(['ios', 'android'] as const)('during a Sound session on %s', (platform) => {
  async function openDetailWhileListening() {
    const app = await openArmedCapture({ platform, recordings: THREE_VIDEOS, settings: { mode: 'audio' } });
    await app.press('Library');
    await app.press(/^Video, .*21:02/);
    return app;
  }

  /** Makes a sound, and resolves with the number of audio recordings once it would have been saved. */
  async function countRecordedSounds(app: RenderedApp) {
    await app.advanceBy(LISTENING_RESUME_DELAY_MS + LEAD_IN_MS);
    await captureSound(app);
    return (await app.loadStoredRecordings()).filter(({ kind }) => kind === 'audio').length;
  }

  test('opening Detail mounts no player, and listening continues', async () => {
    const app = await openDetailWhileListening();

    expect(app.phone.views.getPlayerCount()).toBe(0);
    expect(await countRecordedSounds(app)).toBe(1);
  });

  test('the playback is not recorded', async () => {
    const app = await openDetailWhileListening();

    await app.press('Play');

    expect(await countRecordedSounds(app)).toBe(0);
  });

  test.each<[string, (app: RenderedApp) => Promise<void>]>([
    ['locking the phone', (app) => app.performAction(() => app.phone.setVisibility('background'))],
    ['going back', (app) => app.press('Back')],
  ])('%s during playback resumes listening', async (_, interruptPlayback) => {
    const app = await openDetailWhileListening();
    await app.press('Play');

    await interruptPlayback(app);

    expect(await countRecordedSounds(app)).toBe(1);
  });
});
