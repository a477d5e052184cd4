import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Statistics } from '../../components/Statistics';
import { Text } from '../../components/Text';
import { getDiaryTotals, type Diary } from '../../core/export/diary/diary';
import { formatCount, formatDuration, formatInteger } from '../../core/format/quantities';
import type { DayRange } from '../../core/time/zonedTime';
import { useDateFormatter } from '../../hooks/useDateFormatter';

interface DiaryOverviewProps {
  diary: Diary;
  /** `null` for a session or a selection. */
  requestedRange: DayRange | null;
}

function listRemarks({ diary, requestedRange }: DiaryOverviewProps): string[] {
  const { dayRange, incidents, isSelection, otherEntries, sessions } = diary;
  const remarks: string[] = [];
  if (isSelection && incidents.length > 0) remarks.push('Lists the incidents that hold the recordings you selected.');
  if (!isSelection && incidents.length === 0 && sessions.length > 0) {
    remarks.push('Nothing set off the trigger. The PDF still shows when you listened.');
  }
  if (
    requestedRange &&
    (dayRange.firstDayIndex < requestedRange.firstDayIndex || dayRange.lastDayIndex > requestedRange.lastDayIndex)
  ) {
    remarks.push('A night that crosses your dates is included whole.');
  }
  if (otherEntries.length > 0) {
    remarks.push(`Also lists ${formatCount(otherEntries.length, 'recording')} outside any incident.`);
  }
  return remarks;
}

/** The totals that the diary's first page will show. */
export function DiaryOverview(props: DiaryOverviewProps): ReactElement {
  const { diary } = props;
  const formatter = useDateFormatter();
  const { incidentDurationSec, listenedSec } = getDiaryTotals(diary);
  const remarks = listRemarks(props);
  return (
    <Card>
      <View>
        <Text variant="title" role="heading">
          {diary.incidents.length > 0 ? formatCount(diary.incidents.length, 'incident') : 'No incidents'}
        </Text>
        <Text variant="callout" color="textSecondary">
          {formatter.formatDayRange(diary.dayRange)} · {formatCount(diary.sessions.length, 'session')}
        </Text>
      </View>
      <Statistics
        statistics={[
          { label: 'Duration', value: formatDuration(incidentDurationSec) },
          { label: 'Listening', value: formatDuration(listenedSec) },
          { label: 'Recordings', value: formatInteger(diary.recordingCount) },
        ]}
      />
      {remarks.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {remarks.join(' ')}
        </Text>
      )}
    </Card>
  );
}
