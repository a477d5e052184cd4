import type { Observable } from '../../../ports/observable';
import type { QuotaCounts } from '../../edition';
import type { NoticeKind, Notices } from '../../notices';
import { hasUnacknowledgedStop, type SessionService } from '../../sessions/sessionService';
import type { CaptureState } from '../captureState';

/**
 * The notices of how the last manual recording stopped. `saveFailed` is absent, because it applies until a launch has
 * saved the capture.
 */
const STOP_NOTICE_KINDS: readonly NoticeKind[] = [
  'stopTime',
  'background',
  'storage',
  'battery',
  'liteLimit',
  'microphoneFailed',
  'cameraFailed',
  'appError',
  'recordingInterrupted',
];

/** Dismisses each stop notice once it is stale: at the next start, or when `quota` falls. */
export function connectNoticeExpiry(
  { notices, sessions }: { notices: Notices; sessions: SessionService },
  captureStore: Observable<CaptureState>,
  quota: Observable<QuotaCounts>,
): void {
  captureStore.subscribe(({ phase, sessionId }, previous) => {
    if (phase === 'idle' || previous.phase !== 'idle') return;
    for (const kind of STOP_NOTICE_KINDS) notices.dismissNotice(kind);
    if (sessionId !== null) void sessions.acknowledgeStops();
  });

  quota.subscribe((counts, previous) => {
    if (counts.video + counts.audio < previous.video + previous.audio) notices.dismissNotice('liteLimit');
    const stopReason = sessions.store.getState().sessions.find(hasUnacknowledgedStop)?.stopReason;
    if (stopReason === 'liteLimit' && counts.video < previous.video) void sessions.acknowledgeStops();
  });
}
