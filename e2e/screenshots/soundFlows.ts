import type { Sound } from '../../dev/standIns/generatedSound';
import { LITE_MAX_AUDIO_COUNT } from '../../src/core/edition';
import { MINUTE_MS } from '../../src/core/time/units';
import { reloadApp } from '../support/openApp';
import { createPermissions, type Driver, type Flow } from './driver';

/** Consecutive periods of one night. A sound lasts `durationMs` in each minute of its period. */
const NIGHT_PERIODS: { minuteCount: number; sound?: Sound }[] = [
  { minuteCount: 20 },
  { minuteCount: 15, sound: { name: 'bass', level: 56, durationMs: 25_000 } },
  { minuteCount: 30, sound: { name: 'bass', level: 56, durationMs: 45_000 } },
  { minuteCount: 15, sound: { name: 'bass', level: 56, durationMs: 35_000 } },
  { minuteCount: 50 },
  { minuteCount: 25, sound: { name: 'knock', level: 62, durationMs: 15_000 } },
  { minuteCount: 30 },
];

async function fastForwardNight({ page }: Driver): Promise<void> {
  for (const { minuteCount, sound } of NIGHT_PERIODS) {
    for (let minuteIndex = 0; minuteIndex < minuteCount; minuteIndex++) {
      if (sound) await page.evaluate((nextSound) => window.preview.makeSound(nextSound), sound);
      await page.evaluate((durationMs) => window.preview.fastForward(durationMs), MINUTE_MS);
    }
  }
}

export const SOUND_FLOWS: Flow[] = [
  {
    name: 'sound',
    isMain: true,
    setup: {
      state: {
        edition: 'full',
        permissions: createPermissions({ notifications: 'requestable' }),
      },
    },
    async runSteps({ page, pressControls, waitForText, makeSound, setState, takeScreenshot }) {
      await pressControls('Set up for…');
      await takeScreenshot('purpose-sheet');
      await pressControls('Noisy neighbours');
      if (await page.getByLabel('Use these settings').isVisible()) await pressControls('Use these settings');
      await takeScreenshot('sound-idle');
      await makeSound(62);
      await takeScreenshot('sound-would-record', 'That would record');
      await pressControls('Arm');
      await takeScreenshot('sound-notifications-dialog');
      await pressControls('Continue');
      await waitForText(/^Armed · 0:(?!00)/);
      await makeSound(70);
      await takeScreenshot('sound-recording');
      await pressControls('Stop');
      await takeScreenshot('sound-armed', /^Armed/);
      await setState({ isAlarmRinging: true });
      await takeScreenshot('sound-paused');
      await setState({ isAlarmRinging: false });
      await waitForText(/^Armed/);
      await page.evaluate(() => window.preview.sendNotificationAction('pause'));
      await takeScreenshot('sound-paused-by-user', 'Resume');
    },
  },
  {
    name: 'listening-bar',
    isMain: true,
    setup: { sampleLibrary: 'lite', settings: { mode: 'audio' } },
    async runSteps({ pressControls, takeScreenshot }) {
      await pressControls('Arm', 'Settings');
      await takeScreenshot('listening-bar-settings');
      await pressControls(/^Trigger level/);
      await takeScreenshot('listening-bar-calibrate');
      await pressControls(/back to Capture$/, 'Library');
      await takeScreenshot('listening-bar-library');
      await pressControls(/^Video, /, 'Play');
      await takeScreenshot('listening-bar-detail', 'A recording is playing');
    },
  },
  {
    name: 'sound-limit',
    setup: { settings: { mode: 'audio', startDelayMinutes: 20 } },
    async runSteps({ pressControls, makeSound, takeScreenshot }) {
      await pressControls('Arm');
      await takeScreenshot('sound-start-delay');
      await pressControls('Disarm');
      for (let count = 0; count < LITE_MAX_AUDIO_COUNT; count++) {
        await pressControls('Record', 'Stop');
      }
      await pressControls('Record');
      await takeScreenshot('sound-limit-dialog');
      await pressControls('Not now');
      await makeSound(62);
      await takeScreenshot('sound-idle-at-limit', 'That would count');
      await pressControls(/^Set up for/, 'Noisy neighbours', 'Use these settings', 'Arm');
      await takeScreenshot('sound-measuring-only', 'Measuring only');
    },
  },
  {
    name: 'sound-night',
    setup: {
      state: { edition: 'full' },
      settings: { mode: 'audio', lengthMode: 'untilQuiet', hasStopTime: true, stopMinuteOfDay: 6 * 60 },
    },
    async runSteps(driver) {
      const { page, pressControls, waitForText, setState, takeScreenshot } = driver;
      await page.clock.setSystemTime('2027-01-07T23:00:00Z');
      await reloadApp(page);
      await pressControls('Arm');
      await waitForText(/^Armed/);
      await setState({ isInBackground: true });
      await fastForwardNight(driver);
      await setState({ isInBackground: false });
      await page.getByText('saving').waitFor({ state: 'hidden', timeout: 5 * MINUTE_MS });
      await takeScreenshot('sound-tonight', 'of noise');
      await pressControls('Dim the screen');
      await takeScreenshot('sound-dimmed');
      await pressControls('Wake the screen', /^Tonight/);
      await takeScreenshot('session-running-night');
      await pressControls(/back to Capture$/, 'Disarm');
      await takeScreenshot('sound-morning', 'See the report');
    },
  },
  {
    name: 'stop-before-start',
    setup: {
      settings: { mode: 'audio', countdownSec: 5, startDelayMinutes: 30, hasStopTime: true, stopMinuteOfDay: 0 },
    },
    async runSteps({ page, pressControls, takeScreenshot }) {
      await page.clock.setSystemTime('2027-01-07T23:45:00Z');
      await reloadApp(page);
      await pressControls('Arm');
      await takeScreenshot('sound-stop-before-start-dialog', 'It would stop');
      await pressControls('Not now', 'Record');
      await takeScreenshot('sound-countdown');
    },
  },
];
