import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { PagedSection } from '../../components/PagedSection';
import { Row } from '../../components/Row';
import { formatDurationMs } from '../../core/format/noiseText';
import { formatDb } from '../../core/format/quantities';
import { formatSessionPeriod, GAP_REASON_TEXTS, RESTRICTION_REASON_TEXTS } from '../../core/format/sessionText';
import { findBackgroundIncident } from '../../core/sessions/addedIncident';
import { getDurationMs, type Period } from '../../core/sessions/period';
import type { RaisedBackground, Session } from '../../core/sessions/session';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useOpenAddedIncident } from '../../hooks/useOpenAddedIncident';
import { useServices } from '../../hooks/useServices';

const INITIAL_ROW_COUNT = 4;

/** The session's raised backgrounds, gaps and restrictions. */
export function PeriodSections({ session }: { session: Session }): ReactElement {
  const { incidents } = useServices();
  const formatter = useDateFormatter();
  const openAddedIncident = useOpenAddedIncident();

  function renderBackgroundRow(background: RaisedBackground): ReactElement {
    const isAdded = findBackgroundIncident(session, background) !== undefined;
    const addIncident = (): void => openAddedIncident(incidents.addBackgroundIncident(session, background));
    return (
      <Row
        key={background.startMs}
        label={formatSessionPeriod(session, background, formatter)}
        description={`Background ${formatDb(background.riseDb)} higher for ${formatDurationMs(getDurationMs(background))}`}
        value={isAdded ? 'Added' : undefined}
        trailing={isAdded ? undefined : <Button variant="plain" label="Add" onPress={addIncident} />}
      />
    );
  }

  function renderReasonRow(period: Period, reasonText: string): ReactElement {
    return (
      <Row
        key={period.startMs}
        label={formatSessionPeriod(session, period, formatter)}
        value={formatDurationMs(getDurationMs(period))}
        description={reasonText}
      />
    );
  }

  return (
    <>
      <PagedSection
        title="Steady sounds"
        footnote="Such as a fan, rain or a heat pump. One counts as noise only if you add it as an incident."
        items={session.raisedBackgrounds}
        initialRowCount={INITIAL_ROW_COUNT}
        renderRow={renderBackgroundRow}
      />
      <PagedSection
        title="Gaps in listening"
        footnote="The phone heard nothing then, so there may have been noise."
        items={session.gaps}
        initialRowCount={INITIAL_ROW_COUNT}
        renderRow={(gap) => renderReasonRow(gap, GAP_REASON_TEXTS[gap.reason])}
      />
      <PagedSection
        title="Gaps in recording"
        footnote="Noise was still measured then, and is in the totals."
        items={session.restrictions}
        initialRowCount={INITIAL_ROW_COUNT}
        renderRow={(restriction) => renderReasonRow(restriction, RESTRICTION_REASON_TEXTS[restriction.reason])}
      />
    </>
  );
}
