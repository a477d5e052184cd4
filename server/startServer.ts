import type { FastifyInstance } from 'fastify';

/** Listens on every IPv4 interface. SIGINT and SIGTERM stop the server after the requests in progress are answered. */
export async function startServer(server: FastifyInstance, port: number): Promise<void> {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      server.log.info({ signal }, 'Shutting down');
      void server.close();
    });
  }
  await server.listen({ host: '0.0.0.0', port });
}
