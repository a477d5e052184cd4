import { fourCcToUint32 } from '@svta/cml-iso-bmff';

import type { FileReader, FileTree } from '../../../ports/files';
import { readFile, readRange, writeFile } from '../../storage/fileAccess';
import { sumBy } from '../../sumBy';
import type { MediaDependencies } from '../mediaDependencies';
import { LARGE_BOX_HEADER_SIZE_BYTES, LARGE_SIZE_MARKER } from './box';
import { encodeFileType, encodeMovie } from './encodeMovie';
import { interleaveTracks, listInputRanges } from './interleaveTracks';
import { createSampleTableBuilder, type SampleTable } from './sampleTableBuilder';
import type { Track } from './track';
import { encodeWords, splitIntoWords } from './words';

/** Keeps the input of each of `tracks` open while `readInputs` runs. */
function openInputs(
  files: FileTree,
  [track, ...otherTracks]: readonly Track[],
  readInputs: (readers: FileReader[]) => Promise<void>,
): Promise<void> {
  if (!track) return readInputs([]);
  return readFile(files, track.path, (reader) =>
    openInputs(files, otherTracks, (otherReaders) => readInputs([reader, ...otherReaders])),
  );
}

function encodeDataHeader(tracks: readonly Track[]): Uint8Array {
  const dataSizeBytes = sumBy(tracks, ({ packets }) => sumBy(packets, (packet) => packet.sizeBytes));
  const sizeWords = splitIntoWords(LARGE_BOX_HEADER_SIZE_BYTES + dataSizeBytes);
  return encodeWords([LARGE_SIZE_MARKER, fourCcToUint32('mdat'), ...sizeWords]);
}

/**
 * Writes the packets of `tracks`, interleaved by time, and then their index. Rejects with `UnreadableMediaError` if a
 * codec cannot be copied. An I/O error passes through unchanged. No failure leaves a partial output.
 */
export async function writeMp4(
  { files, yielder }: MediaDependencies,
  tracks: readonly Track[],
  outputPath: string,
): Promise<void> {
  const tableBuilders = tracks.map(createSampleTableBuilder);
  await yielder.yieldToEventLoop();
  const headers = [encodeFileType(), encodeDataHeader(tracks)];

  await writeFile(files, outputPath, async (appendBytes) => {
    for (const header of headers) await appendBytes(header);
    let outputOffset = sumBy(headers, (header) => header.length);

    await openInputs(files, tracks, async (readers) => {
      for (const { trackIndex, packets } of interleaveTracks(tracks)) {
        tableBuilders[trackIndex]!.addChunk(packets, outputOffset);
        for (const { startOffset, endOffset } of listInputRanges(packets)) {
          if (yielder.isDue()) await yielder.yieldToEventLoop();
          await appendBytes(await readRange(readers[trackIndex]!, tracks[trackIndex]!.path, startOffset, endOffset));
          outputOffset += endOffset - startOffset;
        }
      }
    });

    const tables: SampleTable[] = [];
    for (const tableBuilder of tableBuilders) {
      await yielder.yieldToEventLoop();
      tables.push(tableBuilder.buildTable());
    }
    await appendBytes(encodeMovie(tables));
  });
}
