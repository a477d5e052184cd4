/** Lists `directory` (`''` is the root) of a file system that is stored as a flat set of `filePaths`. */
export function listChildNames(
  filePaths: Iterable<string>,
  directory: string,
): { fileNames: string[]; directoryNames: string[] } {
  const prefix = directory === '' ? '' : `${directory}/`;
  const fileNames: string[] = [];
  const directoryNames = new Set<string>();
  for (const path of filePaths) {
    if (!path.startsWith(prefix)) continue;
    const separatorIndex = path.indexOf('/', prefix.length);
    if (separatorIndex === -1) fileNames.push(path.slice(prefix.length));
    else directoryNames.add(path.slice(prefix.length, separatorIndex));
  }
  return { fileNames, directoryNames: [...directoryNames] };
}
