import { clickControl } from '../support/clickControl';
import { TWO_WEEK_SETUP, type Flow } from './driver';

export const REVIEW_FLOWS: Flow[] = [
  {
    name: 'suggestions',
    isMain: true,
    setup: TWO_WEEK_SETUP,
    async runSteps({ page, pressControl, waitForText, takeScreenshot }) {
      await pressControl('Library');
      await pressControl(/, review$/);
      await waitForText('that you tagged');
      await clickControl(page.getByRole('checkbox', { checked: true }).nth(1));
      await pressControl(/^Play \w+, /);
      await takeScreenshot('suggestions');
      await pressControl('Clear');
      await takeScreenshot('suggestions-none-selected');
      await pressControl('Select all');
      await pressControl(/^Tag \d+ as /);
      await takeScreenshot('suggestions-confirmed');
    },
  },
  {
    name: 'similar',
    isMain: true,
    setup: TWO_WEEK_SETUP,
    async runSteps({ pressControl, takeScreenshot }) {
      for (const name of ['Library', /^Sound, .*Sounds like/, 'Similar']) await pressControl(name);
      await takeScreenshot('similar');
      await pressControl('Select: Very alike');
      await takeScreenshot('similar-selection');
    },
  },
  {
    name: 'library-saving',
    setup: { settings: { mode: 'audio' } },
    async runSteps({ pressControl, waitForText, setState, takeScreenshot }) {
      await pressControl('Library');
      await takeScreenshot('library-empty-sound-mode');
      for (const name of ['Open recorder', 'Record', 'Library']) await pressControl(name);
      await waitForText('Recording…');
      await takeScreenshot('library-recording');
      await pressControl(/back to Capture$/);
      await setState({ storageFault: 'stalledFiles' });
      await pressControl('Stop');
      await pressControl('Library');
      await waitForText('Saving…');
      await takeScreenshot('library-saving');
      await setState({ storageFault: 'none' });
      await pressControl(/^Sound, /);
      await pressControl('Similar');
      await takeScreenshot('similar-no-fingerprint');
    },
  },
  {
    name: 'first-sound',
    setup: { settings: { mode: 'audio' } },
    async runSteps({ pressControl, waitForText, makeSound, takeScreenshot }) {
      await pressControl('Arm');
      await waitForText(/^Armed · 0:(?!00)/);
      await makeSound(70);
      await waitForText(/^Recording 00:(?!0[01])/);
      for (const name of ['Disarm', 'Library', 'Select', 'Select all', 'Save to Photos']) await pressControl(name);
      await waitForText('Photos takes only videos and photos');
      await takeScreenshot('library-save-audio-dialog');
      for (const name of ['OK', 'Cancel', /^Sound, /, 'Similar']) await pressControl(name);
      await waitForText('Nothing to compare');
      await takeScreenshot('similar-nothing-to-compare');
    },
  },
  {
    name: 'space-used',
    isMain: true,
    setup: TWO_WEEK_SETUP,
    async runSteps({ page, pressControl, waitForText, takeScreenshot }) {
      await pressControl('Settings');
      await pressControl(/^Space used/);
      await takeScreenshot('space-used');
      await pressControl(/^Review /);
      await takeScreenshot('space-cleanup');
      await pressControl(/^Delete /);
      await takeScreenshot('space-cleanup-dialog');
      await pressControl('Delete');
      await waitForText('Nothing to review');
      await page.getByText('Deleting').waitFor({ state: 'hidden' });
      await takeScreenshot('space-nothing-to-review');
    },
  },
];
