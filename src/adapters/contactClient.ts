import type { ContactClient } from '../ports/contact';

/** Longer than the server's SMTP timeout, so that its answer arrives first. */
const REQUEST_TIMEOUT_MS = 30_000;
const TOO_MANY_REQUESTS_STATUS = 429;

/** `serverUrl` can include a path prefix, with or without a trailing slash. */
export function createContactClient(serverUrl: string): ContactClient {
  const contactUrl = `${serverUrl.replace(/\/$/, '')}/contact`;
  return {
    async sendMessage(request) {
      const abortController = new AbortController();
      const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
      try {
        const response = await fetch(contactUrl, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify(request),
          signal: abortController.signal,
        });
        if (response.ok) return 'sent';
        return response.status === TOO_MANY_REQUESTS_STATUS ? 'rateLimited' : 'rejected';
      } catch {
        return 'unreachable';
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
