import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { on, once } from 'node:events';
import { createInterface, type Interface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { startSmtpServer } from '../test/fakes/smtpServer';

const ENVIRONMENT = {
  HOST: '127.0.0.1',
  PORT: '0',
  CONTACT_FROM: 'app@example.com',
  CONTACT_TO: 'developer@example.com',
};

let serverProcess: ChildProcessWithoutNullStreams;
let smtpServer: Awaited<ReturnType<typeof startSmtpServer>> | undefined;

function spawnServer(environment: Record<string, string>) {
  serverProcess = spawn(process.execPath, ['--import', 'tsx', `${__dirname}/main.ts`], {
    env: { NODE_ENV: 'production', ...environment },
  });
  return { log: createInterface(serverProcess.stdout), exitCode: once(serverProcess, 'exit').then(([code]) => code) };
}

async function waitForLogLine(log: Interface, pattern: RegExp) {
  for await (const [line] of on(log, 'line')) {
    const match = pattern.exec(line);
    if (match) return match[0];
  }
}

afterEach(async () => {
  serverProcess.kill('SIGKILL');
  await smtpServer?.close();
});

test('refuses to start without a required variable', async () => {
  const { exitCode } = spawnServer(ENVIRONMENT);

  expect(await text(serverProcess.stderr)).toContain('The contact server cannot start: SMTP_URL is not set\n');
  expect(await exitCode).toBe(1);
});

test('answers the request in progress before it exits on SIGTERM', async () => {
  smtpServer = await startSmtpServer(() => {
    serverProcess.kill('SIGTERM');
    return waitForLogLine(log, /Shutting down/);
  });
  const { log, exitCode } = spawnServer({ ...ENVIRONMENT, SMTP_URL: smtpServer.url });
  const serverUrl = await waitForLogLine(log, /http:\/\/127\.0\.0\.1:\d+/);

  const response = await fetch(`${serverUrl}/contact`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ message: 'Hello', appVersion: '1.2.3' }),
  });

  expect(await response.json()).toEqual({ status: 'sent' });
  expect(await exitCode).toBe(0);
});
