import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export const SMTP_PASSWORD = 'smtp-password';

/**
 * A real SMTP server on loopback that requires a login. It accepts a mail when `onMail` resolves. Like some real
 * servers, it quotes what it rejects.
 */
export async function startSmtpServer(onMail: (mail: ParsedMail) => Promise<unknown> = async () => {}) {
  const deliveries: { recipients: string[]; mail: ParsedMail }[] = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, _session, callback) {
      if (password === SMTP_PASSWORD) callback(null, { user: username });
      else callback(new Error(`Invalid login ${username}:${password}`));
    },
    async onData(stream, session, callback) {
      try {
        const mail = await simpleParser(stream);
        await onMail(mail);
        deliveries.push({ recipients: session.envelope.rcptTo.map(({ address }) => address), mail });
        callback();
      } catch (error) {
        callback(error as Error);
      }
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://app:${SMTP_PASSWORD}@127.0.0.1:${(listener.address() as AddressInfo).port}`,
    deliveries,
    close: () => new Promise<void>((resolve) => server.close(() => resolve())),
  };
}
