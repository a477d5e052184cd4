import { execFileSync } from 'node:child_process';
import path from 'node:path';

export type PhonePlatform = 'ios' | 'android';

export const PHONE_PLATFORMS: readonly PhonePlatform[] = ['ios', 'android'];
export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

/** Libraries that belong to the other platform. Each crashes at import where it is not linked. */
export const EXCLUDED_LIBRARIES: Record<PhonePlatform, string[]> = {
  ios: ['@maplibre/maplibre-react-native'],
  android: ['react-native-maps', 'expo-notifications'],
};

/** Runs an installed command line tool offline and returns its standard output. Throws if it fails. */
export function runTool(name: string, args: string[], directory: string, env: Record<string, string> = {}): string {
  return execFileSync(path.join(PROJECT_DIRECTORY, 'node_modules/.bin', name), args, {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
