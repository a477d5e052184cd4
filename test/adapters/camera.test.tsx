import { act, render } from '@testing-library/react-native';
import { createCamera } from '../../src/adapters/camera';
import { createClock } from '../../src/adapters/clock';
import type { Camera, CameraConfiguration } from '../../src/ports/camera';
import { fakeCamera } from './libraryFakes/expoCamera';
import { describeOnPlatform, isIos } from './platform';

jest.mock('expo-camera', () => jest.requireActual('./libraryFakes/expoCamera'));
jest.useFakeTimers();

const CONFIGURATION: CameraConfiguration = { facing: 'rear', mode: 'video', quality: '720p', orientation: 'portrait' };

let camera: Camera;

beforeEach(() => {
  fakeCamera.reset();
  const adapter = createCamera(createClock());
  camera = adapter.camera;
  render(<adapter.CameraPreview />);
});

async function openCamera(overrides: Partial<CameraConfiguration> = {}) {
  let pendingOpen!: Promise<void>;
  await act(async () => {
    pendingOpen = camera.open({ ...CONFIGURATION, ...overrides });
    pendingOpen.catch(() => {});
  });
  await jest.runAllTimersAsync();
  return pendingOpen;
}

function closeCamera() {
  return act(async () => camera.close());
}

async function recordClip() {
  const recording = camera.recordVideo();
  camera.stopRecording();
  const path = await recording;
  return { path, ...fakeCamera.capturedFiles.at(-1) };
}

describe('open', () => {
  test('waits for a preview that is mounted later', async () => {
    const { camera: lateCamera, CameraPreview } = createCamera(createClock());
    const pendingOpen = lateCamera.open(CONFIGURATION).then(() => fakeCamera.getRunningView());
    await jest.runAllTimersAsync();

    render(<CameraPreview />);

    expect(await pendingOpen).toBeDefined();
  });

  test('rejects with the mount error', async () => {
    fakeCamera.mountErrorMessage = 'Camera is in use';

    await expect(openCamera()).rejects.toThrow('Camera is in use');
  });

  test('gives a working camera after a mount error', async () => {
    fakeCamera.mountErrorMessage = 'Camera is in use';
    await openCamera({ orientation: 'landscapeLeft' }).catch(() => {});
    fakeCamera.mountErrorMessage = null;

    await openCamera({ orientation: 'landscapeLeft' });

    await expect(recordClip()).resolves.toMatchObject({ facing: 'back' });
  });

  test('applies a new configuration', async () => {
    await openCamera();

    await openCamera({ facing: 'front', quality: '1080p' });

    expect(await recordClip()).toMatchObject({ facing: 'front', bitsPerSec: 8_000_000 });
  });

  test('leaves the camera running when the configuration is unchanged', async () => {
    await openCamera();
    const view = fakeCamera.getRunningView();

    await camera.open({ ...CONFIGURATION });

    expect(fakeCamera.getRunningView() === view).toBe(true);
  });

  test.each(['portrait', 'landscapeLeft'] as const)(
    'gives a working camera in %s after a recording that never settled',
    async (orientation) => {
      await openCamera({ orientation });
      void camera.recordVideo();

      await act(async () => {
        camera.close();
        void camera.open({ ...CONFIGURATION, orientation });
      });

      await expect(recordClip()).resolves.toMatchObject({ facing: 'back' });
    },
  );
});

describe('close', () => {
  test('releases the camera', async () => {
    await openCamera();

    await closeCamera();

    expect(fakeCamera.getRunningView()).toBeUndefined();
  });

  test('rejects a pending open', async () => {
    await act(async () => {
      const pendingOpen = camera.open(CONFIGURATION);
      camera.close();

      await expect(pendingOpen).rejects.toThrow('closed');
    });
  });

  test('turns the torch off', async () => {
    await openCamera();
    act(() => camera.setTorch(true));

    await closeCamera();
    await openCamera();

    expect(fakeCamera.getRunningView()?.props.enableTorch).toBe(false);
  });
});

describe('recordVideo', () => {
  beforeEach(() => openCamera());

  test('starts the native recorder synchronously', () => {
    void camera.recordVideo();

    expect(fakeCamera.getRunningView()?.isRecording).toBe(true);
  });

  test('resolves with a FileStore path', async () => {
    expect((await recordClip()).path).toBe(`cache/Camera/capture-1.${isIos ? 'mov' : 'mp4'}`);
  });

  test('leaves the microphone alone', async () => {
    expect(await recordClip()).toMatchObject({ hasAudio: false });
  });

  test('continues while the torch turns on', () => {
    void camera.recordVideo();

    act(() => camera.setTorch(true));

    const view = fakeCamera.getRunningView();
    expect([view?.isRecording, view?.props.enableTorch]).toEqual([true, true]);
  });

  test('ends at a repeated stop request after a lost one', async () => {
    const recording = camera.recordVideo();
    fakeCamera.ignoresStopRecording = true;
    camera.stopRecording();
    fakeCamera.ignoresStopRecording = false;

    camera.stopRecording();

    await expect(recording).resolves.toContain('capture-1');
  });

  test('rejects during another recording', async () => {
    void camera.recordVideo();

    await expect(camera.recordVideo()).rejects.toThrow('has not settled');
  });

  test('rejects after close', async () => {
    await closeCamera();

    await expect(camera.recordVideo()).rejects.toThrow('not open');
  });
});

test('takePhoto writes a JPEG file without a shutter sound', async () => {
  await openCamera({ mode: 'photo' });

  expect(await camera.takePhoto()).toBe('cache/Camera/capture-1.jpg');
  expect(fakeCamera.capturedFiles).toMatchObject([{ playedShutterSound: false }]);
});

describe.each(['landscapeLeft', 'landscapeRight'] as const)('a phone held in %s and laid flat', (orientation) => {
  beforeEach(async () => {
    await openCamera();
    fakeCamera.setAttitude(orientation);
    await openCamera({ orientation });
    fakeCamera.setAttitude('flat');
  });

  test('records in that orientation', async () => {
    expect(await recordClip()).toMatchObject({ orientation });
  });

  test('keeps it after close and open', async () => {
    await closeCamera();
    await openCamera({ orientation });

    expect(await recordClip()).toMatchObject({ orientation });
  });

  test('keeps it after a flip', async () => {
    await openCamera({ orientation, facing: 'front' });

    expect(await recordClip()).toMatchObject({ orientation, facing: 'front' });
  });
});

describeOnPlatform('ios', () => {
  test('does not record while a kept view restarts', async () => {
    await openCamera({ orientation: 'landscapeLeft' });
    await closeCamera();

    await act(async () => void camera.open({ ...CONFIGURATION, orientation: 'landscapeLeft' }));

    await expect(camera.recordVideo()).rejects.toThrow('not open');
  });
});

test.each([
  ['portrait', 3 / 4],
  ['landscapeLeft', 4 / 3],
] as const)('a %s photo is taken from a view with the aspect ratio of the sensor', async (orientation, aspectRatio) => {
  await openCamera({ mode: 'photo', orientation });

  expect(fakeCamera.getRunningView()?.props.style).toMatchObject({ aspectRatio });
});

describe('setZoom', () => {
  test('does not end a recording', async () => {
    await openCamera();
    void camera.recordVideo();

    await act(async () => camera.setZoom(1));

    expect(fakeCamera.getRunningView()?.isRecording).toBe(true);
  });

  test('outlasts close', async () => {
    await openCamera();
    await act(async () => camera.setZoom(1));
    await closeCamera();

    await openCamera();

    expect(fakeCamera.getRunningView()?.props.zoom).toBe(isIos ? 0.5 : 1);
  });
});
