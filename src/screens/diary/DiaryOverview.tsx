import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { NoiseHeadline } from '../../components/incidents/NoiseHeadline';
import { createCountStatistic, Statistics } from '../../components/Statistics';
import { Text } from '../../components/Text';
import { listClips, type Diary } from '../../core/export/diary/diary';
import type { TypeIds } from '../../core/export/diary/diaryScope';
import { describeDiarySummary, describeOmissions } from '../../core/export/diary/diaryText';
import { describeNights, formatDurationMs, formatNoiseValue, getTypeName } from '../../core/format/noiseText';
import { formatCount } from '../../core/format/quantities';
import type { Tag } from '../../core/library/tag';
import { useDateFormatter, useTodayIndex } from '../../hooks/useDateFormatter';

interface DiaryOverviewProps {
  diary: Diary;
  typeIds: TypeIds;
  onTypeIdsChange: (typeIds: TypeIds) => void;
}

function TypeChips({ diary, typeIds, onTypeIdsChange }: DiaryOverviewProps): ReactElement | null {
  if (typeIds.length === 0 && diary.availableTypes.every((type) => type === null)) return null;

  function renderChip(type: Tag | null): ReactElement {
    const typeId = type?.id ?? null;
    const isSelected = typeIds.includes(typeId);
    return (
      <Chip
        key={typeId ?? ''}
        label={getTypeName({ type })}
        tag={type ?? undefined}
        isSelected={isSelected}
        onPress={() => onTypeIdsChange(isSelected ? typeIds.filter((id) => id !== typeId) : [...typeIds, typeId])}
      />
    );
  }

  return (
    <ChipGroup>
      <Chip label="All types" isSelected={typeIds.length === 0} onPress={() => onTypeIdsChange([])} />
      {diary.availableTypes.map(renderChip)}
    </ChipGroup>
  );
}

function DiaryHeadline({ diary }: { diary: Diary }): ReactElement {
  const { nights, totals } = diary;
  return totals.incidentCount > 0 ? (
    <NoiseHeadline
      prefix={totals.isEstimated ? 'about' : undefined}
      value={formatNoiseValue(totals)}
      suffix="in all"
      description={describeNights(nights)}
    />
  ) : (
    <Text variant="heading" weight="bold" role="heading">
      {describeDiarySummary(diary)}
    </Text>
  );
}

/** The summary on the diary's first page, and the types that it covers. */
export function DiaryOverview(props: DiaryOverviewProps): ReactElement {
  const { diary } = props;
  const { dayRange, reports, totals } = diary;
  const datesText = useDateFormatter().formatDayRange(dayRange, useTodayIndex());
  const sentences = describeOmissions(diary, 'you');
  if (totals.incidentCount === 0 && totals.listenedMs > 0) sentences.push('The PDF still shows when you listened.');
  return (
    <Card>
      <View>
        <Text variant="caption" color="textSecondary">
          {reports.length > 0 ? `${datesText} · ${formatCount(reports.length, 'session')}` : datesText}
        </Text>
        <DiaryHeadline diary={diary} />
      </View>
      <Statistics
        statistics={[
          createCountStatistic(totals.incidentCount, 'Incident'),
          { label: 'Listened', value: formatDurationMs(totals.listenedMs) },
          createCountStatistic(listClips(diary).length, 'Clip'),
        ]}
      />
      <TypeChips {...props} />
      {sentences.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {sentences.join(' ')}
        </Text>
      )}
    </Card>
  );
}
