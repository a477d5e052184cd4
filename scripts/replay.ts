// Runs WAV files through the app's triggers and prints one JSON line for each. See docs/triggers.md.
import { replayFile } from './replayFile';
import { parseReplayOptions } from './replayOptions';

async function replayFiles(args: string[]): Promise<void> {
  const { triggerConfig, paths } = parseReplayOptions(args);
  for (const path of paths) {
    const triggerTimesSec = await replayFile(path, triggerConfig).catch((error: Error) => {
      throw new Error(`Cannot replay WAV file ${path}: ${error.message}`);
    });
    console.log(JSON.stringify({ triggerTimesSec }));
  }
}

replayFiles(process.argv.slice(2)).catch((error: Error) => {
  // Some messages of node:util's parseArgs span several lines.
  console.error(error.message.replaceAll('\n', ' '));
  process.exitCode = 1;
});
