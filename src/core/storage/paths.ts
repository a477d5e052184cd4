import { z } from 'zod';
import type { FileTree } from '../../ports/files';

export const RECORDINGS_DIRECTORY = 'recordings';
export const THUMBNAILS_DIRECTORY = 'thumbs';
/** Files that are not recordings yet. Launch deletes those that no capture needs. */
export const PENDING_DIRECTORY = 'pending';

export const MAX_ID_LENGTH = 64;

/** An id becomes part of keys and file names, so it has no separator or dot. */
export const idSchema = z
  .string()
  .regex(/^[\w-]+$/)
  .max(MAX_ID_LENGTH);

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Lowercase, without the dot. */
export function getExtension(path: string): string {
  return path.slice(path.lastIndexOf('.') + 1).toLowerCase();
}

/** The id that a file's name starts with, such as `a1` for `pending/a1.camera.mov`. */
export function getIdFromPath(path: string): string {
  const fileName = getFileName(path);
  return fileName.slice(0, fileName.indexOf('.'));
}

export function getRecordingPath(id: string, extension: string): string {
  return `${RECORDINGS_DIRECTORY}/${id}.${extension}`;
}

export function getThumbnailPath(id: string): string {
  return `${THUMBNAILS_DIRECTORY}/${id}.jpg`;
}

export async function listFilePaths(files: FileTree, directory: string): Promise<string[]> {
  return (await files.listFileNames(directory)).map((fileName) => `${directory}/${fileName}`);
}

export async function deleteFiles(files: FileTree, paths: Iterable<string>): Promise<void> {
  for (const path of paths) await files.deleteFile(path);
}
