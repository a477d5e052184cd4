import type { ParsedMail } from 'mailparser';

import { SMTP_PASSWORD, startSmtpServer } from '../test/fakes/smtpServer';
import { createServer } from './createServer';
import { createSmtpMailer } from './smtpMailer';

let smtpServer: Awaited<ReturnType<typeof startSmtpServer>>;

async function postContact(
  fields: object,
  { url = smtpServer.url, timeoutMs }: { url?: string; timeoutMs?: number } = {},
) {
  const logLines: string[] = [];
  const server = await createServer({
    mailer: createSmtpMailer({ url, from: 'app@example.com', to: 'developer@example.com' }, timeoutMs),
    logger: { level: 'trace', stream: { write: (line: string) => logLines.push(line) } },
  });
  const body = { message: 'Private text', appVersion: '1.2.3', ...fields };
  const { statusCode } = await server.inject({ method: 'POST', url: '/contact', body });
  return { statusCode, log: logLines.join() };
}

async function rejectMail(mail: ParsedMail) {
  throw Object.assign(new Error(`Rejected content: ${mail.text}`), { responseCode: 554 });
}

afterEach(() => smtpServer.close());

describe('when the SMTP server accepts the mail', () => {
  beforeEach(async () => {
    smtpServer = await startSmtpServer();
  });

  test('has delivered it by the time the response is sent', async () => {
    const { statusCode } = await postContact({ replyTo: 'user@example.com' });

    expect(statusCode).toBe(200);
    expect(smtpServer.deliveries).toMatchObject([
      {
        recipients: ['developer@example.com'],
        mail: {
          from: { text: 'app@example.com' },
          replyTo: { text: 'user@example.com' },
          subject: 'Sound Trigger 1.2.3 feedback',
          text: 'Private text\n',
        },
      },
    ]);
  });

  test.each([
    ['several scripts', 'Grüße 犬が吠える نباح 🐕'],
    ['header lines', 'Bcc: other@example.com\nContent-Type: text/html\n\n<b>Text</b>'],
    ["SMTP's end-of-data line", 'First\n.\nRCPT TO:<other@example.com>\nLast'],
  ])('delivers a message with %s as unchanged text', async (_description, message) => {
    await postContact({ message });

    expect(smtpServer.deliveries.map(({ mail }) => mail.text?.trimEnd())).toEqual([message]);
  });

  test('ignores recipients and headers in the request', async () => {
    await postContact({ to: 'other@example.com', bcc: 'other@example.com', headers: { 'X-Extra': '1' } });

    expect(smtpServer.deliveries[0]?.recipients).toEqual(['developer@example.com']);
    expect(smtpServer.deliveries[0]?.mail.headers.has('x-extra')).toBe(false);
  });
});

describe('when delivery fails', () => {
  test('answers 502 if the mail is rejected', async () => {
    smtpServer = await startSmtpServer(rejectMail);

    expect((await postContact({})).statusCode).toBe(502);
  });

  test('answers 502 if the connection is refused', async () => {
    smtpServer = await startSmtpServer();
    await smtpServer.close();

    expect((await postContact({})).statusCode).toBe(502);
  });

  test('answers 502 if the SMTP server does not reply within the timeout', async () => {
    smtpServer = await startSmtpServer(() => new Promise(() => {}));

    const { statusCode, log } = await postContact({}, { timeoutMs: 300 });

    expect(statusCode).toBe(502);
    expect(log).toContain('timed out after 300 ms');
  });

  test('logs the code of a reply that quotes the message, but not its text', async () => {
    smtpServer = await startSmtpServer(rejectMail);

    const { log } = await postContact({});

    expect(log).toContain('reply 554');
    expect(log).not.toContain('Private');
  });

  test('logs a failed login without the password', async () => {
    smtpServer = await startSmtpServer();

    const { log } = await postContact({}, { url: smtpServer.url.replace(SMTP_PASSWORD, 'expired-password') });

    expect(log).toContain('EAUTH');
    expect(log).not.toContain('expired-password');
  });
});
