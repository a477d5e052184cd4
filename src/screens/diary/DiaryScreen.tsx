import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DayRangePicker, getRecentDayRange } from '../../components/DayRangePicker';
import { LoadingView, MessageView } from '../../components/MessageView';
import { OpenCaptureButton } from '../../components/OpenCaptureButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { createDiary, listEntries, type Diary } from '../../core/export/diary/diary';
import {
  countEntries,
  DEFAULT_DIARY_OPTIONS,
  MAX_PDF_ENTRY_COUNT,
  type DiaryOptions,
  type DocumentFormat,
} from '../../core/export/diary/diaryDocuments';
import { findLatestNightIndex, type DiaryScope, type TypeIds } from '../../core/export/diary/diaryScope';
import { describeDateRule } from '../../core/export/diary/diaryText';
import { formatInteger } from '../../core/format/quantities';
import type { DayRange } from '../../core/time/zonedTime';
import { useDateFormatter, useTodayIndex } from '../../hooks/useDateFormatter';
import { useReportSource } from '../../hooks/useReports';
import { useServices } from '../../hooks/useServices';
import type { RouteParameters, ScreenProps } from '../../navigation/routes';
import { DiaryExcerpt } from './DiaryExcerpt';
import { DiaryOverview } from './DiaryOverview';
import { ContentSection, FormatSection, type DiaryFormat } from './OptionSections';
import { useDiarySharing } from './useDiarySharing';

const DEFAULT_DAY_COUNT = 14;

function getInitialScope(parameters: RouteParameters['Diary'], todayIndex: number): DiaryScope {
  if (!parameters) return { type: 'dayRange', range: getRecentDayRange(todayIndex, DEFAULT_DAY_COUNT) };
  if ('range' in parameters) return { type: 'dayRange', ...parameters };
  return 'sessionId' in parameters ? { type: 'session', ...parameters } : { type: 'selection', ...parameters };
}

interface ShareFooterProps {
  diary: Diary;
  format: DocumentFormat;
  options: DiaryOptions;
  isDisabled: boolean;
}

function ShareFooter({ diary, format, options, isDisabled }: ShareFooterProps): ReactElement {
  const diaryService = useServices().diary;
  const { status, progressFraction, shareFile } = useDiarySharing();
  const isBusy = status !== 'idle';
  return (
    <>
      {isBusy && <ProgressBar label="Making the diary" fraction={progressFraction} />}
      <Button
        icon={Share}
        label={isBusy ? 'Making the diary…' : `Share ${format.toUpperCase()}`}
        isBusy={isBusy}
        isDisabled={isDisabled}
        onPress={() =>
          void shareFile(({ onProgress }) => diaryService.createDocument(diary, format, options, onProgress))
        }
      />
    </>
  );
}

export function DiaryScreen({ route, navigation }: ScreenProps<'Diary'>): ReactElement {
  const isLoaded = useStore(useServices().library.store, (state) => state.isLoaded);
  const source = useReportSource();
  const formatter = useDateFormatter();
  const [scope, setScope] = useState(getInitialScope(route.params, useTodayIndex()));
  const [typeIds, setTypeIds] = useState<TypeIds>([]);
  const [format, setFormat] = useState<DiaryFormat>('pdf');
  const [options, setOptions] = useState(DEFAULT_DIARY_OPTIONS);
  const diary = useMemo(() => createDiary(scope, source, typeIds), [scope, source, typeIds]);
  if (!isLoaded) return <LoadingView label="Opening your library" />;

  const setRange = (range: DayRange): void => setScope({ type: 'dayRange', range });
  const rangePicker = scope.type === 'dayRange' && (
    <DayRangePicker range={scope.range} footnote={describeDateRule(formatter)} onChange={setRange} />
  );
  if (diary) {
    const entries = listEntries(diary);
    const isOverPdfLimit = format !== 'csv' && countEntries(diary) > MAX_PDF_ENTRY_COUNT;
    const footer =
      format === 'zip' ? (
        <Button
          label="Choose clips"
          isDisabled={isOverPdfLimit}
          onPress={() => navigation.navigate('DiaryArchive', { scope, typeIds, options })}
        />
      ) : (
        <ShareFooter diary={diary} format={format} options={options} isDisabled={isOverPdfLimit} />
      );
    return (
      <Screen footer={footer}>
        {rangePicker}
        {isOverPdfLimit && (
          <Banner
            title="Too long for one PDF"
            description={`A PDF holds up to ${formatInteger(MAX_PDF_ENTRY_COUNT)} entries, and this diary has ${formatInteger(countEntries(diary))}. Make a shorter one, or use CSV.`}
            actions={[{ label: 'Use CSV', onPress: () => setFormat('csv') }]}
          />
        )}
        <DiaryOverview diary={diary} typeIds={typeIds} onTypeIdsChange={setTypeIds} />
        <FormatSection format={format} onChange={setFormat} />
        <ContentSection format={format} entries={entries} options={options} onChange={setOptions} />
        <DiaryExcerpt entries={entries} />
      </Screen>
    );
  }

  const latestNightIndex = rangePicker ? findLatestNightIndex(source) : null;
  if (latestNightIndex === null) {
    return (
      <Screen>
        <MessageView
          icon={CalendarSearch}
          title="Nothing for a diary yet"
          description="Arm the trigger and leave it listening. Each noise it hears becomes an entry that you can send to a council or landlord."
        >
          <OpenCaptureButton />
        </MessageView>
      </Screen>
    );
  }
  return (
    <Screen>
      {rangePicker}
      <MessageView
        icon={CalendarSearch}
        title="Nothing on these dates"
        description="They have no sessions or recordings."
      >
        <Button
          label="Show the latest"
          variant="secondary"
          onPress={() => setRange(getRecentDayRange(latestNightIndex, DEFAULT_DAY_COUNT))}
        />
      </MessageView>
    </Screen>
  );
}
