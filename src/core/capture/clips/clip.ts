import type { Recording } from '../../library/recording';
import { SECOND_MS } from '../../time/units';
import type { CaptureWriter } from '../saving/captureWriter';
import type { ClipRequest } from '../session/clipRequest';

/** The input of `captureVideo`, `capturePhoto` and `captureAudio`. */
export interface Clip<Row extends Recording = Recording> {
  request: ClipRequest;
  row: Row;
  writer: CaptureWriter;
  /** Aborted at the clip's end: by the session machine, or by a part of the clip that cannot go on. */
  stopController: AbortController;
}

/** Calls `callback` synchronously at the clip's end, or now if it has ended, and resolves with its result. */
export function runOnStop<T>({ stopController: { signal } }: Clip, callback: () => T | Promise<T>): Promise<T> {
  return new Promise((resolve) => {
    if (signal.aborted) resolve(callback());
    else signal.addEventListener('abort', () => resolve(callback()));
  });
}

export function waitForStop(clip: Clip): Promise<void> {
  return runOnStop(clip, () => {});
}

/** The time from the clip's trigger to `monotonicMs`. */
export function getOffsetSec({ request }: Clip, monotonicMs: number): number {
  return (monotonicMs - request.triggerMs) / SECOND_MS;
}
