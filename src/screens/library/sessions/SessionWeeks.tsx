import { useMemo, useState, type ReactElement } from 'react';
import { Sheet } from '../../../components/Sheet';
import { createNights, listWeeks, type Night } from '../../../core/sessions/nights';
import type { Session } from '../../../core/sessions/session';
import { useDateFormatter, useTodayIndex } from '../../../hooks/useDateFormatter';
import { useAppNavigation } from '../../../navigation/routes';
import { SessionList } from './SessionList';
import { WeekCard } from './WeekCard';

/** One week of `sessions`, which must not be empty, as a chart and as a list. */
export function SessionWeeks({ sessions }: { sessions: readonly Session[] }): ReactElement {
  const navigation = useAppNavigation();
  const formatter = useDateFormatter();
  const todayIndex = useTodayIndex();
  const weeks = useMemo(() => listWeeks(sessions), [sessions]);
  const [selectedWeekIndex, setSelectedWeekIndex] = useState(0);
  const weekIndex = Math.min(selectedWeekIndex, weeks.length - 1);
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
        onPage={(step) => setSelectedWeekIndex(weekIndex + step)}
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
