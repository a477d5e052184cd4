import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileArchive from 'lucide-react-native/icons/file-archive';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { NoiseHeadline } from '../../components/incidents/NoiseHeadline';
import { ProgressView } from '../../components/ProgressView';
import { Screen } from '../../components/Screen';
import { SegmentedControl, type Option } from '../../components/SegmentedControl';
import { StopListeningBanner } from '../../components/StopListeningBanner';
import { Text } from '../../components/Text';
import {
  DEFAULT_CLIP_OPTIONS,
  selectArchiveClips,
  sumClipSizeBytes,
  type ClipOptions,
} from '../../core/export/diary/archiveClips';
import type { ArchiveRequest } from '../../core/export/diary/archiveWriter';
import { createDiary } from '../../core/export/diary/diary';
import { formatClipLabels } from '../../core/export/diary/diaryClip';
import { formatBytes, formatCount } from '../../core/format/quantities';
import { useIsCaptureActive } from '../../hooks/useCaptureSettings';
import { useFeedback } from '../../hooks/useFeedback';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { useReportSource } from '../../hooks/useReports';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import type { SharedFile, TaskOptions } from '../../ports/media';
import { ClipList } from './ClipList';
import { useDiarySharing } from './useDiarySharing';

const MAX_NAMED_CLIP_COUNT = 10;
const SELECTION_OPTIONS: Option<ClipOptions['selection']>[] = [
  { value: 'loudest', label: 'Loudest' },
  { value: 'all', label: 'All clips' },
];
const SOUND_OPTIONS: Option<boolean>[] = [
  { value: true, label: 'Sound only' },
  { value: false, label: 'With picture' },
];

function describeClipOptions({ selection, isSoundOnly }: ClipOptions): string {
  return [
    selection === 'loudest' ? 'The loudest clip of each incident.' : 'Every recording in the diary.',
    isSoundOnly ? 'A video or photo gives only its sound.' : 'Videos and photos may show your home.',
  ].join(' ');
}

export function DiaryArchiveScreen({ route }: ScreenProps<'DiaryArchive'>): ReactElement | null {
  const { scope, typeIds, options } = route.params;
  const services = useServices();
  const feedback = useFeedback();
  const source = useReportSource();
  const isListening = useIsCaptureActive();
  const diarySharing = useDiarySharing();
  const [clipOptions, setClipOptions] = useState(DEFAULT_CLIP_OPTIONS);
  const diary = useMemo(() => createDiary(scope, source, typeIds), [scope, source, typeIds]);
  const clips = useMemo(() => (diary ? selectArchiveClips(diary, clipOptions) : []), [diary, clipOptions]);
  useGoBackWhen(diary === null);
  if (!diary) return null;
  if (diarySharing.status !== 'idle') {
    return (
      <ProgressView
        icon={FileArchive}
        title="Making the ZIP"
        description="Stay on this screen until it’s done."
        fraction={diarySharing.progressFraction}
        isCancelling={diarySharing.status === 'cancelling'}
        onCancel={diarySharing.cancelSharing}
      />
    );
  }

  async function createArchiveFile(request: ArchiveRequest, task: TaskOptions): Promise<SharedFile | null> {
    const outcome = await services.diary.createArchive(request, task);
    if (outcome.type === 'noSpace') {
      const message = `Free up ${formatBytes(outcome.missingBytes)} on your phone, or choose fewer clips.`;
      void feedback.showDialog({ icon: HardDrive, title: 'Not enough space', message });
    }
    if (outcome.type !== 'created') return null;

    const { file, unreadableClips } = outcome;
    if (unreadableClips.length === 0) return file;
    const labelsText = unreadableClips.length <= MAX_NAMED_CLIP_COUNT ? formatClipLabels(unreadableClips) : 'them';
    const isConfirmed = await feedback.showDialog({
      icon: CircleAlert,
      title: `${formatCount(unreadableClips.length, 'clip')} couldn’t be read`,
      message: `The ZIP and its diary were made without ${labelsText}.`,
      confirmLabel: 'Share anyway',
    });
    if (!isConfirmed) await services.sharing.deleteSharedCopies();
    return isConfirmed ? file : null;
  }

  const shareArchive = (): void =>
    void diarySharing.shareFile((task) => createArchiveFile({ diary, options, clips }, task));
  return (
    <Screen footer={<Button icon={Share} label="Share ZIP" isDisabled={isListening} onPress={shareArchive} />}>
      {isListening && <StopListeningBanner taskText="Making a ZIP" />}
      <Card>
        <NoiseHeadline
          value={clips.length > 0 ? formatCount(clips.length, 'clip') : 'No clips'}
          suffix={clips.length > 0 ? `about ${formatBytes(sumClipSizeBytes(clips))}` : undefined}
          description="With the PDF, the CSV and a checksum for each file"
        />
        <SegmentedControl
          options={SELECTION_OPTIONS}
          value={clipOptions.selection}
          onChange={(selection) => setClipOptions({ ...clipOptions, selection })}
        />
        <SegmentedControl
          options={SOUND_OPTIONS}
          value={clipOptions.isSoundOnly}
          onChange={(isSoundOnly) => setClipOptions({ ...clipOptions, isSoundOnly })}
        />
        <Text variant="caption" color="textSecondary">
          {describeClipOptions(clipOptions)}
        </Text>
      </Card>
      <ClipList diary={diary} clips={clips} isSoundOnly={clipOptions.isSoundOnly} />
    </Screen>
  );
}
