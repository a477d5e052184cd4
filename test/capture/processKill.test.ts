import { CLIP_LENGTH_MS, failStorage, launchDriver, launchRecordingApp, relaunchApp } from '../harness/captureDriver';
import { findSoundTimesSec, listOrphanPaths } from '../harness/savedMedia';
import { SETTLE_MS, type TestPhone, type TestPhoneOptions } from '../harness/testPhone';

/** Returns a phone just before the steps under test, and a function that runs those steps. */
type Scenario = () => Promise<{ phone: TestPhone; runSteps: () => Promise<unknown> }>;

const EXPECTED_RESULT = { triggers: ['sound'], orphanPaths: [], missingPaths: [], pendingKeys: [] };

async function inspectNextLaunch(phone: TestPhone) {
  const recordings = (await relaunchApp(phone)).getRecordings();
  const [recording] = recordings;
  const paths = recordings.flatMap(({ filePath, thumbnailPath, audioPath }) => [
    filePath,
    thumbnailPath,
    audioPath ?? filePath,
  ]);
  return {
    triggers: recordings.map(({ trigger }) => trigger),
    hasSound: recording?.isSilent === false && (await findSoundTimesSec(phone, recording, 80)).length === 2,
    orphanPaths: listOrphanPaths(phone, recordings),
    missingPaths: paths.filter((path) => !phone.files.contents.has(path!)),
    pendingKeys: [...phone.keyValueStore.values.keys()].filter((key) => key.startsWith('pendingCapture:')),
  };
}

/** Runs `scenario` once for each of its storage calls, with `injectFault` before that call. */
async function runWithFaultAtEachStep(scenario: Scenario, injectFault: (phone: TestPhone) => void) {
  const results = [];
  for (let faultIndex = 0; ; faultIndex++) {
    const { phone, runSteps } = await scenario();
    const methodNames: string[] = [];
    phone.interceptStorage((methodName) => {
      methodNames.push(methodName);
      if (methodNames.length === faultIndex + 1) injectFault(phone);
    });
    await runSteps();
    if (methodNames.length <= faultIndex) return results;
    results.push({ step: `${faultIndex} ${methodNames[faultIndex]}`, ...(await inspectNextLaunch(phone)) });
  }
}

function killProcess(phone: TestPhone) {
  phone.killProcess();
}

function throwIoError() {
  throw new Error('Injected I/O error');
}

describe.each<[string, TestPhoneOptions]>([
  ['an iOS video', { platform: 'ios' }],
  ['an Android video', { platform: 'android' }],
  ['a photo', { settings: { mode: 'photo' } }],
  ['a pre-roll segment', { settings: { preRollVideo: true } }],
])('%s has one row, its sound and no orphan file', (_name, options) => {
  const createSave: Scenario = async () => {
    const { phone } = await launchRecordingApp(options, SETTLE_MS);
    // The audio file closes first, so every step finds the sound readable.
    phone.camera.latencies.finalizationMs = 150;
    await phone.advanceBy((options.settings?.mode === 'photo' ? 2000 : CLIP_LENGTH_MS) - SETTLE_MS - 1);
    return { phone, runSteps: () => phone.advanceBy(SETTLE_MS) };
  };

  const createRecovery: Scenario = async () => {
    const { phone, runSteps } = await createSave();
    failStorage(phone, 'moveFile');
    await runSteps();
    phone.killProcess();
    return { phone, runSteps: () => launchDriver(phone) };
  };

  const createRollback: Scenario = async () => {
    const { phone, runSteps } = await createSave();
    phone.interceptStorage((methodName, writes) => {
      if (methodName === 'writeBatch' && JSON.stringify(writes).includes('"recording:')) phone.killProcess();
    });
    await runSteps();
    return { phone, runSteps: () => launchDriver(phone) };
  };

  test.each([
    ['a kill at each step of the save', createSave, killProcess],
    ['an I/O error at each step of the save', createSave, throwIoError],
    ['a kill at each step of the recovery', createRecovery, killProcess],
    ['a kill at each step of the recovery of a save that only lacked its row', createRollback, killProcess],
  ])('after %s', async (_name, scenario, injectFault) => {
    const results = await runWithFaultAtEachStep(scenario, injectFault);

    expect(results.length).toBeGreaterThan(15);
    expect(results).toEqual(results.map(({ step }) => ({ step, ...EXPECTED_RESULT, hasSound: true })));
  });
});

describe('a kill during a recording', () => {
  const settings = { lengthSec: 60 };

  test('keeps an iOS video up to its last fragment, without sound', async () => {
    const { phone } = await launchRecordingApp({ settings }, 25_000);

    const app = await relaunchApp(phone);

    expect(app.getRecordings()).toMatchObject([{ trigger: 'sound', durationSec: 20, isSilent: true }]);
    expect(app.getNoticeKinds()).toEqual(['recordingRecovered']);
  });

  test('loses an Android video, which is deleted and reported', async () => {
    const { phone } = await launchRecordingApp({ settings, platform: 'android' }, 25_000);

    const app = await relaunchApp(phone);

    expect(phone.files.listPaths()).toEqual([]);
    expect(app.getNoticeKinds()).toEqual(['captureLost']);
  });

  test('keeps a photo whose sound was still being recorded', async () => {
    const { phone } = await launchRecordingApp({ settings: { mode: 'photo' } }, 1000);

    expect(await inspectNextLaunch(phone)).toEqual({ ...EXPECTED_RESULT, hasSound: false });
  });
});
