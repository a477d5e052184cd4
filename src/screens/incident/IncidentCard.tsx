import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { NoiseHeadline } from '../../components/incidents/NoiseHeadline';
import { createCountStatistic, Statistics, type Statistic } from '../../components/Statistics';
import { describeIncident, formatDurationMs, formatNoiseValue, formatPeak } from '../../core/format/noiseText';
import { isMeasured } from '../../core/sessions/incident';
import { getDurationMs, getOverlapMs } from '../../core/sessions/period';
import { getListenedPeriods, type Session } from '../../core/sessions/session';
import type { IncidentReport } from '../../core/sessions/sessionReport';
import { useIncidentActions } from '../../hooks/useIncidentActions';
import { IncidentLevelChart } from './IncidentLevelChart';

function listStatistics({ peak, soundCount, origin }: IncidentReport): Statistic[] {
  if (peak === null) return [];
  const peakLabel = peak.aboveBackgroundDb === null ? 'Loudest' : 'Peak above background';
  return [
    { label: origin === 'raisedBackground' ? 'Rise of the background' : peakLabel, value: formatPeak(peak) },
    ...(soundCount === null ? [] : [createCountStatistic(soundCount, 'Sound')]),
  ];
}

export function IncidentCard({ session, incident }: { session: Session; incident: IncidentReport }): ReactElement {
  const actions = useIncidentActions(session);
  const statistics = listStatistics(incident);
  const overlapMs = isMeasured(incident) ? 0 : getDurationMs(incident) - incident.noiseMs;
  const overlapText = overlapMs > 0 ? ` · ${formatDurationMs(overlapMs)} of it counts in other incidents` : '';
  const isEstimated = session.isEstimated && isMeasured(incident);
  const hasLevelChart =
    (isMeasured(incident) || incident.recordings.length > 0) &&
    getListenedPeriods(session).some((period) => getOverlapMs(period, incident) > 0);

  return (
    <Card>
      <NoiseHeadline
        prefix={isEstimated ? 'About' : undefined}
        value={formatNoiseValue({ noiseMs: incident.noiseMs, isEstimated })}
        suffix="of noise"
        description={describeIncident(incident) + overlapText}
      />
      {hasLevelChart && (
        <IncidentLevelChart
          session={session}
          period={incident}
          color={incident.type?.color}
          onPress={incident.recordings.length > 0 ? (epochMs) => actions.openRecordingAt(incident, epochMs) : undefined}
        />
      )}
      {statistics.length > 0 && <Statistics statistics={statistics} />}
    </Card>
  );
}
