import { screen } from '@testing-library/react-native';
import type { FunctionComponent } from 'react';
import { failStorage } from '../harness/captureDriver';
import { createAppPhone, renderApp } from '../harness/renderApp';
import { SETTLE_MS, type TestPhoneOptions } from '../harness/testPhone';
import { backgroundAndResume, EMPTY_LIBRARY_TEXT, getButton, listRowTimes, openCapture } from './steps';

describe('intro', () => {
  function openIntro(deviceInputs?: TestPhoneOptions['deviceInputs']) {
    const permissions = { camera: 'requestable', microphone: 'requestable', location: 'requestable' } as const;
    return renderApp(createAppPhone({ isFreshInstall: true, permissions, deviceInputs }));
  }

  async function completeIntro(deviceInputs?: TestPhoneOptions['deviceInputs']) {
    const app = await openIntro(deviceInputs);
    for (const label of ['Continue', 'Continue', 'Done']) await app.press(label);
    return app;
  }

  test('each page asks for its own permission when the user moves on', async () => {
    const app = await openIntro();
    const getPermissions = () => app.phone.device.inputs.getState().permissions;

    for (const [label, name] of [
      ['Continue', 'microphone'],
      ['Continue', 'camera'],
      ['Done', 'location'],
    ] as const) {
      expect(getPermissions()[name]).toBe('requestable');
      await app.press(label);
      expect(getPermissions()[name]).toBe('granted');
    }
  });

  test('does not show on the next launch', async () => {
    const app = await completeIntro();

    await app.restartApp();

    expect(getButton('Arm')).toBeOnTheScreen();
  });

  test('refusing every permission still leads to Capture and its Library', async () => {
    const app = await completeIntro({ permissionResponse: 'denied' });

    await app.press('Library');

    expect(screen.getByText(EMPTY_LIBRARY_TEXT)).toBeOnTheScreen();
  });

  test('permissions granted later in system settings take effect on return', async () => {
    const app = await completeIntro({ permissionResponse: 'denied' });

    app.phone.setPermissions({ camera: 'granted', microphone: 'granted' });
    await backgroundAndResume(app);

    expect(getButton('Arm')).toBeEnabled();
    expect(screen.getByText(/dB above background/)).toBeOnTheScreen();
  });

  test('Capture asks again after a refusal that the system lets it repeat', async () => {
    const app = await completeIntro({ permissionResponse: 'requestable' });

    app.phone.device.inputs.setState({ permissionResponse: 'granted' });
    await app.press('Allow camera');
    await app.press('Allow microphone');

    expect(getButton('Arm')).toBeEnabled();
  });
});

describe('while the library loads', () => {
  function launchWithStalledLibrary() {
    const phone = createAppPhone();
    phone.interceptStorage((_, prefix) => (prefix === 'recording:' ? new Promise(() => {}) : undefined));
    return renderApp(phone);
  }

  test('Capture shows its camera preview and its meter', async () => {
    const app = await launchWithStalledLibrary();

    expect(app.phone.camera.getConfiguration()).not.toBeNull();
    expect(screen.getByText('Level 20')).toBeOnTheScreen();
  });

  test('Library does not claim to be empty', async () => {
    const app = await launchWithStalledLibrary();

    await app.press('Library');

    expect(screen.getByText('Opening your library')).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_LIBRARY_TEXT)).toBeNull();
  });
});

describe('damaged storage', () => {
  const recordings = { '21:02': { id: 'intact' }, '21:01': { id: 'damaged' } };

  test('missing files: launch removes the row and says so', async () => {
    const app = await openCapture({ recordings });

    await app.phone.files.deleteFile('recordings/damaged.mp4');
    await app.restartApp();

    expect(screen.getByText('1 recording left the Library')).toBeOnTheScreen();
    expect(await app.loadStoredRecordings()).toMatchObject([{ id: 'intact' }]);
  });

  test('an unreadable index shows an error, and "Try again" finds the library whole', async () => {
    const app = await openCapture({ recordings });
    const paths = app.phone.files.listPaths();
    failStorage(app.phone, 'listEntries', 'recording:');
    await app.restartApp();
    expect(screen.getByText('Your library could not be opened')).toBeOnTheScreen();

    app.phone.interceptStorage(null);
    await app.press('Try again');

    await app.press('Library');
    expect(listRowTimes()).toEqual(['21:02', '21:01']);
    expect(app.phone.files.listPaths()).toEqual(paths);
  });

  test('an index from a newer version asks for an update and is left unchanged', async () => {
    const app = await openCapture({ recordings });
    const storedValues = new Map(app.phone.keyValueStore.values.set('formatVersion', '99'));

    await app.restartApp();

    expect(screen.getByText('Update Sound Trigger')).toBeOnTheScreen();
    expect(app.phone.keyValueStore.values).toEqual(storedValues);
  });
});

describe('error boundary', () => {
  /** The camera preview throws on the render that arming causes. */
  async function crashWhileArming() {
    const phone = createAppPhone();
    const cameraPreview = jest.spyOn(phone.views.components as { CameraPreview: FunctionComponent }, 'CameraPreview');
    const app = await renderApp(phone);
    // React writes each error that a boundary catches to the console.
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    cameraPreview.mockImplementation(() => {
      throw new Error('Injected rendering error');
    });
    await app.press('Arm');
    await app.advanceBy(SETTLE_MS);
    cameraPreview.mockRestore();
    return app;
  }

  test('a rendering error releases the camera, the microphone and keep-awake', async () => {
    const { phone } = await crashWhileArming();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(phone.camera.isOpen()).toBe(false);
    expect(phone.microphone.isOn()).toBe(false);
    expect(phone.device.outputs.getState().isKeptAwake).toBe(false);
  });

  test('Capture reports the session that the error ended', async () => {
    const app = await crashWhileArming();

    await app.press('Try again');

    expect(screen.getByText(/Stopped listening at 22:00/)).toBeOnTheScreen();
  });

  test('"Try again" returns to a working Capture', async () => {
    const app = await crashWhileArming();

    await app.press('Try again');
    await app.press('Arm');
    await app.advanceBy(SETTLE_MS);

    expect(screen.getByText(/^Armed/)).toBeOnTheScreen();
  });
});
