import { LITE_MAX_AUDIO_COUNT } from '../../src/core/edition';
import type { Flow } from './driver';

export const SOUND_FLOWS: Flow[] = [
  {
    name: 'sound',
    isMain: true,
    setup: {
      state: {
        edition: 'full',
        permissions: {
          camera: 'granted',
          microphone: 'granted',
          location: 'granted',
          photos: 'granted',
          notifications: 'requestable',
        },
      },
    },
    async runSteps({ page, pressControl, waitForText, makeSound, setState, takeScreenshot }) {
      await pressControl('Set up for…');
      await takeScreenshot('purpose-sheet');
      await pressControl('Noisy neighbours');
      if (await page.getByLabel('Use these settings').isVisible()) await pressControl('Use these settings');
      await takeScreenshot('sound-idle');
      await makeSound(62);
      await waitForText('That would record');
      await takeScreenshot('sound-would-record');
      await pressControl('Arm');
      await takeScreenshot('sound-notifications-dialog');
      await pressControl('Continue');
      await waitForText(/^Armed · 0:(?!00)/);
      await makeSound(70);
      await takeScreenshot('sound-recording');
      await pressControl('Stop');
      await waitForText(/^Armed/);
      await takeScreenshot('sound-armed');
      await setState({ isAlarmRinging: true });
      await takeScreenshot('sound-paused');
    },
  },
  {
    name: 'listening-bar',
    isMain: true,
    setup: { sampleLibrary: 'lite', settings: { mode: 'audio' } },
    async runSteps({ pressControl, waitForText, takeScreenshot }) {
      await pressControl('Arm');
      await pressControl('Settings');
      await takeScreenshot('listening-bar-settings');
      await pressControl(/^Trigger level/);
      await takeScreenshot('listening-bar-calibrate');
      await pressControl(/back to Capture$/);
      await pressControl('Library');
      await takeScreenshot('listening-bar-library');
      await pressControl(/^Video, /);
      await pressControl('Play');
      await waitForText('A recording is playing');
      await takeScreenshot('listening-bar-detail');
    },
  },
  {
    name: 'sound-limit',
    setup: { settings: { mode: 'audio', startDelayMinutes: 20 } },
    async runSteps({ pressControl, waitForText, takeScreenshot }) {
      await pressControl('Arm');
      await takeScreenshot('sound-start-delay');
      await pressControl('Disarm');
      for (let count = 0; count < LITE_MAX_AUDIO_COUNT; count++) {
        await pressControl('Record');
        await pressControl('Stop');
      }
      await pressControl('Record');
      await takeScreenshot('sound-limit-dialog');
      await pressControl('Not now');
      for (const name of [/^Set up for/, 'Noisy neighbours', 'Use these settings', 'Arm']) await pressControl(name);
      await waitForText('Measuring only');
      await takeScreenshot('sound-measuring-only');
    },
  },
];
