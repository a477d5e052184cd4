// The contact server for development. It sends no mail: GET /messages lists what it received.
import cors from '@fastify/cors';

import { createServer } from '../server/createServer';
import { startServer } from '../server/startServer';
import { createMemoryMailer } from './memoryMailer';

const DEFAULT_PORT = 8787;

async function runServer(): Promise<void> {
  const port = Number(process.env.PORT ?? DEFAULT_PORT);
  const mailer = createMemoryMailer();
  const server = await createServer({ mailer, logger: { level: 'warn' } });
  // The browser preview is served from another origin. A phone needs no CORS.
  await server.register(cors);
  server.get('/messages', () => mailer.messages);

  await startServer(server, port);
  console.log(`Contact messages are listed at http://localhost:${port}/messages`);
}

runServer().catch((error: Error) => {
  console.error(`The development contact server cannot start: ${error.message}`);
  process.exitCode = 1;
});
