import type { TransferDirection } from '../../core/export/backup/backupService';
import { EXPORT_DIRECTORY_NAME } from '../../core/export/backup/exportDirectory';
import type { ChangeCounts, TransferSummary } from '../../core/export/backup/outcome';
import { formatCount } from '../../core/format/quantities';
import { describeDamage, type Message } from './transferTexts';

interface ChangeLine {
  label: string;
  description: string;
}

const DIRECTION_TEXTS = {
  export: {
    completeTitle: 'Library exported',
    partialTitle: 'Exported, with some left out',
    description: `Look for “${EXPORT_DIRECTORY_NAME}” in the place you chose.`,
    upToDate: { title: 'Export is up to date', description: 'That folder already has everything in your library.' },
    nothingTransferred: { title: 'Nothing new was exported', description: 'See below for what went wrong.' },
    unchangedLabel: 'Already in the export',
    repairSource: 'this phone',
    damageResult: 'It was left as it is, and no recording was removed from the export.',
  },
  import: {
    completeTitle: 'Library imported',
    partialTitle: 'Imported, with some left out',
    description: 'Here is what changed in your library.',
    upToDate: {
      title: 'Nothing new to import',
      description: 'Your library has everything in this export, or a later edit of it.',
    },
    nothingTransferred: { title: 'Nothing was imported', description: 'Your library has not changed.' },
    unchangedLabel: 'Already in your library',
    repairSource: 'the export',
    damageResult:
      'What could be read was used. A recording that it no longer lists comes without its date, note and tags.',
  },
};

/** `3 recordings, 1 session`. Empty if every count is 0. */
function describeCounts({ recordings, sessions, tags }: TransferSummary, countName: keyof ChangeCounts): string {
  return Object.entries({ recording: recordings, session: sessions, tag: tags })
    .filter(([, counts]) => counts[countName] > 0)
    .map(([noun, counts]) => formatCount(counts[countName], noun))
    .join(', ');
}

export function describeChanges(summary: TransferSummary, direction: TransferDirection): ChangeLine[] {
  const { repairedCount, recoveredCount } = summary;
  const { unchangedLabel, repairSource } = DIRECTION_TEXTS[direction];
  const repairedText = `${formatCount(repairedCount, 'recording')}, with the good copy from ${repairSource}`;
  const recoveredText = `The export has no date, note or tags for ${formatCount(recoveredCount, 'added recording')}`;
  return [
    { label: 'Added', description: describeCounts(summary, 'addedCount') },
    { label: 'Recovered', description: recoveredCount > 0 ? recoveredText : '' },
    { label: 'Updated', description: describeCounts(summary, 'updatedCount') },
    { label: 'Repaired', description: repairedCount > 0 ? repairedText : '' },
    { label: unchangedLabel, description: describeCounts(summary, 'unchangedCount') },
  ].filter(({ description }) => description !== '');
}

/** An export writes a whole new manifest, so a damaged one leaves nothing of the library out of it. */
export function isPartial({ omissions, damagedManifests }: TransferSummary, direction: TransferDirection): boolean {
  return omissions.length > 0 || (direction === 'import' && damagedManifests.length > 0);
}

export function describeSummary(summary: TransferSummary, direction: TransferDirection): Message {
  const texts = DIRECTION_TEXTS[direction];
  const hasChanges = describeChanges(summary, direction).some(({ label }) => label !== texts.unchangedLabel);
  if (!hasChanges) return isPartial(summary, direction) ? texts.nothingTransferred : texts.upToDate;
  return {
    title: isPartial(summary, direction) ? texts.partialTitle : texts.completeTitle,
    description: texts.description,
  };
}

export function describeDamagedManifests(
  { damagedManifests }: TransferSummary,
  direction: TransferDirection,
): Message[] {
  return damagedManifests.map((damage) => ({
    title: 'A list of contents is damaged',
    description: `${describeDamage(damage)}. ${DIRECTION_TEXTS[direction].damageResult}`,
  }));
}
