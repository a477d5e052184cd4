import type { FastifyInstance, InjectOptions } from 'fastify';

import { createMemoryMailer } from '../dev/memoryMailer';
import { MAX_MESSAGE_LENGTH } from '../src/core/contact/contactRequest';
import { createServer } from './createServer';

const VALID_BODY = { message: 'Private text', appVersion: '1.2.3' };

async function createTestServer(trustedProxies?: string[]) {
  const mailer = createMemoryMailer();
  const logLines: string[] = [];
  const logger = { level: 'trace', stream: { write: (line: string) => logLines.push(line) } };
  return { server: await createServer({ mailer, logger, trustedProxies }), mailer, logLines };
}

function postContact(server: FastifyInstance, body: object | string, options: InjectOptions = {}) {
  const headers = { 'content-type': 'application/json', ...options.headers };
  return server.inject({ ...options, method: 'POST', url: '/contact', body, headers });
}

async function exhaustRateLimit(server: FastifyInstance, options?: InjectOptions) {
  for (let index = 0; index < 10; index++) await postContact(server, VALID_BODY, options);
}

function createForwardedRequest(remoteAddress: string, forwardedFor: string) {
  return { remoteAddress, headers: { 'x-forwarded-for': forwardedFor } };
}

afterEach(() => jest.restoreAllMocks());

describe('POST /contact', () => {
  test('mails the message with the app version in the subject', async () => {
    const { server, mailer } = await createTestServer();

    const response = await postContact(server, { ...VALID_BODY, replyTo: 'user@example.com' });

    expect(response.statusCode).toBe(200);
    expect(mailer.messages).toEqual([
      { subject: 'Sound Trigger 1.2.3 feedback', body: 'Private text', replyTo: 'user@example.com' },
    ]);
  });

  test('accepts the longest message in its largest JSON encoding', async () => {
    const { server, mailer } = await createTestServer();

    await postContact(server, `{"message":"${'\\ud83d\\udc15'.repeat(MAX_MESSAGE_LENGTH)}","appVersion":"1.2.3"}`);

    expect(mailer.messages[0]?.body).toBe('🐕'.repeat(MAX_MESSAGE_LENGTH));
  });

  test.each([
    ['an empty body', '', 400],
    ['malformed JSON', '{"message":', 400],
    ['a body that is not an object', 'null', 400],
    ['a line break in appVersion', { ...VALID_BODY, appVersion: '1\r\nBcc: other@example.com' }, 400],
    ['a message one character too long', { ...VALID_BODY, message: 'a'.repeat(MAX_MESSAGE_LENGTH + 1) }, 400],
    ['a body over the size limit', { ...VALID_BODY, message: 'a'.repeat(100_000) }, 413],
  ])('rejects %s and sends nothing', async (_description, body, expectedStatusCode) => {
    const { server, mailer } = await createTestServer();

    const response = await postContact(server, body);

    expect(response.statusCode).toBe(expectedStatusCode);
    expect(mailer.messages).toEqual([]);
  });

  test('answers text/plain with 415', async () => {
    const { server } = await createTestServer();

    const response = await postContact(server, 'Hello', { headers: { 'content-type': 'text/plain' } });

    expect(response.statusCode).toBe(415);
  });

  test('gives a client 30 s for its headers and body, checked every second', async () => {
    const { server } = await createTestServer();

    expect(server.server).toMatchObject({
      requestTimeout: 30_000,
      headersTimeout: 30_000,
      connectionsCheckingInterval: 1000,
    });
  });

  test('names the invalid field', async () => {
    const { server } = await createTestServer();

    const response = await postContact(server, { ...VALID_BODY, replyTo: 'user' });

    expect(response.json().message).toBe('replyTo: Invalid email address');
  });

  test.each([
    ['valid', VALID_BODY],
    ['invalid', { message: 'Private text' }],
    ['malformed JSON', '{"message": Private text}'],
    ['too large', { ...VALID_BODY, message: 'Private text'.repeat(10_000) }],
  ])('does not log the message of a request that is %s', async (_description, body) => {
    const { server, logLines } = await createTestServer();

    await postContact(server, body);

    expect(logLines.join()).toContain('/contact');
    expect(logLines.join()).not.toContain('Private');
  });
});

describe('Idempotency-Key', () => {
  const KEY_OPTIONS = { headers: { 'idempotency-key': 'a' } };

  test.each([
    ['the same key and message', VALID_BODY, KEY_OPTIONS, 1],
    ['another key', VALID_BODY, { headers: { 'idempotency-key': 'b' } }, 2],
    ['another message', { ...VALID_BODY, message: 'Other text' }, KEY_OPTIONS, 2],
    ['no key', VALID_BODY, {}, 2],
  ])('a second request with %s succeeds', async (_description, body, options, expectedMailCount) => {
    const { server, mailer } = await createTestServer();
    await postContact(server, VALID_BODY, KEY_OPTIONS);

    expect((await postContact(server, body, options)).json()).toEqual({ status: 'sent' });
    expect(mailer.messages).toHaveLength(expectedMailCount);
  });

  test('a retry sends a mail whose first delivery failed', async () => {
    const { server, mailer } = await createTestServer();
    jest.spyOn(mailer, 'sendMail').mockRejectedValueOnce(new Error('SMTP delivery failed'));
    await postContact(server, VALID_BODY, KEY_OPTIONS);

    await postContact(server, VALID_BODY, KEY_OPTIONS);

    expect(mailer.messages).toHaveLength(1);
  });

  test('a retry reports a delivery that outlasted the first response, and does not repeat it', async () => {
    const acceptMailCallbacks: (() => void)[] = [];
    const mailer = { sendMail: () => new Promise<void>((resolve) => acceptMailCallbacks.push(resolve)) };
    const server = await createServer({ mailer, logger: false, responseTimeoutMs: 1 });
    const firstResponse = await postContact(server, VALID_BODY, KEY_OPTIONS);
    acceptMailCallbacks[0]!();

    const secondResponse = await postContact(server, VALID_BODY, KEY_OPTIONS);

    expect([firstResponse.json().status, secondResponse.json().status]).toEqual(['pending', 'sent']);
    expect(acceptMailCallbacks).toHaveLength(1);
  });
});

describe('rate limit', () => {
  test('answers the 11th request in a minute with 429', async () => {
    const { server, mailer } = await createTestServer();
    await exhaustRateLimit(server);

    const response = await postContact(server, VALID_BODY);

    expect(response.statusCode).toBe(429);
    expect(mailer.messages).toHaveLength(10);
  });

  test('resets after a minute', async () => {
    const { server } = await createTestServer();
    await exhaustRateLimit(server);
    const laterEpochMs = Date.now() + 60_001;
    jest.spyOn(Date, 'now').mockReturnValue(laterEpochMs);

    expect((await postContact(server, VALID_BODY)).statusCode).toBe(200);
  });

  test('counts each address separately', async () => {
    const { server } = await createTestServer();
    await exhaustRateLimit(server, { remoteAddress: '192.0.2.1' });

    expect((await postContact(server, VALID_BODY, { remoteAddress: '192.0.2.2' })).statusCode).toBe(200);
  });

  test('counts the clients of a trusted proxy separately', async () => {
    const { server } = await createTestServer(['loopback']);
    await exhaustRateLimit(server, createForwardedRequest('127.0.0.1', '192.0.2.1'));

    const response = await postContact(server, VALID_BODY, createForwardedRequest('127.0.0.1', '192.0.2.2'));

    expect(response.statusCode).toBe(200);
  });

  test.each([
    ['no proxy is trusted', undefined, '192.0.2.2'],
    ['the peer is not a trusted proxy', ['198.51.100.1'], '192.0.2.2'],
    ['the trusted proxy appends the real address', ['loopback'], '192.0.2.2, 192.0.2.1'],
  ])("ignores a client's own X-Forwarded-For when %s", async (_description, trustedProxies, forwardedFor) => {
    const { server } = await createTestServer(trustedProxies);
    await exhaustRateLimit(server, createForwardedRequest('127.0.0.1', '192.0.2.1'));

    const response = await postContact(server, VALID_BODY, createForwardedRequest('127.0.0.1', forwardedFor));

    expect(response.statusCode).toBe(429);
  });

  test('does not apply to GET /health', async () => {
    const { server } = await createTestServer();
    await exhaustRateLimit(server);

    expect((await server.inject('/health')).statusCode).toBe(200);
  });
});
