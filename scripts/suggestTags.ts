// Prints one JSON line of tag suggestions for each directory of WAV files. See `suggestTagsInDirectory` for its layout.
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { suggestTagsInDirectory } from './suggestTagsInDirectory';

const USAGE = 'Usage: npm run suggest-tags -- DIRECTORY..., each with tagged/TAG/*.wav and untagged/*.wav';

async function printSuggestions(args: string[], workingDirectory: string): Promise<void> {
  const { positionals: directories } = parseArgs({ args, allowPositionals: true });
  if (directories.length === 0) throw new Error(USAGE);
  for (const directory of directories) {
    console.log(JSON.stringify(await suggestTagsInDirectory(resolve(workingDirectory, directory))));
  }
}

// npm runs a script in the project's root and passes the caller's directory as INIT_CWD.
printSuggestions(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd()).catch((error: Error) => {
  console.error(`suggest-tags: ${error.message}`);
  process.exitCode = 1;
});
