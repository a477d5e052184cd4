import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Thumbnail } from '../../components/Thumbnail';
import { findCoverRecording, getEntryDurationSec, type DiaryEntry } from '../../core/export/diary/diary';
import { formatCount, formatDuration, formatInteger } from '../../core/format/quantities';
import { useDateTimeText } from '../../hooks/useDateFormatter';

const MAX_ROW_COUNT = 5;

function EntryRow({ entry }: { entry: DiaryEntry }): ReactElement {
  const { recordings, peakLevel } = entry;
  const details = [
    formatDuration(getEntryDurationSec(entry)),
    recordings.length > 0 ? formatCount(recordings.length, 'recording') : 'no recording',
    ...(peakLevel === null ? [] : [`peak ${Math.round(peakLevel)}`]),
  ];
  return (
    <Row
      leading={<Thumbnail recording={findCoverRecording(entry) ?? recordings[0]} />}
      label={useDateTimeText(entry.start)}
      description={details.join(' · ')}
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
