import type { LocationFix } from '../../../ports/location';
import { isSoundMissing, type Recording } from '../../library/recording';
import type { RecordingService } from '../../library/recordingService';
import type { NoticeKind, Notices } from '../../notices';
import type { SaveQueue } from '../saving/saveQueue';
import type { ClipRequest } from '../session/clipRequest';
import type { Clip } from './clip';

interface Dependencies {
  saveQueue: SaveQueue;
  recordings: RecordingService;
  notices: Notices;
}

/** The notice to add if the saved `rows` lack the request's `kind` or its sound. */
function findLossNotice({ kind, hasSound }: ClipRequest, rows: readonly Recording[]): NoticeKind | null {
  if (kind === 'audio') return null;
  if (rows.length === 0) return 'captureLost';
  if (!rows.some((row) => row.kind === kind)) return 'savedAsAudio';
  return hasSound && rows.some(isSoundMissing) ? 'soundLost' : null;
}

/**
 * Saves a stopped `clip` without waiting for `pendingFix`, and adds a late fix to its rows afterwards. Rejects only if
 * that update fails.
 */
export async function saveClip(
  { saveQueue, recordings, notices }: Dependencies,
  clip: Clip,
  pendingFix: Promise<LocationFix | null>,
): Promise<void> {
  const outcome = await saveQueue.saveCapture(clip.writer);
  // `connectSaveQueue` reports a failure.
  if (outcome.status === 'failed') return;
  const rows = outcome.status === 'saved' ? outcome.recordings : [];
  const noticeKind = findLossNotice(clip.request, rows);
  if (noticeKind) notices.addNotice(noticeKind);

  const fix = await pendingFix;
  for (const { id, lat } of rows) {
    if (fix && lat === null) await recordings.updateRecording(id, fix);
  }
}
