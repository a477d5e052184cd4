import { createSyntheticAudio, createSyntheticVideo } from '../../../test/fakes/syntheticMedia';
import { createMuxDependencies, readMediaFixture } from '../../../test/fixtures/media/mediaFixtures';
import type { FileTree } from '../../ports/files';
import { muxClip } from './muxClip';

const IO_ERROR = new Error('Input/output error');
const LEVELS = Array.from({ length: 100 }, (_, index) => index);
const REQUEST = { videoPath: 'video', audioPath: 'audio', videoStartSec: 2, clipStartSec: 0, outputPath: 'clip' };

/** Runs a mux in which the file operation with the index `failureIndex` rejects. */
async function muxWithFailure(inputs: Record<string, Uint8Array>, failureIndex: number) {
  const { files, yielder } = createMuxDependencies(inputs);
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

  const error = await muxClip({ files: failingFiles, yielder }, REQUEST).then(
    () => null,
    (reason) => reason,
  );
  return { error, operationCount, openPaths: [...openPaths], files };
}

describe('whichever file operation fails', () => {
  const outcomes: Awaited<ReturnType<typeof muxWithFailure>>[] = [];

  beforeAll(async () => {
    const inputs = {
      video: await createSyntheticVideo({ durationSec: 8, container: 'mov', isPortrait: true }),
      audio: await createSyntheticAudio(LEVELS),
    };
    const { operationCount } = await muxWithFailure(inputs, Infinity);
    for (let index = 0; index < operationCount; index++) outcomes.push(await muxWithFailure(inputs, index));
  });

  test('the mux rejects with its error', () => {
    expect(new Set(outcomes.map(({ error }) => error))).toEqual(new Set([IO_ERROR]));
  });

  test('the inputs remain, and no output', () => {
    for (const { files } of outcomes) expect(files.listPaths()).toEqual(['audio', 'video']);
  });

  test('every file is closed', () => {
    for (const { openPaths } of outcomes) expect(openPaths).toEqual([]);
  });
});

test.each([
  ['video', 'openGop.mp4'],
  ['video', 'fragmented.mov'],
  ['audio', 'aac.m4a'],
])('a damaged byte in the %s file %s gives a clip, or an error that names the file', async (path, fileName) => {
  const inputs = { video: readMediaFixture('landscape.mp4'), audio: await createSyntheticAudio(LEVELS) };
  const bytes = readMediaFixture(fileName);
  const outcomes = new Set();

  for (let offset = Buffer.from(bytes).indexOf('moov'); offset < bytes.length; offset++) {
    const dependencies = createMuxDependencies({ ...inputs, [path]: bytes.with(offset, bytes[offset]! ^ 0xff) });
    const request = { ...REQUEST, audioPath: path === 'audio' ? path : null };
    outcomes.add(
      await muxClip(dependencies, request).then(
        () => 'clip',
        (error) => `${error.name} at ${error.path}`,
      ),
    );
  }

  expect(outcomes).toEqual(new Set(['clip', `UnreadableMediaError at ${path}`]));
});
