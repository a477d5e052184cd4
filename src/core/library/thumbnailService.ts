import { Mutex } from 'async-mutex';
import type { Adapters } from '../../ports/adapters';
import { getThumbnailPath } from '../storage/paths';
import { applyTimeout } from '../time/timers';
import { isImageDark } from './isImageDark';
import type { LibraryIndex } from './libraryIndex';
import { needsThumbnail, type CameraRecording, type Recording } from './recording';

const THUMBNAILER_TIMEOUT_MS = 15_000;
/** The flash signal has ended and the exposure has settled by then. */
const THUMBNAIL_DELAY_SEC = 1;
/** Bounds the work that a launch spends on thumbnails which may fail every time. */
const MAX_REPAIR_COUNT = 50;
/** Rows per transaction while measuring. Each transaction makes the Library sort again. */
const MEASUREMENT_BATCH_ROW_COUNT = 100;

type ThumbnailFields = Pick<CameraRecording, 'thumbnailPath' | 'isDark'>;

/** No method rejects: a failure leaves `thumbnailPath` or `isDark` null, and `repairThumbnails` retries it. */
export interface ThumbnailService {
  createThumbnail(recording: Recording): Promise<void>;
  /** Creates up to `MAX_REPAIR_COUNT` missing thumbnails, then measures each one whose `isDark` is null. Newest first. */
  repairThumbnails(): Promise<void>;
}

function needsMeasurement(recording: Recording): boolean {
  return recording.kind !== 'audio' && recording.thumbnailPath !== null && recording.isDark === null;
}

export function createThumbnailService({
  clock,
  files,
  thumbnailer,
  library,
  logError,
}: Pick<Adapters, 'clock' | 'files' | 'thumbnailer' | 'logError'> & { library: LibraryIndex }): ThumbnailService {
  const mutex = new Mutex();

  function runThumbnailer<Result>(operation: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(() => applyTimeout(clock, 'thumbnailer', THUMBNAILER_TIMEOUT_MS, operation()));
  }

  async function measureThumbnail(id: string): Promise<ThumbnailFields> {
    const thumbnailPath = getThumbnailPath(id);
    try {
      return { thumbnailPath, isDark: isImageDark(await runThumbnailer(() => thumbnailer.readPixels(thumbnailPath))) };
    } catch (error) {
      logError(`Reading the pixels of ${thumbnailPath}`, error);
      return { thumbnailPath, isDark: null };
    }
  }

  async function storeThumbnailFields(ids: readonly string[]): Promise<void> {
    const fieldsById = new Map<string, ThumbnailFields>();
    for (const id of ids) {
      if (library.getRecording(id)) fieldsById.set(id, await measureThumbnail(id));
    }
    await library.commitChange(() => ({
      updatedRecordings: library.getRecordings(ids).map((row) => ({ ...row, ...fieldsById.get(row.id) })),
    }));
  }

  async function createThumbnail({ id, kind, filePath, preRollSec, durationSec }: Recording): Promise<void> {
    if (kind === 'audio') return;
    const thumbnailPath = getThumbnailPath(id);
    const endSec = durationSec ?? 0;
    // A fault can end a video within its pre-roll.
    const startSec = preRollSec < endSec ? preRollSec : 0;
    const timeSec = Math.min(startSec + THUMBNAIL_DELAY_SEC, (startSec + endSec) / 2);
    try {
      await runThumbnailer(() =>
        kind === 'video'
          ? thumbnailer.createVideoThumbnail(filePath, timeSec, thumbnailPath)
          : thumbnailer.createPhotoThumbnail(filePath, thumbnailPath),
      );
      await storeThumbnailFields([id]);
      if (!library.getRecording(id)) await files.deleteFile(thumbnailPath);
    } catch (error) {
      logError(`Creating the thumbnail of ${filePath}`, error);
    }
  }

  async function repairThumbnails(): Promise<void> {
    const { recordings } = library.store.getState();
    for (const recording of recordings.filter(needsThumbnail).slice(0, MAX_REPAIR_COUNT)) {
      await createThumbnail(recording);
    }
    const ids = recordings.filter(needsMeasurement).map(({ id }) => id);
    try {
      for (let index = 0; index < ids.length; index += MEASUREMENT_BATCH_ROW_COUNT) {
        await storeThumbnailFields(ids.slice(index, index + MEASUREMENT_BATCH_ROW_COUNT));
      }
    } catch (error) {
      logError(`Storing isDark of ${ids.length} recordings`, error);
    }
  }

  return { createThumbnail, repairThumbnails };
}
