import { z } from 'zod';
import type { ContactClient, ContactResult } from '../ports/contact';

/** Covers two of the server's 12 s waits for a slow mail server. */
const REQUEST_TIMEOUT_MS = 30_000;

const deliverySchema = z.object({ status: z.enum(['sent', 'pending', 'failed']) });

/** For a response without a delivery status. A proxy answers 5xx also if the server's own response was lost. */
function convertStatusCode(statusCode: number): ContactResult {
  if (statusCode === 429) return 'rateLimited';
  if (statusCode < 400 || statusCode === 511) return 'unreachable';
  return statusCode < 500 ? 'rejected' : 'unconfirmed';
}

async function postUntilSettled(url: string, request: RequestInit): Promise<ContactResult> {
  const response = await fetch(url, request);
  const delivery = deliverySchema.safeParse(await response.json().catch(() => null)).data;
  if (!delivery) return convertStatusCode(response.status);
  if (delivery.status === 'pending') return postUntilSettled(url, request);
  return delivery.status === 'sent' ? 'sent' : 'rejected';
}

/** `serverUrl` can include a path prefix, with or without a trailing slash. */
export function createContactClient(serverUrl: string): ContactClient {
  const contactUrl = `${serverUrl.replace(/\/$/, '')}/contact`;
  return {
    async sendMessage(request, idempotencyKey) {
      const abortController = new AbortController();
      const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
      try {
        return await postUntilSettled(contactUrl, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json', 'Idempotency-Key': idempotencyKey },
          body: JSON.stringify(request),
          signal: abortController.signal,
        });
      } catch {
        return 'unconfirmed';
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
