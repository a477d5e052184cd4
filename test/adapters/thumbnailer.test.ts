import { decode as decodeJpeg } from 'jpeg-js';
import { thumbnailer } from '../../src/adapters/thumbnailer';
import { fakeFileSystem, File } from './libraryFakes/expoFileSystem';
import { liveSharedObjects } from './libraryFakes/expoImageManipulator';
import { fakeVideo } from './libraryFakes/expoVideo';
import { iosAudioSession } from './libraryFakes/iosAudioSession';
import { describeOnPlatform } from './platform';

jest.mock('expo-file-system', () => jest.requireActual('./libraryFakes/expoFileSystem'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./libraryFakes/expoFileSystem'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./libraryFakes/expoImageManipulator'));
jest.mock('expo-video', () => jest.requireActual('./libraryFakes/expoVideo'));

const MEDIA_URI = 'file:///app/Documents/recordings/a';
const THUMBNAIL_URI = 'file:///app/Documents/thumbs/a.jpg';

const createVideoThumbnail = () => thumbnailer.createVideoThumbnail('recordings/a', 2, 'thumbs/a.jpg');
const createPhotoThumbnail = () => thumbnailer.createPhotoThumbnail('recordings/a', 'thumbs/a.jpg');

beforeEach(() => {
  jest.useRealTimers();
  fakeFileSystem.reset();
  fakeVideo.reset();
  liveSharedObjects.clear();
  fakeFileSystem.writeText(MEDIA_URI, JSON.stringify({ width: 1920, height: 1440 }));
});

describe.each([
  ['video', createVideoThumbnail],
  ['photo', createPhotoThumbnail],
])('a %s thumbnail', (_kind, createThumbnail) => {
  test.each([
    [
      { width: 1920, height: 1440 },
      { width: 360, height: 270 },
    ],
    [
      { width: 1440, height: 1920 },
      { width: 270, height: 360 },
    ],
  ])('scales %j to %j', async (mediaSize, expectedSize) => {
    fakeFileSystem.writeText(MEDIA_URI, JSON.stringify(mediaSize));

    await createThumbnail();

    const { width, height } = decodeJpeg(await new File(THUMBNAIL_URI).bytes());
    expect({ width, height }).toEqual(expectedSize);
  });

  test('replaces an existing file', async () => {
    fakeFileSystem.writeText(THUMBNAIL_URI, 'stale');

    await createThumbnail();

    expect(fakeFileSystem.readText(THUMBNAIL_URI)).not.toBe('stale');
  });

  test('releases every native object', async () => {
    await createThumbnail();

    expect(liveSharedObjects.size).toBe(0);
  });

  test('releases every native object when the media is unreadable', async () => {
    fakeFileSystem.writeText(MEDIA_URI, 'corrupt');

    await expect(createThumbnail()).rejects.toThrow();
    expect(liveSharedObjects.size).toBe(0);
  });

  test('leaves no temporary file when the output cannot be written', async () => {
    fakeFileSystem.addEntry('file:///app/Documents/thumbs', null);
    fakeFileSystem.unreadableUris.add('file:///app/Documents/thumbs');

    await expect(createThumbnail()).rejects.toThrow();
    expect(fakeFileSystem.listFileUris()).toEqual([MEDIA_URI]);
  });
});

describe('readPixels', () => {
  test('resolves with 32 by 32 RGBA pixels', async () => {
    fakeFileSystem.writeText(THUMBNAIL_URI, JSON.stringify({ width: 202, height: 360, luma: 8 }));

    const rgbaBytes = await thumbnailer.readPixels('thumbs/a.jpg');

    expect([...rgbaBytes]).toEqual(
      Array(32 * 32)
        .fill([8, 8, 8, 255])
        .flat(),
    );
  });

  test('leaves no temporary file or native object', async () => {
    await thumbnailer.readPixels('recordings/a');

    expect(fakeFileSystem.listFileUris()).toEqual([MEDIA_URI]);
    expect(liveSharedObjects.size).toBe(0);
  });
});

describeOnPlatform('ios', () => {
  test("a video thumbnail keeps the microphone's audio category", async () => {
    iosAudioSession.category = 'playAndRecord';

    await createVideoThumbnail();

    expect(iosAudioSession.category).toBe('playAndRecord');
  });

  test('a video thumbnail rejects when the source never loads', async () => {
    jest.useFakeTimers();
    fakeVideo.emitsSourceLoad = false;

    await Promise.all([expect(createVideoThumbnail()).rejects.toThrow('did not load'), jest.runAllTimersAsync()]);
  });
});

test('writeVideoFrame keeps the size of the video', async () => {
  fakeFileSystem.writeText(MEDIA_URI, JSON.stringify({ width: 640, height: 360 }));

  await thumbnailer.writeVideoFrame('recordings/a', 2, 'thumbs/a.jpg');

  const { width, height } = decodeJpeg(await new File(THUMBNAIL_URI).bytes());
  expect({ width, height }).toEqual({ width: 640, height: 360 });
});
