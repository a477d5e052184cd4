import type { Mail, Mailer } from '../server/mailer';

export interface MemoryMailer extends Mailer {
  /** Oldest first. */
  readonly messages: readonly Mail[];
}

export function createMemoryMailer(): MemoryMailer {
  const messages: Mail[] = [];
  return {
    messages,
    async sendMail(mail) {
      messages.push(mail);
    },
  };
}
