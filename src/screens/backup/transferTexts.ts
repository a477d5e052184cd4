import { LITE_MAX_AUDIO_COUNT, LITE_MAX_VIDEO_COUNT } from '../../core/edition';
import type { TransferDirection } from '../../core/export/backup/backupService';
import { EXPORT_DIRECTORY_NAME } from '../../core/export/backup/exportDirectory';
import { MAX_MANIFEST_SIZE_BYTES } from '../../core/export/backup/readManifests';
import type { ManifestDamage, Omission, OmissionReason, TransferFailure } from '../../core/export/backup/outcome';
import { formatBytes, formatCount, formatInteger } from '../../core/format/quantities';
import { groupBy } from '../../core/groupBy';
import type { Recording } from '../../core/library/recording';

const MAX_LISTED_SUBJECT_COUNT = 3;
/** A subject can be any text from a damaged manifest. */
const MAX_SUBJECT_LENGTH = 100;

export interface Message {
  title: string;
  description: string;
}

export const RESUME_HINTS: Record<TransferDirection, string> = {
  export: 'Export to the same folder again to carry on where it stopped.',
  import: 'What has arrived stays in your library. Import again to get the rest.',
};

const DIRECTION_NOUNS: Record<TransferDirection, string> = { export: 'Export', import: 'Import' };

const DAMAGE_TEXTS = {
  encoding: 'is not UTF-8 text',
  syntax: 'is cut short or garbled',
  structure: 'does not describe a Sound Trigger library',
};

const OMISSION_TEXTS: Record<OmissionReason, { label: string; noun: string; hint?: string }> = {
  liteLimit: {
    label: 'Over the Lite limit',
    noun: 'recording',
    hint: `Lite keeps ${LITE_MAX_VIDEO_COUNT} videos and ${LITE_MAX_AUDIO_COUNT} sound recordings, and takes the newest first. The rest stay in the export.`,
  },
  fileMissing: { label: 'File is missing', noun: 'recording' },
  fileTruncated: { label: 'File is cut short', noun: 'recording' },
  fileChanged: { label: 'File is damaged or changed', noun: 'recording' },
  fileUnreadable: { label: 'File can’t be read', noun: 'recording' },
  libraryFileDamaged: {
    label: 'Damaged on this phone',
    noun: 'recording',
    hint: 'The export keeps its good copy. Import it to repair your library.',
  },
  libraryFileUnplayable: {
    label: 'No good copy',
    noun: 'recording',
    hint: 'The damaged file was copied as it is. Importing an earlier export may repair it.',
  },
  photoSoundLost: {
    label: 'A photo’s sound',
    noun: 'sound',
    hint: 'The sound’s file is missing or damaged. The photo itself is in your library.',
  },
  pathOutside: { label: 'Points outside the folder', noun: 'recording' },
  pathMismatched: { label: 'Points to another file', noun: 'recording' },
  entryInvalid: { label: 'Details are damaged', noun: 'item' },
  idDuplicated: { label: 'Listed twice', noun: 'item' },
  historyUnreadable: { label: 'Session chart can’t be read', noun: 'chart' },
};

export function describeDamage({ fileName, cause }: ManifestDamage): string {
  return `The file ${fileName} ${DAMAGE_TEXTS[cause]}`;
}

export function describeFailure(failure: TransferFailure, direction: TransferDirection): Message {
  const limitText = formatBytes(MAX_MANIFEST_SIZE_BYTES);
  switch (failure.type) {
    case 'cancelled':
      return { title: `${DIRECTION_NOUNS[direction]} stopped`, description: RESUME_HINTS[direction] };
    case 'manifestMissing':
      return {
        title: 'No export in that folder',
        description: `Choose the folder named “${EXPORT_DIRECTORY_NAME}”. If that export was stopped early, finish it first.`,
      };
    case 'manifestDamaged':
      return {
        title: 'The export is damaged',
        description: `${describeDamage(failure)}, and the folder has no new recordings. Copy the folder again, or make a new export. Your library has not changed.`,
      };
    case 'manifestNewer':
      return {
        title: 'Update the app first',
        description: `The export in that folder was made by a newer version of Sound Trigger (format ${failure.version}). Nothing has changed.`,
      };
    case 'manifestTooLarge':
      return {
        title: 'The export is too large',
        description: `Its list of contents, ${failure.fileName}, is ${formatBytes(failure.sizeBytes)}, which is over the limit of ${limitText}. Nothing has changed.`,
      };
    case 'libraryTooLarge':
      return {
        title: 'Too much for one export',
        description: `The list of contents would be over the limit of ${limitText}. Choose an empty folder, or delete old sessions.`,
      };
    case 'noSpace':
      return {
        title: 'Not enough space',
        description: `This import needs ${formatBytes(failure.requiredBytes)}, including some room to spare, and the phone has ${formatBytes(failure.freeBytes)}. Free up ${formatBytes(failure.requiredBytes - failure.freeBytes)} and try again. Your library has not changed.`,
      };
    case 'ioError':
      return {
        title: `${DIRECTION_NOUNS[direction]} didn’t finish`,
        description: `The storage may be full, or the folder no longer available. ${RESUME_HINTS[direction]}`,
      };
  }
}

function listSubjects(omissions: readonly Omission[], getTitle: (recording: Recording) => string): string {
  const subjects = omissions
    .slice(0, MAX_LISTED_SUBJECT_COUNT)
    .map(({ subject, recording }) =>
      recording ? `${getTitle(recording)} (${subject})` : subject.slice(0, MAX_SUBJECT_LENGTH),
    );
  const remainingCount = omissions.length - subjects.length;
  return [...subjects, ...(remainingCount > 0 ? [`and ${formatInteger(remainingCount)} more`] : [])].join('\n');
}

/** One line for each reason that occurs. */
export function describeOmissions(
  omissions: readonly Omission[],
  getTitle: (recording: Recording) => string,
): { label: string; value: string; description: string }[] {
  return [...groupBy(omissions, ({ reason }) => reason)].map(([reason, matches]) => {
    const { label, noun, hint } = OMISSION_TEXTS[reason];
    const lines = [reason !== 'liteLimit' && listSubjects(matches, getTitle), hint];
    return { label, value: formatCount(matches.length, noun), description: lines.filter(Boolean).join('\n') };
  });
}
