import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Thumbnail } from '../../components/Thumbnail';
import { findCoverRecording, getEntryDurationSec, type DiaryEntry } from '../../core/export/diary/diary';
import { formatInteger } from '../../core/format/quantities';
import { formatDayAndTime } from '../../core/format/recordingText';
import { describeIncident } from '../../core/format/sessionText';
import { useDateFormatter, useTodayIndex } from '../../hooks/useDateFormatter';

const MAX_ROW_COUNT = 5;

function EntryRow({ entry }: { entry: DiaryEntry }): ReactElement {
  const { start, recordings, peakLevel } = entry;
  const startText = formatDayAndTime(start, useDateFormatter(), useTodayIndex());
  return (
    <Row
      leading={<Thumbnail recording={findCoverRecording(entry) ?? recordings[0]} emptyIcon={AudioLines} />}
      label={startText}
      description={describeIncident(getEntryDurationSec(entry), recordings.length, peakLevel)}
    />
  );
}

/** The diary's first entries. */
export function DiaryExcerpt({ entries }: { entries: readonly DiaryEntry[] }): ReactElement {
  const remainingCount = entries.length - MAX_ROW_COUNT;
  return (
    <Section
      title="In this diary"
      footnote={remainingCount > 0 ? `And ${formatInteger(remainingCount)} more.` : undefined}
    >
      {entries.slice(0, MAX_ROW_COUNT).map((entry) => (
        <EntryRow key={entry.reference} entry={entry} />
      ))}
    </Section>
  );
}
