import { z } from 'zod';
import { FORMAT_VERSION } from '../../storage/migrations/migrateRows';
import { parseJson } from '../../storage/parseJson';
import { EMPTY_MANIFEST, MANIFEST_FORMAT, type Manifest, type ManifestAncestry } from './manifest';
import { TransferError, type ManifestDamage, type Omission } from './outcome';
import { parseEntries, type EntryLists } from './parseEntries';
import type { Transfer } from './transfer';

const headerSchema = z.object({
  format: z.literal(MANIFEST_FORMAT),
  version: z.int().min(1),
  supersededSha256s: z.array(z.string()).catch([]),
  salvagedSha256s: z.array(z.string()).catch([]),
});
const listSchema = z.array(z.unknown());
const listsSchema = z.object({ tags: listSchema, sessions: listSchema, recordings: listSchema });
const emptyListsSchema = z.looseObject({ tags: z.tuple([]), sessions: z.tuple([]), recordings: z.tuple([]) });

export interface ParsedManifest extends ManifestAncestry {
  /** Every entry that is valid. */
  manifest: Manifest;
  rejectedEntries: Omission[];
  damageCause: ManifestDamage['cause'] | null;
}

function createUnreadableManifest(damageCause: ManifestDamage['cause']): ParsedManifest {
  return { manifest: EMPTY_MANIFEST, supersededSha256s: [], salvagedSha256s: [], rejectedEntries: [], damageCause };
}

function getListName(entry: object): keyof EntryLists {
  if ('recording' in entry) return 'recordings';
  return 'session' in entry ? 'sessions' : 'tags';
}

function removeTrailingComma(line: string): string {
  const text = line.trimEnd();
  return text.endsWith(',') ? text.slice(0, -1) : text;
}

/**
 * Parses the layout of `serializeManifest` by line, because one `JSON.parse` of a large manifest blocks for a second on
 * Hermes. Of a damaged text, `json` has the intact lines.
 */
async function parseLines(
  lines: readonly string[],
  transfer: Transfer,
): Promise<{ json: unknown; isDamaged: boolean }> {
  const headerLine = lines[0] ?? '';
  const lists: EntryLists = { tags: [], sessions: [], recordings: [] };
  const otherLines = [headerLine];
  for (const line of lines.slice(1)) {
    await transfer.yieldIfDue();
    const entry = line.startsWith('{') ? parseJson(removeTrailingComma(line)) : undefined;
    if (entry) lists[getListName(entry)].push(entry);
    else otherLines.push(line);
  }
  const jsonWithoutEntries = emptyListsSchema.safeParse(parseJson(otherLines.join('\n'))).data;
  if (jsonWithoutEntries) return { json: { ...jsonWithoutEntries, ...lists }, isDamaged: false };

  // A text editor can change the layout.
  const json = parseJson(lines.join('\n'));
  if (json !== undefined) return { json, isDamaged: false };

  const header = headerSchema.safeParse(parseJson(`${removeTrailingComma(headerLine)}}`)).data;
  // Without a header `version` counts as 1. Migrations do not change the rows of a later version.
  return { json: { format: MANIFEST_FORMAT, version: 1, ...header, ...lists }, isDamaged: true };
}

/** Reads a manifest of this or an earlier format version. Rejects with a `TransferError` for a later version. */
export async function parseManifest(lines: readonly string[], transfer: Transfer): Promise<ParsedManifest> {
  const { json, isDamaged } = await parseLines(lines, transfer);
  const header = headerSchema.safeParse(json).data;
  if (header && header.version > FORMAT_VERSION) {
    throw new TransferError({ type: 'manifestNewer', version: header.version });
  }
  const lists = listsSchema.safeParse(json).data;
  if (!header || !lists) return createUnreadableManifest(isDamaged ? 'syntax' : 'structure');
  return {
    ...(await parseEntries(lists, header.version, transfer)),
    supersededSha256s: header.supersededSha256s,
    salvagedSha256s: header.salvagedSha256s,
    damageCause: isDamaged ? 'syntax' : null,
  };
}
