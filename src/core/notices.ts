import { createStore } from 'zustand/vanilla';
import type { Clock } from '../ports/clock';
import type { Observable } from '../ports/observable';
import type { UnplannedStopReason } from './sessions/session';

/** A stop reason here concerns a recording outside a session; a session stores its own. */
export type NoticeKind =
  | UnplannedStopReason
  | 'stopTime'
  | 'recordingInterrupted'
  | 'savedAsAudio'
  | 'captureLost'
  | 'captureCutShort'
  | 'soundLost'
  | 'recordingRecovered'
  | 'fileMissing'
  | 'rowDamaged';

export interface Notice {
  kind: NoticeKind;
  count: number;
  /** The time of the latest occurrence. */
  epochMs: number;
}

/** Events that the user did not cause. Each stays in `store` until `dismissNotice`. */
export interface Notices {
  /** Newest first, one per kind. */
  store: Observable<readonly Notice[]>;
  /** Does nothing if `count` is 0. */
  addNotice(kind: NoticeKind, count?: number): void;
  dismissNotice(kind: NoticeKind): void;
}

export function createNotices(clock: Clock): Notices {
  const store = createStore<readonly Notice[]>(() => []);

  function getOtherNotices(kind: NoticeKind): Notice[] {
    return store.getState().filter((notice) => notice.kind !== kind);
  }

  return {
    store,
    addNotice(kind, count = 1) {
      if (count === 0) return;
      const previousCount = store.getState().find((notice) => notice.kind === kind)?.count ?? 0;
      store.setState(
        [{ kind, count: previousCount + count, epochMs: clock.getEpochMs() }, ...getOtherNotices(kind)],
        true,
      );
    },
    dismissNotice: (kind) => store.setState(getOtherNotices(kind), true),
  };
}
