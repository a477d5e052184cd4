import { Linking } from 'react-native';
import { createContactClient } from '../../src/adapters/contactClient';
import { mailComposer } from '../../src/adapters/mailComposer';

jest.useFakeTimers();

describe('contactClient', () => {
  const REQUEST = { message: 'Hello', appVersion: '1.0.0' };

  function sendMessage(respond: (url: string, init: RequestInit) => Promise<number>) {
    globalThis.fetch = (async (url: string, init: RequestInit) => {
      const status = await respond(url, init);
      return { status, ok: status >= 200 && status < 300 };
    }) as typeof fetch;
    return createContactClient('https://example.test/api/').sendMessage(REQUEST);
  }

  test('posts the request as JSON below the server URL', async () => {
    const requests: object[] = [];

    await sendMessage(async (url, init) => {
      requests.push({ url, ...init });
      return 204;
    });

    expect(requests).toMatchObject([
      {
        url: 'https://example.test/api/contact',
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(REQUEST),
      },
    ]);
  });

  test.each([
    [204, 'sent'],
    [429, 'rateLimited'],
    [400, 'rejected'],
    [502, 'rejected'],
  ])('reports status %d as %s', async (status, expectedResult) => {
    expect(await sendMessage(async () => status)).toBe(expectedResult);
  });

  test('reports a network error as unreachable', async () => {
    expect(await sendMessage(() => Promise.reject(new TypeError('Network request failed')))).toBe('unreachable');
  });

  test('reports a server that never answers as unreachable', async () => {
    const sending = sendMessage(
      (_url, { signal }) => new Promise((_resolve, reject) => signal?.addEventListener('abort', reject)),
    );
    await jest.runAllTimersAsync();

    expect(await sending).toBe('unreachable');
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
