import { screen } from '@testing-library/react-native';
import { PENDING_DIRECTORY } from '../../src/core/storage/paths';
import { openDetail, reportTime } from './detailSteps';

describe('Louder', () => {
  test('plays a temporary copy from the same position', async () => {
    const app = await openDetail({ kind: 'audio' });
    await reportTime(app, 7);

    await app.press('Louder');

    expect(app.phone.views.getPlayer()).toMatchObject({
      uri: expect.stringContaining(PENDING_DIRECTORY),
      isPlaying: true,
    });
    expect(app.phone.views.seekTimesSec).toEqual([0, 7]);
  });

  test('Share sends the recording and not the copy', async () => {
    const app = await openDetail({ kind: 'audio' });
    await app.press('Louder');

    await app.press('Share');

    expect(app.phone.shareSheet.shares.flat().map(({ path }) => path)).toEqual(['recordings/shown.wav']);
  });

  test('leaving deletes the copy', async () => {
    const app = await openDetail({ kind: 'audio' });
    await app.press('Louder');

    await app.press('Back');

    expect(await app.phone.files.listFileNames(PENDING_DIRECTORY)).toEqual([]);
  });

  test('the launch after a process kill deletes the copy and makes no recording of it', async () => {
    const app = await openDetail({ kind: 'audio' });
    await app.press('Louder');

    await app.restartApp();

    expect(app.phone.files.listPaths()).toEqual(['recordings/shown.wav']);
  });

  test('on a full phone says so and plays the recording itself', async () => {
    const app = await openDetail({ kind: 'audio' });
    app.phone.files.disk.freeSpaceBytes = 50_000_000;

    await app.press('Louder');

    expect(screen.getByText(/^Your phone is almost full/)).toBeOnTheScreen();
    expect(app.phone.views.getPlayer().uri).toBe('file:///documents/recordings/shown.wav');
  });
});
