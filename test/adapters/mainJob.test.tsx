import '../setUpApp';
import { createCamera } from '../../src/adapters/camera';
import { createMicrophone } from '../../src/adapters/microphone';
import { startInterval } from '../../src/core/time/timers';
import { BUFFER_DURATION_MS } from '../../src/ports/microphone';
import { createNoiseBuffer, measureLevels } from '../fakes/signals';
import { createSyntheticAudio, createSyntheticVideo } from '../fakes/syntheticMedia';
import { type AppPhone, createAppPhone, renderApp, type RenderedApp } from '../harness/renderApp';
import { findSoundTimesSec, listOrphanPaths } from '../harness/savedMedia';
import { fakeCamera } from './libraryFakes/expoCamera';
import { fakeAudio } from './libraryFakes/reactNativeAudioApi';
import { CACHE_DIRECTORY_URI, DOCUMENT_DIRECTORY_URI } from './libraryFakes/systemDirectories';
import { isIos } from './platform';

jest.mock('expo-camera', () => jest.requireActual('./libraryFakes/expoCamera'));
jest.mock('react-native-audio-api', () => jest.requireActual('./libraryFakes/reactNativeAudioApi'));

const SOUND_LEVEL = 80;
/** The three 100 ms packets of the sound. The trigger fires after the second, which is the 2 s pre-roll into the clip. */
const SOUND_TIMES_SEC = [1.8, 1.9, 2];

function convertUriToPath(uri: string) {
  return uri.replace(`${DOCUMENT_DIRECTORY_URI}/`, '').replace(CACHE_DIRECTORY_URI, 'cache');
}

/**
 * Replaces the phone's camera and microphone with the real adapters, whose library fakes read `acousticScene` and write
 * to `files`.
 */
function installRealAdapters({ adapters, clock, files, acousticScene }: AppPhone) {
  fakeCamera.reset();
  fakeCamera.getTimeMs = clock.getMonotonicMs;
  fakeCamera.writeFile = async ({ uri, durationMs = 0, orientation }) => {
    const bytes = await createSyntheticVideo({
      durationSec: durationMs / 1000,
      container: isIos ? 'mov' : 'mp4',
      isPortrait: orientation === 'portrait',
    });
    files.writeFile(convertUriToPath(uri), bytes);
  };

  fakeAudio.reset();
  let lastBufferMs = 0;
  fakeAudio.writeFile = async ({ uri, buffers }) => {
    // The file runs on past the last delivered buffer until the stop call.
    const tailSec = (clock.getMonotonicMs() - lastBufferMs) / 1000;
    const levels = measureLevels(buffers).map(Math.round);
    files.writeFile(convertUriToPath(uri), await createSyntheticAudio(levels, { tailSec }));
  };
  let cancelBuffers = () => {};
  fakeAudio.handleStart = () => {
    cancelBuffers();
    cancelBuffers = startInterval(clock, BUFFER_DURATION_MS, () => {
      lastBufferMs = clock.getMonotonicMs();
      fakeAudio.emitBuffer(createNoiseBuffer(acousticScene.getLevel(clock.getMonotonicMs() - BUFFER_DURATION_MS / 2)));
    });
  };

  const { camera, CameraPreview } = createCamera(clock);
  Object.assign(adapters, {
    camera,
    microphone: createMicrophone({ ...clock, fireDueTimers() {} }),
    views: { ...adapters.views, CameraPreview },
  });
}

let app: RenderedApp;

async function triggerRecording() {
  await app.advanceBy(3000);
  await app.makeSound(SOUND_LEVEL, 300);
}

async function findSoundInEachClip() {
  const recordings = await app.loadStoredRecordings();
  return Promise.all(recordings.map((recording) => findSoundTimesSec(app.phone, recording, SOUND_LEVEL)));
}

beforeEach(async () => {
  const phone = createAppPhone({ platform: isIos ? 'ios' : 'android', settings: { lengthSec: 5 } });
  installRealAdapters(phone);
  app = await renderApp(phone);
  await app.press('Arm');
});

afterEach(() => expect(app.phone.loggedErrors).toEqual([]));

test('an armed phone saves a clip that contains the triggering sound', async () => {
  await triggerRecording();
  await app.advanceBy(6000);

  expect(await app.loadStoredRecordings()).toMatchObject([{ kind: 'video', trigger: 'sound', durationSec: 7 }]);
  expect(await findSoundInEachClip()).toEqual([SOUND_TIMES_SEC]);
});

test('it re-arms and saves the next sound too', async () => {
  await triggerRecording();
  await app.advanceBy(9000);

  await triggerRecording();
  await app.advanceBy(6000);

  expect(await findSoundInEachClip()).toEqual([SOUND_TIMES_SEC, SOUND_TIMES_SEC]);
});

test.each([
  ['a call', () => fakeAudio.beginInterruption('call')],
  ['backgrounding', () => app.phone.setVisibility('background')],
])('%s during the recording saves the clip with its sound', async (_cause, interruptRecording) => {
  await triggerRecording();
  await app.advanceBy(1000);

  await app.performAction(interruptRecording);
  await app.advanceBy(5000);

  expect(await findSoundInEachClip()).toEqual([SOUND_TIMES_SEC]);
});

test('disarming after a clip leaves no temporary file', async () => {
  await triggerRecording();
  await app.advanceBy(9000);

  await app.press('Disarm');
  await app.advanceBy(1000);

  expect(listOrphanPaths(app.phone, await app.loadStoredRecordings())).toEqual([]);
});
