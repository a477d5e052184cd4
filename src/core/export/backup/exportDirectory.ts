import type { FileReader, FileTree } from '../../../ports/files';
import { readFile, readSizeBytes, writeFile, writeTextFile } from '../fileAccess';
import { parseManifest, serializeManifest, type Manifest, type ParsedManifest } from './manifest';
import { TransferError } from './outcome';
import type { Transfer } from './transfer';

export const EXPORT_DIRECTORY_NAME = 'Sound Trigger library';
/** A manifest is parsed in memory. This holds about 10,000 recordings and 900 eight-hour sessions. */
export const MAX_MANIFEST_SIZE_BYTES = 64_000_000;

/**
 * A picked directory cannot rename, so a manifest is never replaced in place. Each export writes the next generation,
 * and an interrupted write leaves the previous one valid.
 */
const MANIFEST_NAME_PATTERN = /^sound-trigger-([1-9]\d{0,8})\.json$/;
/** Written first, so it identifies an export that was stopped before its manifest. */
const MARKER_FILE_NAME = 'About this Sound Trigger export.txt';
const MARKER_TEXT =
  'To bring these recordings into Sound Trigger, open Settings > Export and import, tap Import library and choose ' +
  'this folder. Keep its files together, and do not rename them.\n';
/** Expo's `TextDecoder` is written in JavaScript, so a larger chunk would block rendering. */
const READ_CHUNK_SIZE_BYTES = 32 * 1024;
const WRITE_CHUNK_LENGTH = 256 * 1024;

export interface ExportDirectory {
  files: FileTree;
  /** Of the manifests in it, newest first. */
  generations: number[];
}

export interface StoredManifest extends ParsedManifest {
  fileName: string;
  sizeBytes: number;
  /** True if a newer generation exists but is damaged. */
  isOutdated: boolean;
}

function getManifestName(generation: number): string {
  return `sound-trigger-${generation}.json`;
}

function createSubtree(files: FileTree, directory: string): FileTree {
  const resolvePath = (path: string): string => (path === '' ? directory : `${directory}/${path}`);
  return {
    computeSha256: (path) => files.computeSha256(resolvePath(path)),
    listDirectoryNames: (path) => files.listDirectoryNames(resolvePath(path)),
    listFileNames: (path) => files.listFileNames(resolvePath(path)),
    openReader: (path) => files.openReader(resolvePath(path)),
    openWriter: (path) => files.openWriter(resolvePath(path)),
    deleteFile: (path) => files.deleteFile(resolvePath(path)),
  };
}

async function listGenerations(files: FileTree): Promise<number[]> {
  const digits = (await files.listFileNames('')).flatMap((name) => MANIFEST_NAME_PATTERN.exec(name)?.[1] ?? []);
  return digits.map(Number).sort((a, b) => b - a);
}

/** `pickedDirectory` itself if it is an export, and otherwise its subdirectory `EXPORT_DIRECTORY_NAME`. */
export async function openExportDirectory(pickedDirectory: FileTree): Promise<ExportDirectory> {
  const fileNames = await pickedDirectory.listFileNames('');
  const isExport = fileNames.some((name) => name === MARKER_FILE_NAME || MANIFEST_NAME_PATTERN.test(name));
  const files = isExport ? pickedDirectory : createSubtree(pickedDirectory, EXPORT_DIRECTORY_NAME);
  return { files, generations: await listGenerations(files) };
}

export async function ensureMarkerFile({ files }: ExportDirectory): Promise<void> {
  const fileNames = await files.listFileNames('');
  if (!fileNames.includes(MARKER_FILE_NAME)) await writeTextFile(files, MARKER_FILE_NAME, MARKER_TEXT);
}

async function readText(reader: FileReader, fileName: string, transfer: Transfer): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const pieces: string[] = [];
  for (let offset = 0; offset < reader.sizeBytes; offset += READ_CHUNK_SIZE_BYTES) {
    await transfer.yieldIfDue();
    const endOffset = Math.min(offset + READ_CHUNK_SIZE_BYTES, reader.sizeBytes);
    const bytes = await reader.readBytes(offset, endOffset);
    try {
      pieces.push(decoder.decode(bytes, { stream: endOffset < reader.sizeBytes }));
    } catch {
      throw new TransferError({ type: 'manifestDamaged', fileName, cause: 'encoding' });
    }
  }
  return pieces.join('');
}

/** The newest manifest that is not damaged, or `null` if there is no manifest. Rejects if every one is damaged. */
export async function readManifest(
  { files, generations }: ExportDirectory,
  transfer: Transfer,
): Promise<StoredManifest | null> {
  const [generation, ...olderGenerations] = generations;
  if (generation === undefined) return null;
  const fileName = getManifestName(generation);
  try {
    return await readFile(files, fileName, async (reader) => {
      const { sizeBytes } = reader;
      if (sizeBytes > MAX_MANIFEST_SIZE_BYTES) {
        throw new TransferError({ type: 'manifestTooLarge', fileName, sizeBytes });
      }
      const manifest = await parseManifest(await readText(reader, fileName, transfer), fileName, transfer);
      return { ...manifest, fileName, sizeBytes, isOutdated: false };
    });
  } catch (error) {
    if (!isManifestDamage(error)) throw error;
    const olderManifest = await readIntactManifest({ files, generations: olderGenerations }, transfer);
    if (!olderManifest) throw error;
    return { ...olderManifest, isOutdated: true };
  }
}

/** As `readManifest`, but resolves with `null` if every manifest is damaged. */
export function readIntactManifest(directory: ExportDirectory, transfer: Transfer): Promise<StoredManifest | null> {
  return readManifest(directory, transfer).catch((error: unknown) => {
    if (!isManifestDamage(error)) throw error;
    return null;
  });
}

function isManifestDamage(error: unknown): boolean {
  return error instanceof TransferError && error.failure.type === 'manifestDamaged';
}

/** Writes the next generation and checks its stored size. Older generations stay. */
export async function writeManifest(
  { files, generations }: ExportDirectory,
  manifest: Manifest,
  transfer: Transfer,
): Promise<void> {
  const fileName = getManifestName((generations[0] ?? 0) + 1);
  let sizeBytes = 0;
  await writeFile(files, fileName, async (appendBytes) => {
    let bufferedText = '';

    async function flushText(): Promise<void> {
      await transfer.yieldIfDue();
      const bytes = new TextEncoder().encode(bufferedText);
      bufferedText = '';
      sizeBytes += bytes.length;
      if (sizeBytes > MAX_MANIFEST_SIZE_BYTES) throw new TransferError({ type: 'libraryTooLarge' });
      await appendBytes(bytes);
    }

    for (const piece of serializeManifest(manifest)) {
      if (bufferedText.length >= WRITE_CHUNK_LENGTH) await flushText();
      bufferedText += piece;
    }
    await flushText();
  });

  const storedSizeBytes = await readSizeBytes(files, fileName);
  if (storedSizeBytes !== sizeBytes) {
    throw new Error(`${fileName} must have ${sizeBytes} bytes after writing, found ${storedSizeBytes}`);
  }
}
