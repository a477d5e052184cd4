import { getMediaPaths, type RecordingKind } from '../../src/core/library/recording';
import { failStorage } from '../harness/captureDriver';
import { findSoundTimesSec, listOrphanPaths } from '../harness/savedMedia';
import type { TestPhone } from '../harness/testPhone';
import { launchSaving, listPendingKeys, relaunchSaving, SOUND_LEVEL, SOUND_TIMES_SEC } from './savingHarness';

/** Returns a phone just before the steps under test, and a function that runs those steps. */
type Scenario = (kind: RecordingKind) => Promise<{ phone: TestPhone; runSteps: () => Promise<unknown> }>;

const prepareSave: Scenario = async (kind) => {
  const { phone, recordCapture } = await launchSaving();
  return { phone, runSteps: (await recordCapture(kind)).saveCapture };
};

const prepareCaptureAndSave: Scenario = async (kind) => {
  const { phone, recordCapture } = await launchSaving();
  return { phone, runSteps: async () => (await recordCapture(kind)).saveCapture() };
};

const prepareRecovery: Scenario = async (kind) => {
  const { phone, runSteps } = await prepareSave(kind);
  failStorage(phone, 'moveFile');
  await runSteps();
  phone.killProcess();
  return { phone, runSteps: () => launchSaving(phone) };
};

const prepareRollback: Scenario = async (kind) => {
  const { phone, runSteps } = await prepareSave(kind);
  phone.interceptStorage((methodName, writes) => {
    if (methodName === 'writeBatch' && JSON.stringify(writes).includes('"recording:')) phone.killProcess();
  });
  await runSteps();
  return { phone, runSteps: () => launchSaving(phone) };
};

function killProcess(phone: TestPhone) {
  phone.killProcess();
}

function throwIoError() {
  throw new Error('Injected I/O error');
}

async function inspectNextLaunch(phone: TestPhone) {
  const recordings = (await relaunchSaving(phone)).getRecordings();
  return {
    rows: recordings.map(({ kind, trigger, durationSec }) => ({ kind, trigger, durationSec })),
    soundTimesSec: recordings[0] && (await findSoundTimesSec(phone, recordings[0], SOUND_LEVEL)),
    orphanPaths: listOrphanPaths(phone, recordings),
    missingPaths: recordings.flatMap(getMediaPaths).filter((path) => !phone.files.contents.has(path)),
    pendingKeys: listPendingKeys(phone),
  };
}

/** Runs the scenario once for each of its storage calls, with `injectFault` before that call. */
async function runWithFaultAtEachStep(prepare: () => ReturnType<Scenario>, injectFault: (phone: TestPhone) => void) {
  const results = [];
  for (let faultIndex = 0; ; faultIndex++) {
    const { phone, runSteps } = await prepare();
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

describe.each(['video', 'photo', 'audio'] as const)('a %s has one row, all its sound and no orphan file', (kind) => {
  const expectedResult = {
    rows: [{ kind, trigger: 'sound', durationSec: 3 }],
    soundTimesSec: SOUND_TIMES_SEC,
    orphanPaths: [],
    missingPaths: [],
    pendingKeys: [],
  };

  test.each([
    ['a kill at each step of the save', prepareSave, killProcess],
    ['an I/O error at each step of the capture and the save', prepareCaptureAndSave, throwIoError],
    ['a kill at each step of the recovery', prepareRecovery, killProcess],
    ['an I/O error at each step of the recovery', prepareRecovery, throwIoError],
    ['a kill at each step of the recovery of a save that lacked only its row', prepareRollback, killProcess],
    ['an I/O error at each step of the recovery of a save that lacked only its row', prepareRollback, throwIoError],
  ])('after %s', async (_name, scenario, injectFault) => {
    const results = await runWithFaultAtEachStep(() => scenario(kind), injectFault);

    expect(results.length).toBeGreaterThan(5);
    expect(results).toEqual(results.map(({ step }) => ({ step, ...expectedResult })));
  });
});
