import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { parseMedia, readMediaFixture } from '../test/fixtures/media/mediaFixtures';
import { runMuxCommand } from './muxCommand';

const VALID_ARGUMENTS =
  '--video video.mov --audio audio.m4a --video-start-sec 2 --clip-start-sec 0.5 --output clip.mp4';

let directory: string;

/** A repeated option overrides the valid one. */
function runCommand(extraArguments = '') {
  return runMuxCommand(`${VALID_ARGUMENTS} ${extraArguments}`.trim().split(' '), directory);
}

function readFiles() {
  return Object.fromEntries(readdirSync(directory).map((name) => [name, readFileSync(join(directory, name))]));
}

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'mux-test-'));
  writeFileSync(join(directory, 'video.mov'), readMediaFixture('portrait.mov'));
  writeFileSync(join(directory, 'audio.m4a'), readMediaFixture('aac.m4a'));
  writeFileSync(join(directory, 'notes.txt'), 'Not media');
});

afterEach(() => rmSync(directory, { recursive: true }));

test('writes the clip and no other file', async () => {
  const initialFiles = readFiles();

  await runCommand();

  const { 'clip.mp4': clip, ...otherFiles } = readFiles();
  expect(await parseMedia(clip!)).toMatchObject({ codecs: ['avc', 'aac'], durationSec: 4.5 });
  expect(otherFiles).toEqual(initialFiles);
});

test('accepts negative times', async () => {
  await runCommand('--video-start-sec -0.2 --clip-start-sec -1');

  expect((await parseMedia(readFiles()['clip.mp4']!)).durationSec).toBeCloseTo(3);
});

test('names a missing option', async () => {
  await expect(runMuxCommand(['--video', 'video.mov'], directory)).rejects.toThrow('--audio is required');
});

test.each([
  ['--speed 2', 'Unknown argument --speed'],
  ['extra.mov', 'Unknown argument extra.mov'],
  ['--output', '--output needs a value'],
  ['--output --video video.mov', '--output needs a value'],
  ['--clip-start-sec 2s', '--clip-start-sec must be a number, received "2s"'],
  ['--video missing.mov', '--video does not exist'],
  ['--audio .', '--audio is not a regular file'],
  ['--output .', '--output is not a regular file'],
  ['--output ./video.mov', '--output and --video are the same file'],
  ['--video notes.txt', 'notes.txt: the file is not a MOV, MP4 or M4A file'],
  ['--video audio.m4a --output notes.txt', 'audio.m4a: the file has no playable video track'],
])('rejects %s and changes no file', async (extraArguments, expectedMessage) => {
  const initialFiles = readFiles();

  await expect(runCommand(extraArguments)).rejects.toThrow(expectedMessage);
  expect(readFiles()).toEqual(initialFiles);
});
