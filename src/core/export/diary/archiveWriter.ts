import type { Adapters } from '../../../ports/adapters';
import type { FractionListener, SharedFile, TaskOptions } from '../../../ports/media';
import { cutAudio } from '../../media/cutAudio';
import { UnreadableMediaError } from '../../media/UnreadableMediaError';
import { createYielder } from '../../time/createYielder';
import { writeTextFile } from '../../storage/fileAccess';
import type { ArchiveClip } from './archiveClips';
import { attachClips, type Diary } from './diary';
import { getDiaryFile, getTemporaryFile, type DiaryOptions, type DocumentWriter } from './diaryDocuments';

/** Each step's interval of the total progress. */
const PROGRESS_INTERVALS = { clips: [0, 0.35], pdf: [0.35, 0.5], checksums: [0.5, 0.7], zip: [0.7, 1] } as const;

export interface ArchiveRequest {
  diary: Diary;
  options: DiaryOptions;
  clips: readonly ArchiveClip[];
}

export interface Archive {
  file: SharedFile;
  /** Requested clips that are missing or damaged. Neither the archive nor its documents list them. */
  unreadableClips: ArchiveClip[];
}

interface ArchiveWriter {
  /** Rejects soon after an abort. The caller then empties `SHARE_DIRECTORY`, which holds everything that was written. */
  writeArchive(request: ArchiveRequest, task: TaskOptions): Promise<Archive>;
}

export type ArchiveDependencies = Pick<Adapters, 'clock' | 'files' | 'logError' | 'zipWriter'>;

function createStepTask({ signal, onProgress }: TaskOptions, step: keyof typeof PROGRESS_INTERVALS): TaskOptions {
  assertNotAborted(signal);
  const [startFraction, endFraction] = PROGRESS_INTERVALS[step];
  const onStepProgress: FractionListener = (fraction) =>
    onProgress(startFraction + fraction * (endFraction - startFraction));
  return { signal, onProgress: onStepProgress };
}

function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('writeArchive was aborted by its signal');
}

export function createArchiveWriter(
  { clock, files, logError, zipWriter }: ArchiveDependencies,
  documentWriter: DocumentWriter,
): ArchiveWriter {
  async function mapInSequence<Item, Result>(
    items: readonly Item[],
    { signal, onProgress }: TaskOptions,
    mapItem: (item: Item) => Promise<Result>,
  ): Promise<Result[]> {
    const yielder = createYielder(clock);
    const results: Result[] = [];
    for (const item of items) {
      assertNotAborted(signal);
      results.push(await mapItem(item));
      if (!yielder.isDue()) continue;
      onProgress(results.length / items.length);
      await yielder.yieldToEventLoop();
    }
    onProgress(1);
    return results;
  }

  /** Resolves with `clip` with the paths of the files to attach. */
  async function prepareClip(clip: ArchiveClip): Promise<ArchiveClip> {
    for (const { path } of clip.files) {
      await files.getSizeBytes(path).catch((cause: unknown) => {
        throw new UnreadableMediaError(path, 'the file does not exist', { cause });
      });
    }
    if (!clip.isSoundtrack) return clip;
    const { path, fileName } = clip.files[0]!;
    const soundtrack = getTemporaryFile(fileName);
    const request = { audioPath: path, startSec: 0, endSec: Infinity, outputPath: soundtrack.path };
    await cutAudio({ files, yielder: createYielder(clock) }, request);
    return { ...clip, files: [soundtrack] };
  }

  /** Resolves with `null` for an unreadable clip. A failed write rejects. */
  function prepareReadableClip(clip: ArchiveClip): Promise<ArchiveClip | null> {
    return prepareClip(clip).catch((error: unknown) => {
      if (!(error instanceof UnreadableMediaError)) throw error;
      logError(`Attaching clip ${clip.label}`, error);
      return null;
    });
  }

  /** In the format of `sha256sum`. */
  async function writeChecksums(entries: readonly SharedFile[], task: TaskOptions): Promise<SharedFile> {
    const lines = await mapInSequence(
      entries,
      task,
      async ({ path, fileName }) => `${await files.computeSha256(path)}  ${fileName}\n`,
    );
    const file = getTemporaryFile('SHA256SUMS');
    await writeTextFile(files, file.path, lines.join(''));
    return file;
  }

  return {
    async writeArchive({ diary, options, clips }, task) {
      const preparedClips = await mapInSequence(clips, createStepTask(task, 'clips'), prepareReadableClip);
      const attachedClips = preparedClips.filter((clip) => clip !== null);
      const attachedDiary = attachClips(diary, attachedClips);
      const entries = [
        await documentWriter.writePdf(attachedDiary, options, createStepTask(task, 'pdf').onProgress),
        await documentWriter.writeCsv(attachedDiary, options),
        ...attachedClips.flatMap((clip) => clip.files),
      ];
      const checksumFile = await writeChecksums(entries, createStepTask(task, 'checksums'));
      const file = getDiaryFile(diary, 'zip');
      await zipWriter.writeZip([...entries, checksumFile], file.path, createStepTask(task, 'zip'));
      assertNotAborted(task.signal);
      return { file, unreadableClips: clips.filter((_, index) => preparedClips[index] === null) };
    },
  };
}
