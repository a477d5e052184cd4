import { networkInterfaces } from 'node:os';
import concurrently from 'concurrently';
import { EXPO_ENVIRONMENT } from './expoEnvironment';

const previewPort = process.env.PREVIEW_PORT ?? '8082';
const metroPort = process.env.METRO_PORT ?? '8081';
const contactPort = process.env.PORT ?? '8787';

/** The address at which a phone on the same network reaches this computer. */
function findLanHost(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

const lanHost = findLanHost();

console.log(`
  Browser preview     http://localhost:${previewPort}
  Metro for a phone   http://${lanHost}:${metroPort}  (enter it in the development build)
  Contact server      http://localhost:${contactPort}

  The first load builds the app, which can take a minute or two. Ctrl-C stops all three.
`);

const { result } = concurrently(
  [
    {
      name: 'preview',
      command: `expo start dev --localhost --port ${previewPort}`,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_CONTACT_SERVER_URL: `http://localhost:${contactPort}` },
    },
    {
      name: 'phone',
      command: `expo start --dev-client --port ${metroPort}`,
      env: { ...EXPO_ENVIRONMENT, CONTACT_SERVER_URL: `http://${lanHost}:${contactPort}` },
    },
    { name: 'contact', command: 'tsx dev/server.ts', env: { PORT: contactPort } },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);

// concurrently has already printed which command failed.
result.catch(() => {
  process.exitCode = 1;
});
