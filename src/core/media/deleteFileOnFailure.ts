import type { FileTree } from '../../ports/files';

/** Runs `operation`. If it rejects, deletes the file at `path` and rejects with the same error. */
export async function deleteFileOnFailure<Result>(
  files: FileTree,
  path: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    await files.deleteFile(path);
    throw error;
  }
}
