import type { ReactElement } from 'react';
import { PagedSection } from '../../components/PagedSection';
import { Row } from '../../components/Row';
import { KIND_ICONS, Thumbnail } from '../../components/Thumbnail';
import type { ArchiveClip } from '../../core/export/diary/archiveClips';
import type { Diary } from '../../core/export/diary/diary';
import { formatBytes, formatTimer } from '../../core/format/quantities';
import { getRecordingTitle, KIND_LABELS } from '../../core/format/recordingText';
import { useDateFormatter, useTodayIndex } from '../../hooks/useDateFormatter';
import { useAppNavigation } from '../../navigation/routes';

const INITIAL_ROW_COUNT = 20;

interface ClipListProps {
  diary: Diary;
  clips: readonly ArchiveClip[];
  isSoundOnly: boolean;
}

/** The clips that the archive will hold. A row opens its recording, so that the user can hear it first. */
export function ClipList({ diary, clips, isSoundOnly }: ClipListProps): ReactElement {
  const navigation = useAppNavigation();
  const formatter = useDateFormatter();
  const todayIndex = useTodayIndex();

  function renderRow({ label, recording, reference, sizeBytes }: ArchiveClip): ReactElement {
    const { id, durationSec, kind } = recording;
    const type = diary.incidents.find((entry) => entry.reference === reference)?.incident.type ?? undefined;
    const texts = [
      label,
      KIND_LABELS[isSoundOnly ? 'audio' : kind],
      durationSec && formatTimer(durationSec),
      formatBytes(sizeBytes),
    ];
    return (
      <Row
        key={label}
        leading={<Thumbnail recording={isSoundOnly ? undefined : recording} tag={type} emptyIcon={KIND_ICONS.audio} />}
        label={getRecordingTitle(recording, formatter, todayIndex)}
        description={texts.filter(Boolean).join(' · ')}
        onPress={() =>
          navigation.navigate('Detail', { recordingId: id, orderedIds: clips.map((clip) => clip.recording.id) })
        }
      />
    );
  }

  return <PagedSection title="Clips" items={clips} initialRowCount={INITIAL_ROW_COUNT} renderRow={renderRow} />;
}
