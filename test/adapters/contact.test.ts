import { Linking } from 'react-native';
import { createContactClient } from '../../src/adapters/contactClient';
import { mailComposer } from '../../src/adapters/mailComposer';

jest.useFakeTimers();

describe('contactClient', () => {
  const REQUEST = { message: 'Hello', appVersion: '1.0.0' };

  const SENT_RESPONSE = { status: 200, body: '{"status":"sent"}' };

  function sendMessage(createResponse: (url: string, init: RequestInit) => Promise<typeof SENT_RESPONSE>) {
    globalThis.fetch = (async (url: string, init: RequestInit) => {
      const { status, body } = await createResponse(url, init);
      return { status, json: async () => JSON.parse(body) };
    }) as typeof fetch;
    return createContactClient('https://example.test/api/').sendMessage(REQUEST, 'key');
  }

  test('posts the request as JSON below the server URL, with its idempotency key', async () => {
    const requests: object[] = [];

    await sendMessage(async (url, init) => {
      requests.push({ url, ...init });
      return SENT_RESPONSE;
    });

    expect(requests).toMatchObject([
      {
        url: 'https://example.test/api/contact',
        method: 'POST',
        headers: { 'Content-Type': 'application/json', 'Idempotency-Key': 'key' },
        body: JSON.stringify(REQUEST),
      },
    ]);
  });

  test.each([
    [200, '{"status":"sent"}', 'sent'],
    [200, '<html>Sign in to the hotel Wi-Fi</html>', 'unreachable'],
    [200, '{"ok":true}', 'unreachable'],
    [511, '<html>Sign in</html>', 'unreachable'],
    [429, '{}', 'rateLimited'],
    [400, '{}', 'rejected'],
    [502, '{"status":"failed"}', 'rejected'],
    [504, '<html>Gateway Timeout</html>', 'unconfirmed'],
  ])('reports status %d with the body %s as %s', async (status, body, expectedResult) => {
    expect(await sendMessage(async () => ({ status, body }))).toBe(expectedResult);
  });

  test('repeats the request while the delivery is pending', async () => {
    const responses = [{ status: 502, body: '{"status":"pending"}' }, SENT_RESPONSE];

    expect(await sendMessage(async () => responses.shift()!)).toBe('sent');
  });

  test('reports a network error as unconfirmed', async () => {
    expect(await sendMessage(() => Promise.reject(new TypeError('Network request failed')))).toBe('unconfirmed');
  });

  test('reports a server that never answers as unconfirmed', async () => {
    const result = sendMessage(
      (_url, { signal }) => new Promise((_resolve, reject) => signal?.addEventListener('abort', reject)),
    );
    await jest.runAllTimersAsync();

    expect(await result).toBe('unconfirmed');
  });
});

describe('mailComposer', () => {
  const DRAFT = { recipient: 'help@example.test', subject: 'Version 1.0', body: 'a&cc=b\nc' };

  test('opens a mailto URL in which the text cannot add a field', async () => {
    const openedUrls: string[] = [];
    jest.spyOn(Linking, 'openURL').mockImplementation(async (url) => openedUrls.push(url));

    expect(await mailComposer.openDraft(DRAFT)).toBe(true);
    expect(openedUrls).toEqual(['mailto:help@example.test?subject=Version%201.0&body=a%26cc%3Db%0D%0Ac']);
  });

  test('resolves with false without a mail app', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('Unable to open URL'));

    expect(await mailComposer.openDraft(DRAFT)).toBe(false);
  });
});
