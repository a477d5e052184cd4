import type { PreviewState } from '../../dev/previewState';
import { reloadApp } from '../support/openApp';
import { FORTNIGHT_SETUP, type Flow } from './driver';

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
      await waitForText(/Level [1-9]/);
      await takeScreenshot('capture-idle');
      await pressControl('Arm');
      await waitForText('Armed · 0:02');
      await takeScreenshot('capture-armed');
      await makeSound(78);
      await waitForText('Recording 00:03');
      await makeSound(68);
      await waitForText('Recording 00:05');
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
        triggerMode: 'adaptive',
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
    setup: FORTNIGHT_SETUP,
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
      await waitForText('Armed · 0:01');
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
    async runSteps({ pressControl, waitForText, setState, takeScreenshot }) {
      await waitForText('The camera is not responding');
      await takeScreenshot('capture-camera-failed');
      await setState({ isCameraUnavailable: false });
      await pressControl('Try again');
      await waitForText('The microphone is not responding');
      await takeScreenshot('capture-microphone-failed');
    },
  },
  {
    name: 'calibrate',
    isMain: true,
    setup: {},
    async runSteps({ page, pressControl, waitForText, makeSound, setState, takeScreenshot }) {
      async function fillChart(): Promise<void> {
        await page.waitForTimeout(3500);
        await makeSound(81);
        await page.waitForTimeout(1200);
      }
      await pressControl(/^Calibrate/);
      await fillChart();
      await takeScreenshot('calibrate-fixed');
      await pressControl('Automatic');
      await fillChart();
      await takeScreenshot('calibrate-automatic');
      await setState({ backgroundLevel: -10 });
      await pressControl('Fixed level');
      await waitForText('Automatic works better');
      await takeScreenshot('calibrate-recommendation');
    },
  },
];
