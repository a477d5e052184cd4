import type { StopReason } from '../../src/core/sessions/session';
import { reloadApp } from '../support/openApp';
import { createPermissions, type Driver, type Flow } from './driver';

/** Other flows reach `call` and `liteLimit` by their cause. */
const STOP_REASONS: StopReason[] = [
  'user',
  'stopTime',
  'completed',
  'background',
  'battery',
  'saveFailed',
  'appError',
  'processKilled',
];

/** Restarts the app with the latest sample session ended by `stopReason`, and not yet acknowledged. */
async function restartAfterStop({ page }: Driver, stopReason: StopReason): Promise<void> {
  await page.evaluate(
    async (changes) => {
      const key = 'session:night-0';
      const { keyValueStore } = window.preview;
      const session = JSON.parse((await keyValueStore.getValue(key))!) as object;
      await keyValueStore.writeBatch([{ key, value: JSON.stringify({ ...session, ...changes }) }]);
    },
    { stopReason, isStopAcknowledged: false },
  );
  await reloadApp(page);
}

async function startManualRecording({ pressControls, waitForText }: Driver): Promise<void> {
  await pressControls('Record');
  await waitForText(/^Recording 00:(?!0[01])/);
}

export const NOTICE_FLOWS: Flow[] = [
  {
    name: 'session-ends',
    setup: { sampleLibrary: 'lite', settings: { mode: 'audio' } },
    async runSteps(driver) {
      for (const stopReason of STOP_REASONS) {
        await restartAfterStop(driver, stopReason);
        await driver.takeScreenshot(`session-end-${stopReason}`, /^(Report|See the report)$/);
      }
    },
  },
  {
    name: 'launch-notices',
    isMain: true,
    setup: { sampleLibrary: 'lite' },
    async runSteps(driver) {
      const { page, damageFiles, takeScreenshot } = driver;
      await damageFiles('delete', 'recordings', '-0.mp4');
      await reloadApp(page);
      await takeScreenshot('notice-file-missing', 'left the Library');
      await page.evaluate(() => window.preview.keyValueStore.writeBatch([{ key: 'tag:music', value: '{' }]));
      await restartAfterStop(driver, 'processKilled');
      await takeScreenshot('notice-row-damaged-after-kill', 'details were damaged');
    },
  },
  {
    name: 'recording-notices',
    setup: { state: { edition: 'full' } },
    async runSteps(driver) {
      const { pressControls, waitForText, setState, takeScreenshot } = driver;
      await startManualRecording(driver);
      await setState({ isInBackground: true });
      await waitForText('Idle');
      await setState({ isInBackground: false });
      await takeScreenshot('notice-recording-stopped', 'Recording stopped');
      await startManualRecording(driver);
      await setState({ isCameraUnavailable: true });
      await takeScreenshot('notice-cut-short', 'ended early');
      await pressControls('Stop', 'Sound');
      await startManualRecording(driver);
      await setState({ isAlarmRinging: true });
      await takeScreenshot('notice-interrupted', 'The recording was interrupted');
    },
  },
  {
    name: 'saved-as-sound',
    setup: {},
    async runSteps(driver) {
      const { page, pressControls, takeScreenshot } = driver;
      await startManualRecording(driver);
      // `recordVideo` then rejects.
      await page.evaluate(() => void Object.assign(VideoEncoder.prototype, { flush: undefined }));
      await pressControls('Stop');
      await takeScreenshot('notice-saved-as-sound', 'saved as sound only');
    },
  },
  {
    name: 'capture-lost',
    setup: { state: { permissions: createPermissions({ microphone: 'denied' }) } },
    async runSteps(driver) {
      await startManualRecording(driver);
      await reloadApp(driver.page);
      await driver.takeScreenshot('notice-capture-lost', 'could not be saved');
    },
  },
  {
    name: 'save-failure',
    setup: {},
    async runSteps({ page, pressControls, waitForText, setState, takeScreenshot }) {
      await pressControls('Record');
      await waitForText('Recording 00:02');
      await setState({ storageFault: 'stalledFiles' });
      await pressControls('Stop');
      await takeScreenshot('capture-saving');
      await setState({ storageFault: 'failingWrites' });
      await takeScreenshot('capture-save-failed', 'Recording could not be saved');
      await pressControls('Library');
      await takeScreenshot('library-save-failed', 'Not saved yet');
      await setState({ storageFault: 'none' });
      await reloadApp(page);
      await takeScreenshot('capture-recovered', 'recovered');
      await setState({ storageFault: 'unreadableIndex' });
      await reloadApp(page);
      await takeScreenshot('error-unreadable-index', 'Try again');
      await setState({ storageFault: 'none' });
      await page.evaluate(() => window.preview.keyValueStore.writeBatch([{ key: 'formatVersion', value: '99' }]));
      await reloadApp(page);
      await takeScreenshot('error-newer-format', 'Try again');
    },
  },
];
