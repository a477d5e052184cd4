import { parseArgs } from 'node:util';
import { sensitivitySchema, triggerConfigSchema, type TriggerConfig } from '../src/core/audio/trigger';

const USAGE =
  'replay (--trigger level --threshold <0-100|suggest> | --trigger adaptive [--sensitivity low|medium|high] | ' +
  '--session [--output-directory DIR]) FILE.wav...';

export type ReplayTriggerConfig = TriggerConfig | { mode: 'suggestedLevel' };

export type ReplayOptions =
  | { paths: string[]; triggerConfig: ReplayTriggerConfig }
  | { paths: string[]; session: { outputDirectory: string | undefined } };

function createOptionError(name: string, expected: string, received: string | undefined): Error {
  return new Error(`--${name} must be ${expected}, received ${received === undefined ? 'nothing' : `"${received}"`}`);
}

function parseLevelConfig(threshold: string | undefined): ReplayTriggerConfig {
  if (threshold === 'suggest') return { mode: 'suggestedLevel' };
  // Number('') is 0, which would pass as a threshold.
  const result = triggerConfigSchema.safeParse({
    mode: 'level',
    threshold: threshold?.trim() ? Number(threshold) : NaN,
  });
  if (!result.success) throw createOptionError('threshold', 'a number from 0 to 100 or suggest', threshold);
  return result.data;
}

function parseAdaptiveConfig(sensitivity = 'medium'): ReplayTriggerConfig {
  const result = sensitivitySchema.safeParse(sensitivity);
  if (!result.success) throw createOptionError('sensitivity', 'low, medium or high', sensitivity);
  return { mode: 'adaptive', sensitivity: result.data };
}

/** Throws an error that names the invalid argument. */
export function parseReplayOptions(args: string[]): ReplayOptions {
  const { values, positionals: paths } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      trigger: { type: 'string' },
      threshold: { type: 'string' },
      sensitivity: { type: 'string' },
      session: { type: 'boolean' },
      'output-directory': { type: 'string' },
    },
  });
  if (paths.length === 0) throw new Error(`At least one WAV file is required. Usage: ${USAGE}`);
  const { session, 'output-directory': outputDirectory, ...triggerValues } = values;
  if (session) {
    const [name] = Object.keys(triggerValues);
    if (name !== undefined) throw new Error(`--session uses the default settings, so it excludes --${name}`);
    return { paths, session: { outputDirectory } };
  }
  if (outputDirectory !== undefined) throw new Error('--output-directory requires --session');
  switch (values.trigger) {
    case 'level':
      if (values.sensitivity !== undefined) throw new Error('--sensitivity requires --trigger adaptive');
      return { triggerConfig: parseLevelConfig(values.threshold), paths };
    case 'adaptive':
      if (values.threshold !== undefined) throw new Error('--threshold requires --trigger level');
      return { triggerConfig: parseAdaptiveConfig(values.sensitivity), paths };
    default:
      throw createOptionError('trigger', 'level or adaptive', values.trigger);
  }
}
