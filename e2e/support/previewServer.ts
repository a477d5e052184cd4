import { execFileSync } from 'node:child_process';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import fastify from 'fastify';
import { EXPO_ENVIRONMENT } from '../../dev/expoEnvironment';

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Exports the preview as static files, replacing `outputDirectory`. Run it from the repository root. */
export function buildPreview(outputDirectory: string): void {
  const options = ['--no-minify', '--platform', 'web', '--output-dir', path.resolve(outputDirectory)];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options, 'dev'], {
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: 'inherit',
  });
}

/** Serves the output of `buildPreview`. A `port` of 0 takes a free port. */
export async function servePreview(directory: string, port = 0): Promise<PreviewServer> {
  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: path.resolve(directory) });
  const url = await server.listen({ host: '127.0.0.1', port });
  return { url, close: () => server.close() };
}
