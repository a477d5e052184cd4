import type { FileTree } from '../../../ports/files';
import { listFilePaths, RECORDINGS_DIRECTORY, THUMBNAILS_DIRECTORY } from '../../storage/paths';
import { writeTextFile } from '../../storage/fileAccess';
import type { Yielder } from '../../time/createYielder';

export const EXPORT_DIRECTORY_NAME = 'Sound Trigger library';

const MEDIA_DIRECTORIES = [RECORDINGS_DIRECTORY, THUMBNAILS_DIRECTORY];
/** A file manager that keeps two files of one name adds a suffix, as in `sound-trigger-1 (2).json`. */
const MANIFEST_NAME_PATTERN = /^sound-trigger-(\d{1,9}).*\.json$/i;
/** Written first, so it identifies an export that was stopped before its manifest. */
const MARKER_FILE_NAME = 'About this Sound Trigger export.txt';
const MARKER_TEXT =
  'To bring these recordings into Sound Trigger, open Settings > Export and import, tap Import library and choose ' +
  'this folder. Keep its files together, and do not rename them.\n';

/** The recordings and thumbnails of the library or of an export, from one listing per directory. */
export interface MediaFiles<Files extends FileTree = FileTree> {
  files: Files;
  /** Maps the lowercase path of each file, as a row would state it, to its path in `files`. */
  storedPaths: ReadonlyMap<string, string>;
}

export interface ExportDirectory extends MediaFiles {
  /** Of the export in the picked directory: `''`, or a name followed by `/`. */
  pathPrefix: string;
  /** Highest generation first. */
  manifestFiles: { path: string; generation: number }[];
  /** Where to write the file whose row states `path`. It keeps the case of an existing file or directory. */
  getOutputPath(path: string): string;
}

export function getManifestPath({ pathPrefix }: ExportDirectory, generation: number): string {
  return `${pathPrefix}sound-trigger-${generation}.json`;
}

/** The `storedPaths` of the directories `pathPrefix + name`, for each of `directoryNames`. */
async function listStoredPaths(
  files: FileTree,
  pathPrefix: string,
  directoryNames: readonly string[],
  yielder: Yielder,
): Promise<Map<string, string>> {
  const storedPaths = new Map<string, string>();
  for (const name of directoryNames) {
    await yielder.yieldToEventLoop();
    for (const path of await listFilePaths(files, pathPrefix + name)) {
      storedPaths.set(path.slice(pathPrefix.length).toLowerCase(), path);
      if (yielder.isDue()) await yielder.yieldToEventLoop();
    }
  }
  return storedPaths;
}

export async function listLibraryFiles<Files extends FileTree>(
  files: Files,
  yielder: Yielder,
): Promise<MediaFiles<Files>> {
  return { files, storedPaths: await listStoredPaths(files, '', MEDIA_DIRECTORIES, yielder) };
}

/** Copying through another file system can change the case of names. */
function findNameIgnoringCase(names: readonly string[], name: string): string {
  return names.find((candidate) => candidate.toLowerCase() === name.toLowerCase()) ?? name;
}

async function isExportDirectory(files: FileTree, directory: string): Promise<boolean> {
  return (await files.listFileNames(directory)).some(
    (name) => name === MARKER_FILE_NAME || MANIFEST_NAME_PATTERN.test(name),
  );
}

async function openExportDirectory(files: FileTree, directory: string, yielder: Yielder): Promise<ExportDirectory> {
  const pathPrefix = directory === '' ? '' : `${directory}/`;
  const directoryNames = await files.listDirectoryNames(directory);
  const mediaDirectoryNames = directoryNames.filter((name) => MEDIA_DIRECTORIES.includes(name.toLowerCase()));
  const storedPaths = await listStoredPaths(files, pathPrefix, mediaDirectoryNames, yielder);
  const manifestFiles = (await files.listFileNames(directory)).flatMap((name) => {
    const match = MANIFEST_NAME_PATTERN.exec(name);
    return match ? { path: pathPrefix + name, generation: Number(match[1]) } : [];
  });

  return {
    files,
    pathPrefix,
    storedPaths,
    manifestFiles: manifestFiles.sort((a, b) => b.generation - a.generation),
    getOutputPath: (path) =>
      storedPaths.get(path.toLowerCase()) ??
      pathPrefix + path.replace(/^[^/]+/, (name) => findNameIgnoringCase(directoryNames, name)),
  };
}

/** `pickedDirectory` itself if it is an export, and otherwise its subdirectory `EXPORT_DIRECTORY_NAME`. */
export async function openExportDestination(pickedDirectory: FileTree, yielder: Yielder): Promise<ExportDirectory> {
  if (await isExportDirectory(pickedDirectory, '')) return openExportDirectory(pickedDirectory, '', yielder);
  const directoryNames = await pickedDirectory.listDirectoryNames('');
  return openExportDirectory(pickedDirectory, findNameIgnoringCase(directoryNames, EXPORT_DIRECTORY_NAME), yielder);
}

/** Every export among `pickedDirectory` and the visible directories directly in it. */
export async function openImportSources(pickedDirectory: FileTree, yielder: Yielder): Promise<ExportDirectory[]> {
  const directoryNames = (await pickedDirectory.listDirectoryNames('')).filter((name) => !name.startsWith('.'));
  const sources: ExportDirectory[] = [];
  for (const directory of ['', ...directoryNames]) {
    if (await isExportDirectory(pickedDirectory, directory))
      sources.push(await openExportDirectory(pickedDirectory, directory, yielder));
  }
  return sources;
}

export async function ensureMarkerFile({ files, pathPrefix }: ExportDirectory): Promise<void> {
  const fileNames = await files.listFileNames(pathPrefix.slice(0, -1));
  if (!fileNames.includes(MARKER_FILE_NAME)) await writeTextFile(files, pathPrefix + MARKER_FILE_NAME, MARKER_TEXT);
}
