import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium, type Browser } from '@playwright/test';
import { createLaunchOptions } from './chromium';
import { buildPreview, servePreview } from './previewServer';

/** Builds and serves the preview and starts Chromium, for the duration of `task`. */
export async function runInPreview<T>(task: (browser: Browser, baseURL: string) => Promise<T>): Promise<T> {
  const buildDirectory = mkdtempSync(path.join(tmpdir(), 'sound-trigger-preview-'));
  buildPreview(buildDirectory);
  const browser = await chromium.launch(createLaunchOptions());
  const server = await servePreview(buildDirectory);
  try {
    return await task(browser, server.url);
  } finally {
    await browser.close();
    await server.close();
    rmSync(buildDirectory, { recursive: true });
  }
}
