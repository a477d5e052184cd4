import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { muxClip, type MuxRequest } from '../src/core/media/muxClip';
import { createYielder } from '../src/core/time/createYielder';
import { createNodeFileTree } from './nodeFileTree';

const USAGE = 'npm run --silent mux -- --video FILE --audio FILE --video-start-sec N --clip-start-sec N --output FILE';

const OPTIONS = {
  video: { type: 'string' },
  audio: { type: 'string' },
  'video-start-sec': { type: 'string' },
  'clip-start-sec': { type: 'string' },
  output: { type: 'string' },
} as const;

type OptionName = keyof typeof OPTIONS;
type OptionValues = Partial<Record<OptionName, string | boolean>>;

/** Runs the app's muxer on the files that `args` names. An existing output is replaced only on success. */
export async function runMuxCommand(args: string[], workingDirectory: string): Promise<void> {
  const values = parseOptions(args);
  const request = {
    videoPath: resolve(workingDirectory, getString(values, 'video')),
    audioPath: resolve(workingDirectory, getString(values, 'audio')),
    videoStartSec: getNumber(values, 'video-start-sec'),
    clipStartSec: getNumber(values, 'clip-start-sec'),
    outputPath: resolve(workingDirectory, getString(values, 'output')),
  } satisfies MuxRequest;
  validatePaths({ video: request.videoPath, audio: request.audioPath }, request.outputPath);

  const files = createNodeFileTree(workingDirectory);
  const yielder = createYielder({ getMonotonicMs: () => performance.now(), yieldToEventLoop: () => setImmediate() });
  const temporaryPath = join(dirname(request.outputPath), `${randomUUID()}.tmp`);
  await muxClip({ files, yielder }, { ...request, outputPath: temporaryPath });
  await rename(temporaryPath, request.outputPath).finally(() => files.deleteFile(temporaryPath));
}

function parseOptions(args: string[]): OptionValues {
  // In strict mode parseArgs rejects a negative number as an option's value.
  const { values, tokens } = parseArgs({ args, options: OPTIONS, strict: false, tokens: true });
  for (const token of tokens) {
    if (token.kind !== 'option' || !Object.hasOwn(OPTIONS, token.name)) {
      throw new Error(`Unknown argument ${args[token.index]}. Usage: ${USAGE}`);
    }
    if (!token.value || token.value.startsWith('--')) throw new Error(`${token.rawName} needs a value`);
  }
  return values;
}

function getString(values: OptionValues, name: OptionName): string {
  const value = values[name];
  if (typeof value !== 'string') throw new Error(`--${name} is required. Usage: ${USAGE}`);
  return value;
}

function getNumber(values: OptionValues, name: OptionName): number {
  const text = getString(values, name);
  if (!Number.isFinite(Number(text))) throw new Error(`--${name} must be a number, received "${text}"`);
  return Number(text);
}

function validatePaths(inputPaths: Record<'video' | 'audio', string>, outputPath: string): void {
  const outputStats = statSync(outputPath, { throwIfNoEntry: false });
  if (outputStats && !outputStats.isFile()) throw new Error(`--output is not a regular file: ${outputPath}`);

  for (const [name, path] of Object.entries(inputPaths)) {
    const stats = statSync(path, { throwIfNoEntry: false });
    if (!stats) throw new Error(`--${name} does not exist: ${path}`);
    if (!stats.isFile()) throw new Error(`--${name} is not a regular file: ${path}`);
    if (stats.dev === outputStats?.dev && stats.ino === outputStats.ino) {
      throw new Error(`--output and --${name} are the same file: ${path}`);
    }
  }
}
