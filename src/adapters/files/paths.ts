const CACHE_PREFIX_PATTERN = /^cache(\/|$)/;

/** Splits a `FileStore` path into its system directory and the path inside that directory. */
export function parseStorePath(path: string): { root: 'cache' | 'document'; relativePath: string } {
  return {
    root: CACHE_PREFIX_PATTERN.test(path) ? 'cache' : 'document',
    relativePath: path.replace(CACHE_PREFIX_PATTERN, ''),
  };
}

/** `directory` is `''` for a path in the root. */
export function splitPath(path: string): { directory: string; name: string } {
  const separatorIndex = path.lastIndexOf('/');
  return { directory: path.slice(0, Math.max(separatorIndex, 0)), name: path.slice(separatorIndex + 1) };
}

export function convertUriToAbsolutePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace('file://', ''));
}
