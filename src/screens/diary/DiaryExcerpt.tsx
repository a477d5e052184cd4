import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactElement } from 'react';
import { PagedSection } from '../../components/PagedSection';
import { Row } from '../../components/Row';
import { Thumbnail } from '../../components/Thumbnail';
import { findCoverRecording, type DiaryEntry } from '../../core/export/diary/diaryEntry';
import { describeIncident } from '../../core/format/noiseText';
import { describeKindAndLength, formatDayAndTime } from '../../core/format/recordingText';
import { useDateFormatter, useTodayIndex } from '../../hooks/useDateFormatter';

const INITIAL_ROW_COUNT = 5;

function EntryRow({ entry }: { entry: DiaryEntry }): ReactElement {
  const { incident, recordings, start } = entry;
  const texts = incident
    ? [incident.type?.name, describeIncident(incident)]
    : [describeKindAndLength(recordings[0]!), 'Outside any incident'];
  return (
    <Row
      leading={
        <Thumbnail recording={findCoverRecording(entry)} tag={incident?.type ?? undefined} emptyIcon={AudioLines} />
      }
      label={formatDayAndTime(start, useDateFormatter(), useTodayIndex())}
      description={texts.filter(Boolean).join(' · ')}
    />
  );
}

export function DiaryExcerpt({ entries }: { entries: readonly DiaryEntry[] }): ReactElement {
  return (
    <PagedSection
      title="In this diary"
      items={entries}
      initialRowCount={INITIAL_ROW_COUNT}
      renderRow={(entry) => <EntryRow key={entry.reference} entry={entry} />}
    />
  );
}
