import type { FileReader, FileTree } from '../../../ports/files';
import { getFileName } from '../../storage/paths';
import { readFile, readSizeBytes } from '../../storage/fileAccess';
import type { ExportDirectory } from './exportDirectory';
import { EMPTY_MANIFEST, type Manifest, type ManifestAncestry } from './manifest';
import { mergeManifests } from './mergeManifests';
import { TransferError, type ManifestDamage, type Omission } from './outcome';
import { parseManifest, type ParsedManifest } from './parseManifest';
import type { Transfer } from './transfer';

/** A manifest is parsed in memory. */
export const MAX_MANIFEST_SIZE_BYTES = 64_000_000;
/** Expo's `TextDecoder` is written in JavaScript, so a larger chunk would block rendering. */
const READ_CHUNK_SIZE_BYTES = 32 * 1024;
const REPLACEMENT_CHARACTER = '\ufffd';

export interface StoredManifests {
  /** The merge of everything that could be read. */
  manifest: Manifest;
  /** The manifests whose whole content is in `manifest`. A superseded one is also included in a later one. */
  intactManifests: { path: string; sha256: string; isSuperseded: boolean }[];
  /** The hashes of all other manifests. Only those that no later one lists add to the next two fields. */
  salvagedSha256s: string[];
  damagedManifests: ManifestDamage[];
  rejectedEntries: Omission[];
  /** The total size of the manifests that were parsed. */
  sizeBytes: number;
}

/** Resolves with `null` if `decoder` rejects the bytes. A character that the end of the file cuts off is dropped. */
async function readLines(reader: FileReader, decoder: TextDecoder, transfer: Transfer): Promise<string[] | null> {
  const lines = [''];
  for (let offset = 0; offset < reader.sizeBytes; offset += READ_CHUNK_SIZE_BYTES) {
    await transfer.yieldIfDue();
    const bytes = await reader.readBytes(offset, Math.min(offset + READ_CHUNK_SIZE_BYTES, reader.sizeBytes));
    try {
      const [continuation, ...nextLines] = decoder.decode(bytes, { stream: true }).split('\n');
      lines.push(lines.pop()! + continuation, ...nextLines);
    } catch {
      return null;
    }
  }
  return lines;
}

async function readManifest(files: FileTree, path: string, transfer: Transfer): Promise<ParsedManifest> {
  const decodeFile = (options: { fatal: boolean }): Promise<string[] | null> =>
    readFile(files, path, (reader) => readLines(reader, new TextDecoder('utf-8', options), transfer));
  const lines = await decodeFile({ fatal: true });
  if (lines !== null) return parseManifest(lines, transfer);

  const intactLines = (await decodeFile({ fatal: false }))!.filter((line) => !line.includes(REPLACEMENT_CHARACTER));
  return { ...(await parseManifest(intactLines, transfer)), damageCause: 'encoding' };
}

/** Reads and merges each manifest of `directories` that no intact one includes. */
export async function readManifests(
  directories: readonly ExportDirectory[],
  transfer: Transfer,
): Promise<StoredManifests> {
  const result: StoredManifests = {
    manifest: EMPTY_MANIFEST,
    intactManifests: [],
    salvagedSha256s: [],
    damagedManifests: [],
    rejectedEntries: [],
    sizeBytes: 0,
  };
  const ancestry: ManifestAncestry = { supersededSha256s: [], salvagedSha256s: [] };

  async function addManifest(files: FileTree, path: string): Promise<void> {
    const fileName = getFileName(path);
    const sizeBytes = await readSizeBytes(files, path);
    if (sizeBytes > MAX_MANIFEST_SIZE_BYTES) throw new TransferError({ type: 'manifestTooLarge', fileName, sizeBytes });
    const sha256 = await files.computeSha256(path);
    if (ancestry.salvagedSha256s.includes(sha256)) {
      result.salvagedSha256s.push(sha256);
      return;
    }
    if (ancestry.supersededSha256s.includes(sha256)) {
      result.intactManifests.push({ path, sha256, isSuperseded: true });
      return;
    }

    const parsedManifest = await readManifest(files, path, transfer);
    result.manifest = await mergeManifests(result.manifest, parsedManifest.manifest, transfer);
    result.rejectedEntries = result.rejectedEntries.concat(parsedManifest.rejectedEntries);
    result.sizeBytes += sizeBytes;
    if (parsedManifest.damageCause !== null)
      result.damagedManifests.push({ fileName, cause: parsedManifest.damageCause });
    if (parsedManifest.damageCause !== null || parsedManifest.rejectedEntries.length > 0) {
      result.salvagedSha256s.push(sha256);
    } else {
      result.intactManifests.push({ path, sha256, isSuperseded: false });
      ancestry.supersededSha256s.push(...parsedManifest.supersededSha256s);
      ancestry.salvagedSha256s.push(...parsedManifest.salvagedSha256s);
    }
  }

  for (const { files, manifestFiles } of directories) {
    for (const { path } of manifestFiles) await addManifest(files, path);
  }
  return result;
}
