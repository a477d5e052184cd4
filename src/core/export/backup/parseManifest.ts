import { z } from 'zod';
import { FORMAT_VERSION } from '../../storage/migrations/migrateRows';
import { parseJson } from '../../storage/parseJson';
import { EMPTY_MANIFEST, LIST_NAMES, MANIFEST_FORMAT, type Manifest } from './manifest';
import { TransferError, type ManifestDamage, type Omission } from './outcome';
import { parseEntries, type EntryLists } from './parseEntries';
import type { Transfer } from './transfer';

const headerSchema = z.object({
  format: z.literal(MANIFEST_FORMAT),
  version: z.int().min(1),
  supersededSha256s: z.array(z.string()).catch([]),
});
const listSchema = z.array(z.unknown());
const listsSchema = z.object({ tags: listSchema, sessions: listSchema, recordings: listSchema });

export interface ParsedManifest {
  /** Every entry that is valid. */
  manifest: Manifest;
  supersededSha256s: readonly string[];
  rejectedEntries: Omission[];
  damageCause: ManifestDamage['cause'] | null;
}

export function createUnreadableManifest(damageCause: ManifestDamage['cause']): ParsedManifest {
  return { manifest: EMPTY_MANIFEST, supersededSha256s: [], rejectedEntries: [], damageCause };
}

/** Rebuilds the JSON value of a damaged `serializeManifest` text from those of its lines that are intact. */
async function parseIntactLines(text: string, transfer: Transfer): Promise<unknown> {
  const [headerLine, ...lines] = text.split(/,?\r?\n/);
  const lists: EntryLists = { tags: [], sessions: [], recordings: [] };
  let currentList = lists.tags;
  for (const line of lines) {
    await transfer.yieldIfDue();
    const listName = LIST_NAMES.find((name) => line === `"${name}":[`);
    if (listName) currentList = lists[listName];
    const entry = parseJson(line);
    if (entry !== undefined) currentList.push(entry);
  }
  return { ...headerSchema.safeParse(parseJson(`${headerLine}}`)).data, ...lists };
}

/** Reads a manifest of this or an earlier format version. Rejects with a `TransferError` for a later version. */
export async function parseManifest(text: string, transfer: Transfer): Promise<ParsedManifest> {
  const intactJson = parseJson(text);
  const isTextDamaged = intactJson === undefined;
  const json = isTextDamaged ? await parseIntactLines(text, transfer) : intactJson;
  const header = headerSchema.safeParse(json).data;
  if (header && header.version > FORMAT_VERSION) {
    throw new TransferError({ type: 'manifestNewer', version: header.version });
  }
  const lists = listsSchema.safeParse(json).data;
  if (!header || !lists) return createUnreadableManifest(isTextDamaged ? 'syntax' : 'structure');
  return {
    ...(await parseEntries(lists, header.version, transfer)),
    supersededSha256s: header.supersededSha256s,
    damageCause: isTextDamaged ? 'syntax' : null,
  };
}
