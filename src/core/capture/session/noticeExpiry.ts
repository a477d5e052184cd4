import type { Observable } from '../../../ports/observable';
import type { QuotaCounts } from '../../edition';
import type { NoticeKind, Notices } from '../../notices';
import { hasUnacknowledgedStop, type SessionService } from '../../sessions/sessionService';
import type { CaptureState } from '../captureState';

/** They explain how the last manual recording ended. `saveFailed` stays true until a launch has saved the capture. */
const ENDING_NOTICE_KINDS: readonly NoticeKind[] = [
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

/** Removes the notice of an ending when it stops being true: at the next start, or when `quota` falls. */
export function connectNoticeExpiry(
  { notices, sessions }: { notices: Notices; sessions: SessionService },
  captureStore: Observable<CaptureState>,
  quota: Observable<QuotaCounts>,
): void {
  captureStore.subscribe(({ phase, sessionId }, previous) => {
    if (phase === 'idle' || previous.phase !== 'idle') return;
    for (const kind of ENDING_NOTICE_KINDS) notices.dismissNotice(kind);
    if (sessionId !== null) void sessions.acknowledgeStops();
  });

  quota.subscribe((counts, previous) => {
    if (counts.video + counts.audio < previous.video + previous.audio) notices.dismissNotice('liteLimit');
    const stopReason = sessions.store.getState().sessions.find(hasUnacknowledgedStop)?.stopReason;
    if (stopReason === 'liteLimit' && counts.video < previous.video) void sessions.acknowledgeStops();
  });
}
