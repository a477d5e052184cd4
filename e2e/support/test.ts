import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { createLaunchOptions } from './chromium';
import { writeMicrophoneWav } from './microphoneWav';

/** Playwright's `test`, in which a console error fails the test and the computer's microphone plays `TONE`. */
export const test = baseTest.extend({
  launchOptions: [
    async ({ launchOptions }, provideFixture, { project, workerIndex }) => {
      const wavPath = path.join(project.outputDir, `microphone-${workerIndex}.wav`);
      mkdirSync(project.outputDir, { recursive: true });
      writeMicrophoneWav(wavPath);
      await provideFixture({ ...launchOptions, ...createLaunchOptions(wavPath) });
    },
    { scope: 'worker' },
  ],
  async page({ page }, provideFixture) {
    const errors: string[] = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await provideFixture(page);
    expect(errors, 'console errors').toEqual([]);
  },
});

export { expect };
