import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome.exe'];
const INSTALL_PATHS = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
  '/opt/google/chrome/chrome',
  '/snap/bin/chromium',
];

function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (!existsSync(configuredPath)) throw new Error(`CHROMIUM_PATH is set to ${configuredPath}, which does not exist`);
    return configuredPath;
  }
  const searchPaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory: string) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath = [...searchPaths, ...INSTALL_PATHS].find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Install Chromium or Google Chrome, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

/** With a `microphoneWavPath`, the computer's microphone plays that file once, from the moment it is opened. */
export function createLaunchOptions(microphoneWavPath?: string): LaunchOptions {
  const args = ['--disable-gpu', '--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'];
  if (microphoneWavPath) args.push(`--use-file-for-fake-audio-capture=${microphoneWavPath}%noloop`);
  return { executablePath: findChromium(), args };
}
