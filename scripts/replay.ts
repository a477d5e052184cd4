// Runs WAV files through the app's trigger, or through a whole session, and prints one JSON line for each. See docs/triggers.md.
import { replayFile } from './replayFile';
import { parseReplayOptions, type ReplayOptions } from './replayOptions';
import { replaySession } from './replaySession';

async function replayPath(options: ReplayOptions, path: string, index: number): Promise<object> {
  if ('session' in options) return replaySession(path, index === 0 ? options.session.outputDirectory : undefined);
  return { triggerTimesSec: await replayFile(path, options.triggerConfig) };
}

async function replayFiles(args: string[]): Promise<void> {
  const options = parseReplayOptions(args);
  for (const [index, path] of options.paths.entries()) {
    const result = await replayPath(options, path, index).catch((error: Error) => {
      throw new Error(`Cannot replay WAV file ${path}: ${error.message}`);
    });
    console.log(JSON.stringify(result));
  }
}

replayFiles(process.argv.slice(2)).catch((error: Error) => {
  // Some messages of node:util's parseArgs span several lines.
  console.error(error.message.replaceAll('\n', ' '));
  process.exitCode = 1;
});
