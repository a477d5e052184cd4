import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DayRangePicker, getRecentDayRange } from '../../components/DayRangePicker';
import { LoadingView, MessageView } from '../../components/MessageView';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { createDiary, findCoordinates, listEntries, type Diary } from '../../core/export/diary/diary';
import { findLatestDayIndex, type DiaryScope } from '../../core/export/diary/diaryScope';
import { countEntries, MAX_PDF_ENTRY_COUNT, type DiaryOptions } from '../../core/export/diary/diaryService';
import { formatInteger } from '../../core/format/quantities';
import type { DayRange } from '../../core/time/zonedTime';
import { useTodayIndex } from '../../hooks/useDateFormatter';
import { useServices } from '../../hooks/useServices';
import type { RouteParameters, ScreenProps } from '../../navigation/routes';
import { DiaryExcerpt } from './DiaryExcerpt';
import { DiaryOptionsForm } from './DiaryOptionsForm';
import { DiaryOverview } from './DiaryOverview';
import { useDiarySharing } from './useDiarySharing';

const DEFAULT_DAY_COUNT = 14;

function getScope(parameters: RouteParameters['Diary'], range: DayRange): DiaryScope {
  if (!parameters) return { type: 'dayRange', range };
  return 'sessionId' in parameters ? { type: 'session', ...parameters } : { type: 'selection', ...parameters };
}

function isOverPdfLimit(diary: Diary, { format }: DiaryOptions): boolean {
  return format === 'pdf' && countEntries(diary) > MAX_PDF_ENTRY_COUNT;
}

function ShareFooter({ diary, options }: { diary: Diary; options: DiaryOptions }): ReactElement {
  const { progressFraction, shareDiary } = useDiarySharing();
  const isBusy = progressFraction !== null;
  return (
    <>
      {isBusy && <ProgressBar label="Making the diary" fraction={progressFraction} />}
      <Button
        icon={Share}
        label={isBusy ? 'Making the diary…' : `Share ${options.format.toUpperCase()}`}
        isBusy={isBusy}
        isDisabled={isOverPdfLimit(diary, options)}
        onPress={() => void shareDiary(diary, options)}
      />
    </>
  );
}

export function DiaryScreen({ route: { params }, navigation }: ScreenProps<'Diary'>): ReactElement {
  const services = useServices();
  const { isLoaded, recordings, tags } = useStore(services.library.store);
  const { sessions } = useStore(services.sessions.store);
  const [range, setRange] = useState(getRecentDayRange(useTodayIndex(), DEFAULT_DAY_COUNT));
  const [options, setOptions] = useState<DiaryOptions>({ format: 'pdf', includesCoordinates: false });
  const diary = useMemo(
    () => createDiary(getScope(params, range), { sessions, recordings }, tags),
    [params, range, sessions, recordings, tags],
  );
  if (!isLoaded) return <LoadingView label="Opening your library" />;

  const rangePicker = !params && <DayRangePicker range={range} onChange={setRange} />;
  if (diary) {
    const entries = listEntries(diary);
    return (
      <Screen footer={<ShareFooter diary={diary} options={options} />}>
        {rangePicker}
        {isOverPdfLimit(diary, options) && (
          <Banner
            title="Too long for one PDF"
            description={`A PDF holds up to ${formatInteger(MAX_PDF_ENTRY_COUNT)} entries, and this diary has ${formatInteger(countEntries(diary))}. Make a shorter one, or use CSV.`}
            actions={[{ label: 'Use CSV', onPress: () => setOptions({ ...options, format: 'csv' }) }]}
          />
        )}
        <DiaryOverview diary={diary} requestedRange={params ? null : range} />
        <DiaryOptionsForm
          options={options}
          hasCoordinates={entries.some((entry) => findCoordinates(entry.recordings) !== null)}
          onChange={setOptions}
        />
        {entries.length > 0 && <DiaryExcerpt entries={entries} />}
      </Screen>
    );
  }

  const latestDayIndex = params ? null : findLatestDayIndex({ sessions, recordings });
  if (latestDayIndex === null) {
    return (
      <Screen>
        <MessageView
          icon={CalendarSearch}
          title="Nothing for a diary yet"
          description="Arm the trigger and leave it listening. Each noise it hears becomes an entry that you can send to a council or landlord."
        >
          <Button label="Open camera" variant="secondary" onPress={() => navigation.popTo('Capture')} />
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
          onPress={() => setRange(getRecentDayRange(latestDayIndex, DEFAULT_DAY_COUNT))}
        />
      </MessageView>
    </Screen>
  );
}
