import { useMemo, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { SessionNoiseChart } from '../../components/charts/SessionNoiseChart';
import { NoiseHeadline } from '../../components/incidents/NoiseHeadline';
import { describeAbsentNoise, formatNoiseValue } from '../../core/format/noiseText';
import { findAverageNoiseMs, getNoiseTotals } from '../../core/sessions/noiseTotals';
import { getDurationMs } from '../../core/sessions/period';
import { findIncidentAt, getReportPeriod, type SessionReport } from '../../core/sessions/sessionReport';
import { MINUTE_MS } from '../../core/time/units';
import { useIncidentActions } from '../../hooks/useIncidentActions';
import { useAllSessions } from '../../hooks/useReports';
import { ChartLegend } from './ChartLegend';
import { describeTotals } from './reportTexts';

const CHART_HEIGHT_PT = 96;
/** A touch reaches an incident within this fraction of the chart's width, about half a touch target. */
const TOUCH_TOLERANCE_FRACTION = 0.08;

/** The noise time of `report`, with its chart and its legend. */
export function NoiseCard({ report }: { report: SessionReport }): ReactElement {
  const { session } = report;
  const actions = useIncidentActions(session);
  const sessions = useAllSessions();
  const averageNoiseMs = useMemo(() => findAverageNoiseMs(session, sessions), [session, sessions]);
  const totals = getNoiseTotals([report]);
  const description = describeTotals(session, totals, averageNoiseMs);
  const durationMs = getDurationMs(getReportPeriod(report));

  function handleChartPress(epochMs: number): void {
    // The axis spans at least a minute.
    const toleranceMs = Math.max(MINUTE_MS, durationMs) * TOUCH_TOLERANCE_FRACTION;
    const incident = findIncidentAt(report.incidents, epochMs, toleranceMs);
    if (incident) actions.openRecordingAt(incident, epochMs);
  }

  return (
    <Card>
      {totals.incidentCount > 0 ? (
        <NoiseHeadline
          prefix={totals.isEstimated ? 'About' : undefined}
          value={formatNoiseValue(totals)}
          suffix="of noise"
          description={description}
        />
      ) : (
        <NoiseHeadline value={describeAbsentNoise(totals)} description={description} />
      )}
      {durationMs > 0 && !session.isManual && (
        <SessionNoiseChart
          report={report}
          height={totals.incidentCount > 0 ? CHART_HEIGHT_PT : CHART_HEIGHT_PT / 3}
          onPress={handleChartPress}
        />
      )}
      <ChartLegend session={session} totals={totals} />
    </Card>
  );
}
