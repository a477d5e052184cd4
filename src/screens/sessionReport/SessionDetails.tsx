import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { formatDurationMs, formatPeak } from '../../core/format/noiseText';
import { formatInteger } from '../../core/format/quantities';
import { describeTrigger, STOP_REASON_TEXTS } from '../../core/format/sessionText';
import { NOISE_SEPARATION_MS } from '../../core/sessions/incident';
import { getListenedMs, getSessionTime } from '../../core/sessions/session';
import { findLoudestIncident, type SessionReport } from '../../core/sessions/sessionReport';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useIncidentActions } from '../../hooks/useIncidentActions';

const METHOD_TEXT = `Noise time adds up runs of sounds at most ${formatDurationMs(NOISE_SEPARATION_MS)} apart. Decibels are above the background, as this phone measured them, and not calibrated.`;
const ESTIMATE_TEXT =
  'An earlier version of the app made this session, so its noise time is an estimate. Levels are relative to this phone, not decibels.';

export function SessionDetails({ report }: { report: SessionReport }): ReactElement {
  const { session } = report;
  const formatter = useDateFormatter();
  const actions = useIncidentActions(session);
  const loudestIncident = findLoudestIncident(report.incidents);
  const formatTime = (epochMs: number): string => formatter.formatTime(getSessionTime(session, epochMs));

  return (
    <Section title="Details" footnote={session.isEstimated ? ESTIMATE_TEXT : METHOD_TEXT}>
      {loudestIncident?.peak && (
        <Row
          label="Loudest"
          value={`${formatPeak(loudestIncident.peak)} at ${formatTime(loudestIncident.peak.epochMs)}`}
          onPress={() => actions.openPeak(loudestIncident)}
        />
      )}
      <Row label="Listened" value={formatDurationMs(getListenedMs(session))} />
      <Row label="Trigger" value={describeTrigger(session.trigger)} />
      {session.failedCaptureCount > 0 && (
        <Row label="Failed recordings" value={formatInteger(session.failedCaptureCount)} />
      )}
      {session.stopReason !== null && (
        <Row label="Ended" value={formatTime(session.endMs)} description={STOP_REASON_TEXTS[session.stopReason]} />
      )}
    </Section>
  );
}
