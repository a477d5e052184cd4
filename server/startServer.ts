import type { FastifyInstance } from 'fastify';

export const ALL_IPV4_INTERFACES = '0.0.0.0';

/** SIGINT and SIGTERM stop the server after the requests in progress are answered. */
export async function startServer(server: FastifyInstance, port: number, host = ALL_IPV4_INTERFACES): Promise<void> {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      server.log.info({ signal }, 'Shutting down');
      void server.close();
    });
  }
  await server.listen({ host, port });
}
