import type { Clock } from '../../src/ports/clock';
import type { AppVisibility } from '../../src/ports/device';
import type { Observable } from '../../src/ports/observable';
import type { MemoryFileStore } from './memoryFileStore';

export type Platform = 'ios' | 'android';

/**
 * The dependencies of the fake camera and microphone. Native code runs in the background too, so `clock` never pauses.
 */
export interface FakeHardware {
  platform: Platform;
  clock: Clock;
  files: MemoryFileStore;
  appVisibility: Observable<AppVisibility>;
  /** Calls that a port forbids. They throw too, but the core catches device errors. */
  contractViolations: string[];
}

/** The start of an MP4 file that has no index yet. */
export const UNFINALIZED_MEDIA = Uint8Array.from('\0\0\0\x10ftypisom\0\0\0\0\0\0\0\0mdat', (text) =>
  text.charCodeAt(0),
);

export function assertContract({ contractViolations }: FakeHardware, isSatisfied: boolean, message: string) {
  if (isSatisfied) return;
  contractViolations.push(message);
  throw new Error(message);
}
