import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { Adapters } from '../../../ports/adapters';
import type { FractionListener, SharedFile, TaskOptions } from '../../../ports/media';
import type { Observable } from '../../../ports/observable';
import type { CaptureState } from '../../capture/captureState';
import type { EditionLimits } from '../../edition';
import type { SharingService } from '../../library/sharing';
import { sumClipSizeBytes, type ArchiveClip } from './archiveClips';
import { createArchiveWriter, type Archive, type ArchiveDependencies, type ArchiveRequest } from './archiveWriter';
import type { Diary } from './diary';
import {
  createDocumentWriter,
  type DiaryOptions,
  type DocumentDependencies,
  type DocumentFormat,
} from './diaryDocuments';

/** For the PDF, the CSV and their copies. */
const DOCUMENT_SPACE_BYTES = 30_000_000;

type ArchiveOutcome =
  | ({ type: 'created' } & Archive)
  | { type: 'noSpace'; missingBytes: number }
  | { type: 'fullEditionOnly' | 'listening' | 'cancelled' };

/** Writes temporary files for the share sheet, one call at a time. The next share, arming or launch deletes them. */
export interface DiaryService {
  isArchiving: Observable<boolean>;
  createDocument(
    diary: Diary,
    format: DocumentFormat,
    options: DiaryOptions,
    onProgress: FractionListener,
  ): Promise<SharedFile>;
  /** Rejects on an I/O error. Only the outcome `created` leaves files. */
  createArchive(request: ArchiveRequest, task: TaskOptions): Promise<ArchiveOutcome>;
}

type Dependencies = DocumentDependencies &
  ArchiveDependencies &
  Pick<Adapters, 'shareSheet'> & {
    captureStore: Observable<CaptureState>;
    editionLimits: EditionLimits;
    sharing: SharingService;
    /** Launch empties `SHARE_DIRECTORY`. */
    waitForLaunch: () => Promise<void>;
  };

export function createDiaryService(dependencies: Dependencies): DiaryService {
  const { captureStore, editionLimits, files, shareSheet, sharing, waitForLaunch } = dependencies;
  const documentWriter = createDocumentWriter(dependencies);
  const archiveWriter = createArchiveWriter(dependencies, documentWriter);
  const isArchiving = createStore<boolean>(() => false);
  const mutex = new Mutex();

  function runInEmptyDirectory<Result>(writeFiles: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      await waitForLaunch();
      await sharing.deleteSharedCopies();
      return writeFiles();
    });
  }

  /** The archive, the ZIP writer's copies of its entries, and the extracted soundtracks exist at the same time. */
  function getRequiredBytes(clips: readonly ArchiveClip[]): number {
    const copyCount = shareSheet.needsSpaceForCopies ? 2 : 1;
    const soundtrackBytes = sumClipSizeBytes(clips.filter(({ isSoundtrack }) => isSoundtrack));
    return copyCount * sumClipSizeBytes(clips) + soundtrackBytes + DOCUMENT_SPACE_BYTES;
  }

  async function createArchive(request: ArchiveRequest, task: TaskOptions): Promise<ArchiveOutcome> {
    if (!editionLimits.canShareMultiple) return { type: 'fullEditionOnly' };
    // On Android, `computeSha256` would delay the recorder's native calls.
    if (captureStore.getState().phase !== 'idle') return { type: 'listening' };
    const missingBytes = getRequiredBytes(request.clips) - (await files.getFreeSpaceBytes());
    if (missingBytes > 0) return { type: 'noSpace', missingBytes };

    isArchiving.setState(true);
    try {
      return { type: 'created', ...(await archiveWriter.writeArchive(request, task)) };
    } catch (error) {
      await sharing.deleteSharedCopies();
      if (task.signal.aborted) return { type: 'cancelled' };
      throw error;
    } finally {
      isArchiving.setState(false);
    }
  }

  return {
    isArchiving,
    createDocument: (diary, format, options, onProgress) =>
      runInEmptyDirectory(() =>
        format === 'pdf'
          ? documentWriter.writePdf(diary, options, onProgress)
          : documentWriter.writeCsv(diary, options),
      ),
    createArchive: (request, task) => runInEmptyDirectory(() => createArchive(request, task)),
  };
}
