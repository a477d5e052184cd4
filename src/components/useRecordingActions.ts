import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Images from 'lucide-react-native/icons/images';
import MapIcon from 'lucide-react-native/icons/map';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { canShareRecordings } from '../core/edition';
import { formatBytes, formatCount } from '../core/format/quantities';
import { describePhotosOmissions, getRecordingTitle } from '../core/format/recordingText';
import { sumSizeBytes, type CameraRecording, type Recording } from '../core/library/recording';
import { MAX_SHARE_RECORDING_COUNT } from '../core/library/sharing';
import type { IncidentKey } from '../core/sessions/incidentService';
import { useDateFormatter, useTodayIndex } from '../hooks/useDateFormatter';
import { useFeedback } from '../hooks/useFeedback';
import { usePhotosAccessDialog } from '../hooks/usePhotosAccessDialog';
import { useServices } from '../hooks/useServices';
import { useAppNavigation } from '../navigation/routes';
import type { BarAction } from './ActionBar';

const MAX_NAMED_FAILURE_COUNT = 8;
const MAX_UNCONFIRMED_SAVE_COUNT = 20;

export type RecordingActions = Record<'share' | 'saveToPhotos' | 'findSimilar' | 'showOnMap' | 'delete', BarAction>;

export interface DeletionOptions {
  onDelete?: () => void;
  /** Whether deleting the last recording of an incident offers to exclude the incident. Defaults to true. */
  promptsForExclusion?: boolean;
}

/** The toolbar actions of the lists and of Detail. Each keeps the `selection` that it had when it was pressed. */
export function useRecordingActions(
  selection: readonly Recording[],
  { onDelete, promptsForExclusion = true }: DeletionOptions = {},
): RecordingActions {
  const { adapters, editionLimits, incidents, recordings, sharing } = useServices();
  const navigation = useAppNavigation();
  const feedback = useFeedback();
  const showPhotosAccessDialog = usePhotosAccessDialog();
  const formatter = useDateFormatter();
  const todayIndex = useTodayIndex();
  const count = selection.length;

  async function shareSelection(): Promise<void> {
    const result = await feedback.runWithProgress('Preparing to share', count, (onProgress) =>
      sharing.shareRecordings(selection, onProgress),
    );
    if (result === 'tooMany') {
      const message = `Share up to ${MAX_SHARE_RECORDING_COUNT} at a time. To move everything, use Export in Settings.`;
      await feedback.showDialog({ icon: Share, title: 'Too many to share at once', message });
    } else if (result === 'noSpace') {
      const message = `Sharing needs ${formatBytes(sumSizeBytes(selection))} free for a temporary copy.`;
      await feedback.showDialog({ icon: Share, title: 'Not enough space to share', message });
    }
  }

  async function confirmSave(cameraRecordings: readonly CameraRecording[]): Promise<boolean> {
    const omissionText = describePhotosOmissions(selection);
    if (cameraRecordings.length === 0) {
      const message = 'Use Share to send a sound recording, or to keep a copy in your files.';
      await feedback.showDialog({ icon: Images, title: 'Photos takes only videos and photos', message });
      return false;
    }
    if (omissionText === null && cameraRecordings.length <= MAX_UNCONFIRMED_SAVE_COUNT) return true;
    const sizeText = `The copies take up ${formatBytes(sumSizeBytes(cameraRecordings))}.`;
    return feedback.showDialog({
      icon: Images,
      title:
        count === 1
          ? 'Save without its sound?'
          : `Save ${formatCount(cameraRecordings.length, 'recording')} to Photos?`,
      message: [cameraRecordings.length > MAX_UNCONFIRMED_SAVE_COUNT && sizeText, omissionText]
        .filter(Boolean)
        .join(' '),
      confirmLabel: 'Save',
    });
  }

  async function showSaveFailures(failed: readonly Recording[]): Promise<void> {
    const lines = failed
      .slice(0, MAX_NAMED_FAILURE_COUNT)
      .map((recording) => getRecordingTitle(recording, formatter, todayIndex));
    if (failed.length > lines.length) lines.push(`and ${failed.length - lines.length} more`);
    const title = `${formatCount(failed.length, 'recording')} could not be saved`;
    await feedback.showDialog({
      icon: CircleAlert,
      title,
      message: `${lines.join('\n')}\n\nCheck that your phone has free space.`,
    });
  }

  async function saveSelection(): Promise<void> {
    const cameraRecordings = selection.filter((recording) => recording.kind !== 'audio');
    if (!(await confirmSave(cameraRecordings))) return;
    const result = await feedback.runWithProgress('Saving to Photos', cameraRecordings.length, (onProgress) =>
      sharing.saveToPhotos(cameraRecordings, onProgress),
    );
    if (result === 'permissionDenied') {
      await showPhotosAccessDialog();
    } else if (result.failed.length > 0) {
      await showSaveFailures(result.failed);
    } else {
      feedback.showSuccess('Saved to Photos');
    }
  }

  async function promptForExclusion(keys: readonly IncidentKey[]): Promise<void> {
    const isSingle = keys.length === 1;
    const isConfirmed = await feedback.showDialog({
      icon: EyeOff,
      title: isSingle ? 'Leave out its incident too?' : `Leave out ${formatCount(keys.length, 'incident')} too?`,
      message: isSingle
        ? 'It has no recording left, but still counts in your reports and noise diary.'
        : 'They have no recording left, but still count in your reports and noise diary.',
      confirmLabel: 'Leave out',
      cancelLabel: 'Keep counting',
    });
    if (isConfirmed) await incidents.editIncidents(keys, { isExcluded: true });
  }

  async function deleteSelection(): Promise<void> {
    const isConfirmed = await feedback.showDialog({
      icon: Trash,
      title: count === 1 ? 'Delete this recording?' : `Delete ${formatCount(count, 'recording')}?`,
      message:
        count === 1
          ? 'This can’t be undone.'
          : `This frees ${formatBytes(sumSizeBytes(selection))} and can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { emptiedIncidentKeys, failed } = await feedback.runWithProgress('Deleting', count, async (onProgress) => ({
      emptiedIncidentKeys: await incidents.prepareDeletion(selection),
      failed: (await recordings.deleteRecordings(selection, onProgress)).failed,
    }));
    onDelete?.();
    adapters.haptics.playFeedback('deletion');
    if (failed.length > 0) {
      await feedback.showDialog({
        icon: CircleAlert,
        title: 'Some space is not free yet',
        message: `The files of ${formatCount(failed.length, 'deleted recording')} could not be removed. Sound Trigger tries again the next time it starts.`,
      });
    }
    if (promptsForExclusion && emptiedIncidentKeys.length > 0) {
      feedback.reportFailure(
        promptForExclusion(emptiedIncidentKeys),
        'Nothing was left out. Try again from the report.',
      );
    }
  }

  const isDisabled = count === 0;
  return {
    share: {
      icon: Share,
      label: 'Share',
      isDisabled: isDisabled || !canShareRecordings(editionLimits, count),
      onPress: () => feedback.reportFailure(shareSelection(), 'Sharing did not work. Try again.'),
    },
    saveToPhotos: {
      icon: Download,
      label: 'Save to Photos',
      shortLabel: 'Save',
      isDisabled,
      onPress: () => feedback.reportFailure(saveSelection(), 'Saving to Photos did not work. Try again.'),
    },
    findSimilar: {
      icon: Sparkles,
      label: 'Similar',
      isDisabled: count !== 1,
      onPress: () => navigation.push('Similar', { recordingId: selection[0]!.id }),
    },
    showOnMap: {
      icon: MapIcon,
      label: 'Show on map',
      shortLabel: 'Map',
      isDisabled,
      onPress: () => navigation.push('Map', { recordingIds: selection.map(({ id }) => id) }),
    },
    delete: {
      icon: Trash,
      label: 'Delete',
      isDestructive: true,
      isDisabled,
      onPress: () => feedback.reportFailure(deleteSelection(), 'Nothing was deleted. Try again.'),
    },
  };
}
