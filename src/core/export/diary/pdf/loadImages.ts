import { z } from 'zod';
import type { Adapters } from '../../../../ports/adapters';
import type { FractionListener } from '../../../../ports/media';
import { runBulkOperation } from '../../../library/bulkOperation';
import type { Recording } from '../../../library/recording';
import { getPeakLoudness } from '../../../sessions/incident';
import { getThumbnailPath } from '../../../storage/paths';
import { readFile } from '../../../storage/fileAccess';
import { findCoverRecording, type DiaryEntry } from '../diaryEntry';

/** The print engine holds each image decoded, at about 0.3 MB. */
const MAX_IMAGE_COUNT = 200;
/** Keeps the PDF small enough for email. */
const MAX_IMAGE_TOTAL_BYTES = 6_000_000;

export interface DiaryImages {
  /** JPEG data URIs. */
  urisByReference: ReadonlyMap<string, string>;
  /** True if `MAX_IMAGE_COUNT` or `MAX_IMAGE_TOTAL_BYTES` left an entry without its image. */
  isLimited: boolean;
}

/**
 * Reads one thumbnail for each of `entries`, loudest first, up to the limits. An unreadable one is skipped. A recording
 * that covers several entries appears in the loudest of them.
 */
export async function loadImages(
  dependencies: Pick<Adapters, 'clock' | 'files' | 'logError'>,
  entries: readonly DiaryEntry[],
  onProgress: FractionListener,
): Promise<DiaryImages> {
  const referencesByRecording = new Map<Recording, string>();
  for (const entry of [...entries].sort((a, b) => getPeakLoudness(b.peak) - getPeakLoudness(a.peak))) {
    const recording = findCoverRecording(entry);
    if (recording && !referencesByRecording.has(recording)) referencesByRecording.set(recording, entry.reference);
  }
  const recordings = [...referencesByRecording.keys()].slice(0, MAX_IMAGE_COUNT);
  const urisByReference = new Map<string, string>();
  let totalBytes = 0;

  function loadImage(recording: Recording): Promise<void> {
    return readFile(dependencies.files, getThumbnailPath(recording.id), async (reader) => {
      totalBytes += reader.sizeBytes;
      if (totalBytes > MAX_IMAGE_TOTAL_BYTES) return;
      const base64 = z.util.uint8ArrayToBase64(await reader.readBytes(0, reader.sizeBytes));
      urisByReference.set(referencesByRecording.get(recording)!, `data:image/jpeg;base64,${base64}`);
    });
  }

  await runBulkOperation(dependencies, recordings, loadImage, (count) => onProgress(count / recordings.length));
  return {
    urisByReference,
    isLimited: referencesByRecording.size > MAX_IMAGE_COUNT || totalBytes > MAX_IMAGE_TOTAL_BYTES,
  };
}
