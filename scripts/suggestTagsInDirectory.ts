import { readdirSync, statSync } from 'node:fs';
import { extname, join } from 'node:path';
import { createTrigger } from '../src/core/audio/createTrigger';
import { DEFAULT_SETTINGS, getTriggerConfig } from '../src/core/settings/settings';
import { createFingerprintBuilder } from '../src/core/similarity/fingerprintBuilder';
import { createTagSuggester } from '../src/core/similarity/tagSuggester';
import type { LabeledFingerprint } from '../src/core/similarity/trainingSet';
import type { Yielder } from '../src/core/time/createYielder';
import { SAMPLE_RATE_HZ } from '../src/ports/microphone';
import { readWavFile, type WavAudio } from './readWavFile';

const BLOCKING_YIELDER: Yielder = { isDue: () => false, yieldToEventLoop: async () => {} };

function isDirectory(path: string): boolean {
  return statSync(path, { throwIfNoEntry: false })?.isDirectory() ?? false;
}

/** Omits hidden entries, such as the `._0.wav` metadata files of macOS. */
function listEntryNames(directory: string): string[] {
  if (!isDirectory(directory)) throw new Error(`Expected a directory at ${directory}`);
  return readdirSync(directory)
    .filter((name) => !name.startsWith('.'))
    .sort();
}

function listWavNames(directory: string): string[] {
  return listEntryNames(directory).filter((name) => extname(name).toLowerCase() === '.wav');
}

async function computeFingerprint({ sampleRateHz, readBuffers }: WavAudio): Promise<string | null> {
  if (sampleRateHz < SAMPLE_RATE_HZ) {
    throw new RangeError(`sampleRateHz must be at least ${SAMPLE_RATE_HZ}, received ${sampleRateHz}`);
  }
  const trigger = createTrigger(getTriggerConfig(DEFAULT_SETTINGS), sampleRateHz);
  const builder = createFingerprintBuilder();
  for await (const buffer of readBuffers()) builder.addReading(trigger.processBuffer(buffer));
  return builder.getFingerprint();
}

async function readRecording(path: string, tagIds: string[]): Promise<LabeledFingerprint> {
  const fingerprint = await readWavFile(path, computeFingerprint).catch((error: Error) => {
    throw new Error(`Cannot read WAV file ${path}: ${error.message}`);
  });
  return { fingerprint, tagIds, refusedTagIds: [] };
}

/**
 * Learns from `directory/tagged/TAG/*.wav`, and returns a tag or `null` for each of `directory/untagged/*.wav`, by file
 * name. Each file passes through the trigger and the fingerprint builder as one capture with the default settings.
 */
export async function suggestTagsInDirectory(directory: string): Promise<Record<string, string | null>> {
  const taggedDirectory = join(directory, 'tagged');
  const untaggedDirectory = join(directory, 'untagged');
  const tagNames = listEntryNames(taggedDirectory).filter((name) => isDirectory(join(taggedDirectory, name)));
  const untaggedNames = listWavNames(untaggedDirectory);

  const examples: LabeledFingerprint[] = [];
  for (const tagName of tagNames) {
    const tagDirectory = join(taggedDirectory, tagName);
    for (const name of listWavNames(tagDirectory)) {
      examples.push(await readRecording(join(tagDirectory, name), [tagName]));
    }
  }
  const suggester = createTagSuggester();
  await suggester.trainModels(examples, BLOCKING_YIELDER);

  const suggestions: Record<string, string | null> = {};
  for (const name of untaggedNames) {
    const recording = await readRecording(join(untaggedDirectory, name), []);
    suggester.matchRecording(recording);
    suggestions[name] = suggester.getSuggestedTagId(recording);
  }
  return suggestions;
}
