import { defineConfig } from '@playwright/test';
import { createLaunchOptions } from './e2e/support/chromium';
import { PHONE_CONTEXT_OPTIONS } from './e2e/support/openApp';
import { CONTACT_SERVER_PORT, CONTACT_SERVER_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/testServers';

// The directories carry the port, so that runs with different values of E2E_PORT can overlap.
export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: `test-results/${PREVIEW_PORT}`,
  // Each test encodes video in real time.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: PREVIEW_URL,
    launchOptions: createLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      command: `tsx e2e/support/startPreviewServer.ts dist/preview-${PREVIEW_PORT} ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
      timeout: 600_000,
    },
    { command: 'tsx dev/server.ts', url: `${CONTACT_SERVER_URL}/health`, env: { PORT: String(CONTACT_SERVER_PORT) } },
  ],
});
