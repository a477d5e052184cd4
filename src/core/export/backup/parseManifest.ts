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

export interface ParsedManifest extends ManifestAncestry {
  /** Every entry that is valid. */
  manifest: Manifest;
  rejectedEntries: Omission[];
  damageCause: ManifestDamage['cause'] | null;
}

function createUnreadableManifest(damageCause: ManifestDamage['cause']): ParsedManifest {
  return { manifest: EMPTY_MANIFEST, supersededSha256s: [], salvagedSha256s: [], rejectedEntries: [], damageCause };
}

function getListName(entryLine: string): keyof EntryLists {
  if (entryLine.startsWith('{"recording":')) return 'recordings';
  return entryLine.startsWith('{"session":') ? 'sessions' : 'tags';
}

/** Rebuilds the JSON value of a damaged `serializeManifest` text from those of its lines that are intact. */
async function parseIntactLines(text: string, transfer: Transfer): Promise<unknown> {
  const [headerLine, ...lines] = text.split(/,?\r?\n/);
  const lists: EntryLists = { tags: [], sessions: [], recordings: [] };
  for (const line of lines.filter((candidate) => candidate.startsWith('{'))) {
    await transfer.yieldIfDue();
    const entry = parseJson(line);
    if (entry !== undefined) lists[getListName(line)].push(entry);
  }
  const header = headerSchema.safeParse(parseJson(`${headerLine}}`)).data;
  // Without a header `version` counts as 1. Migrations do not change the rows of a later version.
  return { format: MANIFEST_FORMAT, version: 1, ...header, ...lists };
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
    salvagedSha256s: header.salvagedSha256s,
    damageCause: isTextDamaged ? 'syntax' : null,
  };
}
