import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Thumbnail } from '../../components/Thumbnail';
import { findCoverRecording, getEntryDurationSec, type DiaryEntry } from '../../core/export/diary/diary';
import { formatCount, formatDuration, formatInteger } from '../../core/format/quantities';
import { getLocalDayIndex } from '../../core/time/zonedTime';
import { useDateFormatter, useTodayIndex } from '../../hooks/useDateFormatter';
import { useTheme } from '../../theme/ThemeProvider';

const MAX_ROW_COUNT = 5;

function EntryRow({ entry }: { entry: DiaryEntry }): ReactElement {
  const { start, recordings, peakLevel } = entry;
  const { colors } = useTheme();
  const formatter = useDateFormatter();
  const dateText = formatter.formatRelativeDate(getLocalDayIndex(start), useTodayIndex());
  const details = [
    formatDuration(getEntryDurationSec(entry)),
    recordings.length > 0 ? formatCount(recordings.length, 'recording') : 'no recording',
    ...(peakLevel === null ? [] : [`peak\u00a0${Math.round(peakLevel)}`]),
  ];
  return (
    <Row
      leading={
        <Thumbnail recording={findCoverRecording(entry) ?? recordings[0]}>
          {recordings.length === 0 && <AudioLines size={20} color={colors.textSecondary} />}
        </Thumbnail>
      }
      label={`${dateText}, ${formatter.formatTime(start)}`}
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
