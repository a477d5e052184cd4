import { availableParallelism } from 'node:os';
import path from 'node:path';
import type { Browser } from '@playwright/test';
import { Semaphore } from 'async-mutex';
import { openApp, PHONE_CONTEXT_OPTIONS } from '../support/openApp';
import { runInPreview } from '../support/runInPreview';
import { BACKUP_FLOWS } from './backupFlows';
import { CALIBRATE_FLOWS } from './calibrateFlows';
import { CAPTURE_FLOWS } from './captureFlows';
import { DETAIL_FLOWS } from './detailFlows';
import { DIARY_FLOWS } from './diaryFlows';
import { createDriver, type Flow } from './driver';
import { LIBRARY_FLOWS } from './libraryFlows';
import { NOTICE_FLOWS } from './noticeFlows';
import { REVIEW_FLOWS } from './reviewFlows';
import { SESSION_FLOWS } from './sessionFlows';
import { SETTINGS_FLOWS } from './settingsFlows';
import { SOUND_FLOWS } from './soundFlows';

const FLOWS = [
  ...CAPTURE_FLOWS,
  ...NOTICE_FLOWS,
  ...SOUND_FLOWS,
  ...CALIBRATE_FLOWS,
  ...LIBRARY_FLOWS,
  ...DETAIL_FLOWS,
  ...SESSION_FLOWS,
  ...DIARY_FLOWS,
  ...REVIEW_FLOWS,
  ...SETTINGS_FLOWS,
  ...BACKUP_FLOWS,
];

const DEVICES = [
  { name: 'phone', viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 }, attitude: 'portrait' },
  {
    name: 'landscape',
    viewport: { width: 844, height: 390 },
    insets: { left: 47, right: 47, bottom: 21 },
    attitude: 'landscapeLeft',
  },
  { name: 'small', viewport: { width: 320, height: 568 }, insets: { top: 20 }, attitude: 'portrait' },
] as const;

/** A flow mostly waits, but one that records video needs a core in real time. */
const MAX_PAGE_COUNT = Math.ceil(availableParallelism() / 2);

interface Target {
  browser: Browser;
  baseURL: string;
  outputDirectory: string;
}

async function runFlow(
  { browser, baseURL, outputDirectory }: Target,
  flow: Flow,
  device: (typeof DEVICES)[number],
): Promise<void> {
  const page = await browser.newPage({
    ...PHONE_CONTEXT_OPTIONS,
    baseURL,
    viewport: device.viewport,
    deviceScaleFactor: 2,
  });
  page.on('pageerror', (error) => console.error(error));
  try {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
    await openApp(page, { ...flow.setup, state: { attitude: device.attitude, ...flow.setup.state } });
    await flow.runSteps(createDriver(page, outputDirectory, device.name));
    console.log(`${flow.name} (${device.name})`);
  } catch (error) {
    console.error(`${flow.name} (${device.name}) failed:`, error);
    process.exitCode = 1;
    await page.screenshot({ path: path.join(outputDirectory, `failed-${flow.name}.${device.name}.png`) });
  } finally {
    await page.close();
  }
}

function writeScreenshots(outputDirectory: string, flows: readonly Flow[]): Promise<void> {
  return runInPreview(async (browser, baseURL) => {
    const semaphore = new Semaphore(MAX_PAGE_COUNT);
    await Promise.all(
      flows.flatMap((flow) =>
        (flow.isMain ? DEVICES : DEVICES.slice(0, 1)).map((device) =>
          semaphore.runExclusive(() => runFlow({ browser, baseURL, outputDirectory }, flow, device)),
        ),
      ),
    );
  });
}

const [outputDirectory, ...flowNames] = process.argv.slice(2);
const selectedFlows = FLOWS.filter(({ name }) => flowNames.length === 0 || flowNames.includes(name));
if (outputDirectory === undefined || selectedFlows.length < flowNames.length) {
  console.error(
    `Usage: npm run screenshots -- <outputDirectory> [flow...]\nFlows: ${FLOWS.map(({ name }) => name).join(', ')}`,
  );
  process.exitCode = 2;
} else {
  void writeScreenshots(outputDirectory, selectedFlows);
}
