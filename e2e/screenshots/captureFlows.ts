import { createPermissions, type Flow } from './driver';

/** Its amplitude rounds to 0 in a 32-bit sample. */
const DIGITAL_SILENCE_LEVEL = -2000;
const NO_SIGNAL_TIMEOUT_MS = 30_000;

export const CAPTURE_FLOWS: Flow[] = [
  {
    name: 'intro',
    isMain: true,
    setup: { settings: { introSeen: false } },
    async runSteps({ pressControls, takeScreenshot }) {
      await takeScreenshot('intro-1', 'Continue');
      await pressControls('Continue');
      await takeScreenshot('intro-2');
      await pressControls('Continue');
      await takeScreenshot('intro-3');
    },
  },
  {
    name: 'capture',
    isMain: true,
    setup: { state: { edition: 'full' }, sampleLibrary: 'lite' },
    async runSteps({ pressControls, waitForText, makeSound, setState, takeScreenshot }) {
      await takeScreenshot('capture-idle', /\d dB/);
      await pressControls('Arm');
      await waitForText(/^Armed/);
      await pressControls('Zoom in');
      await takeScreenshot('capture-armed');
      await makeSound(78);
      await waitForText(/Recording 00:0[3-9]/);
      await makeSound(68);
      await takeScreenshot('capture-recording', /Recording 00:(0[5-9]|1)/);
      await pressControls('Stop');
      await takeScreenshot('capture-cooldown', 'Re-arming');
      await pressControls('Library');
      await takeScreenshot('capture-leave-dialog');
      await pressControls('Keep listening', 'Dim the screen');
      await makeSound(50);
      await takeScreenshot('capture-dimmed');
      await setState({ isInCall: true });
      await setState({ isInCall: false });
      await takeScreenshot('capture-stopped-by-call', 'Arm again');
    },
  },
  {
    name: 'countdown',
    setup: {
      state: { edition: 'full' },
      settings: {
        countdownSec: 5,
        startDelayMinutes: 30,
        hasStopTime: true,
        stopMinuteOfDay: 0,
        mode: 'photo',
      },
    },
    async runSteps({ pressControls, waitForText, takeScreenshot }) {
      await takeScreenshot('capture-photo-mode', 'Idle');
      await pressControls('Take photo');
      await takeScreenshot('capture-countdown');
      await waitForText('Idle');
      await pressControls('Arm');
      await takeScreenshot('capture-start-delay');
    },
  },
  {
    name: 'lite-limit',
    setup: { sampleLibrary: 'lite', settings: { lengthSec: 5 } },
    async runSteps({ pressControls, waitForText, makeSound, takeScreenshot }) {
      await takeScreenshot('capture-lite', '4/5 videos');
      await pressControls('Arm');
      await waitForText(/^Armed · 0:(?!00)/);
      await makeSound(80);
      await takeScreenshot('capture-stopped-by-lite-limit', 'Storage limit reached');
      await pressControls('Record');
      await takeScreenshot('capture-lite-limit-dialog');
    },
  },
  {
    name: 'warnings',
    setup: {
      state: { edition: 'full', freeSpaceBytes: 150e6, batteryStatus: { levelPercent: 18, isPluggedIn: false } },
    },
    async runSteps({ pressControls, setState, takeScreenshot }) {
      await pressControls('Arm');
      await takeScreenshot('capture-low-space-dialog');
      await pressControls('Arm anyway');
      await takeScreenshot('capture-low-battery-dialog');
      await pressControls('Cancel');
      await setState({ batteryStatus: { levelPercent: 4, isPluggedIn: false } });
      await pressControls('Arm');
      await takeScreenshot('capture-empty-battery-dialog');
      await pressControls('OK');
      await setState({ freeSpaceBytes: 50e6 });
      await pressControls('Arm');
      await takeScreenshot('capture-no-space-dialog');
    },
  },
  {
    name: 'camera-denied',
    isMain: true,
    setup: { state: { permissions: createPermissions({ camera: 'denied' }) } },
    async runSteps({ takeScreenshot }) {
      await takeScreenshot('capture-camera-denied', 'Open Settings');
    },
  },
  {
    name: 'microphone-denied',
    setup: { state: { permissions: createPermissions({ microphone: 'denied' }) } },
    async runSteps({ pressControls, waitForText, takeScreenshot }) {
      await takeScreenshot('capture-microphone-denied', 'Open Settings');
      await pressControls('Settings', /^Trigger level/);
      await takeScreenshot('calibrate-microphone-denied');
      await pressControls(/back$/, /back$/, 'Record');
      await waitForText('Recording 00:02');
      await pressControls('Stop', 'Library', /^Video, /);
      await takeScreenshot('detail-no-sound', 'No sound was recorded');
    },
  },
  {
    name: 'device-failures',
    setup: { state: { isCameraUnavailable: true, isMicrophoneStalled: true } },
    async runSteps({ pressControls, takeScreenshot }) {
      await takeScreenshot('capture-camera-failed', 'The camera is not responding');
      await pressControls('Use Sound mode');
      await takeScreenshot('capture-microphone-failed', 'The microphone is not responding');
    },
  },
  {
    name: 'conditions',
    isMain: true,
    setup: { state: { edition: 'full', isCameraUnavailable: true }, settings: { dimScreen: false } },
    async runSteps({ pressControls, waitForText, setState, takeScreenshot }) {
      await pressControls('Arm');
      await takeScreenshot('capture-sound-only', 'Armed · sound only');
      await setState({ isCameraUnavailable: false });
      await waitForText(/^Armed · 0:/);
      await setState({ isAlarmRinging: true });
      await takeScreenshot('capture-paused', /^Paused/);
      await pressControls('Dim the screen');
      await takeScreenshot('capture-paused-dimmed');
      await pressControls('Wake the screen');
      await setState({ isAlarmRinging: false, freeSpaceBytes: 50e6 });
      await takeScreenshot('capture-measuring-only', 'Measuring only');
    },
  },
  {
    name: 'no-signal',
    setup: { state: { backgroundLevel: DIGITAL_SILENCE_LEVEL }, settings: { mode: 'audio' } },
    async runSteps({ page, pressControls, takeScreenshot }) {
      await pressControls('Arm');
      await page.waitForTimeout(NO_SIGNAL_TIMEOUT_MS);
      await takeScreenshot('capture-no-signal', 'No signal');
    },
  },
  {
    name: 'permissions-not-asked',
    setup: { state: { permissions: createPermissions({ camera: 'requestable', microphone: 'requestable' }) } },
    runSteps: ({ takeScreenshot }) => takeScreenshot('capture-permissions-not-asked', 'Allow camera'),
    isMain: true,
  },
  {
    name: 'dark-room',
    setup: { state: { isSceneDark: true }, settings: { lengthMode: 'continuous' } },
    async runSteps({ pressControls, takeScreenshot }) {
      await takeScreenshot('capture-dark', /\d dB/);
      await pressControls('Record');
      await takeScreenshot('capture-manual-recording', 'Until stopped');
      await pressControls('Stop');
      await takeScreenshot('notice-dark-video', 'too dark');
    },
  },
];
