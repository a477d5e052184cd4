import { setTimeout } from 'node:timers/promises';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import type { ZodError } from 'zod';

import { contactRequestSchema, getContactSubject, MAX_MESSAGE_LENGTH } from '../src/core/contact/contactRequest';
import { createOutbox } from './outbox';
import type { Mailer } from './mailer';

export interface ServerOptions {
  mailer: Mailer;
  logger: FastifyServerOptions['logger'];
  /** The peers whose `X-Forwarded-For` header gives the client's address. By default the header is ignored. */
  trustedProxies?: string[];
  /** How long a response waits for the mail server. */
  responseTimeoutMs?: number;
}

const CONTACT_RATE_LIMIT = { max: 10, timeWindow: '1 minute' };
const REQUEST_RECEIVE_TIMEOUT_MS = 30_000;
const TIMEOUT_CHECK_INTERVAL_MS = 1000;
const RESPONSE_TIMEOUT_MS = 12_000;

/** The longest JSON form of one character is an escaped surrogate pair, such as `\ud83d\udc15`. */
const MAX_CHARACTER_SIZE_BYTES = 12;
const OTHER_FIELDS_SIZE_BYTES = 4000;
const MAX_BODY_SIZE_BYTES = MAX_MESSAGE_LENGTH * MAX_CHARACTER_SIZE_BYTES + OTHER_FIELDS_SIZE_BYTES;

const FAILURE_MESSAGES = {
  failed: 'The mail server did not accept the message',
  pending: 'The mail server has not answered yet',
};

export async function createServer({
  mailer,
  logger,
  trustedProxies,
  responseTimeoutMs = RESPONSE_TIMEOUT_MS,
}: ServerOptions): Promise<FastifyInstance> {
  const outbox = createOutbox(mailer);
  const server = Fastify({
    logger,
    trustProxy: trustedProxies,
    bodyLimit: MAX_BODY_SIZE_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    // Node applies the longer of this (60 s by default) and `requestTimeout`, and by default checks only every 30 s.
    http: { headersTimeout: REQUEST_RECEIVE_TIMEOUT_MS, connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS },
    // A client sends one request. Fastify's close() would wait 72 s for a kept-alive connection that was busy.
    maxRequestsPerSocket: 1,
  });
  server.removeContentTypeParser('text/plain');
  await server.register(rateLimit, { global: false });

  server.get('/health', { logLevel: 'warn' }, () => ({ status: 'ok' }));

  server.post('/contact', { config: { rateLimit: CONTACT_RATE_LIMIT } }, async (request, reply) => {
    const result = contactRequestSchema.safeParse(request.body);
    if (!result.success) return reply.code(400).send(new Error(formatIssues(result.error)));

    const { message, appVersion, replyTo } = result.data;
    const mail = { subject: getContactSubject(appVersion), body: message, replyTo };
    const delivery = outbox.sendOnce(mail, request.headers['idempotency-key']?.toString()).then(
      () => 'sent' as const,
      (error: unknown) => {
        request.log.error(error);
        return 'failed' as const;
      },
    );
    const status = await Promise.race([delivery, setTimeout(responseTimeoutMs, 'pending' as const, { ref: false })]);
    return status === 'sent' ? { status } : reply.code(502).send({ status, message: FAILURE_MESSAGES[status] });
  });

  return server;
}

function formatIssues({ issues }: ZodError): string {
  return issues.map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`).join('; ');
}
