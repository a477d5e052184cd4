import { createServer } from './createServer';
import { readSettings } from './readSettings';
import { createSmtpMailer } from './smtpMailer';
import { startServer } from './startServer';

async function runServer(): Promise<void> {
  const { host, port, smtp, trustedProxies } = readSettings(process.env);
  const server = await createServer({ mailer: createSmtpMailer(smtp), logger: true, trustedProxies });
  await startServer(server, port, host);
}

runServer().catch((error: Error) => {
  console.error(`The contact server cannot start: ${error.message}`);
  process.exitCode = 1;
});
