import fc from 'fast-check';
import type { Fault } from '../fakes/faultQueue';
import { launchIdleApp, listTemporaryPaths, relaunchApp, type CaptureDriver } from '../harness/captureDriver';
import { listOrphanPaths } from '../harness/savedMedia';

const PARAMETERS = { seed: 20_270_108, numRuns: 25 };
/** Longer than any chain of device timeouts and retries that one injected fault per method can cause. */
const FAULT_RECOVERY_MS = 35_000;
/** The current audio file and segment. */
const MAX_TEMPORARY_FILE_COUNT = 2;

const actions = {
  arm: (app) => app.requestStart('arm'),
  record: (app) => app.requestStart('record'),
  stopCapture: (app) => app.capture.stopCapture(),
  disarm: (app) => app.capture.disarmTrigger(),
  flipCamera: (app) => app.capture.flipCamera(),
  dimScreen: (app) => app.screenDimmer.dimScreen(),
  selectPhoto: (app) => app.settings.updateSettings({ mode: 'photo' }),
  selectVideo: (app) => app.settings.updateSettings({ mode: 'video' }),
  selectSound: (app) => app.settings.updateSettings({ mode: 'audio' }),
  playRecording: ({ capture, phone }) => phone.clock.startTimer(1200, capture.pauseForPlayback()),
  dropInput: ({ phone }) => phone.microphone.startDropout(600),
  openLibrary: (app) => app.capture.setFocusedScreen(null),
  openCalibrate: (app) => app.capture.setFocusedScreen('calibrate'),
  enterBackground: ({ phone }) => phone.setVisibility('background'),
  returnToCapture(app) {
    app.phone.setVisibility('foreground');
    app.capture.setFocusedScreen('capture');
  },
  makeSound: ({ phone }) => phone.makeSound(),
  holdLandscape: ({ phone }) => phone.device.inputs.setState({ attitude: 'landscapeLeft' }),
  holdPortrait: ({ phone }) => phone.device.inputs.setState({ attitude: 'portrait' }),
  beginCall: ({ phone }) => phone.microphone.beginInterruption(),
  endCall: ({ phone }) => phone.microphone.endInterruption(),
  stallMicrophone: ({ phone }) => phone.microphone.stallInput('noBuffers'),
  endRecording: ({ phone }) => phone.camera.endRecording(),
  fillStorage: ({ phone }) => (phone.files.disk.freeSpaceBytes = 50_000_000),
} satisfies Record<string, (app: CaptureDriver) => unknown>;

const faultArbitrary = fc.constantFrom<Fault>('reject', 'hang', { delayMs: 2000 }, { delayMs: 12_000 });
const stepArbitrary = fc.record({
  action: fc.oneof(
    fc.constantFrom(...(['makeSound', 'arm', 'returnToCapture'] as const)),
    fc.constantFrom(...(Object.keys(actions) as (keyof typeof actions)[])),
  ),
  deviceFault: fc.oneof(
    { weight: 6, arbitrary: fc.constant(null) },
    fc.tuple(
      fc.constantFrom(...(['open', 'recordVideo', 'stopRecording', 'takePhoto', 'start', 'stop'] as const)),
      faultArbitrary,
    ),
  ),
  /** With `null`, the next step follows before pending promises settle. */
  delayMs: fc.constantFrom(null, 0, 50, 150, 450, 1000, 3000),
});
const scenarioArbitrary = fc.record({
  platform: fc.constantFrom(...(['ios', 'android'] as const)),
  settings: fc.record({
    flashSignal: fc.constant(true),
    preRollVideo: fc.boolean(),
    autoRearm: fc.boolean(),
    rearmCooldownSec: fc.constantFrom(0, 1),
    countdownSec: fc.constantFrom(...([0, 0, 3] as const)),
    mode: fc.constantFrom(...(['video', 'video', 'photo', 'audio'] as const)),
    lengthMode: fc.constantFrom(...(['fixed', 'untilQuiet', 'continuous'] as const)),
  }),
  steps: fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Starts armed, and calls `assertInvariant` after each step. */
async function runScenario({ steps, ...options }: Scenario, assertInvariant?: (app: CaptureDriver) => void) {
  const app = await launchIdleApp(options);
  await app.requestStart('arm');
  for (const { action, deviceFault, delayMs } of steps) {
    if (deviceFault) {
      const [method, fault] = deviceFault;
      if (method === 'start' || method === 'stop') app.phone.microphone.injectFault(method, fault);
      else app.phone.camera.injectFault(method, fault);
    }
    await actions[action](app);
    if (delayMs !== null) await app.phone.advanceBy(delayMs);
    assertInvariant?.(app);
  }
  return app;
}

function assertProperty(predicate: (scenario: Scenario) => Promise<void>) {
  return fc.assert(fc.asyncProperty(scenarioArbitrary, predicate), PARAMETERS);
}

test('Idle never has the torch on, the screen dimmed or keep-awake held', () =>
  assertProperty(async (scenario) => {
    await runScenario(scenario, ({ phone, getPhase }) => {
      if (getPhase() !== 'idle') return;
      expect(phone.camera.isTorchOn()).toBe(false);
      expect(phone.device.outputs.getState()).toMatchObject({ isDimmed: false, isKeptAwake: false });
    });
  }));

test('Disarm always leads to Idle, where neither the camera nor the microphone records', () =>
  assertProperty(async (scenario) => {
    const { phone, capture, getPhase } = await runScenario(scenario);

    phone.setVisibility('foreground');
    capture.disarmTrigger();
    await phone.advanceBy(FAULT_RECOVERY_MS);

    expect([getPhase(), phone.camera.isRecording(), phone.microphone.getOutputPath()]).toEqual(['idle', false, null]);
  }));

test('away from Capture and Calibrate, the camera is off, and the microphone is on only for Sound mode', () =>
  assertProperty(async (scenario) => {
    const { phone, capture } = await runScenario(scenario);

    capture.setFocusedScreen(null);
    phone.setVisibility('foreground');
    await phone.advanceBy(FAULT_RECOVERY_MS);

    expect(phone.camera.isOpen()).toBe(false);
    if (phone.microphone.isOn()) expect(capture.store.getState().activeSettings?.mode).toBe('audio');
  }));

test('in the background, the microphone listens only for a session or a recording in Sound mode', () =>
  assertProperty(async (scenario) => {
    const { phone, getState } = await runScenario(scenario);

    phone.setVisibility('background');
    await phone.advanceBy(FAULT_RECOVERY_MS);

    if (phone.microphone.isListening()) expect(getState().activeSettings?.mode).toBe('audio');
  }));

test('the camera and the microphone never get a call that their ports forbid', () =>
  assertProperty(async (scenario) => {
    const { phone } = await runScenario(scenario);

    expect(phone.contractViolations).toEqual([]);
  }));

test('temporary files stay bounded, apart from the three inputs of each unsaved capture', () =>
  assertProperty(async (scenario) => {
    await runScenario(scenario, ({ phone }) => {
      const unsavedCount = [...phone.keyValueStore.values.keys()].filter((key) => key.startsWith('pending')).length;
      expect(listTemporaryPaths(phone).length - 3 * unsavedCount).toBeLessThanOrEqual(MAX_TEMPORARY_FILE_COUNT);
    });
  }));

test('a kill never leaves an orphan file after the next launch', () =>
  assertProperty(async (scenario) => {
    const { phone } = await runScenario(scenario);

    const app = await relaunchApp(phone);

    expect(listOrphanPaths(phone, app.getRecordings())).toEqual([]);
  }));
