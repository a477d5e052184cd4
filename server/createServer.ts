import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import type { ZodError } from 'zod';

import { contactRequestSchema, getContactSubject, MAX_MESSAGE_LENGTH } from '../src/core/contact/contactRequest';
import type { Mailer } from './mailer';

export interface ServerOptions {
  mailer: Mailer;
  logger: FastifyServerOptions['logger'];
  /** The peers whose `X-Forwarded-For` header gives the client's address. By default the header is ignored. */
  trustedProxies?: string[];
}

const CONTACT_RATE_LIMIT = { max: 10, timeWindow: '1 minute' };
const REQUEST_RECEIVE_TIMEOUT_MS = 30_000;

/** The longest JSON form of one character is an escaped surrogate pair, such as `\ud83d\udc15`. */
const MAX_CHARACTER_SIZE_BYTES = 12;
const OTHER_FIELDS_SIZE_BYTES = 4000;
const MAX_BODY_SIZE_BYTES = MAX_MESSAGE_LENGTH * MAX_CHARACTER_SIZE_BYTES + OTHER_FIELDS_SIZE_BYTES;

export async function createServer({ mailer, logger, trustedProxies }: ServerOptions): Promise<FastifyInstance> {
  const server = Fastify({
    logger,
    trustProxy: trustedProxies,
    bodyLimit: MAX_BODY_SIZE_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    // A client sends one request. Fastify's close() would wait 72 s for a kept-alive connection that was busy.
    maxRequestsPerSocket: 1,
  });
  await server.register(rateLimit, { global: false });

  server.get('/health', { logLevel: 'warn' }, () => ({ status: 'ok' }));

  server.post('/contact', { config: { rateLimit: CONTACT_RATE_LIMIT } }, async (request, reply) => {
    const result = contactRequestSchema.safeParse(request.body);
    if (!result.success) return reply.code(400).send(new Error(formatIssues(result.error)));

    const { message, appVersion, replyTo } = result.data;
    try {
      await mailer.sendMail({ subject: getContactSubject(appVersion), body: message, replyTo });
    } catch (cause) {
      // Fastify logs the cause and leaves it out of the response.
      return reply.code(502).send(new Error('The mail server did not accept the message', { cause }));
    }
    return { status: 'sent' };
  });

  return server;
}

function formatIssues({ issues }: ZodError): string {
  return issues.map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`).join('; ');
}
