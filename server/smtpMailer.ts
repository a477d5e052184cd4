import { createTransport, type NodemailerError } from 'nodemailer';

import type { Mailer } from './mailer';

export interface SmtpSettings {
  url: string;
  from: string;
  to: string;
}

/**
 * Covers the whole exchange. Nodemailer's own timeouts cover one step each, so a slow server could delay a delivery
 * without exceeding any of them.
 */
const SEND_TIMEOUT_MS = 120_000;

export function createSmtpMailer({ url, from, to }: SmtpSettings, timeoutMs = SEND_TIMEOUT_MS): Mailer {
  const transport = createTransport(url);

  return {
    async sendMail({ subject, body, replyTo }) {
      const signal = AbortSignal.timeout(timeoutMs);
      try {
        await transport.sendMail({ from, to, replyTo, subject, text: body, signal });
      } catch (error) {
        if (signal.aborted) throw new Error(`SMTP delivery timed out after ${timeoutMs} ms`);

        // Nodemailer's message quotes the server's reply, which can quote the mail or the login. Only codes are kept.
        const { code, command, responseCode } = error as NodemailerError;
        throw new Error(`SMTP delivery failed: code ${code}, command ${command}, reply ${responseCode ?? 'none'}`);
      }
    },
  };
}
