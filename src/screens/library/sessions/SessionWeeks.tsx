import { useMemo, useState, type ReactElement } from 'react';
import { Sheet } from '../../../components/Sheet';
import { createNights, type Night } from '../../../core/sessions/nights';
import type { Session } from '../../../core/sessions/session';
import type { DayRange } from '../../../core/time/zonedTime';
import { useDateFormatter, useTodayIndex } from '../../../hooks/useDateFormatter';
import { useAppNavigation } from '../../../navigation/routes';
import { SessionList } from './SessionList';
import { WeekCard } from './WeekCard';

interface SessionWeeksProps {
  sessions: readonly Session[];
  /** The `listWeeks` of `sessions`. */
  weeks: readonly DayRange[];
  weekIndex: number;
  onWeekIndexChange: (weekIndex: number) => void;
}

/** One week of `sessions`, which must not be empty, as a chart and as a list. */
export function SessionWeeks({ sessions, weeks, weekIndex, onWeekIndexChange }: SessionWeeksProps): ReactElement {
  const navigation = useAppNavigation();
  const formatter = useDateFormatter();
  const todayIndex = useTodayIndex();
  const week = weeks[weekIndex]!;
  // A week shows no recordings and no types, so it is not computed again when those change.
  const nights = useMemo(() => createNights(week, { sessions, recordings: [], tags: [] }), [week, sessions]);
  const [listedNight, setListedNight] = useState<Night | null>(null);

  function openSession({ id }: Session): void {
    setListedNight(null);
    navigation.navigate('SessionReport', { sessionId: id });
  }

  function openNight(night: Night): void {
    if (night.reports.length === 1) openSession(night.reports[0]!.session);
    else setListedNight(night);
  }

  return (
    <>
      <WeekCard
        week={week}
        nights={nights}
        hasEarlierWeek={weekIndex < weeks.length - 1}
        hasLaterWeek={weekIndex > 0}
        onPage={(step) => onWeekIndexChange(weekIndex + step)}
        onPressNight={openNight}
      />
      <SessionList reports={nights.flatMap(({ reports }) => reports)} onPress={openSession} />
      {listedNight && (
        <Sheet title={formatter.formatDate(listedNight.nightIndex, todayIndex)} onClose={() => setListedNight(null)}>
          <SessionList reports={listedNight.reports} onPress={openSession} />
        </Sheet>
      )}
    </>
  );
}
