import type { PreviewState } from '../../dev/previewState';
import { reloadApp } from '../support/openApp';
import { TWO_WEEK_SETUP, type Flow } from './driver';

/** Its amplitude rounds to 0 in a 32-bit sample. */
const DIGITAL_SILENCE_LEVEL = -2000;
const NO_SIGNAL_TIMEOUT_MS = 30_000;

function denyPermission(name: 'camera' | 'microphone'): Partial<PreviewState> {
  return {
    permissions: {
      camera: 'granted',
      microphone: 'granted',
      location: 'denied',
      photos: 'denied',
      notifications: 'denied',
      [name]: 'denied',
    },
  };
}

export const CAPTURE_FLOWS: Flow[] = [
  {
    name: 'intro',
    isMain: true,
    setup: { settings: { introSeen: false } },
    async runSteps({ pressControl, waitForText, takeScreenshot }) {
      await waitForText('Continue');
      await takeScreenshot('intro-1');
      await pressControl('Continue');
      await takeScreenshot('intro-2');
      await pressControl('Continue');
      await takeScreenshot('intro-3');
    },
  },
  {
    name: 'capture',
    isMain: true,
    setup: { state: { edition: 'full' }, sampleLibrary: 'lite' },
    async runSteps({ pressControl, waitForText, makeSound, setState, takeScreenshot }) {
      await waitForText(/\d dB/);
      await takeScreenshot('capture-idle');
      await pressControl('Arm');
      await waitForText(/^Armed/);
      await pressControl('Zoom in');
      await takeScreenshot('capture-armed');
      await makeSound(78);
      await waitForText(/Recording 00:0[3-9]/);
      await makeSound(68);
      await waitForText(/Recording 00:(0[5-9]|1)/);
      await takeScreenshot('capture-recording');
      await pressControl('Stop');
      await waitForText('Re-arming');
      await takeScreenshot('capture-cooldown');
      await pressControl('Library');
      await takeScreenshot('capture-leave-dialog');
      await pressControl('Keep listening');
      await pressControl('Dim the screen');
      await makeSound(50);
      await takeScreenshot('capture-dimmed');
      await setState({ isInCall: true });
      await setState({ isInCall: false });
      await waitForText('Arm again');
      await takeScreenshot('capture-stopped-by-call');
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
    async runSteps({ pressControl, waitForText, takeScreenshot }) {
      await waitForText('Idle');
      await takeScreenshot('capture-photo-mode');
      await pressControl('Take photo');
      await takeScreenshot('capture-countdown');
      await waitForText('Idle');
      await pressControl('Arm');
      await takeScreenshot('capture-start-delay');
    },
  },
  {
    name: 'morning',
    setup: TWO_WEEK_SETUP,
    async runSteps({ page, waitForText, takeScreenshot }) {
      await page.evaluate(async (key) => {
        const { keyValueStore } = window.preview;
        const session = JSON.parse((await keyValueStore.getValue(key))!) as object;
        await keyValueStore.writeBatch([{ key, value: JSON.stringify({ ...session, isStopAcknowledged: false }) }]);
      }, 'session:night-0');
      await reloadApp(page);
      await waitForText('See the report');
      await takeScreenshot('capture-morning');
    },
  },
  {
    name: 'lite-limit',
    setup: { sampleLibrary: 'lite', settings: { lengthSec: 5 } },
    async runSteps({ pressControl, waitForText, makeSound, takeScreenshot }) {
      await waitForText('4/5 videos');
      await takeScreenshot('capture-lite');
      await pressControl('Arm');
      await waitForText(/^Armed · 0:(?!00)/);
      await makeSound(80);
      await waitForText('Storage limit reached');
      await takeScreenshot('capture-stopped-by-lite-limit');
      await pressControl('Record');
      await takeScreenshot('capture-lite-limit-dialog');
    },
  },
  {
    name: 'warnings',
    setup: {
      state: { edition: 'full', freeSpaceBytes: 150e6, batteryStatus: { levelPercent: 18, isPluggedIn: false } },
    },
    async runSteps({ pressControl, setState, takeScreenshot }) {
      await pressControl('Arm');
      await takeScreenshot('capture-low-space-dialog');
      await pressControl('Arm anyway');
      await takeScreenshot('capture-low-battery-dialog');
      await pressControl('Cancel');
      await setState({ batteryStatus: { levelPercent: 4, isPluggedIn: false } });
      await pressControl('Arm');
      await takeScreenshot('capture-empty-battery-dialog');
      await pressControl('OK');
      await setState({ freeSpaceBytes: 50e6 });
      await pressControl('Arm');
      await takeScreenshot('capture-no-space-dialog');
    },
  },
  {
    name: 'save-failure',
    setup: {},
    async runSteps({ page, pressControl, waitForText, setState, takeScreenshot }) {
      await pressControl('Record');
      await waitForText('Recording 00:02');
      await setState({ storageFault: 'stalledFiles' });
      await pressControl('Stop');
      await takeScreenshot('capture-saving');
      await setState({ storageFault: 'failingWrites' });
      await waitForText('Recording could not be saved');
      await takeScreenshot('capture-save-failed');
      await pressControl('Library');
      await waitForText('Not saved yet');
      await takeScreenshot('library-save-failed');
      await setState({ storageFault: 'none' });
      await reloadApp(page);
      await waitForText('recovered');
      await takeScreenshot('capture-recovered');
      await setState({ storageFault: 'unreadableIndex' });
      await reloadApp(page);
      await waitForText('Try again');
      await takeScreenshot('error-unreadable-index');
      await setState({ storageFault: 'none' });
      await page.evaluate(() => window.preview.keyValueStore.writeBatch([{ key: 'formatVersion', value: '99' }]));
      await reloadApp(page);
      await waitForText('Try again');
      await takeScreenshot('error-newer-format');
    },
  },
  {
    name: 'camera-denied',
    isMain: true,
    setup: { state: denyPermission('camera') },
    async runSteps({ waitForText, takeScreenshot }) {
      await waitForText('Open Settings');
      await takeScreenshot('capture-camera-denied');
    },
  },
  {
    name: 'microphone-denied',
    setup: { state: denyPermission('microphone') },
    async runSteps({ pressControl, waitForText, takeScreenshot }) {
      await waitForText('Open Settings');
      await takeScreenshot('capture-microphone-denied');
      await pressControl('Settings');
      await pressControl(/^Trigger level/);
      await takeScreenshot('calibrate-microphone-denied');
    },
  },
  {
    name: 'device-failures',
    setup: { state: { isCameraUnavailable: true, isMicrophoneStalled: true } },
    async runSteps({ pressControl, waitForText, takeScreenshot }) {
      await waitForText('The camera is not responding');
      await takeScreenshot('capture-camera-failed');
      await pressControl('Use Sound mode');
      await waitForText('The microphone is not responding');
      await takeScreenshot('capture-microphone-failed');
    },
  },
  {
    name: 'conditions',
    isMain: true,
    setup: { state: { edition: 'full', isCameraUnavailable: true }, settings: { dimScreen: false } },
    async runSteps({ pressControl, waitForText, setState, takeScreenshot }) {
      await pressControl('Arm');
      await waitForText('Armed · sound only');
      await takeScreenshot('capture-sound-only');
      await setState({ isCameraUnavailable: false });
      await waitForText(/^Armed · 0:/);
      await setState({ isAlarmRinging: true });
      await waitForText(/^Paused/);
      await takeScreenshot('capture-paused');
      await pressControl('Dim the screen');
      await takeScreenshot('capture-paused-dimmed');
      await pressControl('Wake the screen');
      await setState({ isAlarmRinging: false, freeSpaceBytes: 50e6 });
      await waitForText('Measuring only');
      await takeScreenshot('capture-measuring-only');
    },
  },
  {
    name: 'no-signal',
    setup: { state: { backgroundLevel: DIGITAL_SILENCE_LEVEL }, settings: { mode: 'audio' } },
    async runSteps({ page, pressControl, waitForText, takeScreenshot }) {
      await pressControl('Arm');
      await page.waitForTimeout(NO_SIGNAL_TIMEOUT_MS);
      await waitForText('No signal');
      await takeScreenshot('capture-no-signal');
    },
  },
];
