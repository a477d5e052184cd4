import {
  createSyntheticAudio,
  createSyntheticVideo,
  readSyntheticAudioLevels,
} from '../../../test/fakes/syntheticMedia';
import { createMuxDependencies } from '../../../test/fixtures/media/mediaFixtures';
import type { FileTree } from '../../ports/files';
import { muxClip } from './muxClip';

const IO_ERROR = new Error('Input/output error');
const LEVELS = Array.from({ length: 100 }, (_, index) => index);
const REQUEST = { videoPath: 'video', audioPath: 'audio', videoStartSec: 2, clipStartSec: 0, outputPath: 'clip' };

/** Runs a mux in which the file operation with the index `failureIndex` rejects. */
async function muxWithFailure(inputs: Record<string, Uint8Array>, failureIndex: number) {
  const { files, clock } = createMuxDependencies(inputs);
  const openPaths = new Set<string>();
  let operationCount = 0;

  async function injectFailure<Result>(operation: () => Result | Promise<Result>) {
    if (operationCount++ === failureIndex) throw IO_ERROR;
    return operation();
  }
  function trackHandle(path: string) {
    openPaths.add(path);
    return () => injectFailure(() => {}).finally(() => openPaths.delete(path));
  }
  const failingFiles: FileTree = {
    ...files,
    async openReader(path) {
      const { sizeBytes, readBytes } = await injectFailure(() => files.openReader(path));
      return { sizeBytes, readBytes: (...range) => injectFailure(() => readBytes(...range)), close: trackHandle(path) };
    },
    async openWriter(path) {
      const { writeBytes } = await injectFailure(() => files.openWriter(path));
      return {
        writeBytes: (bytes, offset) => injectFailure(() => writeBytes(bytes, offset)),
        close: trackHandle(path),
      };
    },
  };

  const error = await muxClip({ files: failingFiles, clock }, REQUEST).then(
    () => null,
    (reason) => reason,
  );
  return { error, operationCount, openPaths: [...openPaths], files };
}

describe('whichever file operation fails', () => {
  const outcomes: Awaited<ReturnType<typeof muxWithFailure>>[] = [];

  beforeAll(async () => {
    // The audio is large enough to need several reads and writes.
    const inputs = {
      video: await createSyntheticVideo({ durationSec: 8, container: 'mov', isPortrait: true }),
      audio: await createSyntheticAudio(LEVELS, { packetSizeBytes: 25_000 }),
    };
    const { operationCount } = await muxWithFailure(inputs, Infinity);
    for (let index = 0; index < operationCount; index++) outcomes.push(await muxWithFailure(inputs, index));
  });

  test('a rejection carries its error unchanged', () => {
    expect(new Set(outcomes.flatMap(({ error }) => error ?? []))).toEqual(new Set([IO_ERROR]));
  });

  test('a rejection leaves the inputs and no output', () => {
    for (const { files } of outcomes.filter(({ error }) => error))
      expect(files.listPaths()).toEqual(['audio', 'video']);
  });

  test('a mux that recovers, as from a failed read-ahead, writes the whole clip', async () => {
    expect.hasAssertions();
    for (const { files } of outcomes.filter(({ error }) => !error)) {
      expect(await readSyntheticAudioLevels(files.contents.get('clip')!)).toEqual(LEVELS);
    }
  });

  test('every file is closed', () => {
    for (const { openPaths } of outcomes) expect(openPaths).toEqual([]);
  });
});
