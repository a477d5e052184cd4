import { clickControl } from '../support/clickControl';
import { TWO_WEEK_SETUP, type Flow } from './driver';

export const REVIEW_FLOWS: Flow[] = [
  {
    name: 'suggestions',
    isMain: true,
    setup: TWO_WEEK_SETUP,
    async runSteps({ page, pressControls, waitForText, damageFiles, takeScreenshot }) {
      await pressControls('Library', /, review$/);
      await waitForText('that you tagged');
      await clickControl(page.getByRole('checkbox', { checked: true }).nth(1));
      await pressControls(/^Play \w+, /);
      await takeScreenshot('suggestions');
      await damageFiles('corrupt', 'recordings');
      await pressControls(/^Play \w+, /, 'Clear');
      await takeScreenshot('suggestions-none-selected-one-unplayable');
      await pressControls('Select all', /^Tag \d+ as /);
      await takeScreenshot('suggestions-confirmed');
    },
  },
  {
    name: 'similar',
    isMain: true,
    setup: TWO_WEEK_SETUP,
    async runSteps({ pressControls, takeScreenshot }) {
      await pressControls('Library', /^Sound, .*Sounds like/, 'Similar');
      await takeScreenshot('similar');
      await pressControls('Select: Very alike');
      await takeScreenshot('similar-selection');
    },
  },
  {
    name: 'similar-loading',
    setup: { state: { edition: 'full' }, sampleLibrary: 'large' },
    async runSteps({ page, pressControls, takeScreenshot }) {
      await pressControls('Library', /^Video, /);
      // On a slow CPU the comparison yields with a 0 ms timer. Delaying those keeps it unfinished.
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setCPUThrottlingRate', { rate: 4 });
      await page.evaluate(() => {
        const startTimer = window.setTimeout;
        Reflect.set(window, 'setTimeout', (callback: () => void, delayMs: number) =>
          startTimer(callback, delayMs || 60_000),
        );
      });
      await pressControls('Similar');
      await takeScreenshot('similar-loading', 'Comparing sounds');
    },
  },
  {
    name: 'library-saving',
    setup: { settings: { mode: 'audio' } },
    async runSteps({ pressControls, setState, takeScreenshot }) {
      await pressControls('Library');
      await takeScreenshot('library-empty-sound-mode');
      await pressControls('Open recorder', 'Record', 'Library');
      await takeScreenshot('library-recording', 'Recording…');
      await pressControls(/back to Capture$/);
      await setState({ storageFault: 'stalledFiles' });
      await pressControls('Stop', 'Library');
      await takeScreenshot('library-saving', 'Saving…');
      await setState({ storageFault: 'none' });
      await pressControls(/^Sound, /, 'Similar');
      await takeScreenshot('similar-no-fingerprint');
    },
  },
  {
    name: 'first-sound',
    setup: { settings: { mode: 'audio' } },
    async runSteps({ page, pressControls, fillField, waitForText, makeSound, takeScreenshot }) {
      await pressControls('Arm');
      await waitForText(/^Armed · 0:(?!00)/);
      await makeSound(70);
      await waitForText(/^Recording 00:(?!0[01])/);
      await pressControls('Disarm', 'Library', 'Select', 'Select all', 'Save to Photos');
      await takeScreenshot('library-save-audio-dialog', 'Photos takes only videos and photos');
      await pressControls('OK', 'Cancel', /^Sound, /, 'Similar');
      await takeScreenshot('similar-nothing-to-compare', 'Nothing to compare');
      await pressControls('Back to the recording', 'Back', 'Unwatched');
      await takeScreenshot('library-all-watched', 'All caught up');
      await pressControls('All', 'Select', 'Select all', 'Tag');
      await fillField('Name', 'Drums');
      await takeScreenshot('library-first-tag-sheet');
      await page.keyboard.press('Escape');
      await takeScreenshot('sheet-discard-dialog', 'Discard your changes?');
      await pressControls('Keep editing', 'Save tag');
      await waitForText('Tag 1 recording');
      await pressControls('Cancel');
      await page.getByRole('dialog').waitFor({ state: 'detached' });
      await pressControls('Cancel', 'Drums');
      await takeScreenshot('library-unused-tag', 'Nothing has this tag');
    },
  },
  {
    name: 'space-used',
    isMain: true,
    setup: TWO_WEEK_SETUP,
    async runSteps({ page, pressControls, waitForText, takeScreenshot }) {
      await pressControls('Settings', /^Space used/);
      await takeScreenshot('space-used');
      await pressControls(/^Review /);
      await takeScreenshot('space-cleanup');
      await pressControls(/^Delete /);
      await takeScreenshot('space-cleanup-dialog');
      await pressControls('Delete');
      await waitForText('Nothing to review');
      await page.getByText('Deleting').waitFor({ state: 'hidden' });
      await takeScreenshot('space-nothing-to-review');
    },
  },
];
